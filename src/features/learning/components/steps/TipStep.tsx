import { useTranslation } from "react-i18next";

import type { LessonContent } from "../../../../models/lesson";
import { LessonCard } from "../LessonCard";
import { LessonText } from "../LessonText";
import { StepLayout } from "../StepLayout";

type Props = { lesson: LessonContent; onNext: () => void };

export function TipStep({ lesson, onNext }: Props) {
  const { t } = useTranslation("activity");
  const message = t("tip.prompt");
  // A dots lesson reveals its picture only when the outline is complete.
  const illustrationId =
    lesson.practiceType === "jigsaw" ? lesson.practiceData.illustrationId : undefined;

  return (
    <StepLayout
      message={message}
      spokenTexts={[lesson.topic, lesson.tip, message]}
      robotPose="wave"
      action={{ kind: "next", onPress: onNext }}
    >
      <LessonCard lesson={lesson} title={lesson.topic} illustrationId={illustrationId}>
        <LessonText>{lesson.tip}</LessonText>
      </LessonCard>
    </StepLayout>
  );
}
