import type { Page } from "@playwright/test";

import { expect, test, WITH_MOTION } from "./support/fixtures";
import {
  fetchSchedule,
  getField,
  openScheduleTab,
  putSchedule,
  saveSchedule,
} from "./support/scheduleActions";
import { expectHeading, openParentArea, pressButton } from "./support/setupActions";

async function enableComfortSetting(phone: Page, name: string): Promise<void> {
  await openScheduleTab(phone);
  await pressButton(phone, /Comfort/);
  await phone.getByRole("switch", { name }).click();
  await saveSchedule(phone);
}

test("acceptance check 1: the Schedule tab rejects a heads-up of 1 minute and saves nothing", async ({
  tablet,
  seedSingle,
}) => {
  const household = await seedSingle({ plan: "none" });
  await openParentArea(tablet);
  await openScheduleTab(tablet);

  await getField(tablet, "Heads-up").fill("1");
  await pressButton(tablet, /^Save$/);

  await expect(tablet.getByText("Choose between 2 and 15 minutes.")).toBeVisible();
  expect(await fetchSchedule(tablet, household)).toMatchObject({ headsUpMinutes: 5, revision: 1 });
});

test("the saved message leaves the way back to the child's screen uncovered", async ({
  tablet,
  seedSingle,
}) => {
  await seedSingle();
  await openParentArea(tablet);
  await openScheduleTab(tablet);

  await saveSchedule(tablet);

  const messageBox = (await tablet.getByText("Mia’s schedule is saved.").boundingBox())!;
  const buttonBox = (await tablet.getByRole("button", { name: /^Back to Mia/ }).boundingBox())!;
  expect(messageBox.y + messageBox.height).toBeLessThan(buttonBox.y);
});

test("a schedule change from the phone reaches the tablet", async ({
  tablet,
  phone,
  seedPaired,
}) => {
  await seedPaired();
  await openScheduleTab(phone);

  await pressButton(phone, /^Tuesday bedtime/);
  await getField(phone, "Hour").fill("٣");
  await getField(phone, "Minute").fill("25");
  await pressButton(phone, /^Set$/);
  await saveSchedule(phone);

  await expect(tablet.getByRole("timer", { name: /^2[45] minutes until bedtime/ })).toBeVisible();
});

test("a revision conflict shows the newer values and can keep both changes", async ({
  phone,
  createHousehold,
}) => {
  const household = await createHousehold();
  await phone.device.seedPhone(household);
  await openScheduleTab(phone);
  await getField(phone, "Play for").fill("45");
  // With the refetch blocked until the save, it is the server that detects the conflict.
  await phone.route("**/schedule", (route) =>
    route.request().method() === "GET" ? route.abort() : phone.unroute("**/schedule"),
  );
  await putSchedule(phone, household, { breakMinutes: 10 });

  await pressButton(phone, /^Save$/);

  await expect(phone.getByText("Your changes were not saved")).toBeVisible();
  await expect(getField(phone, "Play for")).toHaveValue("30");
  await expect(getField(phone, "Break for")).toHaveValue("10");

  await pressButton(phone, "Put my changes back");
  await saveSchedule(phone);

  expect(await fetchSchedule(phone, household)).toMatchObject({
    playMinutes: 45,
    breakMinutes: 10,
  });
});

test("a save on an offline tablet waits and is sent on reconnect", async ({
  tablet,
  seedSingle,
}) => {
  const household = await seedSingle();
  await tablet.device.setOnline(false);
  await openParentArea(tablet);
  await openScheduleTab(tablet);
  await getField(tablet, "Play for").fill("45");
  await saveSchedule(tablet);
  await openScheduleTab(tablet);
  await expect(tablet.getByText(/They will be sent/)).toBeVisible();

  await tablet.device.setOnline(true);

  await expect(tablet.getByText(/They will be sent/)).toBeHidden();
  expect(await fetchSchedule(tablet, household)).toMatchObject({ playMinutes: 45 });
});

test("unsaved edits survive the parent area's relock", async ({
  tablet,
  seedSingle,
  advanceClock,
}) => {
  await seedSingle();
  await openParentArea(tablet);
  await openScheduleTab(tablet);
  await getField(tablet, "Play for").fill("45");

  await advanceClock(3);
  await openParentArea(tablet);
  await openScheduleTab(tablet);

  await expect(getField(tablet, "Play for")).toHaveValue("45");
});

test.describe("a setting saved on the phone changes the child's screen", () => {
  test.beforeEach(({ seedPaired }) => seedPaired());

  test("break cards and bedtime steps", async ({ tablet, phone, advanceToNext, clock }) => {
    await openScheduleTab(phone);
    await pressButton(phone, /What comes next/);
    for (const name of ["Blocks", "Snack", "Pyjamas", "Teeth"]) {
      await phone.getByRole("checkbox", { name }).click();
    }
    await saveSchedule(phone);

    await advanceToNext("warning");
    await expect(tablet.getByRole("button", { name: "Blocks" })).toBeVisible();

    await clock.advanceTo("2030-03-05T20:01:00Z");
    await expectHeading(tablet, "Good night, Mia");
    await expect(tablet.getByLabel("1. Pyjamas")).toBeVisible();
    await expect(tablet.getByLabel("2. Teeth")).toBeVisible();
  });

  test.describe("with motion allowed", () => {
    test.use(WITH_MOTION);

    test("still robot", async ({ tablet, phone }) => {
      const robot = tablet.getByRole("img", { name: /Pim/ });
      const countAnimations = () =>
        robot.evaluate((node) => node.getAnimations({ subtree: true }).length);
      await expect.poll(countAnimations).toBeGreaterThan(0);

      await enableComfortSetting(phone, "Still robot");

      await expect.poll(countAnimations).toBe(0);
    });
  });

  test("plain scene", async ({ tablet, phone }) => {
    await expect(tablet.getByTestId("scene-play-full")).toBeVisible();

    await enableComfortSetting(phone, "Plain scene");

    await expect(tablet.getByTestId(/^scene-/)).toHaveCount(0);
  });

  test("hidden digits", async ({ tablet, phone }) => {
    await enableComfortSetting(phone, "Hide the numbers");

    await expect(tablet.getByRole("timer")).not.toContainText(/\d/);
  });

  test("quieter look", async ({ tablet, phone }) => {
    await enableComfortSetting(phone, "Quieter look");

    await expect(tablet.getByTestId("scene-play-quiet")).toBeVisible();
  });

  test("slower speech", async ({ tablet, phone }) => {
    await enableComfortSetting(phone, "Slower speech");

    await expect
      .poll(async () => {
        await pressButton(tablet, "Say it again");
        return tablet.device.evaluate(
          ({ dependencies }) => dependencies.speech.utterances.at(-1)?.rate,
        );
      })
      .toBeLessThan(0.8);
  });

  test("ask for more time", async ({ tablet, phone }) => {
    await openScheduleTab(phone);
    await phone.getByRole("switch", { name: "Ask for more time" }).click();
    await saveSchedule(phone);

    await expect(tablet.getByRole("button", { name: "Ask for 5 more minutes" })).toBeVisible();
  });
});
