import { TIME_STEP_MINUTES } from "../constants";
import { getPendingRequest, recordRequest } from "../timeRequest";
import type { Command, Session } from "../types";
import { chainUpdate } from "../update";
import { adjustPlayTime } from "./adjustTime";
import { type CommandOutcome, isFailure } from "./outcome";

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
