import { HUES, lightColors } from "../../../ui/theme";
import { APP_NAME } from "../../shared/labels";
import { EMPTY_LINES, SECTION_TITLES } from "../section-text";
import { html } from "./html";
import type { Html } from "./html";
import type { PortfolioData } from "./portfolio-data";
import {
  renderFavourites,
  renderGoals,
  renderPath,
  renderPlan,
  renderResult,
  renderStrengths,
  renderTable,
} from "./report-sections";
import { REPORT_STYLE } from "./report-style";

const text = {
  title: "ملفي المهني",
  discussion: "أسئلة للنقاش",
  family: "مع عائلتي",
  counsellor: "مع المرشد أو المرشدة",
  professional: "مع أهل المهنة",
  notes: "ما اتفقنا عليه",
  disclaimer: `من تطبيق ${APP_NAME}. مقياس الميول أداة للاستكشاف، وليس اختبارًا مثبتًا علميًا. مدد التدريب تقريبية. المربع المملوء معيار متحقق أو خطوة منجزة.`,
  familyQuestions: (occupation: string): string[] => [
    "أي نقاط القوة تظهر عندي في البيت؟",
    `ما الذي يطمئنكم وما الذي يقلقكم في ${occupation}؟`,
    "ما الوقت والتكلفة اللذان نستطيع تحملهما؟",
  ],
  counsellorQuestions: (occupation: string): string[] => [
    `ما شروط القبول الحالية في المسار المؤدي إلى ${occupation}؟`,
    "أين أجد تدريبًا قريبًا أو منحة تناسب ظروفي؟",
    "ما البديل إن لم يتيسر خياري الأول؟",
  ],
  unnamedOccupation: "المهنة التي أفكر فيها",
};

const NOTE_LINE_COUNT = 3;

function renderLogo(): Html {
  const arcs = HUES.map(
    (hue, index) =>
      html`<path
        d="M-13.7-39.7a42 42 0 0 1 27.4 0"
        transform="rotate(${index * 60})"
        stroke="${lightColors.tints[hue].solid}"
      />`,
  );
  return html`<svg width="60" height="60" viewBox="-50 -50 100 100">
    <g fill="none" stroke-width="11" stroke-linecap="round">${arcs}</g>
    <g transform="rotate(-40)">
      <path d="M0-30 12 0h-24z" fill="${lightColors.primary}" />
      <path d="M0 30 12 0h-24z" />
    </g>
    <circle r="4" fill="white" />
  </svg>`;
}

function renderNoteLines(): Html[] {
  return Array.from({ length: NOTE_LINE_COUNT }, () => html`<div class="note-line"></div>`);
}

/** An empty section gets lines to fill in by hand. */
function renderSection(
  name: keyof typeof EMPTY_LINES,
  body: Html | undefined,
  className?: string,
): Html {
  return html`<section class="${className}">
    <h2>${SECTION_TITLES[name]}</h2>
    ${
      body ??
      html`<p class="muted">${EMPTY_LINES[name]}</p>
        ${renderNoteLines()}`
    }
  </section>`;
}

function renderQuestions(title: string, questions: string[]): Html | false {
  return (
    questions.length > 0 &&
    html`<div>
      <h3>${title}</h3>
      <ol>
        ${questions.map((question) => html`<li>${question}</li>`)}
      </ol>
    </div>`
  );
}

function renderDiscussion({ path, interviewQuestions }: PortfolioData): Html {
  const occupation = path ? `مجال ${path.occupation.name}` : text.unnamedOccupation;
  return html`<section class="block">
    <h2>${text.discussion}</h2>
    <div class="columns">
      ${renderQuestions(text.family, text.familyQuestions(occupation))}
      ${renderQuestions(text.counsellor, text.counsellorQuestions(occupation))}
      ${renderQuestions(text.professional, interviewQuestions)}
    </div>
    <section>
      <h3>${text.notes}</h3>
      ${renderNoteLines()}
    </section>
    <footer class="muted">${text.disclaimer}</footer>
  </section>`;
}

/** A self-contained A4 document. Its policy forbids scripts and every remote resource. */
export function renderReport(data: PortfolioData): string {
  const reflections = renderTable(data.reflections);
  return html`<!doctype html>
    <html lang="ar" dir="rtl">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${text.title}</title>
        ${REPORT_STYLE}
      </head>
      <body>
        <header>
          ${renderLogo()}
          <div>
            <h1>${text.title}</h1>
            <p>${data.student}</p>
          </div>
          <p class="muted">${data.date}</p>
        </header>
        ${renderSection("path", renderPath(data))} ${renderSection("result", renderResult(data))}
        ${renderSection("strengths", renderStrengths(data), "block")}
        ${renderSection("favourites", renderFavourites(data), "block")}
        ${renderSection("goals", renderGoals(data), "new-page")}
        ${renderSection("plans", renderPlan(data))} ${renderDiscussion(data)}
        ${
          reflections &&
          html`<section class="new-page">
            <h2>${SECTION_TITLES.reflections}</h2>
            ${reflections}
          </section>`
        }
      </body>
    </html>`.markup;
}
