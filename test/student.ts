import { listScaleActions } from "../dev/seed/student-actions";
import { getActivity } from "../src/content/stages";
import type { Question } from "../src/domain/content-schemas";
import type { AnswerValue } from "../src/domain/records";
import type { Services } from "../src/services/services";
import { createApp } from "../src/state/create-app";

// These functions change the stored records of a seed before the app opens.

export function storeAnswers(services: Services, answers: Record<string, AnswerValue>): void {
  const { actions } = createApp(services);
  for (const [activityId, value] of Object.entries(answers)) {
    if (!actions.saveAnswer(getActivity(activityId) as Question, value))
      throw new Error(`Cannot store ${JSON.stringify(value)} for activityId "${activityId}"`);
  }
}

/** Answers the first `itemCount` scale items. `scores` is in RIASEC order. */
export function storeAttempt(services: Services, scores: number[], itemCount = 60): void {
  const app = createApp(services);
  for (const runAction of listScaleActions(scores).slice(0, itemCount)) runAction(app);
}
