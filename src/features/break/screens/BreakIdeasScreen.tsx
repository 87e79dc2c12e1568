import { useState } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { ChildCard } from "../../../components/child/ChildCard";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { PictureCard } from "../../../components/pictures/PictureCard";
import { OffScreenLayout } from "../components/OffScreenLayout";

type Props = { onClose: () => void };

const IDEAS = ["stretch", "drink", "window", "music"] as const;
const BOARD_GAP = 16;
const BOARD_MARGIN = 28;
const MAX_CARD_SIZE = 300;

const Board = styled(ChildCard)<{ $width: number }>`
  width: ${({ $width }) => $width}px;
  align-self: center;
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
  gap: ${BOARD_GAP}px;
  padding: ${BOARD_GAP}px;
`;

export function BreakIdeasScreen({ onClose }: Props) {
  const { t } = useTranslation("child");
  const { width, isLandscape } = useChildLayout();
  const [selectedIdea, setSelectedIdea] = useState<(typeof IDEAS)[number]>();
  const columnCount = isLandscape ? 4 : 2;
  const totalGapWidth = (columnCount + 1) * BOARD_GAP;
  const availableWidth = width - 2 * BOARD_MARGIN - totalGapWidth;
  const cardSize = Math.min(MAX_CARD_SIZE, Math.floor(availableWidth / columnCount));

  return (
    <OffScreenLayout message={t(`ideas.${selectedIdea ?? "prompt"}`)} onClose={onClose}>
      <Board $width={columnCount * cardSize + totalGapWidth}>
        {IDEAS.map((idea) => (
          <PictureCard
            key={idea}
            name={idea}
            size={cardSize}
            isSelected={idea === selectedIdea}
            onPress={() => setSelectedIdea(idea === selectedIdea ? undefined : idea)}
          />
        ))}
      </Board>
    </OffScreenLayout>
  );
}
