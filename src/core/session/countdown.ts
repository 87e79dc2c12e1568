import { advanceSession } from "./advance";
import { getVisibleDeadline } from "./state";
import type { Countdown, Session } from "./types";

/**
 * The countdown at `nowMs`, which may be later than `session.updatedAt`. Null in `breakOver` and
 * `bedtime`, and while breaks are paused on a night without a bedtime.
 */
export function getCountdown(session: Session, nowMs: number): Countdown | null {
  const current = advanceSession(session, nowMs).session;
  const deadline = getVisibleDeadline(current);
  if (deadline === null) {
    return null;
  }
  return {
    target: deadline.target,
    remainingMs: deadline.at - current.updatedAt,
    totalMs: deadline.at - (current.lock ?? current.interval).startedAt,
    isRunning: current.isScreenOn || deadline.target !== "break",
  };
}
