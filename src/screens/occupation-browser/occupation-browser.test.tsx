import { screen } from "@testing-library/react-native";
import { getButton, getCheckbox, getHeading, listOccupationNames } from "../../../test/queries";
import {
  pressButton,
  pressCheckbox,
  pressRadio,
  renderApp,
  typeText,
} from "../../../test/render-app";
import { createTestServices, readRecords } from "../../../test/services";
import { storeAnswers } from "../../../test/student";
import { occupations } from "../../content/occupations";
import { scaleItems } from "../../content/scale";
import { formatOccupationCount } from "./occupation-count";

const SEARCH_LABEL = "البحث عن مهنة أو مهمة";
const NURSE = "التمريض";
const SOLAR_INSTALLER = "تركيب الطاقة الشمسية";
const PHARMACIST = "الصيدلة";

const formatExpectedCount = (isListed) =>
  formatOccupationCount(occupations.filter(isListed).length);

describe("the browser", () => {
  async function applyFilter(label) {
    await pressButton("تصفية");
    await pressRadio(label);
    await pressButton(/^عرض النتائج/);
  }

  test("a sector tile lists its occupations, and Back returns to the tiles", async () => {
    renderApp(createTestServices("started"), "/occupations");
    await pressButton("الصحة");
    expect(listOccupationNames()[0]).toBe(
      occupations.find(({ sector }) => sector === "health").name,
    );
    await pressButton("رجوع");

    expect(getHeading("أتصفح بحسب القطاع")).toBeOnTheScreen();
  });

  test.each([
    ["الطاقة والمياه", ({ sector }) => sector === "energy"],
    ["تقني", ({ level }) => level === "technical"],
    ["مكتب", ({ environment }) => environment === "office"],
    ["الفني", ({ types }) => types.includes("A")],
  ])("the filter «%s» narrows the count", async (label, isListed) => {
    renderApp(createTestServices("started"), "/occupations");
    await applyFilter(label);

    expect(screen.getByText(formatExpectedCount(isListed))).toBeOnTheScreen();
  });

  test("search ignores spaces, vowel marks, tatweel and letter variants", async () => {
    renderApp(createTestServices("started"), "/occupations");
    await typeText(SEARCH_LABEL, " الصَّيـدله ");

    expect(listOccupationNames()[0]).toBe(PHARMACIST);
  });

  test("search applies within a filter until its chip is removed", async () => {
    renderApp(createTestServices("started"), "/occupations?sector=energy");
    await typeText(SEARCH_LABEL, NURSE);
    expect(listOccupationNames()).not.toContain(NURSE);
    await pressButton("الطاقة والمياه");

    expect(listOccupationNames()).toContain(NURSE);
  });

  test("no results shows an empty state that clears the search and the filters", async () => {
    renderApp(createTestServices("started"), "/occupations?sector=energy");
    await typeText(SEARCH_LABEL, "zzzz");
    expect(getHeading("لم أجد مهنة مطابقة")).toBeOnTheScreen();
    await pressButton("مسح البحث والتصفية");

    expect(getHeading("أتصفح بحسب القطاع")).toBeOnTheScreen();
  });

  test("unknown filter values in the URL are ignored", () => {
    renderApp(createTestServices("started"), "/occupations?sector=x&preset=x&maxLevel=x");

    expect(getHeading("أتصفح بحسب القطاع")).toBeOnTheScreen();
  });

  test("an occupation starred on its detail screen is listed among the favourites", async () => {
    renderApp(createTestServices("started"), "/occupations");
    await typeText(SEARCH_LABEL, NURSE);
    await pressButton(NURSE);
    await pressCheckbox(`المفضلة: ${NURSE}`);
    await pressButton("رجوع");
    await pressButton("مسح البحث");
    await pressCheckbox("المفضلة");

    expect(listOccupationNames()).toEqual([NURSE]);
    expect(screen.getByText("مهنة واحدة")).toBeOnTheScreen();
  });

  test("no favourites shows how to add one", () => {
    renderApp(createTestServices("started"), "/occupations?preset=favourites");

    expect(getHeading("المفضلة فارغة")).toBeOnTheScreen();
  });

  test("removing a favourite keeps its plan", async () => {
    const services = createTestServices("stage-10");
    renderApp(services, "/occupations/solar-installer");
    await pressCheckbox(`المفضلة: ${SOLAR_INSTALLER}`);

    expect(getCheckbox(`المفضلة: ${SOLAR_INSTALLER}`)).not.toBeChecked();
    expect(readRecords(services).plans).toHaveLength(1);
  });

  test("the matches filter asks for the scale when there is no result", async () => {
    renderApp(createTestServices("stage-4"), "/occupations");
    await pressCheckbox("تناسب ميولي");

    expect(screen.getByRole("alert")).toHaveTextContent("أكمل المقياس أولًا");
    expect(getCheckbox("تناسب ميولي")).not.toBeChecked();
  });
});

describe("the fit card", () => {
  test("invites the student to the scale when there is no result", async () => {
    const app = renderApp(createTestServices("stage-4"), "/occupations/nurse");
    await pressButton("إلى مقياس الميول");

    expect(app.getPathname()).toBe("/scale");
  });

  test("quotes only liked statements of a shared type", () => {
    const [likedItem, dislikedItem] = scaleItems.filter(({ type }) => type === "R");
    const services = createTestServices("stage-5", { scores: [1, 9, 8, 0, 0, 0] });
    renderApp(services, "/occupations/solar-installer");

    expect(screen.getByText(likedItem.text)).toBeOnTheScreen();
    expect(screen.queryByText(dislikedItem.text)).toBeNull();
  });

  test("names the skills and the environment that agree", () => {
    const services = createTestServices("stage-6");
    storeAnswers(services, { "stage-5-environment": "field" });
    renderApp(services, "/occupations/solar-installer");

    expect(screen.getByText("تحتاج إلى ما أجيده: العمل اليدوي.")).toBeOnTheScreen();
    expect(screen.getByText("بيئتها هي التي فضّلتها: عمل ميداني.")).toBeOnTheScreen();
  });

  test("names a low type, another environment and longer training as cautions", () => {
    const services = createTestServices("stage-6");
    storeAnswers(services, { "stage-5-environment": "field", "stage-5-level": "skilled" });
    renderApp(services, "/occupations/nurse");

    expect(screen.getByText(/لم يجذبني كثيرًا في المقياس: مساعدة الناس/)).toBeOnTheScreen();
    expect(screen.getByText("بيئتها (مختبر أو عيادة) غير التي فضّلتها.")).toBeOnTheScreen();
    expect(screen.getByText(/^تدريبها أطول/)).toBeOnTheScreen();
  });

  test("claims no shared type after all Dislike", () => {
    const services = createTestServices("stage-5", { scores: [0, 0, 0, 0, 0, 0] });
    renderApp(services, "/occupations/solar-installer");

    expect(screen.getByText("ميولي لم تتضح بعد")).toBeOnTheScreen();
    expect(screen.queryByText(/^نمط يجمعني بها/)).toBeNull();
  });

  test("does not caution against a type that tied with a shared one", () => {
    const services = createTestServices("stage-5", { scores: [4, 1, 4, 4, 0, 4] });
    renderApp(services, "/occupations/solar-installer");

    expect(screen.getByText(/^نمط يجمعني بها/)).toBeOnTheScreen();
    expect(screen.queryByText(/لم يجذبني كثيرًا.*تنظيم التفاصيل/)).toBeNull();
  });
});

describe("comparison", () => {
  async function openComparison(names, seedName = "stage-6") {
    const app = renderApp(createTestServices(seedName), "/occupations/compare");
    for (const name of names) {
      await pressButton("أضيف مهنة");
      await typeText("البحث عن مهنة", name);
      await pressButton(name);
    }
    return app;
  }

  test.each([
    [[], "أقارن قبل أن أقرر"],
    [[NURSE], "بقيت مهنة واحدة"],
  ])("of %j asks for more occupations", async (names, title) => {
    await openComparison(names);

    expect(getHeading(title)).toBeOnTheScreen();
  });

  test("of two shows fit, training, level, environment, subjects and skills", async () => {
    await openComparison([NURSE, SOLAR_INSTALLER]);

    expect(screen.getAllByRole("heading").map(({ props }) => props.children)).toEqual(
      expect.arrayContaining([
        "قربها من ميولي",
        "مدة التدريب",
        "المستوى المهني",
        "بيئة العمل",
        "المواد الدراسية",
        "المهارات",
      ]),
    );
  });

  test("shows types instead of fit when there is no result", async () => {
    await openComparison([NURSE, SOLAR_INSTALLER], "started");

    expect(getHeading("أنماط الميول")).toBeOnTheScreen();
    expect(screen.queryByText("قربها من ميولي")).toBeNull();
  });

  test("of three offers no fourth until one is removed", async () => {
    await openComparison([NURSE, SOLAR_INSTALLER, PHARMACIST]);
    expect(screen.queryByRole("button", { name: "أضيف مهنة" })).toBeNull();
    await pressButton(`إزالة من المقارنة: ${NURSE}`);

    expect(getButton("أضيف مهنة")).toBeOnTheScreen();
  });

  test("refuses a fourth from the browser, and offers the comparison", async () => {
    renderApp(createTestServices("started"), "/occupations?sector=health");
    for (const name of listOccupationNames().slice(0, 4)) await pressCheckbox(`المقارنة: ${name}`);
    expect(screen.getByRole("alert")).toHaveTextContent(/3 مهن فقط/);
    await pressButton("عرض");

    expect(screen.getAllByRole("button", { name: /^إزالة من المقارنة/ })).toHaveLength(3);
  });

  test("leads to Path Choice with the occupation selected", async () => {
    await openComparison([NURSE, SOLAR_INSTALLER]);
    await pressButton(`أختارها: ${NURSE}`);

    expect(getButton(`المهنة: ${NURSE}`)).toBeOnTheScreen();
  });

  test("leads to an occupation's plan", async () => {
    const app = await openComparison([NURSE, SOLAR_INSTALLER]);
    await pressButton(`أضع خطة: ${NURSE}`);

    expect(app.getPathname()).toMatch(/^\/plans\//);
    expect(getHeading(NURSE)).toBeOnTheScreen();
  });
});
