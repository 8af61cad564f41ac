import type { Draft } from "./records";

// Draft ids are stored, so their formats must not change.

export const PATH_DRAFT_ID = "path";

export function getAnswerDraftId(activityId: string): string {
  return `answer:${activityId}`;
}

export function getGoalDraftId(goalId = "new"): string {
  return `goal:${goalId}`;
}

export function getStepDraftId(planId: string, stepId = "new"): string {
  return `step:${planId}:${stepId}`;
}

export function isPlanDraft(draft: Draft, planId: string): boolean {
  return draft.id.startsWith(getStepDraftId(planId, ""));
}
