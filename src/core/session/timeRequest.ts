import { TIME_REQUEST_TIMEOUT_MS } from "./constants";
import { getVisibleDeadline, isSessionLocked } from "./state";
import type { Session, TimeRequest } from "./types";
import { createEmptyUpdate, recordChange, type SessionUpdate } from "./update";

export function canRequestTime(session: Session): boolean {
  return (
    session.schedule.timeRequestsOn === true &&
    session.timeRequest === null &&
    !isSessionLocked(session) &&
    getVisibleDeadline(session) !== null
  );
}

export function getPendingRequest({ timeRequest }: Session): TimeRequest | null {
  return timeRequest?.status === "pending" ? timeRequest : null;
}

export function getRequestExpiry(request: TimeRequest): number {
  return request.requestedAt + TIME_REQUEST_TIMEOUT_MS;
}

export function recordRequest(session: Session, timeRequest: TimeRequest): SessionUpdate {
  return recordChange({ ...session, timeRequest }, "timeRequest", {
    requestStatus: timeRequest.status,
  });
}

export function requestTime(session: Session, requestId: string): SessionUpdate {
  return canRequestTime(session)
    ? recordRequest(session, { id: requestId, requestedAt: session.updatedAt, status: "pending" })
    : createEmptyUpdate(session);
}

/** Marks a pending request as unanswered once it has timed out or the stop has arrived. */
export function expireRequest(session: Session): SessionUpdate {
  const request = getPendingRequest(session);
  return request && (isSessionLocked(session) || getRequestExpiry(request) <= session.updatedAt)
    ? recordRequest(session, { ...request, status: "unanswered" })
    : createEmptyUpdate(session);
}
