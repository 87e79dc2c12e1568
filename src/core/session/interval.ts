import { millisecondsInMinute } from "date-fns/constants";

import { BEDTIME_WINDOW_MS } from "./constants";
import type { PlayInterval, Schedule, Session } from "./types";

export function isTooCloseToBedtime(breakAt: number, bedtimeAt: number | null): boolean {
  return bedtimeAt !== null && breakAt >= bedtimeAt - BEDTIME_WINDOW_MS;
}

export function createInterval(
  schedule: Schedule,
  startedAt: number,
  bedtimeAt: number | null,
  adjustMinutes = 0,
): PlayInterval {
  const endsAt = startedAt + (schedule.playMinutes + adjustMinutes) * millisecondsInMinute;
  return {
    startedAt,
    endsAt,
    headsUpMinutes: schedule.headsUpMinutes,
    isBreakSkipped: isTooCloseToBedtime(endsAt, bedtimeAt),
  };
}

/** Starts a full interval at `session.updatedAt`. A pending time request stays open. */
export function startInterval(session: Session): Session {
  const { schedule, updatedAt, bedtimeAt, adjustMinutes, timeRequest } = session;
  return {
    ...session,
    interval: createInterval(schedule, updatedAt, bedtimeAt, adjustMinutes),
    adjustMinutes: 0,
    timeRequest: timeRequest?.status === "pending" ? timeRequest : null,
  };
}

/** Sets the start of the break and decides afresh whether it is skipped. */
export function moveBreak(session: Session, breakAt: number): Session {
  const isBreakSkipped = isTooCloseToBedtime(breakAt, session.bedtimeAt);
  return { ...session, interval: { ...session.interval, endsAt: breakAt, isBreakSkipped } };
}

/** Shifts the interval by time that passed with the screen off. A skipped break stays skipped. */
export function postponeInterval(session: Session, durationMs: number): Session {
  const { interval, bedtimeAt } = session;
  const endsAt = interval.endsAt + durationMs;
  return {
    ...session,
    interval: {
      ...interval,
      startedAt: interval.startedAt + durationMs,
      endsAt,
      isBreakSkipped: interval.isBreakSkipped || isTooCloseToBedtime(endsAt, bedtimeAt),
    },
  };
}

/** The interval that ends in the next break, or null if locked or if bedtime is the next stop. */
export function getIntervalBeforeBreak(session: Session): PlayInterval | null {
  if (session.lock) {
    return null;
  }
  const interval =
    session.breaksPausedUntil === null
      ? session.interval
      : createInterval(session.schedule, session.breaksPausedUntil, session.bedtimeAt);
  return interval.isBreakSkipped ? null : interval;
}
