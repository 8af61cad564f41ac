import { createAnswers, createRecords } from "../../test/builders";
import { getIds } from "../../test/content-checks";
import {
  findFallbackOccupation,
  findMainPlan,
  findPathPlan,
  getChosenOptions,
  getEnjoyedAbilities,
  getFallbackAnchors,
  getNeedRatings,
  getPreferences,
  getTraitComparison,
} from "./selectors";

describe("plans", () => {
  const plans = [
    { occupationId: "oldest", steps: [{}] },
    { occupationId: "newest", steps: [{}] },
    { occupationId: "empty", steps: [] },
  ];
  const createPathRecords = (occupationId) =>
    createRecords({ plans, pathChoice: occupationId ? { occupationId } : null });

  test.each([
    ["oldest", "oldest"],
    ["empty", "newest"],
    ["unplanned", "newest"],
    [undefined, "newest"],
  ])("with the path %s, the main plan is the %s one with steps", (pathId, expectedId) => {
    expect(findMainPlan(createPathRecords(pathId)).occupationId).toBe(expectedId);
  });

  test.each([
    ["empty", "empty"],
    ["unplanned", undefined],
    [undefined, undefined],
  ])("with the path %s, the path's plan is %s", (pathId, expectedId) => {
    expect(findPathPlan(createPathRecords(pathId))?.occupationId).toBe(expectedId);
  });
});

describe("preferences", () => {
  test("are empty without answers", () => {
    expect(getPreferences([])).toEqual({ skillRatings: {} });
  });

  test("combine the skill ratings, the environment and the level", () => {
    const answers = createAnswers({
      "stage-3-abilities": { 5: ["math"] },
      "stage-6-task-skills": { 2: ["repair"] },
      "stage-6-people-skills": { 4: ["teaching"] },
      "stage-5-environment": "workshop",
      "stage-5-level": "skilled",
    });
    expect(getPreferences(answers)).toEqual({
      skillRatings: { math: 5, repair: 2, teaching: 4 },
      environment: "workshop",
      level: "skilled",
    });
  });

  test("have no level when the student is undecided", () => {
    expect(getPreferences(createAnswers({ "stage-5-level": "undecided" })).level).toBeUndefined();
  });
});

test("a text answer has no chosen options", () => {
  const answers = createAnswers({ "stage-1-proud-moment": "ideas" });
  expect(getChosenOptions(answers, "stage-1-proud-moment")).toEqual([]);
});

test("the trait comparison reads the self-versus-others answer", () => {
  const answers = createAnswers({ "stage-1-traits": { family: ["patience"] } });
  expect(getTraitComparison(answers).onlyOthers).toMatchObject([{ trait: { id: "patience" } }]);
});

test("a kind of need gets the mean rating of its needs", () => {
  const answers = createAnswers({ "stage-2-needs": { 5: ["movement"], 2: ["rest"] } });
  expect(getNeedRatings(answers)).toMatchObject([{ id: "physical", rating: 3.5 }]);
});

test("enjoyed abilities join the two answers of stage 3", () => {
  const answers = createAnswers({
    "stage-3-enjoyed": ["math", "design"],
    "stage-3-abilities": { 5: ["math", "writing"], 2: ["design"] },
  });
  expect(getEnjoyedAbilities(answers)).toMatchObject({
    strong: [{ id: "math" }],
    developing: [{ id: "design" }],
  });
});

test("the fallback anchors are the favourite occupations", () => {
  const records = createRecords({ favourites: [{ occupationId: "nurse" }] });
  expect(getIds(getFallbackAnchors(records))).toEqual(["nurse"]);
});

test.each([
  [{ "stage-7-fallback": "nurse" }, "nurse"],
  [{}, undefined],
])("with the answers %j, the fallback occupation is %s", (values, expectedId) => {
  expect(findFallbackOccupation(createAnswers(values))?.id).toBe(expectedId);
});
