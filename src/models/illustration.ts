export const ILLUSTRATION_WIDTH = 400;
export const ILLUSTRATION_HEIGHT = 300;

export type Point = { x: number; y: number };

type ShapeStyle = {
  /** Defaults to no fill. */
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
  /** An SVG transform list, such as "rotate(30 200 150)". */
  transform?: string;
};

type ShapeGeometry =
  | { type: "path"; d: string }
  | { type: "circle"; cx: number; cy: number; r: number }
  | { type: "ellipse"; cx: number; cy: number; rx: number; ry: number }
  | { type: "rect"; x: number; y: number; width: number; height: number; rx?: number };

export type IllustrationShape = ShapeGeometry & ShapeStyle;

export type IllustrationData = {
  id: string;
  /** The text alternative for screen readers. */
  description: string;
  /** In painting order, back to front. */
  shapes: IllustrationShape[];
};
