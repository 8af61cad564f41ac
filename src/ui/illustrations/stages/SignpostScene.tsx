import { Circle, G, Path } from "react-native-svg";
import { Cloud, Line, Tree, Walker } from "../shapes";
import type { SceneProps } from "../shapes";

export function SignpostScene({ colors }: SceneProps) {
  const { orange, blue, purple, pink, green, primary } = colors.tints;
  return (
    <>
      <Path d="M20 130a142 130 0 0 1 280 0z" fill={pink.solid} opacity={0.14} />
      <Circle cx={112} cy={100} r={43} fill={orange.solid} opacity={0.25} />
      <Circle cx={112} cy={100} r={32} fill={orange.solid} />
      <Line
        d="M112 46V36M85 53l-5-9m59 9 5-9M65 73l-9-5m103 5 9-5"
        color={orange.solid}
        width={4}
      />
      <Cloud transform="translate(44 50) scale(0.9)" color={pink.solid} />
      <Path d="M16 132q30-50 96-20 50-18 100-2 60-30 92 22v20H16z" fill={purple.solid} />
      <Path d="M16 132q96-36 190-8 50-8 98 8v22q0 12-12 12H28q-12 0-12-12z" fill={pink.solid} />
      <Path
        d="M132 166c4-20-54-24-24-50h8c-8 16 24 20 44 26q24-8 34-21h10q-4 12-20 24 10 8 10 21z"
        fill={colors.surface}
      />
      <Line d="M246 150V26" color={pink.text} width={7} />
      <G strokeWidth={4}>
        <Path d="M258 34l-50-5-12 9 10 12 50 5z" fill={primary.solid} stroke={primary.solid} />
        <Path d="M236 66l44-5 12 9-10 12-44 5z" fill={blue.solid} stroke={blue.solid} />
      </G>
      <Line d="M214 40l30 3M250 75l24-3" color={colors.surface} />
      <Walker transform="translate(162 162)" colors={colors} />
      <Tree transform="translate(46 150)" tint={green} />
      <Tree transform="translate(282 154) scale(0.7)" tint={green} />
    </>
  );
}
