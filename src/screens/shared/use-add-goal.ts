import { router } from "expo-router";
import { canAddGoal } from "../../domain/goals";
import { LIMITS } from "../../domain/records";
import { useActions, useRecords } from "../../state/hooks";

export const GOAL_LIMIT_MESSAGE = `الحد الأقصى ${LIMITS.goalCount} أهداف. أحذف هدفًا لأضيف غيره.`;

/** Returns a function that opens a new goal, or shows the limit. */
export function useAddGoal(): () => void {
  const { showToast } = useActions();
  const canAdd = useRecords(({ goals }) => canAddGoal(goals));
  return () => {
    if (canAdd) router.push("/goals/new");
    else showToast({ message: GOAL_LIMIT_MESSAGE, icon: "info" });
  };
}
