import { insertItem, upsertItem } from "../../domain/collections";
import { isPlanDraft } from "../../domain/drafts";
import { findOccupationPlan, isStepTextValid } from "../../domain/plans";
import type { StepFields } from "../../domain/plans";
import { LIMITS } from "../../domain/records";
import type { PlanStep } from "../../domain/records";
import type { ActionContext } from "../action-context";
import type { Toast } from "../app-state";

export const STEP_LIMIT_TOAST: Toast = {
  message: `الحد الأقصى ${LIMITS.stepCount} خطوة. أحذف خطوة لأضيف غيرها.`,
  icon: "info",
};

export interface PlanActions {
  /** Returns the id of the occupation's plan, created if needed, or undefined if saving failed. */
  ensurePlan: (occupationId: string) => string | undefined;
  deletePlan: (planId: string) => boolean;
  addStep: (planId: string, fields: StepFields) => boolean;
  updateStep: (planId: string, step: PlanStep) => boolean;
  deleteStep: (planId: string, stepId: string) => boolean;
  restoreStep: (planId: string, step: PlanStep, index: number) => boolean;
}

export function createPlanActions({
  services,
  getRecords,
  getTimestamp,
  saveRecord,
  deleteDrafts,
  store,
}: ActionContext): PlanActions {
  function saveSteps(planId: string, changeSteps: (steps: PlanStep[]) => PlanStep[]): boolean {
    const { plans } = getRecords();
    const plan = plans.find(({ id }) => id === planId);
    if (!plan) return false;
    const steps = changeSteps(plan.steps);
    if (steps.length > LIMITS.stepCount) {
      store.setState({ toast: STEP_LIMIT_TOAST });
      return false;
    }
    return saveRecord(
      "plans",
      upsertItem(plans, { ...plan, steps, updatedAt: getTimestamp() }, "id"),
    );
  }

  const omitStep = (steps: PlanStep[], stepId: string): PlanStep[] =>
    steps.filter(({ id }) => id !== stepId);

  return {
    ensurePlan(occupationId) {
      const { plans } = getRecords();
      const existing = findOccupationPlan(plans, occupationId);
      if (existing) return existing.id;
      const createdAt = getTimestamp();
      const plan = {
        id: services.createId(),
        occupationId,
        steps: [],
        createdAt,
        updatedAt: createdAt,
      };
      return saveRecord("plans", [...plans, plan]) ? plan.id : undefined;
    },
    deletePlan: (planId) =>
      deleteDrafts((draft) => isPlanDraft(draft, planId)) &&
      saveRecord(
        "plans",
        getRecords().plans.filter(({ id }) => id !== planId),
      ),
    addStep: (planId, fields) =>
      isStepTextValid(fields.text) &&
      saveSteps(planId, (steps) => [...steps, { ...fields, id: services.createId(), done: false }]),
    updateStep: (planId, step) =>
      isStepTextValid(step.text) && saveSteps(planId, (steps) => upsertItem(steps, step, "id")),
    deleteStep: (planId, stepId) => saveSteps(planId, (steps) => omitStep(steps, stepId)),
    restoreStep: (planId, step, index) =>
      saveSteps(planId, (steps) => insertItem(omitStep(steps, step.id), step, index)),
  };
}
