import { upsertItem } from "../../domain/collections";
import type { Draft } from "../../domain/records";
import type { ActionContext } from "../action-context";

export interface DraftActions {
  saveDraft: (draft: Draft) => boolean;
  deleteDraft: (draftId: string) => boolean;
}

export function createDraftActions({ getRecords, saveRecord }: ActionContext): DraftActions {
  return {
    saveDraft: (draft) => saveRecord("drafts", upsertItem(getRecords().drafts, draft, "id")),

    deleteDraft(draftId) {
      const { drafts } = getRecords();
      const others = drafts.filter(({ id }) => id !== draftId);
      return others.length === drafts.length || saveRecord("drafts", others);
    },
  };
}
