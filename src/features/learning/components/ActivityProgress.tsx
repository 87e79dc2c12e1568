import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { useChildLayout } from "../../../components/child/useChildLayout";
import { ColoredText } from "../../../components/ColoredText";
import { Icon, type IconName } from "../../../components/Icon";
import { useActivityLayout } from "../hooks/useActivityLayout";
import { ACTIVITY_STEPS, type ActivityStep } from "../logic/activitySteps";

type Props = { currentStep: ActivityStep };

const STEP_ICONS: Record<ActivityStep, IconName> = {
  tip: "book-open-variant",
  practice: "puzzle",
  question: "help-circle-outline",
  wrapUp: "star-outline",
};

/** The window width, at 100% text size, from which every step's label fits. */
const LABELLED_MIN_WIDTH = 780;

const Strip = styled.View<{ $isVertical: boolean; $gap: number }>`
  flex-direction: ${({ $isVertical }) => ($isVertical ? "column" : "row")};
  gap: ${({ $gap }) => $gap}px;
`;

const Pill = styled.View<{ $isCurrent: boolean; $padding: number; $hasLabel: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ $padding, $hasLabel }) => `${$padding}px ${$hasLabel ? 20 : $padding}px`};
  border-radius: ${({ theme }) => theme.shape.pill}px;
  background-color: ${({ theme, $isCurrent }) =>
    $isCurrent ? theme.tones.break.color : theme.colors.surface};
`;

export function ActivityProgress({ currentStep }: Props) {
  const { t } = useTranslation("activity");
  const { colors, tones } = useTheme();
  const { width, fontScale } = useChildLayout();
  const { isPhone, isShort, gap } = useActivityLayout();
  const hasLabels = !isShort && width >= LABELLED_MIN_WIDTH * fontScale;
  const currentIndex = ACTIVITY_STEPS.indexOf(currentStep);
  const label = t("steps.progress", {
    number: currentIndex + 1,
    total: ACTIVITY_STEPS.length,
    name: t(`steps.${currentStep}`),
  });

  return (
    <Strip accessible role="img" aria-label={label} $isVertical={isShort} $gap={gap / 2}>
      {ACTIVITY_STEPS.map((step, index) => {
        const isCurrent = index === currentIndex;
        const isDone = index < currentIndex;
        const inactiveColor = isDone ? tones.break.color : colors.onSurfaceVariant;
        const color = isCurrent ? tones.break.onColor : inactiveColor;
        return (
          <Pill key={step} $isCurrent={isCurrent} $padding={isPhone ? 8 : 14} $hasLabel={hasLabels}>
            <Icon name={isDone ? "check" : STEP_ICONS[step]} size={24} color={color} />
            {hasLabels && (
              <ColoredText variant="titleMedium" $color={color}>
                {t(`steps.${step}`)}
              </ColoredText>
            )}
          </Pill>
        );
      })}
    </Strip>
  );
}
