import { getOccupation } from "../../../content/occupations";
import { inclinationTypes } from "../../../content/scale";
import { getTermSteps } from "../../../domain/plans";
import type { FinishedAttempt, Plan } from "../../../domain/records";
import { MAX_SCORE } from "../../../domain/scale";
import { TERMS } from "../../../domain/vocabulary";
import { isolateText } from "../../../i18n/bidi";
import { formatCommaList } from "../../../i18n/format";
import { formatGoalStatement } from "../../shared/goal-text";
import { getResultHeadline } from "../../shared/headlines";
import { APP_NAME, formatOccupationFacts, REASON_LABEL, TERM_LABELS } from "../../shared/labels";
import { SECTION_TITLES } from "../section-text";
import type { LabeledText, PortfolioData } from "./portfolio-data";

const text = {
  title: `ملفي المهني من تطبيق ${APP_NAME}`,
  reason: (reason: string): string => `${REASON_LABEL} ${reason}`,
  code: (code: string): string => `رمز ميولي: ${isolateText(code)}`,
  scores: (scores: string): string => `درجاتي من ${MAX_SCORE}: ${scores}`,
  plan: (name: string): string => `خطتي نحو ${name}`,
  done: " (أنجزتها)",
};

const formatBullet = (line: string): string => `• ${line}`;
const formatLabeledText = (item: LabeledText): string =>
  formatBullet(`${item.label}: ${item.text}`);

function formatSection(title: string, lines: string[]): string {
  return lines.length > 0 ? [`${title}:`, ...lines].join("\n") : "";
}

function formatResult({ scores, topCode }: FinishedAttempt): string[] {
  const scoreList = formatCommaList(
    inclinationTypes.map(({ code, name }) => `${name} ${scores[code]}`),
  );
  return [getResultHeadline(scores), text.code(topCode), text.scores(scoreList)];
}

function formatPlan(plan: Plan): string {
  const lines = TERMS.flatMap((term) => getTermSteps(plan, term)).map((step) =>
    formatBullet(
      `${TERM_LABELS[step.term]}: ${isolateText(step.text)}${step.done ? text.done : ""}`,
    ),
  );
  return formatSection(text.plan(getOccupation(plan.occupationId).name), lines);
}

/** The path, the code and the goals come first, because messaging apps cut long text. */
export function formatShareText(data: PortfolioData): string {
  const { path, result, favourites } = data;
  const pathLines = path
    ? [
        `${path.occupation.name} (${formatOccupationFacts(path.occupation)})`,
        text.reason(path.reason),
      ]
    : [];
  return [
    `${text.title}\n${data.student}`,
    formatSection(SECTION_TITLES.path, pathLines),
    formatSection(SECTION_TITLES.result, result ? formatResult(result) : []),
    formatSection(SECTION_TITLES.goals, data.goals.map(formatGoalStatement).map(formatBullet)),
    ...data.plans.map(formatPlan),
    formatSection(
      SECTION_TITLES.favourites,
      favourites.map(({ name }) => formatBullet(name)),
    ),
    formatSection(SECTION_TITLES.stages, data.stageFindings.map(formatLabeledText)),
    formatSection(SECTION_TITLES.reflections, data.reflections.map(formatLabeledText)),
  ]
    .filter((section) => section !== "")
    .join("\n\n");
}
