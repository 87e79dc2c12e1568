import { useTranslation } from "react-i18next";

import type { ChildOverview, ConnectionCheck } from "../../../core/overview/types";
import { useTimeFormatter } from "../../child-overview";

export function useConnectionText(
  check: ConnectionCheck | null,
  { schedule, contact }: ChildOverview,
): string | null {
  const { t } = useTranslation("remote");
  const { formatPastTime } = useTimeFormatter(schedule.timeZone);
  if (!check) {
    return null;
  }
  const isOutdated = check.result === "connected" && contact !== "online";
  return t(`connection.${isOutdated ? "wasConnected" : check.result}`, {
    time: formatPastTime(check.startedAtMs),
  });
}
