import { ILLUSTRATION_WIDTH, type Point } from "../../../models/illustration";
import { fitIllustration, getCenter, type Rectangle, scaleRectangle, type Size } from "./geometry";
import { TRAY_STACK_COUNT } from "./jigsaw";
import type { JigsawPiece } from "./jigsawCut";

export type JigsawLayout = { board: Rectangle; traySlots: Rectangle[] };

/** The centre of a piece in the play area. A `scale` of 1 is its size on the board. */
export type PiecePose = Point & { scale: number; rotationDegrees: number };

const TRAY_SLOT_FILL = 0.92;
const TRAY_TILT_DEGREES = 3;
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

/** Returns the pose of `piece` in `traySlot`, or on the board when `traySlot` is undefined. */
export function getPiecePose(
  piece: JigsawPiece,
  board: Rectangle,
  traySlot?: Rectangle,
): PiecePose {
  const bounds = scaleRectangle(piece.bounds, board.width / ILLUSTRATION_WIDTH);
  if (!traySlot) {
    const { x, y } = getCenter(bounds);
    return { x: board.x + x, y: board.y + y, scale: 1, rotationDegrees: 0 };
  }
  const fittingScale = Math.min(traySlot.width / bounds.width, traySlot.height / bounds.height);
  return {
    ...getCenter(traySlot),
    scale: Math.min(1, fittingScale * TRAY_SLOT_FILL),
    rotationDegrees: piece.index % 2 === 0 ? TRAY_TILT_DEGREES : -TRAY_TILT_DEGREES,
  };
}
