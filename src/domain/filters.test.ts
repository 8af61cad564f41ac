import { createOccupation, createScores } from "../../test/builders";
import { getIds } from "../../test/content-checks";
import { findOccupations, sortByPreference } from "./filters";

const occupations = [
  ["welder", "لحام", "crafts", "professional", "workshop", "RI"],
  ["vet", "طبيب بيطري", "health", "specialist", "field", "RC"],
  ["nurse", "ممرض", "health", "technical", "public", "SE"],
  ["doctor", "طبيب", "health", "specialist", "public", "IC"],
  ["seller", "بائع", "business", "unskilled", "public", "EC"],
].map(([id, name, sector, level, environment, types]) =>
  createOccupation(id, { name, sector, level, environment, types: types.split("") }),
);
const [welder, , nurse] = occupations;
const scores = createScores([0, 0, 0, 9, 8, 7]);

describe("findOccupations", () => {
  test.each([
    [{}, ["welder", "vet", "nurse", "doctor", "seller"]],
    [{ query: " \u200F" }, ["welder", "vet", "nurse", "doctor", "seller"]],
    [{ sector: "health" }, ["vet", "nurse", "doctor"]],
    [{ level: "technical" }, ["nurse"]],
    [{ maxLevel: "professional" }, ["welder", "seller"]],
    [{ environment: "public" }, ["nurse", "doctor", "seller"]],
    [{ type: "I" }, ["welder", "doctor"]],
    [{ ids: ["seller", "vet"] }, ["vet", "seller"]],
    [{ ids: [] }, []],
    [{ sector: "health", environment: "public", type: "C" }, ["doctor"]],
    [{ query: "طبيب", environment: "field" }, ["vet"]],
  ])("the criteria %j keep %j", (criteria, expected) => {
    expect(getIds(findOccupations(occupations, criteria))).toEqual(expected);
  });

  test("scores keep the matches, ranked by fit", () => {
    const expected = ["nurse", "seller", "doctor", "vet"];
    expect(getIds(findOccupations(occupations, { scores }))).toEqual(expected);
  });

  test("a maximum level narrows the ranked matches", () => {
    const criteria = { scores, maxLevel: "technical" };
    expect(getIds(findOccupations(occupations, criteria))).toEqual(["nurse", "seller"]);
  });

  test("a query ranks the matches by relevance instead of fit", () => {
    const criteria = { query: "طبيب", scores: createScores([9, 0, 0, 0, 7, 8]) };
    expect(getIds(findOccupations(occupations, criteria))).toEqual(["doctor", "vet"]);
  });
});

describe("sortByPreference", () => {
  test("lists the newest favourites, then the matches, then the rest", () => {
    const favourites = [occupations[1], occupations[3]];
    const expected = ["doctor", "vet", "nurse", "seller", "welder"];
    expect(getIds(sortByPreference(occupations, favourites, scores))).toEqual(expected);
  });

  test("omits a favourite that is not in the list", () => {
    expect(sortByPreference([welder], [nurse], scores)).toEqual([welder]);
  });

  test("keeps the order without favourites or scores", () => {
    expect(sortByPreference(occupations, [], undefined)).toEqual(occupations);
  });
});
