import { Animated } from "react-native";
import type { ViewProps } from "react-native";
import { useAnimatedNumber } from "./motion";

interface Props extends ViewProps {
  /** The appearance at mount. `rotation` is in degrees. */
  from: { opacity?: number; translateY?: number; scale?: number; rotation?: number };
}

/** A view that animates once, from `from` to its normal appearance. */
export function Entrance({ from, style, ...viewProps }: Props) {
  const { opacity = 1, translateY = 0, scale = 1, rotation = 0 } = from;
  const progress = useAnimatedNumber(0, 1);
  const interpolateRange = (
    outputRange: number[] | string[],
  ): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  const animatedStyle = {
    opacity: interpolateRange([opacity, 1]),
    transform: [
      { translateY: interpolateRange([translateY, 0]) },
      { scale: interpolateRange([scale, 1]) },
      { rotate: interpolateRange([`${rotation}deg`, "0deg"]) },
    ],
  };
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
