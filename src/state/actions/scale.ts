import { scaleItems } from "../../content/scale";
import { findOpenAttempt, recordResponse } from "../../domain/scale";
import type { ActionContext } from "../action-context";

export interface ScaleActions {
  /** Opens a new attempt, unless one is already open. */
  startAttempt: () => boolean;
  answerScaleItem: (itemId: string, liked: boolean) => boolean;
}

export function createScaleActions({
  services,
  getRecords,
  getTimestamp,
  saveRecord,
}: ActionContext): ScaleActions {
  return {
    startAttempt() {
      const { scaleAttempts } = getRecords();
      if (findOpenAttempt(scaleAttempts)) return true;
      const attempt = { id: services.createId(), startedAt: getTimestamp(), responses: {} };
      return saveRecord("scaleAttempts", [...scaleAttempts, attempt]);
    },

    answerScaleItem(itemId, liked) {
      const response = {
        itemId,
        liked,
        timestamp: getTimestamp(),
        newAttemptId: services.createId(),
      };
      return saveRecord(
        "scaleAttempts",
        recordResponse(getRecords().scaleAttempts, scaleItems, response),
      );
    },
  };
}
