import { router } from "expo-router";
import type { Stage } from "../../domain/content-schemas";
import { findMissingActivity, getStageStatus } from "../../domain/progress";
import { useActions, useRecords } from "../../state/hooks";

/** Returns a function that completes `stage` and opens its summary, or else its missing activity. */
export function useFinishStage(stage: Stage): () => void {
  const { completeStage } = useActions();
  const missingActivity = useRecords((records) =>
    getStageStatus(stage, records) === "completed"
      ? undefined
      : findMissingActivity(stage, records),
  );
  return () => {
    if (missingActivity) router.replace(`/activities/${missingActivity.id}`);
    // dismissTo returns to a summary that is already in the stack, and otherwise replaces.
    else if (completeStage(stage)) router.dismissTo(`/stages/${stage.number}/summary`);
  };
}
