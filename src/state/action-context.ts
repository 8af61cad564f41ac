import type { StoreApi } from "zustand";
import type { Draft, Records } from "../domain/records";
import type { Services } from "../services/services";
import type { AppState, Toast } from "./app-state";
import { createRepository } from "./repository";

export const SAVE_FAILED_TOAST: Toast = {
  message: "تعذّر الحفظ، أحاول مرة أخرى",
  icon: "circle-exclamation-point",
};

type RecordWriter = <Key extends keyof Records>(key: Key, value: Records[Key]) => boolean;

export interface ActionContext {
  store: StoreApi<AppState>;
  services: Services;
  repository: ReturnType<typeof createRepository>;
  getRecords: () => Records;
  getTimestamp: () => string;
  /** Writes a record, then updates the state. Returns false and shows a toast if the write fails. */
  saveRecord: RecordWriter;
  /** Like saveRecord without the toast, for writes that hold none of the student's input. */
  saveRecordSilently: RecordWriter;
  deleteDrafts: (isObsolete: (draft: Draft) => boolean) => boolean;
}

export function createActionContext(store: StoreApi<AppState>, services: Services): ActionContext {
  const repository = createRepository(services.storage);
  const getRecords = (): Records => store.getState().records;

  const saveRecordSilently: RecordWriter = (key, value) => {
    // In any other status the state lacks some stored data, which a write would destroy.
    if (store.getState().storageStatus !== "ready") return false;
    try {
      repository.writeRecord(key, value);
    } catch {
      return false;
    }
    store.setState({ records: { ...getRecords(), [key]: value } });
    return true;
  };

  const saveRecord: RecordWriter = (key, value) => {
    if (value === getRecords()[key]) return true;
    const isSaved = saveRecordSilently(key, value);
    if (!isSaved) store.setState({ toast: SAVE_FAILED_TOAST });
    else if (store.getState().toast === SAVE_FAILED_TOAST) store.setState({ toast: null });
    return isSaved;
  };

  function deleteDrafts(isObsolete: (draft: Draft) => boolean): boolean {
    const { drafts } = getRecords();
    return (
      !drafts.some(isObsolete) ||
      saveRecord(
        "drafts",
        drafts.filter((draft) => !isObsolete(draft)),
      )
    );
  }

  const getTimestamp = (): string => services.getNow().toISOString();
  return {
    store,
    services,
    repository,
    getRecords,
    getTimestamp,
    saveRecord,
    saveRecordSilently,
    deleteDrafts,
  };
}
