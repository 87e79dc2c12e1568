import type { Page } from "@playwright/test";

import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { createSibling, getCommandRows, openParentArea, openTab } from "../support/parentActions";

async function captureWhenVisible(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name, { audience: "parent" });
}

async function captureBothTabs(page: Page, text: string | RegExp, state: string): Promise<void> {
  await captureWhenVisible(page, text, `dashboard-${state}`);
  await openTab(page, "Remote");
  await captureScreen(page, `remote-${state}`, { audience: "parent" });
  await openTab(page, "Today");
}

test("the break cycle and bedtime", async ({ tablet, phone, seedPaired, advanceClock }) => {
  await seedPaired({ schedule: { timeRequestsOn: true } });
  await advanceClock(26);
  await tablet.getByRole("button", { name: "Ask for 5 more minutes" }).click();
  await captureWhenVisible(phone, "Mia is asking", "dashboard-time-request");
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
  await captureWhenVisible(phone, "For tonight only", "remote-bedtime-dialog");
  await phone.getByRole("button", { name: "Cancel" }).click();
  await openTab(phone, "Today");
  await advanceClock(260);
  await captureBothTabs(phone, "Locked until you resume", "bedtime");
});

test("out of contact", async ({ tablet, phone, seedPaired, advanceClock }) => {
  await seedPaired();
  await advanceClock(8);
  await tablet.device.setScreenOn(false);
  await captureWhenVisible(phone, "Tablet asleep", "dashboard-asleep");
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
  await captureWhenVisible(phone, "Use New York time", "dashboard-notices");
});

test("several children", async ({ phone, seedPaired, openDevice }) => {
  const household = await seedPaired();
  const sibling = await createSibling(phone, household, "Leo");
  await createSibling(phone, household, "Maximiliana-Alexandrina Featherstonehaug");
  await (await openDevice("tablet")).device.seedTablet(sibling, "single");
  await captureWhenVisible(phone, "No tablet yet", "dashboard-children");
  await phone.getByRole("radio", { name: /Leo/ }).click();
  await captureBothTabs(phone, "This tablet is not paired", "single-mode");
  await phone.getByRole("radio", { name: /Maximiliana/ }).click();
  await captureWhenVisible(phone, "has no tablet yet", "dashboard-no-tablet");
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
    await captureWhenVisible(phone, "Expected now", "dashboard-ipad-away");
  });
});
