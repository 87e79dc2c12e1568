import type { Page } from "@playwright/test";
import { v4 as createUuid } from "uuid";

import { captureScreen } from "../support/captureScreen";
import { captureWithText } from "../support/captureWithText";
import { joinAsCoparent, openFamilyTab } from "../support/familyActions";
import { expect, test } from "../support/fixtures";
import { holdRequests } from "../support/holdRequests";
import {
  createSibling,
  getCommandRows,
  openParentArea,
  openTab,
  waitForSnackbarToClose,
} from "../support/parentActions";
import { openScheduleTab, reportPastDays } from "../support/scheduleActions";
import { expectHeading, pressButton } from "../support/setupActions";

async function captureBothTabs(page: Page, text: string | RegExp, state: string): Promise<void> {
  await captureWithText(page, `dashboard-${state}`, text);
  await openTab(page, "Remote");
  await captureScreen(page, `remote-${state}`, { audience: "parent" });
  await openTab(page, "Today");
}

test("the break cycle and bedtime", async ({ tablet, phone, seedPaired, advanceClock }) => {
  await seedPaired({ schedule: { timeRequestsOn: true } });
  await advanceClock(26);
  await tablet.getByRole("button", { name: "Ask for 5 more minutes" }).click();
  await captureWithText(phone, "dashboard-time-request", "Mia is asking");
  await advanceClock(5);
  await captureBothTabs(phone, "On a break", "break");
  await advanceClock(6);
  await captureBothTabs(phone, "Waiting for you", "waiting");
  await phone.getByRole("button", { name: "Resume" }).click();
  await expect(getCommandRows(phone, "Resume")).toContainText("Applied");
  await advanceClock(12);
  await openTab(phone, "Remote");
  await phone.getByRole("button", { name: /Test connection/ }).click();
  await openTab(phone, "Today");
  await captureBothTabs(phone, /Connected, checked/, "playing");
  await openTab(phone, "Remote");
  await phone.getByRole("button", { name: /Now or at a time/ }).click();
  await phone.getByRole("radio", { name: "At a time" }).click();
  await captureWithText(phone, "remote-bedtime-dialog", "For tonight only");
  await phone.getByRole("button", { name: "Cancel" }).click();
  await openTab(phone, "Today");
  await advanceClock(260);
  await captureBothTabs(phone, "Locked until you resume", "bedtime");
});

test("out of contact", async ({ tablet, phone, seedPaired, advanceClock }) => {
  await seedPaired();
  await advanceClock(8);
  await tablet.device.setScreenOn(false);
  await captureWithText(phone, "dashboard-asleep", "Tablet asleep");
  await tablet.device.setScreenOn(true);
  await expect(phone.getByRole("heading", { name: "Playing" })).toBeVisible();
  await tablet.device.setOnline(false);
  await advanceClock(5);
  await phone.getByRole("button", { name: "+5 min" }).click();
  await captureBothTabs(phone, "Waiting for the tablet", "offline");
  await phone.device.setOnline(false);
  await phone.getByRole("button", { name: "Start break" }).click();
  await expect(phone.getByText("Not up to date").first()).toBeVisible({ timeout: 20_000 });
  await captureBothTabs(phone, "Not sent", "phone-offline");
});

test("notices and locks", async ({ tablet, phone, seedPaired, server }) => {
  const { householdId } = await seedPaired();
  await server.setMembership(householdId, { plan: "trial", status: "expired" });
  await captureBothTabs(phone, "Remote controls need a membership", "membership-locked");
  await tablet.device.updateSettings({ authorisation: "denied", timeZone: "America/New_York" });
  await captureWithText(phone, "dashboard-notices", "Use New York time");
});

test("a co-parent in another time zone", async ({
  tablet,
  phone,
  inbox,
  seedPaired,
  openDevice,
}) => {
  await seedPaired();
  await reportPastDays(tablet, "2030-02-27T20:00:00Z");
  const coparentPhone = await openDevice("phone");
  await coparentPhone.device.updateSettings({ timeZone: "Asia/Tokyo" });
  await joinAsCoparent(phone, coparentPhone, inbox);
  await waitForSnackbarToClose(coparentPhone, "You’ve joined");
  await captureWithText(coparentPhone, "dashboard-other-time-zone", "shown in London time");
  await pressButton(coparentPhone, /This week/);
  await expectHeading(coparentPhone, "Day by day");
  await captureWithText(coparentPhone, "week-other-time-zone", "shown in London time");
  await pressButton(coparentPhone, /^Back$/);
  await openTab(coparentPhone, "Remote");
  await pressButton(coparentPhone, /Now or at a time/);
  await coparentPhone.getByRole("radio", { name: "At a time" }).click();
  await captureWithText(coparentPhone, "remote-bedtime-other-time-zone", "For tonight only");
  await pressButton(coparentPhone, "Cancel");
  await openScheduleTab(coparentPhone);
  await pressButton(coparentPhone, /^Tuesday bedtime/);
  await captureScreen(coparentPhone, "schedule-bedtime-other-time-zone", { audience: "parent" });
});

test("several children", async ({ phone, seedPaired, openDevice }) => {
  const household = await seedPaired();
  const sibling = await createSibling(phone, household, "Leo");
  await createSibling(phone, household, "Maximiliana-Alexandrina Featherstonehaug");
  await (await openDevice("tablet")).device.seedTablet(sibling, "single");
  await captureWithText(phone, "dashboard-children", "No tablet yet");
  await phone.getByRole("radio", { name: /Leo/ }).click();
  await captureBothTabs(phone, "tablet is not paired", "single-mode");
  await phone.getByRole("radio", { name: /Maximiliana/ }).click();
  await captureWithText(phone, "dashboard-no-tablet", "has no tablet yet");
});

test("on the tablet", async ({ tablet, seedSingle, advanceClock }) => {
  await seedSingle();
  await advanceClock(12);
  await openParentArea(tablet);
  await captureBothTabs(tablet, "Playing", "on-tablet");
});

test.describe("with an iPad", () => {
  test.use({ platform: "ios" });

  test("another app is open", async ({ tablet, phone, seedPaired, advanceClock }) => {
    await seedPaired();
    await tablet.device.updateSettings({ isAppOpen: false, isOnline: false });
    await advanceClock(12);
    await phone.device.restart();
    await captureWithText(phone, "dashboard-ipad-away", "Expected now");
  });
});

test("a day without breaks", async ({ phone, seedPaired }) => {
  await seedPaired();
  await openTab(phone, "Remote");
  await phone.getByRole("switch", { name: "A day without breaks" }).click();
  await expect(getCommandRows(phone, "No breaks today")).toContainText("Applied");
  await openTab(phone, "Today");
  await captureBothTabs(phone, "Bring breaks back", "no-breaks");
});

test("loading and errors", async ({ phone, createHousehold }) => {
  await holdRequests(phone, "**/dashboard");
  await phone.device.seedPhone(await createHousehold());
  await expect(phone.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(phone, "dashboard-loading", { audience: "parent" });
  await expect(phone.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await phone.route("**/dashboard", (route) => route.abort());
  await phone.device.restart();
  await captureWithText(phone, "dashboard-error", "Try again");
});

test("a household without children", async ({ phone, createHousehold }) => {
  const emptyHouseholdId = createUuid();
  await phone.route("**/me", async (route) => {
    const response = await route.fetch();
    const account = await response.json();
    const [household] = account.households;
    const emptyHousehold = { ...household, id: emptyHouseholdId, name: "The Lees", children: [] };
    await route.fulfill({
      response,
      json: { ...account, households: [household, emptyHousehold] },
    });
  });
  await phone.device.seedPhone(await createHousehold());
  await openFamilyTab(phone);
  await captureWithText(phone, "family-households", "The Lees");
  await phone.getByRole("button", { name: /The Lees/ }).click();
  await openTab(phone, "Today");
  await captureWithText(phone, "dashboard-no-child", "No children in The Lees yet");
});
