import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import type { Occupation } from "../../domain/content-schemas";
import { AppText } from "../../ui/AppText";
import { Column, Row } from "../../ui/Flex";
import { IconTile } from "../../ui/Icon";
import { LinkRow } from "../../ui/LinkRow";
import { radii, spacing, useColors } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { formatOccupationFacts } from "./labels";
import { CompareButton, FavouriteButton } from "./OccupationButtons";
import { getOccupationTint } from "./tints";
import { TypeTags } from "./TypeTags";

function openOccupation({ id }: Occupation): void {
  router.push(`/occupations/${id}`);
}

/** A card that opens the occupation, with its favourite and comparison toggles. */
export function OccupationRow({ occupation }: { occupation: Occupation }) {
  const { surface } = useColors();
  const facts = formatOccupationFacts(occupation);
  return (
    <Row gap={0} style={[styles.card, { backgroundColor: surface }]}>
      <Touchable
        aria-label={occupation.name}
        accessibilityHint={facts}
        style={styles.link}
        onPress={() => openOccupation(occupation)}
      >
        <IconTile name={occupation.icon} tint={getOccupationTint(occupation)} />
        <Column gap={2} fill>
          <AppText variant="label">{occupation.name}</AppText>
          <AppText variant="caption" secondary>
            {facts}
          </AppText>
          <TypeTags types={occupation.types} />
        </Column>
      </Touchable>
      <View>
        <FavouriteButton occupation={occupation} borderless />
        <CompareButton occupation={occupation} borderless />
      </View>
    </Row>
  );
}

interface LinkProps {
  occupation: Occupation;
  description?: string;
  /** Opens the occupation by default. */
  onPress?: () => void;
}

/** A compact row for use inside a card. */
export function OccupationLink({ occupation, description, onPress }: LinkProps) {
  return (
    <LinkRow
      inline
      icon={occupation.icon}
      tint={getOccupationTint(occupation)}
      title={occupation.name}
      description={description ?? formatOccupationFacts(occupation)}
      onPress={onPress ?? (() => openOccupation(occupation))}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, paddingEnd: 2 },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    padding: spacing.gap,
    paddingEnd: 0,
  },
});
