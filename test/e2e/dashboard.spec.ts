import { joinAsCoparent } from "./support/familyActions";
import { expect, test } from "./support/fixtures";
import { createSibling, getActivityRows, getCommandRows, openTab } from "./support/parentActions";

test("the dashboard follows the tablet through a break", async ({
  phone,
  seedPaired,
  advanceClock,
}) => {
  await seedPaired();
  await expect(phone.getByRole("timer", { name: "30 minutes until the break" })).toBeVisible();

  await advanceClock(26);
  await expect(phone.getByRole("heading", { name: "Warning" })).toBeVisible();
  await advanceClock(5);

  await expect(phone.getByRole("heading", { name: "On a break" })).toBeVisible();
  await expect(getActivityRows(phone).first()).toContainText("Break started");
  await expect(phone.getByText("30 min of play")).toBeVisible();
});

test("a tablet whose screen is off is asleep, not offline", async ({
  tablet,
  phone,
  seedPaired,
  advanceClock,
}) => {
  await seedPaired();
  await tablet.device.setScreenOn(false);
  await expect(phone.getByRole("heading", { name: "Tablet asleep" })).toBeVisible();

  await advanceClock(10);
  await phone.device.restart();

  await expect(phone.getByRole("heading", { name: "Tablet asleep" })).toBeVisible();
  await expect(phone.getByText(/Last seen 3:0/)).toBeVisible();
});

test("an offline phone shows its last data, marked as such", async ({ phone, seedPaired }) => {
  await seedPaired();
  await expect(phone.getByRole("heading", { name: "Playing" })).toBeVisible();
  await phone.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes("engineState")),
  );

  await phone.device.setOnline(false);
  await phone.device.restart();

  await expect(phone.getByText("Not up to date")).toBeVisible();
  await expect(phone.getByRole("heading", { name: "Playing" })).toBeVisible();
});

test("a command that an offline phone could not send is sent again on request", async ({
  tablet,
  phone,
  seedPaired,
}) => {
  await seedPaired();
  await expect(phone.getByRole("heading", { name: "Playing" })).toBeVisible();
  await phone.device.setOnline(false);
  await phone.getByRole("button", { name: "+5 min" }).click();
  await expect(phone.getByText("Not sent: 5 more minutes")).toBeVisible();
  await phone.device.setOnline(true);

  await phone.getByRole("button", { name: "Send again" }).click();

  await expect(tablet.getByRole("timer", { name: "35 minutes until your break" })).toBeVisible();
});

test("a co-parent in another time zone sets bedtime in the child's time", async ({
  phone,
  inbox,
  seedPaired,
  openDevice,
}) => {
  await seedPaired();
  const coparentPhone = await openDevice("phone");
  await coparentPhone.device.updateSettings({ timeZone: "Asia/Tokyo" });
  await joinAsCoparent(phone, coparentPhone, inbox);
  await expect(coparentPhone.getByText(/London time\. It is 3:0\d PM on Tuesday/)).toBeVisible();

  await openTab(coparentPhone, "Remote");
  await coparentPhone.getByRole("button", { name: /Now or at a time/ }).click();
  await coparentPhone.getByRole("radio", { name: "At a time" }).click();
  await coparentPhone.getByRole("textbox", { name: "Hour" }).fill("7");
  await coparentPhone.getByRole("button", { name: "Set bedtime" }).click();
  await openTab(phone, "Today");

  await expect(getActivityRows(phone).first()).toContainText("Bedtime moved to 7:00 PM");
});

test("failure case 11: a revoked permission raises a banner on the phone", async ({
  tablet,
  phone,
  seedPaired,
}) => {
  await seedPaired();

  await tablet.device.updateSettings({ authorisation: "denied" });

  await expect(phone.getByText("Screen-time permission was turned off")).toBeVisible();
});

test("the schedule adopts the tablet's time zone once a parent confirms it", async ({
  tablet,
  phone,
  seedPaired,
}) => {
  await seedPaired();
  await tablet.device.updateSettings({ timeZone: "Europe/Paris" });
  await tablet.device.restart();

  await phone.getByRole("button", { name: "Use Paris time" }).click();

  await expect(phone.getByText("Times are shown in Paris time.")).toBeVisible();
  await expect(phone.getByText(/Break at 4:3/)).toBeVisible();
});

test("several children: each state is shown, and commands reach the selected child", async ({
  tablet,
  phone,
  openDevice,
  seedPaired,
}) => {
  const siblingTablet = await openDevice("tablet");
  const sibling = await createSibling(phone, await seedPaired(), "Leo");
  await siblingTablet.device.seedTablet(sibling, "paired");
  await tablet.device.setScreenOn(false);
  await expect(phone.getByRole("radio", { name: /Mia.*Tablet asleep/ })).toBeChecked();

  await phone.getByRole("radio", { name: /Leo.*Playing/ }).click();
  await expect(phone.getByRole("heading", { name: "Leo’s day" })).toBeVisible();
  await phone.getByRole("button", { name: "+5 min" }).click();

  await expect(getCommandRows(phone, "5 more minutes")).toContainText("Applied");
  await expect(siblingTablet.getByRole("timer", { name: /^35 minutes/ })).toBeVisible();
});

test.describe("on an iPad", () => {
  test.use({ platform: "ios" });

  test("the dashboard shows the expected state while another app is open", async ({
    tablet,
    phone,
    seedPaired,
    advanceClock,
  }) => {
    await seedPaired();
    await tablet.device.updateSettings({ isAppOpen: false, isOnline: false });

    await advanceClock(32);
    await phone.device.restart();

    await expect(phone.getByText("Expected now")).toBeVisible();
    await expect(phone.getByRole("heading", { name: "On a break" })).toBeVisible();
    await expect(phone.getByText(/until Lullwing is opened/)).toBeVisible();
  });
});
