import { test } from "@playwright/test";
import type { Page } from "@playwright/test";
import { openState, SCREEN_STATES } from "./screen-states";

const VARIANTS = [
  { name: "light", width: 390, height: 844, colorScheme: "light" },
  { name: "dark", width: 390, height: 844, colorScheme: "dark" },
  { name: "small", width: 320, height: 568, colorScheme: "light", query: "&textSize=large" },
  {
    name: "tablet",
    width: 820,
    height: 1180,
    colorScheme: "light",
    only: /^(welcome|map-new|result|browser-|occupation$|plan-step|scale-first|intro-1$)/,
  },
  {
    name: "keyboard",
    width: 360,
    height: 300,
    colorScheme: "light",
    only: /^(welcome-errors|activity-text|goal-missing|plan-step|settings-reset|browser-search|compare-picker)/,
  },
];

const MAX_PAGE_HEIGHT = 4000;

/** The height of the content that is scrolled out of view. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollers = [...document.querySelectorAll("div")].filter(
      (element) => getComputedStyle(element).overflowY === "auto",
    );
    return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
  });
}

for (const { name, width, height, colorScheme, query, only } of VARIANTS) {
  test.describe(name, () => {
    test.use({
      viewport: { width, height },
      colorScheme: colorScheme === "dark" ? "dark" : "light",
      reducedMotion: "reduce",
    });

    for (const state of SCREEN_STATES.filter((candidate) => !only || only.test(candidate.name))) {
      test(state.name, async ({ page }) => {
        await openState(page, state, query);
        await page.screenshot({ path: `screenshots/${name}/${state.name}.png` });
        const overflow = await measureOverflow(page);
        if (overflow === 0 || only) return;
        await page.setViewportSize({ width, height: Math.min(MAX_PAGE_HEIGHT, height + overflow) });
        await page.screenshot({ path: `screenshots/${name}/full/${state.name}.png` });
      });
    }
  });
}
