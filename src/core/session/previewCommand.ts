import { reduceSession } from "./reduceSession";
import type { CommandPayload, CommandPreview, CommandType, Session } from "./types";

/** Reports what a command created at `nowMs` would do. */
export function previewCommand(
  session: Session,
  type: CommandType,
  payload: CommandPayload,
  nowMs: number,
): CommandPreview {
  const current = reduceSession(session, { type: "tick" }, nowMs).session;
  const command = { id: "preview", type, createdAt: nowMs, payload };
  const { entries, failureReason } = reduceSession(current, { type: "command", command }, nowMs);
  // A command logs an entry exactly when it changes the timing.
  return { failureReason, isNoOp: entries.length === 0 };
}
