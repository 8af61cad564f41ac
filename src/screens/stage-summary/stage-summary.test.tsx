import { screen } from "@testing-library/react-native";
import { failWrites } from "../../../test/memory-storage";
import { listStackRoutes, pressSystemBack } from "../../../test/navigation";
import { getHeading, getStageLabel, SAVE_FAILED_MESSAGE } from "../../../test/queries";
import {
  pressButton,
  pressCheckbox,
  pressRadio,
  renderApp,
  restartApp,
  typeText,
} from "../../../test/render-app";
import { createTestServices, readRecords } from "../../../test/services";
import { getActivity, stages } from "../../content/stages";

const isCompleted = (services, stageNumber) =>
  readRecords(services).stageProgress.some(
    (progress) => progress.stageNumber === stageNumber && progress.completedAt,
  );

describe("opening a summary by URL", () => {
  test("never completes a stage with unanswered required activities", () => {
    const services = createTestServices("started");
    const app = renderApp(services, "/stages/1/summary");

    expect(app.getPathname()).toBe("/stages/1");
    expect(isCompleted(services, 1)).toBe(false);
  });

  test.each(stages.map(({ number }) => number))("completes answered stage %i", (stageNumber) => {
    const services = createTestServices(`answered-${stageNumber}`);
    renderApp(services, `/stages/${stageNumber}/summary`);

    expect(isCompleted(services, stageNumber)).toBe(true);
  });

  test("offers a retry when the completion cannot be saved", async () => {
    const services = createTestServices("answered-1");
    const restoreWrites = failWrites(services.storage);
    renderApp(services, "/stages/1/summary");
    expect(screen.getByRole("alert")).toHaveTextContent(SAVE_FAILED_MESSAGE);
    restoreWrites();
    await pressButton("أحفظ إنهاء المرحلة");

    expect(isCompleted(services, 1)).toBe(true);
  });
});

describe("finishing a stage", () => {
  test("announces the next stage the first time only", () => {
    const services = createTestServices("answered-1");
    renderApp(services, "/stages/1/summary");
    expect(screen.getByText("فُتحت مرحلة «شخصيتي ورغباتي»")).toBeOnTheScreen();
    restartApp(services, "/stages/1/summary");

    expect(screen.queryByText(/^فُتحت مرحلة/)).toBeNull();
  });

  test("leaves no activity in the history", async () => {
    const app = renderApp(createTestServices("answered-1"));
    await pressButton(/^1\. /);
    await pressButton("أتابع");
    expect(app.getPathname()).toBe("/stages/1/summary");
    await pressSystemBack();

    expect(listStackRoutes(app)).toEqual(["index"]);
  });

  test("stays on the last activity when the completion cannot be saved", async () => {
    const services = createTestServices("answered-1");
    const app = renderApp(services, "/activities/stage-1-next-step");
    failWrites(services.storage);
    await pressButton("إلى الملخص");

    expect(app.getPathname()).toBe("/activities/stage-1-next-step");
    expect(screen.getByRole("alert")).toHaveTextContent(SAVE_FAILED_MESSAGE);
  });

  test("stage 10 celebrates and leads to the portfolio", async () => {
    const app = renderApp(createTestServices("answered-10"));
    await pressButton(/^10\. /);
    await pressButton("أتابع");
    expect(getHeading("أنهيت المراحل العشر")).toBeOnTheScreen();
    await pressButton("إلى ملفي");

    expect(listStackRoutes(app)).toEqual(["index", "portfolio"]);
  });
});

describe("a completed stage", () => {
  async function openCompletedSummary(stageNumber) {
    const app = renderApp(createTestServices(`stage-${stageNumber + 1}`));
    await pressButton(new RegExp(`^${stageNumber}\\. `));
    await pressButton("ملخص المرحلة");
    return app;
  }

  test("has an edit link for each of its six answers", async () => {
    await openCompletedSummary(1);

    expect(screen.getAllByRole("button", { name: /^تعديل: / })).toHaveLength(6);
  });

  test("shows an edited answer on return to its summary", async () => {
    await openCompletedSummary(1);
    await pressButton("تعديل: دوري في الفريق");
    await pressRadio("ترتيب المهام والوقت");
    await pressButton("رجوع");

    expect(getHeading("ملخص المرحلة")).toBeOnTheScreen();
    expect(screen.getByText("ترتيب المهام والوقت")).toBeOnTheScreen();
  });

  test("returns from its last activity to the summary that is already open", async () => {
    const app = await openCompletedSummary(1);
    await pressButton("تعديل: خطوتي لمعرفة نفسي");
    await pressButton("إلى الملخص");

    expect(listStackRoutes(app)).toEqual(["index", "stages/[stageNumber]/summary"]);
  });

  test("stays completed with a lower percent after an answer is cleared", async () => {
    await openCompletedSummary(1);
    await pressButton("تعديل: موقف أفتخر به");
    await typeText(getActivity("stage-1-proud-moment").prompt, "");
    await pressButton("رجوع");
    await pressButton("إلى المراحل");

    expect(getStageLabel(1)).toMatch(/مكتملة، 80%$/);
    expect(getStageLabel(2)).toMatch(/متاحة/);
  });

  test("stays completed with a lower percent after the last goal is deleted", async () => {
    await openCompletedSummary(8);
    await pressButton(/^حذف الهدف: /);
    await pressButton("إلى المراحل");

    expect(getStageLabel(8)).toMatch(/مكتملة، 83%$/);
    expect(getStageLabel(9)).toMatch(/متاحة/);
  });

  test("recaps a cleared viewpoint as unanswered, not as «لا أعرف»", async () => {
    await openCompletedSummary(1);
    await pressButton("تعديل: صفاتي في نظري ونظر غيري");
    for (const label of ["الصبر", "التعاون", "الجرأة", "الدقة"]) await pressCheckbox(label);
    await pressButton("رجوع");

    expect(screen.getByText(/عائلتي: الصبر/)).not.toHaveTextContent(/أنا: لا أعرف/);
  });
});
