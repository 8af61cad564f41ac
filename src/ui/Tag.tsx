import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { Row } from "./Flex";
import { radii, useColors } from "./theme";
import type { TintName } from "./theme";

export function Tag({ label, tint = "neutral" }: { label: string; tint?: TintName }) {
  const { container, text } = useColors().tints[tint];
  return (
    <AppText
      variant="captionStrong"
      color={text}
      style={[styles.tag, { backgroundColor: container }]}
    >
      {label}
    </AppText>
  );
}

export function TagList({ labels, tint }: { labels: string[]; tint?: TintName }) {
  return (
    <Row gap={6} wrap>
      {labels.map((label) => (
        <Tag key={label} label={label} tint={tint} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: radii.chip,
    overflow: "hidden",
  },
});
