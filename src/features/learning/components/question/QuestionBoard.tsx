import { useState } from "react";
import styled from "styled-components/native";

import { useChildLayout } from "../../../../components/child/useChildLayout";
import { useActivityLayout } from "../../hooks/useActivityLayout";
import type { Question } from "../../logic/question";
import { CenteredScroll } from "../CenteredScroll";
import { ChoiceCard, type ChoiceStatus } from "./ChoiceCard";
import { QuestionCard } from "./QuestionCard";

type Props = {
  question: Question;
  caption?: string;
  isRevealed: boolean;
  isHintVisible?: boolean;
  rejectedIndexes?: readonly number[];
  onSelect: (choiceIndex: number) => void;
};

/** The longest labels, in characters at 100% text size, that suit three tiles in a row. */
const MAX_TILE_LABEL_LENGTHS = { phone: 10, tablet: 24 };

const Choices = styled.View<{ $isList: boolean; $gap: number; $minHeight: number }>`
  flex-direction: ${({ $isList }) => ($isList ? "column" : "row")};
  gap: ${({ $gap }) => $gap}px;
  margin-top: ${({ $gap }) => $gap}px;
  min-height: ${({ $minHeight }) => $minHeight}px;
`;

export function QuestionBoard(props: Props) {
  const { question, caption, isRevealed, isHintVisible = false, rejectedIndexes = [] } = props;
  const { fontScale } = useChildLayout();
  const { isPhone, isTall, gap } = useActivityLayout();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // When the content overflows, a vertical drag must scroll it instead of moving a card.
  const isDraggable = contentHeight <= Math.ceil(viewportHeight);
  const maxLabelLength = MAX_TILE_LABEL_LENGTHS[isPhone ? "phone" : "tablet"] / fontScale;
  const isList = question.choices.some(
    ({ label, picture }) => !picture || label.length > maxLabelLength,
  );

  function getChoiceStatus(index: number): ChoiceStatus {
    const isCorrect = index === question.correctIndex;
    if (isRevealed) return isCorrect ? "correct" : "rejected";
    if (isCorrect && isHintVisible) return "hinted";
    return rejectedIndexes.includes(index) ? "rejected" : "available";
  }

  return (
    <CenteredScroll
      scrollEnabled={!isDraggable}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
    >
      <QuestionCard question={question} caption={caption} isRevealed={isRevealed} />
      <Choices $isList={isList} $gap={gap} $minHeight={gap * (isTall ? 19 : 14)}>
        {question.choices.map((choice, index) => {
          // On a phone, the explanation takes the space of the other choices.
          const isHidden = isPhone && isList && isRevealed && index !== question.correctIndex;
          return isHidden ? null : (
            <ChoiceCard
              key={choice.label}
              choice={choice}
              status={getChoiceStatus(index)}
              isListItem={isList}
              isDraggable={isDraggable}
              onSelect={() => props.onSelect(index)}
            />
          );
        })}
      </Choices>
    </CenteredScroll>
  );
}
