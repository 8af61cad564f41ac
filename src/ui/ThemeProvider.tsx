import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { AccessibilityInfo, useColorScheme } from "react-native";
import { ReducedMotionContext } from "./motion";
import { ColorsContext, darkColors, lightColors } from "./theme";

function useReducedMotionSetting(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Follows the device's color and motion settings, with one subscription each for the whole tree. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const colors = useColorScheme() === "dark" ? darkColors : lightColors;
  const isMotionReduced = useReducedMotionSetting();
  return (
    <ColorsContext value={colors}>
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </ColorsContext>
  );
}
