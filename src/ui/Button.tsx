import { StyleSheet } from "react-native";
import type { IconName } from "../icons/icons";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { memoizeRow } from "./memoize-row";
import { radii, useColors } from "./theme";
import type { Colors } from "./theme";
import { Touchable } from "./Touchable";
import type { TouchableProps } from "./Touchable";

type Variant = "primary" | "secondary" | "tonal" | "text" | "destructive";

function getVariantColors(
  variant: Variant,
  colors: Colors,
): { background?: string; foreground: string; border?: string } {
  const { primary, error } = colors.tints;
  return {
    primary: { background: colors.primary, foreground: colors.onPrimary },
    secondary: { background: colors.surface, foreground: colors.text, border: colors.border },
    tonal: { background: primary.container, foreground: primary.text },
    text: { foreground: colors.primary },
    destructive: { background: error.container, foreground: error.text },
  }[variant];
}

interface ButtonProps extends TouchableProps {
  title: string;
  variant?: Variant;
  icon?: IconName;
}

export const Button = memoizeRow(function Button({
  title,
  variant = "primary",
  icon,
  style,
  ...touchableProps
}: ButtonProps) {
  const { background, foreground, border = "transparent" } = getVariantColors(variant, useColors());
  return (
    <Touchable
      aria-label={title}
      style={[styles.button, { backgroundColor: background, borderColor: border }, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={foreground} />}
      <AppText variant="label" color={foreground} centered style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}, "onPress");

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: string;
  filled?: boolean;
  /** Has no background, for a button inside a card. */
  borderless?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  filled,
  borderless,
  ...touchableProps
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.iconButton,
        !borderless && {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          borderWidth: 1,
        },
      ]}
      {...touchableProps}
    >
      <Icon
        name={icon}
        size={22}
        filled={filled}
        color={color ?? (borderless ? colors.textSecondary : colors.text)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  title: { flexShrink: 1 },
  iconButton: { alignItems: "center", justifyContent: "center", borderRadius: radii.button },
});
