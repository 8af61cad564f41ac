import { EMPTY_RECORDS } from "../src/domain/records";
import { TYPE_CODES } from "../src/domain/vocabulary";

export const TIMESTAMP = "2027-01-10T09:00:00.000Z";

/** `values` are in RIASEC order. */
export function createScores(values: number[]) {
  return Object.fromEntries(TYPE_CODES.map((type, index) => [type, values[index]]));
}

export function createOccupation(id: string, overrides = {}) {
  return {
    id,
    name: "",
    jobTitles: [],
    searchTerms: [],
    description: "",
    tasks: [],
    studyField: "",
    interestScores: createScores([7, 5, 1, 1, 1, 1]),
    types: ["R", "I"],
    sector: "energy",
    environment: "field",
    level: "skilled",
    skills: [],
    ...overrides,
  };
}

export function createOptions(...ids: string[]) {
  return ids.map((id) => ({ id, label: id }));
}

export function createRecords(overrides = {}) {
  return { ...EMPTY_RECORDS, ...overrides };
}

export function createAnswers(valuesByActivityId: object) {
  return Object.entries(valuesByActivityId).map(([activityId, value]) => ({
    activityId,
    value,
    updatedAt: TIMESTAMP,
  }));
}

export function createOpenAttempt(id: string, responses = {}) {
  return { id, startedAt: TIMESTAMP, responses };
}

export function createFinishedAttempt(id: string, overrides = {}) {
  const scores = createScores([9, 7, 6, 4, 2, 3]);
  return { ...createOpenAttempt(id), finishedAt: TIMESTAMP, scores, topCode: "RIA", ...overrides };
}
