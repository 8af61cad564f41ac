import { DEFAULT_SCORES } from "../../../dev/seed/seed";
import { listStageActions } from "../../../dev/seed/student-actions";
import { failWrites } from "../../../test/memory-storage";
import { NOW, readRecords } from "../../../test/services";
import { startApp, startSeededApp } from "../../../test/start-app";
import { getStage } from "../../content/stages";

const readCounter = ({ services }) => readRecords(services).profile.adsShownSinceInterstitial;
const countShowCalls = ({ services }) =>
  services.ads.calls.filter(({ method }) => method === "showInterstitial").length;

function completeStage(app, stageNumber) {
  const student = { scores: DEFAULT_SCORES, variant: 0, now: NOW };
  for (const runAction of listStageActions(getStage(stageNumber), student)) runAction(app);
}

async function visitSummary({ actions }) {
  await actions.prepareInterstitial();
  await actions.leaveSummary();
}

/** Completes the stages, and returns the numbers of those that an interstitial followed. */
async function findInterstitialStages(app, stageNumbers) {
  const interstitialStages = [];
  for (const stageNumber of stageNumbers) {
    const previousCount = countShowCalls(app);
    completeStage(app, stageNumber);
    await visitSummary(app);
    if (countShowCalls(app) > previousCount) interstitialStages.push(stageNumber);
  }
  return interstitialStages;
}

function startWithAdDue() {
  const app = startSeededApp("answered-3");
  app.actions.completeStage(getStage(3));
  return app;
}

describe("frequency", () => {
  test("an interstitial follows every third completion", async () => {
    const stageNumbers = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
    expect(await findInterstitialStages(startSeededApp(), stageNumbers)).toEqual([3, 6, 9]);
  });

  test("the count survives a restart", async () => {
    const app = startSeededApp();
    await findInterstitialStages(app, [1, 2]);
    expect(await findInterstitialStages(startApp(app.services), [3])).toEqual([3]);
  });

  test("completing a stage again does not count", async () => {
    expect(await findInterstitialStages(startSeededApp(), [1, 1, 2, 2, 1])).toEqual([]);
  });

  test("nothing is requested before an interstitial is due", async () => {
    const app = startSeededApp();
    await findInterstitialStages(app, [1, 2]);
    expect(app.services.ads.calls).toEqual([]);
  });

  test("reopening a summary requests nothing, even when an interstitial is due", async () => {
    const app = startSeededApp("stage-4");
    app.actions.completeStage(getStage(3));
    await visitSummary(app);
    expect(app.services.ads.calls).toEqual([]);
  });

  test("a skipped interstitial is tried at the next completion", async () => {
    const app = startWithAdDue();
    jest.spyOn(app.services.ads, "loadInterstitial").mockResolvedValueOnce("skipped");
    await visitSummary(app);
    expect(await findInterstitialStages(app, [4, 5, 6, 7])).toEqual([4, 7]);
  });

  test("a failed write of the counter does not bring the next interstitial forward", async () => {
    const app = startWithAdDue();
    const restoreWrites = failWrites(app.services.storage);
    await visitSummary(app);
    restoreWrites();
    expect(await findInterstitialStages(app, [4, 5, 6, 7, 8, 9])).toEqual([6, 9]);
  });

  test("a failed write of the counter shows no toast", async () => {
    const app = startWithAdDue();
    failWrites(app.services.storage);
    await visitSummary(app);
    expect(app.getState().toast).toBeNull();
  });
});

describe("requests", () => {
  test("carry only the non-personalized flag", async () => {
    const app = startWithAdDue();
    await visitSummary(app);
    expect(app.services.ads.calls).toEqual([
      { method: "loadInterstitial", args: [{ nonPersonalized: true }] },
      { method: "showInterstitial", args: [] },
    ]);
  });

  test("the interstitial does not show before the student leaves the summary", async () => {
    const app = startWithAdDue();
    await app.actions.prepareInterstitial();
    expect(countShowCalls(app)).toBe(0);
  });

  test("an interstitial that loads after the student leaves does not show", async () => {
    const app = startWithAdDue();
    await Promise.all([app.actions.prepareInterstitial(), app.actions.leaveSummary()]);
    expect(countShowCalls(app)).toBe(0);
  });

  test("leaving twice shows one interstitial", async () => {
    const app = startWithAdDue();
    await app.actions.prepareInterstitial();
    await Promise.all([app.actions.leaveSummary(), app.actions.leaveSummary()]);
    expect(countShowCalls(app)).toBe(1);
  });

  test("an interstitial that ends after Reset stores nothing", async () => {
    const { actions, services } = startWithAdDue();
    await actions.prepareInterstitial();
    const pendingAd = actions.leaveSummary();
    actions.resetAllData();
    await pendingAd;
    expect(services.storage.values.size).toBe(0);
  });
});

describe.each(["loadInterstitial", "showInterstitial"])("an adapter whose %s", (method) => {
  const error = new Error(`Simulated ${method} failure`);
  const throwError = () => {
    throw error;
  };

  test.each([
    ["skips", () => Promise.resolve("skipped")],
    ["rejects", () => Promise.reject(error)],
    ["throws", throwError],
  ])("%s keeps the counter", async (_name, implementation) => {
    const app = startWithAdDue();
    app.services.ads[method] = implementation;
    await visitSummary(app);
    expect(readCounter(app)).toBe(3);
  });

  test("never settles changes no state except newlyCompletedStageNumber", async () => {
    const { actions, services, getState } = startWithAdDue();
    const state = getState();
    services.ads[method] = jest.fn(() => new Promise(() => {}));
    void actions.prepareInterstitial();
    await new Promise((resolve) => setImmediate(resolve));
    void actions.leaveSummary();
    expect(services.ads[method]).toHaveBeenCalledTimes(1);
    expect(getState()).toEqual({ ...state, newlyCompletedStageNumber: null });
  });
});
