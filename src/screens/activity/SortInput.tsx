import { useState } from "react";
import { StyleSheet } from "react-native";
import { findGroupId, moveToGroup, toGrouping } from "../../domain/answers";
import type { Option } from "../../domain/content-schemas";
import { formatFraction } from "../../i18n/format";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/Flex";
import { OptionRow } from "../../ui/OptionRow";
import { Sheet } from "../../ui/Sheet";
import { TapGuard } from "../../ui/TapGuard";
import { useAnnouncement } from "../../ui/use-announcement";
import type { InputProps } from "./input-props";
import { PlacedItem } from "./PlacedItem";

const text = {
  position: (fraction: string): string => `العبارة ${fraction}`,
  placed: "أضغط على عبارة لأغيّر مجموعتها",
};

export function SortInput({ question, value, onChange }: InputProps<"sort">) {
  const { options, groups } = question;
  const grouping = toGrouping(value);
  const [movingItem, setMovingItem] = useState<Option>();
  const [lastPlacedItem, setLastPlacedItem] = useState<Option>();
  const currentItem = options.find(({ id }) => !findGroupId(grouping, id));
  // The newest placement comes first, so that its feedback is next to the buttons.
  const placedItems = options.filter(({ id }) => findGroupId(grouping, id)).reverse();
  useAnnouncement(currentItem?.label);

  function placeItem(item: Option, group: Option): void {
    onChange(moveToGroup(grouping, item.id, group.id));
    setLastPlacedItem(item);
    setMovingItem(undefined);
  }

  return (
    <>
      {currentItem && (
        <TapGuard contentKey={currentItem.id}>
          <Card>
            <Column gap={0} style={styles.item}>
              <AppText variant="caption" secondary centered>
                {text.position(formatFraction(placedItems.length + 1, options.length))}
              </AppText>
              <AppText variant="heading" centered>
                {currentItem.label}
              </AppText>
            </Column>
            <Row gap={8} align="stretch" wrap>
              {groups.map((group) => (
                <Button
                  key={group.id}
                  variant="tonal"
                  title={group.label}
                  onPress={() => placeItem(currentItem, group)}
                  style={styles.group}
                />
              ))}
            </Row>
          </Card>
        </TapGuard>
      )}
      {placedItems.length > 0 && (
        <TapGuard contentKey={placedItems.length} style={styles.placedItems}>
          {placedItems.map((item) => (
            <PlacedItem
              key={item.id}
              item={item}
              groups={groups}
              groupId={findGroupId(grouping, item.id)}
              isNewest={item === lastPlacedItem}
              onPress={() => setMovingItem(item)}
            />
          ))}
          <AppText variant="caption" secondary centered>
            {text.placed}
          </AppText>
        </TapGuard>
      )}
      {movingItem && (
        <Sheet title={movingItem.label} onClose={() => setMovingItem(undefined)}>
          <Column gap={8} role="radiogroup" aria-label={movingItem.label}>
            {groups.map((group) => (
              <OptionRow
                key={group.id}
                role="radio"
                label={group.label}
                checked={findGroupId(grouping, movingItem.id) === group.id}
                onPress={() => placeItem(movingItem, group)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: 84, justifyContent: "center" },
  group: { flexGrow: 1, flexBasis: "45%", paddingHorizontal: 4 },
  placedItems: { gap: 8 },
});
