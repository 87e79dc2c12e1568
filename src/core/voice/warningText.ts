import { minutesInHour } from "date-fns/constants";

import { i18n } from "../i18n";
import type { Warning } from "../session";

export type WarningText = { title: string; body: string };

/** A longer time is given in hours, which a child can picture. */
const MAX_MINUTES_IN_TITLE = 2 * minutesInHour;

/** The same words appear in the app's banner, over other apps and in the robot's speech. */
export function getWarningText({
  countdownTarget,
  remainingMinutes,
  isBeforeWarningPeriod,
}: Omit<Warning, "id" | "at">): WarningText {
  const remainingTime =
    remainingMinutes > MAX_MINUTES_IN_TITLE
      ? i18n.t("warnings:hours", { count: Math.round(remainingMinutes / minutesInHour) })
      : i18n.t("warnings:minutes", { count: remainingMinutes });
  return {
    title: i18n.t(`warnings:${countdownTarget}.title`, { remainingTime }),
    body: isBeforeWarningPeriod
      ? i18n.t("warnings:playBody")
      : i18n.t(`warnings:${countdownTarget}.body`, { count: remainingMinutes }),
  };
}
