import { LIMITS } from "../../domain/records";
import type { Profile } from "../../domain/records";
import type { ActionContext } from "../action-context";

export type ProfileFields = Pick<Profile, "firstName" | "grade" | "textSize">;

export interface ProfileActions {
  /** Creates the profile or updates it. */
  saveProfile: (fields: ProfileFields) => boolean;
}

export function createProfileActions({
  services,
  getRecords,
  getTimestamp,
  saveRecord,
}: ActionContext): ProfileActions {
  return {
    saveProfile(fields) {
      if (fields.firstName.length > LIMITS.nameLength) return false;
      const updatedAt = getTimestamp();
      const existing = getRecords().profile ?? {
        id: services.createId(),
        createdAt: updatedAt,
        adsShownSinceInterstitial: 0,
      };
      return saveRecord("profile", { ...existing, ...fields, updatedAt });
    },
  };
}
