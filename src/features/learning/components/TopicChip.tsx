import styled, { useTheme } from "styled-components/native";

import { ColoredText } from "../../../components/ColoredText";
import { Icon } from "../../../components/Icon";
import type { LessonContent } from "../../../models/lesson";
import { SUBJECT_TONES } from "./subjectTones";

type Props = { lesson: LessonContent; isLarge?: boolean; isSelected?: boolean };

const Chip = styled.View<{ $background: string; $isLarge: boolean }>`
  max-width: 100%;
  min-height: ${({ $isLarge }) => ($isLarge ? 56 : 40)}px;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: 4px ${({ $isLarge }) => ($isLarge ? 18 : 12)}px;
  border-radius: ${({ theme, $isLarge }) => ($isLarge ? theme.shape.card : theme.shape.small)}px;
  background-color: ${({ $background }) => $background};
`;

export function TopicChip({ lesson, isLarge = false, isSelected = false }: Props) {
  const tone = useTheme().tones[SUBJECT_TONES[lesson.subject]];
  const color = isSelected ? tone.onColor : tone.onContainer;
  return (
    <Chip $background={isSelected ? tone.color : tone.container} $isLarge={isLarge}>
      <Icon name={lesson.icon} size={isLarge ? 28 : 20} color={color} />
      <ColoredText variant={isLarge ? "titleLarge" : "labelLarge"} $color={color}>
        {lesson.topic}
      </ColoredText>
    </Chip>
  );
}
