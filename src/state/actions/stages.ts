import { occupationIds } from "../../content/occupations";
import { getStage } from "../../content/stages";
import { exceedsSelectionLimit, isAnswerValid } from "../../domain/answers";
import { upsertItem } from "../../domain/collections";
import type { Activity, Question, Stage } from "../../domain/content-schemas";
import {
  canCompleteStage,
  getStageStatus,
  markActivityPassed,
  markStageCompleted,
} from "../../domain/progress";
import type { AnswerValue } from "../../domain/records";
import type { ActionContext } from "../action-context";

export interface StageActions {
  saveAnswer: (question: Question, value: AnswerValue) => boolean;
  passActivity: (activity: Activity) => boolean;
  /** Returns whether the stage is completed, now or from before. */
  completeStage: (stage: Stage) => boolean;
}

export function createStageActions({
  store,
  getRecords,
  getTimestamp,
  saveRecord,
  saveRecordSilently,
}: ActionContext): StageActions {
  const isLocked = ({ stageNumber }: Activity): boolean =>
    getStageStatus(getStage(stageNumber), getRecords()) === "locked";

  function countCompletionForAds(): void {
    const { profile } = getRecords();
    if (!profile) return;
    saveRecordSilently("profile", {
      ...profile,
      adsShownSinceInterstitial: profile.adsShownSinceInterstitial + 1,
    });
  }

  return {
    saveAnswer(question, value) {
      const records = getRecords();
      if (isLocked(question) || exceedsSelectionLimit(question, value)) return false;
      if (!isAnswerValid(question, value, occupationIds)) return false;
      const answer = { activityId: question.id, value, updatedAt: getTimestamp() };
      return saveRecord("answers", upsertItem(records.answers, answer, "activityId"));
    },

    passActivity(activity) {
      if (isLocked(activity)) return false;
      return saveRecord(
        "stageProgress",
        markActivityPassed(getStage(activity.stageNumber), activity, getRecords()),
      );
    },

    completeStage(stage) {
      const records = getRecords();
      if (getStageStatus(stage, records) === "completed") return true;
      if (!canCompleteStage(stage, records)) return false;
      if (!saveRecord("stageProgress", markStageCompleted(stage, records, getTimestamp())))
        return false;
      countCompletionForAds();
      store.setState({ newlyCompletedStageNumber: stage.number });
      return true;
    },
  };
}
