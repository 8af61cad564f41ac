import { Path } from "react-native-svg";
import { Bust, Icon, Line, Star } from "../shapes";
import type { SceneProps } from "../shapes";

export function MirrorScene({ colors }: SceneProps) {
  const { orange, blue, purple, pink, gold, primary } = colors.tints;
  return (
    <>
      <Path d="M62 162a104 104 0 1 1 196 0z" fill={orange.solid} opacity={0.14} />
      <Path
        d="M120 154V62a42 42 0 0 1 84 0v92z"
        fill={colors.surface}
        stroke={orange.solid}
        strokeWidth={8}
      />
      <Line d="M134 62l20-22M136 72l7-8" color={orange.container} width={4} />
      <Bust transform="translate(162 150) scale(1.05)" tint={primary} />
      <Star transform="translate(162 134) scale(0.7)" color={colors.surface} />
      <Star transform="translate(182 54) scale(0.7) rotate(15)" color={orange.solid} />
      <Path d="M222 162v-20a30 30 0 0 1 60 0v20zM234 90a18 18 0 1 1 0 .1" fill={primary.solid} />
      <Line d="M234 134l-14-6-5-18" color={primary.solid} width={11} />
      <Line d="M268 147v14" color={primary.container} width={2} />
      <Bust transform="translate(46 162) scale(0.72)" tint={purple} />
      <Bust transform="translate(84 162) scale(0.6)" tint={blue} />
      <Path
        d="M28 58h22q10 0 10 10v16q0 10-10 10l-4 8-7-8H28q-10 0-10-10V68q0-10 10-10M78 32h18q10 0 10 10v16q0 10-10 10h-4l-8 8v-8h-6q-10 0-10-10V42q0-10 10-10M260 24h22q10 0 10 10v16q0 10-10 10h-10l-10 8v-8h-2q-10 0-10-10V34q0-10 10-10"
        fill={colors.surface}
      />
      <Icon name="heart" transform="translate(39 76)" color={pink.solid} />
      <Star transform="translate(87 50)" color={gold.solid} />
      <Icon name="bulb" transform="translate(271 42)" color={orange.solid} />
      <Line d="M112 156h100" color={orange.text} width={9} />
      <Line d="M18 162h284" color={orange.text} />
    </>
  );
}
