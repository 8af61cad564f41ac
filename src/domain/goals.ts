import * as v from "valibot";
import { toLocalDate } from "../i18n/dates";
import { isBlank } from "../i18n/normalize";
import { GoalFieldsSchema, LIMITS } from "./records";
import type { Goal, GoalFields } from "./records";

export const SMART_TEXT_PARTS = ["specific", "measurable", "achievable", "relevant"] as const;
export const SMART_PARTS = [...SMART_TEXT_PARTS, "timeBound"] as const;
export type SmartPart = (typeof SMART_PARTS)[number];

/** The editable fields of `goal`, or empty ones for a new goal. */
export function getGoalFields(goal: Partial<GoalFields> = {}): GoalFields {
  const {
    text = "",
    specific = "",
    measurable = "",
    achievable = "",
    relevant = "",
    targetDate = "",
  } = goal;
  return { text, specific, measurable, achievable, relevant, targetDate };
}

export function getUnmetParts(goal: GoalFields, now: Date): SmartPart[] {
  // yyyy-MM-dd strings sort chronologically, and an empty date sorts first.
  return SMART_PARTS.filter((part) =>
    part === "timeBound" ? goal.targetDate <= toLocalDate(now) : isBlank(goal[part]),
  );
}

/** Unmet SMART parts never prevent saving. */
export function isGoalValid(fields: GoalFields): boolean {
  return !isBlank(fields.text) && v.is(GoalFieldsSchema, fields);
}

export function canAddGoal(goals: readonly Goal[]): boolean {
  return goals.length < LIMITS.goalCount;
}
