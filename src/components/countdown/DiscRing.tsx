import { useEffect } from "react";
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import styled from "styled-components/native";

import { useIsMotionReduced } from "../hooks/useIsMotionReduced";

type Props = {
  remainingMs: number;
  totalMs: number;
  /** 0 pauses the ring. */
  timeScale: number;
  radius: number;
  color: string;
  trackColor: string;
};

type Side = "left" | "right";

type HalfDiscProps = { side: Side; fraction: SharedValue<number>; radius: number; color: string };

const Track = styled.View<{ $radius: number; $color: string }>`
  position: absolute;
  width: ${({ $radius }) => $radius * 2}px;
  height: ${({ $radius }) => $radius * 2}px;
  border-radius: ${({ $radius }) => $radius}px;
  background-color: ${({ $color }) => $color};
`;

/** Shows one half of a child that is as wide as the disc. */
const HalfClip = styled.View<{ $side: Side; $radius: number }>`
  position: absolute;
  ${({ $side }) => $side}: 0;
  width: ${({ $radius }) => $radius}px;
  height: 100%;
  overflow: hidden;
`;

const RotatingLayer = styled(Animated.View)<{ $side: Side; $radius: number }>`
  position: absolute;
  ${({ $side }) => $side}: 0;
  width: ${({ $radius }) => $radius * 2}px;
  height: 100%;
`;

const FullDisc = styled(Track)<{ $side: Side }>`
  ${({ $side }) => $side}: 0;
`;

/** Covers the anti-aliased edge at six o'clock, where the two halves meet. */
const SeamCover = styled(Animated.View)<{ $radius: number; $color: string }>`
  position: absolute;
  bottom: 0;
  left: ${({ $radius }) => $radius - 1}px;
  width: 2px;
  height: ${({ $radius }) => $radius}px;
  background-color: ${({ $color }) => $color};
`;

function HalfDisc({ side, fraction, radius, color }: HalfDiscProps) {
  const startFraction = side === "left" ? 0 : 0.5;
  const rotation = useAnimatedStyle(() => {
    const visibleFraction = Math.min(0.5, Math.max(0, fraction.get() - startFraction));
    return {
      opacity: visibleFraction > 0 ? 1 : 0,
      transform: [{ rotate: `${(0.5 - visibleFraction) * 360}deg` }],
    };
  });

  return (
    <HalfClip $side={side} $radius={radius}>
      <RotatingLayer $side={side} $radius={radius} style={rotation}>
        <HalfClip $side={side} $radius={radius}>
          <FullDisc $side={side} $radius={radius} $color={color} />
        </HalfClip>
      </RotatingLayer>
    </HalfClip>
  );
}

/**
 * A sector that empties clockwise. Two clipped half discs rotate on the UI thread, because an
 * animated SVG arc is rasterised again on every frame.
 */
export function DiscRing({ remainingMs, totalMs, timeScale, radius, color, trackColor }: Props) {
  const isMotionReduced = useIsMotionReduced();
  const currentFraction = totalMs > 0 ? Math.min(1, remainingMs / totalMs) : 0;
  const fraction = useSharedValue(currentFraction);
  const seamStyle = useAnimatedStyle(() => ({ opacity: fraction.get() > 0.5 ? 1 : 0 }));

  useEffect(() => {
    fraction.set(currentFraction);
    if (timeScale > 0 && !isMotionReduced) {
      fraction.set(
        withTiming(0, {
          duration: remainingMs / timeScale,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }
    return () => cancelAnimation(fraction);
  }, [currentFraction, fraction, isMotionReduced, remainingMs, timeScale]);

  return (
    <Track $radius={radius} $color={trackColor}>
      <HalfDisc side="left" fraction={fraction} radius={radius} color={color} />
      <HalfDisc side="right" fraction={fraction} radius={radius} color={color} />
      <SeamCover $radius={radius} $color={color} style={seamStyle} />
    </Track>
  );
}
