import { StyleSheet } from "react-native";
import type { Option } from "../../domain/content-schemas";
import { AppText } from "../../ui/AppText";
import { Row } from "../../ui/Flex";
import { Icon } from "../../ui/Icon";
import { memoizeRow } from "../../ui/memoize-row";
import { Tag } from "../../ui/Tag";
import { radii, useColors } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { Feedback } from "./Feedback";

interface Props {
  item: Option;
  groups: Option[];
  groupId: string | undefined;
  isNewest: boolean;
  onPress: () => void;
}

/** A sorted item. Its feedback shows while it is the newest, and for as long as it is misplaced. */
export const PlacedItem = memoizeRow(function PlacedItem({
  item,
  groups,
  groupId,
  isNewest,
  onPress,
}: Props) {
  const { surface, tints } = useColors();
  const getGroupLabel = (id: string | undefined): string | undefined =>
    groups.find((group) => group.id === id)?.label;
  const isCorrect = item.groupId === groupId;
  const isMisplaced = item.groupId !== undefined && !isCorrect;
  return (
    <Touchable style={[styles.item, { backgroundColor: surface }]} onPress={onPress}>
      <Row gap={8} wrap style={styles.summary}>
        <AppText style={styles.label}>{item.label}</AppText>
        <Row gap={6}>
          <Tag label={getGroupLabel(groupId) ?? ""} tint={isMisplaced ? "warning" : "primary"} />
          {isCorrect && <Icon name="circle-check" size={18} color={tints.green.solid} />}
        </Row>
      </Row>
      {(isNewest || isMisplaced) && (
        <Feedback
          message={item.feedback}
          correctLabel={getGroupLabel(item.groupId)}
          isCorrect={isCorrect}
        />
      )}
    </Touchable>
  );
}, "onPress");

const styles = StyleSheet.create({
  item: { gap: 8, justifyContent: "center", padding: 12, borderRadius: radii.button },
  summary: { justifyContent: "space-between" },
  label: { flexShrink: 1 },
});
