import { getIds } from "../../../test/content-checks";
import { failWrites } from "../../../test/memory-storage";
import { readRecords } from "../../../test/services";
import { getStageStatuses, startSeededApp } from "../../../test/start-app";
import { getActivity, getStage } from "../../content/stages";
import { findUnfinishedActivity, getStagePercent } from "../../domain/progress";

const choice = getActivity("stage-1-group-role");
const shortText = getActivity("stage-1-proud-moment");

describe("saveAnswer", () => {
  test("keeps one answer per activity", () => {
    const { actions, services } = startSeededApp();
    actions.saveAnswer(choice, "ideas");
    actions.saveAnswer(choice, "doing");
    expect(readRecords(services).answers).toMatchObject([
      { activityId: choice.id, value: "doing" },
    ]);
  });

  test("stores text exactly as typed", () => {
    const { actions, services } = startSeededApp();
    const text = ' "أَنا" \\ 🙂\n\uD83D';
    actions.saveAnswer(shortText, text);
    expect(readRecords(services).answers[0].value).toBe(text);
  });

  test.each([
    ["a label instead of an id", choice, choice.options[0].label],
    ["text over the limit", shortText, "ا".repeat(501)],
    ["an answer in a locked stage", getActivity("stage-2-recharge"), "moving"],
  ])("refuses %s", (_name, question, value) => {
    const { actions, getRecords } = startSeededApp();
    expect(actions.saveAnswer(question, value)).toBe(false);
    expect(getRecords().answers).toEqual([]);
  });

  test("refuses more choices than maxSelections", () => {
    const { actions } = startSeededApp("stage-2");
    const question = getActivity("stage-2-desires");
    const results = [0, 1].map((extraCount) =>
      actions.saveAnswer(
        question,
        getIds(question.options).slice(0, question.maxSelections + extraCount),
      ),
    );
    expect(results).toEqual([true, false]);
  });

  test("clearing an answer lowers the percent of a completed stage", () => {
    const { actions, getRecords } = startSeededApp("stage-2");
    actions.saveAnswer(shortText, "");
    expect(getStagePercent(getStage(1), getRecords())).toBeLessThan(100);
  });

  test("clearing an answer neither un-completes nor relocks a stage", () => {
    const { actions, getRecords } = startSeededApp("stage-2");
    actions.saveAnswer(shortText, "");
    expect(getStageStatuses(getRecords()).slice(0, 2)).toEqual(["completed", "available"]);
  });
});

describe("passActivity", () => {
  const stage = getStage(2);

  test("Continue moves past a reading card after a restart", () => {
    const { actions, services } = startSeededApp("stage-2");
    actions.passActivity(stage.activities[0]);
    expect(findUnfinishedActivity(stage, readRecords(services))).toBe(stage.activities[1]);
  });

  test("passing an activity again needs no write", () => {
    const { actions, services } = startSeededApp("stage-2");
    failWrites(services.storage);
    expect(actions.passActivity(choice)).toBe(true);
  });

  test("refuses an activity of a locked stage", () => {
    const { actions, getRecords } = startSeededApp();
    expect(actions.passActivity(stage.activities[0])).toBe(false);
    expect(getRecords().stageProgress).toEqual([]);
  });
});

describe("completeStage", () => {
  test("unlocks only the next stage", () => {
    const { actions, services } = startSeededApp("answered-1");
    actions.completeStage(getStage(1));
    const statuses = getStageStatuses(readRecords(services));
    expect(statuses.slice(0, 3)).toEqual(["completed", "available", "locked"]);
  });

  test("marks the stage as newly completed", () => {
    const { actions, getState } = startSeededApp("answered-2");
    actions.completeStage(getStage(2));
    expect(getState().newlyCompletedStageNumber).toBe(2);
  });

  test("refuses a stage with an unanswered required activity", () => {
    const { actions } = startSeededApp("answered-1");
    actions.saveAnswer(shortText, " ");
    expect(actions.completeStage(getStage(1))).toBe(false);
  });

  test("changes nothing for a completed stage, even with a cleared answer", () => {
    const { actions, getState } = startSeededApp("stage-2");
    actions.saveAnswer(shortText, "");
    const state = getState();
    expect(actions.completeStage(getStage(1))).toBe(true);
    expect(getState()).toBe(state);
  });
});
