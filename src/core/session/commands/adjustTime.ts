import { MINUTE_MS, TIME_STEP_MINUTES } from "../constants";
import { moveBreak } from "../interval";
import { applyMinimumNotice } from "../notice";
import { getVisibleDeadline, isSessionLocked } from "../state";
import { getPendingRequest, recordRequest } from "../timeRequest";
import type { ActivityDetails, Command, CommandPayload, Session } from "../types";
import { chainUpdate, createEmptyUpdate, recordChange, type SessionUpdate } from "../update";
import { type CommandOutcome, isFailure } from "./outcome";

/** Moves `currentAt` by `minutes`, as far as the minimum notice allows, and logs the actual size. */
function shiftInstant(
  session: Session,
  currentAt: number,
  minutes: number,
  applyInstant: (at: number) => { changed: Session; details: ActivityDetails },
): SessionUpdate {
  const at = applyMinimumNotice(currentAt + minutes * MINUTE_MS, currentAt, session.updatedAt);
  if (at === currentAt) {
    return createEmptyUpdate(session);
  }
  const { changed, details } = applyInstant(at);
  const shiftedMinutes = Math.sign(minutes) * Math.ceil(Math.abs(at - currentAt) / MINUTE_MS);
  return recordChange(changed, "timeChange", { ...details, minutes: shiftedMinutes });
}

function adjustBreakTime(session: Session, minutes: number): CommandOutcome {
  const { lock } = session;
  if (lock?.kind !== "break" || session.state !== "onBreak") {
    return "notOnBreak";
  }
  return shiftInstant(session, lock.endsAt, minutes, (endsAt) => ({
    changed: { ...session, lock: { ...lock, endsAt } },
    details: { target: "break" },
  }));
}

function creditNextInterval(session: Session, minutes: number): SessionUpdate {
  const changed = { ...session, adjustMinutes: session.adjustMinutes + minutes };
  return recordChange(changed, "timeChange", { target: "play", minutes });
}

function adjustPlayTime(session: Session, minutes: number): CommandOutcome {
  if (isSessionLocked(session)) {
    return minutes > 0 ? creditNextInterval(session, minutes) : "notPlaying";
  }
  const deadline = getVisibleDeadline(session);
  if (deadline === null) {
    return "breaksPaused";
  }
  return shiftInstant(session, deadline.at, minutes, (at) =>
    deadline.target === "bedtime"
      ? { changed: { ...session, bedtimeAt: at }, details: { target: "bedtime", bedtimeAt: at } }
      : { changed: moveBreak(session, at), details: { target: "play" } },
  );
}

function adjustTime(session: Session, { target }: CommandPayload, minutes: number): CommandOutcome {
  if (target !== "play" && target !== "break") {
    return "invalidPayload";
  }
  if (session.state === "bedtime") {
    return "alreadyBedtime";
  }
  return target === "play" ? adjustPlayTime(session, minutes) : adjustBreakTime(session, minutes);
}

export function applyAddTime(session: Session, { payload }: Command): CommandOutcome {
  return adjustTime(session, payload, TIME_STEP_MINUTES);
}

export function applyRemoveTime(session: Session, { payload }: Command): CommandOutcome {
  return adjustTime(session, payload, -TIME_STEP_MINUTES);
}

export function applyTimeRequestAnswer(session: Session, { payload }: Command): CommandOutcome {
  const { requestId, isApproved } = payload;
  if (typeof requestId !== "string" || typeof isApproved !== "boolean") {
    return "invalidPayload";
  }
  const request = getPendingRequest(session);
  if (request?.id !== requestId) {
    return "requestClosed";
  }
  if (!isApproved) {
    return recordRequest(session, { ...request, status: "declined" });
  }
  const approved = recordRequest(session, { ...request, status: "approved" });
  const extended = adjustPlayTime(approved.session, TIME_STEP_MINUTES);
  return isFailure(extended) ? extended : chainUpdate(approved, () => extended);
}
