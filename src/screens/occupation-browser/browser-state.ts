import { sectors } from "../../content/taxonomy";
import type { OccupationFilters } from "../../domain/filters";
import { TRAINING_LENGTHS } from "../shared/TrainingLengthChoice";

export interface BrowserState {
  query: string;
  onlyMatches: boolean;
  onlyFavourites: boolean;
  /** Lists the whole catalog in place of the sector tiles. */
  showAll: boolean;
  filters: OccupationFilters;
}

export const EMPTY_BROWSER_STATE: BrowserState = {
  query: "",
  onlyMatches: false,
  onlyFavourites: false,
  showAll: false,
  filters: {},
};

export type BrowserParams = Partial<Record<"preset" | "sector" | "maxLevel", string>>;

const PRESETS = ["all", "matches", "favourites"];

export function areParamsValid({ preset, sector, maxLevel }: BrowserParams): boolean {
  return (
    (preset === undefined || PRESETS.includes(preset)) &&
    (sector === undefined || sectors.some(({ id }) => id === sector)) &&
    (maxLevel === undefined || TRAINING_LENGTHS.some(({ id }) => id === maxLevel))
  );
}

export function createBrowserState(
  { preset, sector, maxLevel }: BrowserParams,
  hasResult: boolean,
): BrowserState {
  return {
    query: "",
    showAll: preset === "all",
    onlyMatches: preset === "matches" && hasResult,
    onlyFavourites: preset === "favourites",
    filters: {
      sector,
      maxLevel: TRAINING_LENGTHS.find(({ id }) => id === maxLevel)?.id,
    },
  };
}

export function shouldShowSectorTiles({
  query,
  onlyMatches,
  onlyFavourites,
  showAll,
  filters,
}: BrowserState): boolean {
  return (
    query.trim() === "" &&
    !onlyMatches &&
    !onlyFavourites &&
    !showAll &&
    !Object.values(filters).some(Boolean)
  );
}
