import { useRef, useState } from "react";

import { useServices } from "../../../atoms/serviceAtoms";
import { logError } from "../../../core/async/logError";
import type { LessonContent } from "../../../models/lesson";
import type { ActivityStep } from "../logic/activitySteps";
import { ActivityFrame } from "./ActivityFrame";
import { CheckQuestionStep } from "./steps/CheckQuestionStep";
import { PracticeStep } from "./steps/PracticeStep";
import { TipStep } from "./steps/TipStep";
import { WrapUpStep } from "./steps/WrapUpStep";

type Props = { lesson: LessonContent; age: number; onClose: () => void };

export function LessonPlayer({ lesson, age, onClose }: Props) {
  const { tablet } = useServices();
  const [step, setStep] = useState<ActivityStep>("tip");
  const isRecorded = useRef(false);

  /** Records on reaching the wrap-up, so the lesson counts however the child leaves that step. */
  function completeLesson(isCorrect: boolean) {
    if (isRecorded.current) return;
    isRecorded.current = true;
    tablet.recordLearningEvent(lesson.id, isCorrect).catch(logError);
    setStep("wrapUp");
  }

  return (
    <ActivityFrame step={step} onClose={onClose}>
      {step === "tip" && <TipStep lesson={lesson} onNext={() => setStep("practice")} />}
      {step === "practice" && (
        <PracticeStep lesson={lesson} age={age} onNext={() => setStep("question")} />
      )}
      {step === "question" && <CheckQuestionStep lesson={lesson} onNext={completeLesson} />}
      {step === "wrapUp" && <WrapUpStep lesson={lesson} onFinish={onClose} />}
    </ActivityFrame>
  );
}
