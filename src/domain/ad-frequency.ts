import type { Profile } from "./records";

const COMPLETIONS_PER_INTERSTITIAL = 3;

export function isInterstitialDue(profile: Profile, staleCompletionCount = 0): boolean {
  return profile.adsShownSinceInterstitial - staleCompletionCount >= COMPLETIONS_PER_INTERSTITIAL;
}
