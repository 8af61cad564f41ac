import { fireEvent, screen } from "@testing-library/react-native";
import { listStackRoutes, pressImmediately, pressSystemBack } from "../../test/navigation";
import { getButton, getHeading } from "../../test/queries";
import { pressButton, pressRadio, renderApp, waitForIdle } from "../../test/render-app";
import { createTestServices, readRecords } from "../../test/services";

describe("locks", () => {
  test("tapping a locked stage names the stage that unlocks it", async () => {
    const app = renderApp(createTestServices("started"));
    await pressButton(/^3\. /);

    expect(app.getPathname()).toBe("/");
    expect(screen.getByRole("alert")).toHaveTextContent(/بعد إنهاء «شخصيتي ورغباتي»/);
  });

  test.each(["/stages/2", "/stages/2/summary", "/activities/stage-2-recharge"])(
    "%s is refused while stage 2 is locked",
    (url) => {
      renderApp(createTestServices("started"), url);

      expect(getHeading("مرحلة «شخصيتي ورغباتي» مقفلة")).toBeOnTheScreen();
    },
  );

  test.each(["/path", "/scale/result", "/scale/history"])(
    "%s links to the locked scale, which offers the current stage",
    async (url) => {
      const app = renderApp(createTestServices("stage-2"), url);
      await pressButton("إلى مقياس الميول");
      expect(getHeading("مرحلة «مقياس الميول المهنية» مقفلة")).toBeOnTheScreen();
      await pressButton("إلى مرحلة «شخصيتي ورغباتي»");

      expect(app.getPathname()).toBe("/stages/2");
    },
  );

  test.each(["/portfolio", "/stages/1"])("%s opens Welcome without a profile", (url) => {
    expect(renderApp(createTestServices(), url).getPathname()).toBe("/welcome");
  });

  test("/welcome opens Stage Map once there is a profile", () => {
    expect(renderApp(createTestServices("started"), "/welcome").getPathname()).toBe("/");
  });
});

describe("unknown routes", () => {
  test.each([
    "/unknown",
    "/stages/0",
    "/stages/11",
    "/stages/01",
    "/stages/1.5",
    "/stages/one/summary",
    "/stages/1/unknown",
    "/activities/stage-1-unknown",
    "/activities/__proto__",
    "/occupations/constructor",
    "/occupations/%E0%A4%A",
    "/occupations?sector=unknown",
    "/occupations?sector=health&sector=energy",
    "/occupations?preset=unknown",
    "/occupations?maxLevel=unknown",
    "/goals/unknown",
    "/plans/unknown",
    "/path?occupationId=unknown",
    "/path?occupationId=nurse&occupationId=lawyer",
  ])("%s reaches not-found", (url) => {
    renderApp(createTestServices("stage-5"), url);

    expect(getHeading("هذه الصفحة غير موجودة")).toBeOnTheScreen();
  });

  test("not-found leads to Stage Map", async () => {
    const app = renderApp(createTestServices("started"), "/unknown");
    await pressButton("إلى المراحل");

    expect(listStackRoutes(app)).toEqual(["index"]);
  });

  test.each(["إلى المراحل", "رجوع"])("«%s» leads to Welcome without a profile", async (name) => {
    const app = renderApp(createTestServices(), "/unknown");
    await pressButton(name);

    expect(app.getPathname()).toBe("/welcome");
  });
});

describe("history", () => {
  test("Start removes Welcome", async () => {
    const app = renderApp(createTestServices());
    await pressRadio("التاسع");
    await pressButton("أبدأ");

    expect(listStackRoutes(app)).toEqual(["index"]);
  });

  test.each([
    ["the header's Back", () => pressButton("رجوع")],
    ["the system's Back", pressSystemBack],
  ])("%s leaves a stage in one press after several activities", async (_name, pressBack) => {
    const app = renderApp(createTestServices("started"));
    await pressButton("أبدأ المرحلة 1");
    await pressButton("أبدأ");
    await pressRadio("اقتراح الأفكار");
    await pressButton("التالي");
    await pressBack();

    expect(listStackRoutes(app)).toEqual(["index"]);
  });

  test("Back on a screen opened by a link leads to Stage Map", async () => {
    const app = renderApp(createTestServices("started"), "/occupations/nurse");
    await pressButton("رجوع");

    expect(listStackRoutes(app)).toEqual(["index"]);
  });

  test("leaving a summary opened from the portfolio clears the stack", async () => {
    const app = renderApp(createTestServices("stage-2"));
    await pressButton("ملفي");
    await pressButton("من أنا");
    await pressButton("إلى المراحل");

    expect(listStackRoutes(app)).toEqual(["index"]);
  });
});

describe("double taps", () => {
  test("a double tap on a stage pushes one screen", async () => {
    const app = renderApp(createTestServices("started"));
    const stageRow = getButton(/^1\. /);
    await waitForIdle();
    fireEvent.press(stageRow);
    fireEvent.press(stageRow);

    expect(listStackRoutes(app)).toEqual(["index", "stages/[stageNumber]/index"]);
  });

  test("a double tap on Next passes one activity", async () => {
    const app = renderApp(createTestServices("answered-1"), "/activities/stage-1-group-role");
    await pressButton("التالي");
    await pressImmediately("button", "التالي");

    expect(app.getPathname()).toBe("/activities/stage-1-self-knowledge");
  });

  test("a double tap on Back pops one screen", async () => {
    const app = renderApp(createTestServices("started"));
    await pressButton("الإعدادات");
    await pressButton("عن بوصلتي");
    await pressButton("رجوع");
    await pressImmediately("button", "رجوع");

    expect(app.getPathname()).toBe("/settings");
  });

  test("a double tap on the scale answers one item", async () => {
    const services = createTestServices("stage-4");
    renderApp(services, "/scale");
    await pressRadio("أحب");
    await pressImmediately("radio", "أحب");

    expect(Object.keys(readRecords(services).scaleAttempts[0].responses)).toHaveLength(1);
  });
});
