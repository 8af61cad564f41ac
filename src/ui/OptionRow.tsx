import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { Column } from "./Flex";
import { Icon } from "./Icon";
import { memoizeRow } from "./memoize-row";
import { Selectable, useForegroundColor } from "./Selectable";
import type { SelectionProps } from "./Selectable";
import { useColors } from "./theme";

export const OptionRow = memoizeRow(function OptionRow({
  role,
  label,
  hint,
  icon,
  checked,
  onPress,
  style,
}: SelectionProps) {
  const colors = useColors();
  const color = useForegroundColor(checked);
  const checkedIcon = role === "radio" ? "circle-check" : "square-check";
  const uncheckedIcon = role === "radio" ? "circle" : "square";
  return (
    <Selectable
      role={role}
      label={label}
      hint={hint}
      checked={checked}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {icon && <Icon name={icon} size={22} color={colors.primary} />}
      <Column gap={0} fill>
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {hint && (
          <AppText variant="caption" secondary>
            {hint}
          </AppText>
        )}
      </Column>
      <Icon
        name={checked ? checkedIcon : uncheckedIcon}
        size={22}
        color={checked ? color : colors.inputBorder}
      />
    </Selectable>
  );
}, "onPress");

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10, minHeight: 52, paddingHorizontal: 12, paddingVertical: 8 },
});
