import { type ReactNode, useEffect, useState } from "react";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import styled from "styled-components/native";

import type { Point } from "../../../../models/illustration";
import { useTransitionDuration } from "../../hooks/useTransitionDuration";
import type { Size } from "../../logic/geometry";
import type { PiecePose } from "../../logic/jigsawLayout";

type Props = {
  /** The piece's size on the board. */
  size: Size;
  /** The centre, scale and rotation of the piece when it is not being dragged. */
  restPose: PiecePose;
  isPlaced: boolean;
  isActive: boolean;
  accessibilityLabel: string;
  gestureTestId: string;
  onSelect: () => void;
  onDrop: (center: Point) => void;
  children: ReactNode;
};

const SETTLE_DURATION_MS = 320;
const LIFT_DURATION_MS = 140;

const Container = styled(Animated.View)<{ $size: Size; $zIndex: number }>`
  position: absolute;
  left: ${({ $size }) => -$size.width / 2}px;
  top: ${({ $size }) => -$size.height / 2}px;
  width: ${({ $size }) => $size.width}px;
  height: ${({ $size }) => $size.height}px;
  z-index: ${({ $zIndex }) => $zIndex};
`;

const Handle = styled.Pressable`
  flex: 1;
`;

export function DraggablePiece(props: Props) {
  const { size, restPose, isPlaced, isActive, onSelect, onDrop } = props;
  const { x: restX, y: restY, scale: restScale, rotationDegrees: restRotation } = restPose;
  const settleDuration = useTransitionDuration(SETTLE_DURATION_MS);
  const liftDuration = useTransitionDuration(LIFT_DURATION_MS);
  const x = useSharedValue(restX);
  const y = useSharedValue(restY);
  const scale = useSharedValue(restScale);
  const rotation = useSharedValue(restRotation);
  const grabOffset = useSharedValue<Point>({ x: 0, y: 0 });
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    const timing = { duration: isDragging ? liftDuration : settleDuration };
    scale.set(withTiming(isDragging ? 1 : restScale, timing));
    rotation.set(withTiming(isDragging ? 0 : restRotation, timing));
    if (isDragging) return;
    x.set(withTiming(restX, timing));
    y.set(withTiming(restY, timing));
  }, [
    isDragging,
    liftDuration,
    settleDuration,
    restX,
    restY,
    restScale,
    restRotation,
    rotation,
    scale,
    x,
    y,
  ]);

  function startDrag() {
    setIsDragging(true);
    onSelect();
  }

  function endDrag(center: Point, isCanceled: boolean) {
    setIsDragging(false);
    if (!isCanceled) onDrop(center);
  }

  const pan = usePanGesture({
    enabled: !isPlaced,
    testID: props.gestureTestId,
    // `translationX` excludes the movement before activation, which would offset the piece.
    onBegin: ({ absoluteX, absoluteY }) => {
      grabOffset.set({ x: restX - absoluteX, y: restY - absoluteY });
    },
    onActivate: () => {
      scheduleOnRN(startDrag);
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      x.set(grabOffset.get().x + absoluteX);
      y.set(grabOffset.get().y + absoluteY);
    },
    onDeactivate: ({ absoluteX, absoluteY, canceled }) => {
      const offset = grabOffset.get();
      scheduleOnRN(endDrag, { x: offset.x + absoluteX, y: offset.y + absoluteY }, canceled);
    },
  });

  const poseStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: scale.get() },
      { rotate: `${rotation.get()}deg` },
    ],
  }));

  return (
    <Container
      $size={size}
      $zIndex={isActive ? 2 : 1}
      style={poseStyle}
      pointerEvents={isPlaced ? "none" : "auto"}
      aria-hidden={isPlaced}
    >
      <GestureDetector gesture={pan}>
        <Handle
          role="button"
          aria-label={props.accessibilityLabel}
          disabled={isPlaced}
          onPress={onSelect}
        >
          {props.children}
        </Handle>
      </GestureDetector>
    </Container>
  );
}
