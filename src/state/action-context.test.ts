import { failWrites } from "../../test/memory-storage";
import { readRecords } from "../../test/services";
import { startSeededApp } from "../../test/start-app";
import { getOccupation } from "../content/occupations";
import { scaleItems } from "../content/scale";
import { getActivity, getStage } from "../content/stages";
import { SAVE_FAILED_TOAST } from "./action-context";

const DRAFT = { id: "path", fields: { reason: "سبب" } };

/** The arguments of every action that stores the student's input. */
const ARGUMENT_FACTORIES = {
  saveProfile: () => [{ firstName: "نور", grade: 10, textSize: "large" }],
  saveAnswer: () => [getActivity("stage-1-proud-moment"), "نص"],
  completeStage: () => [getStage(10)],
  startAttempt: () => [],
  answerScaleItem: () => [scaleItems[0].id, true],
  toggleFavourite: () => ["electrician"],
  saveGoal: ({ goals }) => [{ ...goals[0], text: "هدف" }, goals[0]],
  deleteGoal: ({ goals }) => [goals[0].id],
  restoreGoal: ({ goals }) => [{ ...goals[0], id: "deleted" }, 0],
  ensurePlan: () => ["nurse"],
  deletePlan: ({ plans }) => [plans[0].id],
  addStep: ({ plans }) => [plans[0].id, { text: "خطوة", term: "long" }],
  updateStep: ({ plans: [plan] }) => [plan.id, { ...plan.steps[0], done: true }],
  deleteStep: ({ plans: [plan] }) => [plan.id, plan.steps[0].id],
  restoreStep: ({ plans: [plan] }) => [plan.id, { ...plan.steps[0], id: "deleted" }, 0],
  choosePath: () => [getOccupation("nurse"), "سبب"],
  saveDraft: () => [{ ...DRAFT, id: "goal:new" }],
  deleteDraft: () => [DRAFT.id],
};

describe.each(Object.entries(ARGUMENT_FACTORIES))(
  "when %s fails to write",
  (name, getArguments) => {
    function failAction() {
      const app = startSeededApp("answered-10");
      app.actions.saveDraft(DRAFT);
      const state = app.getState();
      const runAction = () => app.actions[name](...getArguments(state.records));
      const restoreWrites = failWrites(app.services.storage);
      const result = runAction();
      restoreWrites();
      return { ...app, state, result, runAction };
    }

    test("it reports the failure and changes only the toast", () => {
      const { result, state, getState } = failAction();
      expect(result).toBeFalsy();
      expect(getState()).toEqual({ ...state, toast: SAVE_FAILED_TOAST });
    });

    test("a retry stores the change", () => {
      const { runAction, state, services, getRecords } = failAction();
      expect(runAction()).toBeTruthy();
      expect(getRecords()).not.toEqual(state.records);
      expect(readRecords(services)).toEqual(getRecords());
    });
  },
);

test("a successful write hides the failure toast", () => {
  const { actions, getState } = startSeededApp();
  actions.showToast(SAVE_FAILED_TOAST);
  actions.saveDraft(DRAFT);
  expect(getState().toast).toBeNull();
});

test("a successful write keeps any other toast", () => {
  const { actions, getState } = startSeededApp();
  const toast = { message: "حُذف الهدف", icon: "trash" };
  actions.showToast(toast);
  actions.saveDraft(DRAFT);
  expect(getState().toast).toBe(toast);
});
