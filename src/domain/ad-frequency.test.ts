import { isInterstitialDue } from "./ad-frequency";

test.each([
  [0, false],
  [2, false],
  [3, true],
  [4, true],
])("after %i completions, due is %s", (adsShownSinceInterstitial, expected) => {
  expect(isInterstitialDue({ adsShownSinceInterstitial })).toBe(expected);
});
