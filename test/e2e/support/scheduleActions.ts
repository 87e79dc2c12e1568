import { randomUUID } from "node:crypto";

import { expect, type Locator, type Page } from "@playwright/test";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import type { DemoHousehold } from "../../../dev/fakes/demoHousehold";
import type { ChildSchedule } from "../../../src/core/api/types";
import type { DevicePage } from "./fixtures";
import { expectHeading, pressButton } from "./setupActions";

const LESSON_IDS = ["sea-turtles", "stars", "farm-animals", "planets"];
const CYCLE_COUNTS = [3, 2, 4, 7, 5, 2];

export function getField(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name });
}

export async function openScheduleTab(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Schedule" }).click();
  await expectHeading(page, /’s schedule$/);
}

export async function saveSchedule(page: Page): Promise<void> {
  await pressButton(page, /^Save$/);
  await expectHeading(page, "Mia’s day");
}

function getScheduleRequest({ childId, parentToken }: DemoHousehold) {
  return {
    url: `/api/v1/children/${childId}/schedule`,
    headers: { Authorization: `Bearer ${parentToken}` },
  };
}

export async function fetchSchedule(page: Page, household: DemoHousehold): Promise<ChildSchedule> {
  const { url, headers } = getScheduleRequest(household);
  return (await page.request.get(url, { headers })).json();
}

/** Saves through the API, as another parent's phone does. */
export async function putSchedule(
  page: Page,
  household: DemoHousehold,
  changes: Partial<ChildSchedule>,
): Promise<void> {
  const { url, headers } = getScheduleRequest(household);
  const data = { ...(await fetchSchedule(page, household)), ...changes };
  await expect(await page.request.put(url, { headers, data })).toBeOK();
}

/** Reports six days of play cycles that end at bedtime, from `firstBedtime` onwards. */
export async function reportPastDays(tablet: DevicePage, firstBedtime: string): Promise<void> {
  const days = CYCLE_COUNTS.map((cycleCount, dayIndex) => {
    const bedtimeMs = Date.parse(firstBedtime) + dayIndex * millisecondsInDay;
    const buildEntry = (kind: string, state: string, minutesBeforeBedtime: number) => ({
      id: randomUUID(),
      sequence: 0,
      kind,
      state,
      at: new Date(bedtimeMs - minutesBeforeBedtime * millisecondsInMinute).toISOString(),
      isScreenOn: true,
      details: {},
    });
    const entries = Array.from({ length: cycleCount }, (_, index) => [
      buildEntry("resume", "playing", index * 35 + 30),
      buildEntry(
        index === 0 ? "bedtime" : "breakStart",
        index === 0 ? "bedtime" : "onBreak",
        index * 35,
      ),
    ]).flat();
    const learningEvents = LESSON_IDS.slice(0, Math.floor(cycleCount / 2)).map((lessonId) => ({
      id: randomUUID(),
      lessonId,
      correct: true,
      completedAt: entries[0]!.at,
    }));
    return { entries, learningEvents };
  });
  const token = await tablet.device.evaluate(({ dependencies }) =>
    dependencies.tokenStorage.getToken("device"),
  );
  const response = await tablet.request.post("/api/v1/tablet/report", {
    headers: { Authorization: `Bearer ${token}` },
    data: {
      entries: days.flatMap((day) => day.entries),
      learningEvents: days.flatMap((day) => day.learningEvents),
    },
  });
  expect(await response.json()).toMatchObject({ rejectedIds: [] });
}
