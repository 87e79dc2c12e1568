import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import styled from "styled-components/native";

import { ChildButton } from "../../../components/child/ChildButton";
import { ChildCard } from "../../../components/child/ChildCard";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { MutedText } from "../../../components/ColoredText";
import { useWordingContext } from "../../child-shell";
import type { PracticeStep } from "../logic/practiceSteps";

type Props = {
  stepName: PracticeStep["name"];
  stepNumber: number;
  stepCount: number;
  onNext: () => void;
};

const Card = styled(ChildCard)<{ $isCompact: boolean }>`
  flex-grow: 1;
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  align-content: center;
  justify-content: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ $isCompact }) => ($isCompact ? "12px 12px 12px 20px" : "16px 20px 16px 28px")};
`;

const Copy = styled.View<{ $fontScale: number }>`
  flex: 1 1 ${({ $fontScale }) => 150 * $fontScale}px;
`;

/** Explains the step to the parent and moves on to the next one. */
export function PracticeGuide({ stepName, stepNumber, stepCount, onNext }: Props) {
  const { t } = useTranslation("child");
  const { isCompact, fontScale } = useChildLayout();
  const context = useWordingContext();
  const timedAction = { label: t("practice.next"), icon: "skip-next", variant: "tinted" } as const;
  const action = {
    play: timedAction,
    headsUp: timedAction,
    finalWarning: timedAction,
    onBreak: timedAction,
    breakOver: { label: t("practice.resume"), icon: "hand-wave" } as const,
    resumed: { label: t("break.returnToGame"), icon: "play" } as const,
  }[stepName];

  return (
    <Card $isCompact={isCompact}>
      <Copy $fontScale={fontScale}>
        <MutedText variant="labelMedium">
          {t("practice.progress", { number: stepNumber, total: stepCount })}
        </MutedText>
        <Text variant={isCompact ? "bodyMedium" : "titleMedium"}>
          {t(`practice.guidance.${stepName}`, { context })}
        </Text>
      </Copy>
      <ChildButton {...action} tone="play" onPress={onNext} />
    </Card>
  );
}
