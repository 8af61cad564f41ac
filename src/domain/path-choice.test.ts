import { changeOccupation, isReasonValid } from "./path-choice";

test("a blank reason is invalid", () => {
  expect(isReasonValid(" \u200F")).toBe(false);
});

test("the reason limit is 300 UTF-16 units", () => {
  const reason = "🙂".repeat(150);
  expect([reason, `${reason}.`].map(isReasonValid)).toEqual([true, false]);
});

describe("changeOccupation", () => {
  const saved = { occupationId: "nurse", reason: "أحب الناس" };

  test("drops the reason that was saved for another occupation", () => {
    expect(changeOccupation(saved, "baker", saved)).toEqual({ occupationId: "baker", reason: "" });
  });

  test("keeps a reason that the student has edited", () => {
    expect(changeOccupation({ ...saved, reason: "أحب الخبز" }, "baker", saved).reason).toBe(
      "أحب الخبز",
    );
  });

  test("restores the saved reason with the saved occupation", () => {
    expect(changeOccupation({ occupationId: "baker", reason: "" }, "nurse", saved)).toEqual(saved);
  });
});
