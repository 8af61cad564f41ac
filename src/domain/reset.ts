import { normalizeText } from "../i18n/normalize";

export const RESET_WORD = "حذف";

/** Accepts the word with the quotation marks that the prompt shows around it. */
export function isResetConfirmed(typedText: string): boolean {
  return normalizeText(typedText.replace(/[«»".]/g, "")) === RESET_WORD;
}
