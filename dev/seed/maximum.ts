import { getOccupation, occupations } from "../../src/content/occupations";
import { activities } from "../../src/content/stages";
import { LIMITS } from "../../src/domain/records";
import { TERMS } from "../../src/domain/vocabulary";
import type { App } from "../../src/state/create-app";
import { createSampleGoal, listScaleActions, SAMPLE_OCCUPATION_ID } from "./student-actions";

const PLAN_COUNT = 10;
const RETAKE_SCORES = [
  [6, 6, 3, 8, 2, 4],
  [8, 8, 5, 4, 4, 2],
];

export function createLongText(length: number): string {
  return "أتعلم كل يوم شيئًا جديدًا وأستشير من أثق بهم ".repeat(length).slice(0, length);
}

/** Takes a completed portfolio to every limit. Plans and attempts have none, so they get many. */
export function fillToLimits(app: App, now: Date): void {
  const { actions, store } = app;
  const getRecords = () => store.getState().records;

  for (const activity of activities) {
    if (activity.type === "shortText")
      actions.saveAnswer(activity, createLongText(LIMITS.answerLength));
  }
  for (const runAction of RETAKE_SCORES.flatMap(listScaleActions)) runAction(app);

  const favouriteIds = getRecords().favourites.map(({ occupationId }) => occupationId);
  for (const { id } of occupations) if (!favouriteIds.includes(id)) actions.toggleFavourite(id);

  const text = createLongText(LIMITS.goalTextLength);
  const goal = {
    ...createSampleGoal(now),
    text,
    specific: text,
    measurable: text,
    achievable: text,
    relevant: text,
  };
  for (let index = 0; index < LIMITS.goalCount; index += 1)
    actions.saveGoal(goal, getRecords().goals[index]);

  for (const occupationId of [
    SAMPLE_OCCUPATION_ID,
    ...occupations.slice(0, PLAN_COUNT - 1).map(({ id }) => id),
  ]) {
    const planId = actions.ensurePlan(occupationId) ?? "";
    for (let index = 0; index < LIMITS.stepCount; index += 1) {
      actions.addStep(planId, {
        text: createLongText(LIMITS.stepLength),
        term: TERMS[index % TERMS.length] ?? "short",
      });
    }
  }
  actions.choosePath(getOccupation(SAMPLE_OCCUPATION_ID), createLongText(LIMITS.reasonLength));
}
