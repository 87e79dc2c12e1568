import { millisecondsInMinute } from "date-fns/constants";

import { isBedtimeNear } from "./bedtime";
import { FINAL_WARNING_MINUTES } from "./constants";
import { getIntervalBeforeBreak } from "./interval";
import type { Countdown, LockKind, Session, SessionState } from "./types";

export type Deadline = { target: Countdown["target"]; at: number };

export function isSessionLocked(session: Session): boolean {
  return session.lock !== null;
}

export function getLockKind(session: Session): LockKind | null {
  return session.lock?.kind ?? null;
}

export function getBedtimeDeadline({ bedtimeAt }: Session): Deadline | null {
  return bedtimeAt === null ? null : { target: "bedtime", at: bedtimeAt };
}

function getDeadline(session: Session): Deadline | null {
  const { lock, bedtimeAt, updatedAt } = session;
  if (lock === null) {
    const interval = getIntervalBeforeBreak(session);
    return interval ? { target: "break", at: interval.endsAt } : getBedtimeDeadline(session);
  }
  if (lock.kind === "bedtime" || lock.endsAt <= updatedAt) {
    return null;
  }
  return bedtimeAt !== null && bedtimeAt <= lock.endsAt
    ? getBedtimeDeadline(session)
    : { target: "breakEnd", at: lock.endsAt };
}

/** The deadline that the child sees, which excludes the first break after a day without breaks. */
export function getVisibleDeadline(session: Session): Deadline | null {
  const deadline = getDeadline(session);
  return session.breaksPausedUntil !== null && deadline?.target === "break" ? null : deadline;
}

function getState(session: Session): SessionState {
  const { lock, updatedAt } = session;
  if (lock?.kind === "bedtime") {
    return "bedtime";
  }
  if (lock) {
    return updatedAt < lock.endsAt ? "onBreak" : "breakOver";
  }
  const interval = getIntervalBeforeBreak(session);
  if (interval === null) {
    return isBedtimeNear(session) ? "bedtimeWarning" : "playing";
  }
  const remainingMinutes = (interval.endsAt - updatedAt) / millisecondsInMinute;
  if (remainingMinutes <= FINAL_WARNING_MINUTES) {
    return "finalWarning";
  }
  return remainingMinutes <= interval.headsUpMinutes ? "headsUp" : "playing";
}

/** Recomputes `state`, `stateEndsAt` and `areBreaksPaused`, which depend on the other fields. */
export function deriveState(session: Session): Session {
  return {
    ...session,
    state: getState(session),
    stateEndsAt: getDeadline(session)?.at ?? null,
    areBreaksPaused: session.breaksPausedUntil !== null,
  };
}
