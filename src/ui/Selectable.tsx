import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import type { IconName } from "../icons/icons";
import { AppText } from "./AppText";
import { Column } from "./Flex";
import { Icon } from "./Icon";
import { memoizeRow } from "./memoize-row";
import { radii, useColors } from "./theme";
import { Touchable } from "./Touchable";

interface SelectionProps {
  role: "radio" | "checkbox" | "button";
  label: string;
  hint?: string;
  checked?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

function useForeground(checked: boolean | undefined): string {
  const colors = useColors();
  return checked ? colors.tints.primary.text : colors.text;
}

function Selectable({
  role,
  label,
  hint,
  checked,
  onPress,
  style,
  children,
}: SelectionProps & { children: ReactNode }) {
  const colors = useColors();
  const tint = colors.tints.primary;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={hint}
      onPress={onPress}
      style={[
        styles.selectable,
        {
          backgroundColor: checked ? tint.container : colors.surface,
          borderColor: checked ? tint.solid : colors.border,
        },
        style,
      ]}
    >
      {children}
    </Touchable>
  );
}

interface OptionRowProps extends SelectionProps {
  icon?: IconName;
}

export const OptionRow = memoizeRow(function OptionRow({
  role,
  label,
  hint,
  icon,
  checked,
  onPress,
  style,
}: OptionRowProps) {
  const colors = useColors();
  const color = useForeground(checked);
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

export const Chip = memoizeRow(function Chip({
  role,
  label,
  hint,
  icon,
  checked,
  onPress,
}: OptionRowProps) {
  const color = useForeground(checked);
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
      <AppText variant="captionStrong" color={color} style={styles.chipLabel}>
        {label}
      </AppText>
    </Selectable>
  );
}, "onPress");

interface SegmentProps extends Omit<OptionRowProps, "role"> {
  /** The visible text, when it is shorter than the accessible label. */
  title?: string;
  size?: "small" | "medium" | "large";
}

const SEGMENT_SIZES = {
  small: { variant: "captionStrong", iconSize: 20 },
  medium: { variant: "label", iconSize: 24 },
  large: { variant: "heading", iconSize: 30 },
} as const;

/** One of a row of radio buttons, with its icon above its text. */
export const Segment = memoizeRow(function Segment({
  label,
  title,
  hint,
  icon,
  size = "medium",
  checked,
  onPress,
  style,
}: SegmentProps) {
  const { primary } = useColors();
  const color = useForeground(checked);
  const { variant, iconSize } = SEGMENT_SIZES[size];
  return (
    <Selectable
      role="radio"
      label={label}
      hint={hint}
      checked={checked}
      onPress={onPress}
      style={[styles.segment, style]}
    >
      {icon && <Icon name={icon} size={iconSize} color={primary} />}
      <AppText variant={variant} color={color} centered>
        {title ?? label}
      </AppText>
    </Selectable>
  );
}, "onPress");

const styles = StyleSheet.create({
  selectable: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: radii.button,
  },
  row: { flexDirection: "row", gap: 10, minHeight: 52, paddingHorizontal: 12, paddingVertical: 8 },
  chip: { flexDirection: "row", gap: 6, maxWidth: "100%", paddingHorizontal: 10 },
  chipLabel: { flexShrink: 1 },
  segment: { flexGrow: 1, paddingHorizontal: 2 },
});
