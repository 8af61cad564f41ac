// oxlint-disable-next-line no-restricted-imports -- This is the wrapper.
import { StyleSheet, TextInput } from "react-native";
import type { TextInputProps } from "react-native";
import { radii, useColors } from "./theme";
import { useTypography } from "./typography";

interface Props extends TextInputProps {
  label: string;
  invalid?: boolean;
}

export function AppTextInput({ label, invalid, multiline, style, ...inputProps }: Props) {
  const colors = useColors();
  const { variants, maxFontSizeMultiplier } = useTypography();
  const { lineHeight, ...font } = variants.body;
  return (
    <TextInput
      aria-label={label}
      accessibilityLanguage="ar"
      multiline={multiline}
      // iOS keeps the caret above the keyboard only in a field that grows instead of scrolling.
      scrollEnabled={false}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      placeholderTextColor={colors.textSecondary}
      // Autofill services can copy a field's text off the device.
      autoComplete="off"
      importantForAutofill="no"
      style={[
        styles.input,
        font,
        // A lineHeight misaligns the text of a single-line input.
        multiline && { lineHeight, minHeight: lineHeight * 2 + 24, textAlignVertical: "top" },
        {
          color: colors.text,
          backgroundColor: colors.surface,
          borderColor: invalid ? colors.tints.error.solid : colors.inputBorder,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radii.input,
    textAlign: "right",
    writingDirection: "rtl",
  },
});
