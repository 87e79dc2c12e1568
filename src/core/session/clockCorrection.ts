import { moveBedtime } from "./bedtime";
import { getNextBedtime, getNightEnd } from "./calendar";
import { deriveState } from "./state";
import type { Lock, Session } from "./types";

function shiftInstant(atMs: number | null, offsetMs: number): number | null {
  return atMs === null ? null : atMs + offsetMs;
}

function shiftLock(lock: Lock, offsetMs: number): Lock {
  const startedAt = lock.startedAt + offsetMs;
  return lock.kind === "break"
    ? { ...lock, startedAt, endsAt: lock.endsAt + offsetMs }
    : { ...lock, startedAt };
}

/** Moves every instant by `offsetMs`, which leaves every remaining duration unchanged. */
export function shiftSession(session: Session, offsetMs: number): Session {
  const { interval, lock, timeRequest, schedule } = session;
  const updatedAt = session.updatedAt + offsetMs;
  return deriveState({
    ...session,
    updatedAt,
    interval: {
      ...interval,
      startedAt: interval.startedAt + offsetMs,
      endsAt: interval.endsAt + offsetMs,
    },
    lock: lock && shiftLock(lock, offsetMs),
    timeRequest: timeRequest && { ...timeRequest, requestedAt: timeRequest.requestedAt + offsetMs },
    bedtimeAt: shiftInstant(session.bedtimeAt, offsetMs),
    idleSince: shiftInstant(session.idleSince, offsetMs),
    lastResumeCreatedAt: shiftInstant(session.lastResumeCreatedAt, offsetMs),
    breaksPausedUntil: session.areBreaksPaused ? getNightEnd(updatedAt, schedule.timeZone) : null,
  });
}

/** Bedtime is a wall time, so it returns from its shifted instant to the one that is really due. */
export function restoreBedtime(shifted: Session, original: Session): Session {
  if (shifted.lock?.kind === "bedtime") {
    return shifted;
  }
  const { schedule, updatedAt } = shifted;
  const scheduledAt = getNextBedtime(schedule, updatedAt);
  const isScheduledBedtimeDueAgain = scheduledAt !== null && scheduledAt <= original.updatedAt;
  const isPendingNightOver =
    original.bedtimeAt !== null && getNightEnd(original.bedtimeAt, schedule.timeZone) <= updatedAt;
  const bedtimeAt =
    isScheduledBedtimeDueAgain || isPendingNightOver ? scheduledAt : original.bedtimeAt;
  return deriveState(moveBedtime(shifted, bedtimeAt));
}
