import { Circle, G, Path } from "react-native-svg";
import { Bust, Line, Star } from "../shapes";
import type { SceneProps } from "../shapes";

export function HobbiesScene({ colors }: SceneProps) {
  const { orange, blue, purple, pink, gold, green, primary } = colors.tints;
  return (
    <>
      <Circle cx={160} cy={88} r={78} fill={purple.solid} opacity={0.14} />
      <Line d="M190 118l16 18" color={purple.solid} width={9} />
      <Line d="M208 138l20 22" color={purple.text} width={16} />
      <Circle cx={158} cy={82} r={48} fill={colors.surface} />
      <Bust transform="translate(158 126)" tint={primary} />
      <Circle cx={158} cy={82} r={50} stroke={purple.solid} strokeWidth={11} />
      <Line d="M123 80q0-14 10-23" color={purple.container} width={4} />
      <G transform="translate(58 48) rotate(-12)">
        <Path d="M0 27A30 27 0 1 1 30 0q0 11-14 10T0 27" fill={colors.surface} />
        <Line d="M-15 8h.1" color={blue.solid} width={10} />
        <Line d="M-15-8h.1" color={pink.solid} width={10} />
        <Line d="M0-15h.1" color={gold.solid} width={10} />
        <Line d="M15-6h.1" color={green.solid} width={10} />
      </G>
      <G transform="translate(260 44) rotate(12)">
        <Path
          d="M-21-14h9l4-7H8l4 7h9q6 0 6 6v22q0 6-6 6h-42q-6 0-6-6V-8q0-6 6-6"
          fill={blue.solid}
        />
        <Circle cy={2} r={10} fill={blue.text} stroke={colors.surface} strokeWidth={4} />
      </G>
      <G transform="translate(272 116) rotate(20)">
        <Circle r={22} fill={orange.solid} />
        <Line d="M-21 0h42M-15-15Q0 0-15 15M15-15Q0 0 15 15" color={orange.container} width={2} />
      </G>
      <G transform="translate(62 128) rotate(10)">
        <Path d="M-31-14h62v35h-62z" fill={green.solid} stroke={green.solid} strokeWidth={4} />
        <Path d="M0-14q-12-9-27-5v34q15-3 27 4 12-7 27-4v-34q-15-4-27 5" fill={colors.surface} />
        <Line d="M0-13v31M-20-9l13 2M-20-1l13 2M7-7l13-2M7 1l13-2" color={green.solid} width={2} />
      </G>
      <Star transform="translate(122 156) scale(0.8) rotate(-12)" color={pink.solid} />
      <Star transform="translate(210 22) scale(0.6) rotate(15)" color={gold.solid} />
      <Line d="M26 90h.1M104 18h.1M296 78h.1M262 160h.1" color={purple.solid} width={5} />
    </>
  );
}
