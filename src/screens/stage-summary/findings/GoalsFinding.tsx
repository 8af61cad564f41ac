import { GoalsCard } from "../../shared/GoalList";
import type { FindingProps } from "./finding-props";

export function GoalsFinding({ headline }: FindingProps) {
  return <GoalsCard title={headline} />;
}
