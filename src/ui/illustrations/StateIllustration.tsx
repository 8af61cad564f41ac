import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { useColors } from "../theme";
import {
  CelebrationScene,
  CompareScene,
  ErrorScene,
  FavouritesScene,
  LockedScene,
  NotFoundScene,
  PlanScene,
  ScaleScene,
  SearchScene,
  UpdateScene,
} from "./stateScenes";

const SCENES = {
  search: SearchScene,
  favourites: FavouritesScene,
  compare: CompareScene,
  scale: ScaleScene,
  locked: LockedScene,
  notFound: NotFoundScene,
  error: ErrorScene,
  update: UpdateScene,
  plan: PlanScene,
  celebration: CelebrationScene,
};

export type StateIllustrationName = keyof typeof SCENES;

/** Decorative. Drawn for the `background` and `surface` colors. */
export function StateIllustration({ name }: { name: StateIllustrationName }) {
  const colors = useColors();
  const { primary, orange, purple } = colors.tints;
  const Scene = SCENES[name];
  return (
    <View aria-hidden>
      <Svg width={180} height={135} viewBox="0 0 180 135">
        <Path
          d="M18 78C14 36 52 4 98 6s70 34 66 68-32 57-76 56-67-18-70-52"
          fill={primary.container}
        />
        <Circle cx={20} cy={36} r={4} fill={orange.solid} />
        <Circle cx={158} cy={26} r={4} fill="none" stroke={purple.solid} strokeWidth={2.5} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Scene colors={colors} />
        </G>
      </Svg>
    </View>
  );
}
