import { addDays } from "date-fns/addDays";
import { getOccupation } from "../../src/content/occupations";
import { scaleItems } from "../../src/content/scale";
import type { Activity, ActivityOf, Stage } from "../../src/domain/content-schemas";
import { isQuestion } from "../../src/domain/progress";
import type { GoalFields } from "../../src/domain/records";
import { TYPE_CODES } from "../../src/domain/vocabulary";
import { toLocalDate } from "../../src/i18n/dates";
import type { App } from "../../src/state/create-app";
import { createSampleAnswer } from "./sample-answers";

export interface Student {
  /** In RIASEC order. */
  scores: number[];
  variant: number;
  now: Date;
}

/** One thing that a student does. It returns whether the app saved it, and is safe to repeat. */
export type StudentAction = (app: App) => boolean;

export const SAMPLE_OCCUPATION_ID = "solar-installer";

export function createSampleGoal(now: Date): GoalFields {
  return {
    text: "أتقن أساسيات الكهرباء",
    specific: "أدرس وحدة الدارات وأركّب دارة بسيطة",
    measurable: "أنال 16 من 20 في امتحان الوحدة",
    achievable: "عندي الكتاب ونصف ساعة كل مساء",
    relevant: "أحتاج إليها في تركيب الطاقة الشمسية",
    targetDate: toLocalDate(addDays(now, 60)),
  };
}

/** Likes the first `score` items of each type. */
export function listScaleActions(scores: number[]): StudentAction[] {
  return scaleItems.map((item) => {
    const indexInType = scaleItems.filter(({ type }) => type === item.type).indexOf(item);
    const score = scores[TYPE_CODES.indexOf(item.type)] ?? 0;
    return ({ actions }) => actions.answerScaleItem(item.id, indexInType < score);
  });
}

const SAMPLE_STEPS = [
  { term: "short", text: "أراجع دروس الفيزياء مرتين كل أسبوع" },
  { term: "short", text: "أسأل فني طاقة شمسية عن يوم عمله" },
  { term: "medium", text: "ألتحق ببرنامج تدريب مهني معتمد" },
  { term: "long", text: "أعمل مع فريق تركيب" },
] as const;

function listToolActions({ tool }: ActivityOf<"task">, { scores, now }: Student): StudentAction[] {
  switch (tool) {
    case "scale":
      return listScaleActions(scores);
    case "occupations":
      return ["nurse", SAMPLE_OCCUPATION_ID].map(
        (id) =>
          ({ store, actions }) =>
            store.getState().records.favourites.some(({ occupationId }) => occupationId === id) ||
            actions.toggleFavourite(id),
      );
    case "goal":
      return [({ actions }) => actions.saveGoal(createSampleGoal(now))];
    case "plan":
      return SAMPLE_STEPS.map((step) => ({ actions }) => {
        const planId = actions.ensurePlan(SAMPLE_OCCUPATION_ID);
        return planId !== undefined && actions.addStep(planId, step);
      });
    case "path":
      return [
        ({ actions }) =>
          actions.choosePath(
            getOccupation(SAMPLE_OCCUPATION_ID),
            "أحب العمل بيديّ، وأريد مهنة يحتاج إليها الناس حولي.",
          ),
      ];
  }
}

function listActivityActions(activity: Activity, student: Student): StudentAction[] {
  const passActivity: StudentAction = ({ actions }) => actions.passActivity(activity);
  if (isQuestion(activity)) {
    return [
      ({ actions }) => actions.saveAnswer(activity, createSampleAnswer(activity, student.variant)),
      passActivity,
    ];
  }
  return activity.type === "task"
    ? [...listToolActions(activity, student), passActivity]
    : [passActivity];
}

export function listStageActions(stage: Stage, student: Student): StudentAction[] {
  return [
    ...stage.activities.flatMap((activity) => listActivityActions(activity, student)),
    ({ actions }) => actions.completeStage(stage),
  ];
}
