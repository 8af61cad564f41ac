import { sortByScore } from "./collections";
import type { Occupation } from "./content-schemas";
import { rankOccupations } from "./matching";
import type { Scores } from "./vocabulary";

const ANCHOR_COUNT = 2;

/** The most closely related alternative whose training is at least a year shorter. */
export function findShorterAlternative(
  occupation: Occupation,
  alternatives: readonly Occupation[],
  getTrainingYears: (occupation: Occupation) => number,
): Occupation | undefined {
  const shorter = alternatives.filter(
    (other) => getTrainingYears(other) <= getTrainingYears(occupation) - 1,
  );
  // A lower level is a larger saving than a shorter route within the same level.
  return sortByScore(shorter, (other) => Number(other.level !== occupation.level))[0];
}

/** The occupations to offer fallbacks for: the newest favourites, or else the best matches. */
export function selectFallbackAnchors(
  occupations: readonly Occupation[],
  favourites: readonly Occupation[],
  scores: Scores | undefined,
): Occupation[] {
  if (favourites.length > 0) return favourites.slice(-ANCHOR_COUNT).reverse();
  return (scores ? rankOccupations(occupations, scores) : occupations).slice(0, ANCHOR_COUNT);
}
