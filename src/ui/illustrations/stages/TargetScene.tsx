import { Circle, G, Path } from "react-native-svg";
import { Cloud, Icon, Line, Star, Tree, Walker } from "../shapes";
import type { SceneProps } from "../shapes";

export function TargetScene({ colors }: SceneProps) {
  const { orange, blue, purple, pink, gold, green } = colors.tints;
  return (
    <>
      <Path d="M62 162a104 104 0 1 1 196 0z" fill={blue.solid} opacity={0.14} />
      <Line d="M88 128l-14 32m58-32 14 32" color={blue.text} width={7} />
      <Circle cx={110} cy={82} r={52} fill={colors.surface} stroke={blue.solid} strokeWidth={13} />
      <Circle cx={110} cy={82} r={28} stroke={blue.solid} strokeWidth={11} />
      <Circle cx={110} cy={82} r={12} fill={pink.solid} />
      <G transform="translate(110 82) rotate(-32)">
        <Path
          d="M66 0l10-10h20L86 0l10 10H76z"
          fill={orange.solid}
          stroke={orange.solid}
          strokeWidth={2}
        />
        <Line d="M0 0h84" color={colors.text} width={4.5} />
      </G>
      <Path d="M176 162v-54q0-6 6-6h28q6 0 6 6v54" fill={blue.solid} />
      <Path d="M218 162v-38q0-6 6-6h28q6 0 6 6v38" fill={purple.solid} />
      <Path d="M260 162v-22q0-6 6-6h26q6 0 6 6v22" fill={green.solid} />
      <Star transform="translate(196 124)" color={colors.surface} />
      <Icon name="check" transform="translate(238 138) scale(1.1)" color={colors.surface} />
      <Icon name="check" transform="translate(279 148) scale(1.1)" color={colors.surface} />
      <Walker transform="translate(237 119)" colors={colors} />
      <Cloud transform="translate(282 46) scale(0.9)" color={blue.solid} />
      <Star transform="translate(34 40) scale(0.8) rotate(-15)" color={gold.solid} />
      <Tree transform="translate(34 162) scale(0.9)" tint={green} />
      <Line d="M18 162h284" color={blue.text} />
    </>
  );
}
