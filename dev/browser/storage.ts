import type { KeyValueStorage } from "../../src/services/services";

export const browserStorage: KeyValueStorage = {
  getString: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  clearAll: () => localStorage.clear(),
};

export function applyStorageFault(
  storage: KeyValueStorage,
  fault: string | undefined,
): KeyValueStorage {
  const throwFault = (): never => {
    throw new Error(`Simulated storage fault "${fault}"`);
  };
  if (fault === "fail") return { ...storage, set: throwFault };
  if (fault === "unavailable")
    return { getString: throwFault, set: throwFault, clearAll: throwFault };
  if (fault === "damaged") storage.set("drafts", '{"version":1,"data":[{');
  if (fault === "newer") storage.set("drafts", '{"version":999,"data":[]}');
  return storage;
}
