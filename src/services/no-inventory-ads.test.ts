import { noInventoryAds } from "./no-inventory-ads";

test("has no banner", () => {
  expect(noInventoryAds.showBanner("stageMap", { nonPersonalized: true })).toBeNull();
});

test("loads no interstitial", async () => {
  await expect(noInventoryAds.loadInterstitial({ nonPersonalized: true })).resolves.toBe("skipped");
});

test("shows no interstitial", async () => {
  await expect(noInventoryAds.showInterstitial()).resolves.toBe("skipped");
});
