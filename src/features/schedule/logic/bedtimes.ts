import type { ChildSchedule } from "../../../core/api/types";

type Bedtimes = ChildSchedule["bedtimes"];

/** The most frequent value of the week; null when that is "no bedtime". */
export function getUsualBedtime(bedtimes: Bedtimes): string | null {
  const times = Object.values(bedtimes);
  const counts = times.map((time) => times.filter((other) => other === time).length);
  return times[counts.indexOf(Math.max(...counts))] ?? null;
}

/** Identifies a `wallTime` ("HH:mm") that a parent may have entered by mistake. */
export function classifyUnusualBedtime(wallTime: string): "afterMidnight" | "morning" | null {
  if (wallTime === "" || wallTime >= "12:00") {
    return null;
  }
  return wallTime < "06:00" ? "afterMidnight" : "morning";
}
