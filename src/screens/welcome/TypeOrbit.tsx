import { useWindowDimensions, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Logo } from "../../ui/Logo";
import { useColors } from "../../ui/theme";
import { TypeRing } from "../shared/TypeRing";

const MAX_RADIUS = 110;
/** Leaves the grade picker visible without scrolling on a short screen. */
const RADIUS_PER_WINDOW_HEIGHT = 0.13;

export function TypeOrbit() {
  const { inputBorder } = useColors();
  const radius = Math.min(MAX_RADIUS, useWindowDimensions().height * RADIUS_PER_WINDOW_HEIGHT);
  const size = 2 * radius + 2;
  return (
    <View style={{ paddingVertical: 12 }}>
      <TypeRing radius={radius} tileSize={radius * 0.48}>
        <View style={{ position: "absolute" }}>
          <Svg width={size} height={size}>
            <Circle
              cx={size / 2}
              cy={size / 2}
              r={radius}
              fill="none"
              stroke={inputBorder}
              strokeOpacity={0.5}
              strokeWidth={1.5}
              strokeDasharray="4 6"
            />
          </Svg>
        </View>
        <Logo size={radius * 1.15} />
      </TypeRing>
    </View>
  );
}
