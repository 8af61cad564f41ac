import { isBlank, normalizeText } from "../i18n/normalize";
import { sortByScore } from "./collections";
import type { Occupation } from "./content-schemas";
import { extendSearchIndex } from "./search-index";
import type { IndexEntry } from "./search-index";
import { computeSimilarity, extractTerms, TYPO_SIMILARITY } from "./search-terms";
import type { SearchTerm } from "./search-terms";

/** An occupation that lacks a word is still listed if it scores this close to the best match. */
const NEAR_MATCH_RATIO = 0.8;

/** Each occupation's best score for one typed term. Typos count only when nothing else matches. */
function scoreTerm(index: IndexEntry[], typed: SearchTerm): Map<Occupation, number> {
  const matches = index
    .map(({ term, weights }) => ({ weights, similarity: computeSimilarity(typed, term) }))
    .filter(({ similarity }) => similarity > 0);
  const spelledMatches = matches.filter(({ similarity }) => similarity > TYPO_SIMILARITY);
  const scores = new Map<Occupation, number>();
  for (const { weights, similarity } of spelledMatches.length > 0 ? spelledMatches : matches) {
    for (const [occupation, weight] of weights) {
      scores.set(occupation, Math.max(weight * similarity, scores.get(occupation) ?? 0));
    }
  }
  return scores;
}

/** The occupations that match the most words of `query`, best first, and then the near matches. */
export function searchOccupations(occupations: readonly Occupation[], query: string): Occupation[] {
  const terms = extractTerms(query);
  if (terms.length === 0) {
    // A stop word such as «ال» is usually the start of a longer query.
    return isBlank(query) || /[ء-ي]/.test(normalizeText(query)) ? [...occupations] : [];
  }
  const index = [...extendSearchIndex(occupations, occupations.length).entriesByWord.values()];
  const termScores = terms.map((term) => scoreTerm(index, term));
  const results = occupations.map((occupation) => {
    const scores = termScores.flatMap(
      (scoresByOccupation) => scoresByOccupation.get(occupation) ?? [],
    );
    return {
      occupation,
      termCount: scores.length,
      score: scores.reduce((sum, score) => sum + score, 0),
    };
  });
  const bestTermCount = results.reduce((best, { termCount }) => Math.max(best, termCount), 1);
  const bestMatches = results.filter(({ termCount }) => termCount === bestTermCount);
  const bestScore = bestMatches.reduce((best, { score }) => Math.max(best, score), 0);
  const nearMatches = results.filter(
    ({ termCount, score }) => termCount < bestTermCount && score > bestScore * NEAR_MATCH_RATIO,
  );
  return [bestMatches, nearMatches]
    .flatMap((matches) => sortByScore(matches, ({ score }) => score))
    .map(({ occupation }) => occupation);
}
