import { useReducer, useState } from "react";
import { useTranslation } from "react-i18next";

import type { QuizPracticeData, QuizQuestion } from "../../../../models/lesson";
import { isHintVisible } from "../../logic/assistance";
import { listQuestionTexts } from "../../logic/question";
import { createQuizRound, reduceQuizRound } from "../../logic/quiz";
import { PracticeLayout } from "../PracticeLayout";
import { QuestionBoard } from "./QuestionBoard";

type Props = { data: QuizPracticeData; onNext: () => void };

type RoundProps = { question: QuizQuestion; caption: string; onNext: () => void };

function QuizRound({ question, caption, onNext }: RoundProps) {
  const { t } = useTranslation("activity");
  const [state, dispatch] = useReducer(reduceQuizRound, question, createQuizRound);
  const message = t(`quiz.${state.lastResult}`);
  const questionTexts = listQuestionTexts(question);
  const unsolvedTexts =
    state.lastResult === "none" ? [...questionTexts, message] : [message, ...questionTexts];

  return (
    <PracticeLayout
      message={message}
      spokenTexts={state.isSolved ? [message, question.explanation] : unsolvedTexts}
      lastResult={state.lastResult}
      isComplete={state.isSolved}
      onHelp={() => dispatch({ type: "requestHelp" })}
      onNext={onNext}
    >
      <QuestionBoard
        question={question}
        caption={caption}
        isRevealed={state.isSolved}
        isHintVisible={isHintVisible(state)}
        rejectedIndexes={state.rejectedIndexes}
        onSelect={(choiceIndex) => dispatch({ type: "selectChoice", choiceIndex })}
      />
    </PracticeLayout>
  );
}

export function QuizPractice({ data: { questions }, onNext }: Props) {
  const { t } = useTranslation("activity");
  const [index, setIndex] = useState(0);
  const question = questions[index];
  const isLastQuestion = index === questions.length - 1;

  return (
    question && (
      <QuizRound
        key={index}
        question={question}
        caption={t("quiz.progress", { number: index + 1, total: questions.length })}
        onNext={isLastQuestion ? onNext : () => setIndex(index + 1)}
      />
    )
  );
}
