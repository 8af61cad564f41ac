// The app imports only the types of this module. Tests validate the bundled JSON with the schemas.
import * as v from "valibot";
import { icons } from "../icons/icons";
import type { IconName } from "../icons/icons";
import { GRADES, LEVELS, TERMS, TYPE_CODES } from "./vocabulary";

const Id = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/));
const Text = v.pipe(v.string(), v.nonEmpty());
const Texts = v.pipe(v.array(Text), v.nonEmpty());
const Icon = v.picklist(Object.keys(icons) as IconName[]);
const TypeCode = v.picklist(TYPE_CODES);

const OptionSchema = v.strictObject({
  id: Id,
  label: Text,
  description: v.optional(Text),
  icon: v.optional(Icon),
  /** Shown after the option is chosen or, in a sort, placed. */
  feedback: v.optional(Text),
  /** The group that the option belongs to: the correct answer of a sort, or a rating's category. */
  groupId: v.optional(Id),
});
const Options = v.pipe(v.array(OptionSchema), v.minLength(2));

const activityEntries = {
  id: Id,
  prompt: Text,
  required: v.boolean(),
  /** Earlier activities whose answers are shown with this one. */
  recallIds: v.optional(v.array(Id)),
};

const questionEntries = {
  ...activityEntries,
  /** The answer's short heading in summaries. */
  label: Text,
  hint: v.optional(Text),
};

const ratingEntries = { ...questionEntries, lowLabel: Text, highLabel: Text };

const ActivitySchema = v.variant("type", [
  v.strictObject({
    ...activityEntries,
    type: v.literal("reading"),
    required: v.literal(false),
    icon: Icon,
    body: Text,
    points: v.optional(v.array(v.strictObject({ icon: Icon, title: Text, text: Text }))),
    example: v.optional(Text),
    /** A role-model story, which the screen marks as fictional. */
    isStory: v.optional(v.literal(true)),
  }),
  v.strictObject({
    ...questionEntries,
    type: v.literal("singleChoice"),
    options: Options,
    /** Set on knowledge questions. A wrong answer gets feedback and never blocks. */
    correctOptionId: v.optional(Id),
    /** An occupation whose data is shown above the options. */
    occupationId: v.optional(Id),
  }),
  v.strictObject({
    ...questionEntries,
    type: v.literal("multipleChoice"),
    options: Options,
    maxSelections: v.optional(v.number()),
  }),
  v.strictObject({ ...ratingEntries, type: v.literal("rating") }),
  v.strictObject({
    ...ratingEntries,
    type: v.literal("ratingList"),
    options: Options,
    groups: v.optional(Options),
  }),
  v.strictObject({ ...questionEntries, type: v.literal("shortText"), example: Text }),
  v.strictObject({
    ...questionEntries,
    type: v.literal("sort"),
    options: Options,
    groups: Options,
  }),
  v.strictObject({ ...questionEntries, type: v.literal("selfVersusOthers"), options: Options }),
  /** One of the alternatives to the student's favourite occupations. */
  v.strictObject({ ...questionEntries, type: v.literal("fallbackChoice") }),
  v.strictObject({
    ...activityEntries,
    type: v.literal("task"),
    tool: v.picklist(["scale", "occupations", "goal", "plan", "path"]),
    icon: Icon,
    body: Text,
  }),
]);

export const StageFileSchema = v.strictObject({
  number: v.number(),
  title: Text,
  goalLine: Text,
  icon: Icon,
  goals: Texts,
  activities: v.array(ActivitySchema),
});

export const ScaleItemSchema = v.strictObject({
  id: Id,
  order: v.number(),
  text: Text,
  type: TypeCode,
  icon: Icon,
});

export const InclinationTypeSchema = v.strictObject({
  code: TypeCode,
  name: Text,
  icon: Icon,
  /** A noun phrase that completes «أميل إلى». */
  interest: Text,
  description: Text,
  environments: Texts,
  /** A free activity that tries the type out. */
  experiment: Text,
});

export const EducationRouteSchema = v.strictObject({
  id: Id,
  level: v.picklist(LEVELS),
  name: Text,
  /** The three steps from school to work. `{field}` stands for the occupation's studyField. */
  track: Text,
  training: Text,
  entry: Text,
  duration: Text,
  /** Typical years of schooling and training after basic education. Orders routes by length. */
  totalYears: v.number(),
  /** Suggested plan steps. They can use `{field}`, `{subjects}` and `{occupation}`. */
  planSteps: v.array(
    v.strictObject({
      term: v.picklist(TERMS),
      text: Text,
      grades: v.optional(v.array(v.picklist(GRADES))),
    }),
  ),
});

const InterestScore = v.pipe(v.number(), v.minValue(1), v.maxValue(7));

export const OccupationSchema = v.strictObject({
  id: Id,
  name: Text,
  jobTitles: Texts,
  searchTerms: Texts,
  description: Text,
  tasks: v.pipe(v.array(Text), v.length(3)),
  onetSocCode: v.pipe(v.string(), v.regex(/^\d{2}-\d{4}\.\d{2}$/)),
  interestScores: v.strictObject(v.entriesFromList(TYPE_CODES, InterestScore)),
  types: v.pipe(v.array(TypeCode), v.minLength(2), v.maxLength(3)),
  sector: Id,
  environment: Id,
  level: v.picklist(LEVELS),
  skills: v.pipe(v.array(Id), v.minLength(3), v.maxLength(6)),
  alternativeIds: v.pipe(v.array(Id), v.minLength(3), v.maxLength(5)),
  schoolSubjects: v.pipe(v.array(Id), v.minLength(2), v.maxLength(3)),
  educationRouteId: Id,
  studyField: Text,
  icon: Icon,
});

export type Option = v.InferOutput<typeof OptionSchema>;
export type StageFile = v.InferOutput<typeof StageFileSchema>;
export type Activity = v.InferOutput<typeof ActivitySchema> & {
  stageNumber: number;
  order: number;
};
export type ActivityOf<Type extends Activity["type"]> = Extract<Activity, { type: Type }>;
export type Question = Exclude<Activity, { type: "reading" | "task" }>;
export type Stage = Omit<StageFile, "activities"> & { activities: Activity[] };
export type ScaleItem = v.InferOutput<typeof ScaleItemSchema>;
export type InclinationType = v.InferOutput<typeof InclinationTypeSchema>;
export type EducationRoute = v.InferOutput<typeof EducationRouteSchema>;
export type Occupation = v.InferOutput<typeof OccupationSchema>;
