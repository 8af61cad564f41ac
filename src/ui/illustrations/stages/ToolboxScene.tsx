import { Circle, G, Path, Rect } from "react-native-svg";
import { Icon, Line } from "../shapes";
import type { SceneProps } from "../shapes";

export function ToolboxScene({ colors }: SceneProps) {
  const { orange, blue, purple, pink, gold, green } = colors.tints;
  return (
    <>
      <Path d="M62 162a104 104 0 1 1 196 0z" fill={green.solid} opacity={0.14} />
      <G transform="translate(120 100) rotate(-20)">
        <Path
          d="M-6 10v-48a17 17 0 0 1-1-31v16H7v-16a17 17 0 0 1-1 31v48z"
          fill={blue.solid}
          stroke={blue.solid}
          strokeWidth={2}
        />
      </G>
      <G transform="translate(148 100) rotate(-5)">
        <Path d="M-7 4v-62H7V4z" fill={pink.solid} />
        <Path d="M-7-58 0-76l7 18z" fill={colors.surface} />
        <Path d="M-3-69l3-8 3 8z" fill={colors.text} />
      </G>
      <G transform="translate(173 100) rotate(6)">
        <Rect x={-9} y={-68} width={18} height={74} rx={3} fill={gold.solid} />
        <Line d="M-8-58h8m-8 10h5m-5 10h8m-8 10h5m-5 10h8" color={colors.surface} width={2} />
      </G>
      <G transform="translate(202 100) rotate(22)">
        <Line d="M0 10v-56" color={orange.solid} width={10} />
        <Path
          d="M-14-62H6q14 2 18 17-9-6-16-3h-22z"
          fill={green.text}
          stroke={green.text}
          strokeWidth={3}
        />
      </G>
      <Path d="M98 100h124v50q0 12-12 12H110q-12 0-12-12z" fill={green.solid} />
      <Line d="M98 100h124" color={green.text} width={14} />
      <Line d="M118 102v12m84-12v12" color={colors.surface} width={8} />
      <Rect x={140} y={120} width={40} height={28} rx={9} fill={colors.surface} />
      <Icon name="check" transform="translate(160 134)" color={green.solid} />
      <Circle
        cx={256}
        cy={136}
        r={20}
        stroke={purple.solid}
        strokeWidth={10}
        strokeDasharray="8.7 7"
        strokeLinecap="butt"
      />
      <Circle cx={256} cy={136} r={13} stroke={purple.solid} strokeWidth={11} />
      <Line d="M50 58h.1M278 66h.1" color={colors.surface} width={44} />
      <Icon name="bulb" transform="translate(50 58) scale(1.2)" color={orange.solid} />
      <Icon name="chat" transform="translate(278 66) scale(1.1)" color={blue.solid} />
      <Path d="M36 118h46l4 36H40z" fill={colors.surface} stroke={green.text} strokeWidth={4} />
      <Line d="M54 130l-6 6 7 6m12-12 7 6-6 6" color={pink.solid} />
      <Line d="M18 162h284M36 158h54" color={green.text} />
    </>
  );
}
