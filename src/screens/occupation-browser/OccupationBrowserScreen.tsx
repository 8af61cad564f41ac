import { router, useLocalSearchParams } from "expo-router";
import { useDeferredValue, useState } from "react";
import { occupations } from "../../content/occupations";
import { findOccupations } from "../../domain/filters";
import type { OccupationFilters } from "../../domain/filters";
import { Header } from "../../layout/Header";
import { Screen } from "../../layout/Screen";
import { useRecords } from "../../state/hooks";
import { findResult } from "../../state/selectors";
import { IconButton } from "../../ui/Button";
import { Column, Row } from "../../ui/Flex";
import { SearchField } from "../../ui/SearchField";
import { contentColumn } from "../../ui/theme";
import { NotFoundScreen } from "../shared/NotFoundScreen";
import { prepareSearch } from "../shared/prepare-search";
import {
  areParamsValid,
  createBrowserState,
  EMPTY_BROWSER_STATE,
  shouldShowSectorTiles,
} from "./browser-state";
import type { BrowserParams, BrowserState } from "./browser-state";
import { BrowserResults } from "./BrowserResults";
import { FilterChips } from "./FilterChips";
import { FilterSheet } from "./FilterSheet";
import { SectorTiles } from "./SectorTiles";

const text = {
  title: "المهن",
  search: "البحث عن مهنة أو مهمة",
  placeholder: "مهنة أو مهمة",
  filter: "تصفية",
  compare: "مقارنة المهن",
};

export function OccupationBrowserScreen() {
  const params = useLocalSearchParams<BrowserParams>();
  return areParamsValid(params) ? <OccupationBrowser params={params} /> : <NotFoundScreen />;
}

function OccupationBrowser({ params }: { params: BrowserParams }) {
  const scores = useRecords((records) => findResult(records)?.scores);
  const [state, setState] = useState(() => createBrowserState(params, scores !== undefined));
  const [isFiltering, setIsFiltering] = useState(false);
  // The controls repaint at once, and the list follows.
  const listState = useDeferredValue(state);
  const favouriteIds = useRecords(({ favourites }) =>
    listState.onlyFavourites ? favourites.map(({ occupationId }) => occupationId) : undefined,
  );
  const results = findOccupations(occupations, {
    ...listState.filters,
    query: listState.query,
    scores: listState.onlyMatches ? scores : undefined,
    ids: favouriteIds,
  });
  const updateState = (changes: Partial<BrowserState>): void =>
    setState((current) => ({ ...current, ...changes }));
  const updateFilters = (changes: OccupationFilters): void =>
    setState((current) => ({ ...current, filters: { ...current.filters, ...changes } }));

  return (
    <Screen
      hasList
      header={
        <Header title={text.title}>
          <IconButton
            icon="columns-3"
            label={text.compare}
            onPress={() => router.push("/occupations/compare")}
          />
        </Header>
      }
    >
      <Column gap={8} style={[contentColumn, { paddingBottom: 8 }]}>
        <Row gap={8} align="stretch">
          <Column fill>
            <SearchField
              placeholder={text.placeholder}
              label={text.search}
              value={state.query}
              onChangeText={(query) => updateState({ query })}
              onFocus={prepareSearch}
            />
          </Column>
          <IconButton
            icon="sliders-horizontal"
            label={text.filter}
            onPress={() => setIsFiltering(true)}
          />
        </Row>
        <FilterChips state={state} hasResult={scores !== undefined} onChange={updateState} />
      </Column>
      {shouldShowSectorTiles(listState) ? (
        <SectorTiles />
      ) : (
        <BrowserResults
          results={results}
          state={listState}
          hasNoFavourites={favouriteIds?.length === 0}
          onChange={updateState}
          onClear={() => setState(EMPTY_BROWSER_STATE)}
        />
      )}
      {isFiltering && (
        <FilterSheet
          filters={state.filters}
          resultCount={results.length}
          onChange={updateFilters}
          onClear={() => updateState({ filters: {} })}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}
