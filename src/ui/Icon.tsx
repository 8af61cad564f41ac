import { View } from "react-native";
import { icons } from "../icons/icons";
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
  const LucideIcon = icons[name];
  return (
    <LucideIcon
      color={color}
      size={size}
      fill={filled ? color : "none"}
      style={{ flexShrink: 0 }}
    />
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
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: onTint ? surface : tints[tint].container,
      }}
    >
      <Icon name={name} color={tints[tint].text} size={Math.round(size / 2)} />
    </View>
  );
}
