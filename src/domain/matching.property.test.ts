import fc from "fast-check";
import { createScores } from "../../test/builders";
import { getIds } from "../../test/content-checks";
import { occupations } from "../content/occupations";
import { scaleItems } from "../content/scale";
import { rankOccupations } from "./matching";
import { computeScores, getTopCode } from "./scale";

const TYPES = ["R", "I", "A", "S", "E", "C"];
const SETTINGS = { seed: 20_270_110, numRuns: 150 };

const createScoresArbitrary = (score) =>
  fc.array(score, { minLength: 6, maxLength: 6 }).map(createScores);
// The second arbitrary makes ties and flat profiles frequent.
const scoresArbitrary = fc.oneof(
  createScoresArbitrary(fc.integer({ min: 0, max: 10 })),
  createScoresArbitrary(fc.constantFrom(0, 5)),
);

function getReferenceCode(scores) {
  let code = "";
  for (let score = 10; score >= 0; score -= 1) {
    for (const type of TYPES) if (scores[type] === score) code += type;
  }
  return code.slice(0, 3);
}

/** Uses integer sums, so that equal correlations are not separated by rounding. */
function getReferenceCorrelation(scores, interestScores) {
  const x = TYPES.map((type) => scores[type]);
  const y = TYPES.map((type) => Math.round(interestScores[type] * 100));
  const sumValues = (values) => values.reduce((total, value) => total + value, 0);
  const getCovariance = (first, second) =>
    6 * sumValues(first.map((value, index) => value * second[index])) -
    sumValues(first) * sumValues(second);
  const varianceProduct = getCovariance(x, x) * getCovariance(y, y);
  return varianceProduct === 0 ? 0 : getCovariance(x, y) / Math.sqrt(varianceProduct);
}

function getReferenceRanking(scores) {
  const code = getReferenceCode(scores);
  return occupations
    .map(({ id, types, interestScores }) => ({
      id,
      positions: [0, 1, 2].filter((index) => types.includes(code[index])).join(""),
      correlation: getReferenceCorrelation(scores, interestScores),
    }))
    .filter(({ positions }) => positions !== "")
    .sort(
      (first, second) =>
        second.positions.length - first.positions.length ||
        Number(first.positions) - Number(second.positions) ||
        second.correlation - first.correlation ||
        (first.id < second.id ? -1 : 1),
    );
}

test("scores agree with a count of the likes", () => {
  fc.assert(
    fc.property(fc.subarray([...scaleItems]), (likedItems) => {
      const responses = Object.fromEntries(
        scaleItems.map((item) => [item.id, likedItems.includes(item)]),
      );
      const counts = TYPES.map((type) => likedItems.filter((item) => item.type === type).length);
      expect(computeScores(scaleItems, responses)).toEqual(createScores(counts));
    }),
    SETTINGS,
  );
});

test("the top code agrees with the reference", () => {
  fc.assert(
    fc.property(scoresArbitrary, (scores) => getTopCode(scores) === getReferenceCode(scores)),
    SETTINGS,
  );
});

test("the ranking of the catalog agrees with the reference", () => {
  fc.assert(
    fc.property(scoresArbitrary, (scores) => {
      const expectedIds = getIds(getReferenceRanking(scores));
      expect(getIds(rankOccupations(occupations, scores))).toEqual(expectedIds);
    }),
    SETTINGS,
  );
});
