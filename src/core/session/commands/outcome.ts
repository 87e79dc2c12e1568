import type { CommandFailureReason } from "../types";
import type { SessionUpdate } from "../update";

/** The update of an applied command, or the reason that the command failed. */
export type CommandOutcome = SessionUpdate | CommandFailureReason;

export function isFailure(outcome: CommandOutcome): outcome is CommandFailureReason {
  return typeof outcome === "string";
}
