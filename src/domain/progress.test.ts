import {
  createAnswers,
  createFinishedAttempt,
  createOpenAttempt,
  createRecords,
  TIMESTAMP,
} from "../../test/builders";
import {
  canCompleteStage,
  countCompletedStages,
  findCurrentStage,
  findMissingActivity,
  findUnfinishedActivity,
  getStagePercent,
  getStageStatus,
  isActivityAnswered,
  isActivityStarted,
  isStageBegun,
  markActivityPassed,
  markStageCompleted,
} from "./progress";

const activities = [
  { id: "first", type: "shortText", required: true },
  { id: "reading", type: "reading", required: false },
  { id: "optional", type: "shortText", required: false },
  { id: "second", type: "shortText", required: true },
  { id: "third", type: "shortText", required: true },
].map((activity, index) => ({ ...activity, order: index + 1 }));
const stage = { number: 1, activities };
const stages = [stage, ...[2, 3, 4].map((number) => ({ number, activities: [] }))];
const REQUIRED_ANSWERS = { first: "a", second: "b", third: "c" };

const createStageRecords = (answers, lastActivityId?) =>
  createRecords({
    answers: createAnswers(answers),
    stageProgress: lastActivityId ? [{ stageNumber: 1, lastActivityId }] : [],
  });
const createCompletedRecords = (stageNumbers) =>
  createRecords({
    stageProgress: stageNumbers.map((stageNumber) => ({ stageNumber, completedAt: TIMESTAMP })),
  });

describe("status", () => {
  test.each([
    [[], ["available", "locked", "locked", "locked"]],
    [[1], ["completed", "available", "locked", "locked"]],
    [
      [1, 2, 3, 4],
      ["completed", "completed", "completed", "completed"],
    ],
  ])("completing stages %j gives %j", (stageNumbers, expected) => {
    const records = createCompletedRecords(stageNumbers);
    expect(stages.map((other) => getStageStatus(other, records))).toEqual(expected);
  });

  test("a lost completion does not lock later stages", () => {
    expect(getStageStatus(stages[3], createCompletedRecords([1, 3]))).toBe("available");
  });

  test("the first saved answer starts a stage", () => {
    expect(getStageStatus(stage, createStageRecords({ optional: "a" }))).toBe("inProgress");
  });

  test("answering everything does not complete a stage", () => {
    expect(getStageStatus(stage, createStageRecords(REQUIRED_ANSWERS))).toBe("inProgress");
  });

  test("answers do not unlock a stage", () => {
    const records = createStageRecords(REQUIRED_ANSWERS);
    expect(getStageStatus({ ...stage, number: 2 }, records)).toBe("locked");
  });

  test("passing a reading card leaves a stage available", () => {
    expect(getStageStatus(stage, createStageRecords({}, "reading"))).toBe("available");
  });

  test.each([
    [{}, undefined, false],
    [{}, "reading", true],
    [{ first: "a" }, undefined, true],
  ])("with answers %j and passed activity %s, begun is %s", (answers, passedId, expected) => {
    expect(isStageBegun(stage, createStageRecords(answers, passedId))).toBe(expected);
  });

  test("the current stage is the first that is not completed", () => {
    expect(findCurrentStage(stages, createCompletedRecords([1, 3]))).toBe(stages[1]);
  });

  test("no stage is current after the last completion", () => {
    expect(findCurrentStage(stages, createCompletedRecords([1, 2, 3, 4]))).toBeUndefined();
  });

  test("overall progress counts the completed stages", () => {
    expect(countCompletedStages(stages, createCompletedRecords([1, 3]))).toBe(2);
  });
});

describe("percent", () => {
  test.each([
    ["is 0 without answers", {}, 0],
    ["ignores optional answers", { optional: "a" }, 0],
    ["ignores blank answers", { first: " " }, 0],
    ["rounds down", { first: "a", second: "b" }, 66],
    ["is 100 with only the required answers", REQUIRED_ANSWERS, 100],
  ])("%s", (_name, answers, expected) => {
    expect(getStagePercent(stage, createStageRecords(answers))).toBe(expected);
  });
});

describe("tasks", () => {
  const createTask = (tool) => ({ type: "task", tool });
  const finishedAndOpen = [createFinishedAttempt("1"), createOpenAttempt("2")];

  test.each([
    ["scale", "no attempt", {}, false, false],
    ["scale", "an open attempt", { scaleAttempts: [createOpenAttempt("1")] }, true, false],
    ["scale", "an open retake", { scaleAttempts: finishedAndOpen }, true, true],
    ["goal", "no goal", {}, false, false],
    ["goal", "only a draft", { drafts: [{ id: "goal:new" }] }, false, false],
    ["goal", "a goal", { goals: [{ text: "a" }] }, true, true],
    ["plan", "no plan", {}, false, false],
    ["plan", "an empty plan", { plans: [{ steps: [] }] }, true, false],
    ["plan", "a step in any plan", { plans: [{ steps: [] }, { steps: [{}] }] }, true, true],
    ["path", "no choice", {}, false, false],
    ["path", "a choice", { pathChoice: { occupationId: "nurse" } }, true, true],
    ["occupations", "a favourite", { favourites: [{ occupationId: "nurse" }] }, false, false],
  ])("the %s task derives its state from %s", (tool, _name, overrides, isStarted, isAnswered) => {
    const records = createRecords(overrides);
    expect({
      isStarted: isActivityStarted(createTask(tool), records),
      isAnswered: isActivityAnswered(createTask(tool), records),
    }).toEqual({ isStarted, isAnswered });
  });
});

describe("Continue", () => {
  test.each([
    ["the first activity of a new stage", {}, undefined, "first"],
    ["a reading card that was not passed", { first: "a" }, "first", "reading"],
    ["the activity after a passed reading card", { first: "a" }, "reading", "optional"],
    ["the activity after a skipped optional one", { first: "a" }, "optional", "second"],
    ["the activity after an answered one", { first: "a", optional: "b" }, "reading", "second"],
    ["a required answer that was cleared", { ...REQUIRED_ANSWERS, first: "" }, "third", "first"],
    ["the first unanswered activity after an unknown id", { first: "a" }, "removed", "reading"],
    ["no activity when only the summary remains", REQUIRED_ANSWERS, "third", undefined],
  ])("opens %s", (_name, answers, passedId, expectedId) => {
    const records = createStageRecords(answers, passedId);
    expect(findUnfinishedActivity(stage, records)?.id).toBe(expectedId);
  });

  test.each([
    ["reading", "second", "second"],
    ["second", "reading", "second"],
  ])("passing %s and then %s records %s", (firstId, secondId, lastActivityId) => {
    const activity = activities.find(({ id }) => id === secondId);
    expect(markActivityPassed(stage, activity, createStageRecords({}, firstId))).toEqual([
      { stageNumber: 1, lastActivityId },
    ]);
  });

  test("passing an activity keeps the stage's completion", () => {
    expect(markActivityPassed(stage, activities[0], createCompletedRecords([1]))).toEqual([
      { stageNumber: 1, lastActivityId: "first", completedAt: TIMESTAMP },
    ]);
  });
});

describe("completion", () => {
  test("the missing activity is the first unanswered required one", () => {
    expect(findMissingActivity(stage, createStageRecords({ first: "a" })).id).toBe("second");
  });

  test("needs only the required answers", () => {
    expect(canCompleteStage(stage, createStageRecords(REQUIRED_ANSWERS))).toBe(true);
  });

  test("is refused with a required answer missing", () => {
    expect(canCompleteStage(stage, createStageRecords({ first: "a", third: "c" }))).toBe(false);
  });

  test("is refused for a locked stage", () => {
    const records = createStageRecords(REQUIRED_ANSWERS);
    expect(canCompleteStage({ ...stage, number: 2 }, records)).toBe(false);
  });

  test("keeps the last passed activity", () => {
    expect(markStageCompleted(stage, createStageRecords({}, "third"), TIMESTAMP)).toEqual([
      { stageNumber: 1, lastActivityId: "third", completedAt: TIMESTAMP },
    ]);
  });
});
