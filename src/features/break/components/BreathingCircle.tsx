import type { ViewStyle } from "react-native";
import Animated, { type CSSStyle } from "react-native-reanimated";
import styled, { useTheme } from "styled-components/native";

import { useIsMotionReduced } from "../../../components/hooks/useIsMotionReduced";
import { Icon } from "../../../components/Icon";

type Props = { size: number; isExpanded: boolean; durationMs: number };

const BREATH_COLOR = "#8FDCD0";
const CONTRACTED_SCALE = 0.45;

const Circle = styled(Animated.View)<{ $size: number; $color: string }>`
  position: absolute;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ $color }) => $color};
`;

/** Grows and shrinks with the breath. Under reduced motion it fades instead. */
export function BreathingCircle({ size, isExpanded, durationMs }: Props) {
  const { colors, tones } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const breathStyle: CSSStyle<ViewStyle> = {
    opacity: isExpanded ? 1 : 0.4,
    transform: [{ scale: isExpanded || isMotionReduced ? 1 : CONTRACTED_SCALE }],
    transitionProperty: ["opacity", "transform"],
    transitionDuration: durationMs,
    transitionTimingFunction: "ease-in-out",
  };

  return (
    <>
      <Circle $size={size} $color={colors.surface} />
      <Circle $size={size * 0.92} $color={BREATH_COLOR} style={breathStyle} />
      <Circle $size={size * 0.32} $color={tones.break.color}>
        <Icon
          name={isExpanded ? "flower" : "weather-windy"}
          size={size * 0.2}
          color={tones.break.onColor}
        />
      </Circle>
    </>
  );
}
