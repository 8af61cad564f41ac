import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { Column } from "./Flex";
import { Icon } from "./Icon";
import { TileLine } from "./IconLine";
import { radii, spacing, useColors } from "./theme";
import { Touchable } from "./Touchable";

interface Props extends ComponentProps<typeof TileLine> {
  onPress: () => void;
  /** Has no card of its own, for a row inside a card. */
  inline?: boolean;
}

export function LinkRow({ onPress, inline, ...lineProps }: Props) {
  const colors = useColors();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, !inline && [styles.card, { backgroundColor: colors.surface }]]}
    >
      <Column fill>
        <TileLine {...lineProps} />
      </Column>
      <Icon name="chevron-left" color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  card: { padding: spacing.gap, borderRadius: radii.card },
});
