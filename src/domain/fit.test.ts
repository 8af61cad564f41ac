import { createFinishedAttempt, createOccupation, createScores } from "../../test/builders";
import { getIds } from "../../test/content-checks";
import { explainFit, getFitLevel } from "./fit";

const items = ["R1", "R2", "R3", "R4", "I1"].map((id) => ({ id, type: id[0] }));

function getExplanation({ scores = [9, 7, 6, 5, 4, 0], responses = {}, occupation, preferences }) {
  const attempt = createFinishedAttempt("1", { scores: createScores(scores), responses });
  return explainFit(createOccupation("a", occupation), attempt, items, {
    skillRatings: {},
    ...preferences,
  });
}

describe("the fit level", () => {
  // The comments give each correlation with the student's scores.
  test.each([
    ["strong", "a shared type and a high correlation", "RI", [7, 5, 1, 1, 4, 2]], // 0.640
    ["good", "a shared type and a correlation just below 0.608", "RI", [7, 5, 1, 2, 4, 3]], // 0.586
    ["good", "a shared type and a correlation just above 0.3", "RE", [7, 3, 1, 1, 6, 2]], // 0.316
    ["partial", "a shared type and a low correlation", "RE", [7, 2, 1, 1, 6, 2]], // 0.247
    ["weak", "no shared type", "EC", [1, 1, 1, 1, 7, 6]], // -0.786
  ])("is %s with %s", (expected, _name, types, values) => {
    const occupation = { types: types.split(""), interestScores: createScores(values) };
    expect(getExplanation({ scores: [9, 7, 5, 3, 1, 1], occupation }).level).toBe(expected);
  });

  test("is partial when a tie left the occupation's types out of the code", () => {
    const interestScores = createScores([3, 3, 3, 7, 7, 1]);
    const occupation = createOccupation("a", { types: ["S", "E"], interestScores });
    expect(getFitLevel(occupation, createScores([8, 8, 8, 8, 8, 0]))).toBe("partial");
  });

  test("is weak when the only types in common scored 0", () => {
    expect(getFitLevel(createOccupation("a"), createScores([0, 0, 0, 0, 0, 9]))).toBe("weak");
  });

  test.each([[[6, 6, 5, 5, 5, 5]], [[0, 0, 0, 0, 0, 0]], [[10, 10, 10, 10, 10, 10]]])(
    "is unclear for the scores %j",
    (values) => {
      expect(getFitLevel(createOccupation("a"), createScores(values))).toBe("unclear");
    },
  );
});

describe("types", () => {
  test("shared types follow the order of the student's code", () => {
    const { sharedTypes } = getExplanation({ occupation: { types: ["A", "S", "R"] } });
    expect(sharedTypes.map(({ type }) => type)).toEqual(["R", "A"]);
  });

  test("a type that scored 0 is not shared, even when it is in the code", () => {
    expect(getExplanation({ scores: [9, 0, 0, 0, 0, 0] })).toMatchObject({
      sharedTypes: [{ type: "R" }],
      lowTypes: ["I"],
    });
  });

  test("a shared type lists at most two of its own liked items", () => {
    const responses = { R1: false, R2: true, R3: true, R4: true, I1: true };
    const { sharedTypes } = getExplanation({ responses });
    expect(sharedTypes.map(({ likedItems }) => getIds(likedItems))).toEqual([["R2", "R3"], ["I1"]]);
  });

  test("a type outside the code is low at a score of 4 or less", () => {
    expect(getExplanation({ occupation: { types: ["S", "E", "C"] } }).lowTypes).toEqual(["E", "C"]);
  });

  test("a shared type is never low", () => {
    expect(getExplanation({ scores: [3, 2, 1, 0, 0, 0] }).lowTypes).toEqual([]);
  });
});

describe("preferences", () => {
  const occupation = { skills: ["s1", "s2", "s3", "s4", "s5", "unrated"] };
  const preferences = { skillRatings: { s1: 1, s2: 2, s3: 3, s4: 4, s5: 5, x1: 1, x5: 5 } };

  test("the occupation's skills rated 4 or 5 are strong", () => {
    expect(getExplanation({ occupation, preferences }).strongSkills).toEqual(["s4", "s5"]);
  });

  test("the occupation's skills rated 1 or 2 are weak", () => {
    expect(getExplanation({ occupation, preferences }).weakSkills).toEqual(["s1", "s2"]);
  });

  test.each([
    ["field", true],
    ["office", false],
    [undefined, undefined],
  ])(
    "for field work and the preferred environment %s, the match is %s",
    (environment, expected) => {
      expect(getExplanation({ preferences: { environment } }).matchesEnvironment).toBe(expected);
    },
  );

  test.each([
    ["technical", "professional", true],
    ["professional", "technical", false],
    ["skilled", "skilled", false],
    ["specialist", undefined, false],
  ])("for level %s and preferred level %s, longer training is %s", (level, preferred, expected) => {
    const fit = getExplanation({ occupation: { level }, preferences: { level: preferred } });
    expect(fit.needsLongerTraining).toBe(expected);
  });
});
