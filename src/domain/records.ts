import { parseISO } from "date-fns/parseISO";
import * as v from "valibot";
import { GRADES, TERMS, TYPE_CODES } from "./vocabulary";

/** Text limits count UTF-16 units. */
export const LIMITS = {
  nameLength: 30,
  answerLength: 500,
  goalTextLength: 200,
  stepLength: 150,
  reasonLength: 300,
  goalCount: 5,
  stepCount: 20,
  comparisonCount: 3,
} as const;

const createTextSchema = (maxLength: number): v.GenericSchema<string> =>
  v.pipe(v.string(), v.maxLength(maxLength));

const Timestamp = v.pipe(v.string(), v.isoTimestamp());
// isoDate alone accepts days that do not exist, such as 30 February.
const LocalDate = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((text) => !Number.isNaN(parseISO(text).getTime())),
);
const Count = v.pipe(v.number(), v.integer(), v.minValue(0));
const GoalText = createTextSchema(LIMITS.goalTextLength);
const identity = { id: v.string(), createdAt: Timestamp, updatedAt: Timestamp };

export const ProfileSchema = v.object({
  ...identity,
  firstName: createTextSchema(LIMITS.nameLength),
  grade: v.picklist(GRADES),
  textSize: v.picklist(["normal", "large"]),
  /** First-time stage completions since the last interstitial. */
  adsShownSinceInterstitial: Count,
});

/** Holds facts only. getStageStatus derives the status from them. */
export const StageProgressSchema = v.object({
  stageNumber: Count,
  /** The furthest activity that the student has passed. */
  lastActivityId: v.optional(v.string()),
  completedAt: v.optional(Timestamp),
});

export const AnswerSchema = v.object({
  activityId: v.string(),
  value: v.union([
    createTextSchema(LIMITS.answerLength),
    v.number(),
    v.array(v.string()),
    v.record(v.string(), v.array(v.string())),
  ]),
  updatedAt: Timestamp,
});

const attemptEntries = {
  id: v.string(),
  startedAt: Timestamp,
  responses: v.record(v.string(), v.boolean()),
};
const FinishedAttemptSchema = v.object({
  ...attemptEntries,
  finishedAt: Timestamp,
  scores: v.object(v.entriesFromList(TYPE_CODES, v.pipe(Count, v.maxValue(10)))),
  topCode: v.pipe(v.string(), v.regex(/^[RIASEC]{3}$/)),
});
export const ScaleAttemptSchema = v.union([FinishedAttemptSchema, v.strictObject(attemptEntries)]);

export const FavouriteSchema = v.object({ occupationId: v.string(), createdAt: Timestamp });

export const GoalFieldsSchema = v.object({
  text: GoalText,
  specific: GoalText,
  measurable: GoalText,
  achievable: GoalText,
  relevant: GoalText,
  /** A local yyyy-MM-dd date, or empty. */
  targetDate: v.union([v.literal(""), LocalDate]),
});
export const GoalSchema = v.object({ ...identity, ...GoalFieldsSchema.entries });

export const PlanStepSchema = v.object({
  id: v.string(),
  text: createTextSchema(LIMITS.stepLength),
  term: v.picklist(TERMS),
  done: v.boolean(),
});
export const PlanSchema = v.object({
  ...identity,
  occupationId: v.string(),
  steps: v.array(PlanStepSchema),
});

export const PathChoiceSchema = v.object({
  sector: v.string(),
  occupationId: v.string(),
  reason: createTextSchema(LIMITS.reasonLength),
  chosenAt: Timestamp,
});

/** The unsaved fields of a form. They have no length limit, so that over-limit text survives. */
export const DraftSchema = v.object({ id: v.string(), fields: v.record(v.string(), v.string()) });

export type Profile = v.InferOutput<typeof ProfileSchema>;
export type StageProgress = v.InferOutput<typeof StageProgressSchema>;
export type Answer = v.InferOutput<typeof AnswerSchema>;
export type AnswerValue = Answer["value"];
export type ScaleAttempt = v.InferOutput<typeof ScaleAttemptSchema>;
export type FinishedAttempt = v.InferOutput<typeof FinishedAttemptSchema>;
type Favourite = v.InferOutput<typeof FavouriteSchema>;
export type GoalFields = v.InferOutput<typeof GoalFieldsSchema>;
export type Goal = v.InferOutput<typeof GoalSchema>;
export type PlanStep = v.InferOutput<typeof PlanStepSchema>;
export type Plan = v.InferOutput<typeof PlanSchema>;
export type PathChoice = v.InferOutput<typeof PathChoiceSchema>;
export type Draft = v.InferOutput<typeof DraftSchema>;

/** Everything that is stored. Each property is one storage key. */
export interface Records {
  profile: Profile | null;
  stageProgress: StageProgress[];
  answers: Answer[];
  scaleAttempts: ScaleAttempt[];
  favourites: Favourite[];
  goals: Goal[];
  plans: Plan[];
  pathChoice: PathChoice | null;
  drafts: Draft[];
}

export const EMPTY_RECORDS: Records = {
  profile: null,
  stageProgress: [],
  answers: [],
  scaleAttempts: [],
  favourites: [],
  goals: [],
  plans: [],
  pathChoice: null,
  drafts: [],
};
