import { expect, test } from "./support/fixtures";
import { getActivityRows, getCommandRows, openParentArea, openTab } from "./support/parentActions";

const COMMAND_TIMEOUT = { timeout: 15_000 };

for (const pushDelivery of ["instant", "delayed", "never"] as const) {
  test(`acceptance check 5: a remote resume is applied with push set to ${pushDelivery}`, async ({
    tablet,
    phone,
    seedPaired,
    advanceClock,
  }) => {
    await seedPaired();
    await advanceClock(36);
    await expect(tablet.getByText("Waiting for a grown-up")).toBeVisible();
    await expect(phone.getByRole("heading", { name: "Waiting for you" })).toBeVisible();
    await tablet.device.setPushDelivery(pushDelivery);
    await phone.device.setPushDelivery(pushDelivery);

    await phone.getByRole("button", { name: "Resume" }).click();

    await Promise.all([
      expect(tablet.getByRole("button", { name: "Back to the game" })).toBeVisible(COMMAND_TIMEOUT),
      expect(getCommandRows(phone, "Resume")).toContainText("Applied", COMMAND_TIMEOUT),
    ]);
    await expect(phone.getByRole("heading", { name: "Playing" })).toBeVisible();
    await expect(getActivityRows(phone).first()).toContainText(/Back to playing\s*By you/);
  });
}

test("bedtime at a time replaces tonight's bedtime", async ({
  tablet,
  phone,
  seedPaired,
  clock,
}) => {
  await seedPaired();
  await openTab(phone, "Remote");

  await phone.getByRole("button", { name: /Now or at a time/ }).click();
  await phone.getByRole("radio", { name: "At a time" }).click();
  await phone.getByRole("textbox", { name: "Hour" }).fill("3");
  await phone.getByRole("textbox", { name: "Minute" }).fill("20");
  await phone.getByRole("button", { name: "Set bedtime" }).click();
  await expect(getCommandRows(phone, "Bedtime at 3:20 PM")).toContainText("Applied");
  await clock.advanceTo("2030-03-05T15:20:00Z");

  await expect(tablet.getByRole("heading", { name: "Good night, Mia" })).toBeVisible();
});

for (const mode of ["single", "paired"] as const) {
  test(`the controls of a ${mode} tablet work while the server is down`, async ({
    tablet,
    createHousehold,
  }) => {
    await tablet.device.seedTablet(await createHousehold(), mode);
    await tablet.route("**/api/v1/**", (route) => route.abort());
    await tablet.device.restart();
    await openParentArea(tablet);
    await openTab(tablet, "Remote");

    await tablet.getByRole("button", { name: "Add 5 minutes of play" }).click();
    await expect(getCommandRows(tablet, "5 more minutes")).toContainText("Applied");
    await tablet.getByRole("button", { name: "Back to Mia’s screen" }).click();

    await expect(tablet.getByRole("timer", { name: "35 minutes until your break" })).toBeVisible();
  });
}

test("a day without breaks lasts until it is undone", async ({
  tablet,
  phone,
  seedPaired,
  advanceClock,
}) => {
  await seedPaired();
  await openTab(phone, "Remote");
  const pauseSwitch = phone.getByRole("switch", { name: "A day without breaks" });

  await pauseSwitch.click();
  await expect(getCommandRows(phone, "No breaks today")).toContainText("Applied");
  await advanceClock(90);
  await expect(tablet.getByText("No breaks today", { exact: true })).toBeVisible();
  await pauseSwitch.click();

  await expect(tablet.getByRole("timer", { name: "30 minutes until your break" })).toBeVisible();
  await expect(pauseSwitch).not.toBeChecked();
});

for (const { answer, minutes } of [
  { answer: "Yes, add 5", minutes: 9 },
  { answer: "Not this time", minutes: 4 },
]) {
  test(`answering a request for more time with "${answer}" leaves ${minutes} minutes`, async ({
    tablet,
    phone,
    seedPaired,
    advanceClock,
  }) => {
    await seedPaired({ schedule: { timeRequestsOn: true } });
    await advanceClock(26);
    await tablet.getByRole("button", { name: "Ask for 5 more minutes" }).click();

    await phone.getByRole("button", { name: answer }).click();

    await expect(getCommandRows(phone, "to more time")).toContainText("Applied");
    await expect(
      tablet.getByRole("timer", { name: `${minutes} minutes until your break` }),
    ).toBeVisible();
  });
}
