import type { Page } from "@playwright/test";
import {
  fillField,
  pickDate,
  pressButton,
  pressCheckbox,
  pressRadio,
  searchFor,
} from "./page-actions";

export interface ScreenState {
  name: string;
  url: string;
  /** Taps and types from the opened URL to the state. */
  prepare: (page: Page) => Promise<unknown>;
}

const LONG_TEXT = "أحب أن أتعلم شيئًا جديدًا كل يوم. ".repeat(17);
/** No event marks the end of a deferred render or of the double-tap guard. */
const SETTLE_TIME_MS = 350;
const STAGE_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

function createState(
  name: string,
  url: string,
  ...steps: ((page: Page) => Promise<unknown>)[]
): ScreenState {
  return {
    name,
    url,
    async prepare(page) {
      for (const runStep of steps) {
        await page.waitForTimeout(SETTLE_TIME_MS);
        await runStep(page);
      }
    },
  };
}

const tapButton = (name: string | RegExp) => (page: Page) => pressButton(page, name);
const tapRadio = (name: string | RegExp) => (page: Page) => pressRadio(page, name);
const tapCheckbox = (name: string | RegExp) => (page: Page) => pressCheckbox(page, name);
const typeText = (name: string | RegExp, value: string) => (page: Page) =>
  fillField(page, name, value);
const typeQuery = (query: string) => (page: Page) => searchFor(page, query);
const tapNext = tapButton("التالي");
const openPlan = tapButton(/^تركيب الطاقة الشمسية (أنجزت|لا خطوات)/);
const addCompared = (query: string) => [
  tapButton("أضيف مهنة"),
  typeQuery(query),
  tapButton(new RegExp(`^${query}`)),
];

/** Every screen and state, for the screenshots and the accessibility audit. */
export const SCREEN_STATES: ScreenState[] = [
  createState("welcome", "/?seed=fresh"),
  createState(
    "welcome-errors",
    "/?seed=fresh",
    typeText(/اسمي/, LONG_TEXT.slice(0, 40)),
    tapButton("أبدأ"),
  ),
  createState("map-new", "/?seed=started"),
  createState(
    "map-in-progress",
    "/activities/stage-3-enjoyed?seed=stage-3&ads=offline",
    tapCheckbox(/./),
    tapButton("رجوع"),
  ),
  createState("map-locked-toast", "/?seed=stage-2&ads=fail", tapButton(/^3\./)),
  createState("map-completed", "/?seed=completed"),
  createState("map-maximum", "/?seed=maximum"),
  ...STAGE_NUMBERS.map((number) =>
    createState(
      `intro-${number}`,
      `/stages/${number}?seed=${number === 1 ? "started" : `stage-${number}`}`,
    ),
  ),
  createState("intro-completed", "/stages/1?seed=stage-2"),
  createState("intro-locked", "/stages/5?seed=stage-2"),
  createState("activity-reading", "/activities/stage-1-self-image?seed=started"),
  createState("activity-points", "/activities/stage-4-six-types?seed=stage-4"),
  createState("activity-story", "/activities/stage-1-story-return-to-school?seed=started"),
  createState("activity-single-missing", "/activities/stage-1-group-role?seed=started", tapNext),
  createState(
    "activity-single-feedback",
    "/activities/stage-3-why-match?seed=stage-3",
    tapRadio(/./),
  ),
  createState("activity-single-data", "/activities/stage-6-data-fit?seed=stage-7"),
  createState(
    "activity-save-failed",
    "/activities/stage-1-group-role?seed=started&storage=fail",
    tapRadio(/./),
  ),
  createState(
    "activity-multiple-limit",
    "/activities/stage-7-values?seed=stage-8",
    tapCheckbox("الإبداع"),
  ),
  createState("activity-rating", "/activities/stage-1-self-knowledge?seed=stage-2"),
  createState(
    "activity-rating-list-missing",
    "/activities/stage-3-abilities?seed=stage-3",
    tapRadio(/4 من 5/),
    tapNext,
  ),
  createState(
    "activity-sort-partial",
    "/activities/stage-8-criteria-sort?seed=stage-8",
    tapButton("محدد بزمن"),
    tapButton("قابل للقياس"),
  ),
  createState("activity-sort-complete", "/activities/stage-2-need-kinds?seed=stage-3"),
  createState(
    "activity-sort-move",
    "/activities/stage-2-need-kinds?seed=stage-3",
    tapButton(/^أريد/),
  ),
  createState(
    "activity-traits",
    "/activities/stage-1-traits?seed=started",
    tapCheckbox("الصبر"),
    tapNext,
    tapCheckbox("التعاون"),
  ),
  createState("activity-text-missing", "/activities/stage-1-proud-moment?seed=started", tapNext),
  createState(
    "activity-text-too-long",
    "/activities/stage-1-proud-moment?seed=started",
    typeText(/./, LONG_TEXT),
  ),
  createState("activity-fallback", "/activities/stage-7-fallback?seed=stage-8"),
  createState("activity-task-scale", "/activities/stage-4-scale?seed=stage-4", tapNext),
  createState("activity-task-browse", "/activities/stage-6-browse?seed=stage-6"),
  createState("activity-task-goal-done", "/activities/stage-8-goal?seed=stage-9"),
  createState("activity-task-path-done", "/activities/stage-10-path?seed=completed"),
  ...STAGE_NUMBERS.map((number) =>
    createState(`summary-${number}`, `/stages/${number}/summary?seed=completed`),
  ),
  createState("summary-new", "/stages/3/summary?seed=answered-3"),
  createState("summary-final", "/stages/10/summary?seed=answered-10"),
  createState("summary-save-failed", "/stages/2/summary?seed=answered-2&storage=fail"),
  createState("scale-first", "/scale?seed=stage-4"),
  createState(
    "scale-previous",
    "/scale?seed=stage-4",
    tapRadio("أحب"),
    tapRadio("أحب"),
    tapButton("العبارة السابقة"),
  ),
  createState("result", "/scale/result?seed=stage-5"),
  createState(
    "result-tie",
    "/scale/result?seed=stage-5&scores=2,5,9,5,5,1",
    tapRadio("تدريب قصير"),
  ),
  createState("result-single-type", "/scale/result?seed=stage-5&scores=0,0,0,8,0,0"),
  createState("result-flat", "/scale/result?seed=stage-5&scores=5,5,6,5,6,5"),
  createState("result-all-dislike", "/scale/result?seed=stage-5&scores=0,0,0,0,0,0"),
  createState("result-missing", "/scale/result?seed=started"),
  createState("history", "/scale/history?seed=maximum"),
  createState("browser-sectors", "/occupations?seed=stage-5"),
  createState("browser-matches", "/occupations?seed=stage-6&preset=matches&maxLevel=technical"),
  createState(
    "browser-search",
    "/occupations?seed=stage-5",
    typeQuery("دكتور"),
    tapCheckbox(/^المقارنة/),
  ),
  createState("browser-no-results", "/occupations?seed=stage-5", typeQuery("ززززز")),
  createState("browser-no-favourites", "/occupations?seed=started", tapCheckbox("المفضلة")),
  createState("browser-filters", "/occupations?seed=stage-5", tapButton("تصفية"), tapRadio("ماهر")),
  createState("occupation", "/occupations/solar-installer?seed=completed"),
  createState("occupation-weak-fit", "/occupations/nurse?seed=completed&scores=9,1,6,1,7,1"),
  createState("occupation-no-result", "/occupations/nurse?seed=started"),
  createState("compare-empty", "/occupations/compare?seed=completed"),
  createState("compare-picker", "/occupations/compare?seed=completed", tapButton("أضيف مهنة")),
  createState("compare-one", "/occupations/compare?seed=completed", ...addCompared("التمريض")),
  createState(
    "compare-three",
    "/occupations/compare?seed=completed",
    ...["التمريض", "تركيب الطاقة", "الهندسة المعمارية"].flatMap(addCompared),
  ),
  createState("goal-missing", "/goals/new?seed=stage-8", tapButton("أحفظ الهدف")),
  createState("goal-date", "/goals/new?seed=stage-8", tapButton(/^محدد بزمن:/)),
  createState(
    "goal-past-date",
    "/goals/new?seed=stage-8",
    typeText("هدفي", "أتعلم Python"),
    (page) => pickDate(page, "2020-01-05"),
  ),
  createState("goal-draft", "/goals/new?seed=stage-8", typeText("هدفي", "أتعلم الخياطة"), (page) =>
    page.reload(),
  ),
  createState("goal-complete", "/portfolio?seed=completed", tapButton(/^تعديل الهدف/)),
  createState("goal-limit", "/goals/new?seed=maximum"),
  createState("plan-picker", "/plans/new?seed=stage-9"),
  createState("plan-empty", "/occupations/nurse?seed=stage-9", tapButton(/^أضع خطة/)),
  createState("plan-partial", "/portfolio?seed=completed", openPlan, tapCheckbox(/^أراجع/)),
  createState("plan-step", "/portfolio?seed=completed", openPlan, tapButton(/^تعديل الخطوة/)),
  createState(
    "plan-undo",
    "/portfolio?seed=completed",
    openPlan,
    tapButton(/^تعديل الخطوة/),
    tapButton("حذف"),
  ),
  createState("plan-delete", "/portfolio?seed=completed", openPlan, tapButton("حذف الخطة")),
  createState("plan-limit", "/?seed=maximum", tapButton("إلى خطتي"), tapButton(/^أكتب خطوة/)),
  createState("path-missing", "/path?seed=stage-10", tapButton("أحفظ مساري")),
  createState("path-sector", "/path?seed=stage-10", tapButton(/^القطاع:/)),
  createState("path-chosen", "/path?seed=completed"),
  createState(
    "path-replace",
    "/path?seed=completed&occupationId=nurse",
    typeText("لماذا اخترتها؟", "أحب العناية بالناس"),
    tapButton("أحفظ مساري"),
  ),
  createState("portfolio-empty", "/portfolio?seed=started"),
  createState("portfolio", "/portfolio?seed=completed"),
  createState("portfolio-maximum", "/portfolio?seed=maximum", tapButton("إضافة: أهدافي")),
  createState("settings", "/settings?seed=started"),
  createState(
    "settings-reset",
    "/settings?seed=started",
    tapButton(/^حذف كل بياناتي/),
    tapButton("أحذف نهائيًا"),
  ),
  createState("about", "/about?seed=started"),
  createState("not-found", "/nowhere?seed=started"),
  createState("storage-unavailable", "/?storage=unavailable"),
  createState("storage-damaged", "/?seed=stage-3&storage=damaged"),
  createState("storage-newer", "/?seed=stage-3&storage=newer"),
];

export async function openState(
  page: Page,
  { url, prepare }: ScreenState,
  extraQuery = "",
): Promise<void> {
  await page.goto(url + extraQuery);
  await page.getByRole("button").first().waitFor();
  await prepare(page);
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_TIME_MS);
}
