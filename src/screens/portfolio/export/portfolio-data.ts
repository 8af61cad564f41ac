import { ACTIVITY_IDS } from "../../../content/activity-ids";
import { getOccupation } from "../../../content/occupations";
import { activities, stages } from "../../../content/stages";
import { findAnswerValue } from "../../../domain/answers";
import type { Occupation } from "../../../domain/content-schemas";
import { findStrengths } from "../../../domain/findings";
import { getCompletedStages } from "../../../domain/progress";
import type { FinishedAttempt, Goal, Plan, Records } from "../../../domain/records";
import { isolateText } from "../../../i18n/bidi";
import { formatDate, toLocalDate } from "../../../i18n/dates";
import { formatFacts } from "../../../i18n/format";
import { isBlank } from "../../../i18n/normalize";
import {
  findMainPlan,
  findResult,
  getChosenOptions,
  getFavouriteOccupations,
  getSkillRatings,
  getTraitComparison,
} from "../../../state/selectors";
import { formatAnswer } from "../../shared/answer-text";
import { getStageHeadline } from "../../shared/headlines";
import { getLabels, GRADE_LABELS } from "../../shared/labels";

export interface LabeledText {
  label: string;
  text: string;
}

/** Everything that may leave the phone. The shared text and the report read nothing else. */
export interface PortfolioData {
  /** The name, if given, and the grade. */
  student: string;
  date: string;
  now: Date;
  path?: { occupation: Occupation; reason: string };
  result?: FinishedAttempt;
  goals: Goal[];
  /** Plans with steps, the main one first. */
  plans: Plan[];
  /** Newest first. */
  favourites: Occupation[];
  stageFindings: LabeledText[];
  traits: string[];
  skills: string[];
  values: string[];
  interviewQuestions: string[];
  /** Empty unless the student switched them on. */
  reflections: LabeledText[];
}

function collectReflections({ answers }: Records): LabeledText[] {
  return activities
    .filter((activity) => activity.type === "shortText")
    .flatMap((question) =>
      formatAnswer(question, findAnswerValue(answers, question.id)).map((text) => ({
        label: question.label,
        text,
      })),
    );
}

function formatStudent({ profile }: Records): string {
  if (!profile) return "";
  const grade = `الصف ${GRADE_LABELS[profile.grade]}`;
  return isBlank(profile.firstName) ? grade : formatFacts([isolateText(profile.firstName), grade]);
}

export function collectPortfolio(
  records: Records,
  { includeReflections, now }: { includeReflections: boolean; now: Date },
): PortfolioData {
  const { answers, pathChoice, goals } = records;
  const mainPlan = findMainPlan(records);
  const otherPlans = records.plans.filter((plan) => plan !== mainPlan && plan.steps.length > 0);
  return {
    student: formatStudent(records),
    date: formatDate(toLocalDate(now)),
    now,
    path: pathChoice
      ? {
          occupation: getOccupation(pathChoice.occupationId),
          reason: isolateText(pathChoice.reason),
        }
      : undefined,
    result: findResult(records),
    goals,
    plans: mainPlan ? [mainPlan, ...otherPlans] : [],
    favourites: getFavouriteOccupations(records).reverse(),
    stageFindings: getCompletedStages(stages, records).map(({ number, title }) => ({
      label: title,
      text: getStageHeadline(number, records),
    })),
    traits: getTraitComparison(answers).rows.map(({ trait }) => trait.label),
    skills: getLabels(findStrengths(getSkillRatings(answers))),
    values: getLabels(getChosenOptions(answers, ACTIVITY_IDS.values)),
    interviewQuestions: getLabels(getChosenOptions(answers, ACTIVITY_IDS.interviewQuestions)),
    reflections: includeReflections ? collectReflections(records) : [],
  };
}
