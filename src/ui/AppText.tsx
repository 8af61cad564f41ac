import { createContext, use } from "react";
// oxlint-disable-next-line no-restricted-imports -- This is the wrapper.
import { Text } from "react-native";
import type { TextProps } from "react-native";
import { fonts, useColors } from "./theme";

/** Android clips Readex Pro's glyphs below this ratio. */
const LINE_HEIGHT_RATIO = 1.7;
/** The limit on the product of the app's text scale and the system's font scale. */
const MAX_TOTAL_SCALE = 2;

const variants = {
  display: { size: 28, fontFamily: fonts.bold },
  title: { size: 24, fontFamily: fonts.bold },
  heading: { size: 18, fontFamily: fonts.bold },
  label: { size: 16, fontFamily: fonts.semibold },
  body: { size: 16, fontFamily: fonts.regular },
  captionStrong: { size: 13, fontFamily: fonts.semibold },
  caption: { size: 13, fontFamily: fonts.regular },
};

export const TextScaleContext = createContext(1);

interface Font {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  maxFontSizeMultiplier: number;
}

export function useFont(variant: keyof typeof variants): Font {
  const scale = use(TextScaleContext);
  const { size, fontFamily } = variants[variant];
  return {
    fontFamily,
    fontSize: size * scale,
    lineHeight: Math.ceil(size * scale * LINE_HEIGHT_RATIO),
    maxFontSizeMultiplier: MAX_TOTAL_SCALE / scale,
  };
}

interface Props extends TextProps {
  variant?: keyof typeof variants;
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
  const { maxFontSizeMultiplier, ...font } = useFont(variant);
  return (
    <Text
      accessibilityLanguage="ar"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        font,
        // Under RTL, textAlign "right" would move the text to the left.
        {
          writingDirection: "rtl",
          color: color ?? (secondary ? colors.textSecondary : colors.text),
        },
        centered && { textAlign: "center" },
        fill && { flex: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}

export function Heading({ variant = "heading", ...textProps }: Props) {
  return <AppText role="heading" variant={variant} {...textProps} />;
}
