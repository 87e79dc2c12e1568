import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import { DEMO_PIN } from "./fixtures";
import type { Inbox } from "./Inbox";

export function createUniqueEmail(): string {
  return `parent-${randomUUID().slice(0, 8)}@example.com`;
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name }).click();
}

export function expectHeading(page: Page, name: string | RegExp): Promise<void> {
  return expect(page.getByRole("heading", { name })).toBeVisible();
}

export async function enterPin(page: Page, pin: string): Promise<void> {
  // The keypad ignores input while it checks the previous entry.
  await expect(page.getByRole("img", { name: "0 of 4 digits entered" })).toBeVisible();
  for (const digit of pin) {
    await page.getByRole("button", { name: digit, exact: true }).click();
  }
}

export async function enterNewPin(page: Page, pin: string): Promise<void> {
  await enterPin(page, pin);
  await expectHeading(page, "Enter it once more");
  await enterPin(page, pin);
}

export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.getByRole("textbox", { name: "E-mail address" }).fill(email);
  await pressButton(page, "Send code");
}

export function enterSignInCode(page: Page, code: string): Promise<void> {
  return page.getByRole("textbox", { name: "6-digit code" }).fill(code);
}

/** Completes the sign-in form that is showing, with the code from the real e-mail. */
export async function signIn(page: Page, inbox: Inbox, email: string): Promise<void> {
  await requestSignInCode(page, email);
  await enterSignInCode(page, await inbox.readSignInCode(email));
}

export async function signInFromOnboarding(page: Page, inbox: Inbox, email: string): Promise<void> {
  await pressButton(page, "Sign in with e-mail");
  await signIn(page, inbox, email);
}

export async function fillChildForm(page: Page, nickname: string, age: number): Promise<void> {
  await page.getByRole("textbox", { name: "Child’s first name or nickname" }).fill(nickname);
  await page.getByRole("radio", { name: `${age} years old`, exact: true }).click();
}

/** Leads from Onboarding to Mode Choice, with a new account and a child called Mia. */
export async function createAccount(page: Page, inbox: Inbox): Promise<void> {
  await signInFromOnboarding(page, inbox, createUniqueEmail());
  await fillChildForm(page, "Mia", 6);
  await pressButton(page, "Continue");
  await expectHeading(page, "Which device is this?");
}

export async function grantAuthorisation(page: Page): Promise<void> {
  await pressButton(page, "Allow: Breaks over other apps");
  await pressButton(page, /^Continue$/);
}

/** Leads from the question about communication apps to Child Home, keeping the defaults. */
export async function finishTabletSetup(page: Page): Promise<void> {
  await pressButton(page, "No, continue");
  await pressButton(page, "Save schedule");
  await pressButton(page, "Start now");
  await expect(page.getByRole("timer", { name: /until your break/ })).toBeVisible();
}

export async function readPairingCode(page: Page): Promise<string> {
  return (await page.getByRole("img", { name: /^Pairing code/ }).textContent())!;
}

export async function enterPairingCode(page: Page, code: string): Promise<void> {
  await page.getByRole("textbox", { name: "6-character code" }).fill(code);
  await pressButton(page, /^Pair .+’s tablet$/);
}

/** Leads from Child Home to the dashboard. */
export async function openParentArea(tablet: Page): Promise<void> {
  await pressButton(tablet, "Grown-ups");
  await enterPin(tablet, DEMO_PIN);
}

/** Leads from the dashboard to the screen of one row in Settings. */
export async function openSetting(page: Page, rowTitle: string): Promise<void> {
  await pressButton(page, /^Settings$/);
  await pressButton(page, new RegExp(`^${rowTitle}`));
}
