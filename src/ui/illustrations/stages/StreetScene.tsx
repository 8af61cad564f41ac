import { Circle, Path } from "react-native-svg";
import { Cloud, Line, Tree } from "../shapes";
import type { SceneProps } from "../shapes";

export function StreetScene({ colors }: SceneProps) {
  const { orange, blue, pink, gold, green, primary } = colors.tints;
  return (
    <>
      <Path d="M30 150V70h30V50h30v40h62V46h48v26h40V56h44v94z" fill={gold.solid} opacity={0.16} />
      <Cloud transform="translate(52 36)" color={gold.solid} />
      <Cloud transform="translate(268 38) scale(0.8)" color={gold.solid} />
      <Path d="M228 150V98l20 12V98l20 12V62h13l2 48h13v40z" fill={orange.solid} />
      <Path d="M166 150V70h58v80z" fill={gold.solid} />
      <Line d="M167 70h56" color={gold.text} width={5} />
      <Path d="M112 150V34q0-6 6-6h12v-9h14v9h12q6 0 6 6v116z" fill={blue.solid} />
      <Path d="M44 150V86h64v64z" fill={colors.surface} />
      <Path
        d="M44 80h64l5 20a7.4 7.4 0 0 1-14.8 0 7.4 7.4 0 0 1-14.8 0 7.4 7.4 0 0 1-14.8 0 7.4 7.4 0 0 1-14.8 0A7.4 7.4 0 0 1 39 100z"
        fill={pink.solid}
      />
      <Path
        d="M57 80h12l-.4 20a7.4 7.4 0 0 1-14.8 0zM83 80h12l3.2 20a7.4 7.4 0 0 1-14.8 0zM51 115h28v20H51z"
        fill={pink.container}
      />
      <Path d="M86 150v-35h15v35" fill={pink.solid} />
      <Path
        d="M124 40v80m13-80v80m13-80v80M176 108h40M237 126h52"
        stroke={colors.surface}
        strokeWidth={8}
        strokeDasharray="10 4"
        strokeLinecap="butt"
      />
      <Path d="M128 150v-20h18v20M183 150v-26h24v26" fill={gold.text} />
      <Circle cx={195} cy={87} r={10} fill={colors.surface} />
      <Line d="M195 81v6l4 3" color={gold.text} width={2} />
      <Tree transform="translate(26 150)" tint={green} />
      <Line d="M14 151h292M40 168h20m20 0h20m20 0h20m20 0h20m100 0h14" color={gold.text} />
      <Path d="M206 164v-12l11-14h42q5 0 5 5v21z" fill={primary.solid} stroke={primary.solid} />
      <Path d="M212 152l8-10h9v10z" fill={colors.surface} />
      <Line d="M220 165h.1m31 0h.1" color={colors.text} width={13} />
      <Line d="M220 165h.1m31 0h.1" color={colors.surface} width={5} />
    </>
  );
}
