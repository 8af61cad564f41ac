import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { failWrites } from "../../../test/memory-storage";
import { listStackRoutes } from "../../../test/navigation";
import { getHeading, SAVE_FAILED_MESSAGE, TOO_LONG_MESSAGE } from "../../../test/queries";
import {
  pressButton,
  pressCheckbox,
  pressRadio,
  renderApp,
  typeText,
} from "../../../test/render-app";
import { createTestServices, readRecords } from "../../../test/services";

const NAME_LABEL = "اسمي الأول (اختياري)";

describe("the profile settings", () => {
  async function openSettings() {
    const services = createTestServices("started");
    renderApp(services);
    await pressButton("الإعدادات");
    return services;
  }

  test("a new name appears on Stage Map", async () => {
    await openSettings();
    await typeText(NAME_LABEL, "سامي");
    await pressButton("رجوع");

    expect(getHeading(/^أهلًا .*سامي/)).toBeOnTheScreen();
  });

  test("an over-limit name is marked and does not block the grade", async () => {
    const services = await openSettings();
    await typeText(NAME_LABEL, "ب".repeat(31));
    await pressRadio("العاشر");

    expect(screen.getByRole("alert")).toHaveTextContent(TOO_LONG_MESSAGE);
    expect(readRecords(services).profile).toMatchObject({ firstName: "ليان", grade: 10 });
  });

  test("the large text size enlarges the text at once", async () => {
    await openSettings();
    const getTitleSize = () => StyleSheet.flatten(getHeading("الإعدادات").props.style).fontSize;
    const normalSize = getTitleSize();
    await pressRadio("كبير");

    expect(getTitleSize()).toBeGreaterThan(normalSize);
  });

  test("a failed write is retried by the next change", async () => {
    const services = await openSettings();
    const restoreWrites = failWrites(services.storage);
    await typeText(NAME_LABEL, "سامي");
    expect(screen.getByRole("alert")).toHaveTextContent(SAVE_FAILED_MESSAGE);
    restoreWrites();
    await pressRadio("العاشر");

    expect(readRecords(services).profile).toMatchObject({ firstName: "سامي", grade: 10 });
  });
});

describe("Reset", () => {
  async function submitReset(word = "حذف") {
    await pressButton("الإعدادات");
    await pressButton(/^حذف كل بياناتي/);
    await typeText(/للتأكيد/, word);
    await pressButton("أحذف نهائيًا");
  }

  test.each(["", "احذف"])("refuses the word %j", async (word) => {
    const services = createTestServices("stage-2");
    renderApp(services);
    await submitReset(word);

    expect(screen.getByRole("alert")).toHaveTextContent("أكتب كلمة «حذف» كما هي.");
    expect(readRecords(services).profile).not.toBeNull();
  });

  test("accepts the word with spaces, vowel marks and tatweel", async () => {
    const app = renderApp(createTestServices("stage-2"));
    await submitReset(" حَـذْف ");

    expect(app.getPathname()).toBe("/welcome");
  });

  test("leaves only Welcome in the history", async () => {
    const app = renderApp(createTestServices("stage-2"));
    await submitReset();
    expect(listStackRoutes(app)).toEqual(["welcome"]);
  });

  test("is followed by a new start on an empty Stage Map", async () => {
    const app = renderApp(createTestServices("stage-2"));
    await submitReset();
    await pressRadio("الثامن");
    await pressButton("أبدأ");

    expect(listStackRoutes(app)).toEqual(["index"]);
    expect(screen.getByText("0/10")).toBeOnTheScreen();
  });

  test("deletes drafts and preserved damaged records", async () => {
    const services = createTestServices("stage-8");
    services.storage.set("goals", "{");
    renderApp(services, "/goals/new");
    await pressButton("أتابع");
    await typeText("هدفي", "أتعلم الخياطة");
    await pressButton("رجوع");
    await submitReset();

    expect([...services.storage.values.keys()]).toEqual([]);
  });

  test("empties the comparison, which is held in memory", async () => {
    renderApp(createTestServices("started"), "/occupations/nurse");
    await pressCheckbox("المقارنة: التمريض");
    await pressButton("رجوع");
    await submitReset();
    await pressRadio("الثامن");
    await pressButton("أبدأ");
    await pressButton("أستكشف المهن");
    await pressButton("مقارنة المهن");

    expect(getHeading("أقارن قبل أن أقرر")).toBeOnTheScreen();
  });

  test("shows a toast and stays in Settings when the storage cannot be cleared", async () => {
    const services = createTestServices("stage-2");
    jest.spyOn(services.storage, "clearAll").mockImplementation(() => {
      throw new Error("Simulated clearAll failure");
    });
    const app = renderApp(services);
    await submitReset();

    expect(app.getPathname()).toBe("/settings");
    expect(screen.getByRole("alert")).toHaveTextContent(SAVE_FAILED_MESSAGE);
  });
});
