import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { MutedText } from "../../../components/ColoredText";
import { Column } from "../../../components/Stack";
import type { ToneName } from "../../../components/toneTypes";
import { isRhythmValid, type Rhythm } from "../logic/scheduleSchema";

type Props = { rhythm: Rhythm };

const Track = styled.View<{ $isEmpty: boolean }>`
  height: 22px;
  flex-direction: row;
  gap: 2px;
  overflow: hidden;
  border-radius: 11px;
  background-color: ${({ theme, $isEmpty }) =>
    $isEmpty ? theme.colors.surfaceVariant : "transparent"};
`;

const Segment = styled.View<{ $tone: ToneName; $minutes: number }>`
  flex-grow: ${({ $minutes }) => $minutes};
  min-width: 8px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].fill};
`;

export function RhythmBar({ rhythm }: Props) {
  const { t } = useTranslation("schedule");
  const { playMinutes, headsUpMinutes, breakMinutes } = rhythm;
  const isValid = isRhythmValid(rhythm);
  const headsUpAt = playMinutes - headsUpMinutes;

  return (
    <Column $gap="sm">
      <Track aria-hidden $isEmpty={!isValid}>
        {isValid && (
          <>
            <Segment $tone="play" $minutes={headsUpAt} />
            <Segment $tone="warning" $minutes={headsUpMinutes} />
            <Segment $tone="break" $minutes={breakMinutes} />
          </>
        )}
      </Track>
      <MutedText variant="bodySmall">
        {isValid
          ? t("rhythm.summary", {
              headsUpAt,
              finalWarningAt: playMinutes - 1,
              breakAt: playMinutes,
            })
          : t("rhythm.invalid")}
      </MutedText>
    </Column>
  );
}
