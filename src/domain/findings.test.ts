import { createOccupation, createOptions } from "../../test/builders";
import { getIds } from "../../test/content-checks";
import {
  compareTraits,
  findSkillsToBuild,
  findStrengths,
  findTopRated,
  rankSectorsBySkills,
  rateGroups,
  splitEnjoyedAbilities,
} from "./findings";

const createRatedOptions = (ratings) =>
  Object.entries(ratings).map(([id, rating]) => ({ id, rating }));

describe("compareTraits", () => {
  const traits = createOptions("unchosen", "self", "others", "pair", "all");
  const comparison = compareTraits(traits, {
    self: ["self", "pair", "all"],
    family: ["others", "all"],
    friends: ["pair", "all"],
    teachers: ["all"],
  });

  test.each([
    ["rows", "the chosen traits, most widely seen first", ["all", "pair", "self", "others"]],
    ["unanimous", "the traits of all four viewpoints", ["all"]],
    ["shared", "the student's traits that another group sees", ["all", "pair"]],
    ["onlyOthers", "the traits that the student did not choose", ["others"]],
  ])("%s holds %s", (key, _name, expected) => {
    expect(comparison[key].map(({ trait }) => trait.id)).toEqual(expected);
  });

  test("a row lists the viewpoints that chose its trait", () => {
    expect(comparison.rows[1].viewpoints).toEqual(["self", "friends"]);
  });

  test("an unknown viewpoint is neither a row nor an agreement", () => {
    const grouping = { self: ["all"], family: ["all"], friends: ["all"], teachers: ["unknown"] };
    expect(compareTraits(traits, grouping)).toMatchObject({
      rows: [{ trait: { id: "all" } }],
      unanimous: [],
    });
  });
});

describe("ratings", () => {
  const skills = createRatedOptions({ a: 4, b: 1, c: 5, d: 3, e: 2 });

  test("each group with rated options gets their mean", () => {
    const options = [5, 2].map((rating) => ({ groupId: "x", rating }));
    expect(rateGroups(createOptions("x", "y"), options)).toMatchObject([{ id: "x", rating: 3.5 }]);
  });

  test.each([
    [{ a: 2, b: 3 }, ["b"]],
    [{ a: 5, b: 3, c: 5 }, ["a", "c"]],
    [{ a: 5, b: 5 }, []],
    [{}, []],
  ])("the options that stand out in %j are %j", (ratings, expected) => {
    expect(getIds(findTopRated(createRatedOptions(ratings)))).toEqual(expected);
  });

  test("strengths are rated 4 or 5, highest first", () => {
    expect(getIds(findStrengths(skills))).toEqual(["c", "a"]);
  });

  test("skills to build are rated 1 or 2", () => {
    expect(getIds(findSkillsToBuild(skills))).toEqual(["b", "e"]);
  });

  test("enjoyed abilities split into strong and developing", () => {
    const { strong, developing } = splitEnjoyedAbilities(skills, ["a", "b", "d"]);
    expect([getIds(strong), getIds(developing)]).toEqual([["a"], ["b", "d"]]);
  });
});

describe("rankSectorsBySkills", () => {
  const occupations = [
    ["large", ["math"]],
    ["large", ["repair", "writing"]],
    ["large", ["repair"]],
    ["small", ["math", "repair"]],
    ["unrelated", ["writing"]],
  ].map(([sector, skills]) => createOccupation("a", { sector, skills }));
  const usages = rankSectorsBySkills(occupations, ["math", "repair"]);

  test("ranks the sectors that use the skills by uses per occupation", () => {
    expect(usages).toMatchObject([
      { sector: "small", usesPerOccupation: 2 },
      { sector: "large", usesPerOccupation: 1 },
    ]);
  });

  test("lists a sector's most used skill first", () => {
    expect(usages[1].skillIds).toEqual(["repair", "math"]);
  });

  test("returns no sector without skills", () => {
    expect(rankSectorsBySkills(occupations, [])).toEqual([]);
  });
});
