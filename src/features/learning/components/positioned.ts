import styled, { css } from "styled-components/native";

import type { Rectangle } from "../logic/geometry";

type PositionProps = { $frame: Rectangle };

const absolutePosition = css<PositionProps>`
  position: absolute;
  left: ${({ $frame }) => $frame.x}px;
  top: ${({ $frame }) => $frame.y}px;
  width: ${({ $frame }) => $frame.width}px;
  height: ${({ $frame }) => $frame.height}px;
`;

export const PositionedView = styled.View<PositionProps>`
  ${absolutePosition}
`;

export const PositionedPressable = styled.Pressable<PositionProps>`
  ${absolutePosition}
  align-items: center;
  justify-content: center;
`;

/** The white card behind a puzzle. */
export const BoardCard = styled(PositionedView)<{ $padding: number }>`
  border-radius: ${({ theme, $padding }) => Math.min(theme.shape.childCard, 2 * $padding)}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
