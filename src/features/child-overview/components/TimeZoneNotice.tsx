import { millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { useNow } from "../../../atoms/useNow";
import { Notice } from "../../../components/Notice";
import { formatTimeZone, formatWeekday, isSameLocalTime } from "../../../core/overview/formatTime";
import { useTimeFormatter } from "../hooks/useTimeFormatter";

type Props = { timeZone: string };

/**
 * Names `timeZone` and its current time, with the weekday if the device's differs. Renders nothing
 * when the device has the same time.
 */
export function TimeZoneNotice({ timeZone }: Props) {
  const { t } = useTranslation("dashboard");
  const { clock } = useServices().dependencies;
  const { formatTime } = useTimeFormatter(timeZone);
  const nowMs = useNow(millisecondsInMinute);
  if (isSameLocalTime(timeZone, clock.getTimeZone(), nowMs)) {
    return null;
  }
  const weekday = formatWeekday(nowMs, timeZone);
  const isSameDay = weekday === formatWeekday(nowMs, clock.getTimeZone());
  const message = t(isSameDay ? "timeZone.label" : "timeZone.labelWithWeekday", {
    zone: formatTimeZone(timeZone),
    time: formatTime(nowMs),
    weekday,
  });

  return <Notice icon="earth" message={message} />;
}
