import type { ComponentProps, ReactNode } from "react";
import styled from "styled-components/native";

import { StepStrip } from "../../../components/child/StepStrip";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { useIsTextLarge } from "../../../components/hooks/useIsTextLarge";
import type { RobotPose } from "../../../components/robot/Robot";
import type { SceneVariant } from "../../../components/scene/scenePalettes";
import { useWordingContext } from "../hooks/useWordingContext";
import { ChildFrame } from "./ChildFrame";
import { ComfortRobot } from "./ComfortRobot";
import { FittedSquare } from "./FittedSquare";
import { RobotMessage } from "./RobotMessage";

/** The parts that differ between the real session and the practice run. */
export type StageSlots = {
  renderDisc: (size: number) => ReactNode;
  topBarStart?: ReactNode;
  topBarEnd?: ReactNode;
  /** Beside the step strip, or below it in a portrait or narrow window. */
  panel: ReactNode;
  /** Names the buttons of `panel` by their pictures, for a child who cannot read. */
  spokenHint?: string;
  /** A row of further cards and buttons. */
  secondaryRow?: ReactNode;
  footnote?: ReactNode;
};

type Props = StageSlots & {
  tone: Extract<SceneVariant, "play" | "warning" | "break">;
  robotPose: RobotPose;
  hasFlyIn?: boolean;
  message: string;
  isMessageSilent?: boolean;
  steps: Omit<ComponentProps<typeof StepStrip>, "tone" | "wordingContext">;
};

const SIDE_BY_SIDE_MIN_WIDTH = 720;
const MIN_DISC_SIZES = { narrow: 104, wide: 180 };
const MAX_ROBOT_SIZE = 330;

const Region = styled.View<{ $isRow?: boolean; $gap?: number }>`
  flex-direction: ${({ $isRow }) => ($isRow ? "row" : "column")};
  gap: ${({ $gap = 8 }) => $gap}px;
`;

/** One tree serves both orientations, so that a rotation does not repeat speech or the fly-in. */
const Stage = styled(Region)<{ $minHeight: number }>`
  flex-grow: 1;
  justify-content: center;
  min-height: ${({ $minHeight }) => $minHeight}px;
`;

/** Static, so that the landscape disc is positioned against the whole stage. */
const Figures = styled.View<{ $maxHeight: number }>`
  position: static;
  flex-grow: 1;
  flex-direction: row;
  max-height: ${({ $maxHeight }) => $maxHeight}px;
`;

const RobotArea = styled.View<{ $isLandscape: boolean }>`
  width: ${({ $isLandscape }) => ($isLandscape ? 50 : 40)}%;
  justify-content: center;
`;

const DiscArea = styled.View<{ $isLandscape: boolean }>`
  position: ${({ $isLandscape }) => ($isLandscape ? "absolute" : "relative")};
  top: 0;
  right: 0;
  bottom: 0;
  width: ${({ $isLandscape }) => ($isLandscape ? 48 : 60)}%;
  justify-content: center;
`;

/** A share of a row; in a column (`$weight` 0) it keeps its natural height. */
const Cell = styled(Region)<{ $weight: number }>`
  flex-grow: ${({ $weight }) => $weight};
  flex-basis: ${({ $weight }) => ($weight > 0 ? "0px" : "auto")};
  min-width: 0;
  justify-content: center;
`;

const MessageArea = styled.View<{ $isLandscape: boolean; $indent: number }>`
  width: ${({ $isLandscape }) => ($isLandscape ? 52 : 100)}%;
  padding-left: ${({ $indent }) => $indent}px;
  align-items: flex-start;
`;

/** Keeps the robot, the disc and the step strip in the same positions in every daytime state. */
export function ChildStage(props: Props) {
  const { tone, robotPose, hasFlyIn, renderDisc, secondaryRow } = props;
  const { width, height, fontScale, isCompact, isLandscape, isNarrow, isSmallPhone } =
    useChildLayout();
  const isTextLarge = useIsTextLarge();
  const wordingContext = useWordingContext();
  const isSideBySide = isLandscape && width / fontScale >= SIDE_BY_SIDE_MIN_WIDTH;
  const gap = isCompact ? 8 : 16;
  const minDiscSize = MIN_DISC_SIZES[isNarrow ? "narrow" : "wide"];
  const maxDiscSize = Math.min(440, Math.min(width, height) * 0.55);

  return (
    <ChildFrame
      sceneVariant={tone}
      hasSun={tone === "break" && !secondaryRow && !isSmallPhone}
      topBarStart={props.topBarStart}
      topBarEnd={props.topBarEnd}
    >
      <Stage $minHeight={minDiscSize}>
        <MessageArea
          $isLandscape={isLandscape}
          $indent={isTextLarge || (isCompact && !isLandscape) ? 12 : width * 0.08}
        >
          <RobotMessage
            text={props.message}
            tone={tone}
            spokenHint={props.spokenHint}
            isSilent={props.isMessageSilent}
          />
        </MessageArea>
        <Figures $maxHeight={isLandscape ? MAX_ROBOT_SIZE : maxDiscSize}>
          <RobotArea $isLandscape={isLandscape}>
            <FittedSquare
              minSize={isCompact ? 96 : 160}
              maxSize={MAX_ROBOT_SIZE}
              renderContent={(size) => (
                <ComfortRobot pose={robotPose} size={size * 0.96} hasFlyIn={hasFlyIn} />
              )}
            />
          </RobotArea>
          <DiscArea $isLandscape={isLandscape}>
            <FittedSquare minSize={minDiscSize} maxSize={maxDiscSize} renderContent={renderDisc} />
          </DiscArea>
        </Figures>
      </Stage>
      {isSideBySide && secondaryRow}
      <Region $isRow={isSideBySide} $gap={gap}>
        <Cell $weight={isSideBySide ? 1 : 0}>
          <StepStrip {...props.steps} tone={tone} wordingContext={wordingContext} />
        </Cell>
        {!isSideBySide && secondaryRow}
        <Cell $weight={isSideBySide ? 1 : 0}>{props.panel}</Cell>
      </Region>
      {props.footnote}
    </ChildFrame>
  );
}
