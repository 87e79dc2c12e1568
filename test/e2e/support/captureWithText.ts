import { expect, type Page } from "@playwright/test";

import { captureScreen } from "./captureScreen";

/** Captures a parent's screen once `text` is visible, scrolled so that `text` is in view. */
export async function captureWithText(
  page: Page,
  name: string,
  text: string | RegExp,
): Promise<void> {
  const element = page.getByText(text).filter({ visible: true }).first();
  // A refetch can replace the element while it is being scrolled to.
  await expect(() => element.scrollIntoViewIfNeeded()).toPass({ timeout: 30_000 });
  await captureScreen(page, name, { audience: "parent" });
}
