import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { LessonContent } from "../../../../models/lesson";
import { getCheckQuestion, listQuestionTexts } from "../../logic/question";
import { QuestionBoard } from "../question/QuestionBoard";
import { StepLayout } from "../StepLayout";

type Props = { lesson: LessonContent; onNext: (isCorrect: boolean) => void };

/** One attempt. Any answer reveals the right one with its explanation. */
export function CheckQuestionStep({ lesson, onNext }: Props) {
  const { t } = useTranslation("activity");
  const [answerIndex, setAnswerIndex] = useState<number | null>(null);
  const question = getCheckQuestion(lesson);
  const isAnswered = answerIndex !== null;
  const isCorrect = answerIndex === question.correctIndex;
  const answeredMessage = isCorrect ? t("quiz.correct") : t("question.otherAnswer");
  const message = isAnswered ? answeredMessage : t("quiz.none");

  return (
    <StepLayout
      message={message}
      spokenTexts={
        isAnswered ? [message, question.explanation] : [...listQuestionTexts(question), message]
      }
      robotPose={isAnswered ? "cheer" : "think"}
      action={isAnswered ? { kind: "next", onPress: () => onNext(isCorrect) } : undefined}
    >
      <QuestionBoard
        question={question}
        isRevealed={isAnswered}
        onSelect={(choiceIndex) => setAnswerIndex((firstAnswer) => firstAnswer ?? choiceIndex)}
      />
    </StepLayout>
  );
}
