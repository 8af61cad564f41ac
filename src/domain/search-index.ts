import type { Occupation } from "./content-schemas";
import { extractTerms } from "./search-terms";
import type { SearchTerm } from "./search-terms";

/** The searchable fields, with the weight of a match in each. */
const FIELDS: { weight: number; getPhrases: (occupation: Occupation) => string[] }[] = [
  { weight: 10, getPhrases: ({ name, jobTitles }) => [name, ...jobTitles] },
  { weight: 9, getPhrases: ({ searchTerms }) => searchTerms },
  { weight: 3, getPhrases: ({ studyField }) => [studyField] },
  { weight: 2, getPhrases: ({ tasks, description }) => [...tasks, description] },
];

export interface IndexEntry {
  term: SearchTerm;
  weights: Map<Occupation, number>;
}

interface SearchIndex {
  entriesByWord: Map<string, IndexEntry>;
  /** The number of occupations, from the start of the catalog, that are indexed. */
  indexedCount: number;
}

function addOccupation({ entriesByWord }: SearchIndex, occupation: Occupation): void {
  for (const field of FIELDS) {
    for (const phrase of field.getPhrases(occupation)) {
      const terms = extractTerms(phrase);
      // A word counts for more in a short phrase: «طبيب» ranks above «طبيب أسنان».
      const weight = field.weight * (1 + 1 / terms.length);
      for (const term of terms) {
        const entry = entriesByWord.get(term.word) ?? {
          term,
          weights: new Map<Occupation, number>(),
        };
        entry.weights.set(occupation, Math.max(weight, entry.weights.get(occupation) ?? 0));
        entriesByWord.set(term.word, entry);
      }
    }
  }
}

const indexCache = new WeakMap<readonly Occupation[], SearchIndex>();

/** Adds up to `batchSize` more occupations to the cached index of `occupations`. */
export function extendSearchIndex(
  occupations: readonly Occupation[],
  batchSize: number,
): SearchIndex {
  const index = indexCache.get(occupations) ?? { entriesByWord: new Map(), indexedCount: 0 };
  indexCache.set(occupations, index);
  for (const occupation of occupations.slice(index.indexedCount, index.indexedCount + batchSize)) {
    addOccupation(index, occupation);
    index.indexedCount += 1;
  }
  return index;
}
