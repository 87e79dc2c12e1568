import type { Page } from "@playwright/test";

import type { ApiSchemas } from "../../../src/core/api/types";
import { captureWithText } from "../support/captureWithText";
import { openFamilyTab } from "../support/familyActions";
import { expect, test } from "../support/fixtures";
import { openSetting, pressButton } from "../support/setupActions";

type Household = ApiSchemas["Household"];

async function rewriteHouseholds(
  page: Page,
  rewrite: (households: Household[]) => Household[],
): Promise<void> {
  await page.route("**/api/v1/me", async (route) => {
    const response = await route.fetch();
    const account = await response.json();
    await route.fulfill({
      response,
      json: { ...account, households: rewrite(account.households) },
    });
  });
}

test("a cancelled membership and a long household name", async ({ phone, createHousehold }) => {
  await rewriteHouseholds(phone, (households) =>
    households.map((household) => ({
      ...household,
      name: "The Featherstonehaugh-Cholmondeley house",
      membership: { ...household.membership, isCancelled: true },
    })),
  );
  await phone.device.seedPhone(await createHousehold({ plan: "yearly" }));
  await openFamilyTab(phone);
  await pressButton(phone, "Send invite");
  await captureWithText(phone, "family-long-name", "Please fill this in.");
  await openSetting(phone, "Membership");
  await captureWithText(phone, "membership-cancelled", /won’t renew/);
});

test("family without a household", async ({ phone, createHousehold }) => {
  await rewriteHouseholds(phone, () => []);
  await phone.device.seedPhone(await createHousehold());
  await phone.getByRole("tab", { name: "Family" }).click();
  await captureWithText(phone, "family-empty", "You’re not in a household");
});

test("family and an invite while offline", async ({ phone, createHousehold }) => {
  await phone.device.seedPhone(await createHousehold());
  await expect(phone.getByRole("tab", { name: "Schedule" })).toBeVisible();
  await phone.device.setOnline(false);
  await phone.getByRole("tab", { name: "Family" }).click();
  await captureWithText(phone, "family-offline", "The list of parents didn’t load");
  await phone.device.openUrl("lullwing://invite/token");
  await captureWithText(phone, "invite-offline", "That didn’t load");
});
