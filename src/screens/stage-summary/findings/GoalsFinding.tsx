import { GoalsCard } from "../../shared/GoalsCard";
import type { FindingProps } from "./finding-props";

export function GoalsFinding({ headline }: FindingProps) {
  return <GoalsCard title={headline} />;
}
