import { DEFAULT_SCORES } from "../../dev/seed/seed";
import { listStageActions } from "../../dev/seed/student-actions";
import { createMemoryStorage } from "../../test/memory-storage";
import { createTestServices, NOW, readRecords } from "../../test/services";
import { getStageStatuses, isInUnlockOrder, startApp } from "../../test/start-app";
import { stages } from "../content/stages";
import { findMissingActivity } from "../domain/progress";
import { SAVE_FAILED_TOAST } from "./action-context";

const STUDENT = { scores: DEFAULT_SCORES, variant: 0, now: NOW };
const STUDENT_ACTIONS = [
  ({ actions }) => actions.saveProfile({ firstName: "ليان", grade: 9, textSize: "normal" }),
  ...stages.flatMap((stage) => listStageActions(stage, STUDENT)),
];

/** Includes the visit to the summary that follows a completion, where the ad counter is reset. */
async function runAction(app, studentAction) {
  const isAcknowledged = studentAction(app);
  if (app.getState().newlyCompletedStageNumber !== null) {
    await app.actions.prepareInterstitial();
    await app.actions.leaveSummary();
  }
  return isAcknowledged;
}

let idCount = 0;

/** `onWrite` runs before each write, and fails it by throwing. */
function startFromSnapshot(snapshot, onWrite = () => {}) {
  const storage = createMemoryStorage(snapshot);
  const set = (key, value) => {
    onWrite(key, value);
    storage.set(key, value);
  };
  const createId = () => `id-${(idCount += 1)}`;
  return startApp({ ...createTestServices(), createId, storage: { ...storage, set } });
}

/** One string for each input that the records hold, without generated ids. */
function listInputs(records) {
  return [
    records.profile?.firstName,
    ...records.stageProgress.map(
      ({ stageNumber, completedAt }) => completedAt && `stage ${stageNumber}`,
    ),
    ...records.answers,
    ...records.scaleAttempts.flatMap(({ responses }) => Object.entries(responses)),
    ...records.scaleAttempts.map(({ topCode }) => topCode),
    ...records.favourites,
    ...records.goals.map(({ text }) => text),
    ...records.plans.flatMap(({ steps }) => steps.map(({ text }) => text)),
    records.pathChoice,
  ]
    .filter(Boolean)
    .map((input) => JSON.stringify(input));
}

/** Every write of a run without faults, with snapshots of the storage around it. */
const writes = [];
let finalInputs;

beforeAll(async () => {
  let actionWrites = [];
  const app = startFromSnapshot({}, (key, value) => actionWrites.push([key, value]));
  for (const [actionIndex, studentAction] of STUDENT_ACTIONS.entries()) {
    const snapshotBeforeAction = Object.fromEntries(app.services.storage.values);
    const inputsBeforeAction = listInputs(app.getRecords());
    actionWrites = [];
    await runAction(app, studentAction);
    finalInputs = listInputs(app.getRecords());
    for (const [writeIndex, [key]] of actionWrites.entries()) {
      writes.push({
        name: `action ${actionIndex}, write ${writeIndex} (${key})`,
        key,
        actionIndex,
        writeIndex,
        isLastWrite: writeIndex === actionWrites.length - 1,
        snapshotBeforeAction,
        snapshotAfterWrite: {
          ...snapshotBeforeAction,
          ...Object.fromEntries(actionWrites.slice(0, writeIndex + 1)),
        },
        inputsBeforeAction,
        inputsAfterAction: finalInputs,
      });
    }
  }
});

async function failWrite({ snapshotBeforeAction, actionIndex, writeIndex }) {
  let writeCount = 0;
  const app = startFromSnapshot(snapshotBeforeAction, (key) => {
    writeCount += 1;
    if (writeCount === writeIndex + 1) throw new Error(`Simulated write failure for key "${key}"`);
  });
  return { app, isAcknowledged: await runAction(app, STUDENT_ACTIONS[actionIndex]) };
}

async function restartAfterWrite({ snapshotAfterWrite, isLastWrite }) {
  return { app: startFromSnapshot(snapshotAfterWrite), isAcknowledged: isLastWrite };
}

/** The names of the writes for which `isExpected` is false after `injectFault`. */
async function findViolations(injectFault, isExpected) {
  const names = [];
  for (const write of writes) {
    if (!(await isExpected({ ...write, ...(await injectFault(write)) }))) names.push(write.name);
  }
  return names;
}

test("the run writes every record type except drafts", () => {
  expect(new Set(writes.map(({ key }) => key)).size).toBe(8);
});

describe.each([
  ["each write fails in turn", failWrite],
  ["the app restarts after each write", restartAfterWrite],
])("when %s", (_name, injectFault) => {
  test("every acknowledged input survives", async () => {
    const violations = await findViolations(injectFault, (run) => {
      const storedInputs = new Set(listInputs(readRecords(run.app.services)));
      const expectedInputs = run.isAcknowledged ? run.inputsAfterAction : run.inputsBeforeAction;
      return expectedInputs.every((input) => storedInputs.has(input));
    });
    expect(violations).toEqual([]);
  });

  test("the stages stay consistent", async () => {
    const violations = await findViolations(injectFault, ({ app }) => {
      const records = readRecords(app.services);
      const statuses = getStageStatuses(records);
      const completedStages = stages.filter((_stage, index) => statuses[index] === "completed");
      return (
        isInUnlockOrder(records) &&
        completedStages.every((stage) => !findMissingActivity(stage, records))
      );
    });
    expect(violations).toEqual([]);
  });

  test("the student can finish, with no input lost or repeated", async () => {
    const violations = await findViolations(injectFault, ({ app, actionIndex, isAcknowledged }) => {
      const remainingActions = STUDENT_ACTIONS.slice(actionIndex + (isAcknowledged ? 1 : 0));
      return (
        remainingActions.every((studentAction) => studentAction(app)) &&
        getStageStatuses(app.getRecords()).every((status) => status === "completed") &&
        listInputs(app.getRecords()).join() === finalInputs.join()
      );
    });
    expect(violations).toEqual([]);
  });
});

test("a failed write shows the toast exactly when its action is not acknowledged", async () => {
  const violations = await findViolations(
    failWrite,
    ({ app, isAcknowledged }) => (app.getState().toast === SAVE_FAILED_TOAST) !== isAcknowledged,
  );
  expect(violations).toEqual([]);
});
