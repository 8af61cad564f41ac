import { Path } from "react-native-svg";
import { Cloud, Icon, Line, Walker } from "../shapes";
import type { SceneProps } from "../shapes";

export function BridgeScene({ colors }: SceneProps) {
  const { orange, blue, purple, green } = colors.tints;
  return (
    <>
      <Path d="M62 162a104 104 0 1 1 196 0z" fill={orange.solid} opacity={0.14} />
      <Cloud transform="translate(62 32) scale(0.8)" color={orange.solid} />
      <Cloud transform="translate(262 42)" color={orange.solid} />
      <Path d="M70 146h180v18H70z" fill={blue.solid} />
      <Line d="M142 154h20m8 3h10" color={colors.surface} width={2} />
      <Path d="M244 118V80l23-18 23 18v38z" fill={purple.solid} />
      <Path d="M28 118V50q0-6 6-6h34q6 0 6 6v68z" fill={blue.solid} />
      <Icon name="wrench" transform="translate(267 94)" color={colors.surface} />
      <Icon name="microscope" transform="translate(51 66)" color={colors.surface} />
      <Line
        d="M40 90h.1m11 0h.1m11 0h.1M40 103h.1m11 0h.1m11 0h.1"
        color={colors.surface}
        width={6}
      />
      <Path d="M76 118q84-46 168 0v28h-36a48 36 0 0 0-96 0H76z" fill={orange.solid} />
      <Line
        d="M84 98q76-38 152 0M88 97v14m24-23v14m24-21v14m48-14v14m24-7v14m24-5v14"
        color={orange.solid}
        width={2.5}
      />
      <Line d="M76 118q84-46 168 0" color={orange.text} width={5} />
      <Path
        d="M24 117h52q10 26 26 47H24q-8 0-8-8v-31q0-8 8-8M296 117h-52q-10 26-26 47h78q8 0 8-8v-31q0-8-8-8"
        fill={green.solid}
      />
      <Line d="M34 140l3 5 3-5M60 148l3 5 3-5M270 138l3 5 3-5" color={green.container} width={2} />
      <Walker transform="translate(162 94)" colors={colors} />
      <Line d="M132 58q-22 0-42 12m3-9-3 9 10 1" color={orange.text} width={2.5} />
    </>
  );
}
