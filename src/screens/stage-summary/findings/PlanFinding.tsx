import { router } from "expo-router";
import { ACTIVITY_IDS } from "../../../content/activity-ids";
import { getTermSteps } from "../../../domain/plans";
import type { Plan } from "../../../domain/records";
import { TERMS } from "../../../domain/vocabulary";
import { isolateText } from "../../../i18n/bidi";
import { findMainPlan, getChosenOptions } from "../../../state/selectors";
import { AppText } from "../../../ui/AppText";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { IconLine } from "../../../ui/IconLine";
import { Timeline } from "../../../ui/Timeline";
import { TERM_LABELS } from "../../shared/labels";
import type { FindingProps } from "./finding-props";
import { InsightCard } from "./InsightCard";

const text = {
  noSteps: "لا خطوات بعد",
  edit: "أعدّل خطتي",
  create: "أضع خطتي",
  obstacle: (label: string): string => `أستعد لعقبة: ${label}`,
};

export function PlanFinding({ headline, records }: FindingProps) {
  const plan = findMainPlan(records);
  return (
    <>
      <Card title={headline}>
        {plan && <PlanTimeline plan={plan} />}
        <Button
          variant="tonal"
          title={plan ? text.edit : text.create}
          onPress={() => router.push(`/plans/${plan?.id ?? "new"}`)}
        />
      </Card>
      {getChosenOptions(records.answers, ACTIVITY_IDS.obstacle).map(({ id, label, feedback }) => (
        <InsightCard key={id} title={text.obstacle(label)} description={feedback} />
      ))}
    </>
  );
}

function PlanTimeline({ plan }: { plan: Plan }) {
  const entries = TERMS.map((term) => {
    const lines = getTermSteps(plan, term).map((step) => (
      <IconLine key={step.id} icon={step.done ? "circle-check" : "circle-dashed"}>
        {isolateText(step.text)}
      </IconLine>
    ));
    return {
      label: TERM_LABELS[term],
      content: lines.length > 0 ? lines : <AppText secondary>{text.noSteps}</AppText>,
    };
  });
  return <Timeline entries={entries} />;
}
