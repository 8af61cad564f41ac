import { screen } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import { createFakeAds } from "../dev/ads-fake";
import { createSampleGoal } from "../dev/seed/student-actions";
import { scaleItems } from "../src/content/scale";
import { getStage, stages } from "../src/content/stages";
import { createApp } from "../src/state/create-app";
import { answerScaleItems, completeActivities } from "./complete-activities";
import { pressButton, pressRadio, renderApp, restartApp, typeText } from "./render-app";
import { createDatePicker, createTestServices, NOW, readRecords } from "./services";

const getStageRow = (number, status) =>
  screen.getByRole("button", { name: new RegExp(`^${number}\\. .*${status}`) });

test("1. a fresh install shows stage 1 available, the rest locked and 0/10", async () => {
  renderApp(createTestServices());
  await pressRadio("التاسع");
  await pressButton("أبدأ");

  expect(getStageRow(1, "متاحة")).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /مقفلة/ })).toHaveLength(9);
  expect(screen.getByText("0/10")).toBeOnTheScreen();
});

test("2. stage 1 is in progress after a restart, and Continue opens the next activity", async () => {
  const services = createTestServices("started");
  renderApp(services, "/stages/1");
  await pressButton("أبدأ");
  await pressRadio("اقتراح الأفكار");

  const app = restartApp(services);
  await pressButton(/^1\. .*قيد الإنجاز/);
  await pressButton("أتابع");

  expect(app.getPathname()).toBe(`/activities/${getStage(1).activities[1].id}`);
});

test("3. Next stays on an empty required activity and marks it", async () => {
  const app = renderApp(createTestServices("started"), "/activities/stage-1-group-role");
  await pressButton("التالي");

  expect(app.getPathname()).toBe("/activities/stage-1-group-role");
  expect(screen.getByRole("alert")).toHaveTextContent("أختار إجابة لأتابع.");
});

test("4. finishing stage 1 shows self versus others and unlocks stage 2", async () => {
  renderApp(createTestServices("started"));
  await pressButton(/^1\. /);
  await pressButton("أبدأ");
  await completeActivities(getStage(1));

  expect(screen.getByLabelText("التعاون: أنا وعائلتي وأصدقائي ومعلميّ")).toBeOnTheScreen();
  await pressButton("إلى المراحل");
  expect(getStageRow(1, "مكتملة")).toBeOnTheScreen();
  expect(getStageRow(2, "متاحة")).toBeOnTheScreen();
});

test("5. ten R likes, seven I and seven A give the code RIA", async () => {
  const likeCounts = { R: 10, I: 7, A: 7, S: 0, E: 0, C: 0 };
  renderApp(createTestServices("stage-4"), "/scale");
  await answerScaleItems(
    60,
    (item) =>
      scaleItems.filter(({ type }) => type === item.type).indexOf(item) < likeCounts[item.type],
  );

  expect(screen.getByLabelText("الواقعي: 10 من 10")).toBeOnTheScreen();
  expect(screen.getByLabelText("الباحث: 7 من 10")).toBeOnTheScreen();
  expect(screen.getByLabelText("الفني: 7 من 10")).toBeOnTheScreen();
  expect(screen.getByLabelText("رمز ميولي RIA")).toBeOnTheScreen();
});

test("6. the scale resumes at item 31 with the earlier answers kept", async () => {
  renderApp(createTestServices("stage-4"), "/activities/stage-4-scale");
  await pressButton("أبدأ المقياس");
  await answerScaleItems(30, () => true);
  await pressButton("رجوع");
  await pressButton("أتابع المقياس");

  expect(screen.getByText("31 من 60")).toBeOnTheScreen();
  await pressButton("العبارة السابقة");
  expect(screen.getByRole("radio", { name: "أحب" })).toBeChecked();
});

test("7. Path Choice without a finished attempt links to the scale", async () => {
  const app = renderApp(createTestServices("stage-4"), "/path");

  expect(screen.getByText("أكمل المقياس أولًا")).toBeOnTheScreen();
  await pressButton("إلى مقياس الميول");
  expect(app.getPathname()).toBe("/scale");
});

test("8. a goal dated yesterday saves with a warning, and can be deleted from the portfolio", async () => {
  const services = {
    ...createTestServices("stage-8"),
    DatePicker: createDatePicker(subDays(NOW, 1)),
  };
  renderApp(services, "/portfolio");
  await pressButton("إضافة: أهدافي");
  await typeText("هدفي", "أتعلم الخياطة");
  await pressButton(/^محدد بزمن:/);
  await pressButton("أحفظ الهدف");

  expect(screen.getByRole("alert")).toHaveTextContent(
    /حُفظ الهدف. معايير لم تتحقق بعد: .*محدد بزمن/,
  );
  expect(readRecords(services).goals).toMatchObject([
    { text: "أتعلم الخياطة", targetDate: "2027-01-09" },
  ]);
  await pressButton("حذف الهدف: أتعلم الخياطة");
  expect(screen.queryByText(/أتعلم الخياطة/)).toBeNull();
  expect(readRecords(services).goals).toEqual([]);
});

test("9. a sixth goal is refused with a message about the limit", async () => {
  const services = createTestServices("stage-8");
  const { actions } = createApp(services);
  for (let index = 0; index < 5; index += 1) actions.saveGoal(createSampleGoal(NOW));
  const app = renderApp(services, "/portfolio");
  await pressButton("إضافة: أهدافي");

  expect(app.getPathname()).toBe("/portfolio");
  expect(screen.getByRole("alert")).toHaveTextContent(/الحد الأقصى 5 أهداف/);
});

test("10. stages 1 to 3 work offline, with the ad slot hidden", async () => {
  const services = { ...createTestServices("started"), ads: createFakeAds("offline") };
  renderApp(services);
  for (const stage of stages.slice(0, 3)) {
    await pressButton(`أبدأ المرحلة ${stage.number}`);
    await pressButton("أبدأ");
    await completeActivities(stage);
    await pressButton("إلى المراحل");
  }

  expect(screen.getByText("3/10")).toBeOnTheScreen();
  expect(screen.queryByText("إعلان")).toBeNull();
  expect(services.ads.calls.map(({ method }) => method)).not.toContain("showInterstitial");
});

test("11. Reset returns to Welcome with an empty portfolio", async () => {
  const app = renderApp(createTestServices("completed"));
  await pressButton("الإعدادات");
  await pressButton(/^حذف كل بياناتي/);
  await typeText(/للتأكيد/, "حذف");
  await pressButton("أحذف نهائيًا");

  expect(app.getPathname()).toBe("/welcome");
  await pressRadio("الثامن");
  await pressButton("أبدأ");
  await pressButton("ملفي");
  expect(screen.getAllByText(/^لم .* بعد\.$/)).toHaveLength(5);
});

test("12. Share opens the share sheet with a summary that includes the goal", async () => {
  const services = createTestServices("stage-9");
  renderApp(services, "/portfolio");
  await pressButton("مشاركة");

  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringContaining(createSampleGoal(NOW).text),
  );
});
