import { findDuplicates, findSchemaIssues, getIds } from "../../test/content-checks";
import { StageFileSchema } from "../domain/content-schemas";
import type { Activity, ActivityOf, Option } from "../domain/content-schemas";
import { isQuestion } from "../domain/progress";
import { ACTIVITY_IDS, SCALE_STAGE_NUMBER } from "./activity-ids";
import { occupationIds } from "./occupations";
import { activities, getActivity, getActivityOfType, stageFiles, stages } from "./stages";
import taxonomy from "./taxonomy.json";

const stagesWithoutScale = stages.filter(({ number }) => number !== SCALE_STAGE_NUMBER);

function selectActivities<Type extends Activity["type"]>(type: Type): ActivityOf<Type>[] {
  return activities.filter((activity): activity is ActivityOf<Type> => activity.type === type);
}

function getOptions(activity: Activity): Option[] {
  return "options" in activity ? activity.options : [];
}

function getGroups(activity: Activity): Option[] {
  return ("groups" in activity ? activity.groups : undefined) ?? [];
}

/** The matching options, each as "activityId/optionId". */
function findOptionPaths(
  candidates: readonly Activity[],
  predicate: (option: Option, activity: Activity) => boolean,
): string[] {
  return candidates.flatMap((activity) =>
    getOptions(activity)
      .filter((option) => predicate(option, activity))
      .map((option) => `${activity.id}/${option.id}`),
  );
}

describe("structure", () => {
  test("every stage satisfies the schema", () => {
    expect(findSchemaIssues(StageFileSchema, stageFiles)).toEqual([]);
  });

  test("stages are numbered 1 to 10 in order", () => {
    expect(stages.map(({ number }) => number)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  test("every stage except the scale stage has 7 to 10 activities", () => {
    const violations = stagesWithoutScale.filter(
      (stage) => stage.activities.length < 7 || stage.activities.length > 10,
    );
    expect(violations.map(({ number }) => number)).toEqual([]);
  });

  test("every stage except the scale stage has at least three activity types", () => {
    const violations = stagesWithoutScale.filter(
      (stage) => new Set(stage.activities.map(({ type }) => type)).size < 3,
    );
    expect(violations.map(({ number }) => number)).toEqual([]);
  });

  test("every stage has a required activity", () => {
    const violations = stages.filter((stage) => !stage.activities.some(({ required }) => required));
    expect(violations.map(({ number }) => number)).toEqual([]);
  });

  test("no stage requires more than two free-text answers", () => {
    const violations = stages.filter(
      (stage) =>
        stage.activities.filter(({ type, required }) => type === "shortText" && required).length >
        2,
    );
    expect(violations.map(({ number }) => number)).toEqual([]);
  });

  test("stage 1 opens with a question", () => {
    expect(["reading", "task"]).not.toContain(activities[0]?.type);
  });

  test("the scale, goal, plan and path tasks are required in stages 4, 8, 9 and 10", () => {
    const requiredTasks = selectActivities("task").filter(({ required }) => required);
    expect(requiredTasks.map(({ stageNumber, tool }) => [stageNumber, tool])).toEqual([
      [SCALE_STAGE_NUMBER, "scale"],
      [8, "goal"],
      [9, "plan"],
      [10, "path"],
    ]);
  });

  test("the stages include at least six role-model stories", () => {
    expect(
      selectActivities("reading").filter(({ isStory }) => isStory).length,
    ).toBeGreaterThanOrEqual(6);
  });

  test("no reading card exceeds 70 words", () => {
    const violations = selectActivities("reading").filter(({ body, points = [], example = "" }) => {
      const cardText = [body, ...points.flatMap(({ title, text }) => [title, text]), example].join(
        " ",
      );
      return cardText.trim().split(" ").length > 70;
    });
    expect(getIds(violations)).toEqual([]);
  });
});

describe("ids", () => {
  test("activity ids are unique", () => {
    expect(findDuplicates(getIds(activities))).toEqual([]);
  });

  test("option ids are unique within an activity", () => {
    expect(findDuplicates(findOptionPaths(activities, () => true))).toEqual([]);
  });

  test("group ids are unique within an activity", () => {
    const groupPaths = activities.flatMap((activity) =>
      getGroups(activity).map((group) => `${activity.id}/${group.id}`),
    );
    expect(findDuplicates(groupPaths)).toEqual([]);
  });

  test("every id in ACTIVITY_IDS is an activity", () => {
    expect(getIds(activities)).toEqual(expect.arrayContaining(Object.values(ACTIVITY_IDS)));
  });

  test("recallIds refer to earlier questions", () => {
    const violations = activities.filter(({ recallIds = [] }, index) => {
      const earlierQuestions = activities.slice(0, index).filter(isQuestion);
      return recallIds.some((id) => !getIds(earlierQuestions).includes(id));
    });
    expect(getIds(violations)).toEqual([]);
  });

  test("correctOptionId is one of the activity's options", () => {
    const violations = selectActivities("singleChoice").filter(
      ({ correctOptionId, options }) =>
        correctOptionId && !getIds(options).includes(correctOptionId),
    );
    expect(getIds(violations)).toEqual([]);
  });

  test("groupId is one of the activity's groups", () => {
    const violations = findOptionPaths(
      activities,
      ({ groupId }, activity) =>
        groupId !== undefined && !getIds(getGroups(activity)).includes(groupId),
    );
    expect(violations).toEqual([]);
  });

  test("an activity sets groupId on all of its options or on none", () => {
    const violations = findOptionPaths(
      activities,
      (option, activity) => !option.groupId && getOptions(activity).some(({ groupId }) => groupId),
    );
    expect(violations).toEqual([]);
  });

  test("occupationId is in the catalog", () => {
    const violations = selectActivities("singleChoice").filter(
      ({ occupationId }) => occupationId && !occupationIds.has(occupationId),
    );
    expect(getIds(violations)).toEqual([]);
  });
});

describe("options that refer to the taxonomy", () => {
  const getOptionIds = (activityId: string): string[] =>
    getIds(getOptions(getActivity(activityId)));

  test("the skill ratings cover each skill exactly once", () => {
    const ratedIds = [
      ACTIVITY_IDS.abilities,
      ACTIVITY_IDS.taskSkills,
      ACTIVITY_IDS.peopleSkills,
    ].flatMap((activityId) => getIds(getActivityOfType(activityId, "ratingList").options));
    expect(ratedIds.sort()).toEqual(getIds(taxonomy.skills).sort());
  });

  test("each enjoyed activity has an ability with the same id", () => {
    expect(getOptionIds(ACTIVITY_IDS.enjoyed)).toEqual(getOptionIds(ACTIVITY_IDS.abilities));
  });

  test("the environment options are the environments", () => {
    expect(getOptionIds(ACTIVITY_IDS.environment)).toEqual(getIds(taxonomy.environments));
  });

  test('the level options are the levels and "undecided"', () => {
    expect(getOptionIds(ACTIVITY_IDS.level)).toEqual([...getIds(taxonomy.levels), "undecided"]);
  });
});

describe("feedback", () => {
  test("every option of a knowledge question has feedback", () => {
    const knowledgeQuestions = selectActivities("singleChoice").filter(
      ({ correctOptionId }) => correctOptionId,
    );
    expect(findOptionPaths(knowledgeQuestions, ({ feedback }) => !feedback)).toEqual([]);
  });

  test("every sort option with a correct group has feedback", () => {
    const violations = findOptionPaths(
      selectActivities("sort"),
      ({ groupId, feedback }) => groupId !== undefined && !feedback,
    );
    expect(violations).toEqual([]);
  });
});
