import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { HUES, useColors } from "./theme";

/** A decorative square of `size` points: the compass needle in a ring of the six type colors. */
export function Logo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {HUES.map((hue, index) => (
          <Path
            key={hue}
            d="M-13.7-39.7a42 42 0 0 1 27.4 0"
            transform={`rotate(${index * 60})`}
            fill="none"
            stroke={colors.tints[hue].solid}
            strokeWidth={11}
            strokeLinecap="round"
          />
        ))}
        <G transform="rotate(-40)" strokeWidth={4} strokeLinejoin="round">
          <Path d="M0-27 10.5 0h-21z" fill={colors.primary} stroke={colors.primary} />
          <Path d="M0 27 10.5 0h-21z" fill={colors.text} stroke={colors.text} />
        </G>
        <Circle r={4} fill={colors.surface} />
      </Svg>
    </View>
  );
}
