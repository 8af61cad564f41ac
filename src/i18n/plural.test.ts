import { formatCount, getPluralCategory } from "./plural";

const FORMS = {
  zero: "لا مهن",
  one: "مهنة واحدة",
  two: "مهنتان",
  few: "مهن",
  many: "مهنةً",
  other: "مهنة",
};

test("agrees with Intl.PluralRules from 0 to 1,200", () => {
  const rules = new Intl.PluralRules("ar");
  const counts = Array.from({ length: 1201 }, (_, count) => count);
  expect(counts.map(getPluralCategory)).toEqual(counts.map((count) => rules.select(count)));
});

test.each([
  [0, "لا مهن"],
  [1, "مهنة واحدة"],
  [2, "مهنتان"],
  [3, "3 مهن"],
  [11, "11 مهنةً"],
  [100, "100 مهنة"],
  [102, "102 مهنة"],
])("formats the count %i as %s", (count, expected) => {
  expect(formatCount(count, FORMS)).toBe(expected);
});
