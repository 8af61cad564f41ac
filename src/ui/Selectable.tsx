import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import type { IconName } from "../icons/icons";
import { radii, useColors } from "./theme";
import { Touchable } from "./Touchable";

export interface SelectionProps {
  role: "radio" | "checkbox" | "button";
  label: string;
  hint?: string;
  icon?: IconName;
  checked?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function useForegroundColor(checked: boolean | undefined): string {
  const colors = useColors();
  return checked ? colors.tints.primary.text : colors.text;
}

/** The bordered control that OptionRow, Chip and Segment draw their content in. */
export function Selectable({
  role,
  label,
  hint,
  checked,
  onPress,
  style,
  children,
}: Omit<SelectionProps, "icon"> & { children: ReactNode }) {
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

const styles = StyleSheet.create({
  selectable: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: radii.button,
  },
});
