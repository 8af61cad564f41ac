import { getOccupation } from "../../../content/occupations";
import { getEducationRoute } from "../../../content/routes";
import { inclinationTypes } from "../../../content/scale";
import { getFitLevel } from "../../../domain/fit";
import { getUnmetParts, SMART_PARTS } from "../../../domain/goals";
import { getTermSteps } from "../../../domain/plans";
import { MAX_SCORE } from "../../../domain/scale";
import { getInterestTypes, getProfileShape } from "../../../domain/scale-interpretation";
import { TERMS } from "../../../domain/vocabulary";
import { isolateText } from "../../../i18n/bidi";
import { formatDate } from "../../../i18n/dates";
import { formatCommaList, formatFacts, formatFraction, formatList } from "../../../i18n/format";
import { formatGoalStatement } from "../../shared/goal-text";
import { getResultHeadline } from "../../shared/headlines";
import {
  FACT_LABELS,
  FIT_LABELS,
  formatOccupationFacts,
  formatTypeNames,
  getSubjectLabels,
  REASON_LABEL,
  SMART_LABELS,
  TERM_LABELS,
} from "../../shared/labels";
import { html } from "./html";
import type { Html } from "./html";
import type { LabeledText, PortfolioData } from "./portfolio-data";

// Each function returns undefined when the student has nothing for its section.

const text = {
  track: "بعد التعليم الأساسي",
  training: "التدريب",
  topTypes: (names: string): string => `أعلى أنماطي: ${names}`,
  resultDate: (date: string): string => `تاريخ المقياس: ${date}`,
  traits: "صفاتي",
  skills: "مهاراتي",
  values: "قيمي في العمل",
  plan: (name: string): string => `خطتي نحو ${name}`,
  otherPlans: (names: string): string => `لي في التطبيق خطط أخرى: ${names}.`,
  moreFavourites: (count: number): string => `بقية المفضلة في التطبيق: ${count}`,
};

const MAX_FAVOURITES = 6;
const MAX_STRENGTHS = 8;

export function renderTable(rows: LabeledText[]): Html | undefined {
  const filledRows = rows.filter((row) => row.text !== "");
  if (filledRows.length === 0) return undefined;
  return html`<table class="lined">
    ${filledRows.map(
      (row) =>
        html`<tr>
          <th>${row.label}</th>
          <td style="width: 100%">${row.text}</td>
        </tr>`,
    )}
  </table>`;
}

function renderCheck(label: string, isChecked: boolean): Html {
  return html`<div class="check ${isChecked && "checked"}">${label}</div>`;
}

export function renderPath({ path, result }: PortfolioData): Html | undefined {
  if (!path) return undefined;
  const { occupation, reason } = path;
  const route = getEducationRoute(occupation);
  const fit = result ? [FIT_LABELS[getFitLevel(occupation, result.scores)]] : [];
  return html`<div class="box block">
    <p class="lead">${occupation.name}</p>
    <p class="muted">${formatFacts([formatOccupationFacts(occupation), ...fit])}</p>
    ${renderTable([
      { label: REASON_LABEL, text: reason },
      { label: FACT_LABELS.subjects, text: formatList(getSubjectLabels(occupation)) },
      { label: text.track, text: route.track },
      { label: text.training, text: `${route.training} (${route.duration})` },
    ])}
  </div>`;
}

export function renderResult({ result }: PortfolioData): Html | undefined {
  if (!result) return undefined;
  const { scores, topCode, finishedAt } = result;
  const rows = inclinationTypes.map(
    ({ code, name }) =>
      html`<tr>
        <th>${name} (${isolateText(code)})</th>
        <td class="bar">
          <div class="track">
            <div class="fill" style="width: ${(100 * scores[code]) / MAX_SCORE}%"></div>
          </div>
        </td>
        <td>${formatFraction(scores[code], MAX_SCORE)}</td>
      </tr>`,
  );
  return html`<div class="columns block">
    <div>
      <h3>${getResultHeadline(scores)}</h3>
      <p><span class="code" dir="ltr">${topCode}</span></p>
      ${getProfileShape(scores) === "clear" && html`<p>${text.topTypes(formatTypeNames(getInterestTypes(scores)))}</p>`}
      <p class="muted">${text.resultDate(formatDate(finishedAt))}</p>
    </div>
    <table class="chart">
      ${rows}
    </table>
  </div>`;
}

export function renderStrengths({ traits, skills, values }: PortfolioData): Html | undefined {
  const formatStrengths = (labels: string[]): string =>
    formatCommaList(labels.slice(0, MAX_STRENGTHS));
  return renderTable([
    { label: text.traits, text: formatStrengths(traits) },
    { label: text.skills, text: formatStrengths(skills) },
    { label: text.values, text: formatStrengths(values) },
  ]);
}

export function renderFavourites({ favourites }: PortfolioData): Html | undefined {
  const rows = favourites.slice(0, MAX_FAVOURITES).map((occupation) => ({
    label: occupation.name,
    text: formatFacts([formatOccupationFacts(occupation), getEducationRoute(occupation).duration]),
  }));
  const omittedCount = favourites.length - rows.length;
  return omittedCount > 0
    ? html`${renderTable(rows)}
        <p class="muted">${text.moreFavourites(omittedCount)}</p>`
    : renderTable(rows);
}

export function renderGoals({ goals, now }: PortfolioData): Html | undefined {
  if (goals.length === 0) return undefined;
  return html`${goals.map((goal) => {
    const unmetParts = getUnmetParts(goal, now);
    return html`<div class="box block compact">
      <p>${formatGoalStatement(goal)}</p>
      <div class="checks muted">
        ${SMART_PARTS.map((part) => renderCheck(SMART_LABELS[part], !unmetParts.includes(part)))}
      </div>
    </div>`;
  })}`;
}

export function renderPlan({ plans: [plan, ...otherPlans] }: PortfolioData): Html | undefined {
  if (!plan) return undefined;
  const rows = TERMS.flatMap((term) =>
    getTermSteps(plan, term).map(
      (step, index) =>
        html`<tr>
          <th>${index === 0 && TERM_LABELS[term]}</th>
          <td style="width: 100%">${renderCheck(isolateText(step.text), step.done)}</td>
        </tr>`,
    ),
  );
  const otherNames = formatCommaList(
    otherPlans.map(({ occupationId }) => getOccupation(occupationId).name),
  );
  return html`<h3>${text.plan(getOccupation(plan.occupationId).name)}</h3>
    <table class="lined compact">
      ${rows}
    </table>
    ${otherNames !== "" && html`<p class="muted">${text.otherPlans(otherNames)}</p>`}`;
}
