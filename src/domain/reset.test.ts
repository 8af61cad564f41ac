import { isResetConfirmed } from "./reset";

test.each(["حذف", " حذف\n", "حَذْف", "حـذف", "\u200Fحذف", "«حذف»", '"حذف"', "حذف."])(
  "%j confirms the reset",
  (text) => {
    expect(isResetConfirmed(text)).toBe(true);
  },
);

test.each(["", "«»", "حذ", "حدف", "ح ذ ف", "لا حذف", "حذفت", "delete"])(
  "%j does not confirm the reset",
  (text) => {
    expect(isResetConfirmed(text)).toBe(false);
  },
);
