import { createContext, use, useEffect, useState } from "react";
import { Animated, Easing } from "react-native";
import { MOTION_DURATION_MS } from "./theme";

export const ReducedMotionContext = createContext(false);
/** An entry point whose platform has no native animation driver provides false. */
export const NativeDriverContext = createContext(true);

export function useMotionDuration(): number {
  return use(ReducedMotionContext) ? 0 : MOTION_DURATION_MS;
}

/** A value that starts at `initialValue` and animates to each new `toValue`. */
export function useAnimatedNumber(initialValue: number, toValue: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  const duration = useMotionDuration();
  const useNativeDriver = use(NativeDriverContext);
  useEffect(() => {
    const easing = Easing.out(Easing.quad);
    const animation = Animated.timing(value, { toValue, duration, easing, useNativeDriver });
    animation.start();
    return () => animation.stop();
  }, [value, toValue, duration, useNativeDriver]);
  return value;
}
