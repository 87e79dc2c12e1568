import { expect, test } from "./support/fixtures";
import { getCommandRows, openTab } from "./support/parentActions";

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
  // A pushed or polled update would show the stored command and withdraw the retry.
  await phone.device.setPushDelivery("never");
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
