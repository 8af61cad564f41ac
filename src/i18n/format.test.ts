import { formatCommaList, formatFacts, formatFraction, formatList } from "./format";

test("writes a fraction with «من» and non-breaking spaces", () => {
  expect(formatFraction(3, 10)).toBe("3\u00A0من\u00A010");
});

test.each([
  [[], ""],
  [["الصبر"], "الصبر"],
  [["الصبر", "الدقة", "الصدق"], "الصبر والدقة والصدق"],
])("joins %j with a conjunction before each later item", (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test("joins a comma list with the Arabic comma", () => {
  expect(formatCommaList(["البيع والشراء", "الرسم"])).toBe("البيع والشراء، الرسم");
});

test("joins facts with a middle dot", () => {
  expect(formatFacts(["ماهر", "ورشة"])).toBe("ماهر · ورشة");
});
