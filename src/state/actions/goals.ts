import { insertItem, upsertItem } from "../../domain/collections";
import { getGoalDraftId } from "../../domain/drafts";
import { canAddGoal, isGoalValid } from "../../domain/goals";
import type { Goal, GoalFields } from "../../domain/records";
import type { ActionContext } from "../action-context";

export interface GoalActions {
  /** Updates `existing`, or adds a goal when it is undefined. */
  saveGoal: (fields: GoalFields, existing?: Goal) => boolean;
  deleteGoal: (goalId: string) => boolean;
  restoreGoal: (goal: Goal, index: number) => boolean;
}

export function createGoalActions({
  services,
  getRecords,
  getTimestamp,
  saveRecord,
  deleteDrafts,
}: ActionContext): GoalActions {
  return {
    saveGoal(fields, existing) {
      const { goals } = getRecords();
      const others = goals.filter((goal) => goal.id !== existing?.id);
      if (!isGoalValid(fields) || !canAddGoal(others)) return false;
      const updatedAt = getTimestamp();
      const { id, createdAt } = existing ?? { id: services.createId(), createdAt: updatedAt };
      return saveRecord("goals", upsertItem(goals, { ...fields, id, createdAt, updatedAt }, "id"));
    },

    deleteGoal(goalId) {
      return (
        deleteDrafts(({ id }) => id === getGoalDraftId(goalId)) &&
        saveRecord(
          "goals",
          getRecords().goals.filter((goal) => goal.id !== goalId),
        )
      );
    },

    restoreGoal(goal, index) {
      const others = getRecords().goals.filter(({ id }) => id !== goal.id);
      return canAddGoal(others) && saveRecord("goals", insertItem(others, goal, index));
    },
  };
}
