import { millisecondsInHour } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import styled, { useTheme } from "styled-components/native";

import { Card } from "../../../components/Card";
import { ColoredText, MutedText } from "../../../components/ColoredText";
import { useIsTextLarge } from "../../../components/hooks/useIsTextLarge";
import { Icon } from "../../../components/Icon";
import { PressableSurface } from "../../../components/PressableSurface";
import { Fill } from "../../../components/Stack";
import { formatClockTime, formatHoursAndMinutes } from "../../../core/overview/formatTime";
import type { DaySummary } from "../logic/weekSummary";
import { describeDay, formatDate, type WeekTextOptions } from "../logic/weekText";
import { METRIC_STYLES } from "./metrics";

type Props = {
  days: DaySummary[];
  selectedDay: DaySummary;
  onSelectDay: (day: DaySummary) => void;
  textOptions: WeekTextOptions;
};

const WEEKDAY_WIDTH = 40;
const METRIC_COLUMNS = [
  { metric: "breaks", width: 32 },
  { metric: "bedtime", width: 68 },
  { metric: "topics", width: 24 },
] as const;

const Header = styled.View`
  flex-direction: row;
  justify-content: flex-end;
  padding-bottom: ${({ theme }) => theme.spacing.xs}px;
`;

const DayRow = styled(PressableSurface)<{ $isSelected: boolean }>`
  min-height: ${({ theme }) => theme.touchTarget.parent}px;
  margin: 0 -8px;
  padding: 4px 8px;
  flex-direction: row;
  align-items: center;
  border-radius: ${({ theme }) => theme.shape.small}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.surfaceVariant : "transparent"};
`;

const Cell = styled.View<{ $width: number }>`
  width: ${({ $width }) => $width}px;
`;

const MetricCell = styled(Cell)`
  align-items: center;
`;

const Bar = styled.View<{ $fraction: number; $isSelected: boolean }>`
  width: ${({ $fraction }) => ($fraction * 100).toFixed(1)}%;
  min-width: 12px;
  height: 12px;
  border-radius: 6px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.tones.play.fill : theme.tones.bedtime.fill};
`;

/** Each day is a row, because seven columns on a phone are narrower than a touch target. */
export function WeekChart({ days, selectedDay, onSelectDay, textOptions }: Props) {
  const { t } = useTranslation("week");
  const { colors, tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  // Large text leaves room for the bars only. The day's details have the other metrics.
  const columns = useIsTextLarge() ? [] : METRIC_COLUMNS;
  const { timeZone, uses24HourClock, playContext } = textOptions;
  const fullBarMs = Math.max(millisecondsInHour, ...days.map(({ playMs }) => playMs));

  function renderDay(day: DaySummary) {
    const { startMs, playMs, breakCount, bedtimeAtMs, topicCount } = day;
    const isSelected = day === selectedDay;
    const values = {
      breaks: breakCount,
      bedtime: bedtimeAtMs && formatClockTime(bedtimeAtMs, timeZone, uses24HourClock),
      topics: topicCount,
    };

    return (
      <DayRow
        key={startMs}
        role="radio"
        aria-label={describeDay(day, textOptions)}
        aria-checked={isSelected}
        onPress={() => onSelectDay(day)}
        $isSelected={isSelected}
      >
        <Cell $width={WEEKDAY_WIDTH * fontScale}>
          <ColoredText variant="labelMedium" $color={colors.onSurface}>
            {formatDate(startMs, timeZone, "weekday")}
          </ColoredText>
        </Cell>
        <Fill>
          <MutedText variant="labelMedium">
            {playMs > 0 ? formatHoursAndMinutes(playMs) : t("chart.noValue")}
          </MutedText>
          {playMs > 0 && (
            <Bar testID="play-bar" $fraction={playMs / fullBarMs} $isSelected={isSelected} />
          )}
        </Fill>
        {columns.map(({ metric, width }) => (
          <MetricCell key={metric} $width={width * fontScale}>
            <ColoredText
              variant="labelMedium"
              $color={
                values[metric] ? tones[METRIC_STYLES[metric].tone].color : colors.onSurfaceVariant
              }
            >
              {values[metric] || t("chart.noValue")}
            </ColoredText>
          </MetricCell>
        ))}
      </DayRow>
    );
  }

  return (
    <Card title={t("chart.label")}>
      <View role="radiogroup" aria-label={t("chart.label")}>
        <Header aria-hidden>
          {columns.map(({ metric, width }) => (
            <MetricCell key={metric} $width={width * fontScale}>
              <Icon
                name={METRIC_STYLES[metric].icon}
                size={18}
                color={tones[METRIC_STYLES[metric].tone].color}
              />
            </MetricCell>
          ))}
        </Header>
        {days.map(renderDay)}
      </View>
      <MutedText variant="bodySmall">{t("chart.hint", { context: playContext })}</MutedText>
    </Card>
  );
}
