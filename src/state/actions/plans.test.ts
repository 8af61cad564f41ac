import { getIds } from "../../../test/content-checks";
import { failWrites } from "../../../test/memory-storage";
import { readRecords } from "../../../test/services";
import { getStageStatuses, startSeededApp } from "../../../test/start-app";
import { getOccupation } from "../../content/occupations";
import { getEducationRoute } from "../../content/routes";
import { suggestSteps } from "../../domain/plans";

const STEP = { text: "خطوة", term: "short" };

function startWithPlan(stepCount) {
  const app = startSeededApp("stage-9");
  const planId = app.actions.ensurePlan("nurse");
  for (let index = 0; index < stepCount; index += 1) app.actions.addStep(planId, STEP);
  const readPlan = () => readRecords(app.services).plans[0];
  return { ...app, planId, steps: readPlan().steps, readPlan };
}

describe("plans", () => {
  test("creating a plan starts its stage", () => {
    expect(getStageStatuses(startWithPlan(0).getRecords())[8]).toBe("inProgress");
  });

  test("choosing an occupation again returns its plan", () => {
    const { actions, planId, getRecords } = startWithPlan(1);
    expect(actions.ensurePlan("nurse")).toBe(planId);
    expect(getRecords().plans).toHaveLength(1);
  });

  test("a plan that fails to save has no id", () => {
    const { actions, services } = startSeededApp();
    failWrites(services.storage);
    expect(actions.ensurePlan("nurse")).toBeUndefined();
  });

  test("deletes only the given plan", () => {
    const { actions, planId, services } = startWithPlan(1);
    const otherId = actions.ensurePlan("electrician");
    actions.deletePlan(planId);
    expect(getIds(readRecords(services).plans)).toEqual([otherId]);
  });
});

describe("steps", () => {
  test("a new step is not done", () => {
    expect(startWithPlan(1).steps).toEqual([{ ...STEP, id: expect.any(String), done: false }]);
  });

  test.each([
    ["blank text", " "],
    ["text over the limit", "ا".repeat(151)],
  ])("adding and editing refuse %s", (_name, text) => {
    const { actions, planId, steps } = startWithPlan(1);
    expect(actions.addStep(planId, { ...STEP, text })).toBe(false);
    expect(actions.updateStep(planId, { ...steps[0], text })).toBe(false);
  });

  test("refuses a step for an unknown plan", () => {
    expect(startWithPlan(0).actions.addStep("unknown", STEP)).toBe(false);
  });

  test("refuses a 21st step", () => {
    const { actions, planId, readPlan } = startWithPlan(20);
    expect(actions.addStep(planId, STEP)).toBe(false);
    expect(readPlan().steps).toHaveLength(20);
  });

  test("edits a step at the limit", () => {
    const { actions, planId, steps, readPlan } = startWithPlan(20);
    const edited = { ...steps[3], text: "أخرى", term: "long", done: true };
    actions.updateStep(planId, edited);
    expect(readPlan().steps).toEqual(steps.with(3, edited));
  });

  test("deletes only the given step", () => {
    const { actions, planId, steps, readPlan } = startWithPlan(3);
    actions.deleteStep(planId, steps[1].id);
    expect(readPlan().steps).toEqual([steps[0], steps[2]]);
  });

  test("undo restores a step at its index, once", () => {
    const { actions, planId, steps, readPlan } = startWithPlan(3);
    actions.deleteStep(planId, steps[1].id);
    actions.restoreStep(planId, steps[1], 1);
    actions.restoreStep(planId, steps[1], 1);
    expect(readPlan().steps).toEqual(steps);
  });

  test("undo cannot exceed the limit", () => {
    const { actions, planId, steps } = startWithPlan(20);
    actions.deleteStep(planId, steps[0].id);
    actions.addStep(planId, STEP);
    expect(actions.restoreStep(planId, steps[0], 0)).toBe(false);
  });
});

describe("suggestions", () => {
  const occupation = getOccupation("nurse");
  const route = getEducationRoute(occupation);
  const getSuggestions = (plan) =>
    suggestSteps(plan, { occupation, route, subjectLabels: ["الأحياء"], grade: 9 });

  test("count toward the limit", () => {
    const { actions, planId, readPlan } = startWithPlan(19);
    const suggestions = getSuggestions(readPlan()).slice(0, 2);
    expect(suggestions.map((step) => actions.addStep(planId, step))).toEqual([true, false]);
  });

  test("remain until they are added", () => {
    const { actions, planId, readPlan } = startWithPlan(19);
    const suggestions = getSuggestions(readPlan());
    for (const step of suggestions) actions.addStep(planId, step);
    expect(getSuggestions(readPlan())).toEqual(suggestions.slice(1));
  });
});
