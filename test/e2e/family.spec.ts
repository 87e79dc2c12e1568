import {
  acceptInviteAs,
  enterConfirmationCode,
  followInviteLink,
  openFamilyTab,
  sendInvite,
} from "./support/familyActions";
import { expect, test } from "./support/fixtures";
import { createUniqueEmail, expectHeading, pressButton } from "./support/setupActions";

test("acceptance check 8: a co-parent signs in from the e-mailed link and sees the dashboard", async ({
  phone,
  inbox,
  seedPaired,
  openDevice,
}) => {
  await seedPaired();
  const email = createUniqueEmail();
  await openFamilyTab(phone);
  const link = await sendInvite(phone, inbox, email);
  const coparentPhone = await openDevice("phone");
  await expectHeading(coparentPhone, "Lullwing");

  await followInviteLink(coparentPhone, link);
  await acceptInviteAs(coparentPhone, inbox, email);

  await expectHeading(coparentPhone, "Mia’s day");
  await expectHeading(coparentPhone, "Playing");
  await expect(phone.getByText("Accepted")).toBeVisible();
});

test("a parent switches account to accept, and loses access when removed", async ({
  phone,
  inbox,
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  const email = createUniqueEmail();
  const coparentPhone = await openDevice("phone");
  await phone.device.seedPhone(household);
  await coparentPhone.device.seedPhone(await createHousehold({ nickname: "Leo" }));
  await openFamilyTab(phone);
  await followInviteLink(coparentPhone, await sendInvite(phone, inbox, email));
  await pressButton(coparentPhone, "Accept invite");
  await expect(coparentPhone.getByRole("alert")).toContainText("This invite was sent to");
  await pressButton(coparentPhone, "Switch account");
  await acceptInviteAs(coparentPhone, inbox, email);
  await expectHeading(coparentPhone, "Mia’s day");

  await pressButton(phone, `Remove ${email}`);
  await enterConfirmationCode(phone, inbox, household.email);
  await pressButton(phone, "Remove co-parent");

  await expect(phone.getByText(`${email} was removed`)).toBeVisible();
  await expect(coparentPhone.getByRole("heading", { name: "Mia’s day" })).toBeHidden();
});

test("a revoked invite's link says so in the app", async ({ phone, inbox, createHousehold }) => {
  await phone.device.seedPhone(await createHousehold());
  await openFamilyTab(phone);
  const link = await sendInvite(phone, inbox, createUniqueEmail());

  await pressButton(phone, /^Revoke the invite/);
  await expect(phone.getByText(/no longer works/)).toBeVisible();
  await phone.device.openUrl(`lullwing://invite/${link.split("/").at(-1)}`);

  await expectHeading(phone, "This invite was withdrawn");
});
