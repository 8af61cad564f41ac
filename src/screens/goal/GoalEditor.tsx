import { useDeferredValue, useState } from "react";
import type { ReactElement } from "react";
import { getGoalDraftId } from "../../domain/drafts";
import { getGoalFields, getUnmetParts, isGoalValid, SMART_TEXT_PARTS } from "../../domain/goals";
import type { SmartPart } from "../../domain/goals";
import { LIMITS } from "../../domain/records";
import type { Goal } from "../../domain/records";
import { formatCommaList } from "../../i18n/format";
import { isBlank } from "../../i18n/normalize";
import { Header } from "../../layout/Header";
import { closeScreen } from "../../layout/navigation";
import { Screen } from "../../layout/Screen";
import { useServices } from "../../services/services";
import { useActions } from "../../state/hooks";
import { useDraft } from "../../state/use-draft";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Deferred, DeferredList } from "../../ui/Deferred";
import { TextField } from "../../ui/TextField";
import { DraftNotice } from "../shared/DraftNotice";
import { SMART_LABELS } from "../shared/labels";
import { SmartChecklist } from "../shared/SmartChecklist";
import { GoalStatement, MetPartCount } from "./GoalFeedback";
import { TargetDateField } from "./TargetDateField";

const text = {
  newTitle: "هدف جديد",
  editTitle: "تعديل الهدف",
  textMissing: "أكتب هدفي أولًا.",
  save: "أحفظ الهدف",
  saved: "حُفظ الهدف",
  savedWithWarning: (parts: SmartPart[]): string =>
    `حُفظ الهدف. معايير لم تتحقق بعد: ${formatCommaList(parts.map((part) => SMART_LABELS[part]))}`,
};

const FIELDS = {
  text: {
    label: "هدفي",
    hint: "ما الذي أريد الوصول إليه؟",
    placeholder: "مثال: أتقوّى في الرياضيات",
  },
  specific: {
    label: SMART_LABELS.specific,
    hint: "ماذا سأفعل بالضبط؟",
    placeholder: "مثال: أحل خمس مسائل جبر كل يوم",
  },
  measurable: {
    label: SMART_LABELS.measurable,
    hint: "كيف أعرف أنني وصلت؟",
    placeholder: "مثال: أنال 16 من 20 في الامتحان",
  },
  achievable: {
    label: SMART_LABELS.achievable,
    hint: "ما الذي يجعله ممكنًا في ظروفي؟",
    placeholder: "مثال: عندي الكتاب ونصف ساعة كل مساء",
  },
  relevant: {
    label: SMART_LABELS.relevant,
    hint: "كيف يقرّبني من مهنتي؟",
    placeholder: "مثال: أحتاج إلى الحساب في مهنة الكهرباء",
  },
};

export function GoalEditor({ goal }: { goal?: Goal }) {
  const { getNow } = useServices();
  const { saveGoal, showToast } = useActions();
  const { fields, isRestored, updateFields, deleteDraft, revertFields } = useDraft(
    getGoalDraftId(goal?.id),
    getGoalFields(goal),
  );
  const [submitCount, setSubmitCount] = useState(0);
  const unmetParts = getUnmetParts(fields, getNow());
  // A field repaints at once, and the feedback on the whole goal follows.
  const deferredFields = useDeferredValue(fields);

  function submitGoal(): void {
    if (!isGoalValid(fields)) return setSubmitCount(submitCount + 1);
    if (!saveGoal(fields, goal)) return;
    deleteDraft();
    showToast(
      unmetParts.length > 0
        ? { message: text.savedWithWarning(unmetParts), icon: "triangle-exclamation-point" }
        : { message: text.saved, icon: "circle-check" },
    );
    closeScreen();
  }

  const renderField = (name: keyof typeof FIELDS, error?: string): ReactElement => (
    <TextField
      key={name}
      {...FIELDS[name]}
      multiline
      value={fields[name]}
      onChangeText={(value) => updateFields({ [name]: value })}
      lengthLimit={LIMITS.goalTextLength}
      error={error}
      submitCount={submitCount}
    />
  );

  return (
    <Screen
      header={
        <Header title={goal ? text.editTitle : text.newTitle}>
          <MetPartCount goal={deferredFields} />
        </Header>
      }
      footer={<Button title={text.save} onPress={submitGoal} />}
    >
      {isRestored && <DraftNotice onDiscard={revertFields} />}
      <Card>
        {renderField(
          "text",
          submitCount > 0 && isBlank(fields.text) ? text.textMissing : undefined,
        )}
        <SmartChecklist goal={deferredFields} />
      </Card>
      <Card style={{ gap: 20 }}>
        <DeferredList immediateCount={3}>
          {SMART_TEXT_PARTS.map((part) => renderField(part))}
        </DeferredList>
        <Deferred>
          <TargetDateField
            value={fields.targetDate}
            isMet={!unmetParts.includes("timeBound")}
            onChange={(targetDate) => updateFields({ targetDate })}
          />
        </Deferred>
      </Card>
      <Deferred>
        <GoalStatement goal={deferredFields} />
      </Deferred>
    </Screen>
  );
}
