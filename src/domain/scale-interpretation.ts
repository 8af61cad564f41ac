import { getTopTypes, MAX_SCORE } from "./scale";
import { TYPE_CODES } from "./vocabulary";
import type { Scores, TypeCode } from "./vocabulary";

export type ProfileShape = "clear" | "flat" | "allLike" | "allDislike";

export function getProfileShape(scores: Scores): ProfileShape {
  const values = TYPE_CODES.map((type) => scores[type]);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  if (highest === 0) return "allDislike";
  if (lowest === MAX_SCORE) return "allLike";
  return highest - lowest <= 1 ? "flat" : "clear";
}

/** The top types without those that scored 0, which only fill the code. */
export function getInterestTypes(scores: Scores): TypeCode[] {
  return getTopTypes(scores).filter((type) => scores[type] > 0);
}

export interface Tie {
  score: number;
  types: TypeCode[];
  /** The tied types that the fixed order left out of the code. */
  excludedTypes: TypeCode[];
}

/** The ties that involve an interest type, highest first. */
export function findTies(scores: Scores): Tie[] {
  const interestTypes = getInterestTypes(scores);
  return [...new Set(interestTypes.map((type) => scores[type]))]
    .map((score) => {
      const types = TYPE_CODES.filter((type) => scores[type] === score);
      return { score, types, excludedTypes: types.filter((type) => !interestTypes.includes(type)) };
    })
    .filter((tie) => tie.types.length > 1);
}
