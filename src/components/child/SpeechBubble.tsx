import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { ColoredText } from "../ColoredText";
import { IconBadge } from "../IconBadge";
import { PressableSurface } from "../PressableSurface";
import type { ToneName } from "../toneTypes";
import { useChildLayout } from "./useChildLayout";

type Props = {
  text: string;
  /** Shows the replay button. Omit it when the robot's voice is off. */
  onReplay?: () => void;
  tone?: ToneName;
};

const Bubble = styled.View<{ $isCompact: boolean; $paddingRight: number; $background: string }>`
  flex-shrink: 1;
  min-height: ${({ theme }) => theme.touchTarget.child}px;
  flex-direction: row;
  align-items: center;
  padding-left: ${({ $isCompact }) => ($isCompact ? 16 : 24)}px;
  padding-right: ${({ $paddingRight }) => $paddingRight}px;
  border-radius: ${({ $isCompact }) => ($isCompact ? 24 : 32)}px;
  border-bottom-left-radius: 8px;
  background-color: ${({ $background }) => $background};
`;

const BubbleText = styled(ColoredText)`
  flex-grow: 1;
  padding: 12px 0;
`;

const ReplayButton = styled(PressableSurface)`
  width: ${({ theme }) => theme.touchTarget.child}px;
  height: ${({ theme }) => theme.touchTarget.child}px;
  align-items: center;
  justify-content: center;
`;

export function SpeechBubble({ text, onReplay, tone = "play" }: Props) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { isCompact } = useChildLayout();
  const isNight = tone === "bedtime";
  const textPadding = isCompact ? 12 : 20;

  return (
    <Bubble
      $isCompact={isCompact}
      $paddingRight={onReplay ? 0 : textPadding}
      $background={isNight ? tones.bedtime.container : colors.surface}
    >
      <BubbleText
        variant={isCompact ? "titleMedium" : "headlineSmall"}
        $color={isNight ? tones.bedtime.onContainer : colors.onSurface}
      >
        {text}
      </BubbleText>
      {onReplay && (
        <ReplayButton aria-label={t("replaySpeech")} onPress={() => onReplay()}>
          <IconBadge icon="volume-high" tone={tone} size={isCompact ? 44 : 52} />
        </ReplayButton>
      )}
    </Bubble>
  );
}
