import type { Page } from "@playwright/test";

import { captureScreen } from "../support/captureScreen";
import { type DevicePage, expect, test } from "../support/fixtures";
import { holdRequests } from "../support/holdRequests";
import {
  getField,
  openScheduleTab,
  putSchedule,
  reportPastDays,
  saveSchedule,
} from "../support/scheduleActions";
import { expectHeading, openParentArea, pressButton } from "../support/setupActions";

const BEDTIMES = {
  monday: "20:00",
  tuesday: "20:00",
  wednesday: "20:00",
  thursday: "20:00",
  friday: "20:30",
  saturday: null,
  sunday: "20:00",
};

function captureParentScreen(page: Page, name: string): Promise<void> {
  return captureScreen(page, name, { audience: "parent" });
}

/** Reconnecting refetches every query on screen. */
async function failRefetch(page: DevicePage, urlPattern: string): Promise<void> {
  await page.route(urlPattern, (route) => route.abort());
  await page.device.setOnline(false);
  await page.device.setOnline(true);
}

test("schedule editing", async ({ phone, createHousehold }) => {
  const household = await createHousehold({ schedule: { bedtimes: BEDTIMES } });
  await phone.device.seedPhone(household);
  await openScheduleTab(phone);
  await expect(getField(phone, "Play for")).toBeVisible();
  await captureParentScreen(phone, "schedule");

  await pressButton(phone, /^Friday bedtime/);
  await captureParentScreen(phone, "schedule-bedtime-dialog");
  await pressButton(phone, "Cancel");

  await getField(phone, "Heads-up").fill("1");
  await pressButton(phone, /^Save$/);
  await captureParentScreen(phone, "schedule-invalid");

  await getField(phone, "Heads-up").fill("3");
  await putSchedule(phone, household, { breakMinutes: 10 });
  await pressButton(phone, /^Save$/);
  await expect(phone.getByText("Your changes were not saved")).toBeVisible();
  await captureParentScreen(phone, "schedule-conflict");
});

test("schedule extras", async ({ phone, createHousehold }) => {
  await phone.device.seedPhone(
    await createHousehold({
      schedule: {
        nextActivityCards: ["snack", "blocks", "outside"],
        bedtimeSteps: ["teeth", "pyjamas", "story"],
      },
    }),
  );
  await openScheduleTab(phone);
  await pressButton(phone, /What comes next/);
  await captureParentScreen(phone, "schedule-what-comes-next");

  await pressButton(phone, /^Back$/);
  await pressButton(phone, /Comfort/);
  await phone.getByRole("switch", { name: "Still robot" }).click();
  await captureParentScreen(phone, "schedule-comfort");
});

test("schedule on an offline tablet without a membership", async ({ tablet, seedSingle }) => {
  await seedSingle({ plan: "none", age: 4 });
  await openParentArea(tablet);
  await openScheduleTab(tablet);
  await tablet.device.setOnline(false);
  await getField(tablet, "Play for").fill("45");
  await saveSchedule(tablet);
  await openScheduleTab(tablet);
  await expect(tablet.getByText("Mia’s schedule is saved.")).toBeHidden();
  await captureParentScreen(tablet, "schedule-waiting");
});

test("schedule for a co-parent after a lapse", async ({ phone, createHousehold }) => {
  const household = await createHousehold({
    plan: "none",
    nickname: "Maximiliana-Josephine",
    timeZone: "America/New_York",
  });
  await phone.route("**/api/v1/me", async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace('"role":"owner"', '"role":"coparent"');
    await route.fulfill({ response, body });
  });
  await phone.device.seedPhone(household);
  await openScheduleTab(phone);
  await expect(phone.getByText("Changes are locked")).toBeVisible();
  await captureParentScreen(phone, "schedule-locked");
});

test("week", async ({ phone, tablet, seedPaired, advanceClock }) => {
  await seedPaired();
  await reportPastDays(tablet, "2030-02-27T20:00:00Z");
  await advanceClock(20);
  await pressButton(phone, /This week/);
  await phone.getByRole("radio", { name: /^Saturday 2 March/ }).click();
  await captureParentScreen(phone, "week");

  await pressButton(phone, "Earlier week");
  await expectHeading(phone, "Nothing recorded");
  await captureParentScreen(phone, "week-empty");

  await phone.device.setOnline(false);
  await pressButton(phone, "Earlier week");
  await expectHeading(phone, "That didn’t load");
  await captureParentScreen(phone, "week-offline");
});

test("schedule that is loading, then cannot be refreshed", async ({ phone, createHousehold }) => {
  const household = await createHousehold({ nickname: "Maximiliana-Josephine Featherstonehaugh" });
  await holdRequests(phone, "**/children/*/schedule");
  await phone.device.seedPhone(household);
  await openScheduleTab(phone);
  await captureParentScreen(phone, "schedule-loading");

  await phone.unroute("**/children/*/schedule");
  await phone.device.restart();
  await openScheduleTab(phone);
  await expect(getField(phone, "Play for")).toBeVisible();
  await failRefetch(phone, "**/children/*/schedule");
  await expect(phone.getByText(/last schedule that this phone received/)).toBeVisible();
  await captureParentScreen(phone, "schedule-stale");
});

test("week that cannot be refreshed", async ({ phone, tablet, seedPaired }) => {
  await seedPaired({ nickname: "Maximiliana-Josephine Featherstonehaugh" });
  await reportPastDays(tablet, "2030-02-27T20:00:00Z");
  await pressButton(phone, /This week/);
  await expectHeading(phone, "Day by day");
  await failRefetch(phone, "**/children/*/activity*");
  await expect(phone.getByText(/could not be refreshed/)).toBeVisible();
  await captureParentScreen(phone, "week-stale");
});
