import { useTranslation } from "react-i18next";

import { IconBadge } from "../../../../components/IconBadge";
import { Row } from "../../../../components/Stack";
import type { LessonContent } from "../../../../models/lesson";
import { useWordingContext } from "../../../child-shell";
import { useActivityLayout } from "../../hooks/useActivityLayout";
import { LessonCard } from "../LessonCard";
import { LessonText } from "../LessonText";
import { StepLayout } from "../StepLayout";

type Props = { lesson: LessonContent; onFinish: () => void };

export function WrapUpStep({ lesson, onFinish }: Props) {
  const { t } = useTranslation("activity");
  const badgeSize = useActivityLayout().isPhone ? 32 : 48;
  const title = t("wrapUp.title");
  const message = t("wrapUp.prompt", { context: useWordingContext() });
  const { practiceData } = lesson;
  const illustrationId = "illustrationId" in practiceData ? practiceData.illustrationId : undefined;

  return (
    <StepLayout
      message={message}
      spokenTexts={[title, lesson.explanation, lesson.wrapUp, message]}
      robotPose="cheer"
      action={{ kind: "finish", onPress: onFinish }}
    >
      <LessonCard lesson={lesson} title={title} illustrationId={illustrationId}>
        <Row>
          <IconBadge icon="check-bold" tone="break" size={badgeSize} />
          <LessonText>{lesson.explanation}</LessonText>
        </Row>
        <Row>
          <IconBadge icon="star" tone="warning" size={badgeSize} />
          <LessonText>{lesson.wrapUp}</LessonText>
        </Row>
      </LessonCard>
    </StepLayout>
  );
}
