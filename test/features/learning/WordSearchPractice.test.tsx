import { screen } from "@testing-library/react-native";

import { getWordSearchLayout } from "../../../src/features/learning/logic/wordSearchLayout";
import { setWindowSize } from "../../components/renderThemed";
import { findWordRange } from "../../support/wordSearchSolver";
import {
  BOARD_PADDING,
  continueToWrapUp,
  dragThrough,
  listButtonLabels,
  openPractice,
  PLAY_AREA,
  pressButton,
} from "./activityHelpers";

beforeEach(() => setWindowSize(1180, 820));

function locateHiddenWord() {
  const word: string = screen
    .getAllByLabelText(/not found yet$/)[0]!
    .props["aria-label"].split(",")[0];
  const cellLabels = listButtonLabels(/^[A-Z], row/);
  const letters = cellLabels.map((label) => label.charAt(0));
  return { word, cellLabels, ...findWordRange(letters, word.toUpperCase()) };
}

test("is played to the wrap-up by tapping", async () => {
  const { lesson } = await openPractice({ practiceType: "wordsearch" });

  for (let foundCount = 0; foundCount < 3; foundCount += 1) {
    const { cellLabels, startIndex, endIndex } = locateHiddenWord();
    await pressButton(cellLabels[startIndex]!);
    await pressButton(cellLabels[endIndex]!);
  }
  await continueToWrapUp(lesson);

  expect(screen.getByText(lesson.wrapUp)).toBeOnTheScreen();
});

test("dragging along a word finds it", async () => {
  await openPractice({ practiceType: "wordsearch" });
  const { word, startIndex, endIndex } = locateHiddenWord();
  const { card } = getWordSearchLayout({
    area: PLAY_AREA,
    gridSize: 6,
    words: [word],
    listPosition: "beside",
    listFontSize: 34,
  });
  const cellSize = (card.width - BOARD_PADDING) / 6;
  const getCellCenter = (index: number) => ({
    x: ((index % 6) + 0.5) * cellSize,
    y: (Math.floor(index / 6) + 0.5) * cellSize,
  });

  await dragThrough("word-search-grid", [getCellCenter(startIndex), getCellCenter(endIndex)]);

  expect(screen.getByLabelText(`${word}, found`)).toBeOnTheScreen();
});

test("the hint says where a word starts, and further help reveals the word", async () => {
  await openPractice({ practiceType: "wordsearch" });
  const { word } = locateHiddenWord();

  await pressButton("Help me");
  expect(
    screen.getByText(new RegExp(`^Find “${word}” from row \\d, column \\d`)),
  ).toBeOnTheScreen();
  await pressButton("Help me");

  expect(screen.getByLabelText(`${word}, found`)).toBeOnTheScreen();
});

test.each([
  [1, 34],
  [1.25, 42.5],
  [2, 46],
])("at a font scale of %d the listed words have a font size of %d", async (fontScale, fontSize) => {
  await setWindowSize(1180, 820, fontScale);

  await openPractice({ practiceType: "wordsearch" });

  expect(screen.getByText(locateHiddenWord().word.toUpperCase())).toHaveStyle({ fontSize });
});

test("the grid's letters follow the system's text size", async () => {
  await openPractice({ practiceType: "wordsearch" });

  expect(screen.getAllByText(/^[A-Z]$/)[0]).not.toHaveProp("allowFontScaling", false);
});
