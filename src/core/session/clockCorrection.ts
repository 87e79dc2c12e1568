import { millisecondsInMinute } from "date-fns/constants";

import { moveBedtime } from "./bedtime";
import { getNextBedtime, getNightDate, getNightEnd, getScheduledBedtime } from "./calendar";
import { deriveState } from "./state";
import type { Lock, Session } from "./types";

const MAX_DRIFT_MS = millisecondsInMinute;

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

/** The original bedtime, unless the correction leaves its night or returns to an earlier one. */
function getCorrectedBedtime(original: Session, correctedNowMs: number): number | null {
  const { bedtimeAt, schedule } = original;
  const scheduledAt = getNextBedtime(schedule, correctedNowMs);
  if (bedtimeAt === null) {
    return scheduledAt;
  }
  if (getNightEnd(bedtimeAt, schedule.timeZone) <= correctedNowMs) {
    const nightDate = getNightDate(correctedNowMs, schedule.timeZone);
    return getScheduledBedtime(schedule, nightDate) ?? scheduledAt;
  }
  const isEarlierBedtimeDueAgain =
    scheduledAt !== null &&
    scheduledAt <= original.updatedAt &&
    getNightEnd(scheduledAt, schedule.timeZone) <= bedtimeAt;
  return isEarlierBedtimeDueAgain ? scheduledAt : bedtimeAt;
}

/** Bedtime is a wall time, so it returns from its shifted instant to the one that is really due. */
export function restoreBedtime(shifted: Session, original: Session): Session {
  if (shifted.lock?.kind === "bedtime") {
    return shifted;
  }
  const { interval, updatedAt } = shifted;
  const restored = moveBedtime(shifted, getCorrectedBedtime(original, updatedAt));
  // Clock drift is not a change of bedtime, so it does not restore a skipped break.
  const isDrift = Math.abs(updatedAt - original.updatedAt) < MAX_DRIFT_MS;
  return deriveState(isDrift && interval.isBreakSkipped ? { ...restored, interval } : restored);
}
