import { Circle, G, Path } from "react-native-svg";
import type { Colors, Tint } from "../theme";

export interface SceneProps {
  colors: Colors;
}

/** Outlines in a 24-unit square centered on the origin. */
const ICON_PATHS = {
  book: "M0-5Q-4-9-10-8V7Q-4 6 0 9 4 6 10 7V-8Q4-9 0-5V9",
  briefcase: "M-10-4h20V9h-20zM-4-4v-5h8v5M-10 1Q0 5 10 1",
  bulb: "M-3 5Q-3 3-5 1A7 7 0 1 1 5 1Q3 3 3 5zM-2 10h4",
  cap: "M-11-3 0-9 11-3 0 3zM-6 1v6q6 4 12 0V1",
  chat: "M-10-8h20V5H1L-5 10V5h-5zM-4-2h8",
  check: "M-7 0l5 5 9-10",
  clipboard: "M-4-8h-4v18H8V-8H4M-4-10h8v4h-8zM-3 0h6M-3 5h6",
  heart: "M0 9-8 1A5.6 5.6 0 0 1 0-6 5.6 5.6 0 0 1 8 1z",
  megaphone: "M10-9V7L-2 3h-8v-8h8zM-6 3l2 7",
  microscope: "M-9 10H9M1 10A7 7 0 0 0 1-4M-5-10h5V1h-5zM-7 5h8",
  palette: "M0 10A10 10 0 1 1 10 0q0 4-5 4T0 10M-5 1h.1M-3-4h.1M3-4h.1",
  wrench: "M-10 7-3 0Q-5-11 6-10L2-5l3 3 5-4Q11 5 0 3l-7 7z",
};

/** `transform` maps the shape's local origin into the scene. */
interface ShapeProps {
  transform: string;
  color: string;
}

export function Line({ d, color, width = 3 }: { d: string; color: string; width?: number }) {
  return <Path d={d} stroke={color} strokeWidth={width} />;
}

export function Icon({ name, transform, color }: ShapeProps & { name: keyof typeof ICON_PATHS }) {
  return <Path d={ICON_PATHS[name]} transform={transform} stroke={color} strokeWidth={2.2} />;
}

export function Star({ transform, color }: ShapeProps) {
  const d = "M0-10 3-4l7 1-5 5 1 7-6-3-6 3 1-7-5-5 7-1z";
  return <Path d={d} transform={transform} fill={color} stroke={color} strokeWidth={2} />;
}

export function Cloud({ transform, color }: ShapeProps) {
  const d = "M-18 0a7 7 0 0 1 0-14 13 13 0 0 1 25-3 8.6 8.6 0 1 1 5 17z";
  return <Path d={d} transform={transform} fill={color} opacity={0.3} />;
}

/** The origin of a tinted shape is the center of its bottom edge. */
interface TintedShapeProps {
  transform: string;
  tint: Tint;
}

export function Tree({ transform, tint }: TintedShapeProps) {
  return (
    <G transform={transform}>
      <Path d="M0-46C15-36 20-10 0-10S-15-36 0-46" fill={tint.solid} />
      <Line d="M0-1v-27M0-16l5-5" color={tint.text} width={2} />
    </G>
  );
}

export function Bust({ transform, tint }: TintedShapeProps) {
  return (
    <G transform={transform}>
      <Path d="M-27 0v-15a24 24 0 0 1 24-24h6a24 24 0 0 1 24 24V0z" fill={tint.solid} />
      <Path
        d="M-9-38.5a9 8 0 0 0 18 0Q0-40-9-38.5M-16 0v-15h2V0M14 0v-15h2V0"
        fill={tint.container}
      />
      <Circle cy={-58} r={17} fill={tint.solid} />
      <Line d="M-8-61v2M4-61v2M-7-52q5 4 10 0" color={tint.container} width={2.5} />
    </G>
  );
}

/** A student with a backpack, facing left. */
export function Walker({ transform, colors }: SceneProps & { transform: string }) {
  return (
    <G transform={transform}>
      <Line d="M-2-23-8-13l-2 10M2-23l3 11 7 8" color={colors.text} width={6} />
      <Line d="M10-38l1 9" color={colors.tints.gold.solid} width={11} />
      <Line d="M0-38v11" color={colors.primary} width={15} />
      <Line d="M-3-40l-7 9-7-2" color={colors.primary} width={5} />
      <Circle cx={-2} cy={-55} r={7.5} fill={colors.text} />
    </G>
  );
}
