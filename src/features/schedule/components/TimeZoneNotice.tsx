import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { Notice } from "../../../components/Notice";

type Props = { timeZone: string };

/** Renders nothing when `timeZone` is the device's. */
export function TimeZoneNotice({ timeZone }: Props) {
  const { t } = useTranslation("schedule");
  const { clock } = useServices().dependencies;
  const city = timeZone.replace(/^.*\//, "").replaceAll("_", " ");

  if (timeZone === clock.getTimeZone()) {
    return null;
  }
  return <Notice icon="earth" message={t("bedtime.timeZone", { city })} />;
}
