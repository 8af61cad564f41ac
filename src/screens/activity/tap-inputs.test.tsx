import { screen } from "@testing-library/react-native";
import { pressImmediately } from "../../../test/navigation";
import { openActivity } from "../../../test/open-activity";
import { getButton, getCheckbox, getHeading, getRadio } from "../../../test/queries";
import { pressButton, pressCheckbox, pressRadio, restartApp } from "../../../test/render-app";
import { getOccupation } from "../../content/occupations";
import { getActivity } from "../../content/stages";

describe("choices and ratings", () => {
  test("a single choice stores the id of the last option pressed", async () => {
    const { readAnswer } = openActivity("stage-1-group-role");
    await pressRadio("اقتراح الأفكار");
    await pressRadio("ترتيب المهام والوقت");

    expect(readAnswer()).toBe("organizing");
  });

  test("a wrong choice names the best answer", async () => {
    const { activity } = openActivity("stage-2-unmet-need");
    const isCorrect = ({ id }) => id === activity.correctOptionId;
    await pressRadio(activity.options.find((option) => !isCorrect(option)).label);
    expect(screen.getByText(`الأنسب: ${activity.options.find(isCorrect).label}`)).toBeOnTheScreen();
  });

  test("a wrong choice does not block Next", async () => {
    const { activity, app } = openActivity("stage-2-unmet-need");
    const isCorrect = ({ id }) => id === activity.correctOptionId;
    await pressRadio(activity.options.find((option) => !isCorrect(option)).label);
    await pressButton("التالي");

    expect(app.getPathname()).toBe("/activities/stage-2-under-pressure");
  });

  test("a multiple choice refuses an option beyond its limit", async () => {
    const { activity, readAnswer } = openActivity("stage-2-desires");
    for (const { label } of activity.options.slice(0, 4)) await pressCheckbox(label);

    expect(screen.getByRole("alert")).toHaveTextContent(/^اخترت 3 إجابات/);
    expect(readAnswer()).toEqual(activity.options.slice(0, 3).map(({ id }) => id));
  });

  test("a rating is checked again after a restart", async () => {
    const { services, url } = openActivity("stage-1-self-knowledge");
    await pressRadio(/: 4 من 5$/);
    restartApp(services, url);

    expect(getRadio(/: 4 من 5$/)).toBeChecked();
  });

  test("a rating list needs every option rated", async () => {
    const { activity, app, url } = openActivity("stage-7-factors");
    for (const { label } of activity.options.slice(1)) await pressRadio(`${label}: 3 من 5`);
    await pressButton("التالي");

    expect(app.getPathname()).toBe(url);
  });

  test("the fallback choice offers the alternatives of a favourite", async () => {
    const { readAnswer } = openActivity("stage-7-fallback");
    const [alternativeId] = getOccupation("nurse").alternativeIds;
    await pressRadio(getOccupation(alternativeId).name);

    expect(readAnswer()).toBe(alternativeId);
  });
});

describe("sort", () => {
  const sort = getActivity("stage-1-fair-description");
  const [firstItem] = sort.options;
  const correctGroup = sort.groups.find(({ id }) => id === firstItem.groupId);
  const wrongGroup = sort.groups.find((group) => group !== correctGroup);

  test("a correct placement is confirmed with its reason", async () => {
    openActivity(sort.id);
    await pressButton(correctGroup.label);

    expect(screen.getByText("إجابة موفقة")).toBeOnTheScreen();
    expect(screen.getByText(firstItem.feedback)).toBeOnTheScreen();
  });

  test("a wrong placement names the best group", async () => {
    openActivity(sort.id);
    await pressButton(wrongGroup.label);

    expect(screen.getByText(`الأنسب: ${correctGroup.label}`)).toBeOnTheScreen();
  });

  test("a placed item moves to another group", async () => {
    const { readAnswer } = openActivity(sort.id);
    await pressButton(wrongGroup.label);
    await pressButton(firstItem.label);
    await pressRadio(correctGroup.label);

    expect(readAnswer()).toEqual({ [wrongGroup.id]: [], [correctGroup.id]: [firstItem.id] });
  });

  test("moving an earlier item to its correct group shows that item's feedback", async () => {
    openActivity(sort.id);
    await pressButton(wrongGroup.label);
    await pressButton(correctGroup.label);
    await pressButton(firstItem.label);
    await pressRadio(correctGroup.label);

    expect(getButton(firstItem.label)).toHaveTextContent(/إجابة موفقة/);
  });

  test("a sort of opinions marks nothing right or wrong", async () => {
    const { activity } = openActivity("stage-6-environment-match");
    await pressButton(activity.groups[0].label);

    expect(screen.queryByText(/إجابة موفقة|الأنسب:/)).toBeNull();
  });

  test("Next is refused with one item unplaced", async () => {
    const { app, url } = openActivity(sort.id);
    for (const _item of sort.options.slice(1)) await pressButton(correctGroup.label);
    await pressButton("التالي");

    expect(app.getPathname()).toBe(url);
  });

  test("a double tap places one item", async () => {
    const { readAnswer } = openActivity(sort.id);
    await pressButton(correctGroup.label);
    await pressImmediately("button", wrongGroup.label);

    expect(readAnswer()).toEqual({ [correctGroup.id]: [firstItem.id] });
  });
});

describe("self versus others", () => {
  test("only the other viewpoints offer «لا أعرف»", async () => {
    openActivity("stage-1-traits");
    expect(screen.queryByRole("checkbox", { name: "لا أعرف" })).toBeNull();
    await pressRadio("عائلتي");

    expect(getCheckbox("لا أعرف")).toBeOnTheScreen();
  });

  test("«لا أعرف» clears the traits of its viewpoint", async () => {
    openActivity("stage-1-traits");
    await pressRadio("عائلتي");
    await pressCheckbox("الصبر");
    await pressCheckbox("لا أعرف");

    expect(getCheckbox("الصبر")).not.toBeChecked();
  });

  test("Next steps through all four viewpoints before it leaves", async () => {
    const { app, readAnswer } = openActivity("stage-1-traits");
    for (const label of ["الصبر", "لا أعرف", "المرح", "لا أعرف"]) {
      await pressCheckbox(label);
      await pressButton("التالي");
    }

    expect(app.getPathname()).toBe("/activities/stage-1-story-return-to-school");
    expect(readAnswer()).toEqual({
      self: ["patience"],
      family: ["unknown"],
      friends: ["cheerfulness"],
      teachers: ["unknown"],
    });
  });

  test("a restart resumes at the first unanswered viewpoint", async () => {
    const { services, url } = openActivity("stage-1-traits");
    await pressCheckbox("الصبر");
    restartApp(services, url);

    expect(getHeading("ما الصفات التي تراها عائلتي فيّ؟")).toBeOnTheScreen();
  });
});
