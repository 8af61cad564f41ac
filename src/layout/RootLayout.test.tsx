import { fireEvent, screen } from "@testing-library/react-native";
import { getHeading } from "../../test/queries";
import { pressButton, pressRadio, renderApp, restartApp, waitForIdle } from "../../test/render-app";
import { createTestServices, readRecords } from "../../test/services";
import { getActivity } from "../content/stages";
import { SCHEMA_VERSION } from "../state/migrations";

afterEach(() => jest.restoreAllMocks());

describe("storage that cannot open", () => {
  function renderWithUnavailableStorage() {
    const services = createTestServices("stage-3");
    const spy = jest.spyOn(services.storage, "getString").mockImplementation(() => {
      throw new Error("Simulated open failure");
    });
    renderApp(services);
    return spy;
  }

  test("stays on the failure screen while Retry fails", async () => {
    renderWithUnavailableStorage();
    await pressButton("أحاول مرة أخرى");

    expect(getHeading("تعذّر فتح بياناتي")).toBeOnTheScreen();
  });

  test("opens the student's work when Retry succeeds", async () => {
    renderWithUnavailableStorage().mockRestore();
    await pressButton("أحاول مرة أخرى");

    expect(screen.getByText("2/10")).toBeOnTheScreen();
  });
});

test("data from a newer version is left untouched, with a request to update", async () => {
  const services = createTestServices("stage-3");
  services.storage.set("goals", JSON.stringify({ version: SCHEMA_VERSION + 1, data: {} }));
  const storedValues = new Map(services.storage.values);
  renderApp(services, "/stages/2/summary");
  await pressButton("أحاول مرة أخرى");

  expect(getHeading("يحتاج التطبيق إلى تحديث")).toBeOnTheScreen();
  expect(services.storage.values).toEqual(storedValues);
});

describe("a damaged record", () => {
  function renderWithDamagedRecord(key) {
    const services = createTestServices("stage-3");
    services.storage.set(key, '{"version":1,"da');
    renderApp(services);
    return services;
  }

  test("is reported, and the other records open", async () => {
    renderWithDamagedRecord("goals");
    expect(getHeading("تعذّرت قراءة جزء من بياناتي")).toBeOnTheScreen();
    await pressButton("أتابع");

    expect(screen.getByText("2/10")).toBeOnTheScreen();
  });

  test("is not reported again after a restart", async () => {
    const services = renderWithDamagedRecord("goals");
    await pressButton("أتابع");
    restartApp(services);

    expect(screen.getByText("2/10")).toBeOnTheScreen();
  });

  test("leads to Welcome with the work intact when it is the profile", async () => {
    renderWithDamagedRecord("profile");
    await pressButton("أتابع");
    await pressRadio("العاشر");
    await pressButton("أبدأ");

    expect(screen.getByText("2/10")).toBeOnTheScreen();
  });
});

test("a missing profile leads to Welcome with the work intact", async () => {
  const services = createTestServices("stage-3");
  services.storage.values.delete("profile");
  renderApp(services);
  await pressRadio("العاشر");
  await pressButton("أبدأ");

  expect(screen.getByText("2/10")).toBeOnTheScreen();
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
  "summary %i opens when only the profile and the progress survive",
  (stageNumber) => {
    const services = createTestServices("completed");
    for (const key of services.storage.values.keys())
      if (key !== "profile" && key !== "stageProgress") services.storage.values.delete(key);
    renderApp(services, `/stages/${stageNumber}/summary`);

    expect(getHeading(/^أنهيت مرحلة/)).toBeOnTheScreen();
  },
);

describe("the error boundary", () => {
  function ThrowingDatePicker() {
    throw new Error("Simulated render failure");
  }

  async function crashGoalEditor() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => {});
    const services = { ...createTestServices("stage-8"), DatePicker: ThrowingDatePicker };
    renderApp(services, "/goals/new");
    fireEvent.changeText(screen.getByLabelText("هدفي"), "أتعلم الخياطة");
    await pressButton(/^محدد بزمن:/);
    return services;
  }

  test("replaces a screen that throws", async () => {
    await crashGoalEditor();

    expect(getHeading("حدث خطأ غير متوقع")).toBeOnTheScreen();
  });

  test("reopens the app on Retry, with the draft kept", async () => {
    const services = await crashGoalEditor();
    await pressButton("أحاول مرة أخرى");

    expect(screen.queryByText("حدث خطأ غير متوقع")).toBeNull();
    expect(readRecords(services).drafts).toMatchObject([{ fields: { text: "أتعلم الخياطة" } }]);
  });
});

describe("screens lower in the stack", () => {
  const question = getActivity("stage-1-proud-moment");

  async function openTextActivityAboveThreeScreens() {
    renderApp(createTestServices("completed"));
    await pressButton("ملفي");
    await pressButton("من أنا");
    await pressButton(`تعديل: ${question.label}`);
    await waitForIdle();
    await waitForIdle();
  }

  /** A component that renders gives its children new props objects. One list per stack screen. */
  const listPropsByScreen = () =>
    screen
      .UNSAFE_getAllByType("RNSScreen")
      .map((stackScreen) => stackScreen.findAll(() => true).map(({ props }) => props));

  test("a keystroke re-renders the current screen only", async () => {
    await openTextActivityAboveThreeScreens();
    const previousProps = new Set(listPropsByScreen().flat());
    fireEvent.changeText(screen.getByLabelText(question.prompt), "ساعدت أخي");

    const [stageMap, portfolio, summary, activity] = listPropsByScreen().map((screenProps) =>
      screenProps.some((props) => !previousProps.has(props)),
    );
    expect({ stageMap, portfolio, summary, activity }).toEqual({
      stageMap: false,
      portfolio: false,
      summary: false,
      activity: true,
    });
  });

  test("a screen shows the change when it is focused again", async () => {
    await openTextActivityAboveThreeScreens();
    fireEvent.changeText(screen.getByLabelText(question.prompt), "ساعدت أخي");
    await pressButton("رجوع");

    expect(screen.getByText(/ساعدت أخي/)).toBeOnTheScreen();
  });
});
