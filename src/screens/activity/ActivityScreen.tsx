import { useLocalSearchParams } from "expo-router";
import { findActivity, getStage } from "../../content/stages";
import type { Activity } from "../../domain/content-schemas";
import { NotFoundScreen } from "../shared/NotFoundScreen";
import { StageLock } from "../shared/StageLock";
import { QuestionActivity } from "./QuestionActivity";
import { ReadingActivity } from "./ReadingActivity";
import { TaskActivity } from "./TaskActivity";
import { TextActivity } from "./TextActivity";
import { TraitsActivity } from "./TraitsActivity";

export function ActivityScreen() {
  const { activityId } = useLocalSearchParams<{ activityId: string }>();
  const activity = findActivity(activityId);
  if (!activity) return <NotFoundScreen />;
  return (
    <StageLock stage={getStage(activity.stageNumber)}>
      <ActivityContent key={activity.id} activity={activity} />
    </StageLock>
  );
}

function ActivityContent({ activity }: { activity: Activity }) {
  switch (activity.type) {
    case "reading":
      return <ReadingActivity activity={activity} />;
    case "task":
      return <TaskActivity activity={activity} />;
    case "shortText":
      return <TextActivity question={activity} />;
    case "selfVersusOthers":
      return <TraitsActivity question={activity} />;
    default:
      return <QuestionActivity question={activity} />;
  }
}
