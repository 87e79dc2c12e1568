import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { Card } from "../../../components/Card";
import { MutedText } from "../../../components/ColoredText";
import type { IconName } from "../../../components/Icon";
import { IconBadge } from "../../../components/IconBadge";
import { IconButton } from "../../../components/IconButton";
import { Fill, Row } from "../../../components/Stack";
import { formatClockTime, formatHoursAndMinutes } from "../../../core/overview/formatTime";
import { LearningTopicList } from "../../learning";
import type { DaySummary } from "../logic/weekSummary";
import { formatDate, type WeekTextOptions } from "../logic/weekText";
import { METRIC_STYLES, type MetricName } from "./metrics";

type Props = {
  days: DaySummary[];
  day: DaySummary;
  onSelectDay: (day: DaySummary) => void;
  textOptions: WeekTextOptions;
};

export function DayDetails({ days, day, onSelectDay, textOptions }: Props) {
  const { t } = useTranslation("week");
  const { timeZone, uses24HourClock, playContext } = textOptions;
  const bedtimeText =
    day.bedtimeAtMs === null
      ? t(day.isNightOver ? "noBedtime" : "noBedtimeYet")
      : formatClockTime(day.bedtimeAtMs, timeZone, uses24HourClock);

  function renderMetric(metric: MetricName, label: string, value: string | number) {
    return (
      <Row accessible role="group" aria-label={t("share.total", { label, value })}>
        <IconBadge {...METRIC_STYLES[metric]} size={36} />
        <Fill>
          <Text variant="titleSmall">{label}</Text>
        </Fill>
        <MutedText variant="titleSmall">{value}</MutedText>
      </Row>
    );
  }

  function renderDayButton(icon: IconName, label: string, dayOffset: number) {
    const adjacentDay = days[days.indexOf(day) + dayOffset];
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={!adjacentDay}
        onPress={() => onSelectDay(adjacentDay!)}
      />
    );
  }

  return (
    <Card
      title={formatDate(day.startMs, timeZone, "full")}
      action={
        <Row $gap="xs">
          {renderDayButton("chevron-left", t("earlierDay"), -1)}
          {renderDayButton("chevron-right", t("laterDay"), 1)}
        </Row>
      }
    >
      {renderMetric(
        "playTime",
        t("playTime", { context: playContext }),
        formatHoursAndMinutes(day.playMs),
      )}
      {renderMetric("breaks", t("breaks"), day.breakCount)}
      {renderMetric("bedtime", t("bedtime"), bedtimeText)}
      {renderMetric("topics", t("topics"), day.topicCount)}
      {day.topicCount > 0 && (
        <LearningTopicList key={day.startMs} learningEvents={day.learningEvents} />
      )}
    </Card>
  );
}
