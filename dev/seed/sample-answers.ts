import { moveToGroup, RATINGS } from "../../src/domain/answers";
import type { Grouping } from "../../src/domain/answers";
import type { Option, Question } from "../../src/domain/content-schemas";
import type { AnswerValue } from "../../src/domain/records";

const RATING_PATTERN = [5, 4, 3, 2, 3, 4, 1, 3];

function pickItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`Cannot pick index ${index} from an empty list`);
  return item;
}

function groupOptions(
  options: Option[],
  getGroupId: (option: Option, index: number) => string,
): Grouping {
  return options.reduce<Grouping>(
    (grouping, option, index) => moveToGroup(grouping, option.id, getGroupId(option, index)),
    {},
  );
}

/** A complete answer. Each `variant` number stands for a different student. */
export function createSampleAnswer(question: Question, variant: number): AnswerValue {
  const pickIds = (options: Option[], indexes: number[]): string[] =>
    indexes.map((index) => pickItem(options, index + variant).id);
  switch (question.type) {
    case "shortText":
      return question.example;
    case "rating":
      return pickItem(RATINGS, variant + 3);
    case "singleChoice":
      return question.correctOptionId ?? pickItem(question.options, variant).id;
    case "multipleChoice":
      return pickIds(question.options, [0, 1, 3]);
    case "fallbackChoice":
      return "electrician";
    case "sort":
      return groupOptions(
        question.options,
        (option, index) => option.groupId ?? pickItem(question.groups, index + variant).id,
      );
    case "ratingList":
      return groupOptions(question.options, (_option, index) =>
        String(pickItem(RATING_PATTERN, index + variant * 7)),
      );
    case "selfVersusOthers":
      return {
        self: pickIds(question.options, [0, 2, 3, 5]),
        family: pickIds(question.options, [0, 2, 4]),
        friends: pickIds(question.options, [2, 4]),
        teachers: pickIds(question.options, [0, 2, 5]),
      };
  }
}
