import { useEffect, useRef } from "react";
import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import type { Occupation } from "../../domain/content-schemas";
import { contentColumn, spacing } from "../../ui/theme";

const ROWS_PER_BATCH = 6;

interface Props {
  occupations: readonly Occupation[];
  renderRow: (occupation: Occupation) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
  /** The list returns to its top when this changes. */
  scrollResetKey: unknown;
}

export function OccupationList({
  occupations,
  renderRow,
  header,
  emptyState,
  scrollResetKey,
}: Props) {
  const listRef = useRef<FlatList<Occupation>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);
  return (
    <FlatList
      ref={listRef}
      data={occupations}
      // Rows hold no state, so a new query updates the mounted rows instead of replacing them.
      keyExtractor={(_occupation, index) => String(index)}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      initialNumToRender={ROWS_PER_BATCH}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[contentColumn, styles.content]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: 8, paddingBottom: spacing.page } });
