import { millisecondsInDay } from "date-fns/constants";

import {
  type CommandPayload,
  type CommandType,
  createSession,
  reduceSession,
  type Schedule,
  type Session,
  type SessionResult,
  WEEKDAYS,
} from "../../../../src/core/session";

/** The instant of "HH:mm[:ss]" in New York, `dayOffset` days after Wednesday 9 June 2027. */
export function parseTime(time: string, dayOffset = 0): number {
  return Date.parse(`2027-06-09T${time}-04:00`) + dayOffset * millisecondsInDay;
}

export function buildBedtimes(
  time: string | null,
  overrides: Partial<Schedule["bedtimes"]> = {},
): Schedule["bedtimes"] {
  const bedtimes = Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, time]));
  return { ...(bedtimes as Schedule["bedtimes"]), ...overrides };
}

/** 20 minutes of play, a heads-up 4 minutes before a 10-minute break, and bedtime at 19:00. */
export function buildSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    playMinutes: 20,
    breakMinutes: 10,
    headsUpMinutes: 4,
    bedtimes: buildBedtimes("19:00"),
    timeZone: "America/New_York",
    ...overrides,
  };
}

export function startSession(time: string, overrides: Partial<Schedule> = {}): Session {
  return createSession(buildSchedule(overrides), parseTime(time));
}

export function sendTick(session: Session, time: string, dayOffset = 0): SessionResult {
  return reduceSession(session, { type: "tick" }, parseTime(time, dayOffset));
}

export function sendScreenOff(session: Session, time: string): SessionResult {
  return reduceSession(session, { type: "screenOff" }, parseTime(time));
}

export function sendScreenOn(session: Session, time: string): SessionResult {
  return reduceSession(session, { type: "screenOn" }, parseTime(time));
}

export function sendCommand(
  session: Session,
  time: string,
  type: CommandType,
  payload: CommandPayload = {},
  createdTime = time,
): SessionResult {
  const command = { id: "command-id", type, createdAt: parseTime(createdTime), payload };
  return reduceSession(session, { type: "command", command }, parseTime(time));
}

export function sendSchedule(
  session: Session,
  time: string,
  changes: Partial<Schedule>,
): SessionResult {
  const schedule = { ...session.schedule, ...changes };
  return reduceSession(session, { type: "scheduleChanged", schedule }, parseTime(time));
}

export function sendTimeRequest(session: Session, time: string, requestId: string): SessionResult {
  return reduceSession(session, { type: "timeRequested", requestId }, parseTime(time));
}

export function listEntryTimes({ entries }: SessionResult): [string, number][] {
  return entries.map(({ kind, at }) => [kind, at]);
}
