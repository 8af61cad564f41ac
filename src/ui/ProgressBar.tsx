import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";
import { useEntranceStyle, useMotionDuration } from "./motion";
import { useColors } from "./theme";
import type { TintName } from "./theme";

// Transforms are not mirrored under RTL: a positive translateX hides the fill past the right edge.
const GROW = { from: { transform: [{ translateX: "100%" as const }] } };

interface Props {
  value: number;
  max: number;
  /** Without a label the bar is decorative, and adjacent text must state its value. */
  label?: string;
  tint?: TintName;
  height?: number;
  /** Draws the track in the surface color, for a bar on a tinted card. */
  onTint?: boolean;
  animateEntrance?: boolean;
}

export function ProgressBar({
  value,
  max,
  label,
  tint = "primary",
  height = 8,
  onTint,
  animateEntrance = true,
}: Props) {
  const colors = useColors();
  const entranceStyle = useEntranceStyle(GROW);
  const transitionDuration = useMotionDuration();
  const hiddenPercent = 100 - (100 * value) / max;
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
      <Animated.View
        style={[
          {
            transform: [{ translateX: `${hiddenPercent}%` }],
            transitionProperty: "transform",
            transitionDuration,
          },
          animateEntrance && entranceStyle,
        ]}
      >
        <Svg width="100%" height={height}>
          <Rect width="100%" height={height} rx={height / 2} fill={colors.tints[tint].solid} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ track: { alignSelf: "stretch", overflow: "hidden" } });
