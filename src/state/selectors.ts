import { ACTIVITY_IDS } from "../content/activity-ids";
import { getOccupation, occupations } from "../content/occupations";
import { getActivity, getActivityOfType } from "../content/stages";
import { selectFallbackAnchors } from "../domain/alternatives";
import {
  findAnswerValue,
  getRatedOptions,
  selectOptions,
  toGrouping,
  toIds,
} from "../domain/answers";
import type { RatedOption } from "../domain/answers";
import type { Occupation, Option } from "../domain/content-schemas";
import { compareTraits, rateGroups, splitEnjoyedAbilities } from "../domain/findings";
import type { Preferences } from "../domain/fit";
import { findOccupationPlan } from "../domain/plans";
import type { Answer, Draft, FinishedAttempt, Plan, Records } from "../domain/records";
import { findLatestResult } from "../domain/scale";
import { LEVELS } from "../domain/vocabulary";

// These functions join the student's records with the bundled content.

export function findResult(records: Records): FinishedAttempt | undefined {
  return findLatestResult(records.scaleAttempts);
}

export function findDraftFields(records: Records, draftId: string): Draft["fields"] | undefined {
  return records.drafts.find(({ id }) => id === draftId)?.fields;
}

export function getFavouriteOccupations(records: Records): Occupation[] {
  return records.favourites.map(({ occupationId }) => getOccupation(occupationId));
}

export function getFallbackAnchors(records: Records): Occupation[] {
  return selectFallbackAnchors(
    occupations,
    getFavouriteOccupations(records),
    findResult(records)?.scores,
  );
}

export function findPathPlan(records: Records): Plan | undefined {
  return findOccupationPlan(records.plans, records.pathChoice?.occupationId);
}

/** The plan of the chosen path if it has steps, or else the newest plan that has. */
export function findMainPlan(records: Records): Plan | undefined {
  const plans = records.plans.filter((plan) => plan.steps.length > 0);
  return findOccupationPlan(plans, records.pathChoice?.occupationId) ?? plans.at(-1);
}

export function getChosenOptions(answers: Answer[], activityId: string): Option[] {
  const activity = getActivity(activityId);
  return "options" in activity
    ? selectOptions(activity.options, toIds(findAnswerValue(answers, activityId)))
    : [];
}

export function findFallbackOccupation(answers: Answer[]): Occupation | undefined {
  return toIds(findAnswerValue(answers, ACTIVITY_IDS.fallback)).map(getOccupation)[0];
}

export function getRatings(answers: Answer[], activityId: string): RatedOption[] {
  return getRatedOptions(
    getActivityOfType(activityId, "ratingList"),
    findAnswerValue(answers, activityId),
  );
}

export function getTraitComparison(answers: Answer[]): ReturnType<typeof compareTraits> {
  const { id, options } = getActivityOfType(ACTIVITY_IDS.traits, "selfVersusOthers");
  return compareTraits(options, toGrouping(findAnswerValue(answers, id)));
}

export function getNeedRatings(answers: Answer[]): RatedOption[] {
  const { id, groups = [] } = getActivityOfType(ACTIVITY_IDS.needs, "ratingList");
  return rateGroups(groups, getRatings(answers, id));
}

export function getEnjoyedAbilities(answers: Answer[]): ReturnType<typeof splitEnjoyedAbilities> {
  const enjoyedIds = toIds(findAnswerValue(answers, ACTIVITY_IDS.enjoyed));
  return splitEnjoyedAbilities(getRatings(answers, ACTIVITY_IDS.abilities), enjoyedIds);
}

export function getSkillRatings(answers: Answer[]): RatedOption[] {
  const { abilities, taskSkills, peopleSkills } = ACTIVITY_IDS;
  return [abilities, taskSkills, peopleSkills].flatMap((activityId) =>
    getRatings(answers, activityId),
  );
}

export function getPreferences(answers: Answer[]): Preferences {
  return {
    skillRatings: Object.fromEntries(
      getSkillRatings(answers).map(({ id, rating }) => [id, rating]),
    ),
    environment: getChosenOptions(answers, ACTIVITY_IDS.environment)[0]?.id,
    level: LEVELS.find((level) => level === findAnswerValue(answers, ACTIVITY_IDS.level)),
  };
}
