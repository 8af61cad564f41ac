import { readRecords } from "../../../test/services";
import { getStageStatuses, startSeededApp } from "../../../test/start-app";
import { getOccupation } from "../../content/occupations";

const nurse = getOccupation("nurse");

describe("favourites", () => {
  test("a second toggle removes only that favourite", () => {
    const { actions, services } = startSeededApp();
    for (const id of ["nurse", "electrician", "nurse"]) actions.toggleFavourite(id);
    expect(readRecords(services).favourites).toMatchObject([{ occupationId: "electrician" }]);
  });

  test("removing a favourite keeps its plan", () => {
    const { actions, getRecords } = startSeededApp();
    actions.toggleFavourite("nurse");
    actions.ensurePlan("nurse");
    actions.toggleFavourite("nurse");
    expect(getRecords()).toMatchObject({ favourites: [], plans: [{ occupationId: "nurse" }] });
  });
});

describe("the comparison", () => {
  test("refuses a fourth occupation", () => {
    const { actions, getState } = startSeededApp();
    expect(["a", "b", "c", "d"].map(actions.toggleCompared)).toEqual([true, true, true, false]);
    expect(getState().comparedIds).toEqual(["a", "b", "c"]);
  });

  test("removes an occupation when it is full", () => {
    const { actions, getState } = startSeededApp();
    for (const id of ["a", "b", "c", "b"]) actions.toggleCompared(id);
    expect(getState().comparedIds).toEqual(["a", "c"]);
  });
});

describe("the path", () => {
  test("a new choice replaces the old one, with its occupation's sector", () => {
    const { actions, services } = startSeededApp("completed");
    actions.choosePath(nurse, "سبب");
    expect(readRecords(services).pathChoice).toEqual({
      occupationId: "nurse",
      sector: "health",
      reason: "سبب",
      chosenAt: services.getNow().toISOString(),
    });
  });

  test("choosing a path starts its stage", () => {
    const { actions, getRecords } = startSeededApp("stage-10");
    actions.choosePath(nurse, "سبب");
    expect(getStageStatuses(getRecords())[9]).toBe("inProgress");
  });

  test("a weak match is not blocked", () => {
    const { actions } = startSeededApp("stage-10", { scores: [0, 0, 10, 0, 0, 0] });
    expect(actions.choosePath(nurse, "سبب")).toBe(true);
  });

  test.each([
    ["a blank reason", " "],
    ["a reason over the limit", "ا".repeat(301)],
  ])("refuses %s", (_name, reason) => {
    expect(startSeededApp("stage-10").actions.choosePath(nurse, reason)).toBe(false);
  });
});
