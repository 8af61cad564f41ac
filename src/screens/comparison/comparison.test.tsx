import { screen } from "@testing-library/react-native";
import { getButton, getHeading, listOccupationNames } from "../../../test/queries";
import { pressButton, pressCheckbox, renderApp, typeText } from "../../../test/render-app";
import { createTestServices } from "../../../test/services";

const NURSE = "التمريض";
const SOLAR_INSTALLER = "تركيب الطاقة الشمسية";
const PHARMACIST = "الصيدلة";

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
    [[NURSE], "في المقارنة مهنة واحدة"],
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
