import { useState } from "react";
import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { Card } from "../../../components/Card";
import { ColoredText, MutedText } from "../../../components/ColoredText";
import { Icon } from "../../../components/Icon";
import { PressableSurface } from "../../../components/PressableSurface";
import { formatClockTime } from "../../../core/overview/formatTime";
import type { DaySummary } from "../logic/weekSummary";
import { describeDay, formatDate, type WeekTextOptions } from "../logic/weekText";
import { METRIC_STYLES } from "./metrics";
import { PlayBars } from "./PlayBars";

type Props = {
  days: DaySummary[];
  selectedDay: DaySummary;
  onSelectDay: (day: DaySummary) => void;
  textOptions: WeekTextOptions;
};

const AXIS_WIDTH = 26;
const PLOT_HEIGHT = 160;
const ROW_HEIGHT = 28;
const ROW_METRICS = ["breaks", "bedtime", "topics"] as const;
/** Seven columns leave no room for larger text. The day's details scale without limit. */
const MAX_FONT_SCALE = 1.1;

const Chart = styled.View`
  flex-direction: row;
  margin: 0 -8px 0 -4px;
`;

const Plot = styled.View`
  position: absolute;
  pointer-events: none;
`;

const Axis = styled.View`
  width: ${AXIS_WIDTH}px;
  padding-top: ${PLOT_HEIGHT + ROW_HEIGHT}px;
`;

const DayColumn = styled(PressableSurface)<{ $isSelected: boolean }>`
  flex: 1;
  padding: ${PLOT_HEIGHT}px 0 4px;
  border-radius: ${({ theme }) => theme.shape.small}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.surfaceVariant : "transparent"};
`;

const Cell = styled.View`
  height: ${ROW_HEIGHT}px;
  align-items: center;
  justify-content: center;
`;

/** Each column is a button whose label is the text equivalent of its day. */
export function WeekChart({ days, selectedDay, onSelectDay, textOptions }: Props) {
  const { t } = useTranslation("week");
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const { timeZone, uses24HourClock } = textOptions;

  function getRowValues({ breakCount, bedtimeAtMs, topicCount }: DaySummary) {
    const bedtime = bedtimeAtMs && formatClockTime(bedtimeAtMs, timeZone, uses24HourClock);
    return { breaks: breakCount, bedtime: bedtime && bedtime.split(" ")[0], topics: topicCount };
  }

  function renderCell(key: string, text: string | number, color: string) {
    return (
      <Cell key={key}>
        <ColoredText variant="labelSmall" maxFontSizeMultiplier={MAX_FONT_SCALE} $color={color}>
          {text}
        </ColoredText>
      </Cell>
    );
  }

  return (
    <Card title={t("chart.label")}>
      <Chart testID="week-chart" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Axis aria-hidden>
          {ROW_METRICS.map((metric) => (
            <Cell key={metric}>
              <Icon
                name={METRIC_STYLES[metric].icon}
                size={18}
                color={tones[METRIC_STYLES[metric].tone].color}
              />
            </Cell>
          ))}
        </Axis>
        {days.map((day) => {
          const rowValues = getRowValues(day);
          return (
            <DayColumn
              key={day.startMs}
              aria-label={describeDay(day, textOptions)}
              onPress={() => onSelectDay(day)}
              $isSelected={day === selectedDay}
            >
              {renderCell(
                "weekday",
                formatDate(day.startMs, timeZone, "weekday"),
                colors.onSurface,
              )}
              {ROW_METRICS.map((metric) =>
                rowValues[metric]
                  ? renderCell(metric, rowValues[metric], tones[METRIC_STYLES[metric].tone].color)
                  : renderCell(metric, t("chart.noValue"), colors.onSurfaceVariant),
              )}
            </DayColumn>
          );
        })}
        {width > 0 && (
          <Plot aria-hidden>
            <PlayBars
              playDurationsMs={days.map(({ playMs }) => playMs)}
              selectedIndex={days.indexOf(selectedDay)}
              width={width}
              height={PLOT_HEIGHT}
              axisWidth={AXIS_WIDTH}
            />
          </Plot>
        )}
      </Chart>
      <MutedText variant="bodySmall">
        {t("chart.hint", { context: textOptions.playContext })}
      </MutedText>
    </Card>
  );
}
