import { millisecondsInMinute } from "date-fns/constants";
import { useFormikContext } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useNow } from "../../../atoms/useNow";
import { Card } from "../../../components/Card";
import { MutedText } from "../../../components/ColoredText";
import { Notice } from "../../../components/Notice";
import type { ChildSchedule } from "../../../core/api/types";
import {
  createSession,
  doesBedtimeChangeStartTomorrow,
  type Weekday,
  WEEKDAYS,
} from "../../../core/session";
import { TimeZoneNotice } from "../../child-overview";
import { getUsualBedtime } from "../logic/bedtimes";
import { BedtimeDialog } from "./BedtimeDialog";
import { BedtimeStrip } from "./BedtimeStrip";

type Props = {
  /** The schedule in force. With it, the card says when a change applies. */
  savedSchedule?: ChildSchedule;
};

const SUGGESTED_BEDTIME = "20:00";

export function BedtimeCard({ savedSchedule }: Props) {
  const { t } = useTranslation("schedule");
  const nowMs = useNow(millisecondsInMinute);
  const { values, setFieldValue } = useFormikContext<ChildSchedule>();
  const [editedWeekday, setEditedWeekday] = useState<Weekday | null>(null);
  const { bedtimes } = values;
  const isChanged =
    savedSchedule !== undefined &&
    WEEKDAYS.some((weekday) => bedtimes[weekday] !== savedSchedule.bedtimes[weekday]);
  const startsTomorrow =
    isChanged && doesBedtimeChangeStartTomorrow(createSession(savedSchedule, nowMs), values, nowMs);

  function setBedtime(weekdays: Weekday[], bedtime: string | null) {
    const changedBedtimes = Object.fromEntries(weekdays.map((weekday) => [weekday, bedtime]));
    setFieldValue("bedtimes", { ...bedtimes, ...changedBedtimes });
    setEditedWeekday(null);
  }

  return (
    <Card title={t("bedtime.title")}>
      <BedtimeStrip bedtimes={bedtimes} onSelectWeekday={setEditedWeekday} />
      {isChanged ? (
        <Notice
          icon="clock-outline"
          tone={startsTomorrow ? "warning" : "neutral"}
          message={t(startsTomorrow ? "bedtime.startsTomorrow" : "bedtime.appliesAtOnce")}
        />
      ) : (
        <MutedText variant="bodyMedium">{t("bedtime.hint")}</MutedText>
      )}
      <TimeZoneNotice timeZone={values.timeZone} />
      {editedWeekday && (
        <BedtimeDialog
          weekday={editedWeekday}
          bedtime={bedtimes[editedWeekday]}
          suggestedTime={getUsualBedtime(bedtimes) ?? SUGGESTED_BEDTIME}
          timeZone={values.timeZone}
          onConfirm={setBedtime}
          onCancel={() => setEditedWeekday(null)}
        />
      )}
    </Card>
  );
}
