import {
  createFinishedAttempt,
  createOpenAttempt,
  createScores,
  TIMESTAMP,
} from "../../test/builders";
import {
  computeScores,
  findLatestResult,
  findResumeIndex,
  getTopCode,
  recordResponse,
} from "./scale";

const items = [
  { id: "r1", type: "R" },
  { id: "s1", type: "S" },
  { id: "s2", type: "S" },
];

const addResponse = (attempts, itemId, liked) =>
  recordResponse(attempts, items, { itemId, liked, timestamp: TIMESTAMP, newAttemptId: "new" });

test("a type's score is its number of likes", () => {
  const responses = { r1: false, s1: true, s2: true, unknown: true };
  expect(computeScores(items, responses)).toEqual(createScores([0, 0, 0, 2, 0, 0]));
});

test("the code lists the three highest types, highest first", () => {
  expect(getTopCode(createScores([1, 2, 8, 3, 7, 9]))).toBe("CAE");
});

test.each([
  [[10, 7, 7, 0, 0, 0], "RIA"],
  [[1, 1, 1, 8, 5, 8], "SCE"],
  [[0, 4, 0, 9, 4, 8], "SCI"],
  [[2, 2, 6, 6, 6, 6], "ASE"],
  [[0, 0, 0, 0, 0, 3], "CRI"],
  [[0, 0, 0, 0, 0, 0], "RIA"],
])("breaks the ties of %j in RIASEC order", (values, expected) => {
  expect(getTopCode(createScores(values))).toBe(expected);
});

test.each([
  [{}, 0],
  [{ r1: false }, 1],
  [{ r1: true, s2: true }, 1],
  [{ r1: true, s1: false, s2: false }, -1],
])("the responses %j resume at index %i", (responses, expected) => {
  expect(findResumeIndex(items, responses)).toBe(expected);
});

describe("the latest result", () => {
  test("is undefined while the first attempt is open", () => {
    expect(findLatestResult([createOpenAttempt("1")])).toBeUndefined();
  });

  test("stays the finished attempt while a retake is open", () => {
    expect(findLatestResult([createFinishedAttempt("1"), createOpenAttempt("2")]).id).toBe("1");
  });

  test("follows array order, not timestamps", () => {
    const backdated = createFinishedAttempt("2", { finishedAt: "1970-01-01T00:00:00.000Z" });
    expect(findLatestResult([createFinishedAttempt("1"), backdated]).id).toBe("2");
  });
});

describe("recordResponse", () => {
  test("opens an attempt when there is none", () => {
    expect(addResponse([], "r1", true)).toEqual([createOpenAttempt("new", { r1: true })]);
  });

  test("replaces an earlier response in the open attempt", () => {
    expect(addResponse([createOpenAttempt("1", { r1: true })], "r1", false)).toEqual([
      createOpenAttempt("1", { r1: false }),
    ]);
  });

  test("keeps the attempt open while an earlier item is unanswered", () => {
    const [attempt] = addResponse([createOpenAttempt("1", { r1: true })], "s2", true);
    expect(attempt).not.toHaveProperty("finishedAt");
  });

  test("finishes and scores the attempt once every item is answered", () => {
    expect(addResponse([createOpenAttempt("1", { r1: true, s1: true })], "s2", true)).toEqual([
      createFinishedAttempt("1", {
        responses: { r1: true, s1: true, s2: true },
        scores: createScores([1, 0, 0, 2, 0, 0]),
        topCode: "SRI",
      }),
    ]);
  });

  test("never changes a finished attempt", () => {
    expect(addResponse([createFinishedAttempt("1")], "r1", false)).toEqual([
      createFinishedAttempt("1"),
      createOpenAttempt("new", { r1: false }),
    ]);
  });
});
