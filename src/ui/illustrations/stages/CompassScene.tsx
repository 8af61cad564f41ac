import { Circle, G, Path, Rect } from "react-native-svg";
import { Icon } from "../shapes";
import type { SceneProps } from "../shapes";

export function CompassScene({ colors }: SceneProps) {
  const { orange, blue, purple, pink, gold, green, primary } = colors.tints;
  return (
    <>
      <Circle cx={160} cy={94} r={76} fill={pink.solid} opacity={0.14} />
      <Path
        d="M160 94 238 34M160 94h116M160 94l78 54M160 94 82 148M160 94H44M160 94 82 34"
        stroke={pink.solid}
        strokeWidth={2}
        strokeDasharray="1 6"
      />
      <Circle cx={160} cy={26} r={10} stroke={pink.text} strokeWidth={5} />
      <Circle cx={160} cy={94} r={54} fill={colors.surface} stroke={pink.solid} strokeWidth={11} />
      <Circle
        cx={160}
        cy={94}
        r={41}
        stroke={pink.solid}
        strokeWidth={5}
        strokeDasharray="2 8.73"
        strokeLinecap="butt"
        opacity={0.5}
      />
      <G transform="translate(160 94) rotate(-48)" strokeWidth={4}>
        <Path d="M0-33 11 0h-22z" fill={primary.solid} stroke={primary.solid} />
        <Path d="M0 33 11 0h-22z" fill={colors.text} stroke={colors.text} />
        <Circle r={4.5} fill={colors.surface} />
      </G>
      {(
        [
          ["wrench", orange, "240 36"],
          ["microscope", blue, "276 92"],
          ["palette", purple, "240 148"],
          ["heart", pink, "80 148"],
          ["megaphone", gold, "44 92"],
          ["clipboard", green, "80 36"],
        ] as const
      ).map(([name, tint, center]) => (
        <G key={name} transform={`translate(${center})`}>
          <Rect x={-21} y={-21} width={42} height={42} rx={13} fill={tint.solid} />
          <Icon name={name} transform="scale(1.1)" color={colors.surface} />
        </G>
      ))}
    </>
  );
}
