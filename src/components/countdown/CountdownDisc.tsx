import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { Icon, type IconName } from "../Icon";
import type { ToneName } from "../toneTypes";
import { DiscFace } from "./DiscFace";
import { DiscRing } from "./DiscRing";

type Props = {
  remainingMs: number;
  totalMs: number;
  isRunning: boolean;
  /** Countdown milliseconds per real millisecond. */
  timeScale?: number;
  /** Diameter in points. The unit is shown from 88, and `caption` from 180. */
  size: number;
  tone?: ToneName;
  /** Follows the unit, as in "18 minutes until your break". */
  caption?: string;
  areDigitsHidden?: boolean;
  /** Shown in the centre while the digits are hidden. */
  icon?: IconName;
};

const MIN_SIZE_FOR_UNIT = 88;
const MIN_SIZE_FOR_FULL_UNIT = 140;
const MIN_SIZE_FOR_CAPTION = 180;

const Frame = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
`;

const Hub = styled.View<{ $diameter: number }>`
  position: absolute;
  width: ${({ $diameter }) => $diameter}px;
  height: ${({ $diameter }) => $diameter}px;
  border-radius: ${({ $diameter }) => $diameter / 2}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Digits = styled.Text<{ $fontSize: number }>`
  color: ${({ theme }) => theme.colors.onSurface};
  font-family: ${({ theme }) => theme.fontFamilies.black};
  font-size: ${({ $fontSize }) => $fontSize}px;
  line-height: ${({ $fontSize }) => Math.round($fontSize * 1.2)}px;
  font-variant: tabular-nums;
`;

const Caption = styled.Text<{ $fontSize: number }>`
  max-width: ${({ $fontSize }) => $fontSize * 7.2}px;
  margin-top: ${({ $fontSize }) => -$fontSize * 0.35}px;
  padding-bottom: ${({ $fontSize }) => $fontSize * 0.4}px;
  color: ${({ theme }) => theme.colors.onSurfaceVariant};
  font-family: ${({ theme }) => theme.fontFamilies.bold};
  font-size: ${({ $fontSize }) => $fontSize}px;
  line-height: ${({ $fontSize }) => Math.round($fontSize * 1.2)}px;
  text-align: center;
`;

/** Whole minutes rounded up, then seconds in the last minute. */
function getDisplayedTime(remainingMs: number) {
  const seconds = Math.ceil(remainingMs / 1000);
  return seconds < 60
    ? ({ unit: "seconds", count: seconds } as const)
    : ({ unit: "minutes", count: Math.ceil(seconds / 60) } as const);
}

/** The caller updates `remainingMs`. The disc is not a live region, so ticks are not announced. */
export function CountdownDisc({
  totalMs,
  isRunning,
  timeScale = 1,
  size,
  tone = "play",
  caption,
  areDigitsHidden = false,
  icon,
  ...props
}: Props) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const remainingMs = Math.max(0, props.remainingMs);
  const { unit, count } = getDisplayedTime(remainingMs);
  const unitText = t(`countdown.${unit}`, { count });
  const hasUnit = size >= MIN_SIZE_FOR_UNIT;
  const shortCaption = size >= MIN_SIZE_FOR_FULL_UNIT ? unitText : t(`countdown.${unit}Short`);
  const hasFullCaption = caption !== undefined && size >= MIN_SIZE_FOR_CAPTION;
  const digitScale = (hasUnit ? 0.26 : 0.32) * (count >= 100 ? 0.78 : 1);

  return (
    <Frame
      accessible
      role="timer"
      aria-label={[count, unitText, caption].join(" ").trim()}
      aria-live="off"
      $size={size}
    >
      <DiscFace
        size={size}
        color={colors.surface}
        tickColor={hasUnit ? tones[tone].fill : undefined}
      />
      <DiscRing
        remainingMs={remainingMs}
        totalMs={totalMs}
        timeScale={isRunning ? timeScale : 0}
        radius={Math.round(size * 0.43)}
        color={tones[tone].fill}
        trackColor={tone === "bedtime" ? tones.play.container : tones[tone].container}
      />
      <Hub $diameter={Math.round(size * (areDigitsHidden ? 0.18 : 0.3)) * 2}>
        {areDigitsHidden ? (
          icon && <Icon name={icon} size={size * 0.2} color={tones[tone].color} />
        ) : (
          <>
            <Digits allowFontScaling={false} $fontSize={Math.round(size * digitScale)}>
              {count}
            </Digits>
            {hasUnit && (
              <Caption allowFontScaling={false} $fontSize={Math.max(12, Math.round(size * 0.05))}>
                {hasFullCaption ? `${unitText} ${caption}` : shortCaption}
              </Caption>
            )}
          </>
        )}
      </Hub>
    </Frame>
  );
}
