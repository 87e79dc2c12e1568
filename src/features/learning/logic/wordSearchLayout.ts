import { getBoardPadding, type Rectangle, type Size } from "./geometry";

export type WordListPosition = "above" | "beside" | "none";

export type WordSearchLayout = { card: Rectangle; padding: number; wordList: Rectangle | null };

type LayoutOptions = {
  area: Size;
  gridSize: number;
  words: readonly string[];
  listPosition: WordListPosition;
  /** The font size on screen, after the system's text scale. */
  listFontSize: number;
};

const MINIMUM_CELL_SIZE = 48;
/** The margins and the card's padding on both sides of the grid. */
const GRID_INSET = 48;

/** In multiples of the list's font size. */
const LIST_WIDTH = 9;
const ROW_HEIGHT = 2.25;
const LETTER_WIDTH = 0.72;
const WORD_PADDING = 2.5;

/** Uses the window's shorter side, so that the grid still fits after a rotation. */
export function getMaxGridSize({ width, height }: Size): number {
  return Math.floor((Math.min(width, height) - GRID_INSET) / MINIMUM_CELL_SIZE);
}

function estimateRowCount({ area, words, listFontSize }: LayoutOptions): number {
  let rowCount = 0;
  let remainingWidth = 0;
  for (const word of words) {
    const wordWidth = (WORD_PADDING + word.length * LETTER_WIDTH) * listFontSize;
    if (wordWidth > remainingWidth) {
      rowCount += 1;
      remainingWidth = area.width;
    }
    remainingWidth -= wordWidth;
  }
  return rowCount;
}

/** Fits every row, unless that makes the grid's cells too small. The list then scrolls. */
function getListHeight(options: LayoutOptions): number {
  const { area, gridSize, listFontSize } = options;
  const minCardSize = Math.min(area.width, gridSize * MINIMUM_CELL_SIZE + getBoardPadding(area));
  const rowHeight = ROW_HEIGHT * listFontSize;
  const fullHeight = estimateRowCount(options) * rowHeight;
  return Math.max(rowHeight, Math.min(fullHeight, area.height - minCardSize));
}

/** Centres the square grid and its word list inside `area`. */
export function getWordSearchLayout(options: LayoutOptions): WordSearchLayout {
  const { area, listPosition, listFontSize } = options;
  const padding = getBoardPadding(area);
  const listWidth = listPosition === "beside" ? LIST_WIDTH * listFontSize + padding : 0;
  const listHeight = listPosition === "above" ? getListHeight(options) : 0;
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
