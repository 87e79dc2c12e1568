import { millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { useNow } from "../../../atoms/useNow";
import { Notice } from "../../../components/Notice";
import { formatTimeZone, isSameLocalTime } from "../../../core/overview/formatTime";
import { useTimeFormatter } from "../hooks/useTimeFormatter";

type Props = { timeZone: string };

/** Names `timeZone` and its current time. Renders nothing when the device has the same time. */
export function TimeZoneNotice({ timeZone }: Props) {
  const { t } = useTranslation("dashboard");
  const { clock } = useServices().dependencies;
  const { formatTime } = useTimeFormatter(timeZone);
  const nowMs = useNow(millisecondsInMinute);

  return (
    !isSameLocalTime(timeZone, clock.getTimeZone(), nowMs) && (
      <Notice
        icon="earth"
        message={t("timeZone.label", { zone: formatTimeZone(timeZone), time: formatTime(nowMs) })}
      />
    )
  );
}
