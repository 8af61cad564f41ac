import { toggleItem } from "../../domain/collections";
import type { Occupation } from "../../domain/content-schemas";
import { isReasonValid } from "../../domain/path-choice";
import { LIMITS } from "../../domain/records";
import type { ActionContext } from "../action-context";

export interface OccupationActions {
  toggleFavourite: (occupationId: string) => boolean;
  /** Returns false when the comparison is full. */
  toggleCompared: (occupationId: string) => boolean;
  choosePath: (occupation: Occupation, reason: string) => boolean;
}

export function createOccupationActions({
  store,
  getRecords,
  getTimestamp,
  saveRecord,
}: ActionContext): OccupationActions {
  return {
    toggleFavourite(occupationId) {
      const { favourites } = getRecords();
      const others = favourites.filter((favourite) => favourite.occupationId !== occupationId);
      const wasFavourite = others.length < favourites.length;
      return saveRecord(
        "favourites",
        wasFavourite ? others : [...others, { occupationId, createdAt: getTimestamp() }],
      );
    },

    toggleCompared(occupationId) {
      const comparedIds = toggleItem(store.getState().comparedIds, occupationId);
      if (comparedIds.length > LIMITS.comparisonCount) return false;
      store.setState({ comparedIds });
      return true;
    },

    choosePath({ id, sector }, reason) {
      if (!isReasonValid(reason)) return false;
      return saveRecord("pathChoice", {
        sector,
        occupationId: id,
        reason,
        chosenAt: getTimestamp(),
      });
    },
  };
}
