import { router } from "expo-router";
import { ScrollView, StyleSheet } from "react-native";
import { occupations } from "../../content/occupations";
import { sectors } from "../../content/taxonomy";
import { AppText, Heading } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { DeferredList } from "../../ui/Deferred";
import { Column, Row } from "../../ui/Flex";
import { IconTile } from "../../ui/Icon";
import { contentColumn, getHue, radii, spacing, useColors } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { formatOccupationCount } from "./occupation-count";

const text = { title: "أتصفح بحسب القطاع", showAll: "عرض كل المهن" };

/** A tile pushes a new screen, so that Back returns to the tiles. */
export function SectorTiles() {
  const { surface } = useColors();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[contentColumn, styles.content]}
    >
      <Heading>{text.title}</Heading>
      <Row gap={8} align="stretch" wrap>
        <DeferredList immediateCount={8}>
          {sectors.map(({ id, label, icon }, index) => (
            <Touchable
              key={id}
              style={[styles.tile, { backgroundColor: surface }]}
              onPress={() => router.push(`/occupations?sector=${id}`)}
            >
              <IconTile name={icon} tint={getHue(index)} size={44} />
              <Column gap={0}>
                <AppText variant="label">{label}</AppText>
                <AppText variant="caption" secondary>
                  {formatOccupationCount(occupations.filter(({ sector }) => sector === id).length)}
                </AppText>
              </Column>
            </Touchable>
          ))}
        </DeferredList>
      </Row>
      <Button
        variant="tonal"
        title={text.showAll}
        onPress={() => router.push("/occupations?preset=all")}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingTop: 4, paddingBottom: spacing.page },
  tile: { flexGrow: 1, flexBasis: "45%", gap: 6, padding: spacing.gap, borderRadius: radii.card },
});
