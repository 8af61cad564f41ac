import { screen } from "@testing-library/react-native";
import { openActivity } from "../../../test/open-activity";
import { TOO_LONG_MESSAGE } from "../../../test/queries";
import { pressButton, restartApp, typeText } from "../../../test/render-app";
import { getActivity } from "../../content/stages";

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

  test("is counted in UTF-16 units", async () => {
    openActivity(id);
    await typeText(prompt, "😀".repeat(250));
    expect(screen.getByText("500 من 500")).toBeOnTheScreen();
  });

  test("accepts 500 UTF-16 units", async () => {
    const { app } = openActivity(id);
    await typeText(prompt, "😀".repeat(250));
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
