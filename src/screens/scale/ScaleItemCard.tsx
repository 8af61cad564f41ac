import { StyleSheet, useWindowDimensions } from "react-native";
import Animated from "react-native-reanimated";
import type { ScaleItem } from "../../domain/content-schemas";
import { AppText, Heading } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { IconTile } from "../../ui/Icon";
import { FADE_IN, useEntranceStyle } from "../../ui/motion";
import { useAnnouncement } from "../../ui/use-announcement";

const text = { question: "ما شعوري تجاه هذا النشاط؟" };

const SHORT_WINDOW_HEIGHT = 700;

/** Uses the accent color for every item, so that the color does not reveal its type. */
export function ScaleItemCard({ item }: { item: ScaleItem }) {
  const entranceStyle = useEntranceStyle(FADE_IN);
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  useAnnouncement(item.text);
  return (
    <Card style={styles.card}>
      <Animated.View key={item.id} style={[styles.content, entranceStyle]}>
        <IconTile name={item.icon} size={isShortWindow ? 64 : 128} />
        <AppText secondary centered variant={isShortWindow ? "caption" : "body"}>
          {text.question}
        </AppText>
        <Heading variant={isShortWindow ? "heading" : "display"} centered>
          {item.text}
        </Heading>
      </Animated.View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "center" },
  content: { alignItems: "center", gap: 12 },
});
