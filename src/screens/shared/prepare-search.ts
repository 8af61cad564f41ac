import { occupations } from "../../content/occupations";
import { extendSearchIndex } from "../../domain/search-index";

const BATCH_SIZE = 16;

/** Builds the search index in short tasks while the keyboard opens, ahead of the first keystroke. */
export function prepareSearch(): void {
  const { indexedCount } = extendSearchIndex(occupations, BATCH_SIZE);
  if (indexedCount < occupations.length) setTimeout(prepareSearch, 0);
}
