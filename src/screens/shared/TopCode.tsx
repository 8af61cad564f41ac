import { StyleSheet, View } from "react-native";
import { getTopTypes } from "../../domain/scale";
import type { Scores } from "../../domain/vocabulary";
import { AppText } from "../../ui/AppText";
import { Row } from "../../ui/Flex";
import { radii, useColors } from "../../ui/theme";
import { getTypeTint } from "./tints";

const text = { label: (code: string): string => `رمز ميولي ${code}` };

/** The three-letter code. A letter whose type scored 0 is grey. */
export function TopCode({ scores }: { scores: Scores }) {
  const { tints } = useColors();
  const types = getTopTypes(scores);
  // The code reads left to right, and the row lays out right to left.
  const displayedTypes = [...types].reverse();
  return (
    <Row gap={6} accessible role="img" aria-label={text.label(types.join(""))}>
      {displayedTypes.map((type) => {
        const tint = tints[scores[type] > 0 ? getTypeTint(type) : "neutral"];
        return (
          <View key={type} style={[styles.letter, { backgroundColor: tint.container }]}>
            <AppText variant="heading" color={tint.text}>
              {type}
            </AppText>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  letter: {
    minWidth: 42,
    minHeight: 42,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.input,
  },
});
