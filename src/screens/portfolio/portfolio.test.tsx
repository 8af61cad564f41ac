import { screen } from "@testing-library/react-native";
import { pressImmediately } from "../../../test/navigation";
import { getButton } from "../../../test/queries";
import { pressButton, pressControl, renderApp } from "../../../test/render-app";
import { createTestServices } from "../../../test/services";
import { getActivity } from "../../content/stages";

const REFLECTION = getActivity("stage-1-proud-moment").example;
const pressReflectionsSwitch = () => pressControl("switch", "إرفاق إجاباتي الشخصية");

function openPortfolio(seedName = "completed") {
  const services = createTestServices(seedName);
  return { services, app: renderApp(services, "/portfolio") };
}

describe("the sections", () => {
  test.each([
    ["اختيار: مساري المهني", "/path"],
    ["عرض: ميولي", "/scale/result"],
    ["إضافة: أهدافي", "/goals/new"],
    ["إضافة: خططي", "/plans/new"],
    ["تصفح: المهن المفضلة", "/occupations"],
  ])("empty «%s» links to %s", async (name, pathname) => {
    const { app } = openPortfolio("started");
    await pressButton(name);

    expect(app.getPathname()).toBe(pathname);
  });

  test("collect the student's work", () => {
    openPortfolio();

    expect(screen.getByText(/ليان/)).toBeOnTheScreen();
    expect(screen.getByText(/أحب العمل بيديّ، وأريد مهنة/)).toBeOnTheScreen();
    expect(screen.getByLabelText("رمز ميولي RIA")).toBeOnTheScreen();
    expect(screen.getByText(/أتقن أساسيات الكهرباء/)).toBeOnTheScreen();
    expect(getButton("أنجزت 0 من 4")).toBeOnTheScreen();
    expect(getButton("التمريض")).toBeOnTheScreen();
    expect(getButton("اختيار مساري المهني")).toBeOnTheScreen();
  });
});

describe.each([
  ["مشاركة", "shareText", "تعذّرت المشاركة، أحاول مرة أخرى"],
  ["تقرير للطباعة", "printHtml", "تعذّر إعداد التقرير، أحاول مرة أخرى"],
])("«%s»", (buttonName, serviceName, failureMessage) => {
  test("leaves the reflections out by default", async () => {
    const { services } = openPortfolio();
    await pressButton(buttonName);

    expect(services[serviceName]).toHaveBeenCalledWith(expect.not.stringContaining(REFLECTION));
  });

  test("includes the reflections once they are switched on", async () => {
    const { services } = openPortfolio();
    await pressReflectionsSwitch();
    await pressButton(buttonName);

    expect(services[serviceName]).toHaveBeenCalledWith(expect.stringContaining(REFLECTION));
  });

  test("stores nothing", async () => {
    const { services } = openPortfolio();
    const storedValues = new Map(services.storage.values);
    await pressButton(buttonName);

    expect(services.storage.values).toEqual(storedValues);
  });

  test("reports no success", async () => {
    openPortfolio();
    await pressButton(buttonName);
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("shows a toast when the service rejects", async () => {
    const { services } = openPortfolio("started");
    services[serviceName].mockRejectedValue(new Error("Simulated export failure"));
    await pressButton(buttonName);

    expect(screen.getByRole("alert")).toHaveTextContent(failureMessage);
  });

  test("works again while an earlier promise never settles", async () => {
    const { services } = openPortfolio("started");
    services[serviceName].mockReturnValue(new Promise(() => {}));
    await pressButton(buttonName);
    await pressButton(buttonName);

    expect(services[serviceName]).toHaveBeenCalledTimes(2);
  });

  test("opens one dialog on a double tap", async () => {
    const { services } = openPortfolio("started");
    await pressButton(buttonName);
    await pressImmediately("button", buttonName);

    expect(services[serviceName]).toHaveBeenCalledTimes(1);
  });
});

test("the reflections switch is off again on the next visit", async () => {
  openPortfolio("started");
  await pressReflectionsSwitch();
  await pressButton("رجوع");
  await pressButton("ملفي");

  expect(screen.getByRole("switch")).not.toBeChecked();
});
