import { isBlank } from "../i18n/normalize";
import type { Occupation } from "./content-schemas";
import { rankOccupations } from "./matching";
import { searchOccupations } from "./search";
import { LEVELS } from "./vocabulary";
import type { Level, Scores, TypeCode } from "./vocabulary";

/** A property that is undefined does not filter. */
export interface OccupationFilters {
  sector?: string;
  level?: Level;
  /** Keeps this level and those with shorter training. */
  maxLevel?: Level;
  environment?: string;
  type?: TypeCode;
}

function matchesFilters(occupation: Occupation, filters: OccupationFilters): boolean {
  const { sector, level, maxLevel, environment, type } = filters;
  return (
    (!sector || occupation.sector === sector) &&
    (!level || occupation.level === level) &&
    (!maxLevel || LEVELS.indexOf(occupation.level) <= LEVELS.indexOf(maxLevel)) &&
    (!environment || occupation.environment === environment) &&
    (!type || occupation.types.includes(type))
  );
}

interface Criteria extends OccupationFilters {
  query?: string;
  /** Keeps the matches of these scores, ranked by fit unless there is a query. */
  scores?: Scores;
  /** Keeps these occupations only. */
  ids?: readonly string[];
}

export function findOccupations(
  occupations: readonly Occupation[],
  { query = "", scores, ids, ...filters }: Criteria,
): Occupation[] {
  const candidates = (scores ? rankOccupations(occupations, scores) : occupations).filter(
    (occupation) => matchesFilters(occupation, filters) && (!ids || ids.includes(occupation.id)),
  );
  if (isBlank(query)) return candidates;
  // The search index is cached for the whole catalog, so the filters apply to its results.
  const candidateSet = new Set(candidates);
  return searchOccupations(occupations, query).filter((occupation) => candidateSet.has(occupation));
}

/** Keeps every occupation: the newest favourites first, then the matches by rank, then the rest. */
export function sortByPreference(
  occupations: readonly Occupation[],
  favourites: readonly Occupation[],
  scores: Scores | undefined,
): Occupation[] {
  const listedFavourites = favourites
    .filter((favourite) => occupations.includes(favourite))
    .reverse();
  const matches = scores ? rankOccupations(occupations, scores) : [];
  return [...new Set([...listedFavourites, ...matches, ...occupations])];
}
