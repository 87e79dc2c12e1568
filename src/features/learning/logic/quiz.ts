import type { QuizQuestion } from "../../../models/lesson";
import {
  type AssistanceState,
  INITIAL_ASSISTANCE,
  recordFailedAttempt,
  recordHelpRequest,
  recordSuccess,
} from "./assistance";

export type QuizState = AssistanceState & {
  question: QuizQuestion;
  rejectedIndexes: number[];
  isSolved: boolean;
};

export type QuizAction = { type: "selectChoice"; choiceIndex: number } | { type: "requestHelp" };

/** Returns the state for one question of a quiz. */
export function createQuizRound(question: QuizQuestion): QuizState {
  return { ...INITIAL_ASSISTANCE, question, rejectedIndexes: [], isSolved: false };
}

function solveQuestion(state: QuizState): QuizState {
  return { ...state, isSolved: true };
}

export function reduceQuizRound(state: QuizState, action: QuizAction): QuizState {
  if (state.isSolved) return state;
  if (action.type === "requestHelp") return recordHelpRequest(state, solveQuestion);
  if (action.choiceIndex === state.question.correctIndex)
    return recordSuccess(solveQuestion(state));
  const rejectedIndexes = [...state.rejectedIndexes, action.choiceIndex];
  return recordFailedAttempt({ ...state, rejectedIndexes }, solveQuestion);
}
