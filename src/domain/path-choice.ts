import { isBlank } from "../i18n/normalize";
import type { PathChoice } from "./records";
import { LIMITS } from "./records";

export function isReasonValid(reason: string): boolean {
  return !isBlank(reason) && reason.length <= LIMITS.reasonLength;
}

export type PathForm = Pick<PathChoice, "occupationId" | "reason">;

/** The saved reason belongs to the saved occupation. Any other text stays as it was typed. */
export function changeOccupation(
  fields: PathForm,
  occupationId: string,
  saved: PathForm,
): PathForm {
  const isUnedited = fields.reason === "" || fields.reason === saved.reason;
  if (!isUnedited) return { ...fields, occupationId };
  return { occupationId, reason: occupationId === saved.occupationId ? saved.reason : "" };
}
