import { advanceSession } from "./advance";
import { restoreBedtime, shiftSession } from "./clockCorrection";
import { applyCommand } from "./commands/applyCommand";
import { isFailure } from "./commands/outcome";
import { MAX_WARNING_DELAY_MS } from "./constants";
import { changeSchedule } from "./scheduleChange";
import { turnScreenOff, turnScreenOn } from "./screen";
import { requestTime } from "./timeRequest";
import type { Command, Session, SessionEvent, SessionResult } from "./types";
import { chainUpdate, createEmptyUpdate, type SessionUpdate } from "./update";
import { getChangeWarning, getCurrentWarning, recordCurrentWarning } from "./warnings";

/** Adds the banner for a changed countdown, and logs it if a warning is now in force. */
function announceChange(before: Session, update: SessionUpdate): SessionResult {
  const warning = getChangeWarning(before, update.session);
  if (warning === undefined || warning.countdownTarget === "breakEnd") {
    return { ...update, warning };
  }
  return { ...chainUpdate(update, recordCurrentWarning), warning };
}

function reduceScreenOn(session: Session): SessionResult {
  const update = chainUpdate(turnScreenOn(session), recordCurrentWarning);
  return { ...update, warning: getCurrentWarning(update.session) };
}

function reduceCommand(session: Session, command: Command, nowMs: number): SessionResult {
  // If the clock has gone back, a command created at `nowMs` moves to `updatedAt` with its event.
  // Otherwise a PIN unlock could fail as older than the lock.
  const createdAt =
    command.createdAt >= nowMs ? Math.max(command.createdAt, session.updatedAt) : command.createdAt;
  const outcome = applyCommand(session, { ...command, createdAt });
  if (isFailure(outcome)) {
    return { ...createEmptyUpdate(session), commandStatus: "failed", failureReason: outcome };
  }
  const result = announceChange(session, outcome);
  const entries = result.entries.map((entry) => ({
    ...entry,
    details: { ...entry.details, commandId: command.id },
  }));
  return { ...result, entries, commandStatus: "applied" };
}

function applyEvent(session: Session, event: SessionEvent, nowMs: number): SessionResult {
  switch (event.type) {
    case "tick":
      return createEmptyUpdate(session);
    case "screenOff":
      return session.isScreenOn ? turnScreenOff(session) : createEmptyUpdate(session);
    case "screenOn":
      return session.isScreenOn ? createEmptyUpdate(session) : reduceScreenOn(session);
    case "scheduleChanged":
      return announceChange(session, changeSchedule(session, event.schedule));
    case "clockCorrected": {
      const shifted = shiftSession(session, event.offsetMs);
      return announceChange(shifted, createEmptyUpdate(restoreBedtime(shifted, session)));
    }
    case "timeRequested":
      return requestTime(session, event.requestId);
    case "command":
      return reduceCommand(session, event.command, nowMs);
  }
}

/** Advances `session` to `nowMs`, or to `updatedAt` if that is later, and then applies `event`. */
export function reduceSession(session: Session, event: SessionEvent, nowMs: number): SessionResult {
  const uncorrectedNowMs = event.type === "clockCorrected" ? nowMs - event.offsetMs : nowMs;
  const { session: advanced, entries, lastWarning } = advanceSession(session, uncorrectedNowMs);
  const { warning: eventWarning, ...result } = applyEvent(advanced, event, nowMs);
  const isLastWarningCurrent =
    lastWarning !== undefined &&
    nowMs - lastWarning.at <= MAX_WARNING_DELAY_MS &&
    result.session.state === advanced.state;
  const warning = eventWarning ?? (isLastWarningCurrent ? lastWarning : undefined);
  return {
    ...result,
    entries: [...entries, ...result.entries],
    ...(warning && result.session.isScreenOn && { warning }),
  };
}
