import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useTheme } from "styled-components/native";

import { Illustration } from "../../../components/illustration";
import type { IllustrationData } from "../../../models/illustration";
import { useTransitionDuration } from "../hooks/useTransitionDuration";
import type { Rectangle } from "../logic/geometry";
import { PositionedView } from "./positioned";

type Props = { illustration: IllustrationData; frame: Rectangle; opacity: number };

/** A puzzle's picture, which fades to `opacity`. Screen readers reach it only when it is opaque. */
export function PictureReveal({ illustration, frame, opacity }: Props) {
  const duration = useTransitionDuration(useTheme().fadeDurationMs);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(opacity, { duration }) }));
  return (
    <PositionedView $frame={frame} pointerEvents="none" aria-hidden={opacity < 1}>
      <Animated.View style={fadeStyle}>
        <Illustration illustration={illustration} width={frame.width} cornerRadius={4} />
      </Animated.View>
    </PositionedView>
  );
}
