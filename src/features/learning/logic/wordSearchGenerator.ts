import { containsBlockedWord } from "./blockedWords";
import {
  type Cell,
  type CellRange,
  isInsideGrid,
  type LetterGrid,
  listGridLines,
  listRangeCells,
  offsetCell,
} from "./letterGrid";
import { createRandom, type Random, shuffleItems } from "./random";

export type PlacedWord = CellRange & { word: string };

export type WordSearchPuzzle = { grid: LetterGrid; placedWords: PlacedWord[] };

export type WordSearchOptions = {
  /** Upper-case A-Z, most important first. */
  words: readonly string[];
  age: number;
  /** The number of cells that fit across the screen. Values below MINIMUM_GRID_SIZE are raised. */
  maxGridSize: number;
  seed: number;
};

type Difficulty = { gridSize: number; wordCount: number; directions: Cell[] };

const MINIMUM_GRID_SIZE = 6;
const MAX_ATTEMPT_COUNT = 500;
const FILLER_LETTERS = "AABCDEEEFGHIJKLLMNNOOPRRSSTTUVWY";

const RIGHT = { row: 0, column: 1 };
const DOWN = { row: 1, column: 0 };
const DOWN_RIGHT = { row: 1, column: 1 };
const UP_RIGHT = { row: -1, column: 1 };
const LEFT = { row: 0, column: -1 };
const UP = { row: -1, column: 0 };

export function getWordSearchDifficulty(age: number): Difficulty {
  if (age <= 7) return { gridSize: 6, wordCount: 3, directions: [RIGHT, DOWN] };
  if (age <= 9) return { gridSize: 7, wordCount: 4, directions: [RIGHT, DOWN, DOWN_RIGHT] };
  return { gridSize: 9, wordCount: 5, directions: [RIGHT, DOWN, DOWN_RIGHT, UP_RIGHT, LEFT, UP] };
}

/** Maps "row,column" to the letter that a placed word has put there. */
type PlacedLetters = Map<string, string>;

function getCellKey({ row, column }: Cell): string {
  return `${row},${column}`;
}

function findFreeRange(
  word: string,
  letters: PlacedLetters,
  { gridSize, directions }: Difficulty,
  random: Random,
): CellRange | undefined {
  const cells = Array.from({ length: gridSize ** 2 }, (_, index) => ({
    row: Math.floor(index / gridSize),
    column: index % gridSize,
  }));
  const starts = shuffleItems(cells, random);
  // Choosing the direction first gives diagonals, which have fewer positions, an equal chance.
  return shuffleItems(directions, random)
    .flatMap((direction) =>
      starts.map((start) => ({ start, end: offsetCell(start, direction, word.length - 1) })),
    )
    .find(
      (range) =>
        isInsideGrid(range.end, gridSize) &&
        listRangeCells(range).every(
          (cell, index) => (letters.get(getCellKey(cell)) ?? word[index]) === word[index],
        ),
    );
}

function tryGeneratePuzzle(
  words: string[],
  difficulty: Difficulty,
  random: Random,
): WordSearchPuzzle | undefined {
  const letters: PlacedLetters = new Map();
  const placedWords: PlacedWord[] = [];
  for (const word of words) {
    const range = findFreeRange(word, letters, difficulty, random);
    if (!range) return undefined;
    listRangeCells(range).forEach((cell, index) =>
      letters.set(getCellKey(cell), word.charAt(index)),
    );
    placedWords.push({ word, ...range });
  }

  const pickFiller = () => FILLER_LETTERS.charAt(Math.floor(random() * FILLER_LETTERS.length));
  const indexes = Array.from({ length: difficulty.gridSize }, (_, index) => index);
  const grid = indexes.map((row) =>
    indexes.map((column) => letters.get(getCellKey({ row, column })) ?? pickFiller()),
  );
  return listGridLines(grid).some(containsBlockedWord) ? undefined : { grid, placedWords };
}

/**
 * Generates a grid in which no row, column or diagonal contains a blocked word in either direction.
 * Skips entries of `words` that are too long or that contain a blocked word themselves.
 */
export function generateWordSearch(options: WordSearchOptions): WordSearchPuzzle {
  const difficulty = getWordSearchDifficulty(options.age);
  const gridSize = Math.max(MINIMUM_GRID_SIZE, Math.min(difficulty.gridSize, options.maxGridSize));
  const words = options.words
    .filter((word) => word.length <= gridSize && !containsBlockedWord(word))
    .slice(0, difficulty.wordCount);

  const random = createRandom(options.seed);
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const puzzle = tryGeneratePuzzle(words, { ...difficulty, gridSize }, random);
    if (puzzle) return puzzle;
  }
  throw new Error(`words [${words.join(", ")}] do not fit a grid of gridSize ${gridSize}`);
}
