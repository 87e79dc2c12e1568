import { expect, type Page } from "@playwright/test";

import type { DevicePage } from "./fixtures";
import type { Inbox } from "./Inbox";
import {
  createUniqueEmail,
  enterSignInCode,
  expectHeading,
  pressButton,
  signIn,
} from "./setupActions";

export async function openFamilyTab(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Family" }).click();
  await expectHeading(page, "Parents");
}

/** Sends an invite from the Family tab and returns the link in the real e-mail. */
export async function sendInvite(page: Page, inbox: Inbox, email: string): Promise<string> {
  await page.getByRole("textbox", { name: "Their e-mail address" }).fill(email);
  await pressButton(page, "Send invite");
  await expect(page.getByText(`Invite on its way to ${email}`)).toBeVisible();
  const { text } = await inbox.readMail(email, /^Join /);
  return text.match(/http\S+\/invite\/\S+/)![0];
}

/** Opens the server's invite page in a browser tab and follows its button into the app. */
export async function followInviteLink(phone: DevicePage, link: string): Promise<void> {
  const browserTab = await phone.context().newPage();
  await browserTab.goto(link);
  const appUrl = await browserTab
    .getByRole("link", { name: "Open in Lullwing" })
    .getAttribute("href");
  await browserTab.close();
  await phone.device.openUrl(appUrl!);
}

export async function acceptInviteAs(page: Page, inbox: Inbox, email: string): Promise<void> {
  await signIn(page, inbox, email);
  await pressButton(page, "Accept invite");
}

/** Invites a new account from `ownerPhone` and accepts on `coparentPhone`. */
export async function joinAsCoparent(
  ownerPhone: Page,
  coparentPhone: DevicePage,
  inbox: Inbox,
): Promise<void> {
  const email = createUniqueEmail();
  await openFamilyTab(ownerPhone);
  await followInviteLink(coparentPhone, await sendInvite(ownerPhone, inbox, email));
  await acceptInviteAs(coparentPhone, inbox, email);
}

export async function enterConfirmationCode(
  page: Page,
  inbox: Inbox,
  email: string,
): Promise<void> {
  await pressButton(page, "E-mail me a code");
  await enterSignInCode(page, await inbox.readSignInCode(email));
}
