const RIGHT_TO_LEFT_MARK = "\u200F";
const FIRST_STRONG_ISOLATE = "\u2068";
const POP_DIRECTIONAL_ISOLATE = "\u2069";
/** Embeddings, overrides and isolates, which could close or outlast the added isolate. */
const DIRECTIONAL_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
const PARAGRAPH_SEPARATOR = /\r\n|[\n\r\u0085\u2029]/;

/**
 * Keeps a Latin code or the student's text from reordering the Arabic around it. Apply it when
 * formatting, never before storing. An isolate ends at a line break, so each line gets its own.
 */
export function isolateText(text: string): string {
  return text
    .replace(DIRECTIONAL_CONTROLS, "")
    .trim()
    .split(PARAGRAPH_SEPARATOR)
    .map((line) => `${RIGHT_TO_LEFT_MARK}${FIRST_STRONG_ISOLATE}${line}${POP_DIRECTIONAL_ISOLATE}`)
    .join("\n");
}
