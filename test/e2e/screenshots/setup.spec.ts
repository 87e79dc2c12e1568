import type { Page } from "@playwright/test";

import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import {
  createUniqueEmail,
  enterNewPin,
  enterPairingCode,
  enterPin,
  enterSignInCode,
  expectHeading,
  fillChildForm,
  pressButton,
  readPairingCode,
  requestSignInCode,
  signIn,
  signInFromOnboarding,
} from "../support/setupActions";

function capture(page: Page, name: string): Promise<void> {
  return captureScreen(page, name, { audience: "parent" });
}

test("onboarding and sign-in", async ({ phone, inbox }) => {
  const email = createUniqueEmail();
  await capture(phone, "setup-onboarding");
  await pressButton(phone, "Sign in with e-mail");
  await phone.device.setOnline(false);
  await capture(phone, "setup-sign-in");
  await requestSignInCode(phone, email);
  await capture(phone, "setup-sign-in-offline");
  await phone.device.setOnline(true);
  await pressButton(phone, "Try again");
  const code = await inbox.readSignInCode(email);
  await enterSignInCode(phone, `${(Number(code[0]) + 1) % 10}${code.slice(1)}`);
  await capture(phone, "setup-sign-in-wrong-code");
  await enterSignInCode(phone, code);
  await fillChildForm(phone, "Mia", 6);
  await capture(phone, "setup-family");
  await pressButton(phone, "Continue");
  await capture(phone, "setup-mode-choice");
});

test("tablet setup", async ({ tablet, inbox, createHousehold }) => {
  await signInFromOnboarding(tablet, inbox, (await createHousehold()).email);
  await pressButton(tablet, "This tablet only");
  await capture(tablet, "setup-pin");
  await pressButton(tablet, /^Back$/);
  await capture(tablet, "setup-stop");
  await pressButton(tablet, "Keep going");
  await enterPin(tablet, "1234");
  await enterPin(tablet, "4321");
  await capture(tablet, "setup-pin-mismatch");
  await enterNewPin(tablet, "1234");
  await capture(tablet, "setup-permissions");
  await pressButton(tablet, "Continue without permission");
  await capture(tablet, "setup-permissions-denied");
  await tablet.device.updateSettings({ authorisation: "unsupported" });
  await capture(tablet, "setup-permissions-unsupported");
  await tablet.device.updateSettings({ authorisation: "granted" });
  await pressButton(tablet, /^Continue$/);
  await capture(tablet, "setup-apps");
  await pressButton(tablet, "Yes, keep it available");
  await pressButton(tablet, "Choose apps");
  await capture(tablet, "setup-apps-chosen");
  await pressButton(tablet, "Continue");
  await capture(tablet, "setup-schedule");
  await pressButton(tablet, "Save schedule");
  await capture(tablet, "setup-ready");
});

test("replacing a tablet", async ({ tablet, phone, inbox, seedSingle }) => {
  const { email } = await seedSingle({ nickname: "Maximiliana-Josephine Featherstonehaugh" });
  await signInFromOnboarding(phone, inbox, email);
  await pressButton(phone, "This tablet only");
  await pressButton(phone, "Add another child");
  await capture(phone, "setup-add-child");
  await fillChildForm(phone, "Leo", 4);
  await pressButton(phone, "Add child");
  await phone.getByRole("radio", { name: /Maximiliana/ }).click();
  await capture(phone, "setup-child-choice");
  await pressButton(phone, "Continue");
  await capture(phone, "setup-replace-tablet");
  await pressButton(phone, "Replace tablet");
  await expectHeading(phone, "Choose a parent PIN");
  await tablet.device.restart();
  await expect(tablet.getByText("This tablet was removed")).toBeVisible();
  await capture(tablet, "setup-tablet-removed");
});

test("pairing", async ({ tablet, phone, inbox, createHousehold, advanceClock }) => {
  await signInFromOnboarding(phone, inbox, (await createHousehold()).email);
  await pressButton(phone, "This is my own phone");
  await pressButton(tablet, "Pair this tablet with my phone");
  const expiredCode = await readPairingCode(tablet);
  await capture(tablet, "pairing-code");
  await tablet.device.setOnline(false);
  await expect(tablet.getByText(/keeps trying/)).toBeVisible();
  await capture(tablet, "pairing-code-offline");
  await tablet.device.setOnline(true);
  await advanceClock(11);
  await capture(tablet, "pairing-code-expired");
  await capture(phone, "pairing-entry");
  await enterPairingCode(phone, expiredCode);
  await capture(phone, "pairing-entry-expired");
  await pressButton(tablet, "Get a new code");
  await enterPairingCode(phone, await readPairingCode(tablet));
  await capture(phone, "pairing-done");
});

test("PIN entry and reset", async ({ tablet, inbox, seedPaired }) => {
  const { email } = await seedPaired();
  await pressButton(tablet, "Grown-ups");
  await capture(tablet, "pin-entry");
  await enterPin(tablet, "0000");
  await capture(tablet, "pin-entry-rejected");
  for (const pin of ["0001", "0002", "0003", "0004"]) {
    await enterPin(tablet, pin);
  }
  await capture(tablet, "pin-lockout");
  await pressButton(tablet, "Forgot the PIN?");
  await capture(tablet, "pin-reset");
  await signIn(tablet, inbox, createUniqueEmail());
  await capture(tablet, "pin-reset-refused");
  await pressButton(tablet, "Use a different e-mail");
  await signIn(tablet, inbox, email);
  await expectHeading(tablet, "Choose a new PIN");
  await capture(tablet, "pin-reset-new-pin");
});
