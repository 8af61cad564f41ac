import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { GoalList } from "./GoalList";
import { useAddGoal } from "./use-add-goal";

const text = { add: "أضيف هدفًا" };

export function GoalsCard({ title }: { title: string }) {
  const addGoal = useAddGoal();
  return (
    <Card title={title}>
      <GoalList />
      <Button variant="tonal" icon="plus" title={text.add} onPress={addGoal} />
    </Card>
  );
}
