import { createScores } from "../../test/builders";
import { findTies, getInterestTypes, getProfileShape } from "./scale-interpretation";

const createTie = (score, types, excludedTypes = "") => ({
  score,
  types: types.split(""),
  excludedTypes: excludedTypes.split(""),
});

test.each([
  [[0, 0, 0, 0, 0, 0], "allDislike"],
  [[10, 10, 10, 10, 10, 10], "allLike"],
  [[5, 5, 5, 5, 5, 5], "flat"],
  [[5, 6, 5, 6, 5, 5], "flat"],
  [[0, 0, 0, 0, 0, 1], "flat"],
  [[10, 10, 10, 10, 10, 9], "flat"],
  [[5, 6, 5, 4, 5, 5], "clear"],
  [[0, 0, 0, 0, 0, 2], "clear"],
])("the shape of %j is %s", (values, expected) => {
  expect(getProfileShape(createScores(values))).toBe(expected);
});

test.each([
  [[1, 0, 0, 5, 0, 3], "SCR"],
  [[0, 0, 0, 5, 0, 3], "SC"],
  [[0, 0, 0, 0, 0, 0], ""],
])("the interests of %j are %j, without types that scored 0", (values, expected) => {
  expect(getInterestTypes(createScores(values)).join("")).toBe(expected);
});

test.each([
  ["no tie in distinct scores", [9, 8, 7, 6, 5, 4], []],
  ["no tie below the code", [9, 8, 7, 2, 2, 2], []],
  ["no tie at 0", [9, 0, 0, 0, 0, 0], []],
  ["a tie for first", [8, 1, 2, 8, 5, 0], [createTie(8, "RS")]],
  ["a tie for second", [10, 7, 7, 0, 0, 0], [createTie(7, "IA")]],
  ["a tie of the whole code", [1, 7, 7, 2, 7, 0], [createTie(7, "IAE")]],
  ["the type left out of a tie for third", [9, 8, 5, 1, 5, 0], [createTie(5, "AE", "E")]],
  ["the type left out of a four-way tie", [6, 6, 0, 6, 0, 6], [createTie(6, "RISC", "C")]],
  ["two ties, highest first", [4, 4, 0, 0, 9, 9], [createTie(9, "EC"), createTie(4, "RI", "I")]],
  ["a six-way tie", [5, 5, 5, 5, 5, 5], [createTie(5, "RIASEC", "SEC")]],
])("reports %s", (_name, values, expected) => {
  expect(findTies(createScores(values))).toEqual(expected);
});
