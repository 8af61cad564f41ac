import { screen } from "@testing-library/react-native";
import { failWrites } from "../../../test/memory-storage";
import { pressImmediately } from "../../../test/navigation";
import {
  getButton,
  getCheckbox,
  getHeading,
  getRadio,
  getStageLabel,
  SAVE_FAILED_MESSAGE,
  TOO_LONG_MESSAGE,
} from "../../../test/queries";
import {
  pressButton,
  pressCheckbox,
  pressRadio,
  renderApp,
  restartApp,
  typeText,
} from "../../../test/render-app";
import { createTestServices, readRecords } from "../../../test/services";
import { getOccupation } from "../../content/occupations";
import { getActivity } from "../../content/stages";
import { findAnswerValue } from "../../domain/answers";

/** Opens an activity with the earlier stages completed and its own stage unanswered. */
function openActivity(activityId) {
  const activity = getActivity(activityId);
  const services = createTestServices(`stage-${activity.stageNumber}`);
  const url = `/activities/${activityId}`;
  const app = renderApp(services, url);
  const readAnswer = () => findAnswerValue(readRecords(services).answers, activityId);
  return { activity, services, url, app, readAnswer };
}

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

  test("Continue moves on after a reading card, which adds no percent", async () => {
    const { services } = openActivity("stage-2-personality");
    await pressButton("التالي");
    const app = restartApp(services);
    expect(getStageLabel(2)).toMatch(/، 0%$/);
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

describe("choices and ratings", () => {
  test("a single choice stores the id of the last option pressed", async () => {
    const { readAnswer } = openActivity("stage-1-group-role");
    await pressRadio("اقتراح الأفكار");
    await pressRadio("ترتيب المهام والوقت");

    expect(readAnswer()).toBe("organizing");
  });

  test("a wrong choice names the best answer and does not block Next", async () => {
    const { activity, app } = openActivity("stage-2-unmet-need");
    const isCorrect = ({ id }) => id === activity.correctOptionId;
    await pressRadio(activity.options.find((option) => !isCorrect(option)).label);
    expect(screen.getByText(`الأنسب: ${activity.options.find(isCorrect).label}`)).toBeOnTheScreen();
    await pressButton("التالي");

    expect(app.getPathname()).toBe("/activities/stage-2-under-pressure");
  });

  test("a multiple choice refuses an option beyond its limit", async () => {
    const { activity, readAnswer } = openActivity("stage-2-desires");
    for (const { label } of activity.options.slice(0, 4)) await pressCheckbox(label);

    expect(screen.getByRole("alert")).toHaveTextContent(/^اخترت 3 إجابات/);
    expect(readAnswer()).toEqual(activity.options.slice(0, 3).map(({ id }) => id));
  });

  test("a rating is checked again after a restart", async () => {
    const { services, url } = openActivity("stage-1-self-knowledge");
    await pressRadio(/: 4 من 5$/);
    restartApp(services, url);

    expect(getRadio(/: 4 من 5$/)).toBeChecked();
  });

  test("a rating list needs every option rated", async () => {
    const { activity, app, url } = openActivity("stage-7-factors");
    for (const { label } of activity.options.slice(1)) await pressRadio(`${label}: 3 من 5`);
    await pressButton("التالي");

    expect(app.getPathname()).toBe(url);
  });

  test("the fallback choice offers the alternatives of a favourite", async () => {
    const { readAnswer } = openActivity("stage-7-fallback");
    const [alternativeId] = getOccupation("nurse").alternativeIds;
    await pressRadio(getOccupation(alternativeId).name);

    expect(readAnswer()).toBe(alternativeId);
  });
});

describe("sort", () => {
  const sort = getActivity("stage-1-fair-description");
  const [firstItem] = sort.options;
  const correctGroup = sort.groups.find(({ id }) => id === firstItem.groupId);
  const wrongGroup = sort.groups.find((group) => group !== correctGroup);

  test("a correct placement is confirmed with its reason", async () => {
    openActivity(sort.id);
    await pressButton(correctGroup.label);

    expect(screen.getByText("إجابة موفقة")).toBeOnTheScreen();
    expect(screen.getByText(firstItem.feedback)).toBeOnTheScreen();
  });

  test("a wrong placement names the best group", async () => {
    openActivity(sort.id);
    await pressButton(wrongGroup.label);

    expect(screen.getByText(`الأنسب: ${correctGroup.label}`)).toBeOnTheScreen();
  });

  test("a placed item moves to another group", async () => {
    const { readAnswer } = openActivity(sort.id);
    await pressButton(wrongGroup.label);
    await pressButton(firstItem.label);
    await pressRadio(correctGroup.label);

    expect(readAnswer()).toEqual({ [wrongGroup.id]: [], [correctGroup.id]: [firstItem.id] });
  });

  test("moving an earlier item to its correct group shows that item's feedback", async () => {
    openActivity(sort.id);
    await pressButton(wrongGroup.label);
    await pressButton(correctGroup.label);
    await pressButton(firstItem.label);
    await pressRadio(correctGroup.label);

    expect(getButton(firstItem.label)).toHaveTextContent(/إجابة موفقة/);
  });

  test("a sort of opinions marks nothing right or wrong", async () => {
    const { activity } = openActivity("stage-6-environment-match");
    await pressButton(activity.groups[0].label);

    expect(screen.queryByText(/إجابة موفقة|الأنسب:/)).toBeNull();
  });

  test("Next is refused with one item unplaced", async () => {
    const { app, url } = openActivity(sort.id);
    for (const _item of sort.options.slice(1)) await pressButton(correctGroup.label);
    await pressButton("التالي");

    expect(app.getPathname()).toBe(url);
  });

  test("a double tap places one item", async () => {
    const { readAnswer } = openActivity(sort.id);
    await pressButton(correctGroup.label);
    await pressImmediately("button", wrongGroup.label);

    expect(readAnswer()).toEqual({ [correctGroup.id]: [firstItem.id] });
  });
});

describe("self versus others", () => {
  test("only the other viewpoints offer «لا أعرف»", async () => {
    openActivity("stage-1-traits");
    expect(screen.queryByRole("checkbox", { name: "لا أعرف" })).toBeNull();
    await pressRadio("عائلتي");

    expect(getCheckbox("لا أعرف")).toBeOnTheScreen();
  });

  test("«لا أعرف» clears the traits of its viewpoint", async () => {
    openActivity("stage-1-traits");
    await pressRadio("عائلتي");
    await pressCheckbox("الصبر");
    await pressCheckbox("لا أعرف");

    expect(getCheckbox("الصبر")).not.toBeChecked();
  });

  test("Next steps through all four viewpoints before it leaves", async () => {
    const { app, readAnswer } = openActivity("stage-1-traits");
    for (const label of ["الصبر", "لا أعرف", "المرح", "لا أعرف"]) {
      await pressCheckbox(label);
      await pressButton("التالي");
    }

    expect(app.getPathname()).toBe("/activities/stage-1-story-return-to-school");
    expect(readAnswer()).toEqual({
      self: ["patience"],
      family: ["unknown"],
      friends: ["cheerfulness"],
      teachers: ["unknown"],
    });
  });

  test("a restart resumes at the first unanswered viewpoint", async () => {
    const { services, url } = openActivity("stage-1-traits");
    await pressCheckbox("الصبر");
    restartApp(services, url);

    expect(getHeading("ما الصفات التي تراها عائلتي فيّ؟")).toBeOnTheScreen();
  });
});

describe("short text", () => {
  const { id, prompt } = getActivity("stage-1-proud-moment");

  test("is stored as typed on every change", async () => {
    const { readAnswer } = openActivity(id);
    await typeText(prompt, " ساعدت ");

    expect(readAnswer()).toBe(" ساعدت ");
  });

  test("is unanswered with only whitespace and invisible marks", async () => {
    openActivity(id);
    await typeText(prompt, " \n\u200F\u200B");
    await pressButton("التالي");

    expect(screen.getByRole("alert")).toHaveTextContent("أكتب إجابتي لأتابع.");
  });

  test("accepts 500 UTF-16 units, and the counter agrees", async () => {
    const { app } = openActivity(id);
    await typeText(prompt, "😀".repeat(250));
    expect(screen.getByText("500 من 500")).toBeOnTheScreen();
    await pressButton("التالي");

    expect(app.getPathname()).toBe("/activities/stage-1-next-step");
  });

  test("refuses 501 units with a message at the field", async () => {
    const { app, url } = openActivity(id);
    await typeText(prompt, "ب".repeat(501));
    await pressButton("التالي");

    expect(app.getPathname()).toBe(url);
    expect(screen.getByRole("alert")).toHaveTextContent(TOO_LONG_MESSAGE);
  });

  test("keeps over-limit text across a restart", async () => {
    const { services, url } = openActivity(id);
    await typeText(prompt, "ب".repeat(501));
    restartApp(services, url);

    expect(screen.getByLabelText(prompt)).toHaveDisplayValue("ب".repeat(501));
  });

  test("shows shortened text, not the over-limit draft, after a restart", async () => {
    const { services, url } = openActivity(id);
    await typeText(prompt, "ب".repeat(501));
    await typeText(prompt, "ساعدت أخي");
    restartApp(services, url);

    expect(screen.getByLabelText(prompt)).toHaveDisplayValue("ساعدت أخي");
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
