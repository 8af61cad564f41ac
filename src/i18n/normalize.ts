/** Zero-width characters, directional controls, variation selectors and the byte order mark. */
const INVISIBLE_MARKS =
  /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|[\uFE00-\uFE0F]/g;
const VOWEL_MARKS_AND_TATWEEL = /[\u064B-\u065F\u0670]|\u0640/g;

/** Includes the Persian and Urdu letters that some keyboards produce. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  أ: "ا",
  إ: "ا",
  آ: "ا",
  ٱ: "ا",
  ة: "ه",
  ى: "ي",
  ی: "ي",
  ئ: "ي",
  ؤ: "و",
  ک: "ك",
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(LETTER_EQUIVALENTS).join("")}]`, "g");
const EASTERN_DIGITS = /[٠-٩۰-۹]/g;

/** Maps spellings that readers treat as the same word to one form, for comparison only. */
export function normalizeText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(INVISIBLE_MARKS, "")
    .replace(VOWEL_MARKS_AND_TATWEEL, "")
    .replace(VARIANT_LETTERS, (letter) => LETTER_EQUIVALENTS[letter] ?? letter)
    // Both digit blocks start at a multiple of 16.
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .toLowerCase()
    .trim();
}

export function isBlank(text: string): boolean {
  return normalizeText(text) === "";
}
