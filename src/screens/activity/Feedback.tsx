import { Notice } from "../../ui/Notice";

const text = { correct: "إجابة موفقة", bestAnswer: (label: string): string => `الأنسب: ${label}` };

interface Props {
  message: string | undefined;
  /** Undefined for a question of opinion. */
  correctLabel: string | undefined;
  isCorrect: boolean;
}

export function Feedback({ message, correctLabel, isCorrect }: Props) {
  if (correctLabel === undefined) return message && <Notice announced message={message} />;
  return isCorrect ? (
    <Notice announced icon="circle-check" tint="green" title={text.correct} message={message} />
  ) : (
    <Notice announced tint="warning" title={text.bestAnswer(correctLabel)} message={message} />
  );
}
