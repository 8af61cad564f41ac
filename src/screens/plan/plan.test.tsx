import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { failWrites } from "../../../test/memory-storage";
import { listStackRoutes, pressImmediately } from "../../../test/navigation";
import { getButton, SAVE_FAILED_MESSAGE, TOO_LONG_MESSAGE } from "../../../test/queries";
import {
  pressButton,
  pressCheckbox,
  pressRadio,
  renderApp,
  restartApp,
  typeText,
} from "../../../test/render-app";
import { createTestServices, readRecords } from "../../../test/services";
import { createApp } from "../../state/create-app";

const SUGGESTION = /^إضافة: /;
const WRITE_STEP = "أكتب خطوة: المدى القصير";
const STEP_LABEL = "ماذا سأفعل؟";

const listSuggestions = () =>
  screen
    .getAllByLabelText(SUGGESTION)
    .map(({ props }) => props.accessibilityLabel.replace(SUGGESTION, ""));

/** Opens a plan whose steps are named «خطوة 1» to «خطوة stepCount». */
function openPlan({ stepCount = 0, grade = 9 } = {}) {
  const services = createTestServices("stage-9");
  const { actions } = createApp(services);
  actions.saveProfile({ firstName: "", grade, textSize: "normal" });
  const planId = actions.ensurePlan("solar-installer");
  for (let position = 1; position <= stepCount; position += 1)
    actions.addStep(planId, { text: `خطوة ${position}`, term: "short" });
  const url = `/plans/${planId}`;
  const app = renderApp(services, url);
  return { services, url, app, readSteps: () => readRecords(services).plans[0].steps };
}

describe("choosing an occupation", () => {
  test("opens its plan, and Done returns to the activity", async () => {
    const app = renderApp(createTestServices("stage-9"), "/activities/stage-9-plan");
    await pressButton("أضع خطتي");
    await pressButton("التمريض");
    await pressButton(SUGGESTION);
    await pressButton("تم");
    expect(listStackRoutes(app)).toEqual(["activities/[activityId]"]);
    await pressButton("التالي");

    expect(app.getPathname()).toBe("/activities/stage-9-supporters");
  });

  test("does not answer the task while the plan has no step", async () => {
    const { services } = openPlan();
    const app = restartApp(services, "/activities/stage-9-plan");
    await pressButton("التالي");

    expect(app.getPathname()).toBe("/activities/stage-9-plan");
  });

  test("opens the existing plan of an occupation that has one", async () => {
    const { services, url } = openPlan({ stepCount: 1 });
    const app = restartApp(services, "/plans/new");
    await pressButton("تركيب الطاقة الشمسية");

    expect(app.getPathname()).toBe(url);
    expect(readRecords(services).plans).toHaveLength(1);
  });
});

describe("suggestions", () => {
  test("depend on the grade", () => {
    openPlan({ grade: 8 });
    const gradeEightSuggestions = listSuggestions();
    screen.unmount();
    openPlan({ grade: 10 });

    expect(listSuggestions()).not.toEqual(gradeEightSuggestions);
  });

  test("become a step with one tap and are not offered again", async () => {
    const { readSteps } = openPlan();
    const text = listSuggestions().at(-1);
    await pressButton(`إضافة: ${text}`);

    expect(readSteps()).toMatchObject([{ text, term: "long", done: false }]);
    expect(listSuggestions()).not.toContain(text);
  });

  test("add one step on a double tap", async () => {
    const { readSteps } = openPlan();
    const [firstText, secondText] = listSuggestions();
    await pressButton(`إضافة: ${firstText}`);
    await pressImmediately("button", `إضافة: ${secondText}`);

    expect(readSteps()).toHaveLength(1);
  });
});

describe("a step", () => {
  test("can change its text and term", async () => {
    const { readSteps } = openPlan({ stepCount: 1 });
    await pressButton("تعديل الخطوة: خطوة 1");
    await typeText(STEP_LABEL, "أزور ورشة");
    await pressRadio("المدى الطويل");
    await pressButton("أحفظ الخطوة");

    expect(readSteps()).toMatchObject([{ text: "أزور ورشة", term: "long" }]);
  });

  test("counts in the progress once done", async () => {
    openPlan({ stepCount: 3 });
    await pressCheckbox("خطوة 2");

    expect(screen.getByText("أنجزت 1 من 3")).toBeOnTheScreen();
  });

  test.each([
    ["blank", " ", "أكتب الخطوة أولًا."],
    ["over-limit", "ب".repeat(151), TOO_LONG_MESSAGE],
  ])("refuses %s text with a message at the field", async (_name, text, message) => {
    const { readSteps } = openPlan();
    await pressButton(WRITE_STEP);
    await typeText(STEP_LABEL, text);
    await pressButton("أحفظ الخطوة");

    expect(screen.getByRole("alert")).toHaveTextContent(message);
    expect(readSteps()).toEqual([]);
  });

  test("keeps unsaved text across a restart", async () => {
    const { services, url } = openPlan();
    await pressButton(WRITE_STEP);
    await typeText(STEP_LABEL, "أزور ورشة");
    restartApp(services, url);
    await pressButton(WRITE_STEP);

    expect(screen.getByLabelText(STEP_LABEL)).toHaveDisplayValue("أزور ورشة");
  });

  test("announces a failed write once and keeps its text", async () => {
    const { services } = openPlan();
    await pressButton(WRITE_STEP);
    await typeText(STEP_LABEL, "أزور ورشة");
    failWrites(services.storage);
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await pressButton("أحفظ الخطوة");

    expect(screen.getByLabelText(STEP_LABEL)).toHaveDisplayValue("أزور ورشة");
    expect(announce.mock.calls).toEqual([[SAVE_FAILED_MESSAGE]]);
  });

  test("a double tap on Save does not press Done, which the closing sheet uncovers", async () => {
    const { app, url } = openPlan();
    await pressButton(WRITE_STEP);
    await typeText(STEP_LABEL, "أزور ورشة");
    await pressButton("أحفظ الخطوة");
    await pressImmediately("button", "تم");

    expect(app.getPathname()).toBe(url);
  });
});

describe("at 20 steps", () => {
  test.each([SUGGESTION, WRITE_STEP])("%s shows the limit", async (name) => {
    const { readSteps } = openPlan({ stepCount: 20 });
    await pressButton(name);

    expect(screen.getByRole("alert")).toHaveTextContent(/^الحد الأقصى 20 خطوة/);
    expect(readSteps()).toHaveLength(20);
  });

  test("editing still works", async () => {
    const { readSteps } = openPlan({ stepCount: 20 });
    await pressButton("تعديل الخطوة: خطوة 20");
    await typeText(STEP_LABEL, "أزور ورشة");
    await pressButton("أحفظ الخطوة");

    expect(readSteps()[19].text).toBe("أزور ورشة");
  });

  test("an undo that would exceed the limit shows the limit", async () => {
    openPlan({ stepCount: 20 });
    await pressButton("تعديل الخطوة: خطوة 1");
    await pressButton("حذف");
    await pressButton(SUGGESTION);
    await pressButton("تراجع");

    expect(screen.getByRole("alert")).toHaveTextContent(/^الحد الأقصى 20 خطوة/);
  });
});

describe("deleting", () => {
  test("a step offers undo, which restores it at its index", async () => {
    const { readSteps } = openPlan({ stepCount: 3 });
    const originalSteps = readSteps();
    await pressButton("تعديل الخطوة: خطوة 2");
    await pressButton("حذف");
    expect(readSteps()).toHaveLength(2);
    await pressButton("تراجع");

    expect(readSteps()).toEqual(originalSteps);
  });

  test("a plan asks first", async () => {
    const { services, app } = openPlan({ stepCount: 1 });
    await pressButton("حذف الخطة");
    expect(readRecords(services).plans).toHaveLength(1);
    await pressButton("أحذف الخطة");

    expect(readRecords(services).plans).toEqual([]);
    expect(app.getPathname()).toBe("/");
  });

  test("a plan deletes its unsaved step text too", async () => {
    const { services } = openPlan();
    await pressButton(WRITE_STEP);
    await typeText(STEP_LABEL, "أزور ورشة");
    await pressButton("إغلاق");
    await pressButton("حذف الخطة");
    await pressButton("أحذف الخطة");

    expect(readRecords(services).drafts).toEqual([]);
  });
});

describe("Stage Map after stage 10", () => {
  test("shows the chosen path and the next undone step", async () => {
    renderApp(createTestServices("completed"));
    expect(getButton("تركيب الطاقة الشمسية")).toBeOnTheScreen();
    await pressButton("إلى خطتي");
    await pressCheckbox("أراجع دروس الفيزياء مرتين كل أسبوع");
    await pressButton("تم");

    expect(screen.getByText(/أسأل فني طاقة شمسية عن يوم عمله/)).toBeOnTheScreen();
  });

  test("invites a plan when the path has none", async () => {
    renderApp(createTestServices("completed"));
    await pressButton("إلى خطتي");
    await pressButton("حذف الخطة");
    await pressButton("أحذف الخطة");

    expect(screen.getByText(/^أضع خطة لهذه المهنة/)).toBeOnTheScreen();
  });
});
