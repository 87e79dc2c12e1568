import type { LessonContent } from "../../../../models/lesson";
import { DotsPractice } from "../dots/DotsPractice";
import { JigsawPractice } from "../jigsaw/JigsawPractice";
import { QuizPractice } from "../question/QuizPractice";
import { WordSearchPractice } from "../wordSearch/WordSearchPractice";

type Props = { lesson: LessonContent; age: number; onNext: () => void };

export function PracticeStep({ lesson, age, onNext }: Props) {
  switch (lesson.practiceType) {
    case "jigsaw":
      return <JigsawPractice data={lesson.practiceData} age={age} onNext={onNext} />;
    case "dots":
      return <DotsPractice data={lesson.practiceData} age={age} onNext={onNext} />;
    case "wordsearch":
      return <WordSearchPractice data={lesson.practiceData} age={age} onNext={onNext} />;
    case "quiz":
      return <QuizPractice data={lesson.practiceData} onNext={onNext} />;
  }
}
