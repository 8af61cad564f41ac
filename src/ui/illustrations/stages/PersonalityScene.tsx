import { G, Path } from "react-native-svg";
import { Bust, Cloud, Icon, Line, Star, Tree } from "../shapes";
import type { SceneProps } from "../shapes";

export function PersonalityScene({ colors }: SceneProps) {
  const { orange, blue, purple, pink, green } = colors.tints;
  return (
    <>
      <Path d="M62 162a104 104 0 1 1 196 0z" fill={blue.solid} opacity={0.14} />
      <G transform="translate(162 100)" stroke={blue.container} strokeWidth={2.5}>
        {[blue, pink, purple, green].map((tint, index) => (
          <Path
            key={tint.solid}
            d="M0 0v-24a9 9 0 1 0 0-12v-24h-42a18 18 0 0 0-18 18V0h24a9 9 0 1 1 12 0z"
            transform={
              index === 0
                ? "translate(-20 -12) rotate(-10) translate(4 -6)"
                : `rotate(${index * 90})`
            }
            fill={tint.solid}
          />
        ))}
      </G>
      <Icon
        name="bulb"
        transform="translate(108 52) scale(1.2) rotate(-10)"
        color={colors.surface}
      />
      <Icon name="heart" transform="translate(198 68) scale(1.2)" color={colors.surface} />
      <Icon name="chat" transform="translate(193 138) scale(1.15)" color={colors.surface} />
      <Star transform="translate(125 130) scale(1.1)" color={colors.surface} />
      <Line d="M62 38l-8-4M68 24l-5-7M60 54h-8" color={blue.solid} />
      <Bust transform="translate(270 162)" tint={orange} />
      <Line d="M254 140l-16-6-8-14" color={orange.solid} width={10} />
      <Cloud transform="translate(272 54)" color={blue.solid} />
      <Tree transform="translate(50 146) scale(1.1)" tint={green} />
      <Path d="M36 142h28l-4 20H40z" fill={blue.solid} />
      <Line d="M18 162h284" color={blue.text} />
    </>
  );
}
