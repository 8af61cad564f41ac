import { findAnswerValue, isAnswerComplete } from "./answers";
import { upsertItem } from "./collections";
import type { Activity, ActivityOf, Question, Stage } from "./content-schemas";
import type { Records, StageProgress } from "./records";
import { findLatestResult } from "./scale";

export type StageStatus = "locked" | "available" | "inProgress" | "completed";

export function isQuestion(activity: Activity): activity is Question {
  return activity.type !== "reading" && activity.type !== "task";
}

function isTaskDone({ tool }: ActivityOf<"task">, records: Records): boolean {
  switch (tool) {
    case "scale":
      return findLatestResult(records.scaleAttempts) !== undefined;
    case "goal":
      return records.goals.length > 0;
    case "plan":
      return records.plans.some((plan) => plan.steps.length > 0);
    case "path":
      return records.pathChoice !== null;
    // Favourites are never required, and they start no stage.
    case "occupations":
      return false;
  }
}

export function isActivityAnswered(activity: Activity, records: Records): boolean {
  if (activity.type === "reading") return false;
  if (activity.type === "task") return isTaskDone(activity, records);
  return isAnswerComplete(activity, findAnswerValue(records.answers, activity.id));
}

export function isActivityStarted(activity: Activity, records: Records): boolean {
  if (activity.type !== "task") return findAnswerValue(records.answers, activity.id) !== undefined;
  if (activity.tool === "scale") return records.scaleAttempts.length > 0;
  if (activity.tool === "plan") return records.plans.length > 0;
  return isTaskDone(activity, records);
}

function findProgress(stage: Stage, records: Records): StageProgress | undefined {
  return records.stageProgress.find((progress) => progress.stageNumber === stage.number);
}

export function getStageStatus(stage: Stage, records: Records): StageStatus {
  const completedNumbers = records.stageProgress
    .filter((progress) => progress.completedAt)
    .map((progress) => progress.stageNumber);
  if (completedNumbers.includes(stage.number)) return "completed";
  // Comparing with the highest completion keeps later stages open if one record is lost.
  if (stage.number > Math.max(0, ...completedNumbers) + 1) return "locked";
  const isStarted = stage.activities.some((activity) => isActivityStarted(activity, records));
  return isStarted ? "inProgress" : "available";
}

/** Unlike the inProgress status, this includes having only passed a reading card. */
export function isStageBegun(stage: Stage, records: Records): boolean {
  return (
    getStageStatus(stage, records) === "inProgress" || findProgress(stage, records) !== undefined
  );
}

export function getStagePercent(stage: Stage, records: Records): number {
  const required = stage.activities.filter((activity) => activity.required);
  const answered = required.filter((activity) => isActivityAnswered(activity, records));
  return Math.floor((100 * answered.length) / required.length);
}

export function findMissingActivity(stage: Stage, records: Records): Activity | undefined {
  return stage.activities.find(
    (activity) => activity.required && !isActivityAnswered(activity, records),
  );
}

function getLastPassedOrder(stage: Stage, records: Records): number {
  const lastActivityId = findProgress(stage, records)?.lastActivityId;
  return stage.activities.find((activity) => activity.id === lastActivityId)?.order ?? 0;
}

/** The activity that Continue opens, or undefined when only the summary remains. */
export function findUnfinishedActivity(stage: Stage, records: Records): Activity | undefined {
  const lastPassedOrder = getLastPassedOrder(stage, records);
  return stage.activities.find(
    (activity) =>
      !isActivityAnswered(activity, records) &&
      (activity.required || activity.order > lastPassedOrder),
  );
}

/** The first stage that is not completed, or undefined after all of them. */
export function findCurrentStage(stages: readonly Stage[], records: Records): Stage | undefined {
  return stages.find((stage) => getStageStatus(stage, records) !== "completed");
}

export function getCompletedStages(stages: readonly Stage[], records: Records): Stage[] {
  return stages.filter((stage) => getStageStatus(stage, records) === "completed");
}

export function countCompletedStages(stages: readonly Stage[], records: Records): number {
  return getCompletedStages(stages, records).length;
}

export function canCompleteStage(stage: Stage, records: Records): boolean {
  return getStageStatus(stage, records) !== "locked" && !findMissingActivity(stage, records);
}

function updateProgress(
  stage: Stage,
  records: Records,
  changes: Partial<StageProgress>,
): StageProgress[] {
  const progress = { ...findProgress(stage, records), ...changes, stageNumber: stage.number };
  return upsertItem(records.stageProgress, progress, "stageNumber");
}

export function markActivityPassed(
  stage: Stage,
  activity: Activity,
  records: Records,
): StageProgress[] {
  if (activity.order <= getLastPassedOrder(stage, records)) return records.stageProgress;
  return updateProgress(stage, records, { lastActivityId: activity.id });
}

export function markStageCompleted(
  stage: Stage,
  records: Records,
  completedAt: string,
): StageProgress[] {
  return updateProgress(stage, records, { completedAt });
}
