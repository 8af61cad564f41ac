import { listScaleActions } from "../../../dev/seed/student-actions";
import { readRecords } from "../../../test/services";
import { getStageStatuses, startSeededApp } from "../../../test/start-app";
import { scaleItems } from "../../content/scale";
import { findResumeIndex } from "../../domain/scale";
import { findResult } from "../selectors";

function answerItems(app, itemCount, scores = [10, 7, 7, 0, 0, 0]) {
  for (const runAction of listScaleActions(scores).slice(0, itemCount)) runAction(app);
}

test("starting the scale starts its stage", () => {
  const { actions, getRecords } = startSeededApp("stage-4");
  actions.startAttempt();
  expect(getStageStatuses(getRecords())[3]).toBe("inProgress");
});

test("starting again keeps the open attempt", () => {
  const app = startSeededApp("stage-4");
  answerItems(app, 3);
  const { scaleAttempts } = app.getRecords();
  expect(app.actions.startAttempt()).toBe(true);
  expect(app.getRecords().scaleAttempts).toEqual(scaleAttempts);
});

test("resumes at the first unanswered item after a restart", () => {
  const app = startSeededApp("stage-4");
  answerItems(app, 30);
  const [{ responses }] = readRecords(app.services).scaleAttempts;
  expect(findResumeIndex(scaleItems, responses)).toBe(30);
});

test("59 responses give no result", () => {
  const app = startSeededApp("stage-4");
  answerItems(app, 59);
  expect(findResult(app.getRecords())).toBeUndefined();
});

test("the 60th response stores the scores and the code", () => {
  const app = startSeededApp("stage-4");
  answerItems(app, 60);
  expect(findResult(readRecords(app.services))).toMatchObject({
    scores: { R: 10, I: 7, A: 7, S: 0, E: 0, C: 0 },
    topCode: "RIA",
  });
});

test("a retake keeps the earlier attempt in the history", () => {
  const app = startSeededApp("stage-5");
  const [firstAttempt] = app.getRecords().scaleAttempts;
  app.actions.startAttempt();
  answerItems(app, 60, [0, 0, 0, 9, 8, 7]);
  expect(app.getRecords().scaleAttempts).toMatchObject([firstAttempt, { topCode: "SEC" }]);
});

test.each([0, 5, 10])("six scores of %i still complete the stage", (score) => {
  const { getRecords } = startSeededApp("stage-5", { scores: Array(6).fill(score) });
  expect(getStageStatuses(getRecords())[3]).toBe("completed");
});
