import { listLessons } from "../../../../src/core/lessons";
import {
  createDots,
  isOutlineClosed,
  reduceDots,
} from "../../../../src/features/learning/logic/dots";
import { getCenter } from "../../../../src/features/learning/logic/geometry";
import {
  createJigsaw,
  listUnplacedPieces,
  reduceJigsaw,
} from "../../../../src/features/learning/logic/jigsaw";
import { createQuizRound, reduceQuizRound } from "../../../../src/features/learning/logic/quiz";
import {
  createWordSearch,
  listHiddenWords,
  reduceWordSearch,
} from "../../../../src/features/learning/logic/wordSearch";
import type { LessonContent, PracticeType } from "../../../../src/models/lesson";
import { findWordRange } from "../../../support/wordSearchSolver";

const SEEDS = [0, 1, 2027, 2 ** 31 - 2];
const GRID_SIZE_LIMITS = [6, 7, 9];

/** Returns one case for each lesson of `practiceType` at each age in its range. */
function listCases<Type extends PracticeType>(practiceType: Type) {
  return listLessons()
    .filter(
      (lesson): lesson is LessonContent & { practiceType: Type } =>
        lesson.practiceType === practiceType,
    )
    .flatMap((lesson) =>
      Array.from({ length: lesson.maxAge - lesson.minAge + 1 }, (_, index) => ({
        lesson,
        age: lesson.minAge + index,
      })),
    );
}

function solveWordSearch(options: Parameters<typeof createWordSearch>[0]) {
  const initialState = createWordSearch(options);
  const gridSize = initialState.grid.length;
  const getCell = (index: number) => ({
    row: Math.floor(index / gridSize),
    column: index % gridSize,
  });
  return initialState.placedWords.reduce((state, { word }) => {
    const { startIndex, endIndex } = findWordRange(state.grid.flat(), word);
    const range = { start: getCell(startIndex), end: getCell(endIndex) };
    return reduceWordSearch(state, { type: "dragRange", range });
  }, initialState);
}

test.each(listCases("jigsaw"))("jigsaw $lesson.id can be solved at age $age", ({ age }) => {
  const initialState = createJigsaw(age, age);

  const finalState = listUnplacedPieces(initialState).reduce(
    (state, piece) =>
      reduceJigsaw(state, { type: "dropPiece", piece, center: getCenter(piece.bounds) }),
    initialState,
  );

  expect(listUnplacedPieces(finalState)).toEqual([]);
});

test.each(listCases("dots"))("dots $lesson.id can be solved at age $age", ({ lesson }) => {
  const dotCount = lesson.practiceData.points.length;

  const finalState = [...Array(dotCount + 1).keys()].reduce(
    (state, visitIndex) => reduceDots(state, { type: "visitDot", visitIndex }),
    createDots(dotCount),
  );

  expect(isOutlineClosed(finalState)).toBe(true);
});

test.each(listCases("wordsearch"))(
  "word search $lesson.id can be solved at age $age on every screen size",
  ({ lesson, age }) => {
    const { words } = lesson.practiceData;

    const finalStates = SEEDS.flatMap((seed) =>
      GRID_SIZE_LIMITS.map((maxGridSize) => solveWordSearch({ words, age, maxGridSize, seed })),
    );

    expect(finalStates.flatMap(listHiddenWords)).toEqual([]);
    expect(
      Math.min(...finalStates.map(({ foundWords }) => foundWords.length)),
    ).toBeGreaterThanOrEqual(3);
  },
);

test.each(listCases("quiz"))("quiz $lesson.id can be solved at age $age", ({ lesson }) => {
  const rounds = lesson.practiceData.questions.map((question) =>
    question.choices.reduce(
      (state, _choice, choiceIndex) =>
        reduceQuizRound(state, { type: "selectChoice", choiceIndex }),
      createQuizRound(question),
    ),
  );

  expect(rounds.filter(({ isSolved }) => !isSolved)).toEqual([]);
});
