import type { AdOutcome, AdsService } from "../src/services/services";
import { FailingBanner, SampleBanner } from "./FakeBanners";

export const AD_MODES = ["fill", "fail", "offline"] as const;
export type AdMode = (typeof AD_MODES)[number];

export interface FakeAds extends AdsService {
  calls: { method: keyof AdsService; args: unknown[] }[];
}

export function createFakeAds(mode: AdMode): FakeAds {
  const calls: FakeAds["calls"] = [];

  function simulateRequest(method: keyof AdsService, args: unknown[]): Promise<AdOutcome> {
    calls.push({ method, args });
    if (mode === "fail") return Promise.reject(new Error(`${method} failed in mode "fail"`));
    return Promise.resolve(mode === "fill" ? "shown" : "skipped");
  }

  return {
    calls,
    showBanner(...args) {
      calls.push({ method: "showBanner", args });
      return { fill: SampleBanner, fail: FailingBanner, offline: null }[mode];
    },
    loadInterstitial: (...args) => simulateRequest("loadInterstitial", args),
    showInterstitial: (...args) => simulateRequest("showInterstitial", args),
  };
}
