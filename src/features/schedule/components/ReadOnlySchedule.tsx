import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { MutedText } from "../../../components/ColoredText";
import { Notice } from "../../../components/Notice";
import type { ChildSchedule } from "../../../core/api/types";
import { TimeZoneNotice } from "../../child-overview";
import { BedtimeStrip } from "./BedtimeStrip";
import { RhythmBar } from "./RhythmBar";

type Props = { schedule: ChildSchedule; nickname: string };

/** What a co-parent sees while the household has no active membership. */
export function ReadOnlySchedule({ schedule, nickname }: Props) {
  const { t } = useTranslation("schedule");

  return (
    <>
      <Notice
        tone="warning"
        icon="lock-outline"
        title={t("status.lockedTitle")}
        message={t("status.locked", { name: nickname })}
      />
      <Card title={t("rhythm.title")}>
        <RhythmBar rhythm={schedule} />
        <MutedText variant="bodySmall">
          {t("rhythm.breakLength", { minutes: schedule.breakMinutes })}
        </MutedText>
      </Card>
      <Card title={t("bedtime.title")}>
        <BedtimeStrip bedtimes={schedule.bedtimes} />
        <TimeZoneNotice timeZone={schedule.timeZone} />
      </Card>
    </>
  );
}
