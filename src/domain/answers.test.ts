import { createOptions } from "../../test/builders";
import {
  findMissingViewpoint,
  getRatedOptions,
  isAnswerComplete,
  isAnswerValid,
  moveToGroup,
  selectOptions,
  toggleTrait,
  toGrouping,
  toIds,
  toText,
} from "./answers";

const options = createOptions("a", "b");
const createQuestion = (type) => ({ type, options, groups: createOptions("x", "y") });
const isValid = (type, value) => isAnswerValid(createQuestion(type), value, new Set(["nurse"]));
const ALL_VIEWPOINTS = { self: ["a"], family: ["a", "b"], friends: ["b"], teachers: ["unknown"] };

const COMPLETE_ANSWERS = [
  ["shortText", "نعم"],
  ["rating", 1],
  ["rating", 5],
  ["singleChoice", "a"],
  ["multipleChoice", ["b", "a"]],
  ["fallbackChoice", "nurse"],
  ["sort", { x: ["a", "b"] }],
  ["ratingList", { 1: ["a"], 5: ["b"] }],
  ["selfVersusOthers", ALL_VIEWPOINTS],
];

const PARTIAL_ANSWERS = [
  ["shortText", ""],
  ["shortText", " \n\u200F"],
  ["multipleChoice", []],
  ["sort", { x: ["a"], y: [] }],
  ["ratingList", { 3: ["b"] }],
  ["selfVersusOthers", { self: ["a"] }],
  ["selfVersusOthers", { ...ALL_VIEWPOINTS, friends: [] }],
];

describe("completeness", () => {
  test.each(COMPLETE_ANSWERS)("the %s answer %j is complete", (type, value) => {
    expect(isAnswerComplete(createQuestion(type), value)).toBe(true);
  });

  test.each(PARTIAL_ANSWERS)("the %s answer %j is incomplete", (type, value) => {
    expect(isAnswerComplete(createQuestion(type), value)).toBe(false);
  });

  test("a missing answer is incomplete for every type", () => {
    const types = COMPLETE_ANSWERS.map(([type]) => type);
    expect(types.filter((type) => isAnswerComplete(createQuestion(type), undefined))).toEqual([]);
  });
});

describe("validity", () => {
  test.each([...COMPLETE_ANSWERS, ...PARTIAL_ANSWERS])(
    "the %s answer %j is valid",
    (type, value) => {
      expect(isValid(type, value)).toBe(true);
    },
  );

  test.each([
    ["shortText", 3],
    ["rating", 0],
    ["rating", 6],
    ["rating", 2.5],
    ["rating", "3"],
    ["singleChoice", "c"],
    ["singleChoice", 0],
    ["singleChoice", ["a"]],
    ["multipleChoice", "a"],
    ["multipleChoice", ["a", "c"]],
    ["multipleChoice", ["a", "a"]],
    ["fallbackChoice", "astronaut"],
    ["sort", []],
    ["sort", { z: ["a"] }],
    ["sort", { x: ["c"] }],
    ["ratingList", { 6: ["a"] }],
    ["selfVersusOthers", { neighbours: ["a"] }],
    ["selfVersusOthers", { self: ["unknown"] }],
  ])("the %s answer %j is invalid", (type, value) => {
    expect(isValid(type, value)).toBe(false);
  });

  test("the text limit is 500 UTF-16 units", () => {
    const text = "🙂".repeat(250);
    expect([isValid("shortText", text), isValid("shortText", `${text}.`)]).toEqual([true, false]);
  });
});

describe("conversion", () => {
  test.each([
    [undefined, "", [], {}],
    [3, "", [], {}],
    ["a", "a", ["a"], {}],
    [["a"], "", ["a"], {}],
    [{ x: ["a"] }, "", [], { x: ["a"] }],
  ])("%j converts to the text %j, the ids %j and the grouping %j", (value, text, ids, grouping) => {
    expect([toText(value), toIds(value), toGrouping(value)]).toEqual([text, ids, grouping]);
  });

  test("selected options keep the content's order", () => {
    expect(selectOptions(options, ["b", "a"])).toEqual(options);
  });

  test("rated options omit the unrated ones", () => {
    expect(getRatedOptions({ options }, { 4: ["b"] })).toEqual([{ ...options[1], rating: 4 }]);
  });
});

describe("moveToGroup", () => {
  test("removes the option from its previous group", () => {
    expect(moveToGroup({ x: ["a", "b"] }, "a", "y")).toEqual({ x: ["b"], y: ["a"] });
  });

  test("does not repeat an option in its own group", () => {
    expect(moveToGroup({ x: ["a"] }, "a", "x")).toEqual({ x: ["a"] });
  });
});

describe("self versus others", () => {
  test.each([
    ["adds a trait", ["a"], "b", ["a", "b"]],
    ["removes a chosen trait", ["a", "b"], "a", ["b"]],
    ["replaces the traits with unknown", ["a", "b"], "unknown", ["unknown"]],
    ["replaces unknown with a trait", ["unknown"], "a", ["a"]],
    ["removes unknown", ["unknown"], "unknown", []],
  ])("toggleTrait %s in one viewpoint", (_name, family, optionId, expected) => {
    expect(toggleTrait({ self: ["a"], family }, "family", optionId)).toEqual({
      self: ["a"],
      family: expected,
    });
  });

  test("the missing viewpoint is the first without a choice", () => {
    expect(findMissingViewpoint({ self: ["a"], family: [], teachers: ["a"] })).toBe("family");
  });
});
