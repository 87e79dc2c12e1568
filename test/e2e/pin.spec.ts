import type { Page } from "@playwright/test";

import { DEMO_PIN, expect, test } from "./support/fixtures";
import {
  createUniqueEmail,
  enterNewPin,
  enterPin,
  expectHeading,
  openSetting,
  pressButton,
  signIn,
} from "./support/setupActions";

async function triggerLockout(tablet: Page): Promise<void> {
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await enterPin(tablet, "0000");
  }
  await expectHeading(tablet, "PIN entry is locked");
}

test("acceptance check 4: five wrong PINs after a break lock entry for 5 minutes", async ({
  tablet,
  seedSingle,
  advanceClock,
}) => {
  await seedSingle({ schedule: { playMinutes: 10 } });
  await advanceClock(15);
  await pressButton(tablet, "Grown-up PIN");

  await triggerLockout(tablet);
  await expect(tablet.getByRole("timer")).toHaveText(/^(5:00|4:5\d)$/);

  await advanceClock(4);
  await tablet.device.restart();
  await pressButton(tablet, "Grown-up PIN");
  await expectHeading(tablet, "PIN entry is locked");

  await advanceClock(1);
  await enterPin(tablet, DEMO_PIN);
  await expect(tablet.getByRole("button", { name: "Back to the game" })).toBeVisible();
});

test("a forgotten PIN is reset during a lockout with an e-mailed code", async ({
  tablet,
  inbox,
  seedPaired,
  advanceClock,
}) => {
  const { email } = await seedPaired({ schedule: { playMinutes: 10 } });
  await advanceClock(15);
  await pressButton(tablet, "Grown-up PIN");
  await triggerLockout(tablet);
  const revocation = tablet.waitForResponse("**/api/v1/auth/token");

  await pressButton(tablet, "Forgot the PIN?");
  await signIn(tablet, inbox, email);
  await enterNewPin(tablet, "9753");

  await expect(tablet.getByRole("button", { name: "Back to the game" })).toBeVisible();
  expect((await revocation).status()).toBe(204);
  expect((await inbox.readMail(email, /PIN/)).text).toContain("Mia");
});

test("a sitter ends a break with the PIN on a paired tablet that is offline", async ({
  tablet,
  seedPaired,
  advanceClock,
}) => {
  await seedPaired({ schedule: { playMinutes: 10 } });
  await tablet.device.setOnline(false);
  await advanceClock(15);

  await pressButton(tablet, "Grown-up PIN");
  await enterPin(tablet, DEMO_PIN);

  await expect(tablet.getByRole("button", { name: "Back to the game" })).toBeVisible();
});

test("someone outside the household cannot reset the PIN", async ({
  tablet,
  inbox,
  seedSingle,
}) => {
  await seedSingle();
  await pressButton(tablet, "Grown-ups");
  await pressButton(tablet, "Forgot the PIN?");

  await signIn(tablet, inbox, createUniqueEmail());

  await expectHeading(tablet, "Only a parent can reset the PIN");
});

test("a PIN changed on the phone opens the tablet", async ({ tablet, phone, seedPaired }) => {
  await seedPaired();
  await openSetting(phone, "Parent PIN");
  const download = tablet.waitForResponse("**/api/v1/tablet/config");

  await enterNewPin(phone, "9753");
  await download;

  await pressButton(tablet, "Grown-ups");
  await enterPin(tablet, "9753");
  await expectHeading(tablet, "Mia’s day");
});
