import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import styled, { useTheme } from "styled-components/native";

import { Card } from "../../../components/Card";
import { ColoredText } from "../../../components/ColoredText";
import { PressableSurface } from "../../../components/PressableSurface";
import { Fill, Row } from "../../../components/Stack";
import type { ChildStatus } from "../../../core/overview/childStatus";
import { buildAdjustment, getAdjustmentSubject } from "../../../core/overview/controls";
import { formatRemainingTime } from "../../../core/overview/formatTime";
import type { ChildOverview } from "../../../core/overview/types";
import { STATUS_APPEARANCES } from "../../child-overview";
import { useControls } from "../hooks/useControls";

type Props = { overview: ChildOverview; status: ChildStatus };

const MAX_FONT_SCALE = 1.3;
/** A longer value, such as "1 h 37 min", needs a smaller size on a narrow phone. */
const MAX_LARGE_VALUE_LENGTH = 6;

const RoundButton = styled(PressableSurface)<{ $isDimmed: boolean }>`
  width: 64px;
  height: 64px;
  border-radius: 32px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.surface};
  ${({ $isDimmed }) => $isDimmed && "opacity: 0.4;"}
`;

export function TimeAdjuster({ overview, status }: Props) {
  const { t } = useTranslation("remote");
  const { fontScale } = useWindowDimensions();
  const getControl = useControls(overview, status);
  const { countdown, phase, session } = status;
  const { tone } = STATUS_APPEARANCES[phase];
  const { color, onContainer } = useTheme().tones[tone];
  const subject = getAdjustmentSubject(status);
  const controls = {
    removeTime: getControl(buildAdjustment("removeTime", subject)),
    addTime: getControl(buildAdjustment("addTime", subject)),
  };

  function getLabels(): { value: string; caption: string } {
    if (countdown) {
      const caption = t(`adjuster.countdown.${countdown.target}`);
      const isExpected = overview.contact === "offline" || overview.contact === "away";
      return {
        value: formatRemainingTime(countdown.remainingMs),
        caption: isExpected ? t("adjuster.expected", { caption }) : caption,
      };
    }
    if (phase === "waiting") {
      const minutes = session.schedule.playMinutes + session.adjustMinutes;
      return { value: t("adjuster.breakOver"), caption: t("adjuster.nextPlay", { minutes }) };
    }
    const labelGroup = phase === "bedtime" ? "bedtime" : "noBreaks";
    return { value: t(`adjuster.${labelGroup}`), caption: t(`adjuster.${labelGroup}Caption`) };
  }

  function renderButton(type: keyof typeof controls) {
    const { disabledText, send } = controls[type];
    const label = t(`adjuster.${type}.${subject}`);
    return (
      <RoundButton
        aria-label={disabledText ? `${label}. ${disabledText}` : label}
        disabled={disabledText !== null}
        onPress={send}
        $isDimmed={disabledText !== null}
      >
        <ColoredText variant="titleLarge" maxFontSizeMultiplier={MAX_FONT_SCALE} $color={color}>
          {t(`adjuster.${type}.symbol`)}
        </ColoredText>
      </RoundButton>
    );
  }

  const { value, caption } = getLabels();
  const isValueLong = value.length * fontScale > MAX_LARGE_VALUE_LENGTH;
  const disabledText = countdown && controls.removeTime.disabledText;

  return (
    <Card tone={tone}>
      <Row $gap="sm">
        {renderButton("removeTime")}
        <Fill accessible role="timer" aria-live="off" aria-label={`${value} ${caption}`}>
          <ColoredText
            variant={isValueLong ? "headlineMedium" : "displaySmall"}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            $color={onContainer}
            $isCentered
          >
            {value}
          </ColoredText>
          <ColoredText variant="labelMedium" $color={onContainer} $isCentered>
            {disabledText ?? caption}
          </ColoredText>
        </Fill>
        {renderButton("addTime")}
      </Row>
    </Card>
  );
}
