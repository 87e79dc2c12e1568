import { useState } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { Card } from "../../../components/Card";
import { MutedText } from "../../../components/ColoredText";
import { FieldMessage } from "../../../components/forms/FieldMessage";
import { useFormField } from "../../../components/forms/useFormField";
import type { PictureName } from "../../../components/pictures/Picture";
import { PictureCard } from "../../../components/pictures/PictureCard";
import { MAX_ITEM_COUNTS } from "../logic/scheduleSchema";
import { toggleItem } from "../logic/toggleItem";

type Props = {
  name: keyof typeof MAX_ITEM_COUNTS;
  title: string;
  hint: string;
  options: readonly PictureName[];
  /** Numbers the pictures in the order in which they were chosen. */
  isOrdered?: boolean;
};

const CARD_SIZE = 80;

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  margin: 0 -5px;
`;

const Cell = styled.View<{ $columnCount: number }>`
  min-width: ${({ $columnCount }) => Math.floor(10000 / $columnCount) / 100}%;
  padding: 5px;
`;

export function PictureChooser({ name, title, hint, options, isOrdered = false }: Props) {
  const { t } = useTranslation("schedule");
  const { value: selection, setValue } = useFormField<PictureName[]>(name);
  const [gridWidth, setGridWidth] = useState(0);
  const [isOverLimit, setIsOverLimit] = useState(false);
  const maxCount = MAX_ITEM_COUNTS[name];
  const columnCount = Math.min(5, Math.max(3, Math.floor(gridWidth / (CARD_SIZE + 10))));

  function togglePicture(picture: PictureName) {
    const nextSelection = toggleItem(selection, picture);
    const isAllowed = nextSelection.length <= maxCount;
    setIsOverLimit(!isAllowed);
    if (isAllowed) {
      setValue(nextSelection);
    }
  }

  return (
    <Card
      title={title}
      action={
        <MutedText variant="labelMedium">
          {t("next.selectionCount", { selectedCount: selection.length, maxCount })}
        </MutedText>
      }
    >
      <MutedText variant="bodyMedium">{hint}</MutedText>
      <Grid
        role="group"
        aria-label={title}
        onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}
      >
        {options.map((picture) => {
          const index = selection.indexOf(picture);
          return (
            <Cell key={picture} $columnCount={columnCount}>
              <PictureCard
                name={picture}
                size={CARD_SIZE}
                isSelected={index >= 0}
                stepNumber={isOrdered && index >= 0 ? index + 1 : undefined}
                onPress={() => togglePicture(picture)}
              />
            </Cell>
          );
        })}
      </Grid>
      <FieldMessage error={isOverLimit ? t("next.limitReached", { maxCount }) : undefined} />
    </Card>
  );
}
