import { normalizeDigits } from "../forms/normalizeInput";

export const WALL_TIME_PATTERN = /^([01][0-9]|2[0-3]):[0-5][0-9]$/;

export type DayPeriod = "am" | "pm";

/** A time as a person reads or types it. `period` is null on a 24-hour clock. */
export type TimeParts = { hour: string; minute: string; period: DayPeriod | null };

const MINUTES_PER_DAY = 24 * 60;

function padNumber(value: number): string {
  return String(value).padStart(2, "0");
}

function parseNumber(text: string): number {
  const digits = normalizeDigits(text).trim();
  return /^\d{1,2}$/.test(digits) ? Number(digits) : NaN;
}

/** `wallTime` is "HH:mm". */
export function splitWallTime(wallTime: string, uses24HourClock: boolean): TimeParts {
  const hour = Number(wallTime.slice(0, 2));
  const minute = wallTime.slice(3);
  return uses24HourClock
    ? { hour: padNumber(hour), minute, period: null }
    : { hour: String(hour % 12 || 12), minute, period: hour < 12 ? "am" : "pm" };
}

/** Returns "HH:mm", or null for an invalid time. Hours 0 and 13..23 override `period`. */
export function joinTimeParts({ hour, minute, period }: TimeParts): string | null {
  const typedHour = parseNumber(hour);
  const isTwelveHourTime = period !== null && typedHour >= 1 && typedHour <= 12;
  const hourOfDay = isTwelveHourTime ? (typedHour % 12) + (period === "pm" ? 12 : 0) : typedHour;
  const wallTime = `${padNumber(hourOfDay)}:${padNumber(parseNumber(minute))}`;
  return WALL_TIME_PATTERN.test(wallTime) ? wallTime : null;
}

/** Moves to the next (`direction` 1) or previous multiple of `stepMinutes`, across midnight. */
export function stepWallTime(wallTime: string, stepMinutes: number, direction: 1 | -1): string {
  const stepIndex = (Number(wallTime.slice(0, 2)) * 60 + Number(wallTime.slice(3))) / stepMinutes;
  const nextIndex = direction === 1 ? Math.floor(stepIndex) + 1 : Math.ceil(stepIndex) - 1;
  const minuteOfDay = (nextIndex * stepMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${padNumber(Math.floor(minuteOfDay / 60))}:${padNumber(minuteOfDay % 60)}`;
}
