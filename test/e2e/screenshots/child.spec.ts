import type { Page } from "@playwright/test";

import { captureScreen } from "../support/captureScreen";
import { type DevicePage, expect, test } from "../support/fixtures";
import { postCommand } from "../support/postCommand";

const EVENING = "2030-03-05T19:40:00Z";
/** The robot's fly-in is longer than the fade that `captureScreen` waits for. */
const FLY_IN_MARGIN_MS = 700;
const LONG_NAME = "Maximiliana-Alexandrina Wolkenstein";
const CARDS = ["snack", "blocks", "outside", "story", "drawing", "pet"] as const;

async function captureChildScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(FLY_IN_MARGIN_MS);
  await captureScreen(page, name, { audience: "child" });
}

function allowSampleApp(tablet: DevicePage): Promise<void> {
  return tablet.device.evaluate(({ dependencies }) => dependencies.screenTime.chooseAllowedApps());
}

test("home and its warnings", async ({ tablet, seedSingle, advanceClock, advanceToNext }) => {
  await seedSingle({ schedule: { playMinutes: 30 } });
  await advanceClock(12);
  await captureChildScreen(tablet, "child-home");

  await advanceToNext("warning");
  await expect(tablet.getByText("Break in 5 minutes")).toBeVisible();
  await captureChildScreen(tablet, "child-heads-up");

  await advanceToNext("warning");
  await advanceClock(0.3);
  await captureChildScreen(tablet, "child-last-minute");
});

test("break", async ({ tablet, seedPaired, advanceClock, advanceToNext }) => {
  const household = await seedPaired();
  await advanceToNext("lock");
  await advanceClock(1);
  await captureChildScreen(tablet, "child-break");

  await tablet.getByRole("button", { name: "Breathe" }).click();
  await captureChildScreen(tablet, "child-break-breathing");
  await tablet.getByRole("button", { name: "Back to the break" }).click();
  await tablet.getByRole("button", { name: "Ideas" }).click();
  await tablet.getByRole("checkbox", { name: "Stretch" }).click();
  await captureChildScreen(tablet, "child-break-ideas");

  await advanceClock(5);
  await captureChildScreen(tablet, "child-break-waiting");

  await postCommand(tablet, household, "resume");
  await expect(tablet.getByText("Time to play")).toBeVisible();
  await advanceClock(0.2);
  await captureChildScreen(tablet, "child-break-resumed");
});

test("every option on", async ({ tablet, seedSingle, advanceToNext }) => {
  await seedSingle({
    nickname: LONG_NAME,
    schedule: { timeRequestsOn: true, nextActivityCards: [...CARDS] },
  });
  await allowSampleApp(tablet);
  await captureChildScreen(tablet, "child-home-options");

  await tablet.getByRole("button", { name: "Blocks" }).click();
  await tablet.getByRole("button", { name: "Ask for 5 more minutes" }).click();
  await captureChildScreen(tablet, "child-home-time-request");

  await advanceToNext("lock");
  await captureChildScreen(tablet, "child-break-first-then");

  await tablet.getByRole("button", { name: /Choose again/ }).click();
  await captureChildScreen(tablet, "child-break-choice");
});

test("quiet look", async ({ tablet, seedSingle, advanceClock }) => {
  await seedSingle({ nickname: "Noor", age: 11 });
  await advanceClock(8);
  await captureChildScreen(tablet, "child-home-quiet");
});

test("plain scene with hidden digits", async ({ tablet, seedSingle, advanceClock }) => {
  await seedSingle({ schedule: { plainSceneOn: true, digitsHidden: true, stillRobotOn: true } });
  await advanceClock(8);
  await captureChildScreen(tablet, "child-home-plain");
});

test("a day without breaks", async ({ tablet, seedPaired, advanceClock }) => {
  const household = await seedPaired();
  await postCommand(tablet, household, "pauseBreaks");
  await expect(tablet.getByText("No breaks today", { exact: true })).toBeVisible();
  await advanceClock(1);
  await captureChildScreen(tablet, "child-home-breaks-paused");
});

test.describe("on an iPad", () => {
  test.use({ platform: "ios" });

  test("a break without learning", async ({ tablet, seedSingle, advanceToNext }) => {
    await seedSingle({ schedule: { learningOn: false } });
    await allowSampleApp(tablet);
    await advanceToNext("lock");
    await captureChildScreen(tablet, "child-break-ipad-no-learning");
  });
});

test("practice run", async ({ tablet, seedSingle }) => {
  await seedSingle();
  await tablet.getByRole("button", { name: "Try it together" }).click();
  await captureChildScreen(tablet, "child-practice-play");

  await expect(async () => {
    await tablet.getByRole("button", { name: "Next" }).click();
    await expect(tablet.getByRole("button", { name: "Resume" })).toBeVisible({ timeout: 1000 });
  }).toPass();
  await captureChildScreen(tablet, "child-practice-waiting");
});

test("a child screen that fails to render", async ({ tablet, seedSingle, advanceClock }) => {
  await seedSingle({ schedule: { playMinutes: 30, breakMinutes: 5 } });
  await allowSampleApp(tablet);
  await tablet.device.evaluate(({ dependencies }) => {
    dependencies.screenTime.setKeepAwake = () => {
      throw new Error("setKeepAwake failed");
    };
  });
  await advanceClock(35);
  await expect(tablet.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureChildScreen(tablet, "child-render-error");
});

test.describe("in the evening", () => {
  test.use({ startTime: EVENING });

  test("bedtime", async ({ tablet, seedSingle, advanceToNext, clock }) => {
    await seedSingle();
    await advanceToNext("lock");
    await captureChildScreen(tablet, "child-bedtime");

    await clock.advanceTo("2030-03-06T07:00:00Z");
    await captureChildScreen(tablet, "child-bedtime-morning");
  });

  test("bedtime steps", async ({ tablet, seedSingle, advanceClock, advanceToNext }) => {
    await seedSingle({
      nickname: LONG_NAME,
      schedule: { bedtimeSteps: ["teeth", "pyjamas", "story", "lightsOut"] },
    });
    await allowSampleApp(tablet);
    await advanceToNext("warning");
    await captureChildScreen(tablet, "child-bedtime-warning");

    await advanceClock(1);
    await captureChildScreen(tablet, "child-bedtime-warning-steps");

    await advanceToNext("lock");
    await captureChildScreen(tablet, "child-bedtime-steps");
  });
});
