import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated, { type CSSAnimationProperties } from "react-native-reanimated";
import Svg from "react-native-svg";
import styled from "styled-components/native";

import { useIsMotionReduced } from "../hooks/useIsMotionReduced";
import { ROBOT_ANIMATIONS } from "./robotAnimations";
import { DAY_PALETTE, NIGHT_PALETTE } from "./robotPalettes";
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

function Layer({ animation, origin = "50% 50%", children }: LayerProps) {
  return (
    <Overlay style={{ transformOrigin: origin, ...animation }}>
      <Svg width="100%" height="100%" viewBox="0 0 240 250">
        {children}
      </Svg>
    </Overlay>
  );
}

export const Robot = memo(function Robot({
  pose = "idle",
  size,
  isStill = false,
  isNight = false,
  hasFlyIn = false,
}: Props) {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  const animations = isStill || isMotionReduced ? undefined : ROBOT_ANIMATIONS;
  const awakeAnimations = pose === "sleep" ? undefined : animations;
  const palette = isNight ? NIGHT_PALETTE : DAY_PALETTE;

  return (
    <Frame
      accessible
      role="img"
      aria-label={t(`robot.${pose}`)}
      $size={size}
      style={hasFlyIn ? animations?.flyIn : undefined}
    >
      <Overlay style={pose === "sleep" ? animations?.sleepingHover : animations?.hover}>
        <Layer animation={awakeAnimations?.leftWing} origin="25% 41%">
          <Wing palette={palette} side="left" />
        </Layer>
        <Layer animation={awakeAnimations?.rightWing} origin="75% 41%">
          <Wing palette={palette} side="right" />
        </Layer>
        <Layer animation={pose === "wave" ? animations?.wavingArm : undefined} origin="65% 65%">
          <Arm palette={palette} side="right" pose={pose} />
        </Layer>
        <Layer>
          <Arm palette={palette} side="left" pose={pose} />
          <Body palette={palette} />
          <Mouth palette={palette} pose={pose} />
        </Layer>
        <Layer animation={pose === "cheer" ? undefined : awakeAnimations?.blink} origin="50% 38%">
          <Eyes palette={palette} pose={pose} />
        </Layer>
      </Overlay>
    </Frame>
  );
});
