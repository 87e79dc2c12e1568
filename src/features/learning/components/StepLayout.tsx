import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { useRobotSpeech } from "../../../atoms/useRobotSpeech";
import { ChildButton } from "../../../components/child/ChildButton";
import { SpeechBubble } from "../../../components/child/SpeechBubble";
import { FadeIn } from "../../../components/FadeIn";
import type { IconName } from "../../../components/Icon";
import type { RobotPose } from "../../../components/robot/Robot";
import { ComfortRobot } from "../../child-shell";
import { useActivityLayout } from "../hooks/useActivityLayout";
import { joinSentences } from "../logic/speechText";
import { RobotReplayButton } from "./RobotReplayButton";

type StepAction = { kind: "next" | "finish" | "help"; onPress: () => void };

type Props = {
  /** The robot's words, shown in its bubble. */
  message: string;
  /** Everything to speak, in order. Each text must also be on screen. Defaults to `message`. */
  spokenTexts?: string[];
  robotPose: RobotPose;
  action?: StepAction;
  /** Shown below the bubble in the sidebar layout only. */
  sidebarContent?: ReactNode;
  children?: ReactNode;
};

const ACTION_ICONS: Record<StepAction["kind"], IconName> = {
  next: "arrow-right-bold",
  finish: "check-bold",
  help: "lightbulb-on-outline",
};

/** Fits three lines on a phone, so that a new message does not resize the puzzle. */
const FOOTER_MIN_HEIGHT = 96;
const PHONE_SIDEBAR_WIDTH = 176;
const TABLET_SIDEBAR_WIDTH = 216;

const Container = styled.View<{ $isRow: boolean; $gap: number }>`
  flex: 1;
  flex-direction: ${({ $isRow }) => ($isRow ? "row" : "column")};
  gap: ${({ $gap }) => $gap}px;
`;

const PlayArea = styled(FadeIn)`
  flex: 1;
  z-index: 1;
`;

const Footer = styled.View<{ $gap: number }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap }) => $gap}px;
  min-height: ${FOOTER_MIN_HEIGHT}px;
`;

const Sidebar = styled.View<{ $isPhone: boolean }>`
  width: ${({ $isPhone }) => ($isPhone ? PHONE_SIDEBAR_WIDTH : TABLET_SIDEBAR_WIDTH)}px;
  gap: ${({ theme }) => theme.spacing.sm}px;
`;

const SidebarButtons = styled.View`
  flex-direction: row;
  justify-content: space-between;
`;

const BubbleScroll = styled.ScrollView<{ $maxHeight: number }>`
  flex: 1;
  max-height: ${({ $maxHeight }) => $maxHeight}px;
`;

export function StepLayout({
  message,
  spokenTexts = [message],
  robotPose,
  action,
  sidebarContent,
  children,
}: Props) {
  const { t } = useTranslation(["activity", "common"]);
  const { isCompact, isPhone, isShort, gap, maxBubbleHeight } = useActivityLayout();
  const { isVoiceOn, replay } = useRobotSpeech(joinSentences(spokenTexts));
  const onReplay = isVoiceOn ? replay : undefined;

  const robot = isPhone ? (
    <RobotReplayButton pose={robotPose} onReplay={onReplay} />
  ) : (
    <ComfortRobot pose={robotPose} size={isCompact ? 88 : 112} />
  );
  const bubble = (
    <BubbleScroll $maxHeight={maxBubbleHeight}>
      <SpeechBubble
        text={message}
        tone="break"
        onReplay={isPhone || isShort ? undefined : onReplay}
      />
    </BubbleScroll>
  );
  const replayButton = onReplay && (
    <ChildButton
      isIconOnly
      variant="secondary"
      icon="volume-high"
      label={t("common:replaySpeech")}
      onPress={onReplay}
    />
  );
  const actionButton = action && (
    <ChildButton
      label={t(action.kind)}
      icon={ACTION_ICONS[action.kind]}
      variant={action.kind === "help" ? "secondary" : "primary"}
      isIconOnly={isCompact}
      onPress={action.onPress}
    />
  );

  return (
    <Container $isRow={isShort} $gap={gap}>
      <PlayArea>{children}</PlayArea>
      {isShort ? (
        <Sidebar $isPhone={isPhone}>
          {!isPhone && robot}
          {bubble}
          {sidebarContent}
          <SidebarButtons>
            {isPhone ? robot : replayButton}
            {actionButton}
          </SidebarButtons>
        </Sidebar>
      ) : (
        <Footer $gap={gap}>
          {robot}
          {bubble}
          {actionButton}
        </Footer>
      )}
    </Container>
  );
}
