import { StyleSheet, View } from "react-native";
import Svg, { G } from "react-native-svg";
import { useColors } from "../theme";
import { BridgeScene } from "./stages/BridgeScene";
import { CompassScene } from "./stages/CompassScene";
import { HobbiesScene } from "./stages/HobbiesScene";
import { MirrorScene } from "./stages/MirrorScene";
import { PersonalityScene } from "./stages/PersonalityScene";
import { RoadScene } from "./stages/RoadScene";
import { SignpostScene } from "./stages/SignpostScene";
import { StreetScene } from "./stages/StreetScene";
import { TargetScene } from "./stages/TargetScene";
import { ToolboxScene } from "./stages/ToolboxScene";

const SCENES = [
  MirrorScene,
  PersonalityScene,
  HobbiesScene,
  CompassScene,
  StreetScene,
  ToolboxScene,
  BridgeScene,
  TargetScene,
  RoadScene,
  SignpostScene,
];

/** Decorative. Drawn for a background of the stage hue's `container` color. */
export function StageIllustration({ stageNumber }: { stageNumber: number }) {
  const colors = useColors();
  const Scene = SCENES[stageNumber - 1];
  if (!Scene) throw new Error(`Unknown stageNumber "${stageNumber}"`);
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 320 180">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Scene colors={colors} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Yoga narrows the frame when maxHeight applies, so alignSelf keeps it centered.
  frame: { width: "100%", aspectRatio: 320 / 180, maxHeight: 220, alignSelf: "center" },
});
