import { millisecondsInMinute } from "date-fns/constants";

import type { ApiSchemas } from "../api/types";
import {
  type Countdown,
  getCountdown,
  getNightEnd,
  reduceSession,
  type Session,
  type SessionState,
} from "../session";
import type { TabletContact } from "./types";

const OFFLINE_AFTER_MS = 2 * millisecondsInMinute;

export type SessionPhase = "playing" | "warning" | "break" | "waiting" | "bedtime" | "asleep";

export type ChildStatus = {
  /** The headline: an iPad that is away shows its expected phase, any other tablet "offline". */
  kind: SessionPhase | "offline";
  phase: SessionPhase;
  /** The session advanced to the present. */
  session: Session;
  countdown: Countdown | null;
};

const PHASES: Record<SessionState, SessionPhase> = {
  playing: "playing",
  headsUp: "warning",
  finalWarning: "warning",
  bedtimeWarning: "warning",
  onBreak: "break",
  breakOver: "waiting",
  bedtime: "bedtime",
};

/** `observedAtMs` is when the server described `tablet`; an offline phone learns nothing later. */
export function getTabletContact(
  tablet: ApiSchemas["Tablet"] | null,
  observedAtMs: number,
): TabletContact {
  if (!tablet) {
    return "offline";
  }
  if (!tablet.isScreenOn) {
    return "asleep";
  }
  if (observedAtMs - Date.parse(tablet.lastSeenAt) <= OFFLINE_AFTER_MS) {
    return "online";
  }
  return tablet.platform === "ios" ? "away" : "offline";
}

export function getChildStatus(
  reportedSession: Session,
  contact: TabletContact,
  nowMs: number,
): ChildStatus {
  const { session } = reduceSession(reportedSession, { type: "tick" }, nowMs);
  const phase = session.isScreenOn || session.lock ? PHASES[session.state] : "asleep";
  const kind = contact === "offline" ? "offline" : phase;
  return { kind, phase, session, countdown: getCountdown(session, nowMs) };
}

/** Null when the next bedtime belongs to a later night. */
export function getTonightBedtime({ bedtimeAt, updatedAt, schedule }: Session): number | null {
  return bedtimeAt !== null && bedtimeAt < getNightEnd(updatedAt, schedule.timeZone)
    ? bedtimeAt
    : null;
}
