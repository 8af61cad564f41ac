import * as v from "valibot";
import { EMPTY_RECORDS } from "../domain/records";
import type { Records } from "../domain/records";
import { migrateRecord, migrations, SCHEMA_VERSION } from "./migrations";
import { recordSchemas } from "./record-schemas";

// Each key carries its own version, because MMKV cannot update several keys atomically.
const EnvelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.pipe(v.number(), v.integer(), v.minValue(1)),
    data: v.optional(v.unknown()),
  }),
);

export function encodeRecord(data: Records[keyof Records]): string {
  return JSON.stringify({ version: SCHEMA_VERSION, data });
}

interface DecodedRecord<Value> {
  status: "valid" | "damaged" | "newerVersion";
  /** For a damaged record, the parts that are valid. */
  value: Value;
}

export function decodeRecord<Key extends keyof Records>(
  key: Key,
  storedText: string | undefined,
): DecodedRecord<Records[Key]> {
  const emptyValue = EMPTY_RECORDS[key];
  if (storedText === undefined) return { status: "valid", value: emptyValue };

  const envelope = v.safeParse(EnvelopeSchema, storedText);
  if (!envelope.success) return { status: "damaged", value: emptyValue };
  if (envelope.output.version > SCHEMA_VERSION)
    return { status: "newerVersion", value: emptyValue };

  const data = migrateRecord(key, envelope.output, migrations);
  if (data === emptyValue) return { status: "valid", value: emptyValue };
  const strictResult = v.safeParse(recordSchemas[key].strict, data);
  if (strictResult.success) return { status: "valid", value: strictResult.output };
  const salvageResult = v.safeParse(recordSchemas[key].salvage, data);
  return { status: "damaged", value: salvageResult.success ? salvageResult.output : emptyValue };
}
