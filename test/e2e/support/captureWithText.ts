import type { Page } from "@playwright/test";

import { captureScreen } from "./captureScreen";

/** Captures a parent's screen once `text` is visible, scrolled so that `text` is in view. */
export async function captureWithText(
  page: Page,
  name: string,
  text: string | RegExp,
): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, name, { audience: "parent" });
}
