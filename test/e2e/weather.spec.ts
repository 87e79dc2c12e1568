import { expect, test } from "./support/fixtures";

const WEATHER_BADGE = { name: /^Weather: / };

test("acceptance check 9: without location permission Child Home has no weather and no error", async ({
  tablet,
  seedSingle,
}) => {
  await tablet.device.updateSettings({ locationPermission: "denied" });

  await seedSingle();

  await expect(tablet.getByRole("timer")).toBeVisible();
  await expect(tablet.getByText("Nothing learned yet today")).toBeVisible();
  await expect(tablet.getByRole("img", WEATHER_BADGE)).toHaveCount(0);
  await expect(tablet.getByRole("alert")).toHaveCount(0);
  expect(
    await tablet.device.evaluate(
      ({ dependencies }) => dependencies.weatherSource.requestedCoordinates,
    ),
  ).toEqual([]);
});

test("the weather appears on Child Home and on Break", async ({
  tablet,
  seedSingle,
  advanceToNext,
}) => {
  await seedSingle();
  await expect(tablet.getByRole("img", WEATHER_BADGE)).toContainText("18°");

  await advanceToNext("lock");

  await expect(tablet.getByRole("button", { name: "Learn something" })).toBeVisible();
  await expect(tablet.getByRole("img", WEATHER_BADGE)).toContainText("18°");
});

test("a failing weather service hides only the weather", async ({
  tablet,
  seedSingle,
  advanceClock,
}) => {
  await seedSingle({ schedule: { playMinutes: 60 } });
  await expect(tablet.getByRole("img", WEATHER_BADGE)).toBeVisible();
  await tablet.device.updateSettings({ weatherOutcome: "failure" });

  await advanceClock(31);

  await expect(tablet.getByRole("img", WEATHER_BADGE)).toHaveCount(0);
  await expect(tablet.getByRole("timer")).toBeVisible();
});
