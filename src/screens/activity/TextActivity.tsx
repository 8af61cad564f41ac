import { useState } from "react";
import { findAnswerValue, toText } from "../../domain/answers";
import type { ActivityOf } from "../../domain/content-schemas";
import { getAnswerDraftId } from "../../domain/drafts";
import { LIMITS } from "../../domain/records";
import { isBlank } from "../../i18n/normalize";
import { useActions, useInitialRecords } from "../../state/hooks";
import { findDraftFields } from "../../state/selectors";
import { Notice } from "../../ui/Notice";
import { TextField } from "../../ui/TextField";
import { ActivityFrame } from "./ActivityFrame";

const text = {
  label: "إجابتي",
  placeholder: "أكتب هنا",
  missing: "أكتب إجابتي لأتابع.",
  example: "مثال",
};

export function TextActivity({ question }: { question: ActivityOf<"shortText"> }) {
  const { saveAnswer, saveDraft, deleteDraft } = useActions();
  const draftId = getAnswerDraftId(question.id);
  const storedText = useInitialRecords(
    (records) =>
      findDraftFields(records, draftId)?.text ??
      toText(findAnswerValue(records.answers, question.id)),
  );
  const [value, setValue] = useState(storedText);
  const [isSaved, setIsSaved] = useState(true);
  const [submitCount, setSubmitCount] = useState(0);
  const isMissing = question.required && isBlank(value);

  /** Over-limit text is not an answer, so it is kept as a draft until the student shortens it. */
  function saveText(nextValue: string): boolean {
    if (nextValue.length > LIMITS.answerLength)
      return saveDraft({ id: draftId, fields: { text: nextValue } });
    return saveAnswer(question, nextValue) && deleteDraft(draftId);
  }

  function changeText(nextValue: string): void {
    setValue(nextValue);
    setIsSaved(saveText(nextValue));
  }

  function submitText(): boolean {
    const isInvalid = isMissing || value.length > LIMITS.answerLength;
    if (isInvalid) setSubmitCount(submitCount + 1);
    return (isSaved || saveText(value)) && !isInvalid;
  }

  return (
    <ActivityFrame activity={question} onSubmit={submitText}>
      <TextField
        label={text.label}
        name={question.prompt}
        multiline
        placeholder={text.placeholder}
        value={value}
        onChangeText={changeText}
        lengthLimit={LIMITS.answerLength}
        error={isMissing && submitCount > 0 ? text.missing : undefined}
        submitCount={submitCount}
        style={{ minHeight: 160 }}
      />
      <Notice title={text.example} message={question.example} />
    </ActivityFrame>
  );
}
