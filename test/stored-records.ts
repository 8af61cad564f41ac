import { INITIAL_STATE } from "../src/state/app-state";
import { encodeRecord } from "../src/state/record-codec";
import { RECORD_KEYS } from "../src/state/repository";
import { createTestServices, readRecords } from "./services";
import { startApp } from "./start-app";

type StoredTexts = Record<string, string | undefined>;

export const DRAFT = { id: "goal:new", fields: { text: "مسودة" } };
export const PROFILE_FIELDS = { firstName: "نور", grade: 8, textSize: "normal" };
export const DAMAGED_TEXT = '{"version":1,"data":[{"occupationId":"nur';

/** A value for every record key. */
export const RECORDS = { ...readRecords(createTestServices("completed")), drafts: [DRAFT] };

/** Stores RECORDS, except for the keys of `storedTexts`. An undefined text is a missing key. */
export function createServicesWithTexts(storedTexts: StoredTexts = {}) {
  const services = { ...createTestServices(), createId: () => "new-id" };
  for (const key of RECORD_KEYS) {
    const text = key in storedTexts ? storedTexts[key] : encodeRecord(RECORDS[key]);
    if (text !== undefined) services.storage.set(key, text);
  }
  return services;
}

export const startWithTexts = (storedTexts: StoredTexts) =>
  startApp(createServicesWithTexts(storedTexts));
export function throwStorageError(): never {
  throw new Error("Simulated storage failure");
}

export function expectLoaded(
  { getState }: ReturnType<typeof startApp>,
  changedRecords: object,
  damagedKeys: string[],
) {
  const records = { ...RECORDS, ...changedRecords };
  expect(getState()).toEqual({ ...INITIAL_STATE, storageStatus: "ready", records, damagedKeys });
}
