import { normalizeText } from "../i18n/normalize";

/** The article, alone or after a one-letter particle, before at least two more letters. */
const ARTICLE = /^(?:[وبك]?ال|لل)(?=..)/;
/** Feminine, plural and relative endings, after at least three letters. */
const ENDING = /^(.{3,}?)(?:يات|يه|ات|ون|ين|ه|ي)$/;
const SEPARATORS = /[^a-z0-9ء-ي]+/;

/** Function words, and the phrases that students put before a job: «بدي أصير», «شغل». */
const STOP_WORDS = new Set(
  "ال و في من على الى عن مع او ثم انا بدي اريد اصير اصبح اكون ان احب بحب اشتغل اعمل شغل شغله مهنه وظيفه"
    .split(" ")
    .map(normalizeText),
);

export interface SearchTerm {
  /** Normalized, without the article. */
  word: string;
  stem: string;
}

export function extractTerms(text: string): SearchTerm[] {
  return normalizeText(text)
    .split(SEPARATORS)
    .filter((word) => word !== "" && !STOP_WORDS.has(word))
    .map((fullWord) => {
      const word = fullWord.replace(ARTICLE, "");
      return { word, stem: word.replace(ENDING, "$1") };
    });
}

/** Whether one inserted, deleted or replaced letter turns `first` into `second`. */
function differsByOneLetter(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  const [firstRest, secondRest] = [first.slice(index + 1), second.slice(index + 1)];
  return (
    firstRest === secondRest ||
    firstRest === second.slice(index) ||
    secondRest === first.slice(index)
  );
}

const MIN_TYPO_LENGTH = 4;
export const TYPO_SIMILARITY = 0.3;

/** How well a typed term matches a catalog term, from 0 to 1. */
export function computeSimilarity(typed: SearchTerm, indexed: SearchTerm): number {
  if (typed.word === indexed.word) return 1;
  if (typed.stem === indexed.stem) return 0.85;
  // The conjunction «و» is written attached to the next word.
  if (indexed.stem === `و${typed.stem}` || typed.stem === `و${indexed.stem}`) return 0.8;
  if (indexed.word.startsWith(typed.word)) return 0.6;
  const isTypo =
    typed.word.length >= MIN_TYPO_LENGTH && differsByOneLetter(typed.word, indexed.word);
  return isTypo ? TYPO_SIMILARITY : 0;
}
