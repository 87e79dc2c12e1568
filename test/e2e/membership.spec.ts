import { expect, test } from "./support/fixtures";
import {
  enterPairingCode,
  expectHeading,
  openParentArea,
  openSetting,
  pressButton,
  readPairingCode,
  signInFromOnboarding,
} from "./support/setupActions";

test("a household without a plan goes through the trial offer to pairing", async ({
  tablet,
  phone,
  inbox,
  createHousehold,
}) => {
  const { email } = await createHousehold({ plan: "none" });
  await signInFromOnboarding(phone, inbox, email);
  await pressButton(phone, "This is my own phone");
  await expectHeading(phone, "Try it free for 7 days");

  await pressButton(phone, "Start free trial");
  await pressButton(tablet, "Pair this tablet with my phone");
  await enterPairingCode(phone, await readPairingCode(tablet));
  await pressButton(phone, "Done");

  await openSetting(phone, "Membership");
  await expectHeading(phone, "Free trial: 7 days left");
});

test("a pending purchase starts the membership once it is approved", async ({
  tablet,
  seedSingle,
}) => {
  await seedSingle({ plan: "none" });
  await tablet.device.updateSettings({ billingOutcome: "pending" });
  await openParentArea(tablet);
  await openSetting(tablet, "Membership");
  await pressButton(tablet, "Start free trial");
  await expect(tablet.getByText(/waiting for approval/)).toBeVisible();

  await tablet.device.updateSettings({ billingOutcome: "trial" });

  await expectHeading(tablet, "Free trial: 7 days left");
});

test.describe("after a lapse", () => {
  test.use({ startTime: "2030-03-05T19:00:00Z" });

  test("breaks and bedtime still run, without learning", async ({
    tablet,
    phone,
    server,
    clock,
    seedPaired,
    advanceToNext,
  }) => {
    const { householdId } = await seedPaired({ schedule: { playMinutes: 10 } });
    await server.setMembership(householdId, { plan: "monthly", status: "expired" });
    await openSetting(phone, "Membership");
    await expectHeading(phone, "Your membership has ended");

    await advanceToNext("lock");
    await expect(tablet.getByRole("timer", { name: /of break left/ })).toBeVisible();
    await expect(tablet.getByRole("button", { name: "Learn something" })).toBeHidden();

    await clock.advanceTo("2030-03-05T20:00:01Z");
    await expectHeading(tablet, "Good night, Mia");
  });
});
