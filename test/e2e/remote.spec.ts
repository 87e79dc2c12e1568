import { expect, test } from "./support/fixtures";
import { getActivityRows, getCommandRows, openParentArea, openTab } from "./support/parentActions";

const COMMAND_TIMEOUT = { timeout: 15_000 };
/** The app's 15 seconds, and time for the browser to draw the result. */
const CONNECTION_TEST_TIMEOUT = { timeout: 17_000 };
const LAPSED_MEMBERSHIP = { plan: "trial", status: "expired" } as const;

for (const pushDelivery of ["instant", "never"] as const) {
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

test("acceptance check 6: +5 for an offline tablet is sent, and applied on reconnect", async ({
  tablet,
  phone,
  seedPaired,
  advanceClock,
}) => {
  await seedPaired();
  await tablet.device.setOnline(false);
  await openTab(phone, "Remote");

  await phone.getByRole("button", { name: "Add 5 minutes of play" }).click();
  await expect(getCommandRows(phone, "5 more minutes")).toContainText("Sent");
  await advanceClock(20);
  await expect(tablet.getByRole("timer", { name: "10 minutes until your break" })).toBeVisible();
  await tablet.device.setOnline(true);

  await expect(tablet.getByRole("timer", { name: "15 minutes until your break" })).toBeVisible();
  await expect(getCommandRows(phone, "5 more minutes")).toContainText("Applied");
});

test("a command that waited over 30 minutes fails with the reason", async ({
  tablet,
  phone,
  seedPaired,
  advanceClock,
}) => {
  await seedPaired({ schedule: { playMinutes: 60 } });
  await tablet.device.setOnline(false);
  await openTab(phone, "Remote");
  await phone.getByRole("button", { name: /Start break/ }).click();
  await expect(getCommandRows(phone, "Start break")).toContainText("Sent");

  await advanceClock(31);
  await tablet.device.setOnline(true);

  await expect(getCommandRows(phone, "Start break")).toContainText(
    /out of reach for too long.*Failed/,
  );
  await expect(tablet.getByRole("timer", { name: "29 minutes until your break" })).toBeVisible();
});

test("failure case 17: a command for an offline tablet is shown as waiting, then applied", async ({
  tablet,
  phone,
  seedPaired,
  advanceClock,
}) => {
  await seedPaired();
  await tablet.device.setOnline(false);
  await advanceClock(3);
  await openTab(phone, "Remote");
  await expect(phone.getByRole("timer", { name: /of play left \(expected\)/ })).toBeVisible();

  await phone.getByRole("button", { name: /Start break/ }).click();
  await expect(getCommandRows(phone, "Start break")).toContainText("Waiting for the tablet");
  await tablet.device.setOnline(true);

  await expect(tablet.getByText("Break in 1 minute")).toBeVisible();
  await expect(getCommandRows(phone, "Start break")).toContainText("Applied");
});

test("failure case 18: taps on two phones add 10 minutes", async ({
  tablet,
  phone,
  openDevice,
  seedPaired,
}) => {
  const secondPhone = await openDevice("phone");
  await secondPhone.device.seedPhone(await seedPaired());

  await Promise.all(
    [phone, secondPhone].map((page) => page.getByRole("button", { name: "+5 min" }).click()),
  );

  await expect(tablet.getByRole("timer", { name: "40 minutes until your break" })).toBeVisible();
});

test("failure case 18: retrying after a lost response adds nothing", async ({
  tablet,
  phone,
  seedPaired,
}) => {
  await seedPaired();
  await openTab(phone, "Remote");
  await expect(phone.getByRole("timer", { name: "30 min of play left" })).toBeVisible();
  await phone.route("**/dashboard", (route) => route.abort());
  await phone.route(
    "**/commands",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await phone.getByRole("button", { name: "Add 5 minutes of play" }).click();
  await expect(tablet.getByRole("timer", { name: "35 minutes until your break" })).toBeVisible();

  await phone.getByRole("button", { name: "Send again" }).click();

  await expect(getCommandRows(phone, "5 more minutes")).toHaveText([/Applied/]);
  await expect(tablet.getByRole("timer", { name: "35 minutes until your break" })).toBeVisible();
});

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

test("the connection test reports a connected tablet", async ({ phone, seedPaired }) => {
  await seedPaired();
  await openTab(phone, "Remote");

  await phone.getByRole("button", { name: /Test connection/ }).click();

  await expect(phone.getByRole("button", { name: /Connected, checked 3:0/ })).toBeVisible();
});

test("the connection test stays at not reachable after a late reply", async ({
  tablet,
  phone,
  seedPaired,
}) => {
  await seedPaired();
  await tablet.device.setOnline(false);
  await openTab(phone, "Remote");

  await phone.getByRole("button", { name: /Test connection/ }).click();
  const failedTest = phone.getByRole("button", { name: /Not reachable/ });
  await expect(failedTest).toBeVisible(CONNECTION_TEST_TIMEOUT);
  await tablet.device.setOnline(true);

  await expect(getCommandRows(phone, "Test connection")).toContainText("Applied");
  await expect(failedTest).toBeVisible();
});

for (const { isOnline, result } of [
  { isOnline: true, result: "Connected" },
  { isOnline: false, result: "Not reachable" },
]) {
  test(`acceptance check 10: with a lapsed membership the test reports "${result}"`, async ({
    tablet,
    phone,
    seedPaired,
    server,
  }) => {
    const { householdId } = await seedPaired();
    await server.setMembership(householdId, LAPSED_MEMBERSHIP);
    await tablet.device.setOnline(isOnline);
    await openTab(phone, "Remote");
    await expect(
      phone.getByRole("heading", { name: "Remote controls need a membership" }),
    ).toBeVisible();

    await phone.getByRole("button", { name: /Test connection/ }).click();

    await expect(phone.getByRole("button", { name: `${result}, checked` })).toBeVisible(
      CONNECTION_TEST_TIMEOUT,
    );
  });
}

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
