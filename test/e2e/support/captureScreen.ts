import AxeBuilder from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

const OUTPUT_DIRECTORY = "build/screenshots";
const DEFAULT_SIZES = "360x640,390x844,600x960,960x600,820x1180,1180x820";
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
/** Longer than the app's longest fade. */
const TRANSITION_DURATION_MS = 900;
const LAYOUT_DURATION_MS = 250;
const COLOR_SCHEMES = { parent: ["light", "dark"], child: ["light"] } as const;

type Options = {
  audience: keyof typeof COLOR_SCHEMES;
  /** Scrolled into view at every size, because a resize changes the scroll offset. */
  scrollTarget?: Locator;
};

function listViewports(): { width: number; height: number }[] {
  return (process.env.SCREENSHOT_SIZES || DEFAULT_SIZES).split(",").map((size) => {
    const match = /^(\d+)x(\d+)$/.exec(size.trim());
    if (!match) {
      throw new Error(`SCREENSHOT_SIZES must list sizes such as 390x844, got "${size}"`);
    }
    return { width: Number(match[1]), height: Number(match[2]) };
  });
}

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    // A native scroll view needs no keyboard focus; the rule applies only to the browser.
    .disableRules("scrollable-region-focusable")
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
}

async function scrollIntoView(locator: Locator): Promise<void> {
  // A refetch can replace the element while it is being scrolled to.
  await expect(() => locator.scrollIntoViewIfNeeded()).toPass({ timeout: 30_000 });
  await locator.page().waitForTimeout(LAYOUT_DURATION_MS);
}

/**
 * Writes `<name>-<size>[-dark].png` for every size, checks each colour scheme with axe at the
 * first size, and restores the viewport. A violation fails the test without stopping it.
 */
export async function captureScreen(page: Page, name: string, options: Options): Promise<void> {
  const originalViewport = page.viewportSize()!;
  await page.mouse.move(0, 0);
  for (const colorScheme of COLOR_SCHEMES[options.audience]) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    const suffix = colorScheme === "dark" ? "-dark" : "";
    for (const [index, { width, height }] of listViewports().entries()) {
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(LAYOUT_DURATION_MS);
      if (options.scrollTarget) {
        await scrollIntoView(options.scrollTarget);
      }
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}-${width}x${height}${suffix}.png`,
      });
      if (index === 0) {
        expect.soft(await listViolations(page), `axe on ${name}${suffix}`).toEqual([]);
      }
    }
  }
  await page.emulateMedia({ colorScheme: "light" });
  await page.setViewportSize(originalViewport);
}
