import type { Page } from "@playwright/test";

import { captureScreen } from "../support/captureScreen";
import { captureWithText } from "../support/captureWithText";
import {
  acceptInviteAs,
  enterConfirmationCode,
  followInviteLink,
  openFamilyTab,
  sendInvite,
} from "../support/familyActions";
import { expect, test } from "../support/fixtures";
import { waitForSnackbarToClose } from "../support/parentActions";
import {
  createUniqueEmail,
  expectHeading,
  fillChildForm,
  openParentArea,
  openSetting,
  pressButton,
  signIn,
} from "../support/setupActions";

function goBack(page: Page): Promise<void> {
  return pressButton(page, /^Back$/);
}

test("family and invites", async ({ phone, inbox, server, createHousehold, openDevice }) => {
  const household = await createHousehold();
  const email = createUniqueEmail();
  await phone.device.seedPhone(household);
  await openFamilyTab(phone);
  await captureWithText(phone, "family-owner", "Children");
  const link = await sendInvite(phone, inbox, email);

  const coparentPhone = await openDevice("phone");
  await expectHeading(coparentPhone, "Lullwing");
  await coparentPhone.device.openUrl("lullwing://invite/unknown");
  await captureWithText(coparentPhone, "invite-refused", "This link doesn’t work");
  await followInviteLink(coparentPhone, link);
  await captureWithText(coparentPhone, "invite-sign-in", /^Join /);
  await signIn(coparentPhone, inbox, createUniqueEmail());
  await pressButton(coparentPhone, "Accept invite");
  await captureWithText(coparentPhone, "invite-mismatch", /This invite was sent to/);
  await pressButton(coparentPhone, "Switch account");
  await signIn(coparentPhone, inbox, email);
  await captureWithText(coparentPhone, "invite-accept", "Accept invite");
  await pressButton(coparentPhone, "Accept invite");
  await waitForSnackbarToClose(coparentPhone, "You’ve joined");
  await openFamilyTab(coparentPhone);
  await captureWithText(coparentPhone, "family-coparent", "Leave this household");
  await pressButton(coparentPhone, /Free trial/);
  await captureWithText(coparentPhone, "membership-coparent", /Only the household’s owner/);
  await goBack(coparentPhone);
  await pressButton(coparentPhone, "Leave this household");
  await captureWithText(coparentPhone, "family-leave", /need a new invite/);
  await pressButton(coparentPhone, "Cancel");
  await pressButton(coparentPhone, "Start your own household");
  await fillChildForm(coparentPhone, "Leo", 4);
  await captureWithText(coparentPhone, "family-new-household", "Create household");
  await pressButton(coparentPhone, "Create household");
  await openFamilyTab(coparentPhone);
  await captureWithText(coparentPhone, "family-two-households", "Other households");

  await pressButton(phone, `Remove ${email}`);
  await captureWithText(phone, "family-remove-member", "What happens");
  await goBack(phone);
  await server.setMembership(household.householdId, { plan: "monthly", status: "expired" });
  await captureWithText(phone, "family-lapsed", "See membership");
});

test("a full household with every invite status", async ({ phone, createHousehold }) => {
  await phone.route("**/family", async (route) => {
    const response = await route.fetch();
    const family = await response.json();
    const statuses = ["pending", "failed", "expired", "accepted"];
    const invites = statuses.map((status) => ({
      id: status,
      status,
      email: `grandmother.with.a.long.address.${status}@example.com`,
      expiresAt: "2030-03-12T15:00:00.000Z",
    }));
    await route.fulfill({ response, json: { ...family, invites, maxMemberCount: 2 } });
  });
  await phone.device.seedPhone(await createHousehold());
  await openFamilyTab(phone);
  await captureWithText(phone, "family-invites", /^Accepted$/);
});

test("membership", async ({ phone, server, createHousehold }) => {
  const household = await createHousehold({ plan: "none" });
  await phone.device.seedPhone(household);
  await phone.device.updateSettings({ billingOutcome: "unreachable" });
  await openSetting(phone, "Membership");
  await captureWithText(phone, "membership-store-unreachable", /couldn’t get prices/);
  await phone.device.updateSettings({ billingOutcome: "pending" });
  await pressButton(phone, "Try again");
  await captureWithText(phone, "membership-offer", "Start free trial");
  await pressButton(phone, "Start free trial");
  await captureWithText(phone, "membership-pending", /waiting for approval/);
  await phone.device.updateSettings({ billingOutcome: "trial" });
  await captureWithText(phone, "membership-trial", /The paid plan starts/);
  await phone.device.updateSettings({ billingOutcome: "active" });
  await server.setMembership(household.householdId, { plan: "yearly", status: "expired" });
  await captureWithText(phone, "membership-lapsed", /^Subscribe$/);
});

test("settings on a phone", async ({ phone, createHousehold }) => {
  await phone.device.seedPhone(await createHousehold());
  await pressButton(phone, /^Settings$/);
  await captureWithText(phone, "settings", "Signed in as");
  await captureWithText(phone, "settings-end", "Delete account");
  for (const [name, rowTitle, text] of [
    ["household-name", "Household name", "Co-parents see it"],
    ["about", "About Lullwing", "Not medical advice"],
    ["privacy", "Privacy notice", "What we keep"],
    ["licences", "Open-source licences", "Nunito"],
  ] as const) {
    await pressButton(phone, rowTitle);
    await captureWithText(phone, `settings-${name}`, text);
    await goBack(phone);
  }
});

test("export and deletion", async ({ phone, inbox, createHousehold }) => {
  const household = await createHousehold();
  await phone.device.seedPhone(household);
  await openSetting(phone, "Export your data");
  await captureWithText(phone, "export", "Prepare a file");
  await pressButton(phone, "Prepare a file");
  await captureWithText(phone, "export-ready", "Your file is ready");
  await goBack(phone);
  await pressButton(phone, "Delete household");
  await captureWithText(phone, "delete-household", "What happens");
  await goBack(phone);
  await pressButton(phone, "Delete account");
  await enterConfirmationCode(phone, inbox, household.email);
  await captureWithText(phone, "delete-account-code", "Send a new code");
});

test("an export that is pending, then fails", async ({ phone, createHousehold }) => {
  const exportRecord = { id: "export", status: "pending", expiresAt: null };
  await phone.route("**/exports", async (route) =>
    route.fulfill({ response: await route.fetch(), json: [exportRecord] }),
  );
  await phone.device.seedPhone(await createHousehold());
  await openSetting(phone, "Export your data");
  await captureWithText(phone, "export-pending", /Preparing/);
  exportRecord.status = "failed";
  await captureWithText(phone, "export-failed", "Prepare a file");
});

test("signing in and accepting an invite on a tablet", async ({
  tablet,
  phone,
  inbox,
  seedSingle,
  createHousehold,
}) => {
  const email = createUniqueEmail();
  await seedSingle();
  await openParentArea(tablet);
  await openSetting(tablet, "Sign out");
  await pressButton(tablet, "Yes, sign out");
  await pressButton(tablet, /^Sign in/);
  await captureWithText(tablet, "settings-tablet-sign-in", "Send code");
  await phone.device.seedPhone(await createHousehold());
  await openFamilyTab(phone);
  const link = await sendInvite(phone, inbox, email);
  await tablet.device.restart();
  await openParentArea(tablet);
  await followInviteLink(tablet, link);
  await acceptInviteAs(tablet, inbox, email);
  await captureWithText(tablet, "invite-joined-on-tablet", /Nothing has changed on this tablet/);
});

test.describe("at bedtime", () => {
  test.use({ startTime: "2030-03-05T19:50:00Z" });

  test("the PIN gate and a paired tablet's settings", async ({
    tablet,
    seedPaired,
    advanceToNext,
  }) => {
    await seedPaired();
    await advanceToNext("lock");
    await expectHeading(tablet, "Good night, Mia");
    await pressButton(tablet, "Grown-ups");
    await expect(tablet.getByRole("heading", { name: "Enter the parent PIN" })).toBeVisible();
    await captureScreen(tablet, "pin-gate-bedtime", { audience: "child" });
    await pressButton(tablet, "Cancel");
    await openParentArea(tablet);
    await pressButton(tablet, /^Settings$/);
    await captureWithText(tablet, "settings-paired-tablet", /This tablet is paired/);
  });
});
