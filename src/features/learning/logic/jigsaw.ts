import type { Point } from "../../../models/illustration";
import {
  type AssistanceState,
  INITIAL_ASSISTANCE,
  recordFailedAttempt,
  recordHelpRequest,
  recordSuccess,
} from "./assistance";
import { getCenter } from "./geometry";
import { cutJigsaw, type JigsawPiece } from "./jigsawCut";
import { createRandom, shuffleItems } from "./random";

/** The tray shows few pieces at once, so that each is large enough for a child's finger. */
export const TRAY_STACK_COUNT = 3;

/** How far from its slot a piece may be dropped, as a fraction of the cell's size. */
const SNAP_TOLERANCE = 0.55;

export type JigsawState = AssistanceState & {
  pieces: JigsawPiece[];
  /** The pieces that are not on the board. Only the first of each stack is visible. */
  trayStacks: JigsawPiece[][];
  selectedIndex: number | null;
};

export type JigsawAction =
  | { type: "selectPiece"; pieceIndex: number }
  | { type: "selectSlot"; slotIndex: number }
  /** `center` is the centre of the piece's bounds, in illustration coordinates. */
  | { type: "dropPiece"; piece: JigsawPiece; center: Point }
  | { type: "requestHelp" };

export function createJigsaw(age: number, seed: number): JigsawState {
  const random = createRandom(seed);
  const pieces = cutJigsaw(age, random);
  const shuffledPieces = shuffleItems(pieces, random);
  const trayStacks = Array.from({ length: TRAY_STACK_COUNT }, (_, stackIndex) =>
    shuffledPieces.filter((_piece, index) => index % TRAY_STACK_COUNT === stackIndex),
  );
  return { ...INITIAL_ASSISTANCE, pieces, trayStacks, selectedIndex: null };
}

export function listUnplacedPieces(state: JigsawState): JigsawPiece[] {
  return state.trayStacks.flat();
}

/** Returns the selected piece, or the first one in the tray when none is selected. */
export function getActivePiece(state: JigsawState): JigsawPiece | undefined {
  const unplacedPieces = listUnplacedPieces(state);
  return unplacedPieces.find(({ index }) => index === state.selectedIndex) ?? unplacedPieces[0];
}

export function isWithinSnapRange(piece: JigsawPiece, center: Point): boolean {
  const target = getCenter(piece.bounds);
  return (
    Math.abs(center.x - target.x) <= piece.cell.width * SNAP_TOLERANCE &&
    Math.abs(center.y - target.y) <= piece.cell.height * SNAP_TOLERANCE
  );
}

function placeActivePiece(state: JigsawState): JigsawState {
  const activePiece = getActivePiece(state);
  const trayStacks = state.trayStacks.map((stack) =>
    stack.filter((piece) => piece !== activePiece),
  );
  return { ...state, trayStacks, selectedIndex: null };
}

function tryPlacement(state: JigsawState, isCorrect: boolean): JigsawState {
  return isCorrect
    ? recordSuccess(placeActivePiece(state))
    : recordFailedAttempt(state, placeActivePiece);
}

function selectPiece(state: JigsawState, pieceIndex: number): JigsawState {
  const isUnplaced = listUnplacedPieces(state).some(({ index }) => index === pieceIndex);
  return isUnplaced ? { ...state, selectedIndex: pieceIndex } : state;
}

export function reduceJigsaw(state: JigsawState, action: JigsawAction): JigsawState {
  switch (action.type) {
    case "selectPiece":
      return selectPiece(state, action.pieceIndex);
    case "selectSlot":
      return tryPlacement(state, getActivePiece(state)?.index === action.slotIndex);
    case "dropPiece": {
      const selectedState = selectPiece(state, action.piece.index);
      return selectedState.selectedIndex === action.piece.index
        ? tryPlacement(selectedState, isWithinSnapRange(action.piece, action.center))
        : state;
    }
    case "requestHelp":
      return recordHelpRequest(state, placeActivePiece);
  }
}
