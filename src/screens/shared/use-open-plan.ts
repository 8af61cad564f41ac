import { router } from "expo-router";
import { useActions } from "../../state/hooks";

/** Returns a function that opens an occupation's plan, creating it the first time. */
export function useOpenPlan(
  routerMethod: "push" | "replace" = "push",
): (occupationId: string) => void {
  const { ensurePlan } = useActions();
  return (occupationId) => {
    const planId = ensurePlan(occupationId);
    if (planId) router[routerMethod](`/plans/${planId}`);
  };
}
