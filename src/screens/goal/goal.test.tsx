import { screen } from "@testing-library/react-native";
import { createSampleGoal } from "../../../dev/seed/student-actions";
import { failWrites } from "../../../test/memory-storage";
import { pressImmediately } from "../../../test/navigation";
import {
  getHeading,
  getStageLabel,
  SAVE_FAILED_MESSAGE,
  TOO_LONG_MESSAGE,
} from "../../../test/queries";
import { pressButton, renderApp, restartApp, typeText } from "../../../test/render-app";
import { createTestServices, NOW, readRecords } from "../../../test/services";
import { createApp } from "../../state/create-app";

const GOAL_TEXT = "أتعلم الخياطة";
const listGoalTexts = (services) => readRecords(services).goals.map(({ text }) => text);

function createServicesWithGoals(texts) {
  const services = createTestServices("stage-8");
  const { actions } = createApp(services);
  for (const text of texts) actions.saveGoal({ ...createSampleGoal(NOW), text });
  return services;
}

async function typeNewGoal(text = GOAL_TEXT) {
  const services = createTestServices("stage-8");
  const app = renderApp(services, "/goals/new");
  await typeText("هدفي", text);
  return { services, app };
}

describe("the editor", () => {
  test.each([
    ["blank", "  ", "أكتب هدفي أولًا."],
    ["over-limit", "ب".repeat(201), TOO_LONG_MESSAGE],
  ])("refuses %s text with a message at the field", async (_name, text, message) => {
    const { services } = await typeNewGoal(text);
    await pressButton("أحفظ الهدف");

    expect(screen.getByRole("alert")).toHaveTextContent(message);
    expect(listGoalTexts(services)).toEqual([]);
  });

  test("updates the checklist while the student types", async () => {
    await typeNewGoal();
    await typeText("قابل للقياس", "أخيط قميصًا");

    expect(screen.getByLabelText("قابل للقياس: متحقق")).toBeOnTheScreen();
  });

  test("updates the statement while the student types", async () => {
    await typeNewGoal();
    await typeText("قابل للقياس", "أخيط قميصًا");
    expect(screen.getByText(/^هدفي: .*الخياطة.*ومقياس نجاحي: .*أخيط قميصًا/)).toBeOnTheScreen();
  });

  test("does not count today as time-bound", async () => {
    await typeNewGoal();
    await pressButton("محدد بزمن: أختار الموعد");

    expect(screen.getByText(/الموعد ليس بعد اليوم/)).toBeOnTheScreen();
  });

  test("returns to its activity, which accepts a goal that is not SMART", async () => {
    const app = renderApp(createTestServices("stage-8"), "/activities/stage-8-goal");
    await pressButton("أكتب هدفي");
    await typeText("هدفي", GOAL_TEXT);
    await pressButton("أحفظ الهدف");
    await pressButton("التالي");

    expect(app.getPathname()).toBe("/activities/stage-8-confidence");
  });

  test("keeps the text after a failed write, and saves it on retry", async () => {
    const { services } = await typeNewGoal();
    const restoreWrites = failWrites(services.storage);
    await pressButton("أحفظ الهدف");
    expect(screen.getByRole("alert")).toHaveTextContent(SAVE_FAILED_MESSAGE);
    restoreWrites();
    await pressButton("أحفظ الهدف");

    expect(listGoalTexts(services)).toEqual([GOAL_TEXT]);
  });
});

describe("a draft", () => {
  test("survives a restart", async () => {
    const { services } = await typeNewGoal();
    restartApp(services, "/goals/new");

    expect(screen.getByLabelText("هدفي")).toHaveDisplayValue(GOAL_TEXT);
  });

  test("is not a goal", async () => {
    const { services } = await typeNewGoal();
    await pressButton("رجوع");

    expect(listGoalTexts(services)).toEqual([]);
  });

  test("does not start the stage", async () => {
    await typeNewGoal();
    await pressButton("رجوع");
    expect(getStageLabel(8)).toMatch(/متاحة/);
  });

  test("can be discarded", async () => {
    const { services } = await typeNewGoal();
    restartApp(services, "/goals/new");
    await pressButton("حذف المسودة");

    expect(screen.getByLabelText("هدفي")).toHaveDisplayValue("");
    expect(readRecords(services).drafts).toEqual([]);
  });

  test("is deleted when the goal is saved", async () => {
    const { services } = await typeNewGoal();
    await pressButton("أحفظ الهدف");

    expect(readRecords(services).drafts).toEqual([]);
  });
});

describe("at five goals", () => {
  const texts = ["أ", "ب", "ج", "د", "ه"];

  test("editing still works", async () => {
    const services = createServicesWithGoals(texts);
    renderApp(services, "/portfolio");
    await pressButton("تعديل الهدف: ب");
    await typeText("هدفي", GOAL_TEXT);
    await pressButton("أحفظ الهدف");

    expect(listGoalTexts(services)).toEqual(["أ", GOAL_TEXT, "ج", "د", "ه"]);
  });

  test("a link to a new goal shows the limit", () => {
    renderApp(createServicesWithGoals(texts), "/goals/new");

    expect(getHeading("اكتملت قائمة أهدافي")).toBeOnTheScreen();
  });
});

describe("deleting", () => {
  test("offers undo, which restores the goal at its index", async () => {
    const services = createServicesWithGoals(["أ", "ب", "ج"]);
    renderApp(services, "/portfolio");
    await pressButton("حذف الهدف: ب");
    await pressButton("تراجع");

    expect(listGoalTexts(services)).toEqual(["أ", "ب", "ج"]);
  });

  test("removes one goal on a double tap", async () => {
    const services = createServicesWithGoals(["أ", "ب"]);
    renderApp(services, "/portfolio");
    await pressButton("حذف الهدف: أ");
    await pressImmediately("button", "حذف الهدف: ب");

    expect(listGoalTexts(services)).toEqual(["ب"]);
  });
});
