import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated, { type CSSAnimationProperties } from "react-native-reanimated";
import Svg from "react-native-svg";
import styled from "styled-components/native";

import { useIsMotionReduced } from "../hooks/useIsMotionReduced";
import { ROBOT_ANIMATIONS } from "./robotAnimations";
import { DAY_PALETTE, NIGHT_PALETTE, type RobotPalette } from "./robotPalettes";
import { Arm, Body, Eyes, Mouth, type RobotPose, Wing } from "./robotParts";

export type { RobotPose };

type Props = {
  pose?: RobotPose;
  /** Width in points. */
  size: number;
  isStill?: boolean;
  isNight?: boolean;
  /** Flies in when it mounts. */
  hasFlyIn?: boolean;
};

type FigureProps = { pose: RobotPose; palette: RobotPalette; isMoving: boolean };

type LayerProps = { animation?: CSSAnimationProperties; origin?: string; children: ReactNode };

const ASPECT_RATIO = 240 / 250;

const Frame = styled(Animated.View)<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size / ASPECT_RATIO}px;
`;

const Overlay = styled(Animated.View)`
  position: absolute;
  width: 100%;
  height: 100%;
`;

function Drawing({ children }: { children: ReactNode }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 240 250">
      {children}
    </Svg>
  );
}

function Layer({ animation, origin = "50% 50%", children }: LayerProps) {
  return (
    <Overlay style={{ transformOrigin: origin, ...animation }}>
      <Drawing>{children}</Drawing>
    </Overlay>
  );
}

/** A still robot is one drawing. A moving one needs a layer for each part that moves. */
const Figure = memo(function Figure({ pose, palette, isMoving }: FigureProps) {
  const leftWing = <Wing palette={palette} side="left" />;
  const rightWing = <Wing palette={palette} side="right" />;
  const rightArm = <Arm palette={palette} side="right" pose={pose} />;
  const eyes = <Eyes palette={palette} pose={pose} />;
  const body = (
    <>
      <Arm palette={palette} side="left" pose={pose} />
      <Body palette={palette} />
      <Mouth palette={palette} pose={pose} />
    </>
  );

  if (!isMoving) {
    return (
      <Drawing>
        {leftWing}
        {rightWing}
        {rightArm}
        {body}
        {eyes}
      </Drawing>
    );
  }
  const awakeAnimations = pose === "sleep" ? undefined : ROBOT_ANIMATIONS;
  return (
    <Overlay style={awakeAnimations?.hover ?? ROBOT_ANIMATIONS.sleepingHover}>
      <Layer animation={awakeAnimations?.leftWing} origin="25% 41%">
        {leftWing}
      </Layer>
      <Layer animation={awakeAnimations?.rightWing} origin="75% 41%">
        {rightWing}
      </Layer>
      <Layer animation={pose === "wave" ? ROBOT_ANIMATIONS.wavingArm : undefined} origin="65% 65%">
        {rightArm}
      </Layer>
      <Layer>{body}</Layer>
      <Layer animation={pose === "cheer" ? undefined : awakeAnimations?.blink} origin="50% 38%">
        {eyes}
      </Layer>
    </Overlay>
  );
});

export const Robot = memo(function Robot({
  pose = "idle",
  size,
  isStill = false,
  isNight = false,
  hasFlyIn = false,
}: Props) {
  const { t } = useTranslation();
  const isMoving = !useIsMotionReduced() && !isStill;

  return (
    <Frame
      accessible
      role="img"
      aria-label={t(`robot.${pose}`)}
      $size={size}
      style={hasFlyIn && isMoving ? ROBOT_ANIMATIONS.flyIn : undefined}
    >
      <Figure pose={pose} palette={isNight ? NIGHT_PALETTE : DAY_PALETTE} isMoving={isMoving} />
    </Frame>
  );
});
