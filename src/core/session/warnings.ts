import { millisecondsInMinute } from "date-fns/constants";

import { isBedtimeNear } from "./bedtime";
import { BEDTIME_WARNING_MINUTES, FINAL_WARNING_MINUTES } from "./constants";
import { getIntervalBeforeBreak } from "./interval";
import { type Deadline, getBedtimeDeadline, getVisibleDeadline } from "./state";
import type { Session, Warning, WarningKind } from "./types";
import { createEmptyUpdate, recordChange, type SessionUpdate } from "./update";

function createWarning(deadline: Deadline, at: number, isBeforeWarningPeriod = false): Warning {
  return {
    id: `warning-${deadline.target}-${deadline.at}-${at}`,
    at,
    countdownTarget: deadline.target,
    remainingMinutes: Math.ceil((deadline.at - at) / millisecondsInMinute),
    isBeforeWarningPeriod,
  };
}

function createWarningsBefore(deadline: Deadline | null, minutes: readonly number[]): Warning[] {
  return deadline
    ? minutes.map((leadMinutes) =>
        createWarning(deadline, deadline.at - leadMinutes * millisecondsInMinute),
      )
    : [];
}

function listBreakWarnings(session: Session): Warning[] {
  const interval = getIntervalBeforeBreak(session);
  if (interval === null || !session.isScreenOn) {
    return [];
  }
  const leadMinutes = [interval.headsUpMinutes, FINAL_WARNING_MINUTES];
  return createWarningsBefore({ target: "break", at: interval.endsAt }, leadMinutes);
}

/** The scheduled warnings after `session.updatedAt`, in order. */
export function listUpcomingWarnings(session: Session): Warning[] {
  return [
    ...listBreakWarnings(session),
    ...createWarningsBefore(getBedtimeDeadline(session), BEDTIME_WARNING_MINUTES),
  ].filter((warning) => warning.at > session.updatedAt);
}

/** The kind of warning that is in force. Bedtime warnings also apply during a break. */
function getWarningKind(session: Session): WarningKind | null {
  if (session.state === "headsUp" || session.state === "finalWarning") {
    return session.state;
  }
  return isBedtimeNear(session) ? "bedtimeWarning" : null;
}

/** A banner with the true remaining time, if a warning is in force at `session.updatedAt`. */
export function getCurrentWarning(session: Session): Warning | undefined {
  const warningKind = getWarningKind(session);
  const deadline =
    warningKind === "bedtimeWarning" ? getBedtimeDeadline(session) : getVisibleDeadline(session);
  return warningKind && deadline ? createWarning(deadline, session.updatedAt) : undefined;
}

/** Logs the warning that is in force, if any. */
export function recordCurrentWarning(session: Session): SessionUpdate {
  const warningKind = getWarningKind(session);
  const warning = getCurrentWarning(session);
  return warningKind && warning
    ? recordChange(session, "warning", { warningKind, minutes: warning.remainingMinutes })
    : createEmptyUpdate(session);
}

/** The banner for a command or schedule change that moved the countdown or a near bedtime. */
export function getChangeWarning(before: Session, after: Session): Warning | undefined {
  if (after.bedtimeAt !== before.bedtimeAt && isBedtimeNear(after)) {
    return getCurrentWarning(after);
  }
  const previous = getVisibleDeadline(before);
  const deadline = getVisibleDeadline(after);
  const isUnchanged = deadline?.at === previous?.at && deadline?.target === previous?.target;
  return deadline && !isUnchanged
    ? createWarning(deadline, after.updatedAt, after.state === "playing")
    : undefined;
}
