import { StyleSheet, View } from "react-native";
import { FieldLabel } from "./FieldLabel";
import { Column } from "./Flex";
import { spacing, useColors } from "./theme";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the target, which the platform's switch alone would be too small for. */
export function SwitchRow({ label, hint, value, onChange }: Props) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <Column fill>
        <FieldLabel label={label} hint={hint} />
      </Column>
      <View
        style={[
          styles.track,
          {
            backgroundColor: value ? colors.primary : colors.inputBorder,
            alignItems: value ? "flex-end" : "flex-start",
          },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  track: { width: 50, padding: 3, borderRadius: 15 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
