import { getOccupation } from "../../content/occupations";
import {
  findGroupId,
  MAX_RATING,
  RATINGS,
  selectOptions,
  toGrouping,
  toIds,
  toText,
  VIEWPOINTS,
} from "../../domain/answers";
import type { Grouping } from "../../domain/answers";
import type { ActivityOf, Option, Question } from "../../domain/content-schemas";
import type { AnswerValue } from "../../domain/records";
import { isolateText } from "../../i18n/bidi";
import { formatCommaList, formatFraction } from "../../i18n/format";
import { isBlank } from "../../i18n/normalize";
import { getLabels, UNKNOWN_OPTION, VIEWPOINT_LABELS } from "./labels";

const text = {
  sortScore: (fraction: string): string => `وضعت ${fraction} في المكان الأنسب`,
  bestAnswer: (label: string): string => `الإجابة الأنسب: ${label}`,
};

const joinLabels = (options: Option[]): string => formatCommaList(getLabels(options));

const RATING_GROUPS = RATINGS.map((rating) => ({
  id: String(rating),
  label: formatFraction(rating, MAX_RATING),
})).reverse();

const VIEWPOINT_GROUPS = VIEWPOINTS.map((id) => ({ id, label: VIEWPOINT_LABELS[id] }));

function formatGroups(groups: Option[], options: Option[], grouping: Grouping): string[] {
  return groups.flatMap((group) => {
    const members = selectOptions(options, grouping[group.id]);
    return members.length > 0 ? [`${group.label}: ${joinLabels(members)}`] : [];
  });
}

function formatSort({ options, groups }: ActivityOf<"sort">, grouping: Grouping): string[] {
  const hasCorrectGroups = options.some((option) => option.groupId);
  if (!hasCorrectGroups) return formatGroups(groups, options, grouping);
  const correct = options.filter((option) => findGroupId(grouping, option.id) === option.groupId);
  return [text.sortScore(formatFraction(correct.length, options.length))];
}

/** An answer as lines of plain text. Empty when there is no answer. */
export function formatAnswer(question: Question, value: AnswerValue | undefined): string[] {
  if (value === undefined) return [];
  switch (question.type) {
    case "shortText":
      return isBlank(toText(value)) ? [] : [isolateText(toText(value))];
    case "rating":
      return [formatFraction(Number(value), MAX_RATING)];
    case "singleChoice": {
      const missed = question.options.filter(
        ({ id }) => id === question.correctOptionId && id !== value,
      );
      return [
        ...getLabels(selectOptions(question.options, toIds(value))),
        ...getLabels(missed).map(text.bestAnswer),
      ];
    }
    case "multipleChoice":
      return getLabels(selectOptions(question.options, toIds(value)));
    case "fallbackChoice":
      return [getOccupation(toText(value)).name];
    case "sort":
      return formatSort(question, toGrouping(value));
    case "ratingList":
      return formatGroups(RATING_GROUPS, question.options, toGrouping(value));
    case "selfVersusOthers":
      return formatGroups(
        VIEWPOINT_GROUPS,
        [...question.options, UNKNOWN_OPTION],
        toGrouping(value),
      );
  }
}
