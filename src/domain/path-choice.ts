import { isBlank } from "../i18n/normalize";
import { LIMITS } from "./records";

export function isReasonValid(reason: string): boolean {
  return !isBlank(reason) && reason.length <= LIMITS.reasonLength;
}
