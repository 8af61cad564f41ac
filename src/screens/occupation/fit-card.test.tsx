import { screen } from "@testing-library/react-native";
import { pressButton, renderApp } from "../../../test/render-app";
import { createTestServices } from "../../../test/services";
import { storeAnswers } from "../../../test/student";
import { scaleItems } from "../../content/scale";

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
    expect(screen.getByText(/^تحتاج إلى تدريب أطول/)).toBeOnTheScreen();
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
