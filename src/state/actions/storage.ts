import { SAVE_FAILED_TOAST } from "../action-context";
import type { ActionContext } from "../action-context";
import { INITIAL_STATE } from "../app-state";

export interface StorageActions {
  loadRecords: () => void;
  /** Replaces each damaged record with its valid parts, so that it is reported only once. */
  acknowledgeDamage: () => void;
  resetAllData: () => void;
}

export function createStorageActions({
  store,
  services,
  repository,
  getRecords,
  saveRecordSilently,
}: ActionContext): StorageActions {
  function loadRecords(): void {
    try {
      const { records, damagedKeys, hasNewerVersion } = repository.loadRecords();
      const storageStatus = hasNewerVersion ? "newerVersion" : "ready";
      store.setState({ ...INITIAL_STATE, records, damagedKeys, storageStatus });
    } catch {
      store.setState(INITIAL_STATE);
    }
  }

  return {
    loadRecords,

    acknowledgeDamage() {
      for (const key of store.getState().damagedKeys) saveRecordSilently(key, getRecords()[key]);
      store.setState({ damagedKeys: [] });
    },

    resetAllData() {
      try {
        services.storage.clearAll();
        loadRecords();
      } catch {
        // clearAll can throw before or after it erases the keys, so the state is read again.
        loadRecords();
        store.setState({ toast: SAVE_FAILED_TOAST });
      }
    },
  };
}
