import { getNextBreakAt } from "./advance";
import type { LockKind, Session, Transition } from "./types";
import { listUpcomingWarnings } from "./warnings";

function listLock(lockKind: LockKind, at: number | null): Transition[] {
  return at === null ? [] : [{ type: "lock", id: `lock-${lockKind}-${at}`, at, lockKind }];
}

/** The current lock, then the warnings and locks that ticks alone will produce, in time order. */
export function listTransitions(session: Session): Transition[] {
  const { lock, bedtimeAt } = session;
  return [
    ...(lock ? listLock(lock.kind, lock.startedAt) : []),
    ...listLock("break", getNextBreakAt(session)),
    ...listLock("bedtime", bedtimeAt),
    ...listUpcomingWarnings(session).map((warning): Transition => ({
      type: "warning",
      ...warning,
    })),
  ].sort((first, second) => first.at - second.at);
}
