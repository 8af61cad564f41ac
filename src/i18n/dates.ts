import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

// date-fns has no Levantine month names.
const MONTH_NAMES = [
  "كانون الثاني",
  "شباط",
  "آذار",
  "نيسان",
  "أيار",
  "حزيران",
  "تموز",
  "آب",
  "أيلول",
  "تشرين الأول",
  "تشرين الثاني",
  "كانون الأول",
];

/** The local calendar day as yyyy-MM-dd. toISOString() would shift it to UTC. */
export function toLocalDate(date: Date): string {
  return formatISO(date, { representation: "date" });
}

/** Formats a local yyyy-MM-dd date or an ISO timestamp, in the device's time zone. */
export function formatDate(isoText: string): string {
  const date = parseISO(isoText);
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]} ${date.getFullYear()}`;
}
