import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import styled from "styled-components/native";

import { Row } from "./Stack";

type Props = { leading?: ReactNode; trailing?: ReactNode; children: ReactNode };

/** Wide enough for a long word at the default text size. */
const MIN_TITLE_WIDTH = 104;

const TitleArea = styled.View<{ $fontScale: number }>`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: ${({ $fontScale }) => MIN_TITLE_WIDTH * $fontScale}px;
`;

/** At large text, `trailing` moves to its own line rather than splitting the title's words. */
export function TitleRow({ leading, trailing, children }: Props) {
  const { fontScale } = useWindowDimensions();

  return (
    <Row $isWrapping>
      {leading}
      <TitleArea $fontScale={fontScale}>{children}</TitleArea>
      {trailing}
    </Row>
  );
}
