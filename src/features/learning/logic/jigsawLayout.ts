import { fitIllustration, type Rectangle, type Size } from "./geometry";
import { TRAY_STACK_COUNT } from "./jigsaw";

export type JigsawLayout = { board: Rectangle; traySlots: Rectangle[] };

const TRAY_FRACTION = 0.27;
const MINIMUM_TRAY_THICKNESS = 96;

function layOutWithTrayBelow({ width, height }: Size, padding: number): JigsawLayout {
  const slotWidth = width / TRAY_STACK_COUNT;
  const trayHeight = Math.max(MINIMUM_TRAY_THICKNESS, height * TRAY_FRACTION);
  const board = fitIllustration({ x: 0, y: 0, width, height: height - trayHeight }, padding);
  const trayTop = board.y + board.height + padding;
  const traySlots = Array.from({ length: TRAY_STACK_COUNT }, (_, index) => ({
    x: index * slotWidth,
    y: trayTop,
    width: slotWidth,
    height: height - trayTop,
  }));
  return { board, traySlots };
}

function layOutWithTrayBeside({ width, height }: Size, padding: number): JigsawLayout {
  const slotHeight = height / TRAY_STACK_COUNT;
  const trayWidth = Math.max(MINIMUM_TRAY_THICKNESS, width * TRAY_FRACTION);
  const board = fitIllustration({ x: 0, y: 0, width: width - trayWidth, height }, padding);
  const traySlots = Array.from({ length: TRAY_STACK_COUNT }, (_, index) => ({
    x: width - trayWidth,
    y: index * slotHeight,
    width: trayWidth,
    height: slotHeight,
  }));
  return { board, traySlots };
}

/** Puts the tray below or beside the board, whichever leaves the larger board inside `area`. */
export function getJigsawLayout(area: Size, boardPadding: number): JigsawLayout {
  const below = layOutWithTrayBelow(area, boardPadding);
  const beside = layOutWithTrayBeside(area, boardPadding);
  return below.board.width >= beside.board.width ? below : beside;
}
