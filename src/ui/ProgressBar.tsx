import type { ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { useAnimatedNumber } from "./motion";
import { useColors } from "./theme";
import type { TintName } from "./theme";

interface Props {
  value: number;
  max: number;
  /** Without a label the bar is decorative, and adjacent text must state its value. */
  label?: string;
  tint?: TintName;
  height?: number;
  /** Draws the track in the surface color, for a bar on a tinted card. */
  onTint?: boolean;
  animated?: boolean;
}

export function ProgressBar({
  value,
  max,
  label,
  tint = "primary",
  height = 8,
  onTint,
  animated = true,
}: Props) {
  const colors = useColors();
  const percent = (100 * value) / max;
  // SVG coordinates are not mirrored under RTL, so the fill is placed at the right edge.
  const fill = (
    <Svg width="100%" height={height}>
      <Rect
        x={`${100 - percent}%`}
        width={`${percent}%`}
        height={height}
        rx={height / 2}
        fill={colors.tints[tint].solid}
      />
    </Svg>
  );
  const accessibilityProps = label
    ? ({
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": max,
        "aria-valuenow": value,
      } as const)
    : { "aria-hidden": true };
  return (
    <View
      {...accessibilityProps}
      style={[
        styles.track,
        {
          height,
          borderRadius: height / 2,
          backgroundColor: onTint ? colors.surface : colors.border,
        },
      ]}
    >
      {value > 0 && (animated ? <AnimatedFill percent={percent}>{fill}</AnimatedFill> : fill)}
    </View>
  );
}

/** The native driver cannot animate a width, so the fill has its final width and is scaled. */
function AnimatedFill({ percent, children }: { percent: number; children: ReactNode }) {
  const scaleX = useAnimatedNumber(0, percent).interpolate({
    inputRange: [0, percent],
    outputRange: [0, 1],
  });
  return (
    <Animated.View style={[styles.animatedFill, { transform: [{ scaleX }] }]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: "stretch", overflow: "hidden" },
  animatedFill: { transformOrigin: "right" },
});
