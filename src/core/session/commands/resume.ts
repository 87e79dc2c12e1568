import { planBedtime } from "../bedtime";
import { startInterval } from "../interval";
import type { Command, Session } from "../types";
import { createEmptyUpdate, recordChange } from "../update";
import type { CommandOutcome } from "./outcome";

export function applyResume(session: Session, { createdAt }: Command): CommandOutcome {
  if (session.lock === null) {
    return createEmptyUpdate(session);
  }
  if (createdAt < session.lock.startedAt) {
    return "createdBeforeLock";
  }
  const bedtimeAt = planBedtime(session.schedule, session.bedtimeAt, session.updatedAt);
  const unlocked = { ...session, lock: null, bedtimeAt, lastResumeCreatedAt: createdAt };
  return recordChange(startInterval(unlocked), "resume");
}
