import { isBlank } from "../i18n/normalize";
import { toggleItem } from "./collections";
import type { ActivityOf, Option, Question } from "./content-schemas";
import { LIMITS } from "./records";
import type { Answer, AnswerValue } from "./records";

export const RATINGS = [1, 2, 3, 4, 5] as const;
export const MAX_RATING = 5;
/** The lowest rating that counts as a strength, and the highest that counts as one to build. */
export const STRONG_RATING = 4;
export const WEAK_RATING = 2;

export const VIEWPOINTS = ["self", "family", "friends", "teachers"] as const;
export type Viewpoint = (typeof VIEWPOINTS)[number];
/** The «لا أعرف» option of the viewpoints other than "self". */
export const UNKNOWN_OPTION_ID = "unknown";

/** Option ids by group id. The groups are a sort's groups, the viewpoints, or the ratings. */
export type Grouping = Record<string, string[]>;

export function findAnswerValue(
  answers: readonly Answer[],
  activityId: string,
): AnswerValue | undefined {
  return answers.find((answer) => answer.activityId === activityId)?.value;
}

export function toText(value: AnswerValue | undefined): string {
  return typeof value === "string" ? value : "";
}

/** The chosen ids of a single or multiple choice. */
export function toIds(value: AnswerValue | undefined): string[] {
  if (typeof value === "string") return [value];
  return Array.isArray(value) ? value : [];
}

export function toGrouping(value: AnswerValue | undefined): Grouping {
  return typeof value === "object" && !Array.isArray(value) ? value : {};
}

export function selectOptions(options: readonly Option[], ids: readonly string[] = []): Option[] {
  return options.filter((option) => ids.includes(option.id));
}

export function findGroupId(grouping: Grouping, optionId: string): string | undefined {
  return Object.keys(grouping).find((groupId) => grouping[groupId]?.includes(optionId));
}

export function moveToGroup(grouping: Grouping, optionId: string, groupId: string): Grouping {
  const remainder: Grouping = Object.fromEntries(
    Object.entries(grouping).map(([id, optionIds]) => [
      id,
      optionIds.filter((other) => other !== optionId),
    ]),
  );
  return { ...remainder, [groupId]: [...(remainder[groupId] ?? []), optionId] };
}

export interface RatedOption extends Option {
  rating: number;
}

export function getRatedOptions(
  activity: ActivityOf<"ratingList">,
  value: AnswerValue | undefined,
): RatedOption[] {
  return activity.options.flatMap((option) => {
    const groupId = findGroupId(toGrouping(value), option.id);
    return groupId ? [{ ...option, rating: Number(groupId) }] : [];
  });
}

/** UNKNOWN_OPTION_ID and the traits exclude each other. */
export function toggleTrait(grouping: Grouping, viewpoint: Viewpoint, optionId: string): Grouping {
  const compatibleIds = (grouping[viewpoint] ?? []).filter(
    (id) => (id === UNKNOWN_OPTION_ID) === (optionId === UNKNOWN_OPTION_ID),
  );
  return { ...grouping, [viewpoint]: toggleItem(compatibleIds, optionId) };
}

export function findMissingViewpoint(grouping: Grouping): Viewpoint | undefined {
  return VIEWPOINTS.find((viewpoint) => (grouping[viewpoint] ?? []).length === 0);
}

export function isAnswerComplete(question: Question, value: AnswerValue | undefined): boolean {
  switch (question.type) {
    case "shortText":
      return !isBlank(toText(value));
    case "rating":
      return value !== undefined;
    case "singleChoice":
    case "multipleChoice":
    case "fallbackChoice":
      return toIds(value).length > 0;
    case "sort":
    case "ratingList":
      return question.options.every((option) => findGroupId(toGrouping(value), option.id));
    case "selfVersusOthers":
      return findMissingViewpoint(toGrouping(value)) === undefined;
  }
}

const getIds = (options: readonly Option[]): string[] => options.map((option) => option.id);

function isValidGrouping(
  value: AnswerValue,
  groupIds: readonly string[],
  optionIds: string[],
): boolean {
  return (
    value === toGrouping(value) &&
    Object.entries(value).every(
      ([groupId, ids]) => groupIds.includes(groupId) && ids.every((id) => optionIds.includes(id)),
    )
  );
}

/** Separate from isAnswerValid, so that lowering maxSelections does not discard stored answers. */
export function exceedsSelectionLimit(question: Question, value: AnswerValue): boolean {
  return (
    question.type === "multipleChoice" && toIds(value).length > (question.maxSelections ?? Infinity)
  );
}

/** Whether `value` has the shape, ids and length that `question` allows. It can be incomplete. */
export function isAnswerValid(
  question: Question,
  value: AnswerValue,
  occupationIds: ReadonlySet<string>,
): boolean {
  switch (question.type) {
    case "shortText":
      return typeof value === "string" && value.length <= LIMITS.answerLength;
    case "rating":
      return RATINGS.some((rating) => rating === value);
    case "singleChoice":
      return question.options.some((option) => option.id === value);
    case "multipleChoice":
      return Array.isArray(value) && selectOptions(question.options, value).length === value.length;
    case "fallbackChoice":
      return occupationIds.has(toText(value));
    case "sort":
      return isValidGrouping(value, getIds(question.groups), getIds(question.options));
    case "ratingList":
      return isValidGrouping(value, RATINGS.map(String), getIds(question.options));
    case "selfVersusOthers":
      return (
        isValidGrouping(value, VIEWPOINTS, [...getIds(question.options), UNKNOWN_OPTION_ID]) &&
        !toGrouping(value).self?.includes(UNKNOWN_OPTION_ID)
      );
  }
}
