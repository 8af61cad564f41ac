import { StyleSheet, useWindowDimensions } from "react-native";
import type { ScaleItem } from "../../domain/content-schemas";
import { AppText, Heading } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { IconTile } from "../../ui/Icon";
import { useAnnouncement } from "../../ui/use-announcement";

const text = { question: "ما شعوري تجاه هذا النشاط؟" };

const SHORT_WINDOW_HEIGHT = 700;

/** Uses the accent color for every item, so that the color does not reveal its type. */
export function ScaleItemCard({ item }: { item: ScaleItem }) {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  useAnnouncement(item.text);
  return (
    <Card style={styles.card}>
      <IconTile name={item.icon} size={isShortWindow ? 64 : 128} />
      <AppText secondary centered variant={isShortWindow ? "caption" : "body"}>
        {text.question}
      </AppText>
      <Heading variant={isShortWindow ? "heading" : "display"} centered>
        {item.text}
      </Heading>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});
