import { useState } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { MutedText } from "../../../components/ColoredText";
import { PressableSurface } from "../../../components/PressableSurface";
import { Column } from "../../../components/Stack";
import { listTopics } from "../../../core/lessons";
import { LessonDetails } from "./LessonDetails";
import { TopicChip } from "./TopicChip";

type Props = {
  /** The events of the period to show. The list does not filter them by date. */
  learningEvents: readonly { lessonId: string }[];
};

const Chips = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${({ theme }) => theme.spacing.sm}px;
`;

const ChipButton = styled(PressableSurface)`
  max-width: 100%;
  min-height: ${({ theme }) => theme.touchTarget.parent}px;
  padding: 4px 0;
`;

/** Each topic once, as a chip that expands to show what was learned. */
export function LearningTopicList({ learningEvents }: Props) {
  const { t } = useTranslation("activity");
  const [expandedLessonId, setExpandedLessonId] = useState<string | null>(null);
  const lessons = listTopics(learningEvents);
  const expandedLesson = lessons.find(({ id }) => id === expandedLessonId);

  if (lessons.length === 0) {
    return <MutedText variant="bodyLarge">{t("today.empty")}</MutedText>;
  }
  return (
    <Column $gap="sm">
      <Chips>
        {lessons.map((lesson) => {
          const isExpanded = lesson === expandedLesson;
          return (
            <ChipButton
              key={lesson.id}
              aria-label={t("details.openLabel", { topic: lesson.topic })}
              aria-expanded={isExpanded}
              onPress={() => setExpandedLessonId(isExpanded ? null : lesson.id)}
            >
              <TopicChip lesson={lesson} isSelected={isExpanded} />
            </ChipButton>
          );
        })}
      </Chips>
      {expandedLesson && <LessonDetails lesson={expandedLesson} />}
    </Column>
  );
}
