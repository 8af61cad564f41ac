import type { ReactElement } from "react";
import type { Occupation } from "../../domain/content-schemas";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Chip } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { Row } from "../../ui/Flex";
import { OccupationList } from "../shared/OccupationList";
import { OccupationRow } from "../shared/OccupationRow";
import type { BrowserState } from "./browser-state";
import { getActiveFilters } from "./filter-groups";
import { formatOccupationCount } from "./occupation-count";

const text = {
  noResults: { title: "لم أجد مهنة مطابقة", message: "أجرّب كلمة أقصر، أو أزيل بعض شروط التصفية." },
  noFavourites: { title: "المفضلة فارغة", message: "أضغط النجمة بجانب أي مهنة تعجبني لأجدها هنا." },
  clear: "مسح البحث والتصفية",
  removeFilter: "إزالة هذا الشرط",
};

interface Props {
  results: Occupation[];
  state: BrowserState;
  hasNoFavourites: boolean;
  onChange: (changes: Partial<BrowserState>) => void;
  onClear: () => void;
}

const renderRow = (occupation: Occupation): ReactElement => (
  <OccupationRow occupation={occupation} />
);

export function BrowserResults({ results, state, hasNoFavourites, onChange, onClear }: Props) {
  const { filters } = state;
  return (
    <OccupationList
      scrollResetKey={state}
      occupations={results}
      renderRow={renderRow}
      header={
        <Row gap={6} wrap>
          {getActiveFilters(filters).map(({ key, label }) => (
            <Chip
              key={key}
              role="button"
              icon="x"
              label={label}
              hint={text.removeFilter}
              onPress={() => onChange({ filters: { ...filters, [key]: undefined } })}
            />
          ))}
          <AppText variant="caption" secondary aria-live="polite" style={{ paddingHorizontal: 4 }}>
            {formatOccupationCount(results.length)}
          </AppText>
        </Row>
      }
      emptyState={
        <EmptyState
          illustration={hasNoFavourites ? "favourites" : "search"}
          {...(hasNoFavourites ? text.noFavourites : text.noResults)}
        >
          <Button variant="tonal" title={text.clear} onPress={onClear} />
        </EmptyState>
      }
    />
  );
}
