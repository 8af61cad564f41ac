import { AppText } from "./AppText";
import { Chip } from "./Chip";
import { Column, Row } from "./Flex";
import { Segment } from "./Segment";

interface Props<Id> {
  label: string;
  options: readonly { id: Id; label: string }[];
  value: Id | undefined;
  onChange: (id: Id) => void;
  /** Segments that fill the row for a few short options, or wrapping chips for many. */
  layout?: "segments" | "chips";
}

export function ChoiceGroup<Id extends string | number | undefined>({
  label,
  options,
  value,
  onChange,
  layout = "segments",
}: Props<Id>) {
  const Choice = layout === "chips" ? Chip : Segment;
  return (
    <Column gap={6}>
      <AppText variant="label">{label}</AppText>
      <Row role="radiogroup" aria-label={label} gap={8} align="stretch" wrap>
        {options.map((option) => (
          <Choice
            key={option.label}
            role="radio"
            label={option.label}
            checked={option.id === value}
            onPress={() => onChange(option.id)}
          />
        ))}
      </Row>
    </Column>
  );
}
