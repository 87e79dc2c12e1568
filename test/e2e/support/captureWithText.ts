import { expect, type Page } from "@playwright/test";

import { captureScreen } from "./captureScreen";

/** Captures a parent's screen once `text` is visible, scrolled so that `text` is in view. */
export async function captureWithText(
  page: Page,
  name: string,
  text: string | RegExp,
): Promise<void> {
  const scrollTarget = page.getByText(text).filter({ visible: true }).first();
  await expect(scrollTarget).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, name, { audience: "parent", scrollTarget });
}
