import { expect, test } from "./support/fixtures";
import { postCommand } from "./support/postCommand";

test("a day without breaks still warns before bedtime", async ({ tablet, seedPaired, clock }) => {
  const household = await seedPaired();
  await postCommand(tablet, household, "pauseBreaks");
  await expect(tablet.getByText("No breaks today", { exact: true })).toBeVisible();

  await clock.advanceTo("2030-03-05T18:00:00Z");
  await expect(tablet.getByText("No breaks today", { exact: true })).toBeVisible();

  await clock.advanceTo("2030-03-05T19:45:00Z");
  await expect(tablet.getByText("Bedtime in 15 minutes")).toBeVisible();
});

test.describe("in the evening", () => {
  test.use({ startTime: "2030-03-05T19:35:00Z" });

  test("acceptance check 3: warnings at 19:45, 19:50 and 19:55, and Bedtime at 20:00", async ({
    tablet,
    seedSingle,
    clock,
  }) => {
    await seedSingle();

    await clock.advanceTo("2030-03-05T19:45:00Z");
    await expect(tablet.getByText("Bedtime in 15 minutes")).toBeVisible();
    await clock.advanceTo("2030-03-05T19:50:00Z");
    await expect(tablet.getByText("Bedtime in 10 minutes")).toBeVisible();
    await clock.advanceTo("2030-03-05T19:55:00Z");
    await expect(tablet.getByText("Bedtime in 5 minutes")).toBeVisible();
    await clock.advanceTo("2030-03-05T20:00:00Z");

    await expect(tablet.getByRole("heading", { name: "Good night, Mia" })).toBeVisible();
    const spokenTexts = await tablet.device.listSpokenTexts();
    expect(spokenTexts.filter((text) => text.startsWith("Bedtime in"))).toHaveLength(3);
  });

  test("Bedtime shows the parent's steps in order", async ({
    tablet,
    seedSingle,
    advanceToNext,
  }) => {
    await seedSingle({ schedule: { bedtimeSteps: ["teeth", "story"] } });

    await advanceToNext("lock");

    await expect(tablet.getByRole("heading", { name: "Good night, Mia" })).toBeVisible();
    await expect(tablet.getByRole("img", { name: "1. Teeth" })).toBeVisible();
    await expect(tablet.getByRole("img", { name: "2. Story" })).toBeVisible();
  });
});
