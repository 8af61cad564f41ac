/** After Arabic text, "3 / 10" would display as "10 / 3". The spaces are non-breaking. */
export function formatFraction(value: number, total: number): string {
  return `${value}\u00A0من\u00A0${total}`;
}

/** Arabic repeats the conjunction before every item. */
export function formatList(items: readonly string[]): string {
  return items.join(" و");
}

/** Joins short facts on one line. */
export function formatFacts(facts: readonly string[]): string {
  return facts.join(" · ");
}

/** For items that can contain the conjunction themselves. */
export function formatCommaList(items: readonly string[]): string {
  return items.join("، ");
}
