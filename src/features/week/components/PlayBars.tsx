import { millisecondsInHour } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import Svg, { G, Line, Rect, Text } from "react-native-svg";
import { useTheme } from "styled-components/native";

import { listAxisHours } from "../logic/chartScale";

type Props = {
  playDurationsMs: number[];
  selectedIndex: number;
  width: number;
  height: number;
  /** The width at the left that is kept for the axis labels. */
  axisWidth: number;
};

const TOP_PADDING = 14;
const BOTTOM_PADDING = 8;
const MAX_BAR_WIDTH = 32;
const MIN_BAR_HEIGHT = 4;

export function PlayBars({ playDurationsMs, selectedIndex, width, height, axisWidth }: Props) {
  const { t } = useTranslation("week");
  const { colors, fontFamilies, tones } = useTheme();
  const axisHours = listAxisHours(Math.max(...playDurationsMs));
  const baselineY = height - BOTTOM_PADDING;
  const hourHeight = (baselineY - TOP_PADDING) / Math.max(...axisHours);
  const columnWidth = (width - axisWidth) / playDurationsMs.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.58);

  return (
    <Svg width={width} height={height}>
      {axisHours.map((hours) => (
        <G key={hours} transform={`translate(0 ${baselineY - hours * hourHeight})`}>
          <Line x1={axisWidth} x2={width} stroke={colors.outlineVariant} />
          <Text y={4} fill={colors.onSurfaceVariant} fontFamily={fontFamilies.bold} fontSize={12}>
            {t("chart.axisHours", { hours })}
          </Text>
        </G>
      ))}
      {playDurationsMs.map((playMs, index) => {
        const barHeight = Math.max(MIN_BAR_HEIGHT, (playMs / millisecondsInHour) * hourHeight);
        return (
          playMs > 0 && (
            <Rect
              key={index}
              x={axisWidth + (index + 0.5) * columnWidth - barWidth / 2}
              y={baselineY - barHeight}
              width={barWidth}
              height={barHeight}
              rx={Math.min(7, barHeight / 2)}
              fill={index === selectedIndex ? tones.play.fill : tones.bedtime.fill}
            />
          )
        );
      })}
    </Svg>
  );
}
