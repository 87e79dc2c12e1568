import { moveBedtime } from "./bedtime";
import { getNextBedtime, getNightDate, getNightEnd, getScheduledBedtime } from "./calendar";
import { WEEKDAYS } from "./constants";
import type { Schedule, Session } from "./types";
import { createEmptyUpdate, recordBedtimeChange, type SessionUpdate } from "./update";

/** Drops any other fields of the caller's object, since the session is stored and reported. */
export function pickTimingFields(schedule: Schedule): Schedule {
  const { playMinutes, breakMinutes, headsUpMinutes, bedtimes, timeZone } = schedule;
  const timeRequestsOn = schedule.timeRequestsOn ?? false;
  return { playMinutes, breakMinutes, headsUpMinutes, bedtimes, timeZone, timeRequestsOn };
}

function hasSameBedtimes(previous: Schedule, next: Schedule): boolean {
  return (
    previous.timeZone === next.timeZone &&
    WEEKDAYS.every((weekday) => previous.bedtimes[weekday] === next.bedtimes[weekday])
  );
}

/** Compares the bedtimes that two schedules give for the current night in `next.timeZone`. */
function classifyTonightChange(
  previous: Schedule,
  next: Schedule,
  nowMs: number,
): "unchanged" | "movedToPast" | "replaced" {
  const nightDate = getNightDate(nowMs, next.timeZone);
  const bedtimeAt = getScheduledBedtime(next, nightDate);
  if (bedtimeAt === getScheduledBedtime(previous, nightDate)) {
    return "unchanged";
  }
  return bedtimeAt !== null && bedtimeAt <= nowMs ? "movedToPast" : "replaced";
}

/** True if `newSchedule` moves tonight's bedtime to a time that has passed. */
export function doesBedtimeChangeStartTomorrow(
  session: Session,
  newSchedule: Schedule,
  nowMs: number,
): boolean {
  return classifyTonightChange(session.schedule, newSchedule, nowMs) === "movedToPast";
}

export function changeSchedule(session: Session, newSchedule: Schedule): SessionUpdate {
  const { bedtimeAt, updatedAt } = session;
  const schedule = pickTimingFields(newSchedule);
  if (session.state === "bedtime") {
    return createEmptyUpdate({ ...session, schedule });
  }
  const nightEndsAt = getNightEnd(updatedAt, schedule.timeZone);
  const breaksPausedUntil = session.areBreaksPaused ? nightEndsAt : null;
  const changed = { ...session, schedule, breaksPausedUntil };
  const isPendingTonight = bedtimeAt !== null && bedtimeAt < nightEndsAt;
  const isBedtimeKept =
    hasSameBedtimes(session.schedule, schedule) ||
    (isPendingTonight &&
      classifyTonightChange(session.schedule, schedule, updatedAt) !== "replaced");
  return recordBedtimeChange(
    session,
    isBedtimeKept ? changed : moveBedtime(changed, getNextBedtime(schedule, updatedAt)),
  );
}
