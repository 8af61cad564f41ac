import { EMPTY_RECORDS } from "../domain/records";
import type { Records } from "../domain/records";
import type { KeyValueStorage } from "../services/services";
import { decodeRecord, encodeRecord } from "./record-codec";

export const RECORD_KEYS = Object.keys(EMPTY_RECORDS) as (keyof Records)[];

interface LoadResult {
  records: Records;
  damagedKeys: (keyof Records)[];
  hasNewerVersion: boolean;
}

/** Each method throws when the storage does. */
interface Repository {
  loadRecords: () => LoadResult;
  writeRecord: <Key extends keyof Records>(key: Key, value: Records[Key]) => void;
}

export function createRepository(storage: KeyValueStorage): Repository {
  /** Damaged values that have no copy yet, and so must not be overwritten. */
  const unpreservedValues = new Map<keyof Records, string>();

  function preserveValue(key: keyof Records, storedText: string): void {
    let index = 0;
    while (storage.getString(`unreadable.${key}.${index}`) !== undefined) index += 1;
    storage.set(`unreadable.${key}.${index}`, storedText);
    unpreservedValues.delete(key);
  }

  return {
    loadRecords() {
      unpreservedValues.clear();
      const records = { ...EMPTY_RECORDS };
      let hasNewerVersion = false;
      for (const key of RECORD_KEYS) {
        const storedText = storage.getString(key);
        const { status, value } = decodeRecord(key, storedText);
        Object.assign(records, { [key]: value });
        if (status === "damaged") unpreservedValues.set(key, storedText ?? "");
        if (status === "newerVersion") hasNewerVersion = true;
      }
      return { records, damagedKeys: [...unpreservedValues.keys()], hasNewerVersion };
    },

    writeRecord(key, value) {
      const damagedText = unpreservedValues.get(key);
      if (damagedText !== undefined) preserveValue(key, damagedText);
      storage.set(key, encodeRecord(value));
    },
  };
}
