import { getActivity } from "../src/content/stages";
import { findAnswerValue } from "../src/domain/answers";
import { renderApp } from "./render-app";
import { createTestServices, readRecords } from "./services";

/** Opens an activity with the earlier stages completed and its own stage unanswered. */
export function openActivity(activityId: string) {
  const activity = getActivity(activityId);
  const services = createTestServices(`stage-${activity.stageNumber}`);
  const url = `/activities/${activityId}`;
  const app = renderApp(services, url);
  const readAnswer = () => findAnswerValue(readRecords(services).answers, activityId);
  return { activity, services, url, app, readAnswer };
}
