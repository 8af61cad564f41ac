import { G, Path } from "react-native-svg";
import { Cloud, Icon, Line, Tree, Walker } from "../shapes";
import type { SceneProps } from "../shapes";

export function RoadScene({ colors }: SceneProps) {
  const { orange, blue, purple, pink, green } = colors.tints;
  return (
    <>
      <Path
        d="M16 154V92q0-14 14-14h90q24 0 48 6 40-34 80-14t56 60v24q0 12-12 12H28q-12 0-12-12"
        fill={purple.solid}
        opacity={0.2}
      />
      <Cloud transform="translate(226 36)" color={purple.solid} />
      <Cloud transform="translate(286 62) scale(0.6)" color={purple.solid} />
      <Path d="M38 80V44h20v36M84 80V50h18v30" fill={blue.solid} />
      <Path d="M58 80V24l26-10v66" fill={purple.text} />
      <Line d="M66 32h10m-10 10h10m-10 10h10M45 54h6m-6 10h6m39-4h6" color={colors.surface} />
      <Path
        d="M38 78h72c50 2 84 8 84 22s-70 16-70 26 90 12 180 14v14q0 12-12 12h-60C130 166 76 150 76 128s84-20 84-29S100 87 38 83z"
        fill={purple.solid}
      />
      <Path
        d="M104 83c50 4 73 7 73 17s-77 13-77 27 80 25 194 27"
        stroke={colors.surface}
        strokeWidth={2}
        strokeDasharray="6 8"
      />
      {(
        [
          ["book", green, "206 136"],
          ["cap", pink, "96 132"],
          ["briefcase", orange, "156 82"],
        ] as const
      ).map(([name, tint, tip]) => (
        <G key={name} transform={`translate(${tip})`}>
          <Path
            d="M0 0-13-15a18 18 0 1 1 26 0z"
            fill={tint.solid}
            stroke={colors.surface}
            strokeWidth={2}
          />
          <Icon name={name} transform="translate(0 -27) scale(0.9)" color={colors.surface} />
        </G>
      ))}
      <Tree transform="translate(36 152) scale(0.9)" tint={green} />
      <Tree transform="translate(56 160) scale(0.6)" tint={green} />
      <Walker transform="translate(260 158)" colors={colors} />
    </>
  );
}
