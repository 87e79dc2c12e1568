import { daysInWeek } from "date-fns/constants";

import { getLocalDayStart, getNightEnd } from "../../../core/session";

const RETENTION_DAY_COUNT = 90;

export const MAX_WEEKS_AGO = Math.ceil(RETENTION_DAY_COUNT / daysInWeek) - 1;

export type DayRange = {
  fromMs: number;
  toMs: number;
  /** A bedtime after midnight belongs to the day before, so its range is 06:00 to 06:00. */
  nightFromMs: number;
  nightToMs: number;
};

export type WeekRange = {
  /** Oldest first. The oldest week omits the days that are no longer kept. */
  days: DayRange[];
  fromMs: number;
  /** The end of the last day's night. */
  toMs: number;
};

function getDayRange(nowMs: number, timeZone: string, daysAgo: number): DayRange {
  const fromMs = getLocalDayStart(nowMs, timeZone, -daysAgo);
  const toMs = getLocalDayStart(nowMs, timeZone, 1 - daysAgo);
  return {
    fromMs,
    toMs,
    nightFromMs: getNightEnd(fromMs, timeZone),
    nightToMs: getNightEnd(toMs, timeZone),
  };
}

/** With `weeksAgo` 0, the seven days that end with today in `timeZone`. */
export function getWeekRange(nowMs: number, timeZone: string, weeksAgo: number): WeekRange {
  const newestDaysAgo = weeksAgo * daysInWeek;
  const dayCount = Math.min(daysInWeek, RETENTION_DAY_COUNT - newestDaysAgo);
  const days = Array.from({ length: dayCount }, (_, index) =>
    getDayRange(nowMs, timeZone, newestDaysAgo + dayCount - 1 - index),
  );
  return { days, fromMs: days[0]!.fromMs, toMs: days.at(-1)!.nightToMs };
}
