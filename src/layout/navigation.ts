import { router } from "expo-router";

/** A screen opened by a link has no history, so Back leads to Stage Map. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function goToStageMap(): void {
  router.dismissTo("/");
}
