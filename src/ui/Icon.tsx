import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { getIconPath } from "../icons/icon-path";
import type { IconName } from "../icons/icons";
import { useColors } from "./theme";
import type { TintName } from "./theme";

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
  filled?: boolean;
}

export function Icon({ name, color, size = 20, filled }: IconProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
      <Path
        d={getIconPath(name)}
        fill={filled ? color : "none"}
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface IconTileProps {
  name: IconName;
  tint?: TintName;
  size?: number;
  /** Uses the surface color, for a tile that sits on its own tint. */
  onTint?: boolean;
}

export function IconTile({ name, tint = "primary", size = 48, onTint }: IconTileProps) {
  const { tints, surface } = useColors();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: onTint ? surface : tints[tint].container,
        },
      ]}
    >
      <Icon name={name} color={tints[tint].text} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  tile: { alignItems: "center", justifyContent: "center" },
});
