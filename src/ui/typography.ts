import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { fonts } from "./theme";

/** Android clips Readex Pro's glyphs below this ratio. */
const LINE_HEIGHT_RATIO = 1.7;
/** The limit on the product of the app's text scale and the system's font scale. */
const MAX_TOTAL_SCALE = 2;

export type TextVariant =
  | "display"
  | "title"
  | "heading"
  | "label"
  | "body"
  | "captionStrong"
  | "caption";

interface Font {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

interface Typography {
  variants: Record<TextVariant, Font>;
  maxFontSizeMultiplier: number;
}

function createTypography(scale: number): Typography {
  const createFont = (size: number, fontFamily: string): Font => ({
    fontFamily,
    fontSize: size * scale,
    lineHeight: Math.ceil(size * scale * LINE_HEIGHT_RATIO),
  });
  return {
    variants: StyleSheet.create({
      display: createFont(28, fonts.bold),
      title: createFont(24, fonts.bold),
      heading: createFont(18, fonts.bold),
      label: createFont(16, fonts.semibold),
      body: createFont(16, fonts.regular),
      captionStrong: createFont(13, fonts.semibold),
      caption: createFont(13, fonts.regular),
    }),
    maxFontSizeMultiplier: MAX_TOTAL_SCALE / scale,
  };
}

export const typographies = { normal: createTypography(1), large: createTypography(1.2) };

export const TypographyContext = createContext(typographies.normal);

export function useTypography(): Typography {
  return use(TypographyContext);
}
