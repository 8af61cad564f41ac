import { screen } from "@testing-library/react-native";
import { failWrites } from "../../../test/memory-storage";
import { openActivity } from "../../../test/open-activity";
import { getRadio, getStageLabel, SAVE_FAILED_MESSAGE } from "../../../test/queries";
import {
  pressButton,
  pressCheckbox,
  pressRadio,
  restartApp,
  typeText,
} from "../../../test/render-app";
import { getActivity } from "../../content/stages";

test.each([
  ["stage-1-self-knowledge", "أختار درجة لأتابع."],
  ["stage-1-fair-description", "أضع كل العبارات في مجموعاتها لأتابع."],
  ["stage-1-traits", "أختار صفة واحدة على الأقل لأتابع."],
  ["stage-1-proud-moment", "أكتب إجابتي لأتابع."],
  ["stage-2-desires", "أختار إجابة واحدة على الأقل لأتابع."],
  ["stage-2-needs", "أختار درجة هنا لأتابع."],
  ["stage-4-scale", "أكمل المقياس لأتابع."],
  ["stage-7-fallback", "أختار مهنة لأتابع."],
  ["stage-8-goal", "أحفظ هدفًا واحدًا لأتابع."],
  ["stage-9-plan", "أضع خطة فيها خطوة واحدة على الأقل لأتابع."],
  ["stage-10-path", "أختار مساري لأتابع."],
])("Next stays on unanswered %s and marks it", async (activityId, message) => {
  const { app, url } = openActivity(activityId);
  await pressButton("التالي");

  expect(app.getPathname()).toBe(url);
  expect(screen.getByRole("alert")).toHaveTextContent(message);
});

describe("moving between activities", () => {
  test("Previous is allowed on an unanswered activity", async () => {
    const { app } = openActivity("stage-1-self-knowledge");
    await pressButton("السابق");

    expect(app.getPathname()).toBe("/activities/stage-1-group-role");
  });

  test("a passed reading card adds no percent", async () => {
    const { services } = openActivity("stage-2-personality");
    await pressButton("التالي");
    restartApp(services);
    expect(getStageLabel(2)).toMatch(/، 0%$/);
  });

  test("Continue moves on after a reading card", async () => {
    const { services } = openActivity("stage-2-personality");
    await pressButton("التالي");
    const app = restartApp(services);
    await pressButton("أتابع من حيث توقفت");

    expect(app.getPathname()).toBe("/activities/stage-2-need-kinds");
  });

  test("an optional activity can be skipped", async () => {
    const { app } = openActivity("stage-2-under-pressure");
    await pressButton("التالي");

    expect(app.getPathname()).toBe("/activities/stage-2-small-step");
  });

  test("the last activity leads to the first unanswered required one", async () => {
    const { app } = openActivity("stage-1-next-step");
    await pressButton("إلى الملخص");

    expect(app.getPathname()).toBe("/activities/stage-1-group-role");
  });

  test("the occupation browser returns to its activity, and needs no favourite", async () => {
    const { app } = openActivity("stage-6-browse");
    await pressButton("أتصفح المهن");
    await pressButton("رجوع");
    await pressButton("التالي");

    expect(app.getPathname()).toBe("/activities/stage-6-practice");
  });
});

describe("a failed write", () => {
  const { id, prompt } = getActivity("stage-1-proud-moment");

  test("shows one toast and keeps the text", async () => {
    failWrites(openActivity(id).services.storage);
    await typeText(prompt, "ساعدت");
    await typeText(prompt, "ساعدت أخي");

    expect(screen.getByRole("alert")).toHaveTextContent(SAVE_FAILED_MESSAGE);
    expect(screen.getByLabelText(prompt)).toHaveDisplayValue("ساعدت أخي");
  });

  test("keeps the choice and does not advance", async () => {
    const { services, app, url } = openActivity("stage-1-group-role");
    failWrites(services.storage);
    await pressRadio("اقتراح الأفكار");
    await pressButton("التالي");

    expect(app.getPathname()).toBe(url);
    expect(getRadio("اقتراح الأفكار")).toBeChecked();
  });

  test("does not pass a reading card", async () => {
    const { services, app, url } = openActivity("stage-1-self-image");
    failWrites(services.storage);
    await pressButton("التالي");

    expect(app.getPathname()).toBe(url);
  });

  test("is retried by Next", async () => {
    const { services, app, readAnswer } = openActivity(id);
    const restoreWrites = failWrites(services.storage);
    await typeText(prompt, "ساعدت أخي");
    restoreWrites();
    await pressButton("التالي");

    expect(readAnswer()).toBe("ساعدت أخي");
    expect(app.getPathname()).toBe("/activities/stage-1-next-step");
  });

  test("is retried by the next change, which hides the toast", async () => {
    const { activity, services, readAnswer } = openActivity("stage-2-desires");
    const [first, second] = activity.options;
    const restoreWrites = failWrites(services.storage);
    await pressCheckbox(first.label);
    restoreWrites();
    await pressCheckbox(second.label);

    expect(readAnswer()).toEqual([first.id, second.id]);
    expect(screen.queryByRole("alert")).toBeNull();
  });
});
