import type { Page } from "@playwright/test";

import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

/** Restarts the app with a storage that throws on reading any key that contains `keyFragment`. */
async function restartWithUnreadableKeys(page: Page, keyFragment: string): Promise<void> {
  await page.addInitScript((fragment) => {
    const getItem = localStorage.getItem.bind(localStorage);
    Storage.prototype.getItem = (key) => {
      if (key.includes(fragment)) {
        throw new Error(`getItem failed for key "${key}"`);
      }
      return getItem(key);
    };
  }, keyFragment);
  await page.reload();
}

test("storage that cannot be read at start-up", async ({ tablet }) => {
  await restartWithUnreadableKeys(tablet, "lullwing.");

  await expect(tablet.getByText(/could not read its saved data/)).toBeVisible();
  await captureScreen(tablet, "error-start-up", { audience: "parent" });
});

test("a parent screen that fails to render", async ({ phone, seedPaired }) => {
  await seedPaired();

  await restartWithUnreadableKeys(phone, "lullwing.selectedChildId");

  await expect(phone.getByText("Something went wrong. Please try again.")).toBeVisible();
  await captureScreen(phone, "error-render", { audience: "parent" });
});
