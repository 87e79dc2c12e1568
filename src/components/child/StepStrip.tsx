import { Fragment, memo } from "react";
import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { ColoredText } from "../ColoredText";
import { Icon, type IconName } from "../Icon";
import type { ToneName } from "../toneTypes";
import { ChildCard } from "./ChildCard";
import { useChildLayout } from "./useChildLayout";

export type StepName = "play" | "warning" | "break" | "parent" | "bedtime";

type Props = {
  currentStep: StepName;
  sequence?: keyof typeof SEQUENCES;
  tone: ToneName;
  /** The i18next context of the step labels. */
  wordingContext?: string;
};

const SEQUENCES = {
  break: ["play", "warning", "break", "parent"],
  bedtime: ["play", "warning", "bedtime"],
} satisfies Record<string, StepName[]>;

export const STEP_ICONS: Record<StepName, IconName> = {
  play: "gamepad-variant",
  warning: "bell-ring-outline",
  break: "leaf",
  parent: "hand-wave",
  bedtime: "weather-night",
};

const Strip = styled(ChildCard)<{ $isCompact: boolean }>`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  padding: ${({ $isCompact }) => ($isCompact ? "12px 8px 8px" : "20px 16px 16px")};
`;

const Step = styled.View`
  flex: 1;
  align-self: stretch;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.spacing.xs}px;
`;

const Tile = styled.View<{ $size: number; $background: string }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 3}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ $background }) => $background};
`;

const Arrow = styled.View`
  margin: 0 -6px 20px;
`;

/** The fixed order of steps. Finished steps show a tick, so colour is not the only cue. */
export const StepStrip = memo(function StepStrip(props: Props) {
  const { currentStep, sequence = "break", tone, wordingContext: context } = props;
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { isCompact } = useChildLayout();
  const steps: StepName[] = SEQUENCES[sequence];
  const currentIndex = steps.indexOf(currentStep);
  const tileSize = isCompact ? 44 : 72;
  const { color, onColor, container } = tones[tone];

  return (
    <Strip
      accessible
      role="img"
      aria-label={t("steps.position", {
        number: currentIndex + 1,
        total: steps.length,
        label: t(`steps.${currentStep}`, { context }),
      })}
      $isCompact={isCompact}
    >
      {steps.map((step, index) => {
        const isCurrent = index === currentIndex;
        return (
          <Fragment key={step}>
            {index > 0 && (
              <Arrow>
                <Icon name="chevron-right" size={isCompact ? 16 : 22} color={colors.outline} />
              </Arrow>
            )}
            <Step>
              <Tile $size={tileSize} $background={isCurrent ? color : container}>
                <Icon
                  name={index < currentIndex ? "check" : STEP_ICONS[step]}
                  size={tileSize * 0.56}
                  color={isCurrent ? onColor : color}
                />
              </Tile>
              <ColoredText
                variant={isCompact ? "labelMedium" : "titleSmall"}
                maxFontSizeMultiplier={isCompact ? 1.15 : 1.3}
                $color={isCurrent ? color : colors.onSurfaceVariant}
                $isCentered
              >
                {t(`steps.${step}`, { context })}
              </ColoredText>
            </Step>
          </Fragment>
        );
      })}
    </Strip>
  );
});
