import { formatList } from "../i18n/format";
import { isBlank } from "../i18n/normalize";
import type { EducationRoute, Occupation } from "./content-schemas";
import { LIMITS } from "./records";
import type { Plan, PlanStep } from "./records";
import { TERMS } from "./vocabulary";
import type { Grade, Term } from "./vocabulary";

export type StepFields = Pick<PlanStep, "text" | "term">;

export function isStepTextValid(text: string): boolean {
  return !isBlank(text) && text.length <= LIMITS.stepLength;
}

export function canAddStep(plan: Plan): boolean {
  return plan.steps.length < LIMITS.stepCount;
}

export function getTermSteps(plan: Plan, term: Term): PlanStep[] {
  return plan.steps.filter((step) => step.term === term);
}

export function countDoneSteps(steps: readonly PlanStep[]): number {
  return steps.filter((step) => step.done).length;
}

/** The first undone step of the nearest term. */
export function findNextStep(plan: Plan): PlanStep | undefined {
  return TERMS.flatMap((term) => getTermSteps(plan, term)).find((step) => !step.done);
}

export function findOccupationPlan(
  plans: readonly Plan[],
  occupationId: string | undefined,
): Plan | undefined {
  return plans.find((plan) => plan.occupationId === occupationId);
}

interface SuggestionContext {
  occupation: Occupation;
  route: EducationRoute;
  subjectLabels: string[];
  grade: Grade;
}

/** The route's steps for this grade that the plan does not have yet. */
export function suggestSteps(
  plan: Plan,
  { occupation, route, subjectLabels, grade }: SuggestionContext,
): StepFields[] {
  return route.planSteps
    .filter(({ grades }) => !grades || grades.includes(grade))
    .map(({ term, text }) => ({
      term,
      text: text
        .replaceAll("{occupation}", occupation.name)
        .replaceAll("{field}", occupation.studyField)
        .replaceAll("{subjects}", formatList(subjectLabels)),
    }))
    .filter(({ text }) => !plan.steps.some((step) => step.text === text));
}
