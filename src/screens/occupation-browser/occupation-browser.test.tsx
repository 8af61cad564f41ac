import { screen } from "@testing-library/react-native";
import {
  getButton,
  getCheckbox,
  getHeading,
  getRadio,
  listOccupationNames,
} from "../../../test/queries";
import {
  pressButton,
  pressCheckbox,
  pressRadio,
  renderApp,
  typeText,
} from "../../../test/render-app";
import { createTestServices, readRecords } from "../../../test/services";
import { occupations } from "../../content/occupations";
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

  test("a sector tile lists its occupations", async () => {
    renderApp(createTestServices("started"), "/occupations");
    await pressButton("الصحة");
    expect(listOccupationNames()[0]).toBe(
      occupations.find(({ sector }) => sector === "health").name,
    );
  });

  test("Back from a sector's list returns to the tiles", async () => {
    renderApp(createTestServices("started"), "/occupations");
    await pressButton("الصحة");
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

  test("filters chosen in two groups of the sheet both apply", async () => {
    renderApp(createTestServices("started"), "/occupations");
    await pressButton("تصفية");
    await pressRadio("ماهر");
    await pressRadio("الطاقة والمياه");

    const expected = occupations.filter(
      ({ level, sector }) => level === "skilled" && sector === "energy",
    );
    expect(getButton(`عرض النتائج (${expected.length})`)).toBeOnTheScreen();
  });

  test("clearing the sheet unchecks its filters", async () => {
    renderApp(createTestServices("started"), "/occupations?sector=energy");
    await pressButton("تصفية");
    await pressButton("مسح");

    expect(getRadio("الطاقة والمياه")).not.toBeChecked();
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
