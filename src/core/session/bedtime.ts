import { millisecondsInMinute } from "date-fns/constants";

import { getNextBedtime, getNightDate, getNightEnd, getScheduledBedtime } from "./calendar";
import { BEDTIME_WINDOW_MS } from "./constants";
import { moveBreak } from "./interval";
import { applyMinimumNotice } from "./notice";
import type { Schedule, Session } from "./types";

/** The bedtime after setup or an unlock: `pendingAt` or the next scheduled one, with full notice. */
export function planBedtime(
  schedule: Schedule,
  pendingAt: number | null,
  nowMs: number,
): number | null {
  const bedtimeAt = pendingAt ?? getNextBedtime(schedule, nowMs);
  return bedtimeAt === null ? null : applyMinimumNotice(bedtimeAt, null, nowMs);
}

/** Replaces the next bedtime. A skipped break is due again, after a full heads-up. */
export function moveBedtime(session: Session, requestedAt: number | null): Session {
  const { interval, updatedAt } = session;
  const bedtimeAt =
    requestedAt === null ? null : applyMinimumNotice(requestedAt, session.bedtimeAt, updatedAt);
  if (bedtimeAt === session.bedtimeAt) {
    return session;
  }
  const breakAt = interval.isBreakSkipped
    ? Math.max(interval.endsAt, updatedAt + interval.headsUpMinutes * millisecondsInMinute)
    : interval.endsAt;
  return moveBreak({ ...session, bedtimeAt }, breakAt);
}

export function isBedtimeNear({ bedtimeAt, updatedAt }: Session): boolean {
  return bedtimeAt !== null && bedtimeAt - updatedAt <= BEDTIME_WINDOW_MS;
}

/** True in a bedtime lock from an earlier night, from 06:00 until the current night's bedtime. */
export function isBedtimeMorning({ lock, schedule }: Session, nowMs: number): boolean {
  if (lock?.kind !== "bedtime" || nowMs < getNightEnd(lock.startedAt, schedule.timeZone)) {
    return false;
  }
  const tonightAt = getScheduledBedtime(schedule, getNightDate(nowMs, schedule.timeZone));
  return tonightAt === null || nowMs < tonightAt;
}
