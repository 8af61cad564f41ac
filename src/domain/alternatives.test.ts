import { createOccupation, createScores } from "../../test/builders";
import { getIds } from "../../test/content-checks";
import { findShorterAlternative, selectFallbackAnchors } from "./alternatives";

describe("findShorterAlternative", () => {
  const createTrainedOccupation = (level, years) =>
    createOccupation(`${level} ${years}`, { level, years });
  const findShorterId = (...alternatives) =>
    findShorterAlternative(
      createTrainedOccupation("technical", 6),
      alternatives,
      ({ years }) => years,
    )?.id;

  test("accepts a saving of exactly one year", () => {
    expect(findShorterId(createTrainedOccupation("technical", 5))).toBe("technical 5");
  });

  test("ignores a saving of less than one year", () => {
    expect(findShorterId(createTrainedOccupation("skilled", 5.5))).toBeUndefined();
  });

  test("prefers a lower level to a shorter route of the same level", () => {
    expect(
      findShorterId(createTrainedOccupation("technical", 2), createTrainedOccupation("skilled", 3)),
    ).toBe("skilled 3");
  });

  test("otherwise keeps the order of the alternatives", () => {
    expect(
      findShorterId(createTrainedOccupation("skilled", 3), createTrainedOccupation("unskilled", 0)),
    ).toBe("skilled 3");
  });
});

describe("selectFallbackAnchors", () => {
  const occupations = ["R", "C", "E", "S"].map((id) => createOccupation(id, { types: [id] }));
  const scores = createScores([0, 0, 0, 9, 8, 7]);

  test.each([
    ["the two newest favourites", occupations.slice(0, 3), scores, ["E", "C"]],
    ["a single favourite alone", occupations.slice(0, 1), scores, ["R"]],
    ["the two best matches without favourites", [], scores, ["S", "E"]],
    ["the first two occupations without favourites or scores", [], undefined, ["R", "C"]],
  ])("selects %s", (_name, favourites, studentScores, expected) => {
    expect(getIds(selectFallbackAnchors(occupations, favourites, studentScores))).toEqual(expected);
  });
});
