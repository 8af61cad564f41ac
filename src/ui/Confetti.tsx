import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useEntranceStyle } from "./motion";
import { getHue, useColors } from "./theme";

const PIECE_COUNT = 12;
const BURST = { from: { opacity: 0, transform: [{ scale: 0.3 }, { rotate: "-40deg" }] } };

/** A ring of colored pieces that bursts from the center of its parent. */
export function Confetti({ radius }: { radius: number }) {
  const { tints } = useColors();
  const entranceStyle = useEntranceStyle(BURST);
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.ring, entranceStyle]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.piece,
            {
              height: index % 2 === 0 ? 12 : 6,
              backgroundColor: tints[getHue(index)].solid,
              transform: [{ rotate: `${(360 * index) / PIECE_COUNT}deg` }, { translateY: -radius }],
            },
          ]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  piece: { position: "absolute", width: 6, borderRadius: 3 },
});
