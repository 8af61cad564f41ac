import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { findGroupId, MAX_RATING, moveToGroup, RATINGS, toGrouping } from "../../domain/answers";
import { formatFraction } from "../../i18n/format";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { DeferredList } from "../../ui/Deferred";
import { FieldLabel } from "../../ui/FieldLabel";
import { Column, Row } from "../../ui/Flex";
import { memoizeRow } from "../../ui/memoize-row";
import { Segment } from "../../ui/Segment";
import type { InputProps } from "./input-props";

interface CardProps {
  label: string;
  description?: string;
  lowLabel: string;
  highLabel: string;
  /** The rating as text, which is also its group id in a rating list. */
  rating: string | undefined;
  onChange: (rating: number) => void;
  error?: ReactNode;
}

const RatingCard = memoizeRow(function RatingCard({
  label,
  description,
  lowLabel,
  highLabel,
  rating,
  onChange,
  error,
}: CardProps) {
  return (
    <Card style={styles.card}>
      <FieldLabel label={label} hint={description} />
      {error}
      <Column gap={4}>
        <Row gap={6} role="radiogroup" aria-label={label}>
          {RATINGS.map((option) => (
            <Segment
              key={option}
              label={`${label}: ${formatFraction(option, MAX_RATING)}`}
              title={String(option)}
              checked={String(option) === rating}
              onPress={() => onChange(option)}
              style={styles.rating}
            />
          ))}
        </Row>
        <Row style={styles.legend}>
          {[lowLabel, highLabel].map((legendLabel) => (
            <AppText key={legendLabel} variant="caption" secondary style={styles.legendLabel}>
              {legendLabel}
            </AppText>
          ))}
        </Row>
      </Column>
    </Card>
  );
}, "onChange");

export function RatingInput({ question, value, onChange }: InputProps<"rating">) {
  const { label, lowLabel, highLabel } = question;
  const rating = RATINGS.find((option) => option === value)?.toString();
  return (
    <RatingCard
      label={label}
      lowLabel={lowLabel}
      highLabel={highLabel}
      rating={rating}
      onChange={onChange}
    />
  );
}

interface RatingListProps extends InputProps<"ratingList"> {
  /** Shown at the first option that has no rating. */
  error: ReactNode;
}

export function RatingListInput({ question, value, onChange, error }: RatingListProps) {
  const grouping = toGrouping(value);
  const firstUnrated = question.options.find(({ id }) => !findGroupId(grouping, id));
  return (
    <DeferredList immediateCount={4}>
      {question.options.map((option) => (
        <RatingCard
          key={option.id}
          label={option.label}
          description={option.description}
          lowLabel={question.lowLabel}
          highLabel={question.highLabel}
          rating={findGroupId(grouping, option.id)}
          onChange={(rating) => onChange(moveToGroup(grouping, option.id, String(rating)))}
          error={option === firstUnrated && error}
        />
      ))}
    </DeferredList>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 12 },
  rating: { flex: 1 },
  legend: { justifyContent: "space-between" },
  legendLabel: { flexShrink: 1 },
});
