import { millisecondsInMinute } from "date-fns/constants";
import type { TFunction } from "i18next";

import type { IconName } from "../../../components/Icon";
import type { ToneName } from "../../../components/toneTypes";
import { formatHoursAndMinutes } from "../../../core/overview/formatTime";
import type { ActivityDetails, ActivityEntry, ActivityKind } from "../../../core/session";

type Translate = TFunction<"dashboard">;
type FormatTime = (atMs: number) => string;

export const ENTRY_APPEARANCES: Record<ActivityKind, { icon: IconName; tone: ToneName }> = {
  warning: { icon: "bell-ring-outline", tone: "warning" },
  breakStart: { icon: "leaf", tone: "break" },
  breakEnd: { icon: "hand-wave-outline", tone: "break" },
  bedtime: { icon: "weather-night", tone: "bedtime" },
  resume: { icon: "play", tone: "play" },
  timeChange: { icon: "timer-edit-outline", tone: "play" },
  screenOff: { icon: "sleep", tone: "neutral" },
  screenOn: { icon: "tablet", tone: "neutral" },
  clockChange: { icon: "clock-alert-outline", tone: "error" },
  serviceGap: { icon: "battery-alert-variant-outline", tone: "error" },
  timeRequest: { icon: "hand-back-right-outline", tone: "warning" },
  breaksPaused: { icon: "airplane", tone: "warning" },
  breaksRestored: { icon: "restore", tone: "break" },
};

function getTimeChangeTitle(
  t: Translate,
  details: ActivityDetails,
  formatTime: FormatTime,
): string {
  const { target = "play", minutes = 0, bedtimeAt } = details;
  if (target !== "bedtime") {
    const direction = minutes > 0 ? "added" : "removed";
    return t(`entries.timeChange.${target}.${direction}`, { count: Math.abs(minutes) });
  }
  return bedtimeAt
    ? t("entries.timeChange.bedtimeMoved", { time: formatTime(bedtimeAt) })
    : t("entries.timeChange.bedtimeRemoved");
}

export function getEntryTitle(
  t: Translate,
  { kind, details }: ActivityEntry,
  formatTime: FormatTime,
): string {
  const { minutes = 0, warningKind = "headsUp", requestStatus = "pending" } = details;
  const duration = formatHoursAndMinutes(Math.abs(minutes) * millisecondsInMinute);
  switch (kind) {
    case "warning":
      return t(`entries.warning.${warningKind}`, { minutes });
    case "timeChange":
      return getTimeChangeTitle(t, details, formatTime);
    case "timeRequest":
      return t(`entries.timeRequest.${requestStatus}`);
    case "clockChange":
      return t(minutes > 0 ? "entries.clockForward" : "entries.clockBack", { duration });
    case "serviceGap":
      return t("entries.serviceGap", { duration });
    default:
      return t(`entries.${kind}`);
  }
}
