import { endBreakPause } from "../advance";
import { planBedtime } from "../bedtime";
import { getNightEnd } from "../calendar";
import { startInterval } from "../interval";
import type { Command, Session } from "../types";
import { chainUpdate, createEmptyUpdate, recordChange } from "../update";
import { type CommandOutcome, isFailure } from "./outcome";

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

export function applyPauseBreaks(session: Session, command: Command): CommandOutcome {
  if (session.state === "bedtime") {
    return "alreadyBedtime";
  }
  if (session.areBreaksPaused) {
    return createEmptyUpdate(session);
  }
  const resumed = applyResume(session, command);
  if (isFailure(resumed)) {
    return resumed;
  }
  const breaksPausedUntil = getNightEnd(session.updatedAt, session.schedule.timeZone);
  return chainUpdate(resumed, (unlocked) =>
    recordChange({ ...unlocked, breaksPausedUntil }, "breaksPaused"),
  );
}

export function applyRestoreBreaks(session: Session): CommandOutcome {
  return session.areBreaksPaused ? endBreakPause(session) : createEmptyUpdate(session);
}
