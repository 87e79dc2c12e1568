import { useTranslation } from "react-i18next";

import type { ConnectionCheck } from "../../../core/overview/types";
import { useTimeFormatter } from "../../child-overview";

export function useConnectionText(check: ConnectionCheck | null, timeZone: string): string | null {
  const { t } = useTranslation("remote");
  const { formatPastTime } = useTimeFormatter(timeZone);

  return check && t(`connection.${check.result}`, { time: formatPastTime(check.startedAtMs) });
}
