import { deriveState } from "./state";
import type { ActivityDetails, ActivityEntry, ActivityKind, Session } from "./types";

/** A session together with the entries that its latest changes produced. */
export type SessionUpdate = { session: Session; entries: ActivityEntry[] };

export function createEmptyUpdate(session: Session): SessionUpdate {
  return { session, entries: [] };
}

/** Derives the state of a changed session and logs one entry at `changed.updatedAt`. */
export function recordChange(
  changed: Session,
  kind: ActivityKind,
  details: ActivityDetails = {},
): SessionUpdate {
  const session = deriveState(changed);
  const { updatedAt, state, isScreenOn } = session;
  return { session, entries: [{ kind, at: updatedAt, state, isScreenOn, details }] };
}

export function chainUpdate(
  previous: SessionUpdate,
  applyNext: (session: Session) => SessionUpdate,
): SessionUpdate {
  const next = applyNext(previous.session);
  return { session: next.session, entries: [...previous.entries, ...next.entries] };
}

/** Logs a change of bedtime if `changed` has a different one from `session`. */
export function recordBedtimeChange(session: Session, changed: Session): SessionUpdate {
  const { bedtimeAt } = changed;
  if (bedtimeAt === session.bedtimeAt) {
    return createEmptyUpdate(deriveState(changed));
  }
  return recordChange(changed, "timeChange", {
    target: "bedtime",
    ...(bedtimeAt !== null && { bedtimeAt }),
  });
}
