import type { Records } from "../domain/records";

/** Converts the records that changed between two consecutive versions. Its input is unvalidated. */
export type Migration = Partial<Record<keyof Records, (data: unknown) => unknown>>;

/** The element at index n converts version n + 1 to version n + 2. */
export const migrations: readonly Migration[] = [];

export const SCHEMA_VERSION = migrations.length + 1;

/** Returns undefined, which every schema rejects as damaged, if a migration throws. */
export function migrateRecord(
  key: keyof Records,
  stored: { version: number; data?: unknown },
  migrationList: readonly Migration[],
): unknown {
  if (stored.data === null) return null;
  try {
    return migrationList
      .slice(stored.version - 1)
      .reduce<unknown>(
        (data, migration) => (migration[key] ? migration[key](data) : data),
        stored.data,
      );
  } catch {
    return undefined;
  }
}
