import { screen } from "@testing-library/react-native";
import { createFakeAds } from "../../dev/ads-fake";
import { pressSystemBack } from "../../test/navigation";
import { pressButton, renderApp } from "../../test/render-app";
import { createTestServices, readRecords } from "../../test/services";

const listCalls = ({ ads }, methodName) => ads.calls.filter(({ method }) => method === methodName);
const readAdCounter = (services) => readRecords(services).profile.adsShownSinceInterstitial;
const createPendingPromise = () => new Promise(() => {});

function throwAdapterError() {
  throw new Error("Simulated ad adapter failure");
}

function createServicesWithAds(seedName, overrides) {
  const services = createTestServices(seedName);
  return { ...services, ads: { ...services.ads, ...overrides } };
}

afterEach(() => jest.restoreAllMocks());

describe("the banner", () => {
  test("is labelled as an ad once it has content", () => {
    renderApp(createTestServices("started"));

    expect(screen.getByText("إعلان")).toBeOnTheScreen();
  });

  test("is requested with the slot and the non-personalised flag only", () => {
    const services = createTestServices("started");
    renderApp(services);

    expect(services.ads.calls).toEqual([
      { method: "showBanner", args: ["stageMap", { nonPersonalized: true }] },
    ]);
  });

  test.each([
    ["fails", createFakeAds("fail")],
    ["is offline", createFakeAds("offline")],
    ["never loads", { showBanner: () => () => null }],
  ])("is hidden when the adapter %s", (_name, ads) => {
    renderApp(createServicesWithAds("started", ads));

    expect(screen.getByText("0/10")).toBeOnTheScreen();
    expect(screen.queryByText("إعلان")).toBeNull();
  });

  test.each([
    ["showBanner", throwAdapterError],
    ["its component", () => throwAdapterError],
  ])("cannot crash Stage Map when %s throws", (_name, showBanner) => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => {});
    renderApp(createServicesWithAds("started", { showBanner }));

    expect(screen.getByText("0/10")).toBeOnTheScreen();
    expect(screen.queryByText("إعلان")).toBeNull();
  });

  test.each(["/stages/1", "/activities/stage-1-group-role", "/scale", "/portfolio"])(
    "is not requested on %s",
    (url) => {
      const services = createTestServices("stage-4");
      renderApp(services, url);

      expect(services.ads.calls).toEqual([]);
    },
  );
});

describe("the interstitial", () => {
  /** Completes the stage of an "answered" seed from Stage Map. */
  async function openNewSummary(services) {
    const app = renderApp(services);
    await pressButton("أتابع من حيث توقفت");
    await pressButton("أتابع");
    return app;
  }

  test.each([1, 2])("is not requested for completion %i", async (stageNumber) => {
    const services = createTestServices(`answered-${stageNumber}`);
    await openNewSummary(services);
    await pressButton("إلى المراحل");

    expect(services.ads.calls.map(({ method }) => method)).toEqual(["showBanner"]);
  });

  test("is loaded but not shown while the third summary is open", async () => {
    const services = createTestServices("answered-3");
    await openNewSummary(services);

    expect(listCalls(services, "loadInterstitial")).toMatchObject([
      { args: [{ nonPersonalized: true }] },
    ]);
    expect(listCalls(services, "showInterstitial")).toHaveLength(0);
  });

  test.each([
    ["its button", () => pressButton("إلى المراحل")],
    ["the system's Back", pressSystemBack],
  ])("shows once on leaving the third summary by %s", async (_name, leaveSummary) => {
    const services = createTestServices("answered-3");
    await openNewSummary(services);
    await leaveSummary();

    expect(listCalls(services, "showInterstitial")).toHaveLength(1);
    expect(readAdCounter(services)).toBe(0);
  });

  test("does not show over an activity opened by an edit link", async () => {
    const services = createTestServices("answered-3");
    await openNewSummary(services);
    await pressButton(/^تعديل: /);

    expect(listCalls(services, "showInterstitial")).toHaveLength(0);
  });

  test("is neither counted nor requested for a reopened summary", async () => {
    const services = createTestServices("stage-4");
    renderApp(services, "/stages/3/summary");
    await pressButton("إلى المراحل");

    expect(services.ads.calls.map(({ method }) => method)).toEqual(["showBanner"]);
    expect(readAdCounter(services)).toBe(3);
  });

  test.each([
    ["loading hangs", { loadInterstitial: createPendingPromise }],
    ["showing hangs", { showInterstitial: createPendingPromise }],
    ["loading throws", { loadInterstitial: throwAdapterError }],
    ["showing throws", { showInterstitial: throwAdapterError }],
    ["loading rejects", createFakeAds("fail")],
  ])("stays due and does not delay navigation when %s", async (_name, ads) => {
    const services = createServicesWithAds("answered-3", ads);
    await openNewSummary(services);
    await pressButton("إلى المراحل");

    expect(screen.getByText("3/10")).toBeOnTheScreen();
    expect(readAdCounter(services)).toBe(3);
  });
});
