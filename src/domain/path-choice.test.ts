import { isReasonValid } from "./path-choice";

test("a blank reason is invalid", () => {
  expect(isReasonValid(" \u200F")).toBe(false);
});

test("the reason limit is 300 UTF-16 units", () => {
  const reason = "🙂".repeat(150);
  expect([reason, `${reason}.`].map(isReasonValid)).toEqual([true, false]);
});
