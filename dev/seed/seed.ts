import { stages } from "../../src/content/stages";
import { LIMITS } from "../../src/domain/records";
import type { Profile } from "../../src/domain/records";
import type { Services } from "../../src/services/services";
import { createApp } from "../../src/state/create-app";
import { createLongText, fillToLimits } from "./maximum";
import { listStageActions } from "./student-actions";
import type { Student, StudentAction } from "./student-actions";

export interface SeedOptions {
  /** In RIASEC order. */
  scores?: number[];
  variant?: number;
  textSize?: Profile["textSize"];
}

export const DEFAULT_SCORES = [9, 7, 6, 4, 2, 3];

function listSeedActions(seedName: string, student: Student): StudentAction[] {
  const listActionsThrough = (stageCount: number): StudentAction[] =>
    stages.slice(0, stageCount).flatMap((stage) => listStageActions(stage, student));
  if (seedName === "started") return [];
  if (seedName === "completed" || seedName === "maximum") return listActionsThrough(stages.length);
  for (const { number } of stages) {
    if (seedName === `stage-${number}`) return listActionsThrough(number - 1);
    // A stage's last action is its completion.
    if (seedName === `answered-${number}`) return listActionsThrough(number).slice(0, -1);
  }
  throw new Error(`Unknown seed "${seedName}"`);
}

/** Replaces the stored data by running the app's own actions, so that a seed is always valid. */
export function seedStorage(
  services: Services,
  seedName: string,
  { scores = DEFAULT_SCORES, variant = 0, textSize = "normal" }: SeedOptions = {},
): void {
  services.storage.clearAll();
  if (seedName === "fresh") return;

  const app = createApp(services);
  const student = { scores, variant, now: services.getNow() };
  const firstName = seedName === "maximum" ? createLongText(LIMITS.nameLength) : "ليان";
  app.actions.saveProfile({ firstName, grade: 9, textSize });
  for (const runAction of listSeedActions(seedName, student)) runAction(app);
  if (seedName === "maximum") fillToLimits(app, student.now);
}
