import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { memoizeRow } from "./memoize-row";
import { Selectable, useForegroundColor } from "./Selectable";
import type { SelectionProps } from "./Selectable";

export const Chip = memoizeRow(function Chip({
  role,
  label,
  hint,
  icon,
  checked,
  onPress,
}: Omit<SelectionProps, "style">) {
  const color = useForegroundColor(checked);
  const visibleIcon = checked ? "check" : icon;
  return (
    <Selectable
      role={role}
      label={label}
      hint={hint}
      checked={checked}
      onPress={onPress}
      style={styles.chip}
    >
      {visibleIcon && <Icon name={visibleIcon} size={16} color={color} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Selectable>
  );
}, "onPress");

const styles = StyleSheet.create({
  chip: { flexDirection: "row", gap: 6, maxWidth: "100%", paddingHorizontal: 10 },
  label: { flexShrink: 1 },
});
