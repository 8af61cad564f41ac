import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { ColorsContext, darkColors, lightColors } from "./theme";

/** Follows the device's theme with one subscription for the whole tree. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  return (
    <ColorsContext value={useColorScheme() === "dark" ? darkColors : lightColors}>
      {children}
    </ColorsContext>
  );
}
