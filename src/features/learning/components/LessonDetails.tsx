import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import styled from "styled-components/native";

import { MutedText } from "../../../components/ColoredText";
import { Column } from "../../../components/Stack";
import type { LessonContent } from "../../../models/lesson";

type Props = { lesson: LessonContent };

const Panel = styled(Column)`
  padding: ${({ theme }) => theme.spacing.lg}px;
  border-radius: ${({ theme }) => theme.shape.medium}px;
  background-color: ${({ theme }) => theme.colors.surfaceVariant};
`;

/** A lesson's content for a parent. It omits the child's answer, since lessons are not scored. */
export function LessonDetails({ lesson }: Props) {
  const { t } = useTranslation("activity");
  const sections = [
    { title: t("details.tip"), text: lesson.tip },
    { title: t("details.question"), text: `${lesson.question} ${lesson.explanation}` },
    { title: t("details.wrapUp"), text: lesson.wrapUp },
  ];
  return (
    <Panel>
      {sections.map(({ title, text }) => (
        <Column key={title} $gap="xs">
          <MutedText variant="labelMedium">{title}</MutedText>
          <Text variant="bodyLarge">{text}</Text>
        </Column>
      ))}
    </Panel>
  );
}
