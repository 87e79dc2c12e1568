import { useTranslation } from "react-i18next";
import { View } from "react-native";
import styled, { useTheme } from "styled-components/native";

import { IconBadge } from "../../../components/IconBadge";
import { PressableSurface } from "../../../components/PressableSurface";
import type { RobotPose } from "../../../components/robot/Robot";
import { ComfortRobot } from "../../child-shell";

type Props = {
  pose: RobotPose;
  /** Without it, only the robot is drawn. */
  onReplay?: () => void;
};

const BadgeAnchor = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
`;

const Button = styled(PressableSurface)`
  width: ${({ theme }) => theme.touchTarget.child}px;
  min-height: ${({ theme }) => theme.touchTarget.child}px;
  align-items: center;
  justify-content: center;
`;

/** The robot and the replay button in one touch target, because a phone has no room for both. */
export function RobotReplayButton({ pose, onReplay }: Props) {
  const { t } = useTranslation();
  const robot = <ComfortRobot pose={pose} size={useTheme().touchTarget.child} />;

  if (!onReplay) return robot;
  return (
    <Button aria-label={t("replaySpeech")} onPress={() => onReplay()}>
      <View aria-hidden>{robot}</View>
      <BadgeAnchor>
        <IconBadge icon="volume-high" tone="play" size={28} />
      </BadgeAnchor>
    </Button>
  );
}
