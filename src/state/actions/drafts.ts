import { upsertItem } from "../../domain/collections";
import type { Draft } from "../../domain/records";
import type { ActionContext } from "../action-context";

export interface DraftActions {
  saveDraft: (draft: Draft) => boolean;
  deleteDraft: (draftId: string) => boolean;
}

export function createDraftActions({
  getRecords,
  saveRecord,
  deleteDrafts,
}: ActionContext): DraftActions {
  return {
    saveDraft: (draft) => saveRecord("drafts", upsertItem(getRecords().drafts, draft, "id")),
    deleteDraft: (draftId) => deleteDrafts(({ id }) => id === draftId),
  };
}
