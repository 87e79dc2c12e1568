import type { TFunction } from "i18next";

import { type ChildStatus, getTonightBedtime } from "../../../core/overview/childStatus";

type Translate = TFunction<"dashboard">;
type FormatTime = (atMs: number) => string;

function describeNextStep(t: Translate, status: ChildStatus, formatTime: FormatTime) {
  const { phase, countdown, session } = status;
  if (phase === "waiting" || phase === "bedtime") {
    return t(`details.${phase}`);
  }
  if (session.areBreaksPaused) {
    return t("details.breaksPaused");
  }
  if (phase === "asleep") {
    return t("details.asleep");
  }
  if (countdown === null || countdown.target === "bedtime") {
    return null;
  }
  const time = formatTime(session.updatedAt + countdown.remainingMs);
  return t(`details.${countdown.target}At`, { time });
}

/** The lines under the status card's headline. */
export function listStatusDetails(
  t: Translate,
  status: ChildStatus,
  formatTime: FormatTime,
): string[] {
  const bedtimeAt = getTonightBedtime(status.session);
  return [
    describeNextStep(t, status, formatTime),
    bedtimeAt === null ? null : t("details.bedtimeAt", { time: formatTime(bedtimeAt) }),
  ].filter((line) => line !== null);
}
