import { SMART_TEXT_PARTS } from "../../domain/goals";
import type { GoalFields } from "../../domain/records";
import { isolateText } from "../../i18n/bidi";
import { formatDate } from "../../i18n/dates";
import { formatCommaList } from "../../i18n/format";
import { isBlank } from "../../i18n/normalize";

// Each opening ends with a colon, so that any phrasing of the student's can follow it.
const CLAUSE_OPENINGS = {
  text: "هدفي:",
  specific: "وبالتحديد:",
  measurable: "ومقياس نجاحي:",
  achievable: "وما يساعدني:",
  relevant: "وأهميته لمستقبلي:",
  targetDate: "وموعدي:",
};

const TRAILING_PUNCTUATION = /[.،,\s]/;

function trimClause(clause: string): string {
  let end = clause.length;
  while (TRAILING_PUNCTUATION.test(clause.charAt(end - 1))) end -= 1;
  return clause.slice(0, end).replace(/\s+/g, " ");
}

/** The filled parts of a goal as one sentence. */
export function formatGoalStatement(goal: GoalFields): string {
  const clauses = (["text", ...SMART_TEXT_PARTS] as const)
    .filter((part) => !isBlank(goal[part]))
    .map((part) => `${CLAUSE_OPENINGS[part]} ${isolateText(trimClause(goal[part]))}`);
  if (goal.targetDate) clauses.push(`${CLAUSE_OPENINGS.targetDate} ${formatDate(goal.targetDate)}`);
  return `${formatCommaList(clauses)}.`;
}
