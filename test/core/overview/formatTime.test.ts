import {
  formatClockTime,
  formatHoursAndMinutes,
  formatRemainingTime,
  formatTimeZone,
  isSameLocalTime,
} from "../../../src/core/overview/formatTime";
import { MINUTE_MS, parseTestTime } from "../../support/builders";

const AT_MS = parseTestTime("16:05:00");

it.each([
  { timeZone: "Europe/Berlin", uses24HourClock: true, expected: "16:05" },
  { timeZone: "Europe/Berlin", uses24HourClock: false, expected: "4:05 PM" },
  { timeZone: "America/New_York", uses24HourClock: false, expected: "10:05 AM" },
])("formats a time in $timeZone as $expected", ({ timeZone, uses24HourClock, expected }) => {
  expect(formatClockTime(AT_MS, timeZone, uses24HourClock)).toBe(expected);
});

it.each([
  [0, "0 min"],
  [59.6, "1 h"],
  [97, "1 h 37 min"],
])("formats %d minutes as %s", (minutes, expected) => {
  expect(formatHoursAndMinutes(minutes * MINUTE_MS)).toBe(expected);
});

it("rounds a remaining time up", () => {
  expect(formatRemainingTime(17 * MINUTE_MS + 1)).toBe("18 min");
});

it("names a time zone by its city", () => {
  expect(formatTimeZone("America/Argentina/Buenos_Aires")).toBe("Buenos Aires");
});

it("treats two zones with one offset as the same local time", () => {
  expect(isSameLocalTime("Europe/Berlin", "Europe/Paris", AT_MS)).toBe(true);
});
