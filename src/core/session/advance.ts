import { millisecondsInMinute } from "date-fns/constants";

import { BEDTIME_WINDOW_MS } from "./constants";
import { getIntervalBeforeBreak, postponeInterval, startInterval } from "./interval";
import { deriveState } from "./state";
import { expireRequest, getPendingRequest, getRequestExpiry } from "./timeRequest";
import type { Session, Warning } from "./types";
import { chainUpdate, createEmptyUpdate, recordChange, type SessionUpdate } from "./update";
import { listUpcomingWarnings, recordCurrentWarning } from "./warnings";

/** The start of the next break; null with the screen off, since play time does not count then. */
export function getNextBreakAt(session: Session): number | null {
  return session.isScreenOn ? (getIntervalBeforeBreak(session)?.endsAt ?? null) : null;
}

function getNextVisibleWarning(session: Session): Warning | undefined {
  return session.isScreenOn ? listUpcomingWarnings(session)[0] : undefined;
}

/** With the screen off, the instant at which approaching bedtime changes an unlocked state. */
function getScreenOffChangeAt(session: Session): number | null {
  const { isScreenOn, bedtimeAt, state, interval, updatedAt } = session;
  if (isScreenOn || bedtimeAt === null) {
    return null;
  }
  const windowStartsAt = bedtimeAt - BEDTIME_WINDOW_MS;
  if (state === "headsUp" || state === "finalWarning") {
    // The postponed break reaches the bedtime window and is skipped.
    return windowStartsAt - (interval.endsAt - updatedAt);
  }
  return state === "playing" ? windowStartsAt : null;
}

/** The next instant at which a tick changes the state or produces a warning or an entry. */
export function getNextChangeAt(session: Session): number | null {
  const request = getPendingRequest(session);
  const instants = [
    getNextVisibleWarning(session)?.at ?? null,
    getNextBreakAt(session),
    session.state === "onBreak" ? session.stateEndsAt : null,
    session.bedtimeAt,
    session.breaksPausedUntil,
    request && getRequestExpiry(request),
    getScreenOffChangeAt(session),
  ].filter((instant) => instant !== null);
  return instants.length > 0 ? Math.min(...instants) : null;
}

function setSessionTime(session: Session, atMs: number): Session {
  const isPlayTimePaused = !session.isScreenOn && session.lock === null;
  const postponed = isPlayTimePaused
    ? postponeInterval(session, atMs - session.updatedAt)
    : session;
  return deriveState({ ...postponed, updatedAt: atMs });
}

function startBedtime(session: Session): SessionUpdate {
  return recordChange(
    {
      ...session,
      lock: { kind: "bedtime", startedAt: session.updatedAt },
      bedtimeAt: null,
      adjustMinutes: 0,
      breaksPausedUntil: null,
    },
    "bedtime",
  );
}

function startBreak(session: Session): SessionUpdate {
  const startedAt = session.updatedAt;
  const endsAt = startedAt + session.schedule.breakMinutes * millisecondsInMinute;
  return recordChange({ ...session, lock: { kind: "break", startedAt, endsAt } }, "breakStart");
}

export function endBreakPause(session: Session): SessionUpdate {
  return recordChange(startInterval({ ...session, breaksPausedUntil: null }), "breaksRestored");
}

/** Applies the change of lock or pause that is due at `session.updatedAt`; bedtime has priority. */
function applyDueChange(session: Session): SessionUpdate {
  const { updatedAt, lock } = session;
  if (session.bedtimeAt === updatedAt) {
    return startBedtime(session);
  }
  if (session.breaksPausedUntil === updatedAt) {
    return endBreakPause(session);
  }
  if (getNextBreakAt(session) === updatedAt) {
    return startBreak(session);
  }
  if (lock?.kind === "break" && lock.endsAt === updatedAt) {
    return recordChange(session, "breakEnd");
  }
  return createEmptyUpdate(session);
}

/**
 * Applies every change up to `nowMs` at its own instant, so the result does not depend on how often
 * it is called. `lastWarning` is the latest scheduled warning reached with the screen on.
 */
export function advanceSession(
  session: Session,
  nowMs: number,
): SessionUpdate & { lastWarning?: Warning } {
  let update = createEmptyUpdate(session);
  let lastWarning: Warning | undefined;
  let changeAt = getNextChangeAt(session);
  while (changeAt !== null && changeAt <= nowMs) {
    const warning = getNextVisibleWarning(update.session);
    update = { ...update, session: setSessionTime(update.session, changeAt) };
    update = chainUpdate(chainUpdate(update, applyDueChange), expireRequest);
    if (warning?.at === changeAt) {
      lastWarning = warning;
      update = chainUpdate(update, recordCurrentWarning);
    }
    changeAt = getNextChangeAt(update.session);
  }
  const updatedAt = Math.max(nowMs, session.updatedAt);
  return {
    session: setSessionTime(update.session, updatedAt),
    entries: update.entries,
    lastWarning,
  };
}
