import { type Dispatch, useEffect } from "react";
import { type PanGesture, usePanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Point } from "../../../models/illustration";
import type { DotsAction } from "../logic/dots";
import { getDistance, type LineSegment } from "../logic/geometry";

type Options = {
  /** In the coordinates of the view that receives the gesture. */
  points: Point[];
  hitRadius: number;
  visitCount: number;
  dispatch: Dispatch<DotsAction>;
};

type DotsGesture = { pan: PanGesture; dragSegment: SharedValue<LineSegment | null> };

/** Joins the dots that a finger passes in order. React renders once a dot, not once a frame. */
export function useDotsGesture({ points, hitRadius, visitCount, dispatch }: Options): DotsGesture {
  const dragSegment = useSharedValue<LineSegment | null>(null);
  const nextVisitIndex = useSharedValue(visitCount);
  const hasVisitedDot = useSharedValue(false);

  useEffect(() => nextVisitIndex.set(visitCount), [nextVisitIndex, visitCount]);

  function trackPointer(pointer: Point) {
    "worklet";
    const visitIndex = nextVisitIndex.get();
    const nextPoint = points[visitIndex % points.length];
    if (nextPoint && getDistance(pointer, nextPoint) <= hitRadius) {
      nextVisitIndex.set(visitIndex + 1);
      hasVisitedDot.set(true);
      scheduleOnRN(dispatch, { type: "visitDot", visitIndex });
    }
    const lastPoint = points[nextVisitIndex.get() - 1];
    dragSegment.set(lastPoint ? { start: lastPoint, end: pointer } : null);
  }

  const touchStart = useSharedValue<Point>({ x: 0, y: 0 });
  const pan = usePanGesture({
    enabled: visitCount <= points.length,
    testID: "dots-board",
    onBegin: ({ x, y }) => {
      touchStart.set({ x, y });
    },
    onActivate: () => {
      hasVisitedDot.set(false);
      trackPointer(touchStart.get());
    },
    onUpdate: ({ x, y }) => {
      trackPointer({ x, y });
    },
    onDeactivate: ({ canceled }) => {
      dragSegment.set(null);
      if (!canceled && !hasVisitedDot.get()) scheduleOnRN(dispatch, { type: "miss" });
    },
  });
  return { pan, dragSegment };
}
