import type { Page } from "@playwright/test";

import type { Mail } from "../../../dev/preview/devServer";
import { captureScreen } from "../support/captureScreen";
import { openFamilyTab } from "../support/familyActions";
import { test } from "../support/fixtures";
import { createUniqueEmail, pressButton } from "../support/setupActions";

function capturePage(page: Page, name: string): Promise<void> {
  return captureScreen(page, `web-${name}`, { audience: "parent" });
}

/** An e-mail has one colour scheme, like a child's screen. */
async function captureMail(page: Page, name: string, mail: Mail): Promise<void> {
  await page.setContent((mail as Mail & { html: string }).html);
  await captureScreen(page, `mail-${name}`, { audience: "child" });
}

test("the server's pages and e-mails", async ({ page, phone, inbox, createHousehold }) => {
  const household = await createHousehold();
  const invitedEmail = createUniqueEmail();
  await phone.device.seedPhone(household);
  await openFamilyTab(phone);
  await phone.getByRole("textbox", { name: "Their e-mail address" }).fill(invitedEmail);
  await pressButton(phone, "Send invite");
  const inviteMail = await inbox.readMail(invitedEmail);
  const { href, origin } = new URL(inviteMail.text.match(/http\S+/)![0]);
  await captureMail(page, "invite", inviteMail);

  for (const [name, url] of [
    ["invite", href],
    ["invite-refused", `${origin}/invite/unknown`],
    ["privacy", `${origin}/privacy`],
    ["terms", `${origin}/terms`],
    ["delete-email", `${origin}/delete`],
  ] as const) {
    await page.goto(url);
    await capturePage(page, name);
  }

  await page.getByRole("textbox").fill(household.email);
  await pressButton(page, "Send me a code");
  const codeMail = await inbox.readMail(household.email, /confirmation code/);
  await page.getByRole("textbox").fill("0");
  await pressButton(page, "Continue");
  await capturePage(page, "delete-wrong-code");
  await page.getByRole("textbox").fill(codeMail.text.match(/\b\d{6}\b/)![0]);
  await pressButton(page, "Continue");
  await page.getByRole("radio", { name: /^Child/ }).check();
  await capturePage(page, "delete-target");
  await page.getByRole("checkbox").check();
  await pressButton(page, "Delete for good");
  await capturePage(page, "delete-done");
  await captureMail(page, "code", codeMail);
});
