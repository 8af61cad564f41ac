import { ACTIVITY_IDS } from "../../content/activity-ids";
import { getOccupation } from "../../content/occupations";
import { getInclinationType } from "../../content/scale";
import { findStrengths, findTopRated } from "../../domain/findings";
import { findNextStep } from "../../domain/plans";
import type { Records } from "../../domain/records";
import { findTies, getInterestTypes, getProfileShape } from "../../domain/scale-interpretation";
import type { Scores } from "../../domain/vocabulary";
import { formatCommaList, formatList } from "../../i18n/format";
import { formatCount } from "../../i18n/plural";
import {
  findMainPlan,
  findResult,
  getChosenOptions,
  getEnjoyedAbilities,
  getNeedRatings,
  getRatings,
  getSkillRatings,
  getTraitComparison,
} from "../../state/selectors";
import { formatLabels, getLabels } from "./labels";

// One sentence that states each stage's finding, for its summary, the portfolio and the report.

const MAX_NAMED_ITEMS = 3;

const GOAL_COUNT_FORMS = {
  zero: "لم أكتب هدفًا بعد",
  one: "عندي هدف أسعى إليه",
  two: "عندي هدفان أسعى إليهما",
  few: "أهداف أسعى إليها",
  many: "هدفًا أسعى إليه",
  other: "هدف أسعى إليه",
};

function formatFirstLabels(items: readonly { label: string }[]): string {
  return formatLabels(items.slice(0, MAX_NAMED_ITEMS));
}

export function getResultHeadline(scores: Scores): string {
  if (getProfileShape(scores) !== "clear") return "لم يظهر لي ميل واضح بعد";
  const leadingCount =
    findTies(scores).find(({ score }) => score === Math.max(...Object.values(scores)))?.types
      .length ?? 1;
  // Naming only some of the types that tie for first would favour them by the fixed order alone.
  if (leadingCount > MAX_NAMED_ITEMS) return "ميولي متعددة، ولا يتقدم فيها نمط واحد";
  const interests = getInterestTypes(scores)
    .slice(0, Math.max(2, leadingCount))
    .map((type) => getInclinationType(type).interest);
  return `أميل إلى ${formatList(interests)}`;
}

function getTraitsHeadline({ answers }: Records): string {
  const { unanimous, shared, onlyOthers } = getTraitComparison(answers);
  const formatTraits = (rows: typeof shared): string =>
    formatFirstLabels(rows.map((row) => row.trait));
  if (unanimous.length > 0) return `الجميع يرى فيّ ${formatTraits(unanimous)}`;
  if (shared.length > 0) return `يرى غيري فيّ ما أراه: ${formatTraits(shared)}`;
  if (onlyOthers.length > 0) return "يرى غيري فيّ صفات لم أخترها";
  return "هكذا أرى نفسي، وبقي أن أسأل غيري";
}

function getNeedsHeadline({ answers }: Records): string {
  const topNeeds = findTopRated(getNeedRatings(answers));
  return topNeeds.length > 0 ? `الأهم عندي ${formatLabels(topNeeds)}` : "حاجاتي متقاربة في أهميتها";
}

function getAbilitiesHeadline({ answers }: Records): string {
  const { strong, developing } = getEnjoyedAbilities(answers);
  if (strong.length > 0) return `أحب وأجيد ${formatFirstLabels(strong)}`;
  if (developing.length > 0) return `أحب ${formatFirstLabels(developing)}، والإتقان يأتي بالتدريب`;
  return "هذه قدراتي اليوم";
}

function getScaleHeadline(records: Records): string {
  const result = findResult(records);
  return result ? getResultHeadline(result.scores) : "لم أكمل المقياس بعد";
}

function getWorkHeadline({ answers }: Records): string {
  const natures = getChosenOptions(answers, ACTIVITY_IDS.nature);
  return natures.length > 0 ? `أفضّل ${formatLabels(natures)}` : "العمل الذي أفضّله";
}

function getSkillsHeadline({ answers }: Records): string {
  const strengths = findStrengths(getSkillRatings(answers));
  return strengths.length > 0
    ? `من أقوى مهاراتي: ${formatCommaList(getLabels(strengths.slice(0, MAX_NAMED_ITEMS)))}`
    : "لم تبرز لي مهارة بعد، والتدريب يكشفها";
}

function getFactorsHeadline({ answers }: Records): string {
  const topFactors = findTopRated(getRatings(answers, ACTIVITY_IDS.factors));
  return topFactors.length > 0
    ? `أكثر ما يؤثر في قراري: ${formatCommaList(getLabels(topFactors))}`
    : "كل العوامل تؤثر في قراري بالقدر نفسه";
}

function getGoalsHeadline({ goals }: Records): string {
  return formatCount(goals.length, GOAL_COUNT_FORMS);
}

function getPlanHeadline(records: Records): string {
  const plan = findMainPlan(records);
  if (!plan) return "لم أضع خطوات لخطتي بعد";
  const { name } = getOccupation(plan.occupationId);
  return findNextStep(plan) ? `بدأت خطتي نحو ${name}` : `أنجزت خطتي نحو ${name}`;
}

function getPathHeadline({ pathChoice }: Records): string {
  return pathChoice ? `اخترت ${getOccupation(pathChoice.occupationId).name}` : "لم أختر مساري بعد";
}

const STAGE_HEADLINES = [
  getTraitsHeadline,
  getNeedsHeadline,
  getAbilitiesHeadline,
  getScaleHeadline,
  getWorkHeadline,
  getSkillsHeadline,
  getFactorsHeadline,
  getGoalsHeadline,
  getPlanHeadline,
  getPathHeadline,
];

export function getStageHeadline(stageNumber: number, records: Records): string {
  const getHeadline = STAGE_HEADLINES[stageNumber - 1];
  if (!getHeadline) throw new Error(`Unknown stageNumber "${stageNumber}"`);
  return getHeadline(records);
}
