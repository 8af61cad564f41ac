import { formatCount } from "../../i18n/plural";

const FORMS = {
  zero: "لا مهن",
  one: "مهنة واحدة",
  two: "مهنتان",
  few: "مهن",
  many: "مهنة",
  other: "مهنة",
};

export function formatOccupationCount(count: number): string {
  return formatCount(count, FORMS);
}
