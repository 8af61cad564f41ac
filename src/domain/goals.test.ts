/** @jest-environment ./test/time-zone-environment.js */
import { canAddGoal, getGoalFields, getUnmetParts, isGoalValid } from "./goals";

const NOW = new Date("2025-01-01T12:00:00Z");
const TEXT_PARTS = ["specific", "measurable", "achievable", "relevant"];
const GOAL = {
  text: "هدف",
  specific: "أ",
  measurable: "ب",
  achievable: "ج",
  relevant: "د",
  targetDate: "2025-01-10",
};

describe("the SMART check", () => {
  test("four texts and a future date meet every part", () => {
    expect(getUnmetParts(GOAL, NOW)).toEqual([]);
  });

  test("an empty goal meets no part", () => {
    expect(getUnmetParts(getGoalFields(), NOW)).toEqual([...TEXT_PARTS, "timeBound"]);
  });

  test.each(TEXT_PARTS)("a blank %s text is unmet", (part) => {
    expect(getUnmetParts({ ...GOAL, [part]: " \u200F" }, NOW)).toEqual([part]);
  });

  test("a past date is unmet", () => {
    expect(getUnmetParts({ ...GOAL, targetDate: "2024-12-30" }, NOW)).toEqual(["timeBound"]);
  });

  test.each([
    ["Asia/Amman", 180, "2025-01-09T21:00:00Z"],
    ["Asia/Beirut", 120, "2025-01-09T22:00:00Z"],
    ["America/Los_Angeles", -480, "2025-01-10T08:00:00Z"],
  ])("in %s, the date is met until its own day starts", (timeZone, utcOffsetMinutes, isoText) => {
    globalThis.setTimeZone(timeZone);
    const midnight = new Date(isoText);
    expect(-midnight.getTimezoneOffset()).toBe(utcOffsetMinutes);
    expect(getUnmetParts(GOAL, new Date(midnight.getTime() - 1))).toEqual([]);
    expect(getUnmetParts(GOAL, midnight)).toEqual(["timeBound"]);
  });
});

describe("validity", () => {
  test("only the goal text is required", () => {
    expect(isGoalValid(getGoalFields({ text: "هدف" }))).toBe(true);
  });

  test("a blank goal text is invalid", () => {
    expect(isGoalValid({ ...GOAL, text: " \n" })).toBe(false);
  });

  test.each(["text", ...TEXT_PARTS])("the %s limit is 200 UTF-16 units", (field) => {
    const texts = ["🙂".repeat(100), `${"🙂".repeat(100)}.`];
    expect(texts.map((text) => isGoalValid({ ...GOAL, [field]: text }))).toEqual([true, false]);
  });

  test.each(["10/01/2025", "2025-13-01", "2025-02-30", "2025-01-10T00:00:00Z"])(
    "the date %s is invalid",
    (targetDate) => {
      expect(isGoalValid({ ...GOAL, targetDate })).toBe(false);
    },
  );
});

test("the editable fields omit the id", () => {
  expect(getGoalFields({ ...GOAL, id: "1" })).toEqual(GOAL);
});

test("the limit is five goals", () => {
  expect([4, 5].map((count) => canAddGoal(Array(count).fill(GOAL)))).toEqual([true, false]);
});
