import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import styled from "styled-components/native";

import { ChildButton } from "../../../components/child/ChildButton";
import { useActivityLayout } from "../hooks/useActivityLayout";
import type { ActivityStep } from "../logic/activitySteps";
import { ActivityProgress } from "./ActivityProgress";
import { BreakCountdown } from "./BreakCountdown";

type Props = { step?: ActivityStep; onClose: () => void; children?: ReactNode };

const BACKGROUND_COLOR = "#E9F6F1";

const Background = styled(SafeAreaView)`
  flex: 1;
  background-color: ${BACKGROUND_COLOR};
`;

const Content = styled.View<{ $isRow: boolean; $gap: number }>`
  flex: 1;
  flex-direction: ${({ $isRow }) => ($isRow ? "row" : "column")};
  gap: ${({ $gap }) => $gap}px;
  padding: ${({ $gap }) => $gap * 1.5}px;
`;

const Header = styled.View<{ $isRow: boolean }>`
  flex-direction: ${({ $isRow }) => ($isRow ? "row" : "column")};
  align-items: center;
  justify-content: space-between;
`;

/** The parts that every step shares: the way out, the progress and the break's countdown. */
export function ActivityFrame({ step, onClose, children }: Props) {
  const { t } = useTranslation("activity");
  const { isShort, gap } = useActivityLayout();
  return (
    <Background>
      <Content $isRow={isShort} $gap={gap}>
        <Header $isRow={!isShort}>
          <ChildButton
            isIconOnly
            variant="secondary"
            icon="close"
            label={t("leave")}
            onPress={onClose}
          />
          {step && <ActivityProgress currentStep={step} />}
          <BreakCountdown />
        </Header>
        {children}
      </Content>
    </Background>
  );
}
