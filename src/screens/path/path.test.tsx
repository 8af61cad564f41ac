import { screen } from "@testing-library/react-native";
import { failWrites } from "../../../test/memory-storage";
import { getButton, SAVE_FAILED_MESSAGE, TOO_LONG_MESSAGE } from "../../../test/queries";
import { pressButton, pressRadio, renderApp, restartApp, typeText } from "../../../test/render-app";
import { createTestServices, readRecords } from "../../../test/services";
import { storeAttempt } from "../../../test/student";

const REASON_LABEL = "لماذا اخترتها؟";
const REASON = "أحب مساعدة الناس";
const NURSE = "التمريض";
const SOLAR_INSTALLER = "تركيب الطاقة الشمسية";

function openPath(seedName, url = "/path") {
  const services = createTestServices(seedName);
  const app = renderApp(services, url);
  return { services, app, readPath: () => readRecords(services).pathChoice };
}

async function pickSector(label) {
  await pressButton(/^القطاع: /);
  await pressRadio(label);
}

async function pickOccupation(name) {
  await pressButton(/^المهنة: /);
  await typeText("البحث عن مهنة", name);
  await pressButton(name);
}

describe("the sector", () => {
  test("narrows the occupations", async () => {
    openPath("stage-10");
    await pickSector("الصحة");
    await pressButton(/^المهنة: /);

    expect(getButton(NURSE)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: SOLAR_INSTALLER })).toBeNull();
  });

  test("is stored from the occupation", async () => {
    const { readPath } = openPath("stage-10");
    await pickOccupation(NURSE);
    await typeText(REASON_LABEL, REASON);
    await pressButton("أحفظ مساري");

    expect(readPath()).toMatchObject({ sector: "health", occupationId: "nurse", reason: REASON });
  });

  test("clears an occupation of another sector", async () => {
    openPath("completed");
    await pickSector("الصحة");

    expect(getButton("المهنة: أختار مهنة")).toBeOnTheScreen();
  });
});

describe("saving", () => {
  test("needs an occupation", async () => {
    openPath("stage-10");
    await pressButton("أحفظ مساري");

    expect(screen.getByRole("alert")).toHaveTextContent("أختار مهنة أولًا.");
  });

  test.each([
    ["a blank", " ", "أكتب السبب، ولو في جملة واحدة."],
    ["an over-limit", "ب".repeat(301), TOO_LONG_MESSAGE],
  ])("refuses %s reason with a message at the field", async (_name, reason, message) => {
    const { readPath } = openPath("stage-10", "/path?occupationId=nurse");
    await typeText(REASON_LABEL, reason);
    await pressButton("أحفظ مساري");

    expect(screen.getByRole("alert")).toHaveTextContent(message);
    expect(readPath()).toBeNull();
  });

  test("returns to the activity, which shows the choice", async () => {
    const { app } = openPath("stage-10", "/activities/stage-10-path");
    await pressButton("أختار مساري");
    await pickOccupation(NURSE);
    await typeText(REASON_LABEL, REASON);
    await pressButton("أحفظ مساري");

    expect(app.getPathname()).toBe("/activities/stage-10-path");
    expect(getButton(NURSE)).toBeOnTheScreen();
  });

  test("keeps the form after a failed write", async () => {
    const { services } = openPath("stage-10", "/path?occupationId=nurse");
    failWrites(services.storage);
    await typeText(REASON_LABEL, REASON);
    await pressButton("أحفظ مساري");

    expect(screen.getByRole("alert")).toHaveTextContent(SAVE_FAILED_MESSAGE);
    expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue(REASON);
  });

  test("leaves an unsaved form as a draft that survives a restart", async () => {
    const { services, readPath } = openPath("stage-10");
    await pickOccupation(NURSE);
    await typeText(REASON_LABEL, REASON);
    restartApp(services, "/path");

    expect(getButton(`المهنة: ${NURSE}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue(REASON);
    expect(readPath()).toBeNull();
  });
});

describe("choosing again", () => {
  async function submitAnotherPath() {
    const { readPath } = openPath("completed", "/path?occupationId=nurse");
    await typeText(REASON_LABEL, REASON);
    await pressButton("أحفظ مساري");
    return readPath;
  }

  test("replaces the path after confirmation", async () => {
    const readPath = await submitAnotherPath();
    await pressButton("أعتمد الاختيار الجديد");

    expect(readPath()).toMatchObject({ occupationId: "nurse", reason: REASON });
  });

  test("keeps the path when the confirmation is closed", async () => {
    const readPath = await submitAnotherPath();
    await pressButton("إغلاق");

    expect(readPath().occupationId).toBe("solar-installer");
  });

  test("asks nothing when the form is unchanged", async () => {
    const { app } = openPath("completed");
    await pressButton("أحفظ مساري");

    expect(app.getPathname()).toBe("/");
  });

  test("does not prefill the reason that was given for another occupation", () => {
    openPath("completed", "/path?occupationId=nurse");

    expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue("");
  });
});

describe("the match", () => {
  test("is explained when weak", () => {
    const services = createTestServices("stage-10", { scores: [0, 9, 8, 7, 1, 0] });
    renderApp(services, "/path?occupationId=solar-installer");
    expect(screen.getByText(/^أنماطها ليست من أعلى أنماطي/)).toBeOnTheScreen();
  });

  test("does not block saving when weak", async () => {
    const services = createTestServices("stage-10", { scores: [0, 9, 8, 7, 1, 0] });
    renderApp(services, "/path?occupationId=solar-installer");
    await typeText(REASON_LABEL, REASON);
    await pressButton("أحفظ مساري");

    expect(readRecords(services).pathChoice.occupationId).toBe("solar-installer");
  });

  test("is recomputed after a retake", () => {
    const services = createTestServices("completed", { scores: [10, 4, 0, 1, 1, 6] });
    renderApp(services, "/path");
    expect(screen.getByText("قريبة جدًا من ميولي")).toBeOnTheScreen();
    storeAttempt(services, [0, 9, 8, 7, 1, 0]);
    restartApp(services, "/path");

    expect(screen.getByText("بعيدة عن ميولي الحالية")).toBeOnTheScreen();
  });

  test("the form opens on return from finishing the scale", async () => {
    const services = createTestServices("stage-4");
    storeAttempt(services, [9, 7, 6, 4, 2, 3], 59);
    renderApp(services, "/path");
    await pressButton("إلى مقياس الميول");
    await pressRadio("لا أحب");
    await pressButton("أتابع");

    expect(getButton("أحفظ مساري")).toBeOnTheScreen();
  });
});
