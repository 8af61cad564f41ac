import { readRecords } from "../../../test/services";
import { getStageStatuses, startSeededApp } from "../../../test/start-app";
import { getGoalFields } from "../../domain/goals";

const createFields = (text) => getGoalFields({ text });

/** Adds one goal for each character of `texts`. */
function startWithGoals(texts) {
  const app = startSeededApp("stage-8");
  for (const text of texts) app.actions.saveGoal(createFields(text));
  const readTexts = () =>
    readRecords(app.services)
      .goals.map(({ text }) => text)
      .join("");
  return { ...app, goals: app.getRecords().goals, readTexts };
}

test("saves a goal with every SMART part unmet", () => {
  expect(startWithGoals("a").readTexts()).toBe("a");
});

test("saving a goal starts its stage", () => {
  expect(getStageStatuses(startWithGoals("a").getRecords())[7]).toBe("inProgress");
});

test("refuses a goal without text", () => {
  expect(startWithGoals("").actions.saveGoal(createFields(" "))).toBe(false);
});

test("refuses a sixth goal", () => {
  const { actions, readTexts } = startWithGoals("abcde");
  expect(actions.saveGoal(createFields("f"))).toBe(false);
  expect(readTexts()).toBe("abcde");
});

test("edits a goal at the limit", () => {
  const { actions, goals, readTexts } = startWithGoals("abcde");
  actions.saveGoal(createFields("x"), goals[1]);
  expect(readTexts()).toBe("axcde");
});

test("an edit keeps the id and the creation time", () => {
  const { actions, services, goals, getRecords } = startWithGoals("a");
  const updatedAt = "2027-02-01T00:00:00.000Z";
  services.getNow = () => new Date(updatedAt);
  actions.saveGoal(createFields("x"), goals[0]);
  expect(getRecords().goals).toEqual([{ ...goals[0], text: "x", updatedAt }]);
});

test("editing a deleted goal cannot exceed the limit", () => {
  const { actions, goals } = startWithGoals("abcde");
  actions.deleteGoal(goals[0].id);
  actions.saveGoal(createFields("f"));
  expect(actions.saveGoal(createFields("x"), goals[0])).toBe(false);
});

test("deletes only the given goal", () => {
  const { actions, goals, readTexts } = startWithGoals("abc");
  actions.deleteGoal(goals[1].id);
  expect(readTexts()).toBe("ac");
});

test("deleting the last goal neither un-completes nor relocks a stage", () => {
  const { actions, getRecords } = startSeededApp("stage-9");
  actions.deleteGoal(getRecords().goals[0].id);
  expect(getStageStatuses(getRecords()).slice(7, 9)).toEqual(["completed", "available"]);
});

test("undo restores a goal at its index, once", () => {
  const { actions, goals, readTexts } = startWithGoals("abc");
  actions.deleteGoal(goals[1].id);
  actions.restoreGoal(goals[1], 1);
  actions.restoreGoal(goals[1], 1);
  expect(readTexts()).toBe("abc");
});

test("undo cannot exceed the limit", () => {
  const { actions, goals } = startWithGoals("abcde");
  actions.deleteGoal(goals[0].id);
  actions.saveGoal(createFields("f"));
  expect(actions.restoreGoal(goals[0], 0)).toBe(false);
});
