import { createContext, use } from "react";

/** `solid` draws shapes on a surface; `text` is legible on `container`. */
export interface Tint {
  solid: string;
  container: string;
  text: string;
}

export const HUES = ["orange", "blue", "purple", "pink", "gold", "green"] as const;
export type Hue = (typeof HUES)[number];
export type TintName = Hue | "primary" | "neutral" | "error" | "warning";

export interface Colors {
  background: string;
  surface: string;
  text: string;
  textSecondary: string;
  border: string;
  inputBorder: string;
  primary: string;
  onPrimary: string;
  backdrop: string;
  tints: Record<TintName, Tint>;
}

export const lightColors: Colors = {
  background: "#f3f6f7",
  surface: "#ffffff",
  text: "#131b1e",
  textSecondary: "#56646a",
  border: "#e0e7e9",
  inputBorder: "#7f8e94",
  primary: "#08706b",
  onPrimary: "#ffffff",
  backdrop: "rgba(10, 16, 18, 0.55)",
  tints: {
    orange: { solid: "#dd6b2f", container: "#ffe5d6", text: "#762c08" },
    blue: { solid: "#3f76e8", container: "#dce8ff", text: "#15367e" },
    purple: { solid: "#9160e0", container: "#ece0ff", text: "#47238a" },
    pink: { solid: "#dc5189", container: "#ffdde9", text: "#7d1642" },
    gold: { solid: "#b98400", container: "#ffefbf", text: "#5b4100" },
    green: { solid: "#27995f", container: "#d7f3e2", text: "#0d4b2d" },
    primary: { solid: "#08706b", container: "#dcf2ef", text: "#075e5a" },
    neutral: { solid: "#7f8e94", container: "#e6ecee", text: "#4a575c" },
    error: { solid: "#b3261e", container: "#fde3e0", text: "#8c1d18" },
    warning: { solid: "#946200", container: "#fff1cf", text: "#634200" },
  },
};

export const darkColors: Colors = {
  background: "#101618",
  surface: "#1a2225",
  text: "#ecf1f2",
  textSecondary: "#a0aeb3",
  border: "#2b363a",
  inputBorder: "#6c7c82",
  primary: "#6fd6cb",
  onPrimary: "#062a28",
  backdrop: "rgba(0, 0, 0, 0.65)",
  tints: {
    orange: { solid: "#f0945f", container: "#52321e", text: "#ffd4ba" },
    blue: { solid: "#7aa2f7", container: "#22365e", text: "#cadbff" },
    purple: { solid: "#b18ff0", container: "#3b2e5f", text: "#e0d1ff" },
    pink: { solid: "#f086ad", container: "#542a3c", text: "#ffcadc" },
    gold: { solid: "#ecc24f", container: "#4a3e17", text: "#fbe49e" },
    green: { solid: "#57c58f", container: "#1b4433", text: "#b7f0d1" },
    primary: { solid: "#6fd6cb", container: "#173b39", text: "#8fe3da" },
    neutral: { solid: "#7f8e94", container: "#273135", text: "#b4c0c4" },
    error: { solid: "#ff9f96", container: "#4f211d", text: "#ffd3ce" },
    warning: { solid: "#ecc24f", container: "#43361a", text: "#fbe49e" },
  },
};

export const radii = { chip: 8, input: 12, button: 14, card: 20, sheet: 32 } as const;
export const spacing = { page: 16, gap: 12 } as const;
export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 250;

/** The page's padded column, centered on a tablet. */
export const contentColumn = {
  width: "100%",
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: "center",
  paddingHorizontal: spacing.page,
} as const;

/** One family per weight, by PostScript name: `fontWeight` falls back to the system font. */
export const fonts = {
  regular: "ReadexPro-Regular",
  semibold: "ReadexPro-SemiBold",
  bold: "ReadexPro-Bold",
} as const;

export const ColorsContext = createContext(lightColors);

export function useColors(): Colors {
  return use(ColorsContext);
}

/** The hue of a list position. The six hues repeat in order. */
export function getHue(index: number): Hue {
  return HUES[index % HUES.length] ?? "orange";
}
