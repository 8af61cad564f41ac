import type { AdsService } from "./services";

/** Serves no ads and makes no request. docs/release.md explains how to connect an ad network. */
export const noInventoryAds: AdsService = {
  showBanner: () => null,
  loadInterstitial: () => Promise.resolve("skipped"),
  showInterstitial: () => Promise.resolve("skipped"),
};
