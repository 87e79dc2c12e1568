import { useTranslation } from "react-i18next";
import styled, { type DefaultTheme } from "styled-components/native";

import { MutedText } from "../../../components/ColoredText";
import { Column, Row } from "../../../components/Stack";
import { formatHoursAndMinutes } from "../../../core/overview/formatTime";
import type { SegmentKind, Timeline } from "../../../core/overview/timeline";

type Props = {
  timeline: Timeline;
  nowMs: number;
  /** An iPad cannot tell when its screen is off, so its play time is elapsed time. */
  isPlayTimeElapsed: boolean;
  formatTime: (atMs: number) => string;
};

function getSegmentColor({ tones, colors }: DefaultTheme, kind: SegmentKind): string {
  return kind === "asleep" ? colors.outlineVariant : tones[kind].fill;
}

const Track = styled.View`
  height: 22px;
  border-radius: 11px;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.outlineVariant};
`;

const Segment = styled.View<{ $kind: SegmentKind; $start: number; $length: number }>`
  position: absolute;
  top: 0;
  bottom: 0;
  left: ${({ $start }) => ($start * 100).toFixed(2)}%;
  width: ${({ $length }) => ($length * 100).toFixed(2)}%;
  border-left-width: ${({ $start }) => ($start > 0 ? 1 : 0)}px;
  border-color: ${({ theme }) => theme.colors.surface};
  background-color: ${({ theme, $kind }) => getSegmentColor(theme, $kind)};
`;

const Swatch = styled.View<{ $kind: SegmentKind }>`
  width: 10px;
  height: 10px;
  border-radius: 5px;
  border-width: ${({ $kind }) => ($kind === "asleep" ? 1 : 0)}px;
  border-color: ${({ theme }) => theme.colors.outline};
  background-color: ${({ theme, $kind }) => getSegmentColor(theme, $kind)};
`;

const Axis = styled(Row)`
  justify-content: space-between;
`;

const Legend = styled(Row)`
  flex-wrap: wrap;
  gap: 4px 16px;
`;

/** Runs from the day's first use to now. Renders nothing before that first use. */
export function TimelineBar({ timeline, nowMs, isPlayTimeElapsed, formatTime }: Props) {
  const { t } = useTranslation("dashboard", { keyPrefix: "activity" });
  const { durationsMs, breakCount } = timeline;
  const fromMs = timeline.segments.find(({ kind }) => kind === "play" || kind === "break")?.fromMs;
  if (fromMs === undefined) {
    return null;
  }
  const segments = timeline.segments.filter((segment) => segment.fromMs >= fromMs);
  const spanMs = nowMs - fromMs;
  const labels: Record<SegmentKind, string> = {
    play: t(isPlayTimeElapsed ? "elapsedPlay" : "play", {
      duration: formatHoursAndMinutes(durationsMs.play),
    }),
    break: t("breaks", { count: breakCount }),
    asleep: t("asleep"),
    bedtime: t("bedtime"),
  };
  const legendKinds = new Set<SegmentKind>(["play", "break", ...segments.map(({ kind }) => kind)]);

  return (
    <Column $gap="xs">
      <Track accessible role="img" aria-label={t("barLabel", { time: formatTime(fromMs) })}>
        {segments.map((segment) => (
          <Segment
            key={segment.fromMs}
            $kind={segment.kind}
            $start={(segment.fromMs - fromMs) / spanMs}
            $length={(segment.toMs - segment.fromMs) / spanMs}
          />
        ))}
      </Track>
      <Axis aria-hidden>
        <MutedText variant="bodySmall">{formatTime(fromMs)}</MutedText>
        <MutedText variant="bodySmall">{t("now")}</MutedText>
      </Axis>
      <Legend>
        {[...legendKinds].map((kind) => (
          <Row key={kind} $gap="xs">
            <Swatch $kind={kind} />
            <MutedText variant="labelMedium">{labels[kind]}</MutedText>
          </Row>
        ))}
      </Legend>
    </Column>
  );
}
