import { Circle, Path, Rect } from "react-native-svg";
import { Icon, Line, Star } from "./shapes";
import type { SceneProps } from "./shapes";

export function SearchScene({ colors }: SceneProps) {
  const { orange, blue, primary } = colors.tints;
  return (
    <>
      <Rect
        x={44}
        y={24}
        width={68}
        height={86}
        rx={10}
        fill={colors.surface}
        stroke={blue.solid}
        strokeWidth={3}
      />
      <Line d="M72 42h26M58 56h24M58 70h12M58 84h14" color={blue.container} width={6} />
      <Line d="M122 96l18 18" color={primary.text} width={11} />
      <Circle
        cx={106}
        cy={78}
        r={24}
        fill={colors.surface}
        stroke={primary.solid}
        strokeWidth={7}
      />
      <Line d="M95 78h.1m11 0h.1m11 0h.1" color={orange.solid} width={6} />
    </>
  );
}

export function FavouritesScene({ colors }: SceneProps) {
  const { gold, primary } = colors.tints;
  return (
    <>
      <Rect
        x={52}
        y={26}
        width={62}
        height={80}
        rx={12}
        transform="rotate(-14 83 66)"
        fill={primary.solid}
      />
      <Rect
        x={66}
        y={28}
        width={64}
        height={84}
        rx={12}
        fill={colors.surface}
        stroke={gold.solid}
        strokeWidth={3}
      />
      <Star transform="translate(98 60) scale(1.8)" color={gold.solid} />
      <Line d="M80 89h36M92 100h24" color={gold.container} width={6} />
    </>
  );
}

export function CompareScene({ colors }: SceneProps) {
  const { blue, purple } = colors.tints;
  return (
    <>
      <Path d="M36 32h42v74H36z" fill={blue.solid} stroke={blue.solid} strokeWidth={12} />
      <Path d="M102 32h42v74h-42z" fill={purple.solid} stroke={purple.solid} strokeWidth={12} />
      <Icon name="microscope" transform="translate(57 50) scale(1.2)" color={colors.surface} />
      <Icon name="palette" transform="translate(123 50) scale(1.2)" color={colors.surface} />
      <Line d="M42 86h28M56 98h14M120 86h18M110 98h28" color={colors.surface} width={5} />
      <Circle cx={90} cy={68} r={15} fill={colors.surface} />
      <Line d="M83 64h14l-4-4M97 72H83l4 4" color={colors.text} width={2} />
    </>
  );
}

export function ScaleScene({ colors }: SceneProps) {
  const { orange, blue, purple, pink, green, primary } = colors.tints;
  return (
    <>
      <Rect
        x={50}
        y={24}
        width={80}
        height={92}
        rx={12}
        fill={colors.surface}
        stroke={primary.solid}
        strokeWidth={4}
      />
      <Line d="M78 24h24" color={primary.text} width={12} />
      <Line d="M114 48H66" color={orange.solid} width={9} />
      <Line d="M114 64H80" color={blue.solid} width={9} />
      <Line d="M114 80H90" color={purple.solid} width={9} />
      <Line d="M114 96h-12" color={pink.solid} width={9} />
      <Circle cx={52} cy={98} r={19} fill={colors.surface} stroke={green.solid} strokeWidth={5} />
      <Path d="M44 89l12 6 4 12-12-6z" fill={colors.text} />
    </>
  );
}

export function LockedScene({ colors }: SceneProps) {
  const { gold, primary } = colors.tints;
  return (
    <>
      <Line d="M70 60V44a20 20 0 0 1 40 0v16" color={colors.inputBorder} width={9} />
      <Rect x={54} y={56} width={72} height={58} rx={14} fill={primary.solid} />
      <Path d="M84 99l3-14a8 8 0 1 1 6 0l3 14z" fill={colors.surface} />
      <Circle cx={142} cy={84} r={9} stroke={gold.solid} strokeWidth={6} />
      <Line d="M139 94l-8 24 7 2m-4-11 6 2" color={gold.solid} width={5} />
    </>
  );
}

export function NotFoundScene({ colors }: SceneProps) {
  const { pink, primary } = colors.tints;
  return (
    <>
      <Path
        d="M36 48l36-10 36 10 36-10v66l-36 10-36-10-36 10z"
        fill={colors.surface}
        stroke={primary.solid}
        strokeWidth={3}
      />
      <Path d="M72 40l36 10v62l-36-10z" fill={primary.solid} opacity={0.2} />
      <Path
        d="M132 92c-20 14-16-26-34-16S70 100 52 88"
        stroke={primary.solid}
        strokeWidth={3}
        strokeDasharray="1 7"
      />
      <Path d="M66 76 50 54a21 21 0 1 1 32 0z" fill={pink.solid} />
      <Line d="M72 36c0-9-13-9-13 0 0 5 7 5 7 11m0 7h.1" color={colors.surface} width={3.5} />
    </>
  );
}

export function ErrorScene({ colors }: SceneProps) {
  const { orange, primary } = colors.tints;
  return (
    <>
      <Path d="M82 30q8-12 16 0l38 66q6 14-8 14H52q-14 0-8-14z" fill={orange.solid} />
      <Line d="M90 52v24m0 17h.1" color={colors.surface} width={9} />
      <Circle
        cx={134}
        cy={100}
        r={20}
        fill={primary.solid}
        stroke={colors.surface}
        strokeWidth={3}
      />
      <Icon name="wrench" transform="translate(134 100)" color={colors.surface} />
    </>
  );
}

export function UpdateScene({ colors }: SceneProps) {
  const { blue, gold, green, primary } = colors.tints;
  return (
    <>
      <Rect
        x={62}
        y={18}
        width={56}
        height={100}
        rx={12}
        fill={colors.surface}
        stroke={primary.solid}
        strokeWidth={5}
      />
      <Circle cx={90} cy={62} r={19} fill={blue.solid} />
      <Line d="M90 53v18m-8-8 8 8 8-8" color={colors.surface} width={3.5} />
      <Line d="M76 96h28M84 27h12" color={colors.border} width={5} />
      <Line d="M88 96h16" color={green.solid} width={5} />
      <Star transform="translate(136 54) scale(0.9) rotate(15)" color={gold.solid} />
    </>
  );
}

export function PlanScene({ colors }: SceneProps) {
  const { orange, green, primary } = colors.tints;
  return (
    <>
      <Rect
        x={44}
        y={26}
        width={84}
        height={88}
        rx={12}
        fill={colors.surface}
        stroke={primary.solid}
        strokeWidth={4}
      />
      <Path d="M44 46v-8q0-12 12-12h60q12 0 12 12v8z" fill={primary.solid} />
      <Line d="M64 20v12m44-12v12" color={colors.text} width={5} />
      <Line d="M104 62l4 4 7-8M104 80l4 4 7-8M109 98h.1" color={green.solid} width={3.5} />
      <Line d="M60 62h32M70 80h22M64 98h28" color={colors.border} width={6} />
      <Line d="M148 66l-14 36" color={orange.solid} width={11} />
      <Path d="M128 103l1 13 10-9z" fill={colors.text} />
    </>
  );
}

export function CelebrationScene({ colors }: SceneProps) {
  const { blue, pink, gold, green, primary } = colors.tints;
  return (
    <>
      <Line d="M66 40H50q0 26 22 28m42-28h16q0 26-22 28M90 84v18" color={gold.solid} width={6} />
      <Path
        d="M64 28h52v32a26 26 0 0 1-52 0z"
        fill={gold.solid}
        stroke={gold.solid}
        strokeWidth={4}
      />
      <Star transform="translate(90 54) scale(1.3)" color={colors.surface} />
      <Rect x={66} y={100} width={48} height={16} rx={6} fill={primary.solid} />
      <Line d="M38 22l6 7M136 90l8 4" color={pink.solid} width={5} />
      <Line d="M122 16l4-6M44 84q-10 0-8 8t-8 8" color={blue.solid} width={4} />
      <Line d="M146 66q10 0 8-8t8-8M70 14l-2-5" color={green.solid} width={4} />
    </>
  );
}
