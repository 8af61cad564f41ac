import { router } from "expo-router";

export function goToStageMap(): void {
  router.dismissTo("/");
}

/** A screen opened by a link is alone in the stack, so closing it leads to Stage Map. */
export function closeScreen(): void {
  if (router.canDismiss()) router.dismiss();
  else goToStageMap();
}
