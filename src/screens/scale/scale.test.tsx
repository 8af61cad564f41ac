import { screen } from "@testing-library/react-native";
import { failWrites } from "../../../test/memory-storage";
import { listStackRoutes } from "../../../test/navigation";
import {
  getHeading,
  getRadio,
  getStageLabel,
  listOccupationNames,
  SAVE_FAILED_MESSAGE,
} from "../../../test/queries";
import {
  pressButton,
  pressRadio,
  renderApp,
  restartApp,
  waitForIdle,
} from "../../../test/render-app";
import { createTestServices, readRecords } from "../../../test/services";
import { storeAttempt } from "../../../test/student";
import { occupations } from "../../content/occupations";
import { scaleItems } from "../../content/scale";

const SOCIAL_SCORES = [2, 7, 1, 10, 8, 3];

async function openResult(scores) {
  const services = createTestServices("stage-5", { scores });
  const app = renderApp(services, "/scale/result");
  await waitForIdle();
  return { services, app };
}

describe("the questionnaire", () => {
  test("the first answer starts stage 4", async () => {
    renderApp(createTestServices("stage-4"), "/scale");
    await pressRadio("أحب");
    await pressButton("رجوع");

    expect(getStageLabel(4)).toMatch(/قيد الإنجاز/);
  });

  test("an earlier answer can be changed", async () => {
    const services = createTestServices("stage-4");
    renderApp(services, "/scale");
    await pressRadio("أحب");
    await pressButton("العبارة السابقة");
    await pressRadio("لا أحب");

    expect(readRecords(services).scaleAttempts[0].responses).toEqual({ [scaleItems[0].id]: false });
  });

  test("a failed write keeps the item and its response until a retry succeeds", async () => {
    const services = createTestServices("stage-4");
    renderApp(services, "/scale");
    const restoreWrites = failWrites(services.storage);
    await pressRadio("أحب");
    expect(screen.getByRole("alert")).toHaveTextContent(SAVE_FAILED_MESSAGE);
    expect(getRadio("أحب")).toBeChecked();
    restoreWrites();
    await pressRadio("أحب");

    expect(getHeading(scaleItems[1].text)).toBeOnTheScreen();
  });

  test("the result returns to the activity that opened the scale", async () => {
    const services = createTestServices("stage-4");
    storeAttempt(services, SOCIAL_SCORES, 59);
    const app = renderApp(services, "/activities/stage-4-scale");
    await pressButton("أتابع المقياس");
    await pressRadio("لا أحب");
    expect(app.getPathname()).toBe("/scale/result");
    await pressButton("أتابع");

    expect(listStackRoutes(app)).toEqual(["activities/[activityId]"]);
  });

  test("opening it after a finished attempt shows the result and starts no attempt", () => {
    const services = createTestServices("stage-5");
    const app = renderApp(services, "/scale");

    expect(app.getPathname()).toBe("/scale/result");
    expect(readRecords(services).scaleAttempts).toHaveLength(1);
  });
});

describe("a retake", () => {
  test("starts at the first item with no response", async () => {
    await openResult();
    await pressButton("أعيد المقياس");

    expect(getHeading(scaleItems[0].text)).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { checked: true })).toBeNull();
  });

  test("keeps the finished attempt", async () => {
    const { services } = await openResult();
    const [finishedAttempt] = readRecords(services).scaleAttempts;
    await pressButton("أعيد المقياس");
    expect(readRecords(services).scaleAttempts[0]).toEqual(finishedAttempt);
  });

  test("leaves the earlier result in place while it is open, and resumes", async () => {
    const services = createTestServices("stage-5");
    storeAttempt(services, SOCIAL_SCORES, 20);
    renderApp(services, "/scale/result");
    expect(screen.getByLabelText("رمز ميولي RIA")).toBeOnTheScreen();
    await pressButton("أتابع محاولتي الجديدة");

    expect(screen.getByText("21 من 60")).toBeOnTheScreen();
    expect(readRecords(services).scaleAttempts).toHaveLength(2);
  });

  test("drives the result once finished, even if the clock moved back", () => {
    const services = createTestServices("stage-5");
    storeAttempt({ ...services, getNow: () => new Date(2020, 0, 1) }, SOCIAL_SCORES);
    renderApp(services, "/scale/result");

    expect(screen.getByLabelText("رمز ميولي SEI")).toBeOnTheScreen();
  });

  test("appears first in the history, with the change of each score", async () => {
    const { services } = await openResult([9, 7, 6, 4, 2, 3]);
    storeAttempt(services, SOCIAL_SCORES);
    restartApp(services, "/scale/result");
    await pressButton("محاولاتي السابقة");

    const listTexts = (pattern) => screen.getAllByText(pattern).map(({ props }) => props.children);
    expect(listTexts(/^المحاولة/)).toEqual(["المحاولة 2", "المحاولة 1"]);
    expect(listTexts(/^(زادت|نقصت|لم تتغير)/)).toEqual([
      "نقصت 7",
      "لم تتغير",
      "نقصت 5",
      "زادت 6",
      "زادت 6",
      "لم تتغير",
    ]);
  });
});

describe("the result's wording", () => {
  test("a clear profile leads with its finding", async () => {
    await openResult([9, 7, 6, 4, 2, 3]);

    expect(getHeading("أميل إلى العمل بيديّ وفهم الأشياء")).toBeOnTheScreen();
  });

  test("distinct scores mention no tie", async () => {
    await openResult([9, 7, 6, 4, 2, 3]);
    expect(screen.queryByText(/تعادلت/)).toBeNull();
  });

  test("a tie inside the code names the tied types", async () => {
    await openResult([10, 7, 7, 0, 0, 0]);

    expect(screen.getByText(/^تعادلت درجاتي في الباحث والفني\. الترتيب/)).toBeOnTheScreen();
  });

  test("a tie names the type that the fixed order left out", async () => {
    await openResult([9, 8, 6, 2, 1, 6]);

    expect(screen.getByText(/الفني والتقليدي\. .*فلم يظهر فيه: التقليدي\.$/)).toBeOnTheScreen();
  });

  test.each([
    ["equal scores", [5, 5, 5, 5, 5, 5], /^درجاتي متقاربة/],
    ["scores within one point", [5, 6, 5, 6, 5, 5], /^درجاتي متقاربة/],
    ["all Like", [10, 10, 10, 10, 10, 10], /^أحببت كل الأنشطة/],
    ["all Dislike", [0, 0, 0, 0, 0, 0], /^لم يجذبني أي نشاط/],
  ])("%s lead with no clear preference and what to try", async (_name, scores, explanation) => {
    await openResult(scores);

    expect(getHeading("لم يظهر لي ميل واضح بعد")).toBeOnTheScreen();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(getHeading("تجارب أختار منها هذا الأسبوع")).toBeOnTheScreen();
  });

  test("a type that scored 0 is not described", async () => {
    await openResult([0, 0, 0, 8, 0, 0]);

    expect(screen.getByRole("heading", { name: /^النمط / })).toHaveTextContent(/الاجتماعي/);
  });
});

describe("the result's matches", () => {
  const listLevels = () =>
    listOccupationNames().map(
      (name) => occupations.find((occupation) => occupation.name === name).level,
    );

  test("are limited to ten", async () => {
    await openResult();

    expect(listOccupationNames()).toHaveLength(10);
  });

  test("show no percentage", async () => {
    await openResult();
    expect(screen.queryByText(/[%٪]/)).toBeNull();
  });

  test("are still ten when narrowed to training without university", async () => {
    await openResult([2, 10, 7, 8, 1, 3]);
    expect(listLevels()).toContain("specialist");
    await pressRadio("دون جامعة");

    expect(listLevels()).toHaveLength(10);
    expect(listLevels()).not.toContain("specialist");
  });

  test("continue in the browser with the same order and training length", async () => {
    await openResult();
    await pressRadio("تدريب قصير");
    const expectedNames = listOccupationNames().slice(0, 5);
    await pressButton("عرض بقية المهن");

    expect(listOccupationNames().slice(0, 5)).toEqual(expectedNames);
  });
});
