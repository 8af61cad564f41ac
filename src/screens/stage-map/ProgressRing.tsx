import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { formatFraction } from "../../i18n/format";
import { AppText } from "../../ui/AppText";
import { getCirclePoint } from "../../ui/geometry";
import { getHue, useColors } from "../../ui/theme";

const text = { label: (fraction: string): string => `المراحل المكتملة: ${fraction}` };

const SIZE = 100;
const RADIUS = 44;
/** The part of a segment's angle that is left empty at each end. */
const SEGMENT_INSET = 0.24;

/** Segments run anticlockwise, the way that RTL reads. */
function getSegmentPath(index: number, segmentCount: number): string {
  const start = getCirclePoint(-(index + SEGMENT_INSET) / segmentCount, RADIUS);
  const end = getCirclePoint(-(index + 1 - SEGMENT_INSET) / segmentCount, RADIUS);
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 0 ${end.x} ${end.y}`;
}

export function ProgressRing({ value, max }: { value: number; max: number }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={text.label(formatFraction(value, max))}
      style={styles.ring}
    >
      <Svg viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`} style={StyleSheet.absoluteFill}>
        {Array.from({ length: max }, (_, index) => (
          <Path
            key={index}
            d={getSegmentPath(index, max)}
            fill="none"
            stroke={index < value ? colors.tints[getHue(index)].solid : colors.border}
            strokeWidth={9}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      {/* Without spaces, the digits and the slash form one left-to-right run. */}
      <AppText variant="heading" maxFontSizeMultiplier={1.1}>{`${value}/${max}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
});
