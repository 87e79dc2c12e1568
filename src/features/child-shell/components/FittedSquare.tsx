import { type ReactNode, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import styled from "styled-components/native";

type Props = { minSize: number; maxSize: number; renderContent: (size: number) => ReactNode };

const Area = styled.View<{ $minSize: number; $maxSize: number }>`
  flex-grow: 1;
  align-self: stretch;
  min-height: ${({ $minSize }) => $minSize}px;
  max-height: ${({ $maxSize }) => $maxSize}px;
`;

/** Out of flow, so that the content's size cannot change the measured area. */
const Content = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  align-items: center;
  justify-content: center;
`;

/** Takes the spare height of its column and renders the largest square that fits. */
export function FittedSquare({ minSize, maxSize, renderContent }: Props) {
  const [size, setSize] = useState(minSize);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSize(Math.floor(Math.min(layout.width, layout.height) / 2) * 2);
  }

  return (
    <Area $minSize={Math.min(minSize, maxSize)} $maxSize={maxSize} onLayout={handleLayout}>
      <Content>{renderContent(size)}</Content>
    </Area>
  );
}
