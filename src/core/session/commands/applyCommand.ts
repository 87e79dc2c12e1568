import { MAX_COMMAND_AGE_MS } from "../constants";
import type { Command, CommandType, Session } from "../types";
import { createEmptyUpdate } from "../update";
import { applyAddTime, applyRemoveTime } from "./adjustTime";
import { applyTimeRequestAnswer } from "./answerTimeRequest";
import { type CommandOutcome, isFailure } from "./outcome";
import { applyPauseBreaks, applyRestoreBreaks } from "./pauseBreaks";
import { applyResume } from "./resume";
import { applySetBedtime, applyStartBreak } from "./stop";

type CommandHandler = (session: Session, command: Command) => CommandOutcome;

const COMMAND_HANDLERS: Record<CommandType, CommandHandler> = {
  resume: applyResume,
  startBreak: applyStartBreak,
  setBedtime: applySetBedtime,
  addTime: applyAddTime,
  removeTime: applyRemoveTime,
  ping: createEmptyUpdate,
  pauseBreaks: applyPauseBreaks,
  restoreBreaks: applyRestoreBreaks,
  answerTimeRequest: applyTimeRequestAnswer,
};

/** Applies `command` at `session.updatedAt`. */
export function applyCommand(session: Session, command: Command): CommandOutcome {
  if (session.updatedAt - command.createdAt > MAX_COMMAND_AGE_MS) {
    return "expired";
  }
  // A parent's newer app can send a type that this version does not know.
  if (!(command.type in COMMAND_HANDLERS)) {
    return "invalidPayload";
  }
  const outcome = COMMAND_HANDLERS[command.type](session, command);
  if (isFailure(outcome) || command.type === "ping" || session.isScreenOn) {
    return outcome;
  }
  return { ...outcome, session: { ...outcome.session, idleSince: session.updatedAt } };
}
