import * as v from "valibot";
import { occupationIds } from "../content/occupations";
import { findActivity, stages } from "../content/stages";
import { sectors } from "../content/taxonomy";
import { isAnswerValid } from "../domain/answers";
import { isQuestion } from "../domain/progress";
import {
  AnswerSchema,
  DraftSchema,
  FavouriteSchema,
  GoalFieldsSchema,
  GoalSchema,
  PathChoiceSchema,
  PlanSchema,
  PlanStepSchema,
  ProfileSchema,
  ScaleAttemptSchema,
  StageProgressSchema,
} from "../domain/records";
import type { Records } from "../domain/records";

// These schemas add the references to bundled content, so that screens can rely on every id.

const OccupationId = v.pipe(
  v.string(),
  v.check((id) => occupationIds.has(id)),
);

const StoredProgress = v.object({
  ...StageProgressSchema.entries,
  stageNumber: v.picklist(stages.map((stage) => stage.number)),
});

const StoredAnswer = v.pipe(
  AnswerSchema,
  v.check(({ activityId, value }) => {
    const activity = findActivity(activityId);
    return (
      activity !== undefined &&
      isQuestion(activity) &&
      isAnswerValid(activity, value, occupationIds)
    );
  }),
);

const StoredFavourite = v.object({ ...FavouriteSchema.entries, occupationId: OccupationId });
const StoredPlan = v.object({ ...PlanSchema.entries, occupationId: OccupationId });

const StoredPathChoice = v.object({
  ...PathChoiceSchema.entries,
  sector: v.picklist(sectors.map((sector) => sector.id)),
  occupationId: OccupationId,
});

const StoredDraft = v.pipe(
  DraftSchema,
  v.check(({ fields }) => v.is(GoalFieldsSchema.entries.targetDate, fields.targetDate ?? "")),
);

function keepValidItems<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(v.unknown()),
    v.transform((items) =>
      items.flatMap((item) => {
        const result = v.safeParse(itemSchema, item);
        return result.success ? [result.output] : [];
      }),
    ),
  );
}

interface RecordSchemas<Value> {
  strict: v.GenericSchema<unknown, Value>;
  /** Extracts the valid parts of a value that `strict` rejects. */
  salvage: v.GenericSchema<unknown, Value>;
}

function createListSchemas<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): RecordSchemas<Item[]> {
  return { strict: v.array(itemSchema), salvage: keepValidItems(itemSchema) };
}

export const recordSchemas: { [Key in keyof Records]: RecordSchemas<Records[Key]> } = {
  profile: { strict: ProfileSchema, salvage: v.never() },
  stageProgress: createListSchemas(StoredProgress),
  answers: createListSchemas(StoredAnswer),
  scaleAttempts: createListSchemas(ScaleAttemptSchema),
  favourites: createListSchemas(StoredFavourite),
  goals: createListSchemas(GoalSchema),
  plans: {
    strict: v.array(StoredPlan),
    salvage: keepValidItems(
      v.object({ ...StoredPlan.entries, steps: keepValidItems(PlanStepSchema) }),
    ),
  },
  pathChoice: { strict: StoredPathChoice, salvage: v.never() },
  drafts: createListSchemas(StoredDraft),
};
