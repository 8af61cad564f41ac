import { screen } from "@testing-library/react-native";
import { failWrites } from "../../../test/memory-storage";
import { getRadio, SAVE_FAILED_MESSAGE, TOO_LONG_MESSAGE } from "../../../test/queries";
import { pressButton, pressRadio, renderApp, typeText } from "../../../test/render-app";
import { createTestServices } from "../../../test/services";

const NAME_LABEL = "اسمي الأول (اختياري)";

describe("Welcome", () => {
  test("needs a grade", async () => {
    renderApp(createTestServices());
    await pressButton("أبدأ");

    expect(screen.getByRole("alert")).toHaveTextContent("أختار صفّي أولًا.");
  });

  test("refuses a name of 31 characters", async () => {
    const app = renderApp(createTestServices());
    await pressRadio("التاسع");
    await typeText(NAME_LABEL, "ب".repeat(31));
    await pressButton("أبدأ");

    expect(app.getPathname()).toBe("/welcome");
    expect(screen.getByRole("alert")).toHaveTextContent(TOO_LONG_MESSAGE);
  });

  test("keeps the form after a failed write", async () => {
    const services = createTestServices();
    renderApp(services);
    failWrites(services.storage);
    await pressRadio("التاسع");
    await pressButton("أبدأ");

    expect(screen.getByRole("alert")).toHaveTextContent(SAVE_FAILED_MESSAGE);
    expect(getRadio("التاسع")).toBeChecked();
  });
});
