import {
  type AssistanceState,
  INITIAL_ASSISTANCE,
  recordFailedAttempt,
  recordHelpRequest,
  recordSuccess,
} from "./assistance";
import { reverseText } from "./blockedWords";
import { type Cell, type CellRange, isSameCell, listRangeCells, readCells } from "./letterGrid";
import {
  generateWordSearch,
  type PlacedWord,
  type WordSearchOptions,
  type WordSearchPuzzle,
} from "./wordSearchGenerator";

export type WordSearchState = AssistanceState &
  WordSearchPuzzle & {
    /** In order of discovery. A word that also occurs by chance counts wherever it is found. */
    foundWords: PlacedWord[];
    /** The letters tapped so far. */
    selection: CellRange | null;
  };

export type WordSearchAction =
  | { type: "tapCell"; cell: Cell }
  | { type: "dragRange"; range: CellRange }
  | { type: "requestHelp" };

export function createWordSearch(options: WordSearchOptions): WordSearchState {
  return { ...INITIAL_ASSISTANCE, ...generateWordSearch(options), foundWords: [], selection: null };
}

export function listHiddenWords({ placedWords, foundWords }: WordSearchState): PlacedWord[] {
  return placedWords.filter(({ word }) => !foundWords.some((found) => found.word === word));
}

function revealNextWord(state: WordSearchState): WordSearchState {
  const foundWords = [...state.foundWords, ...listHiddenWords(state).slice(0, 1)];
  return { ...state, foundWords, selection: null };
}

function submitRange(state: WordSearchState, range: CellRange): WordSearchState {
  const text = readCells(state.grid, listRangeCells(range));
  const match = listHiddenWords(state).find(({ word }) => [text, reverseText(text)].includes(word));
  if (!match) return recordFailedAttempt(state, revealNextWord);
  const foundWords = [...state.foundWords, { word: match.word, ...range }];
  return recordSuccess({ ...state, foundWords, selection: null });
}

/** Accepts a word's first and last letters, or each of its letters in turn. */
function tapCell(state: WordSearchState, cell: Cell): WordSearchState {
  const newSelection = { start: cell, end: cell };
  if (!state.selection) return { ...state, selection: newSelection };
  if (isSameCell(state.selection.start, cell)) return { ...state, selection: null };

  const range = { start: state.selection.start, end: cell };
  const text = readCells(state.grid, listRangeCells(range));
  const isPartialWord =
    text !== "" &&
    listHiddenWords(state).some(({ word }) => word !== text && word.startsWith(text));
  // After a failed attempt the tapped cell starts the next selection.
  return isPartialWord
    ? { ...state, selection: range }
    : submitRange({ ...state, selection: newSelection }, range);
}

export function reduceWordSearch(
  state: WordSearchState,
  action: WordSearchAction,
): WordSearchState {
  if (listHiddenWords(state).length === 0) return state;
  switch (action.type) {
    case "tapCell":
      return tapCell(state, action.cell);
    case "dragRange":
      // A finger that slides within one cell is an imprecise tap.
      return isSameCell(action.range.start, action.range.end)
        ? tapCell(state, action.range.start)
        : submitRange({ ...state, selection: null }, action.range);
    case "requestHelp":
      return recordHelpRequest({ ...state, selection: null }, revealNextWord);
  }
}
