import { useReducedMotion } from "react-native-reanimated";
import type { CSSAnimationKeyframes } from "react-native-reanimated";
import { MOTION_DURATION_MS } from "./theme";

export const FADE_IN: CSSAnimationKeyframes = {
  from: { opacity: 0, transform: [{ translateY: 12 }] },
};

export function useMotionDuration(): number {
  return useReducedMotion() ? 0 : MOTION_DURATION_MS;
}

interface EntranceStyle {
  animationName: CSSAnimationKeyframes;
  animationDuration: number;
  animationTimingFunction: "ease-out";
}

/** The style that plays `keyframes` once when an Animated.View mounts. */
export function useEntranceStyle(keyframes: CSSAnimationKeyframes): EntranceStyle {
  return {
    animationName: keyframes,
    animationDuration: useMotionDuration(),
    animationTimingFunction: "ease-out",
  };
}
