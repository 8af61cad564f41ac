import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import type { IconName } from "../icons/icons";
import { AppText } from "./AppText";
import { Column } from "./Flex";
import { Icon } from "./Icon";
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

interface SelectableProps extends SelectionProps {
  /** Receives the foreground color of the current state. */
  children: (color: string) => ReactNode;
}

export function Selectable({
  label,
  hint,
  checked,
  style,
  children,
  ...touchableProps
}: SelectableProps) {
  const colors = useColors();
  const tint = colors.tints.primary;
  return (
    <Touchable
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={hint}
      style={[
        styles.selectable,
        {
          backgroundColor: checked ? tint.container : colors.surface,
          borderColor: checked ? tint.solid : colors.border,
        },
        style,
      ]}
      {...touchableProps}
    >
      {children(checked ? tint.text : colors.text)}
    </Touchable>
  );
}

interface OptionRowProps extends SelectionProps {
  description?: string;
  icon?: IconName;
}

export function OptionRow({ description, icon, style, ...selectionProps }: OptionRowProps) {
  const colors = useColors();
  const { role, label, checked } = selectionProps;
  const checkedIcon = role === "radio" ? "circle-check" : "square-check";
  const uncheckedIcon = role === "radio" ? "circle" : "square";
  return (
    <Selectable hint={description} style={[styles.row, style]} {...selectionProps}>
      {(color) => (
        <>
          {icon && <Icon name={icon} size={22} color={colors.primary} />}
          <Column gap={0} fill>
            <AppText variant="label" color={color}>
              {label}
            </AppText>
            {description && (
              <AppText variant="caption" secondary>
                {description}
              </AppText>
            )}
          </Column>
          <Icon
            name={checked ? checkedIcon : uncheckedIcon}
            size={22}
            color={checked ? color : colors.inputBorder}
          />
        </>
      )}
    </Selectable>
  );
}

export function Chip({ icon, style, ...selectionProps }: SelectionProps & { icon?: IconName }) {
  const visibleIcon = selectionProps.checked ? "check" : icon;
  return (
    <Selectable style={[styles.chip, style]} {...selectionProps}>
      {(color) => (
        <>
          {visibleIcon && <Icon name={visibleIcon} size={16} color={color} />}
          <AppText variant="captionStrong" color={color} style={styles.chipLabel}>
            {selectionProps.label}
          </AppText>
        </>
      )}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  selectable: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: radii.button,
  },
  row: { gap: 10, minHeight: 52, paddingHorizontal: 12, paddingVertical: 8 },
  chip: { gap: 6, maxWidth: "100%", paddingHorizontal: 10 },
  chipLabel: { flexShrink: 1 },
});
