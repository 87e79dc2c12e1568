import fc from "fast-check";

import { INITIAL_ASSISTANCE } from "../../../../src/features/learning/logic/assistance";
import { containsBlockedWord } from "../../../../src/features/learning/logic/blockedWords";
import {
  type LetterGrid,
  listGridLines,
  snapRangeEnd,
} from "../../../../src/features/learning/logic/letterGrid";
import {
  reduceWordSearch,
  type WordSearchState,
} from "../../../../src/features/learning/logic/wordSearch";
import { generateWordSearch } from "../../../../src/features/learning/logic/wordSearchGenerator";
import {
  getMaxGridSize,
  getWordSearchLayout,
} from "../../../../src/features/learning/logic/wordSearchLayout";

const WORDS = ["EARTH", "MARS", "VENUS", "SATURN", "SUN", "NEPTUNE"];
const OPTIONS = { words: WORDS, age: 12, maxGridSize: 12, seed: 1 };

function parseGrid(...rows: string[]): LetterGrid {
  return rows.map((row) => [...row]);
}

describe("generation", () => {
  test.each([
    [6, 6, 3],
    [8, 7, 4],
    [12, 9, 5],
  ])("age %i gets a grid of size %i with %i words", (age, gridSize, wordCount) => {
    const { grid, placedWords } = generateWordSearch({ ...OPTIONS, age });

    expect(grid).toHaveLength(gridSize);
    expect(placedWords.map(({ word }) => word)).toEqual(WORDS.slice(0, wordCount));
  });

  test("words for the youngest readers run only rightwards or downwards", () => {
    const directions = [...Array(50).keys()]
      .flatMap((seed) => generateWordSearch({ ...OPTIONS, age: 6, seed }).placedWords)
      .map(
        ({ start, end }) =>
          `${Math.sign(end.row - start.row)},${Math.sign(end.column - start.column)}`,
      );

    expect(new Set(directions)).toEqual(new Set(["0,1", "1,0"]));
  });

  test("no line of any grid spells a blocked word", () => {
    const property = fc.property(fc.nat(), fc.integer({ min: 6, max: 12 }), (seed, age) => {
      const { grid } = generateWordSearch({ ...OPTIONS, age, seed });
      expect(listGridLines(grid).filter(containsBlockedWord)).toEqual([]);
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test.each([
    ["a row", parseGrid("ZZZ", "BUM", "ZZZ")],
    ["a reversed row", parseGrid("ZZZ", "MUB", "ZZZ")],
    ["a column", parseGrid("ZZB", "ZZU", "ZZM")],
    ["a falling diagonal", parseGrid("BZZ", "ZUZ", "ZZM")],
    ["a rising diagonal", parseGrid("ZZM", "ZUZ", "BZZ")],
  ])("detects a blocked word in %s", (_name, grid) => {
    expect(listGridLines(grid).some(containsBlockedWord)).toBe(true);
  });

  test("skips a word that is too long or contains a blocked word", () => {
    const words = ["NEPTUNE", "GRASS", "SUN"];

    const { placedWords } = generateWordSearch({ ...OPTIONS, words, maxGridSize: 6 });

    expect(placedWords.map(({ word }) => word)).toEqual(["SUN"]);
  });

  test.each([
    [16, 432],
    [24, 368],
  ])(
    "with %i-point words, cells on a 360 x 640 phone are at least 48 points wide",
    (listFontSize, areaHeight) => {
      const gridSize = getMaxGridSize({ width: 360, height: 640 });
      const area = { width: 336, height: areaHeight };

      const { card, padding } = getWordSearchLayout({
        area,
        gridSize,
        words: ["GALAXY", "SPIRAL", "PLANET", "COMET", "ORBIT"],
        listPosition: "above",
        listFontSize,
      });

      expect((card.width - padding) / gridSize).toBeGreaterThanOrEqual(48);
    },
  );
});

describe("moves", () => {
  const initialState: WordSearchState = {
    ...INITIAL_ASSISTANCE,
    grid: parseGrid("SUN", "UZZ", "NZZ"),
    placedWords: [{ word: "SUN", start: { row: 0, column: 0 }, end: { row: 0, column: 2 } }],
    foundWords: [],
    selection: null,
  };

  function tapCells(...cells: [row: number, column: number][]): WordSearchState {
    return cells.reduce(
      (state, [row, column]) => reduceWordSearch(state, { type: "tapCell", cell: { row, column } }),
      initialState,
    );
  }

  test.each([
    ["its first and last letters", tapCells([0, 0], [0, 2])],
    ["its last and first letters", tapCells([0, 2], [0, 0])],
    ["each letter in turn", tapCells([0, 0], [0, 1], [0, 2])],
    ["a chance occurrence", tapCells([0, 0], [2, 0])],
  ])("a word is found by tapping %s", (_name, state) => {
    expect(state.foundWords).toMatchObject([{ word: "SUN" }]);
  });

  test("tapping the selected letter again clears it without a miss", () => {
    expect(tapCells([1, 1], [1, 1])).toMatchObject({ selection: null, failedAttemptCount: 0 });
  });

  test("a tap outside any line is a miss and starts a new selection", () => {
    expect(tapCells([0, 0], [1, 2])).toMatchObject({
      failedAttemptCount: 1,
      selection: { start: { row: 1, column: 2 } },
    });
  });

  test("a drag within one cell selects that cell", () => {
    const range = { start: { row: 1, column: 1 }, end: { row: 1, column: 1 } };

    expect(reduceWordSearch(initialState, { type: "dragRange", range }).selection).toEqual(range);
  });

  test("a finished puzzle ignores further taps", () => {
    expect(tapCells([0, 0], [0, 2], [1, 1]).selection).toBeNull();
  });

  test.each([
    ["a row", { row: 0.6, column: 3.2 }, { row: 0, column: 3 }],
    ["a diagonal", { row: 2.3, column: 1.8 }, { row: 2, column: 2 }],
    ["the edge of the grid", { row: 11, column: -0.5 }, { row: 5, column: 0 }],
  ])("an imprecise drag snaps to %s", (_name, pointer, expectedCell) => {
    expect(snapRangeEnd({ row: 0, column: 0 }, pointer, 6)).toEqual(expectedCell);
  });
});
