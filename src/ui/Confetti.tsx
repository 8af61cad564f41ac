import { StyleSheet, View } from "react-native";
import { Entrance } from "./Entrance";
import { getHue, useColors } from "./theme";

const PIECE_COUNT = 12;
const BURST = { opacity: 0, scale: 0.3, rotation: -40 };

/** A ring of colored pieces that bursts from the center of its parent. */
export function Confetti({ radius }: { radius: number }) {
  const { tints } = useColors();
  return (
    <Entrance aria-hidden from={BURST} style={[StyleSheet.absoluteFill, styles.ring]}>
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
    </Entrance>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  piece: { position: "absolute", width: 6, borderRadius: 3 },
});
