import { ILLUSTRATION_HEIGHT, ILLUSTRATION_WIDTH, type Point } from "../../../models/illustration";
import type { Rectangle } from "./geometry";
import type { Random } from "./random";

/** 1 is a tab, -1 is a socket and 0 is the straight border of the picture. */
export type EdgeShape = number;

/** All geometry is in illustration coordinates. */
export type JigsawPiece = {
  index: number;
  row: number;
  column: number;
  edges: { top: EdgeShape; right: EdgeShape; bottom: EdgeShape; left: EdgeShape };
  cell: Rectangle;
  /** `cell` extended by its tabs and a margin for the outline stroke. */
  bounds: Rectangle;
  /** SVG path data. */
  outline: string;
};

/** Tab dimensions as multiples of the radius of the tab's circular head. */
const NECK_HALF_WIDTH = 0.62;
const NECK_HEIGHT = 0.22;
const SHOULDER_HALF_WIDTH = 0.95;
const TAB_HEIGHT = NECK_HEIGHT + Math.sqrt(1 - NECK_HALF_WIDTH ** 2) + 1;
const OUTLINE_MARGIN = 4;

function getGridSize(age: number): { rowCount: number; columnCount: number } {
  if (age <= 3) return { rowCount: 2, columnCount: 2 };
  if (age <= 5) return { rowCount: 2, columnCount: 3 };
  if (age <= 7) return { rowCount: 3, columnCount: 3 };
  return { rowCount: 3, columnCount: 4 };
}

/** Returns the path commands for one edge of an outline that runs clockwise. */
function traceEdge(start: Point, end: Point, shape: EdgeShape, radius: number): string {
  const lineToEnd = `L${end.x} ${end.y}`;
  if (shape === 0) return lineToEnd;

  const directionX = Math.sign(end.x - start.x);
  const directionY = Math.sign(end.y - start.y);
  function formatPoint(tangentOffset: number, normalOffset: number): string {
    const x = directionX * tangentOffset + directionY * normalOffset * shape;
    const y = directionY * tangentOffset - directionX * normalOffset * shape;
    return `${(start.x + end.x) / 2 + x * radius} ${(start.y + end.y) / 2 + y * radius}`;
  }
  return [
    `L${formatPoint(-SHOULDER_HALF_WIDTH, 0)}`,
    `Q${formatPoint(-NECK_HALF_WIDTH / 2, 0)} ${formatPoint(-NECK_HALF_WIDTH, NECK_HEIGHT)}`,
    `A${radius} ${radius} 0 1 ${shape > 0 ? 1 : 0} ${formatPoint(NECK_HALF_WIDTH, NECK_HEIGHT)}`,
    `Q${formatPoint(NECK_HALF_WIDTH / 2, 0)} ${formatPoint(SHOULDER_HALF_WIDTH, 0)}`,
    lineToEnd,
  ].join(" ");
}

function traceOutline(cell: Rectangle, edges: JigsawPiece["edges"], radius: number): string {
  const topLeft = { x: cell.x, y: cell.y };
  const topRight = { x: cell.x + cell.width, y: cell.y };
  const bottomRight = { x: topRight.x, y: cell.y + cell.height };
  const bottomLeft = { x: cell.x, y: bottomRight.y };
  return [
    `M${topLeft.x} ${topLeft.y}`,
    traceEdge(topLeft, topRight, edges.top, radius),
    traceEdge(topRight, bottomRight, edges.right, radius),
    traceEdge(bottomRight, bottomLeft, edges.bottom, radius),
    traceEdge(bottomLeft, topLeft, edges.left, radius),
    "Z",
  ].join(" ");
}

function getBounds(cell: Rectangle, edges: JigsawPiece["edges"], radius: number): Rectangle {
  const getMargin = (shape: EdgeShape) => OUTLINE_MARGIN + (shape > 0 ? TAB_HEIGHT * radius : 0);
  return {
    x: cell.x - getMargin(edges.left),
    y: cell.y - getMargin(edges.top),
    width: cell.width + getMargin(edges.left) + getMargin(edges.right),
    height: cell.height + getMargin(edges.top) + getMargin(edges.bottom),
  };
}

/** Cuts an illustration into 4 to 12 interlocking pieces, in row-major order. */
export function cutJigsaw(age: number, random: Random): JigsawPiece[] {
  const { rowCount, columnCount } = getGridSize(age);
  const width = ILLUSTRATION_WIDTH / columnCount;
  const height = ILLUSTRATION_HEIGHT / rowCount;
  const tabRadius = Math.min(width, height) * 0.125;
  const pickShape = () => (random() < 0.5 ? 1 : -1);

  const pieces: JigsawPiece[] = [];
  for (let index = 0; index < rowCount * columnCount; index += 1) {
    const row = Math.floor(index / columnCount);
    const column = index % columnCount;
    // The last piece of the previous row has a straight right edge, so column 0 gets one too.
    const edges = {
      top: 0 - (pieces[index - columnCount]?.edges.bottom ?? 0),
      left: 0 - (pieces[index - 1]?.edges.right ?? 0),
      right: column === columnCount - 1 ? 0 : pickShape(),
      bottom: row === rowCount - 1 ? 0 : pickShape(),
    };
    const cell = { x: column * width, y: row * height, width, height };
    const bounds = getBounds(cell, edges, tabRadius);
    const outline = traceOutline(cell, edges, tabRadius);
    pieces.push({ index, row, column, edges, cell, bounds, outline });
  }
  return pieces;
}
