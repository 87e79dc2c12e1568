import { millisecondsInMinute } from "date-fns/constants";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import styled, { useTheme } from "styled-components/native";

import { useRobotSpeech } from "../../../atoms/useRobotSpeech";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { ColoredText } from "../../../components/ColoredText";
import { FadeIn } from "../../../components/FadeIn";
import { Robot } from "../../../components/robot/Robot";
import { Fill } from "../../../components/Stack";
import type { ToneName } from "../../../components/toneTypes";
import type { Warning } from "../../../core/session";
import { getWarningText } from "../../../core/voice/warningText";
import { TargetDisc } from "../../child-shell";

type Props = { warning: Omit<Warning, "id" | "at"> };

/** The longest lead time of a warning, so that equal minutes always draw an equal sector. */
const FULL_DISC_MINUTES = 15;

/** From this width the banner fits between the top bar's buttons. Below it, it covers them. */
const WIDE_MIN_WIDTH = 960;

const Anchor = styled(FadeIn)<{ $top: number }>`
  position: absolute;
  top: ${({ $top }) => $top}px;
  left: 8px;
  right: 8px;
  align-items: center;
  pointer-events: none;
`;

const Banner = styled.View<{ $tone: ToneName; $isCompact: boolean; $isWide: boolean }>`
  width: ${({ $isWide }) => ($isWide ? "640px" : "100%")};
  flex-direction: row;
  align-items: center;
  gap: ${({ $isCompact }) => ($isCompact ? 8 : 16)}px;
  padding: ${({ $isCompact }) => ($isCompact ? "6px 10px" : "8px 20px")};
  border-radius: ${({ $isCompact }) => ($isCompact ? 24 : 32)}px;
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.surface};
  background-color: ${({ theme, $tone }) => theme.tones[$tone].container};
`;

const SHADOW_STYLE = { boxShadow: "0 8px 24px rgba(31, 32, 68, 0.2)" };

function getWarningTone({ countdownTarget, isBeforeWarningPeriod }: Props["warning"]): ToneName {
  if (countdownTarget === "breakEnd") {
    return "break";
  }
  return isBeforeWarningPeriod ? "play" : "warning";
}

/** Takes no touches. It is spoken, or announced to a screen reader, once when it mounts. */
export function WarningBanner({ warning }: Props) {
  const { top } = useSafeAreaInsets();
  const { width, isCompact } = useChildLayout();
  const tone = getWarningTone(warning);
  const color = useTheme().tones[tone].onContainer;
  const { title, body } = getWarningText(warning);
  useRobotSpeech(`${title}. ${body}`, { isWarning: true });

  const countdown = {
    target: warning.countdownTarget,
    remainingMs: warning.remainingMinutes * millisecondsInMinute,
    totalMs: Math.max(FULL_DISC_MINUTES, warning.remainingMinutes) * millisecondsInMinute,
    isRunning: false,
  };

  return (
    <Anchor $top={top + (isCompact ? 4 : 8)}>
      <Banner
        $tone={tone}
        $isCompact={isCompact}
        $isWide={width >= WIDE_MIN_WIDTH}
        style={SHADOW_STYLE}
      >
        <View aria-hidden>
          <Robot size={isCompact ? 46 : 64} isStill />
        </View>
        <Fill>
          <ColoredText
            variant={isCompact ? "titleMedium" : "headlineMedium"}
            maxFontSizeMultiplier={isCompact ? undefined : 1.5}
            $color={color}
          >
            {title}
          </ColoredText>
          <ColoredText variant={isCompact ? "bodyMedium" : "titleMedium"} $color={color}>
            {body}
          </ColoredText>
        </Fill>
        <View aria-hidden>
          <TargetDisc countdown={countdown} tone={tone} size={isCompact ? 48 : 68} />
        </View>
      </Banner>
    </Anchor>
  );
}
