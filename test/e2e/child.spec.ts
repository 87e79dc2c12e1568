import { type DevicePage, expect, test, WITH_MOTION } from "./support/fixtures";
import { postCommand } from "./support/postCommand";

function getActiveLock(tablet: DevicePage) {
  return tablet.device.evaluate(({ dependencies }) => dependencies.screenTime.getActiveLock());
}

test("acceptance check 2: heads-up at 7 minutes, final warning at 9 and Break at 10", async ({
  tablet,
  seedSingle,
  clock,
}) => {
  await seedSingle({ schedule: { playMinutes: 10, headsUpMinutes: 3, breakMinutes: 5 } });
  await expect(tablet.getByRole("timer", { name: "10 minutes until your break" })).toBeVisible();
  const startedAt = await tablet.device.evaluate(
    ({ dependencies }) =>
      dependencies.screenTime.plan!.transitions.find(({ type }) => type === "lock")!.at - 600_000,
  );
  const advanceToMinute = (minute: number) =>
    clock.advanceTo(new Date(startedAt + minute * 60_000).toISOString());

  await advanceToMinute(6.5);
  await expect(tablet.getByRole("img", { name: "Step 1 of 4: Play" })).toBeVisible();

  await advanceToMinute(7);
  await expect(tablet.getByText("Break in 3 minutes")).toBeVisible();

  await advanceToMinute(7.2);
  await expect(tablet.getByText("Break in 3 minutes")).toBeHidden();

  await advanceToMinute(9);
  await expect(tablet.getByText("Break in 1 minute")).toBeVisible();

  await advanceToMinute(10);
  await expect(tablet.getByRole("timer", { name: "5 minutes of break left" })).toBeVisible();
});

test("a warning lets a tap through to the screen beneath it", async ({
  tablet,
  seedSingle,
  advanceToNext,
}) => {
  await tablet.setViewportSize({ width: 360, height: 640 });
  await seedSingle();
  await advanceToNext("warning");
  await expect(tablet.getByText("Find a good place to stop.")).toBeVisible();

  await tablet.getByRole("button", { name: "Grown-ups" }).click({ timeout: 3000 });

  await expect(tablet.getByRole("timer", { name: /until your break/ })).toBeHidden();
});

test("a rotation does not repeat the robot's speech", async ({ tablet, seedSingle }) => {
  await seedSingle();
  await expect.poll(() => tablet.device.listSpokenTexts()).toHaveLength(1);

  await tablet.setViewportSize({ width: 390, height: 844 });
  await expect(tablet.getByText("Try it together")).toBeHidden();

  expect(await tablet.device.listSpokenTexts()).toHaveLength(1);
});

for (const viewport of [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
]) {
  test(`with every option on, Child Home and Break fit a ${viewport.width} x ${viewport.height} phone`, async ({
    tablet,
    seedSingle,
    advanceToNext,
  }) => {
    await tablet.setViewportSize(viewport);
    await seedSingle({
      schedule: {
        timeRequestsOn: true,
        nextActivityCards: ["snack", "blocks", "outside", "story", "drawing", "pet"],
      },
    });
    await tablet.device.evaluate(({ dependencies }) => dependencies.screenTime.chooseAllowedApps());
    await expect(tablet.getByText(/can see your breaks/)).toBeInViewport({ ratio: 1 });

    await advanceToNext("lock");

    await expect(tablet.getByRole("button", { name: "Open Talker" })).toBeVisible();
    await expect(tablet.getByRole("button", { name: "Ideas" })).toBeInViewport({ ratio: 1 });
  });
}

test("Back to the game appears only after a resume", async ({
  tablet,
  seedPaired,
  advanceToNext,
  advanceClock,
}) => {
  const returnButton = tablet.getByRole("button", { name: "Back to the game" });
  const household = await seedPaired();
  await advanceToNext("lock");
  await advanceClock(6);
  await expect(tablet.getByText("Waiting for a grown-up")).toBeVisible();
  await expect(returnButton).toBeHidden();

  await postCommand(tablet, household, "resume");
  await returnButton.click();

  await expect(tablet.getByRole("timer", { name: /until your break/ })).toBeVisible();
});

test("changing the date and time zone, going offline and restarting do not end a break", async ({
  tablet,
  seedSingle,
  advanceToNext,
}) => {
  await seedSingle({ age: 10, schedule: { breakMinutes: 10 } });
  await advanceToNext("lock");
  await expect(tablet.getByRole("timer", { name: /of break left/ })).toBeVisible();

  await tablet.device.updateSettings({
    isOnline: false,
    wallOffsetMs: 3_600_000,
    timeZone: "Asia/Tokyo",
  });
  await tablet.device.restart();

  await expect(tablet.getByRole("timer", { name: /^(10|9) minutes of break left/ })).toBeVisible();
  expect(await getActiveLock(tablet)).toMatchObject({ lockKind: "break" });
});

test("a lesson left open through the end of a break returns to the lock", async ({
  tablet,
  seedSingle,
  advanceToNext,
  advanceClock,
}) => {
  await seedSingle({ age: 10 });
  await advanceToNext("lock");
  await tablet.getByRole("button", { name: "Learn something" }).click();
  await advanceClock(20);

  await tablet.getByRole("button", { name: "Leave the lesson" }).click();

  await expect(tablet.getByText("Waiting for a parent")).toBeVisible();
  expect(await getActiveLock(tablet)).toMatchObject({ lockKind: "break" });
});

test("the practice run shows the whole cycle and locks nothing", async ({ tablet, seedSingle }) => {
  const nextButton = tablet.getByRole("button", { name: "Next" });
  await seedSingle({ schedule: { headsUpMinutes: 4 } });
  await tablet.getByRole("button", { name: "Try it together" }).click();

  await nextButton.click();
  await expect(tablet.getByText("Break in 4 minutes")).toBeVisible();
  await nextButton.click();
  await expect(tablet.getByText("Break in 1 minute")).toBeVisible();
  await nextButton.click();
  await expect(tablet.getByRole("timer", { name: /of break left/ })).toBeVisible();
  expect(await getActiveLock(tablet)).toBeUndefined();
  await nextButton.click();
  await tablet.getByRole("button", { name: "Resume" }).click();
  await tablet.getByRole("button", { name: "Back to the game" }).click();

  await expect(tablet.getByRole("button", { name: "Try it together" })).toBeVisible();
});

test("the card chosen at the heads-up appears on Break, also after a restart", async ({
  tablet,
  seedSingle,
  advanceToNext,
}) => {
  await seedSingle({ schedule: { nextActivityCards: ["snack", "blocks"] } });
  await advanceToNext("warning");
  await tablet.getByRole("button", { name: "Blocks" }).click();

  await advanceToNext("lock");
  await tablet.device.restart();

  await expect(tablet.getByRole("timer", { name: /of break left/ })).toBeVisible();
  await expect(tablet.getByRole("button", { name: /First break, then blocks/ })).toBeVisible();
});

test.describe("with motion allowed", () => {
  test.use(WITH_MOTION);

  test("comfort settings hide the digits, still the robot and slow the voice", async ({
    tablet,
    seedSingle,
  }) => {
    await seedSingle({
      schedule: { digitsHidden: true, stillRobotOn: true, plainSceneOn: true, slowSpeechOn: true },
    });

    await expect(tablet.getByRole("timer")).not.toContainText(/\d/);
    const robot = tablet.getByRole("img", { name: /Pim/ });
    expect(await robot.evaluate((node) => node.getAnimations({ subtree: true }).length)).toBe(0);
    await expect
      .poll(() =>
        tablet.device.evaluate(({ dependencies }) => dependencies.speech.utterances[0]?.rate),
      )
      .toBeLessThan(0.8);
  });

  test("the robot stops moving when the system asks for reduced motion", async ({
    tablet,
    seedSingle,
  }) => {
    const countAnimations = () =>
      tablet
        .getByRole("img", { name: /Pim/ })
        .evaluate((node) => node.getAnimations({ subtree: true }).length);
    await seedSingle();
    await expect.poll(countAnimations).toBeGreaterThan(0);

    await tablet.emulateMedia({ reducedMotion: "reduce" });

    await expect.poll(countAnimations).toBe(0);
  });
});

test("an unanswered request for more time leaves the countdown running", async ({
  tablet,
  seedSingle,
  advanceClock,
}) => {
  await seedSingle({ schedule: { playMinutes: 30, timeRequestsOn: true } });

  await tablet.getByRole("button", { name: "Ask for 5 more minutes" }).click();
  await expect(tablet.getByText(/I asked a grown-up/)).toBeVisible();
  await advanceClock(15);

  await expect(tablet.getByText(/No answer came/)).toBeVisible();
  await expect(tablet.getByRole("timer", { name: "15 minutes until your break" })).toBeVisible();
  await expect(tablet.getByRole("button", { name: "Ask for 5 more minutes" })).toBeHidden();
});
