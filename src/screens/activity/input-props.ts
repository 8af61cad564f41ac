import type { ActivityOf, Question } from "../../domain/content-schemas";
import type { AnswerValue } from "../../domain/records";

export interface InputProps<Type extends Question["type"]> {
  question: ActivityOf<Type>;
  value: AnswerValue | undefined;
  onChange: (value: AnswerValue) => void;
}
