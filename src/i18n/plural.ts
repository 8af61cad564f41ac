export type PluralCategory = "zero" | "one" | "two" | "few" | "many" | "other";

/** The CLDR category of a whole number in Arabic. Hermes has no Intl.PluralRules. */
export function getPluralCategory(count: number): PluralCategory {
  if (count === 0) return "zero";
  if (count === 1) return "one";
  if (count === 2) return "two";
  const remainder = count % 100;
  if (remainder >= 3 && remainder <= 10) return "few";
  return remainder >= 11 ? "many" : "other";
}

/** `zero`, `one` and `two` are whole phrases. The other forms follow the number. */
export type PluralForms = Record<PluralCategory, string>;

export function formatCount(count: number, forms: PluralForms): string {
  const form = forms[getPluralCategory(count)];
  return count <= 2 ? form : `${count} ${form}`;
}
