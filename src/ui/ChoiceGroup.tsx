import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { Column, Row } from "./Flex";
import { Chip, Selectable } from "./Selectable";

interface Props<Id> {
  label: string;
  options: readonly { id: Id; label: string }[];
  value: Id | undefined;
  onChange: (id: Id) => void;
  /** Equal segments for a few short options, or wrapping chips for many. */
  layout?: "segments" | "chips";
}

export function ChoiceGroup<Id extends string | number | undefined>({
  label,
  options,
  value,
  onChange,
  layout = "segments",
}: Props<Id>) {
  return (
    <Column gap={6}>
      <AppText variant="label">{label}</AppText>
      <Row role="radiogroup" aria-label={label} gap={8} align="stretch" wrap>
        {options.map((option) => {
          const selection = {
            role: "radio",
            label: option.label,
            checked: option.id === value,
            onPress: () => onChange(option.id),
          } as const;
          return layout === "chips" ? (
            <Chip key={option.label} {...selection} />
          ) : (
            <Selectable key={option.label} style={styles.segment} {...selection}>
              {(color) => (
                <AppText variant="label" color={color} centered>
                  {option.label}
                </AppText>
              )}
            </Selectable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ segment: { flexGrow: 1, paddingHorizontal: 6 } });
