import { sortByScore, upsertItem } from "./collections";
import type { ScaleItem } from "./content-schemas";
import type { FinishedAttempt, ScaleAttempt } from "./records";
import { TYPE_CODES } from "./vocabulary";
import type { Scores, TypeCode } from "./vocabulary";

export const MAX_SCORE = 10;
const CODE_LENGTH = 3;

type Responses = ScaleAttempt["responses"];

export function computeScores(items: readonly ScaleItem[], responses: Responses): Scores {
  const scores: Scores = { R: 0, I: 0, A: 0, S: 0, E: 0, C: 0 };
  for (const item of items) {
    if (responses[item.id]) scores[item.type] += 1;
  }
  return scores;
}

/** The three highest types. Ties keep the RIASEC order. */
export function getTopTypes(scores: Scores): TypeCode[] {
  return sortByScore(TYPE_CODES, (type) => scores[type]).slice(0, CODE_LENGTH);
}

export function getTopCode(scores: Scores): string {
  return getTopTypes(scores).join("");
}

export function isFinished(attempt: ScaleAttempt): attempt is FinishedAttempt {
  return "finishedAt" in attempt;
}

/** "Latest" is array order, because a phone's clock can be wrong. */
export function findLatestResult(attempts: readonly ScaleAttempt[]): FinishedAttempt | undefined {
  return attempts.filter(isFinished).at(-1);
}

export function findOpenAttempt(attempts: readonly ScaleAttempt[]): ScaleAttempt | undefined {
  return attempts.find((attempt) => !isFinished(attempt));
}

/** The index of the first unanswered item, or -1 when every item is answered. */
export function findResumeIndex(items: readonly ScaleItem[], responses: Responses): number {
  return items.findIndex((item) => responses[item.id] === undefined);
}

interface ScaleResponse {
  itemId: string;
  liked: boolean;
  timestamp: string;
  /** Used when no attempt is open. */
  newAttemptId: string;
}

/** Adds a response to the open attempt, which finishes once every item is answered. */
export function recordResponse(
  attempts: readonly ScaleAttempt[],
  items: readonly ScaleItem[],
  { itemId, liked, timestamp, newAttemptId }: ScaleResponse,
): ScaleAttempt[] {
  const open = findOpenAttempt(attempts) ?? {
    id: newAttemptId,
    startedAt: timestamp,
    responses: {},
  };
  const attempt = { ...open, responses: { ...open.responses, [itemId]: liked } };
  if (findResumeIndex(items, attempt.responses) !== -1) return upsertItem(attempts, attempt, "id");
  const scores = computeScores(items, attempt.responses);
  const finished = { ...attempt, finishedAt: timestamp, scores, topCode: getTopCode(scores) };
  return upsertItem<ScaleAttempt>(attempts, finished, "id");
}
