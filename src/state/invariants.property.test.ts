import { isDeepStrictEqual } from "node:util";
import fc from "fast-check";
import { createSampleAnswer } from "../../dev/seed/sample-answers";
import { DEFAULT_SCORES } from "../../dev/seed/seed";
import { createSampleGoal, listStageActions } from "../../dev/seed/student-actions";
import { createTestServices, NOW } from "../../test/services";
import { getStageStatuses, isInUnlockOrder, startApp } from "../../test/start-app";
import { occupations } from "../content/occupations";
import { scaleItems } from "../content/scale";
import { activities, stages } from "../content/stages";
import { countCompletedStages, findCurrentStage, isQuestion } from "../domain/progress";
import { isFinished } from "../domain/scale";

const questions = activities.filter(isQuestion);
const pickItem = (items, index) => items[index % items.length];
const pickOccupation = (index) => occupations[index % 4];

function repeatAction(count, runAction) {
  for (let index = 0; index < count; index += 1) runAction(index);
}

/** Each command takes the app and a random number, which selects its arguments. */
const COMMANDS = {
  workThroughStage(app, variant) {
    const stage = findCurrentStage(stages, app.getRecords()) ?? pickItem(stages, variant);
    const student = { scores: DEFAULT_SCORES, variant, now: NOW };
    for (const runAction of listStageActions(stage, student)) runAction(app);
  },
  saveAnswer({ actions }, index) {
    const question = pickItem(questions, index);
    actions.saveAnswer(question, createSampleAnswer(question, index));
  },
  saveArbitraryValue: ({ actions }, index) =>
    actions.saveAnswer(
      pickItem(questions, index),
      pickItem(["", [], {}, 9, "ا".repeat(501)], Math.floor(index / questions.length)),
    ),
  passActivity: ({ actions }, index) => actions.passActivity(pickItem(activities, index)),
  completeStage: ({ actions }, index) => actions.completeStage(pickItem(stages, index)),
  startAttempt: ({ actions }) => actions.startAttempt(),
  answerScaleItem: ({ actions }, index) =>
    actions.answerScaleItem(pickItem(scaleItems, index).id, index % 7 < 3),
  saveProfile: ({ actions }, index) =>
    actions.saveProfile({ firstName: "ا".repeat(index % 40), grade: 8, textSize: "large" }),
  toggleFavourite: ({ actions }, index) => actions.toggleFavourite(pickOccupation(index).id),
  addGoals: ({ actions }, count) =>
    repeatAction(count % 7, () => actions.saveGoal(createSampleGoal(NOW))),
  replaceGoalThenUndo({ actions, getRecords }, index) {
    const goal = pickItem(getRecords().goals, index);
    if (!goal) return;
    actions.deleteGoal(goal.id);
    actions.saveGoal(createSampleGoal(NOW));
    if (index % 2 === 0) actions.restoreGoal(goal, 0);
    else actions.saveGoal(createSampleGoal(NOW), goal);
  },
  deleteGoals: ({ actions, getRecords }) =>
    getRecords().goals.forEach(({ id }) => actions.deleteGoal(id)),
  addSteps({ actions }, count) {
    const planId = actions.ensurePlan(pickOccupation(count).id);
    repeatAction(count % 25, (index) =>
      actions.addStep(planId, { text: "ا".repeat(index === 3 ? 151 : 150), term: "short" }),
    );
  },
  replaceStepThenUndo({ actions, getRecords }, index) {
    const plan = pickItem(getRecords().plans, index);
    const step = plan?.steps[0];
    if (!step) return;
    actions.deleteStep(plan.id, step.id);
    actions.addStep(plan.id, { text: "خطوة", term: "long" });
    if (index % 2 === 0) actions.restoreStep(plan.id, step, 0);
    else actions.updateStep(plan.id, { ...step, done: true });
  },
  deletePlan: ({ actions, getRecords }, index) =>
    actions.deletePlan(pickItem(getRecords().plans, index)?.id),
  choosePath: ({ actions }, index) =>
    actions.choosePath(pickOccupation(index), "ا".repeat(index % 400)),
  saveDraft: ({ actions }, index) =>
    actions.saveDraft({ id: `draft-${index % 2}`, fields: { text: "ا".repeat(index) } }),
  deleteDraft: ({ actions }, index) => actions.deleteDraft(`draft-${index % 2}`),
};

const commandArbitrary = fc.record({
  // Uniformly chosen commands would rarely complete the first stage.
  name: fc.oneof(
    { arbitrary: fc.constant("workThroughStage"), weight: 2 },
    { arbitrary: fc.constantFrom(...Object.keys(COMMANDS)), weight: 3 },
  ),
  argument: fc.noBias(fc.nat(999)),
  failingKey: fc.option(
    fc.constantFrom("profile", "stageProgress", "answers", "scaleAttempts", "goals", "plans"),
    { freq: 2 },
  ),
  adOutcome: fc.constantFrom("shown", "shown", "skipped"),
  isCounterWriteFailing: fc.boolean(),
  isRestarted: fc.boolean(),
});
const sequenceArbitrary = fc.array(commandArbitrary, {
  minLength: 40,
  maxLength: 60,
  size: "max",
});
const SETTINGS = { seed: 20_270_110, numRuns: 20, endOnFailure: true };

/** Returns what was observed after each command. */
async function runSequence(commands) {
  const services = createTestServices("started");
  const { storage, ads } = services;
  let failingKey = null;
  storage.set = (key, value) => {
    if (key === failingKey) throw new Error(`Simulated write failure for key "${key}"`);
    storage.values.set(key, value);
  };

  let app = startApp(services);
  // Only the running app knows of a failed counter reset, so no restart is made after one.
  let isCounterStale = false;
  const observations = [];
  for (const command of commands) {
    const previous = app.getRecords();
    failingKey = command.failingKey;
    COMMANDS[command.name](app, command.argument);

    let isAdShown = false;
    ads.showInterstitial = () => {
      isAdShown = command.adOutcome === "shown";
      return Promise.resolve(command.adOutcome);
    };
    failingKey = command.isCounterWriteFailing ? "profile" : null;
    await app.actions.prepareInterstitial();
    await app.actions.leaveSummary();
    if (isAdShown) isCounterStale = command.isCounterWriteFailing;

    const restartedApp = startApp(services);
    const reloaded = restartedApp.getState();
    observations.push({ previous, records: app.getRecords(), reloaded, isAdShown });
    if (command.isRestarted && !isCounterStale) app = restartedApp;
  }
  return observations;
}

function expectOfEverySequence(assertObservations) {
  return fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (commands) => {
      assertObservations(await runSequence(commands));
    }),
    SETTINGS,
  );
}

const expectAfterEveryCommand = (isExpected) =>
  expectOfEverySequence((observations) => {
    expect(observations.findIndex((observation) => !isExpected(observation))).toBe(-1);
  });

test("the sequences reach the last stage, the limits and the interstitials", async () => {
  const runs = [];
  await expectOfEverySequence((observations) => runs.push(observations));
  const countRuns = (isReached) => runs.filter((run) => run.some(isReached)).length;
  const runCounts = [
    countRuns(({ records }) => countCompletedStages(stages, records) === 10),
    countRuns(({ records }) => records.goals.length === 5),
    countRuns(({ records }) => records.plans.some(({ steps }) => steps.length === 20)),
    countRuns(({ records }) => records.scaleAttempts.length > 1),
    countRuns(({ isAdShown }) => isAdShown),
  ];
  expect(Math.min(...runCounts)).toBeGreaterThanOrEqual(5);
});

test("stages unlock in order", () =>
  expectAfterEveryCommand(({ records }) => isInUnlockOrder(records)));

test("a completed stage stays completed", () =>
  expectAfterEveryCommand(
    ({ previous, records }) =>
      countCompletedStages(stages, records) >= countCompletedStages(stages, previous),
  ));

test("a locked stage has no answer and no progress", () =>
  expectAfterEveryCommand(({ records }) => {
    const statuses = getStageStatuses(records);
    const answered = questions.filter(({ id }) =>
      records.answers.some(({ activityId }) => activityId === id),
    );
    return [...answered, ...records.stageProgress].every(
      ({ stageNumber }) => statuses[stageNumber - 1] !== "locked",
    );
  }));

test("the limits on goals, steps, plans and open attempts hold", () =>
  expectAfterEveryCommand(
    ({ records: { goals, plans, scaleAttempts } }) =>
      goals.length <= 5 &&
      plans.every(({ steps }) => steps.length <= 20) &&
      new Set(plans.map(({ occupationId }) => occupationId)).size === plans.length &&
      scaleAttempts.slice(0, -1).every(isFinished),
  ));

test("a finished attempt never changes", () =>
  expectAfterEveryCommand(({ previous, records }) =>
    previous.scaleAttempts
      .filter(isFinished)
      .every((attempt, index) => isDeepStrictEqual(attempt, records.scaleAttempts[index])),
  ));

test("at least three completions precede each interstitial", () =>
  expectOfEverySequence((observations) => {
    const counts = observations
      .filter(({ isAdShown }) => isAdShown)
      .map(({ records }) => countCompletedStages(stages, records));
    expect(counts.filter((count, index) => count - (counts[index - 1] ?? 0) < 3)).toEqual([]);
  }));

test("the state equals the reloaded state", () =>
  expectAfterEveryCommand(
    ({ records, reloaded }) =>
      reloaded.damagedKeys.length === 0 && isDeepStrictEqual(records, reloaded.records),
  ));
