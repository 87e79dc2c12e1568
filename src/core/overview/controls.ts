import {
  type CommandFailureReason,
  type CommandPayload,
  type CommandType,
  previewCommand,
} from "../session";
import type { ChildStatus } from "./childStatus";
import type { OverviewCommand, TabletContact } from "./types";

export type CommandRequest = { type: CommandType; payload: CommandPayload };

export type DisabledCause =
  CommandFailureReason | "alreadyPlaying" | "alreadyOnBreak" | "breakOver" | "lastMinute";

/** What the +5 and -5 buttons move in the current state. */
export type AdjustmentSubject = "play" | "break" | "bedtime" | "nextPlay";

export function isCommandUnfinished({ status }: Pick<OverviewCommand, "status">): boolean {
  return status === "sent" || status === "delivered";
}

function getNoOpCause({ session }: ChildStatus, type: CommandType): DisabledCause {
  if (type === "resume") {
    return "alreadyPlaying";
  }
  if (session.state === "bedtime") {
    return "alreadyBedtime";
  }
  if (type === "startBreak" && session.lock) {
    return session.state === "breakOver" ? "breakOver" : "alreadyOnBreak";
  }
  return "lastMinute";
}

/** Null when the command is worth sending, which it always is to a tablet whose state is unknown. */
export function getDisabledCause(
  status: ChildStatus,
  contact: TabletContact,
  { type, payload }: CommandRequest,
): DisabledCause | null {
  if (contact === "offline" || contact === "away") {
    return null;
  }
  const { session } = status;
  const { failureReason, isNoOp } = previewCommand(session, type, payload, session.updatedAt);
  return failureReason ?? (isNoOp ? getNoOpCause(status, type) : null);
}

export function getAdjustmentSubject({ phase, countdown }: ChildStatus): AdjustmentSubject {
  if (phase === "break") {
    return "break";
  }
  if (phase === "waiting") {
    return "nextPlay";
  }
  return countdown?.target === "bedtime" ? "bedtime" : "play";
}

export function buildAdjustment(
  type: "addTime" | "removeTime",
  subject: AdjustmentSubject,
): CommandRequest {
  return { type, payload: { target: subject === "break" ? "break" : "play" } };
}
