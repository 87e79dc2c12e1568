import { getCountdown, type LockKind, type Session } from "../../../core/session";

/** The kind of lock that ends the current play interval. */
export function getNextLockKind(session: Session): LockKind {
  return getCountdown(session, session.updatedAt)?.target === "break" ? "break" : "bedtime";
}
