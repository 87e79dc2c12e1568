import { getBoardPadding, type Rectangle, type Size } from "./geometry";

export type WordListPosition = "above" | "beside" | "none";

export type WordSearchLayout = { card: Rectangle; padding: number; wordList: Rectangle | null };

type LayoutOptions = {
  area: Size;
  gridSize: number;
  listPosition: WordListPosition;
  /** The font size on screen, after the system's text scale. */
  listFontSize: number;
};

const MINIMUM_CELL_SIZE = 48;
/** The margins and the card's padding on both sides of the grid. */
const GRID_INSET = 48;

/** In multiples of the list's font size. */
const LIST_WIDTH = 9;
const LIST_HEIGHT = { min: 2, max: 4.5 };

/** Uses the window's shorter side, so that the grid still fits after a rotation. */
export function getMaxGridSize({ width, height }: Size): number {
  return Math.floor((Math.min(width, height) - GRID_INSET) / MINIMUM_CELL_SIZE);
}

/** Two rows of words, or as few as one if the grid's cells would otherwise be too small. */
function getListHeight({ area, gridSize, listFontSize }: LayoutOptions): number {
  const spareHeight = area.height - gridSize * MINIMUM_CELL_SIZE - getBoardPadding(area);
  return Math.max(
    LIST_HEIGHT.min * listFontSize,
    Math.min(LIST_HEIGHT.max * listFontSize, spareHeight),
  );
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
