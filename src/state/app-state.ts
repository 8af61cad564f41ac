import { EMPTY_RECORDS } from "../domain/records";
import type { Records } from "../domain/records";
import type { IconName } from "../icons/icons";

export interface Toast {
  message: string;
  icon: IconName;
  action?: { title: string; onPress: () => void };
}

/** Only `records` is stored. */
export interface AppState {
  records: Records;
  storageStatus: "ready" | "unavailable" | "newerVersion";
  /** Records that were partly unreadable at launch, until the student has been told. */
  damagedKeys: (keyof Records)[];
  /** Set from a stage's first completion until the student leaves its summary. */
  newlyCompletedStageNumber: number | null;
  /** The part of adsShownSinceInterstitial that a failed write left after an interstitial. */
  staleCompletionCount: number;
  comparedIds: string[];
  toast: Toast | null;
}

export const INITIAL_STATE: AppState = {
  records: EMPTY_RECORDS,
  storageStatus: "unavailable",
  damagedKeys: [],
  newlyCompletedStageNumber: null,
  staleCompletionCount: 0,
  comparedIds: [],
  toast: null,
};
