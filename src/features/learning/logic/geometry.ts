import { ILLUSTRATION_HEIGHT, ILLUSTRATION_WIDTH, type Point } from "../../../models/illustration";

export type Size = { width: number; height: number };
export type Rectangle = Point & Size;
export type LineSegment = { start: Point; end: Point };

export function getDistance(first: Point, second: Point): number {
  "worklet";
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the largest rectangle with an illustration's aspect ratio, centred inside `bounds`. */
export function fitIllustration(bounds: Rectangle, padding: number): Rectangle {
  const scale = Math.min(
    (bounds.width - 2 * padding) / ILLUSTRATION_WIDTH,
    (bounds.height - 2 * padding) / ILLUSTRATION_HEIGHT,
  );
  const width = ILLUSTRATION_WIDTH * scale;
  const height = ILLUSTRATION_HEIGHT * scale;
  const center = getCenter(bounds);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function scaleRectangle({ x, y, width, height }: Rectangle, scale: number): Rectangle {
  return { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
}

export function expandRectangle({ x, y, width, height }: Rectangle, margin: number): Rectangle {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Returns the width of the white border around a puzzle that is laid out in `area`. */
export function getBoardPadding(area: Size): number {
  return Math.min(area.width, area.height) < 420 ? 8 : 16;
}
