import type { ReactNode } from "react";
import Svg, { Circle, Ellipse, Path, Rect } from "react-native-svg";
import styled from "styled-components/native";

type Percentage = `${number}%`;

type PositionProps = { left: Percentage; top: Percentage; width: number };
type SpriteProps = PositionProps & {
  /** The fraction of the sprite's height that lies above `top`. */
  anchorY?: number;
  children: ReactNode;
};
type ShapeProps = PositionProps & { color: string };

const Positioned = styled.View<{ $left: Percentage; $top: Percentage; $offsetY: number }>`
  position: absolute;
  left: ${({ $left }) => $left};
  top: ${({ $top }) => $top};
  margin-top: ${({ $offsetY }) => -$offsetY}px;
`;

/** Draws `children` in a square view box of 100 units. */
function Sprite({ left, top, width, anchorY = 0, children }: SpriteProps) {
  return (
    <Positioned $left={left} $top={top} $offsetY={width * anchorY} aria-hidden>
      <Svg width={width} height={width} viewBox="0 0 100 100">
        {children}
      </Svg>
    </Positioned>
  );
}

export const CLOUD_PATH =
  "M15 50a15 15 0 0 1 2-30 21 21 0 0 1 40-6 17 17 0 0 1 26 8 14 14 0 0 1 2 28z";

export function Cloud({ color, ...position }: ShapeProps) {
  return (
    <Sprite {...position}>
      <Path d={CLOUD_PATH} fill={color} transform="translate(0 2)" />
    </Sprite>
  );
}

export function Sun({ color, ...position }: ShapeProps) {
  return (
    <Sprite {...position} anchorY={0.62}>
      <Circle cx={50} cy={50} r={50} fill={color} opacity={0.35} />
      <Circle cx={50} cy={50} r={39} fill={color} />
    </Sprite>
  );
}

export function Moon({ color, ...position }: ShapeProps) {
  return (
    <Sprite {...position}>
      <Path d="M46 4a46 46 0 1 0 48 62A42 42 0 0 1 46 4z" fill={color} />
    </Sprite>
  );
}

export function Tree({ color, ...position }: ShapeProps) {
  return (
    <Sprite {...position} anchorY={0.85}>
      <Ellipse cx={50} cy={38} rx={26} ry={38} fill={color} />
      <Rect x={46} y={60} width={8} height={40} rx={4} fill={color} />
    </Sprite>
  );
}
