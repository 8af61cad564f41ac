import { isBlank, normalizeText } from "../i18n/normalize";
import { sortByScore } from "./collections";
import type { Occupation } from "./content-schemas";
import { computeSimilarity, extractTerms, TYPO_SIMILARITY } from "./search-terms";
import type { SearchTerm } from "./search-terms";

/** The searchable fields, with the weight of a match in each. */
const FIELDS: { weight: number; getPhrases: (occupation: Occupation) => string[] }[] = [
  { weight: 10, getPhrases: ({ name, jobTitles }) => [name, ...jobTitles] },
  { weight: 9, getPhrases: ({ searchTerms }) => searchTerms },
  { weight: 3, getPhrases: ({ studyField }) => [studyField] },
  { weight: 2, getPhrases: ({ tasks, description }) => [...tasks, description] },
];

/** An occupation that lacks a word is still listed if it scores this close to the best match. */
const NEAR_MATCH_RATIO = 0.8;

interface IndexEntry {
  term: SearchTerm;
  weights: Map<Occupation, number>;
}

function buildIndex(occupations: readonly Occupation[]): IndexEntry[] {
  const entries = new Map<string, IndexEntry>();
  for (const occupation of occupations) {
    for (const field of FIELDS) {
      for (const phrase of field.getPhrases(occupation)) {
        const terms = extractTerms(phrase);
        // A word counts for more in a short phrase: «طبيب» ranks above «طبيب أسنان».
        const weight = field.weight * (1 + 1 / terms.length);
        for (const term of terms) {
          const entry = entries.get(term.word) ?? { term, weights: new Map<Occupation, number>() };
          entry.weights.set(occupation, Math.max(weight, entry.weights.get(occupation) ?? 0));
          entries.set(term.word, entry);
        }
      }
    }
  }
  return [...entries.values()];
}

const indexCache = new WeakMap<readonly Occupation[], IndexEntry[]>();

function getIndex(occupations: readonly Occupation[]): IndexEntry[] {
  const index = indexCache.get(occupations) ?? buildIndex(occupations);
  indexCache.set(occupations, index);
  return index;
}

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
  const index = getIndex(occupations);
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
