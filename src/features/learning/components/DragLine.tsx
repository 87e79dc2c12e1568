import Animated, { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import { Path } from "react-native-svg";

import type { LineSegment } from "../logic/geometry";

type Props = { segment: SharedValue<LineSegment | null>; color: string; width: number };

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** An SVG line that follows a drag on the UI thread. It is invisible while `segment` is null. */
export function DragLine({ segment, color, width }: Props) {
  const animatedProps = useAnimatedProps(() => {
    const line = segment.get();
    return { d: line ? `M${line.start.x} ${line.start.y} L${line.end.x} ${line.end.y}` : "M0 0" };
  });
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      fill="none"
    />
  );
}
