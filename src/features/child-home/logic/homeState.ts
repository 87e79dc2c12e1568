import type { TFunction } from "i18next";

import { getCountdown, type LockKind, type Session } from "../../../core/session";

/** What the current play time leads to. */
export function getNextStop(session: Session): LockKind {
  return getCountdown(session, session.updatedAt)?.target === "break" ? "break" : "bedtime";
}

/** Returns undefined when the robot has nothing to add to the warning banner. */
export function getHomeMessage(
  session: Session,
  wording: { name: string; context: "quiet" | undefined },
  t: TFunction<"child">,
): string | undefined {
  const requestStatus = session.timeRequest?.status;
  const isWarning = session.state !== "playing";
  const isApprovalOutdated = requestStatus === "approved" && session.state === "finalWarning";

  if (requestStatus && !isApprovalOutdated) {
    return t(`timeRequest.${requestStatus}`);
  }
  if (isWarning) {
    return undefined;
  }
  if (session.areBreaksPaused) {
    const key = session.bedtimeAt === null ? "breaksPaused" : "breaksPausedUntilBedtime";
    return t(`home.${key}`, { name: wording.name });
  }
  return t(`home.greeting.${getNextStop(session)}`, wording);
}
