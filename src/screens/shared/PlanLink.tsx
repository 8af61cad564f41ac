import { router } from "expo-router";
import { getOccupation } from "../../content/occupations";
import { countDoneSteps } from "../../domain/plans";
import type { Plan, PlanStep } from "../../domain/records";
import { formatFraction } from "../../i18n/format";
import { OccupationLink } from "./OccupationRow";

export function formatStepProgress(steps: readonly PlanStep[]): string {
  return steps.length === 0
    ? "لا خطوات بعد"
    : `أنجزت ${formatFraction(countDoneSteps(steps), steps.length)}`;
}

export function PlanLink({ plan }: { plan: Plan }) {
  return (
    <OccupationLink
      occupation={getOccupation(plan.occupationId)}
      description={formatStepProgress(plan.steps)}
      onPress={() => router.push(`/plans/${plan.id}`)}
    />
  );
}
