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

const Card = styled(ChildCard)<{ $isCompact: boolean }>`
  flex-grow: 1;
  justify-content: center;
  gap: ${({ $isCompact }) => ($isCompact ? 6 : 12)}px;
  padding: ${({ $isCompact }) => ($isCompact ? "12px 16px" : "20px 28px")};
`;

const TopicScroll = styled.ScrollView`
  flex-grow: 0;
`;

export const TodayLearningCard = memo(function TodayLearningCard() {
  const { t } = useTranslation("activity");
  const { isCompact } = useChildLayout();
  const lessons = useTodayTopics();

  return (
    <Card $isCompact={isCompact}>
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
        <TopicScroll horizontal>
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
