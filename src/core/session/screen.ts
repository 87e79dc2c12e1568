import { IDLE_RESET_MS } from "./constants";
import { startInterval } from "./interval";
import { isSessionLocked } from "./state";
import type { Session } from "./types";
import { recordChange, type SessionUpdate } from "./update";

export function turnScreenOff(session: Session): SessionUpdate {
  return recordChange({ ...session, isScreenOn: false, idleSince: session.updatedAt }, "screenOff");
}

export function turnScreenOn(session: Session): SessionUpdate {
  const { idleSince, updatedAt } = session;
  const isIdleLongEnough = idleSince !== null && updatedAt - idleSince >= IDLE_RESET_MS;
  const changed = isIdleLongEnough && !isSessionLocked(session) ? startInterval(session) : session;
  return recordChange({ ...changed, isScreenOn: true, idleSince: null }, "screenOn");
}
