import type { Profile } from "./records";

const COMPLETIONS_PER_INTERSTITIAL = 3;

export function isInterstitialDue(profile: Profile): boolean {
  return profile.adsShownSinceInterstitial >= COMPLETIONS_PER_INTERSTITIAL;
}
