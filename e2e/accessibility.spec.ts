import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";
import { test } from "./fixtures";
import { openState, SCREEN_STATES } from "./screen-states";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const MIN_TARGET_SIZE = 48;

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator("button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=link]")
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.innerText),
      MIN_TARGET_SIZE,
    );
}

test.use({ reducedMotion: "reduce" });

for (const state of SCREEN_STATES) {
  test(`${state.name} meets WCAG 2.2 AA in both themes, with large targets`, async ({ page }) => {
    await openState(page, state);
    const light = await findViolations(page);
    await page.emulateMedia({ colorScheme: "dark" });
    const dark = await findViolations(page);

    expect({ light, dark, smallTargets: await findSmallTargets(page) }).toEqual({
      light: [],
      dark: [],
      smallTargets: [],
    });
  });
}
