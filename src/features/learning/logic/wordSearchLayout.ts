import { getBoardPadding, type Rectangle, type Size } from "./geometry";

export type WordSearchLayout = {
  card: Rectangle;
  padding: number;
  wordList: Rectangle;
  isListVertical: boolean;
  wordFontSize: number;
};

const MINIMUM_CELL_SIZE = 48;
const HORIZONTAL_CHROME_SIZE = 48;

/** Uses the window's shorter side, so that the grid still fits after a rotation. */
export function getMaxGridSize(window: Size): number {
  const shorterSide = Math.min(window.width, window.height);
  return Math.floor((shorterSide - HORIZONTAL_CHROME_SIZE) / MINIMUM_CELL_SIZE);
}

/** Puts the word list beside the grid in a wide `area` and above it in a tall one. */
export function getWordSearchLayout(area: Size): WordSearchLayout {
  const padding = getBoardPadding(area);
  const wordFontSize = padding + 7;
  const isListVertical = area.width > area.height;
  if (isListVertical) {
    const listWidth = wordFontSize * 7 + padding * 3;
    const size = Math.min(area.height, area.width - listWidth - padding);
    const x = (area.width - size - listWidth - padding) / 2;
    const card = { x, y: (area.height - size) / 2, width: size, height: size };
    const wordList = { ...card, x: x + size + padding, width: listWidth };
    return { card, padding, wordList, isListVertical, wordFontSize };
  }
  const listHeight = wordFontSize * 4.5;
  const size = Math.min(area.width, area.height - listHeight);
  const y = (area.height - size - listHeight) / 2;
  const card = { x: (area.width - size) / 2, y: y + listHeight, width: size, height: size };
  const wordList = { x: 0, y, width: area.width, height: listHeight };
  return { card, padding, wordList, isListVertical, wordFontSize };
}
