import { createOccupation, createScores } from "../../test/builders";
import { getIds } from "../../test/content-checks";
import { computeCorrelation, rankOccupations } from "./matching";

const SEC_SCORES = createScores([3, 2, 1, 9, 8, 7]);

const createTypedOccupation = (types) => createOccupation(types, { types: types.split("") });
const createScoredOccupation = (id, values, types = ["R", "S"]) =>
  createOccupation(id, { types, interestScores: createScores(values) });
const getRankedIds = (occupations, scores = SEC_SCORES) =>
  getIds(rankOccupations(occupations, scores));

describe("computeCorrelation", () => {
  test.each([
    [[3, 5, 7, 9, 11, 13], 1],
    [[6, 5, 4, 3, 2, 1], -1],
    [[2, 1, 4, 3, 6, 5], 29 / 35],
    [[4, 4, 4, 4, 4, 4], 0],
  ])("of 1 to 6 with %j is %d", (values, expected) => {
    const ascending = createScores([1, 2, 3, 4, 5, 6]);
    expect(computeCorrelation(ascending, createScores(values))).toBeCloseTo(expected, 10);
  });
});

describe("rankOccupations", () => {
  test("omits an occupation that shares no type with the code", () => {
    expect(getRankedIds(["RIA", "RC"].map(createTypedOccupation))).toEqual(["RC"]);
  });

  test("ranks by the number of shared types, then by their positions in the code", () => {
    const occupations = ["CR", "EC", "RS", "CES", "ER", "CS", "ES"].map(createTypedOccupation);
    expect(getRankedIds(occupations)).toEqual(["CES", "ES", "CS", "EC", "RS", "ER", "CR"]);
  });

  test("ranks shared types above correlation", () => {
    const correlated = createScoredOccupation("a", [3, 2, 1, 7, 6, 5]);
    const twoShared = createScoredOccupation("b", [7, 7, 7, 1, 2, 2], ["E", "C"]);
    expect(getRankedIds([correlated, twoShared])).toEqual(["b", "a"]);
  });

  const tied = [
    createScoredOccupation("b", [5, 1, 1, 7, 3, 3]),
    createScoredOccupation("a", [7, 3, 3, 5, 1, 1]),
  ];

  test("breaks a tie by correlation", () => {
    expect(getRankedIds(tied)).toEqual(["b", "a"]);
  });

  test("breaks a tie by id when the six scores are equal", () => {
    expect(getRankedIds(tied, createScores([7, 7, 7, 7, 7, 7]))).toEqual(["a", "b"]);
  });

  test("breaks a tie in correlation by id", () => {
    // Scaling a profile changes its correlation only by floating-point error.
    const occupations = [4, 2, 6, 1, 5, 3].map((factor) =>
      createScoredOccupation(
        String(factor),
        [1.1, 1, 1, 1.13, 1.07, 1].map((value) => value * factor),
      ),
    );
    expect(getRankedIds(occupations)).toEqual(["1", "2", "3", "4", "5", "6"]);
  });
});
