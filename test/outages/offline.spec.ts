import { expect } from "@playwright/test";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { test } from "./support/fixtures";

const OFFLINE_DAY_COUNT = 30;
const DAILY_BREAK_COUNT = 6;
const MAX_BATCH_SIZE = 200;
const OVERLONG_LESSON_ID = "a".repeat(65);

test("a tablet that was offline for a month uploads all but a rejected event", async ({
  household,
}) => {
  const { tablet } = household.tablet.services;
  household.tablet.setOnline(false);
  await tablet.recordLearningEvent(OVERLONG_LESSON_ID, true);
  const rejectedId = [...household.recordedEventIds].at(-1);
  for (let dayIndex = 0; dayIndex < OFFLINE_DAY_COUNT; dayIndex += 1) {
    for (let hourCount = 1; hourCount <= DAILY_BREAK_COUNT; hourCount += 1) {
      const offsetMs = dayIndex * millisecondsInDay + hourCount * millisecondsInHour;
      household.tablet.dependencies.clock.setOffset(offsetMs);
      await tablet.recordLearningEvent("moon-phases", true);
      await tablet.runCommand("resume");
    }
  }

  household.tablet.setOnline(true);

  expect(household.recordedEventIds.size).toBeGreaterThan(4 * MAX_BATCH_SIZE);
  await expect.poll(() => household.listMissingEventIds()).toEqual([rejectedId]);
});
