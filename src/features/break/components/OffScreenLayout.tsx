import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { ChildButton } from "../../../components/child/ChildButton";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { Row } from "../../../components/Stack";
import {
  AllowedAppButtons,
  ChildFrame,
  ComfortRobot,
  RobotMessage,
  SessionDisc,
} from "../../child-shell";

type Props = { message: string; onClose: () => void; children: ReactNode };

const ROBOT_SIZE_FRACTION = 0.22;

const Body = styled.View`
  flex-grow: 1;
  justify-content: center;
`;

/** The frame of the breathing guide and the ideas. The break's countdown stays visible. */
export function OffScreenLayout({ message, onClose, children }: Props) {
  const { t } = useTranslation("child");
  const { width, height } = useChildLayout();
  const robotSize = Math.min(width, height) * ROBOT_SIZE_FRACTION;

  return (
    <ChildFrame
      sceneVariant="break"
      topBarStart={
        <ChildButton
          variant="secondary"
          icon="arrow-left"
          label={t("break.returnToBreak")}
          isIconOnly
          onPress={onClose}
        />
      }
      topBarEnd={
        <>
          <AllowedAppButtons />
          <SessionDisc size={72} tone="break" />
        </>
      }
    >
      <Body>{children}</Body>
      <Row $gap="sm">
        <ComfortRobot size={robotSize} />
        <RobotMessage text={message} tone="break" />
      </Row>
    </ChildFrame>
  );
}
