import type { LineSegment } from "./geometry";

export type Cell = { row: number; column: number };

/** A straight run of cells; both ends are inclusive. */
export type CellRange = { start: Cell; end: Cell };

/** Square, indexed by row and then column. */
export type LetterGrid = string[][];

export function isSameCell(first: Cell, second: Cell): boolean {
  return first.row === second.row && first.column === second.column;
}

export function isInsideGrid({ row, column }: Cell, gridSize: number): boolean {
  "worklet";
  return row >= 0 && row < gridSize && column >= 0 && column < gridSize;
}

export function offsetCell(cell: Cell, direction: Cell, stepCount: number): Cell {
  "worklet";
  return {
    row: cell.row + direction.row * stepCount,
    column: cell.column + direction.column * stepCount,
  };
}

/** Returns an empty list when the range is not horizontal, vertical or diagonal. */
export function listRangeCells({ start, end }: CellRange): Cell[] {
  const rowDelta = end.row - start.row;
  const columnDelta = end.column - start.column;
  const stepCount = Math.max(Math.abs(rowDelta), Math.abs(columnDelta));
  const direction = { row: Math.sign(rowDelta), column: Math.sign(columnDelta) };
  if (!isSameCell(offsetCell(start, direction, stepCount), end)) return [];
  return Array.from({ length: stepCount + 1 }, (_, index) => offsetCell(start, direction, index));
}

export function readCells(grid: LetterGrid, cells: Cell[]): string {
  return cells.map(({ row, column }) => grid[row]?.[column]).join("");
}

/** Returns the text of every row, column and diagonal, in one reading direction. */
export function listGridLines(grid: LetterGrid): string[] {
  const lines = new Map<string, string>();
  grid.forEach((letters, row) =>
    letters.forEach((letter, column) => {
      const lineKeys = [
        `row ${row}`,
        `column ${column}`,
        `down ${row - column}`,
        `up ${row + column}`,
      ];
      lineKeys.forEach((key) => lines.set(key, (lines.get(key) ?? "") + letter));
    }),
  );
  return [...lines.values()];
}

/**
 * Snaps a drag from `start` to the nearest of the eight directions and keeps it inside the grid.
 * `pointer` is fractional, with whole numbers at cell centres.
 */
export function snapRangeEnd(start: Cell, pointer: Cell, gridSize: number): Cell {
  "worklet";
  const rowDelta = pointer.row - start.row;
  const columnDelta = pointer.column - start.column;
  const angle = Math.round(Math.atan2(rowDelta, columnDelta) / (Math.PI / 4)) * (Math.PI / 4);
  const direction = { row: Math.round(Math.sin(angle)), column: Math.round(Math.cos(angle)) };
  let stepCount = Math.round(
    (rowDelta * direction.row + columnDelta * direction.column) /
      (direction.row ** 2 + direction.column ** 2),
  );
  while (stepCount > 0 && !isInsideGrid(offsetCell(start, direction, stepCount), gridSize)) {
    stepCount -= 1;
  }
  return offsetCell(start, direction, stepCount);
}

/** Returns the line between the centres of the range's first and last cells. */
export function getRangeSegment({ start, end }: CellRange, cellSize: number): LineSegment {
  "worklet";
  return {
    start: { x: (start.column + 0.5) * cellSize, y: (start.row + 0.5) * cellSize },
    end: { x: (end.column + 0.5) * cellSize, y: (end.row + 0.5) * cellSize },
  };
}
