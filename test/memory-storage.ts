import type { KeyValueStorage } from "../src/services/services";

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createMemoryStorage(entries: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(entries));
  return {
    values,
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    clearAll: () => values.clear(),
  };
}

/** Makes every write throw until the returned function is called. */
export function failWrites(storage: KeyValueStorage): () => void {
  const spy = jest.spyOn(storage, "set").mockImplementation((key) => {
    throw new Error(`Simulated write failure for key "${key}"`);
  });
  return () => spy.mockRestore();
}
