import { type ReactNode, useState } from "react";
import styled from "styled-components/native";

import type { Size } from "../logic/geometry";

type Props = { children: (size: Size) => ReactNode };

const Container = styled.View`
  flex: 1;
`;

/** Out of the layout flow, so the content's size cannot feed back into the measurement. */
const Content = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
`;

/** Fills the available space and renders `children` once its size is known. */
export function MeasuredArea({ children }: Props) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <Container testID="play-area" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Content>{size && children(size)}</Content>
    </Container>
  );
}
