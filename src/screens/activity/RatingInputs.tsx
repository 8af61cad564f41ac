import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { findGroupId, MAX_RATING, moveToGroup, RATINGS, toGrouping } from "../../domain/answers";
import { formatFraction } from "../../i18n/format";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/Flex";
import { Selectable } from "../../ui/Selectable";
import type { InputProps } from "./input-props";

interface ScaleProps {
  label: string;
  lowLabel: string;
  highLabel: string;
  rating: number | undefined;
  onChange: (rating: number) => void;
}

function RatingScale({ label, lowLabel, highLabel, rating, onChange }: ScaleProps) {
  return (
    <Column gap={4}>
      <Row gap={6} role="radiogroup" aria-label={label}>
        {RATINGS.map((option) => (
          <Selectable
            key={option}
            role="radio"
            label={`${label}: ${formatFraction(option, MAX_RATING)}`}
            checked={option === rating}
            onPress={() => onChange(option)}
            style={styles.rating}
          >
            {(color) => (
              <AppText variant={option === rating ? "heading" : "body"} color={color}>
                {option}
              </AppText>
            )}
          </Selectable>
        ))}
      </Row>
      <Row style={styles.legend}>
        <AppText variant="caption" secondary style={styles.legendLabel}>
          {lowLabel}
        </AppText>
        <AppText variant="caption" secondary style={styles.legendLabel}>
          {highLabel}
        </AppText>
      </Row>
    </Column>
  );
}

export function RatingInput({ question, value, onChange }: InputProps<"rating">) {
  const { label, lowLabel, highLabel } = question;
  return (
    <Card style={styles.card}>
      <RatingScale
        label={label}
        lowLabel={lowLabel}
        highLabel={highLabel}
        rating={Number(value)}
        onChange={onChange}
      />
    </Card>
  );
}

interface RatingListProps extends InputProps<"ratingList"> {
  /** Shown at the first option that has no rating. */
  error: ReactNode;
}

export function RatingListInput({ question, value, onChange, error }: RatingListProps) {
  const grouping = toGrouping(value);
  const firstUnrated = question.options.find(({ id }) => !findGroupId(grouping, id));
  return question.options.map((option) => (
    <Card key={option.id} style={styles.card}>
      <Column gap={0}>
        <AppText variant="label">{option.label}</AppText>
        {option.description && (
          <AppText variant="caption" secondary>
            {option.description}
          </AppText>
        )}
      </Column>
      {option === firstUnrated && error}
      <RatingScale
        label={option.label}
        lowLabel={question.lowLabel}
        highLabel={question.highLabel}
        rating={Number(findGroupId(grouping, option.id))}
        onChange={(rating) => onChange(moveToGroup(grouping, option.id, String(rating)))}
      />
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 12 },
  rating: { flex: 1 },
  legend: { justifyContent: "space-between" },
  legendLabel: { flexShrink: 1 },
});
