import { getBoardPadding, type Rectangle, type Size } from "./geometry";

export type WordListPosition = "above" | "beside" | "none";

export type WordSearchLayout = { card: Rectangle; padding: number; wordList: Rectangle | null };

const MINIMUM_CELL_SIZE = 48;
/** The margins and the card's padding on both sides of the grid. */
const GRID_INSET = 48;

/** In multiples of the list's font size. */
const LIST_WIDTH = 9;
const LIST_HEIGHT = 4.5;

/** Uses the window's shorter side, so that the grid still fits after a rotation. */
export function getMaxGridSize(window: Size): number {
  return Math.floor((Math.min(window.width, window.height) - GRID_INSET) / MINIMUM_CELL_SIZE);
}

/** Centres the square grid and its word list inside `area`. */
export function getWordSearchLayout(
  area: Size,
  listPosition: WordListPosition,
  listFontSize: number,
): WordSearchLayout {
  const padding = getBoardPadding(area);
  const listWidth = listPosition === "beside" ? LIST_WIDTH * listFontSize + padding : 0;
  const listHeight = listPosition === "above" ? LIST_HEIGHT * listFontSize : 0;
  const size = Math.min(area.width - listWidth, area.height - listHeight);
  const x = (area.width - listWidth - size) / 2;
  const y = (area.height + listHeight - size) / 2;
  const wordList = {
    above: { x: 0, y: y - listHeight, width: area.width, height: listHeight },
    beside: { x: x + size + padding, y, width: listWidth - padding, height: size },
    none: null,
  }[listPosition];
  return { card: { x, y, width: size, height: size }, padding, wordList };
}
