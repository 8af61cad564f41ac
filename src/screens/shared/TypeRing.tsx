import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { inclinationTypes } from "../../content/scale";
import { getCirclePoint } from "../../ui/geometry";
import { IconTile } from "../../ui/Icon";
import { getTypeTint } from "./tints";

interface Props {
  radius: number;
  tileSize: number;
  children: ReactNode;
}

/** The six type icons in Holland's order, around centered children. Decorative. */
export function TypeRing({ radius, tileSize, children }: Props) {
  const size = 2 * radius + tileSize;
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      {children}
      {inclinationTypes.map(({ code, icon }, index) => {
        const { x, y } = getCirclePoint(index / inclinationTypes.length, radius);
        return (
          <View
            key={code}
            style={{ position: "absolute", transform: [{ translateX: x }, { translateY: y }] }}
          >
            <IconTile name={icon} tint={getTypeTint(code)} size={tileSize} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: "center", justifyContent: "center" } });
