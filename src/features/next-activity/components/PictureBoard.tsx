import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Text } from "react-native-paper";
import styled from "styled-components/native";

import { ChildCard } from "../../../components/child/ChildCard";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { Row } from "../../../components/Stack";

type Props = { title: string; children: ReactNode };

const SCROLL_CONTENT_STYLE = {
  flexGrow: 1,
  alignItems: "center",
  justifyContent: "center",
  gap: 4,
  paddingVertical: 8,
  paddingHorizontal: 12,
} as const;

const Board = styled(ChildCard)<{ $isNarrow: boolean }>`
  flex-grow: 1;
  flex-shrink: 1;
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 8px 16px;
  padding: 12px ${({ $isNarrow }) => ($isNarrow ? 4 : 24)}px;
`;

const ScrollingBoard = styled(ChildCard)`
  width: 100%;
  padding: 0;
  overflow: hidden;
`;

const SideTitle = styled(Text)<{ $fontScale: number }>`
  width: ${({ $fontScale }) => 56 * $fontScale}px;
  text-align: center;
`;

export const PictureRow = styled(Row)`
  max-width: 100%;
  flex-wrap: wrap;
  justify-content: center;
`;

/** A titled card of pictures. On a small phone they form one row that scrolls sideways. */
export function PictureBoard({ title, children }: Props) {
  const { fontScale, isCompact, isNarrow, isSmallPhone } = useChildLayout();

  if (isSmallPhone) {
    return (
      <ScrollingBoard>
        <ScrollView horizontal contentContainerStyle={SCROLL_CONTENT_STYLE}>
          <SideTitle role="heading" variant="labelMedium" $fontScale={fontScale}>
            {title}
          </SideTitle>
          {children}
        </ScrollView>
      </ScrollingBoard>
    );
  }
  return (
    <Board $isNarrow={isNarrow}>
      <Text role="heading" variant={isCompact ? "titleMedium" : "titleLarge"}>
        {title}
      </Text>
      <PictureRow $gap="sm">{children}</PictureRow>
    </Board>
  );
}
