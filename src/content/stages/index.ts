import { createLookup } from "../../domain/collections";
import type { Activity, ActivityOf, Stage, StageFile } from "../../domain/content-schemas";
import stage1 from "./stage-1.json";
import stage2 from "./stage-2.json";
import stage3 from "./stage-3.json";
import stage4 from "./stage-4.json";
import stage5 from "./stage-5.json";
import stage6 from "./stage-6.json";
import stage7 from "./stage-7.json";
import stage8 from "./stage-8.json";
import stage9 from "./stage-9.json";
import stage10 from "./stage-10.json";

export const stageFiles = [
  stage1,
  stage2,
  stage3,
  stage4,
  stage5,
  stage6,
  stage7,
  stage8,
  stage9,
  stage10,
] as readonly StageFile[];

export const stages: readonly Stage[] = stageFiles.map((stage) => ({
  ...stage,
  activities: stage.activities.map((activity, index) => ({
    ...activity,
    stageNumber: stage.number,
    order: index + 1,
  })),
}));

export const activities: readonly Activity[] = stages.flatMap((stage) => stage.activities);

export const getStage = createLookup(stages, "number", "stageNumber");
export const getActivity = createLookup(activities, "id", "activityId");

/** For ids from storage or a URL, which can be unknown. */
export function findActivity(activityId: string | undefined): Activity | undefined {
  return activities.find((activity) => activity.id === activityId);
}

export function getActivityOfType<Type extends Activity["type"]>(
  activityId: string,
  type: Type,
): ActivityOf<Type> {
  const activity = getActivity(activityId);
  if (activity.type !== type)
    throw new Error(`Activity "${activityId}" has type "${activity.type}", expected "${type}"`);
  return activity as ActivityOf<Type>;
}
