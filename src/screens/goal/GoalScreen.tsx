import { useLocalSearchParams } from "expo-router";
import { canAddGoal } from "../../domain/goals";
import { MessageScreen } from "../../layout/MessageScreen";
import { closeScreen } from "../../layout/navigation";
import { useInitialRecords } from "../../state/hooks";
import { NotFoundScreen } from "../shared/NotFoundScreen";
import { GOAL_LIMIT_MESSAGE } from "../shared/use-add-goal";
import { GoalEditor } from "./GoalEditor";

const text = { limitTitle: "اكتملت قائمة أهدافي", back: "أعود" };

export function GoalScreen() {
  const { goalId } = useLocalSearchParams<{ goalId: string }>();
  // Saving the fifth goal must not turn the closing editor into the limit message.
  const goals = useInitialRecords((records) => records.goals);
  const goal = goals.find(({ id }) => id === goalId);
  if (goal) return <GoalEditor key={goal.id} goal={goal} />;
  if (goalId !== "new") return <NotFoundScreen />;
  if (canAddGoal(goals)) return <GoalEditor />;
  return (
    <MessageScreen
      illustration="plan"
      title={text.limitTitle}
      message={GOAL_LIMIT_MESSAGE}
      actionTitle={text.back}
      onAction={closeScreen}
    />
  );
}
