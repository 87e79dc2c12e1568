import styled, { useTheme } from "styled-components/native";

import { ChildCard } from "../../../../components/child/ChildCard";
import { ColoredText, MutedText } from "../../../../components/ColoredText";
import { Icon } from "../../../../components/Icon";
import { AnswerPicture } from "../../../../components/illustration";
import { Fill } from "../../../../components/Stack";
import { useActivityLayout } from "../../hooks/useActivityLayout";
import type { Question } from "../../logic/question";

type Props = { question: Question; caption?: string; isRevealed: boolean };

const Card = styled(ChildCard)<{ $gap: number }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap }) => $gap * 1.5}px;
  padding: ${({ $gap }) => $gap * 2}px;
`;

const Texts = styled(Fill)`
  gap: ${({ theme }) => theme.spacing.xs}px;
`;

const AnswerSlot = styled.View<{ $size: number; $isFilled: boolean }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ $size }) => $size / 5}px;
  border-width: 3px;
  border-style: ${({ $isFilled }) => ($isFilled ? "solid" : "dashed")};
  border-color: ${({ theme }) => theme.tones.break.color};
`;

/** The question and the drop target for its answer. Once revealed, it shows the explanation. */
export function QuestionCard({ question, caption, isRevealed }: Props) {
  const { colors, tones } = useTheme();
  const { isCompact, isPhone, gap, textVariant } = useActivityLayout();
  const picture = question.choices[question.correctIndex]?.picture;
  const slotSize = gap * (isCompact ? 6.5 : 8);
  const tabletVariant = isCompact ? "headlineSmall" : "headlineLarge";

  return (
    <Card $gap={gap}>
      <Texts>
        {caption !== undefined && <MutedText variant="labelLarge">{caption}</MutedText>}
        <ColoredText
          role="heading"
          variant={isPhone ? "titleLarge" : tabletVariant}
          $color={colors.onSurface}
        >
          {question.question}
        </ColoredText>
        {isRevealed && (
          <ColoredText variant={textVariant} $color={tones.break.color}>
            {question.explanation}
          </ColoredText>
        )}
      </Texts>
      {!(isPhone && isRevealed) && (
        <AnswerSlot aria-hidden $size={slotSize} $isFilled={isRevealed}>
          {isRevealed && picture ? (
            <AnswerPicture picture={picture} size={slotSize * 0.75} />
          ) : (
            <Icon
              name={isRevealed ? "check-bold" : "help"}
              size={slotSize / 2}
              color={tones.break.color}
            />
          )}
        </AnswerSlot>
      )}
    </Card>
  );
}
