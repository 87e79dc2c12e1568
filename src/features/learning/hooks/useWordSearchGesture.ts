import { type PanGesture, usePanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Point } from "../../../models/illustration";
import type { LineSegment } from "../logic/geometry";
import { type Cell, type CellRange, getRangeSegment, snapRangeEnd } from "../logic/letterGrid";

type Options = { gridSize: number; cellSize: number; onDragEnd: (range: CellRange) => void };

type WordSearchGesture = { pan: PanGesture; dragSegment: SharedValue<LineSegment | null> };

/** Tracks a drag across the letter grid on the UI thread and reports its range on release. */
export function useWordSearchGesture({
  gridSize,
  cellSize,
  onDragEnd,
}: Options): WordSearchGesture {
  const dragSegment = useSharedValue<LineSegment | null>(null);
  const startCell = useSharedValue<Cell>({ row: 0, column: 0 });

  function getDragRange({ x, y }: Point): CellRange {
    "worklet";
    const start = startCell.get();
    const pointer = { row: y / cellSize - 0.5, column: x / cellSize - 0.5 };
    return { start, end: snapRangeEnd(start, pointer, gridSize) };
  }

  const pan = usePanGesture({
    testID: "word-search-grid",
    onBegin: ({ x, y }) => {
      startCell.set({ row: Math.floor(y / cellSize), column: Math.floor(x / cellSize) });
    },
    onUpdate: (event) => {
      dragSegment.set(getRangeSegment(getDragRange(event), cellSize));
    },
    onDeactivate: (event) => {
      dragSegment.set(null);
      if (!event.canceled) scheduleOnRN(onDragEnd, getDragRange(event));
    },
  });
  return { pan, dragSegment };
}
