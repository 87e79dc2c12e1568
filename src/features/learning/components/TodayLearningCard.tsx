import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import styled from "styled-components/native";

import { ChildCard } from "../../../components/child/ChildCard";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { MutedText } from "../../../components/ColoredText";
import { IconBadge } from "../../../components/IconBadge";
import { Row } from "../../../components/Stack";
import { useTodayTopics } from "../hooks/useTodayTopics";
import { TopicChip } from "./TopicChip";

const Card = styled(ChildCard)<{ $isCompact: boolean; $inset: number }>`
  flex-grow: 1;
  justify-content: center;
  gap: ${({ $isCompact }) => ($isCompact ? 6 : 12)}px;
  padding: ${({ $isCompact }) => ($isCompact ? 12 : 20)}px ${({ $inset }) => $inset}px;
  overflow: hidden;
`;

/** Extends over the card's padding, so that a chip scrolls out at the card's edge. */
const TopicScroll = styled.ScrollView<{ $inset: number }>`
  flex-grow: 0;
  margin: 0 ${({ $inset }) => -$inset}px;
`;

export const TodayLearningCard = memo(function TodayLearningCard() {
  const { t } = useTranslation("activity");
  const { isCompact } = useChildLayout();
  const lessons = useTodayTopics();
  const inset = isCompact ? 16 : 28;

  return (
    <Card $isCompact={isCompact} $inset={inset}>
      <Text role="heading" variant={isCompact ? "titleMedium" : "titleLarge"}>
        {t("today.title")}
      </Text>
      {lessons.length === 0 ? (
        <Row $gap={isCompact ? "sm" : "md"}>
          <IconBadge icon="sprout" tone="break" size={isCompact ? 40 : 56} />
          <MutedText variant={isCompact ? "titleSmall" : "titleLarge"}>
            {t("today.empty")}
          </MutedText>
        </Row>
      ) : (
        // One scrolling row keeps the card's height constant, so the robot and the disc do not move.
        <TopicScroll horizontal $inset={inset} contentContainerStyle={{ paddingHorizontal: inset }}>
          <Row $gap="sm">
            {lessons.map((lesson) => (
              <TopicChip key={lesson.id} lesson={lesson} isLarge={!isCompact} />
            ))}
          </Row>
        </TopicScroll>
      )}
    </Card>
  );
});
