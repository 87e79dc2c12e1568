import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Text } from "react-native-paper";
import styled, { css } from "styled-components/native";

import { useServices } from "../../../atoms/serviceAtoms";
import { MutedText } from "../../../components/ColoredText";
import { PressableSurface } from "../../../components/PressableSurface";
import type { ChildSchedule } from "../../../core/api/types";
import { type Weekday, WEEKDAYS } from "../../../core/session";
import { splitWallTime } from "../../../core/time/wallTime";
import { getUsualBedtime } from "../logic/bedtimes";

type Props = {
  bedtimes: ChildSchedule["bedtimes"];
  /** Without it the strip is read-only. */
  onSelectWeekday?: (weekday: Weekday) => void;
};

type TileProps = { $isException: boolean; $fontScale: number; $isSingleRow: boolean };

const TILE_GAP = 3;
/** In a narrower window, seven tiles would each be a target of less than 48 points. */
const SINGLE_ROW_MIN_WINDOW_WIDTH = 388;

const Strip = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${TILE_GAP}px;
  margin: 0 -6px;
`;

const tileLayout = css<TileProps>`
  flex-grow: 1;
  flex-basis: ${({ $isSingleRow }) => ($isSingleRow ? 12 : 22)}%;
  max-width: 24.2%;
  min-width: ${({ $fontScale }) => 40 * $fontScale}px;
  min-height: 60px;
  padding: 8px 0;
  align-items: center;
  border-radius: ${({ theme }) => theme.shape.small}px;
  background-color: ${({ theme, $isException }) =>
    $isException ? theme.colors.primaryContainer : theme.colors.surfaceVariant};
`;

const StaticTile = styled.View<TileProps>`
  ${tileLayout}
`;

const PressableTile = styled(PressableSurface)<TileProps>`
  ${tileLayout}
`;

const Time = styled(Text)`
  font-size: 14px;
  line-height: 24px;
`;

/** Highlights the days that differ from the usual bedtime. */
export function BedtimeStrip({ bedtimes, onSelectWeekday }: Props) {
  const { t } = useTranslation("schedule");
  const { uses24HourClock } = useServices().dependencies;
  const { width, fontScale } = useWindowDimensions();
  const usualBedtime = getUsualBedtime(bedtimes);

  function renderTile(weekday: Weekday) {
    const bedtime = bedtimes[weekday];
    const parts = bedtime === null ? null : splitWallTime(bedtime, uses24HourClock);
    const digits = parts && `${parts.hour}:${parts.minute}`;
    const period = parts?.period ? t(`time.${parts.period}`) : null;
    const tileProps = {
      "aria-label": t(parts ? "bedtime.dayLabel" : "bedtime.dayLabelWithoutBedtime", {
        weekday: t(`weekdays.${weekday}`),
        time: [digits, period].join(" ").trim(),
      }),
      $isException: bedtime !== usualBedtime,
      $fontScale: fontScale,
      $isSingleRow: width / fontScale >= SINGLE_ROW_MIN_WINDOW_WIDTH,
    };
    const content = (
      <>
        <MutedText variant="labelSmall">{t(`shortWeekdays.${weekday}`)}</MutedText>
        <Time variant="labelLarge">{digits ?? t("bedtime.off")}</Time>
        {period && <MutedText variant="labelSmall">{period}</MutedText>}
      </>
    );

    return onSelectWeekday ? (
      <PressableTile
        key={weekday}
        {...tileProps}
        hitSlop={TILE_GAP / 2}
        onPress={() => onSelectWeekday(weekday)}
      >
        {content}
      </PressableTile>
    ) : (
      <StaticTile key={weekday} {...tileProps} accessible role="group">
        {content}
      </StaticTile>
    );
  }

  return <Strip>{WEEKDAYS.map(renderTile)}</Strip>;
}
