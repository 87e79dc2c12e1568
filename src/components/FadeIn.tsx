import type { ViewProps } from "react-native";
import Animated from "react-native-reanimated";
import { useTheme } from "styled-components/native";

const FADE_KEYFRAMES = { from: { opacity: 0 }, to: { opacity: 1 } };

/** Fades in when it mounts. A fade is not movement, so it also runs under reduced motion. */
export function FadeIn({ style, ...props }: ViewProps) {
  const { fadeDurationMs } = useTheme();

  return (
    <Animated.View
      {...props}
      style={[style, { animationName: FADE_KEYFRAMES, animationDuration: fadeDurationMs }]}
    />
  );
}
