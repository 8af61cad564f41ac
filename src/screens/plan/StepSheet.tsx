import { useState } from "react";
import { getStepDraftId } from "../../domain/drafts";
import { isStepTextValid } from "../../domain/plans";
import { LIMITS } from "../../domain/records";
import type { Plan, PlanStep } from "../../domain/records";
import { TERMS } from "../../domain/vocabulary";
import type { Term } from "../../domain/vocabulary";
import { isBlank } from "../../i18n/normalize";
import { ToastHost } from "../../layout/ToastHost";
import { SAVE_FAILED_TOAST } from "../../state/action-context";
import { useActions, useAppState } from "../../state/hooks";
import { useDraft } from "../../state/use-draft";
import { Button } from "../../ui/Button";
import { ChoiceGroup } from "../../ui/ChoiceGroup";
import { Row } from "../../ui/Flex";
import { Sheet } from "../../ui/Sheet";
import { TextField } from "../../ui/TextField";
import { DraftNotice } from "../shared/DraftNotice";
import { TERM_LABELS } from "../shared/labels";

const text = {
  newTitle: "خطوة جديدة",
  editTitle: "تعديل الخطوة",
  label: "ماذا سأفعل؟",
  missing: "أكتب الخطوة أولًا.",
  term: "متى؟",
  save: "أحفظ الخطوة",
  remove: "حذف",
  removed: "حُذفت الخطوة",
  undo: "تراجع",
};

const TERM_OPTIONS = TERMS.map((term) => ({ id: term, label: TERM_LABELS[term] }));

interface Props {
  plan: Plan;
  /** Undefined for a new step. */
  step: PlanStep | undefined;
  initialTerm: Term;
  onClose: () => void;
}

export function StepSheet({ plan, step, initialTerm, onClose }: Props) {
  const { addStep, updateStep, deleteStep, restoreStep, showToast } = useActions();
  const draft = useDraft(getStepDraftId(plan.id, step?.id), { text: step?.text ?? "" });
  const hasSaveFailed = useAppState(({ toast }) => toast === SAVE_FAILED_TOAST);
  const [term, setTerm] = useState(initialTerm);
  const [submitCount, setSubmitCount] = useState(0);
  const fields = { text: draft.fields.text, term };

  function saveStep(): void {
    if (!isStepTextValid(fields.text)) return setSubmitCount(submitCount + 1);
    const isSaved = step ? updateStep(plan.id, { ...step, ...fields }) : addStep(plan.id, fields);
    if (!isSaved) return;
    draft.deleteDraft();
    onClose();
  }

  function removeStep(removedStep: PlanStep): void {
    const index = plan.steps.indexOf(removedStep);
    if (!deleteStep(plan.id, removedStep.id)) return;
    draft.deleteDraft();
    showToast({
      message: text.removed,
      icon: "trash",
      action: { title: text.undo, onPress: () => restoreStep(plan.id, removedStep, index) },
    });
    onClose();
  }

  return (
    <Sheet
      title={step ? text.editTitle : text.newTitle}
      onClose={onClose}
      footer={
        <>
          {/* The sheet covers the screen's own toast. */}
          {hasSaveFailed && <ToastHost />}
          <Row gap={8} align="stretch">
            {step && (
              <Button variant="destructive" title={text.remove} onPress={() => removeStep(step)} />
            )}
            <Button title={text.save} onPress={saveStep} style={{ flex: 1 }} />
          </Row>
        </>
      }
    >
      {draft.isRestored && <DraftNotice onDiscard={draft.revertFields} />}
      <TextField
        label={text.label}
        multiline
        value={fields.text}
        onChangeText={(value) => draft.updateFields({ text: value })}
        lengthLimit={LIMITS.stepLength}
        submitCount={submitCount}
        error={submitCount > 0 && isBlank(fields.text) ? text.missing : undefined}
      />
      <ChoiceGroup
        layout="chips"
        label={text.term}
        options={TERM_OPTIONS}
        value={term}
        onChange={setTerm}
      />
    </Sheet>
  );
}
