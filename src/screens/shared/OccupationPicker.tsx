import { useDeferredValue, useState } from "react";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { occupations } from "../../content/occupations";
import type { Occupation } from "../../domain/content-schemas";
import { findOccupations, sortByPreference } from "../../domain/filters";
import { formatFacts } from "../../i18n/format";
import { isBlank } from "../../i18n/normalize";
import { useRecords } from "../../state/hooks";
import { findResult, getFavouriteOccupations } from "../../state/selectors";
import { Card } from "../../ui/Card";
import { EmptyState } from "../../ui/EmptyState";
import { SearchField } from "../../ui/SearchField";
import { contentColumn, spacing } from "../../ui/theme";
import { formatOccupationFacts } from "./labels";
import { OccupationList } from "./OccupationList";
import { OccupationLink } from "./OccupationRow";
import { prepareSearch } from "./prepare-search";

const text = {
  search: "البحث عن مهنة",
  favourite: "من المفضلة",
  emptyTitle: "لم أجد مهنة بهذا الاسم",
  emptyMessage: "أجرّب كلمة أقصر أو اسمًا آخر للمهنة.",
  emptySectorMessage: "أبحث هنا في القطاع الذي اخترته فقط. أجرّب كلمة أخرى أو أغيّر القطاع.",
};

interface Props {
  sector?: string;
  excludedIds?: readonly string[];
  onPick: (occupation: Occupation) => void;
}

/** A searchable list that leads with the student's favourites and matches. */
export function OccupationPicker({ sector, excludedIds = [], onPick }: Props) {
  const favourites = useRecords(getFavouriteOccupations);
  const result = useRecords(findResult);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const found = findOccupations(occupations, { sector, query: deferredQuery }).filter(
    ({ id }) => !excludedIds.includes(id),
  );

  const renderRow = (occupation: Occupation): ReactElement => (
    <Card style={styles.row}>
      <OccupationLink
        occupation={occupation}
        description={formatFacts([
          ...(favourites.includes(occupation) ? [text.favourite] : []),
          formatOccupationFacts(occupation),
        ])}
        onPress={() => onPick(occupation)}
      />
    </Card>
  );

  return (
    <>
      <View style={[contentColumn, styles.search]}>
        <SearchField
          label={text.search}
          value={query}
          onChangeText={setQuery}
          onFocus={prepareSearch}
        />
      </View>
      <OccupationList
        scrollResetKey={deferredQuery}
        occupations={
          isBlank(deferredQuery) ? sortByPreference(found, favourites, result?.scores) : found
        }
        renderRow={renderRow}
        emptyState={
          <EmptyState
            illustration="search"
            title={text.emptyTitle}
            message={sector ? text.emptySectorMessage : text.emptyMessage}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.gap },
  row: { padding: spacing.gap },
});
