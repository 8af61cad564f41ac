// oxlint-disable-next-line no-restricted-imports -- This is the wrapper.
import { StyleSheet, Text } from "react-native";
import type { TextProps } from "react-native";
import { useColors } from "./theme";
import { useTypography } from "./typography";
import type { TextVariant } from "./typography";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  secondary?: boolean;
  centered?: boolean;
  /** Takes the remaining width of a row and wraps inside it. */
  fill?: boolean;
}

export function AppText({
  variant = "body",
  color,
  secondary,
  centered,
  fill,
  style,
  ...textProps
}: Props) {
  const colors = useColors();
  const { variants, maxFontSizeMultiplier } = useTypography();
  return (
    <Text
      accessibilityLanguage="ar"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles.text,
        variants[variant],
        centered && styles.centered,
        fill && styles.fill,
        { color: color ?? (secondary ? colors.textSecondary : colors.text) },
        style,
      ]}
      {...textProps}
    />
  );
}

export function Heading({ variant = "heading", ...textProps }: Props) {
  return <AppText role="heading" variant={variant} {...textProps} />;
}

const styles = StyleSheet.create({
  // Under RTL, textAlign "right" would move the text to the left.
  text: { writingDirection: "rtl" },
  centered: { textAlign: "center" },
  fill: { flex: 1 },
});
