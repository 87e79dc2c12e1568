import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { Notice } from "../../../components/Notice";
import { formatTimeZone } from "../../../core/overview/formatTime";

type Props = { timeZone: string };

/** Renders nothing when `timeZone` is the device's. */
export function TimeZoneNotice({ timeZone }: Props) {
  const { t } = useTranslation("schedule");
  const { clock } = useServices().dependencies;

  if (timeZone === clock.getTimeZone()) {
    return null;
  }
  return (
    <Notice icon="earth" message={t("bedtime.timeZone", { city: formatTimeZone(timeZone) })} />
  );
}
