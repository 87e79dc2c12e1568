import { endBreakPause } from "../advance";
import { getNightEnd } from "../calendar";
import type { Command, Session } from "../types";
import { chainUpdate, createEmptyUpdate, recordChange } from "../update";
import { type CommandOutcome, isFailure } from "./outcome";
import { applyResume } from "./resume";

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
