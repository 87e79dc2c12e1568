import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import Joi from "joi";
import { v4 as createUuid } from "uuid";

import type { ScreenTimeEvent } from "../platform/screenTime";
import {
  type ActivityDetails,
  type ActivityEntry,
  type ActivityKind,
  type Command,
  type CommandFailureReason,
  createSession,
  getNextChangeAt,
  reduceSession,
  type Schedule,
  type Session,
  type SessionEvent,
  type SessionResult,
  sessionSchema,
  type Warning,
} from "../session";
import type { RecordDefinition } from "../storage/RecordStorage";
import type { ClockAnchor } from "../time/TrustedClock";
import { type StoredEntry, storedEntrySchema } from "./eventRecords";

/** Far longer than a command can wait on the server, so a repeated delivery is recognised. */
const HANDLED_COMMAND_AGE_MS = millisecondsInDay;

export type HandledCommand = Command & {
  status: "applied" | "failed";
  failureReason?: CommandFailureReason;
  origin: "remote" | "local";
  isAcknowledgementPending: boolean;
};

/** Everything that must change in one write for a command or event to take effect exactly once. */
export type SessionRecord = {
  session: Session;
  handledCommands: HandledCommand[];
  /** Entries that may not have reached the event log yet. */
  stagedEntries: StoredEntry[];
  /** The latest banner, kept for native code when it is not one of the planned transitions. */
  latestWarning: Warning | null;
  /** When a parent last declined a request for more time. */
  requestDeclinedAt?: number;
  /** Rises with each change; orders reports and entries. */
  sequence: number;
  /** The last native event that the session includes. */
  nativeEventSequence: number;
  /** The total clock correction that the session includes. */
  clockCorrectionMs: number;
};

export const sessionRecordDefinition: RecordDefinition<SessionRecord> = {
  key: "session",
  version: 1,
  schema: Joi.object({
    session: sessionSchema.required(),
    handledCommands: Joi.array()
      .items(
        Joi.object({
          id: Joi.string().required(),
          createdAt: Joi.number().required(),
          status: Joi.valid("applied", "failed").required(),
        }),
      )
      .required(),
    stagedEntries: Joi.array().items(storedEntrySchema).required(),
    latestWarning: Joi.object().allow(null).required(),
    requestDeclinedAt: Joi.number(),
    sequence: Joi.number().required(),
    nativeEventSequence: Joi.number().required(),
    clockCorrectionMs: Joi.number().required(),
  }),
};

export function createSessionRecord(
  schedule: Schedule,
  nowMs: number,
  counters: Pick<SessionRecord, "nativeEventSequence" | "clockCorrectionMs">,
): SessionRecord {
  const record: SessionRecord = {
    ...counters,
    session: createSession(schedule, nowMs),
    handledCommands: [],
    stagedEntries: [],
    latestWarning: null,
    // Starting from the time keeps the sequence rising when a device's session is created again.
    sequence: nowMs,
  };
  return appendEntry(record, "screenOn", nowMs, {});
}

/** The clock correction that `anchor` includes and the session does not include yet. */
export function getPendingCorrectionMs(record: SessionRecord, anchor: ClockAnchor): number {
  return anchor.correctionMs - record.clockCorrectionMs;
}

export function applyEvent(
  record: SessionRecord,
  event: SessionEvent,
  nowMs: number,
): SessionRecord {
  // An idle tick returns the same record, so that nothing is saved, reported or rendered.
  const isIdleTick = event.type === "tick" && nowMs < (getNextChangeAt(record.session) ?? Infinity);
  return isIdleTick ? record : applyResult(record, reduceSession(record.session, event, nowMs));
}

/** Discards `latestWarning`, whose uncorrected time could now be in the future. */
export function applyClockCorrection(
  record: SessionRecord,
  offsetMs: number,
  nowMs: number,
): SessionRecord {
  const clockCorrectionMs = record.clockCorrectionMs + offsetMs;
  const correctedRecord = { ...record, latestWarning: null, clockCorrectionMs };
  return applyEvent(correctedRecord, { type: "clockCorrected", offsetMs }, nowMs);
}

/** A command whose id was already handled changes nothing. */
export function applyCommand(
  record: SessionRecord,
  command: Command,
  origin: HandledCommand["origin"],
  nowMs: number,
): SessionRecord {
  if (record.handledCommands.some(({ id }) => id === command.id)) {
    return record;
  }
  const result = reduceSession(record.session, { type: "command", command }, nowMs);
  const retainedCommands = record.handledCommands.filter(
    (handled) =>
      handled.isAcknowledgementPending || nowMs - handled.createdAt < HANDLED_COMMAND_AGE_MS,
  );
  const handledCommand: HandledCommand = {
    ...command,
    status: result.commandStatus ?? "failed",
    failureReason: result.failureReason,
    origin,
    isAcknowledgementPending: origin === "remote",
  };
  return { ...applyResult(record, result), handledCommands: [...retainedCommands, handledCommand] };
}

export function applyNativeEvent(
  record: SessionRecord,
  event: ScreenTimeEvent,
  nowMs: number,
): SessionRecord {
  const atMs = Math.min(event.at, nowMs);
  const consumedRecord = { ...record, nativeEventSequence: event.sequence };
  switch (event.type) {
    case "screenOff":
    case "screenOn":
      return applyEvent(consumedRecord, { type: event.type }, atMs);
    case "serviceGap": {
      const minutes = Math.round((event.at - event.lastRunAt) / millisecondsInMinute);
      return appendEntry(consumedRecord, "serviceGap", atMs, { minutes });
    }
    case "transition":
      return consumedRecord;
  }
}

/** Logs something that the engine does not know about. */
export function appendEntry(
  record: SessionRecord,
  kind: ActivityKind,
  atMs: number,
  details: ActivityDetails,
): SessionRecord {
  const advancedRecord = applyEvent(record, { type: "tick" }, atMs);
  const { state, isScreenOn, updatedAt } = advancedRecord.session;
  const at = Math.max(atMs, updatedAt);
  return stageEntries(advancedRecord, [{ kind, at, state, isScreenOn, details }]);
}

function applyResult(record: SessionRecord, result: SessionResult): SessionRecord {
  const declineEntry = result.entries.find(({ details }) => details.requestStatus === "declined");
  const nextRecord = {
    ...record,
    ...(declineEntry && { requestDeclinedAt: declineEntry.at }),
    session: result.session,
    latestWarning: result.warning ?? record.latestWarning,
    sequence: record.sequence + 1,
  };
  return stageEntries(nextRecord, result.entries);
}

function stageEntries(record: SessionRecord, entries: ActivityEntry[]): SessionRecord {
  const storedEntries = entries.map((entry, index) => ({
    ...entry,
    id: createUuid(),
    sequence: record.sequence + index + 1,
  }));
  return {
    ...record,
    stagedEntries: [...record.stagedEntries, ...storedEntries],
    sequence: record.sequence + entries.length,
  };
}
