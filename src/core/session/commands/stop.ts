import { moveBedtime } from "../bedtime";
import { moveBreak } from "../interval";
import { applyMinimumNotice } from "../notice";
import { deriveState, isSessionLocked } from "../state";
import type { Command, Session } from "../types";
import { createEmptyUpdate, recordBedtimeChange } from "../update";
import type { CommandOutcome } from "./outcome";

function isCreatedBeforeResume({ lastResumeCreatedAt }: Session, command: Command): boolean {
  return lastResumeCreatedAt !== null && command.createdAt < lastResumeCreatedAt;
}

export function applyStartBreak(session: Session, command: Command): CommandOutcome {
  if (isSessionLocked(session)) {
    return createEmptyUpdate(session);
  }
  if (session.areBreaksPaused) {
    return "breaksPaused";
  }
  if (isCreatedBeforeResume(session, command)) {
    return "createdBeforeResume";
  }
  const { interval, updatedAt } = session;
  const currentAt = interval.isBreakSkipped ? null : interval.endsAt;
  const changed = moveBreak(session, applyMinimumNotice(updatedAt, currentAt, updatedAt));
  return changed.interval.isBreakSkipped
    ? "tooCloseToBedtime"
    : createEmptyUpdate(deriveState(changed));
}

export function applySetBedtime(session: Session, command: Command): CommandOutcome {
  const { bedtimeAt } = command.payload;
  if (bedtimeAt !== null && !Number.isSafeInteger(bedtimeAt)) {
    return "invalidPayload";
  }
  if (session.state === "bedtime") {
    return bedtimeAt === null ? createEmptyUpdate(session) : "alreadyBedtime";
  }
  if (bedtimeAt === null && isCreatedBeforeResume(session, command)) {
    return "createdBeforeResume";
  }
  return recordBedtimeChange(session, moveBedtime(session, bedtimeAt ?? session.updatedAt));
}
