import { tz, tzOffset } from "@date-fns/tz";
import { millisecondsInMinute, minutesInHour } from "date-fns/constants";
import { format } from "date-fns/format";

import { i18n } from "../i18n";

/** "16:05" or "4:05 PM". */
export function formatClockTime(atMs: number, timeZone: string, uses24HourClock: boolean): string {
  return format(atMs, uses24HourClock ? "HH:mm" : "h:mm a", { in: tz(timeZone) });
}

/** "Tuesday". */
export function formatWeekday(atMs: number, timeZone: string): string {
  return format(atMs, "EEEE", { in: tz(timeZone) });
}

/** "37 min", "2 h" or "1 h 37 min", rounded to the nearest minute. */
export function formatHoursAndMinutes(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / millisecondsInMinute);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) {
    return i18n.t("dashboard:duration.minutes", { minutes });
  }
  return minutes === 0
    ? i18n.t("dashboard:duration.hours", { hours })
    : i18n.t("dashboard:duration.hoursAndMinutes", { hours, minutes });
}

/** "New York" for "America/New_York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

/** Compares offsets, so that two names for the same local time do not count as different. */
export function isSameLocalTime(timeZone: string, otherTimeZone: string, atMs: number): boolean {
  return tzOffset(timeZone, new Date(atMs)) === tzOffset(otherTimeZone, new Date(atMs));
}

/** Rounds up, as the child's countdown does. */
export function formatRemainingTime(remainingMs: number): string {
  return formatHoursAndMinutes(
    Math.ceil(remainingMs / millisecondsInMinute) * millisecondsInMinute,
  );
}
