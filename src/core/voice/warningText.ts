import { i18n } from "../i18n";
import type { Warning } from "../session";

export type WarningText = { title: string; body: string };

/** The same words appear in the app's banner, over other apps and in the robot's speech. */
export function getWarningText({
  countdownTarget,
  remainingMinutes,
}: Pick<Warning, "countdownTarget" | "remainingMinutes">): WarningText {
  return {
    title: i18n.t(`warnings:${countdownTarget}.title`, { count: remainingMinutes }),
    body: i18n.t(`warnings:${countdownTarget}.body`, { count: remainingMinutes }),
  };
}
