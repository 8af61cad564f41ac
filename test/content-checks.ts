import * as v from "valibot";

/** Every value that repeats an earlier one. */
export function findDuplicates(values: readonly string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

export function getIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

/** One message per schema violation, prefixed with the record's id (or index) and the field path. */
export function findSchemaIssues(schema: v.GenericSchema, records: readonly object[]): string[] {
  return records.flatMap((record, index) => {
    const recordName = "id" in record ? String(record.id) : `index ${index}`;
    const issues = v.safeParse(schema, record).issues ?? [];
    return issues.map((issue) => `${recordName}, ${v.getDotPath(issue)}: ${issue.message}`);
  });
}
