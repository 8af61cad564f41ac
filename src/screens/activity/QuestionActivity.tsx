import type { ActivityOf } from "../../domain/content-schemas";
import { FieldError } from "../../ui/FieldError";
import { ActivityFrame } from "./ActivityFrame";
import { MultipleChoiceInput, SingleChoiceInput } from "./ChoiceInputs";
import { FallbackInput } from "./FallbackInput";
import { RatingInput, RatingListInput } from "./RatingInputs";
import { SortInput } from "./SortInput";
import { useAnswer } from "./use-answer";
import type { AnswerForm } from "./use-answer";

const MISSING_MESSAGES = {
  singleChoice: "أختار إجابة لأتابع.",
  multipleChoice: "أختار إجابة واحدة على الأقل لأتابع.",
  fallbackChoice: "أختار مهنة لأتابع.",
  rating: "أختار درجة لأتابع.",
  sort: "أضع كل العبارات في مجموعاتها لأتابع.",
  ratingList: "أختار درجة هنا لأتابع.",
};

type TapQuestion = ActivityOf<keyof typeof MISSING_MESSAGES>;

export function QuestionActivity({ question }: { question: TapQuestion }) {
  const form = useAnswer(question);
  const error = form.isMarkedMissing && (
    <FieldError message={MISSING_MESSAGES[question.type]} submitCount={form.submitCount} />
  );
  return (
    <ActivityFrame activity={question} onSubmit={form.submitAnswer}>
      {question.type === "ratingList" ? (
        <RatingListInput
          question={question}
          value={form.value}
          onChange={form.changeValue}
          error={error}
        />
      ) : (
        <>
          {error}
          <QuestionInput question={question} form={form} />
        </>
      )}
    </ActivityFrame>
  );
}

function QuestionInput({
  question,
  form,
}: {
  question: Exclude<TapQuestion, { type: "ratingList" }>;
  form: AnswerForm;
}) {
  const inputProps = { value: form.value, onChange: form.changeValue };
  switch (question.type) {
    case "singleChoice":
      return <SingleChoiceInput question={question} {...inputProps} />;
    case "multipleChoice":
      return <MultipleChoiceInput question={question} {...inputProps} />;
    case "fallbackChoice":
      return <FallbackInput question={question} {...inputProps} />;
    case "rating":
      return <RatingInput question={question} {...inputProps} />;
    case "sort":
      return <SortInput question={question} {...inputProps} />;
  }
}
