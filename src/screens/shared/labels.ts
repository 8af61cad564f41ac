import { getInclinationType } from "../../content/scale";
import { getLevel, getSector, getSkill, getSubject } from "../../content/taxonomy";
import { UNKNOWN_OPTION_ID } from "../../domain/answers";
import type { Viewpoint } from "../../domain/answers";
import type { Occupation } from "../../domain/content-schemas";
import type { FitLevel } from "../../domain/fit";
import type { SmartPart } from "../../domain/goals";
import type { Grade, Term, TypeCode } from "../../domain/vocabulary";
import { formatFacts, formatList } from "../../i18n/format";

// The wording that several screens and the shared summary have in common.

export const APP_NAME = "بوصلتي";

export const GRADE_LABELS: Record<Grade, string> = { 8: "الثامن", 9: "التاسع", 10: "العاشر" };

export const VIEWPOINT_LABELS: Record<Viewpoint, string> = {
  self: "أنا",
  family: "عائلتي",
  friends: "أصدقائي",
  teachers: "معلميّ",
};

export const UNKNOWN_OPTION = { id: UNKNOWN_OPTION_ID, label: "لا أعرف" };

export const TERM_LABELS: Record<Term, string> = {
  short: "المدى القصير",
  medium: "المدى المتوسط",
  long: "المدى الطويل",
};

export const SMART_LABELS: Record<SmartPart, string> = {
  specific: "محدد",
  measurable: "قابل للقياس",
  achievable: "قابل للتحقيق",
  relevant: "مرتبط بمستقبلي",
  timeBound: "محدد بزمن",
};

export const FIT_LABELS: Record<FitLevel, string> = {
  strong: "قريبة جدًا من ميولي",
  good: "قريبة من ميولي",
  partial: "تلتقي بجزء من ميولي",
  weak: "بعيدة عن ميولي الحالية",
  unclear: "ميولي لم تتضح بعد",
};

export const FACT_LABELS = {
  sector: "القطاع",
  level: "المستوى المهني",
  environment: "بيئة العمل",
  duration: "مدة التدريب",
  subjects: "المواد الدراسية",
  skills: "المهارات",
  types: "أنماط الميول",
};

export const REASON_LABEL = "لماذا اخترتها؟";

export const SCALE_REQUIRED_TITLE = "أكمل المقياس أولًا";

export function getLabels(items: readonly { label: string }[]): string[] {
  return items.map(({ label }) => label);
}

export function formatLabels(items: readonly { label: string }[]): string {
  return formatList(getLabels(items));
}

export function formatTypeNames(types: readonly TypeCode[]): string {
  return formatList(types.map((type) => getInclinationType(type).name));
}

export function getSkillLabels(skillIds: readonly string[]): string[] {
  return getLabels(skillIds.map(getSkill));
}

export function getSubjectLabels(occupation: Occupation): string[] {
  return getLabels(occupation.schoolSubjects.map(getSubject));
}

export function formatOccupationFacts({ sector, level }: Occupation): string {
  return formatFacts([getSector(sector).label, getLevel(level).label]);
}
