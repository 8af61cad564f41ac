import { useState } from "react";
import { findAnswerValue, isAnswerComplete } from "../../domain/answers";
import type { Question } from "../../domain/content-schemas";
import type { AnswerValue } from "../../domain/records";
import { useActions, useInitialRecords } from "../../state/hooks";

export interface AnswerForm {
  value: AnswerValue | undefined;
  changeValue: (value: AnswerValue) => void;
  /** Retries a failed write. Returns whether the value on screen is stored. */
  ensureSaved: () => boolean;
  /** Returns whether the student can move on, and marks the answer if it is missing. */
  submitAnswer: () => boolean;
  /** The number of refused submissions. */
  submitCount: number;
  isMarkedMissing: boolean;
}

/** Keeps the answer in the screen, so that it stays visible when a write fails. */
export function useAnswer(question: Question): AnswerForm {
  const { saveAnswer } = useActions();
  const storedValue = useInitialRecords(({ answers }) => findAnswerValue(answers, question.id));
  const [value, setValue] = useState(storedValue);
  const [isSaved, setIsSaved] = useState(true);
  const [submitCount, setSubmitCount] = useState(0);
  const isMissing = question.required && !isAnswerComplete(question, value);

  function changeValue(nextValue: AnswerValue): boolean {
    const didSave = saveAnswer(question, nextValue);
    setValue(nextValue);
    setIsSaved(didSave);
    return didSave;
  }

  const ensureSaved = (): boolean => isSaved || value === undefined || changeValue(value);

  function submitAnswer(): boolean {
    if (isMissing) setSubmitCount(submitCount + 1);
    return ensureSaved() && !isMissing;
  }

  return {
    value,
    changeValue,
    ensureSaved,
    submitAnswer,
    submitCount,
    isMarkedMissing: isMissing && submitCount > 0,
  };
}
