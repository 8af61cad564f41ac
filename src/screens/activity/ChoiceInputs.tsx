import { Fragment, useDeferredValue } from "react";
import { getOccupation } from "../../content/occupations";
import { toIds } from "../../domain/answers";
import { toggleItem } from "../../domain/collections";
import type { Occupation } from "../../domain/content-schemas";
import { useActions } from "../../state/hooks";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { Column } from "../../ui/Flex";
import { TileLine } from "../../ui/IconLine";
import { LabeledValue } from "../../ui/LabeledValue";
import { OptionRow } from "../../ui/OptionRow";
import { TagList } from "../../ui/Tag";
import { FACT_LABELS, getSkillLabels } from "../shared/labels";
import { OccupationFacts } from "../shared/OccupationFacts";
import { getOccupationTint } from "../shared/tints";
import { Feedback } from "./Feedback";
import type { InputProps } from "./input-props";

const text = {
  unlimited: "يمكن اختيار أكثر من إجابة",
  limited: (limit: number): string => `أختار ${limit} إجابات على الأكثر`,
  limitReached: (limit: number): string => `اخترت ${limit} إجابات. ألغي واحدة لأختار غيرها.`,
};

export function SingleChoiceInput({ question, value, onChange }: InputProps<"singleChoice">) {
  const correctOption = question.options.find(({ id }) => id === question.correctOptionId);
  // The option repaints at once, and its feedback follows.
  const feedbackOptionId = useDeferredValue(value);
  return (
    <>
      {question.occupationId && (
        <OccupationData occupation={getOccupation(question.occupationId)} />
      )}
      <Column gap={8} role="radiogroup" aria-label={question.prompt}>
        {question.options.map(({ id, label, description, icon, feedback }) => (
          <Fragment key={id}>
            <OptionRow
              role="radio"
              label={label}
              hint={description}
              icon={icon}
              checked={id === value}
              onPress={() => onChange(id)}
            />
            {id === feedbackOptionId && (
              <Feedback
                message={feedback}
                correctLabel={correctOption?.label}
                isCorrect={id === correctOption?.id}
              />
            )}
          </Fragment>
        ))}
      </Column>
    </>
  );
}

function OccupationData({ occupation }: { occupation: Occupation }) {
  return (
    <Card>
      <TileLine
        icon={occupation.icon}
        tint={getOccupationTint(occupation)}
        title={occupation.name}
        description={occupation.description}
      />
      <OccupationFacts occupation={occupation} />
      <LabeledValue label={FACT_LABELS.skills}>
        <TagList labels={getSkillLabels(occupation.skills)} />
      </LabeledValue>
    </Card>
  );
}

export function MultipleChoiceInput({ question, value, onChange }: InputProps<"multipleChoice">) {
  const { showToast } = useActions();
  const { options, maxSelections } = question;
  const chosenIds = toIds(value);

  function toggleOption(optionId: string): void {
    const nextIds = toggleItem(chosenIds, optionId);
    if (maxSelections && nextIds.length > maxSelections)
      showToast({ message: text.limitReached(maxSelections), icon: "info" });
    else onChange(nextIds);
  }

  return (
    <Column gap={8} role="group" aria-label={question.prompt}>
      <AppText variant="caption" secondary>
        {maxSelections ? text.limited(maxSelections) : text.unlimited}
      </AppText>
      {options.map(({ id, label, description, icon, feedback }) => (
        <OptionRow
          key={id}
          role="checkbox"
          label={label}
          hint={chosenIds.includes(id) ? (feedback ?? description) : description}
          icon={icon}
          checked={chosenIds.includes(id)}
          onPress={() => toggleOption(id)}
        />
      ))}
    </Column>
  );
}
