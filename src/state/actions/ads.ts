import { isInterstitialDue } from "../../domain/ad-frequency";
import type { AdOutcome, AdRequest } from "../../services/services";
import type { ActionContext } from "../action-context";

export const AD_REQUEST: AdRequest = { nonPersonalized: true };

/** The promises never reject. Screens do not await them, so an ad cannot delay navigation. */
export interface AdActions {
  /** Loads an interstitial if a new stage completion has made one due. */
  prepareInterstitial: () => Promise<void>;
  /** Clears newlyCompletedStageNumber, and shows the interstitial if it has loaded. */
  leaveSummary: () => Promise<void>;
}

async function requestAd(sendRequest: () => Promise<AdOutcome>): Promise<AdOutcome> {
  try {
    return await sendRequest();
  } catch {
    return "skipped";
  }
}

export function createAdActions({
  store,
  services,
  getRecords,
  saveRecordSilently,
}: ActionContext): AdActions {
  let isLoaded = false;

  function isDue(): boolean {
    const { records, newlyCompletedStageNumber, staleCompletionCount } = store.getState();
    return (
      newlyCompletedStageNumber !== null &&
      records.profile !== null &&
      isInterstitialDue({
        ...records.profile,
        adsShownSinceInterstitial: records.profile.adsShownSinceInterstitial - staleCompletionCount,
      })
    );
  }

  return {
    async prepareInterstitial() {
      if (!isDue() || isLoaded) return;
      isLoaded = (await requestAd(() => services.ads.loadInterstitial(AD_REQUEST))) === "shown";
    },

    async leaveSummary() {
      const shouldShow = isLoaded && isDue();
      store.setState({ newlyCompletedStageNumber: null });
      if (!shouldShow) return;
      isLoaded = false;
      const outcome = await requestAd(() => services.ads.showInterstitial());
      const { profile } = getRecords();
      if (outcome !== "shown" || !profile) return;
      const isSaved = saveRecordSilently("profile", { ...profile, adsShownSinceInterstitial: 0 });
      store.setState({ staleCompletionCount: isSaved ? 0 : profile.adsShownSinceInterstitial });
    },
  };
}
