import { millisecondsInMinute } from "date-fns/constants";

import { TIME_STEP_MINUTES } from "../constants";
import { moveBreak } from "../interval";
import { applyMinimumNotice } from "../notice";
import { getVisibleDeadline, isSessionLocked } from "../state";
import type { ActivityDetails, Command, CommandPayload, Session } from "../types";
import { createEmptyUpdate, recordChange, type SessionUpdate } from "../update";
import type { CommandOutcome } from "./outcome";

/** Moves `currentAt` by `minutes`, as far as the minimum notice allows, and logs the actual size. */
function moveDeadline(
  session: Session,
  currentAt: number,
  minutes: number,
  applyInstant: (at: number) => { changed: Session; details: ActivityDetails },
): SessionUpdate {
  const at = applyMinimumNotice(
    currentAt + minutes * millisecondsInMinute,
    currentAt,
    session.updatedAt,
  );
  if (at === currentAt) {
    return createEmptyUpdate(session);
  }
  const { changed, details } = applyInstant(at);
  const shiftedMinutes =
    Math.sign(minutes) * Math.ceil(Math.abs(at - currentAt) / millisecondsInMinute);
  return recordChange(changed, "timeChange", { ...details, minutes: shiftedMinutes });
}

function adjustBreakTime(session: Session, minutes: number): CommandOutcome {
  const { lock } = session;
  if (lock?.kind !== "break" || session.state !== "onBreak") {
    return "notOnBreak";
  }
  return moveDeadline(session, lock.endsAt, minutes, (endsAt) => ({
    changed: { ...session, lock: { ...lock, endsAt } },
    details: { target: "break" },
  }));
}

function creditNextInterval(session: Session, minutes: number): SessionUpdate {
  const changed = { ...session, adjustMinutes: session.adjustMinutes + minutes };
  return recordChange(changed, "timeChange", { target: "play", minutes });
}

export function adjustPlayTime(session: Session, minutes: number): CommandOutcome {
  if (isSessionLocked(session)) {
    return minutes > 0 ? creditNextInterval(session, minutes) : "notPlaying";
  }
  const deadline = getVisibleDeadline(session);
  if (deadline === null) {
    return "breaksPaused";
  }
  return moveDeadline(session, deadline.at, minutes, (at) =>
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
