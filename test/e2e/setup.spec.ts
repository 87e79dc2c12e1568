import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import type { Inbox } from "./support/Inbox";
import {
  createAccount,
  createUniqueEmail,
  enterNewPin,
  enterPin,
  enterSignInCode,
  expectHeading,
  grantAuthorisation,
  pressButton,
  requestSignInCode,
  signInFromOnboarding,
} from "./support/setupActions";

const PIN = "1357";

async function reachScheduleStep(tablet: Page, inbox: Inbox): Promise<void> {
  await createAccount(tablet, inbox);
  await pressButton(tablet, "This tablet only");
  await enterNewPin(tablet, PIN);
  await grantAuthorisation(tablet);
  await pressButton(tablet, "No, continue");
  await expectHeading(tablet, "Mia’s schedule");
}

test("a new parent sets up one tablet, reaches a break and ends it with the PIN", async ({
  tablet,
  inbox,
  advanceClock,
}) => {
  await reachScheduleStep(tablet, inbox);
  await tablet.getByRole("textbox", { name: "Play for" }).fill("10");
  await pressButton(tablet, "Save schedule");
  await pressButton(tablet, "Start now");
  await expect(tablet.getByRole("timer", { name: "10 minutes until your break" })).toBeVisible();

  await advanceClock(10);
  await expect(tablet.getByRole("timer", { name: /of break left/ })).toBeVisible();

  await advanceClock(5);
  await pressButton(tablet, "Grown-up PIN");
  await enterPin(tablet, PIN);
  await expect(tablet.getByRole("button", { name: "Back to the game" })).toBeVisible();
});

test("acceptance check 1: during setup a heads-up of 1 minute is rejected and not saved", async ({
  tablet,
  inbox,
}) => {
  await reachScheduleStep(tablet, inbox);

  await tablet.getByRole("textbox", { name: "Heads-up" }).fill("1");
  await pressButton(tablet, "Save schedule");

  await expect(tablet.getByRole("alert").first()).toContainText("2");
  await tablet.device.restart();
  await enterPin(tablet, PIN);
  await expect(tablet.getByRole("textbox", { name: "Heads-up" })).toHaveValue("5");
});

test("sign-in with the server down offers a retry and saves nothing", async ({ phone, inbox }) => {
  const email = createUniqueEmail();
  const readStorage = () => phone.evaluate(() => JSON.stringify(localStorage));
  await phone.route("**/api/v1/**", (route) => route.abort());
  await pressButton(phone, "Sign in with e-mail");

  await requestSignInCode(phone, email);

  await expect(phone.getByRole("alert")).toContainText(/reach the server/);
  expect(await readStorage()).not.toContain(email);
  await phone.unrouteAll();
  await pressButton(phone, "Try again");
  await enterSignInCode(phone, await inbox.readSignInCode(email));
  await expectHeading(phone, "Who is Lullwing for?");
});

test("an expired sign-in code is refused and a new one works", async ({
  phone,
  inbox,
  advanceClock,
}) => {
  const email = createUniqueEmail();
  await pressButton(phone, "Sign in with e-mail");
  await requestSignInCode(phone, ` ${email.toUpperCase()} `);
  const expiredCode = await inbox.readSignInCode(email);
  await advanceClock(11);

  await enterSignInCode(phone, expiredCode);
  await expect(phone.getByRole("alert")).toContainText(/expired/);

  await pressButton(phone, "Send a new code");
  await enterSignInCode(phone, await inbox.readSignInCode(email));
  await expectHeading(phone, "Who is Lullwing for?");
});

test("a second tablet replaces the first after confirmation", async ({
  tablet,
  openDevice,
  inbox,
  seedSingle,
}) => {
  const { email } = await seedSingle();
  const newTablet = await openDevice("tablet");
  await signInFromOnboarding(newTablet, inbox, email);

  await pressButton(newTablet, "This tablet only");
  await pressButton(newTablet, "Continue");
  await pressButton(newTablet, "Replace tablet");

  await expect(newTablet.getByRole("button", { name: "Keep the current PIN" })).toBeVisible();
  await tablet.device.restart();
  await expect(tablet.getByText("This tablet was removed")).toBeVisible();
});

test("a returning parent reaches the dashboard by signing in and choosing their phone", async ({
  phone,
  inbox,
  seedSingle,
}) => {
  const { email } = await seedSingle();

  await signInFromOnboarding(phone, inbox, email);
  await pressButton(phone, "This is my own phone");

  await expectHeading(phone, "Mia’s day");
});
