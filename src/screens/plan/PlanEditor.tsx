import { useState } from "react";
import { getOccupation } from "../../content/occupations";
import { getEducationRoute } from "../../content/routes";
import { canAddStep, countDoneSteps, getTermSteps, suggestSteps } from "../../domain/plans";
import type { Plan, PlanStep } from "../../domain/records";
import { TERMS } from "../../domain/vocabulary";
import type { Term } from "../../domain/vocabulary";
import { Header } from "../../layout/Header";
import { closeScreen } from "../../layout/navigation";
import { Screen } from "../../layout/Screen";
import { STEP_LIMIT_TOAST } from "../../state/actions/plans";
import { useActions, useRecords } from "../../state/hooks";
import { Button, IconButton } from "../../ui/Button";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { DeferredList } from "../../ui/Deferred";
import { ProgressBar } from "../../ui/ProgressBar";
import { getSubjectLabels } from "../shared/labels";
import { OccupationHero } from "../shared/OccupationHero";
import { formatStepProgress } from "../shared/PlanLink";
import { getOccupationTint } from "../shared/tints";
import { StepSheet } from "./StepSheet";
import { TermCard } from "./TermCard";

const text = {
  title: "خطتي",
  start: "أبدأ بخطوة مقترحة، أو أكتب خطوتي",
  done: "تم",
  remove: "حذف الخطة",
  removeMessage: "ستُحذف هذه الخطة بكل خطواتها.",
  confirmRemove: "أحذف الخطة",
};

export function PlanEditor({ plan }: { plan: Plan }) {
  const { deletePlan, showToast } = useActions();
  const grade = useRecords(({ profile }) => profile?.grade);
  const [editing, setEditing] = useState<{ term: Term; step?: PlanStep }>();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const occupation = getOccupation(plan.occupationId);
  const suggestions = grade
    ? suggestSteps(plan, {
        occupation,
        grade,
        route: getEducationRoute(occupation),
        subjectLabels: getSubjectLabels(occupation),
      })
    : [];
  const hasSteps = plan.steps.length > 0;

  function writeStep(term: Term): void {
    if (canAddStep(plan)) setEditing({ term });
    else showToast(STEP_LIMIT_TOAST);
  }

  function removePlan(): void {
    setIsConfirmingRemoval(false);
    if (deletePlan(plan.id)) closeScreen();
  }

  return (
    <Screen
      header={
        <Header title={text.title}>
          <IconButton
            icon="trash"
            label={text.remove}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        </Header>
      }
      footer={<Button title={text.done} onPress={closeScreen} />}
    >
      <OccupationHero
        occupation={occupation}
        subtitle={hasSteps ? formatStepProgress(plan.steps) : text.start}
      >
        <ProgressBar
          value={countDoneSteps(plan.steps)}
          max={Math.max(1, plan.steps.length)}
          tint={getOccupationTint(occupation)}
          onTint
        />
      </OccupationHero>
      <DeferredList immediateCount={1}>
        {TERMS.map((term) => (
          <TermCard
            key={term}
            planId={plan.id}
            term={term}
            steps={getTermSteps(plan, term)}
            suggestions={suggestions.filter((suggestion) => suggestion.term === term)}
            onEditStep={(step) => setEditing({ term, step })}
            onWriteStep={() => writeStep(term)}
          />
        ))}
      </DeferredList>
      {editing && (
        <StepSheet
          plan={plan}
          step={editing.step}
          initialTerm={editing.term}
          onClose={() => setEditing(undefined)}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmSheet
          destructive
          title={text.remove}
          message={text.removeMessage}
          confirmTitle={text.confirmRemove}
          onConfirm={removePlan}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
}
