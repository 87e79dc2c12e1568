import {
  acceptInviteAs,
  enterConfirmationCode,
  followInviteLink,
  openFamilyTab,
  sendInvite,
} from "./support/familyActions";
import { DEMO_PIN, expect, test } from "./support/fixtures";
import {
  createUniqueEmail,
  enterPin,
  enterSignInCode,
  expectHeading,
  fillChildForm,
  openParentArea,
  pressButton,
  requestSignInCode,
} from "./support/setupActions";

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

test("a co-parent starts a household of their own and switches back", async ({
  phone,
  inbox,
  createHousehold,
  openDevice,
}) => {
  const email = createUniqueEmail();
  const coparentPhone = await openDevice("phone");
  await phone.device.seedPhone(await createHousehold());
  await openFamilyTab(phone);
  await followInviteLink(coparentPhone, await sendInvite(phone, inbox, email));
  await acceptInviteAs(coparentPhone, inbox, email);
  await openFamilyTab(coparentPhone);

  await pressButton(coparentPhone, "Start your own household");
  await fillChildForm(coparentPhone, "Leo", 4);
  await pressButton(coparentPhone, "Create household");

  await expectHeading(coparentPhone, "Leo’s day");
  await openFamilyTab(coparentPhone);
  await expect(coparentPhone.getByText("Owner (you)")).toBeVisible();
  await pressButton(coparentPhone, /^Demo family/);
  await expect(coparentPhone.getByText("Co-parent (you)")).toBeVisible();
});

test("an invite on a tablet continues with its code after a relock", async ({
  tablet,
  phone,
  inbox,
  seedPaired,
  advanceClock,
}) => {
  await seedPaired();
  const email = createUniqueEmail();
  await openFamilyTab(phone);
  await followInviteLink(tablet, await sendInvite(phone, inbox, email));
  await enterPin(tablet, DEMO_PIN);
  await requestSignInCode(tablet, email);
  const code = await inbox.readSignInCode(email);
  await advanceClock(3);

  await openParentArea(tablet);
  await enterSignInCode(tablet, code);
  await pressButton(tablet, "Accept invite");

  await expectHeading(tablet, "You’ve joined Demo family");
});
