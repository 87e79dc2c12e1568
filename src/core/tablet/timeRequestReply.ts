import { millisecondsInMinute } from "date-fns/constants";

import { i18n } from "../i18n";
import type { PlanWarning } from "../platform/screenTime";
import { getCountdown, getRequestExpiry, isSessionLocked } from "../session";
import { getWarningText } from "../voice/warningText";
import type { SessionRecord } from "./sessionRecord";

/**
 * The banner for a declined or unanswered request, for a child who is in another app. A pending
 * request gets it in advance, since JavaScript may not be running when the request times out.
 */
export function buildTimeRequestReply(record: SessionRecord): PlanWarning | null {
  const { session } = record;
  const request = session.timeRequest;
  if (!request || request.status === "approved" || isSessionLocked(session)) {
    return null;
  }
  const status = request.status === "declined" ? "declined" : "unanswered";
  const at = status === "declined" ? record.requestDeclinedAt : getRequestExpiry(request);
  if (at === undefined || at >= (session.stateEndsAt ?? Infinity)) {
    return null;
  }
  const countdown = getCountdown(session, at);
  if (!countdown) {
    return null;
  }
  const remainingMinutes = Math.ceil(countdown.remainingMs / millisecondsInMinute);
  // The title gives the remaining time, because this banner can replace a warning due with it.
  const { title } = getWarningText({
    countdownTarget: countdown.target,
    remainingMinutes,
    isBeforeWarningPeriod: false,
  });
  const body = i18n.t(`child:timeRequest.${status}`).replace("\n", " ");
  return { type: "warning", id: `reply-${request.id}`, at, remainingMinutes, title, body };
}
