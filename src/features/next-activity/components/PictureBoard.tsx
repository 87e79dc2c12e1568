import type { ReactNode } from "react";
import { Text } from "react-native-paper";
import styled from "styled-components/native";

import { ChildCard } from "../../../components/child/ChildCard";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { Row } from "../../../components/Stack";

type Props = { title: string; children: ReactNode };

const Board = styled(ChildCard)`
  flex-grow: 1;
  flex-shrink: 1;
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 8px 16px;
  padding: 12px 4px;
`;

export function PictureBoard({ title, children }: Props) {
  const { isCompact } = useChildLayout();

  return (
    <Board>
      <Text role="heading" variant={isCompact ? "titleMedium" : "titleLarge"}>
        {title}
      </Text>
      {children}
    </Board>
  );
}

export const PictureRow = styled(Row)`
  max-width: 100%;
  flex-wrap: wrap;
  justify-content: center;
`;
