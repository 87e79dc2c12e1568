import {
  AUTO_SOLVE_ATTEMPT_COUNT,
  HINT_ATTEMPT_COUNT,
  isHintVisible,
} from "../../../../src/features/learning/logic/assistance";
import { getCenter } from "../../../../src/features/learning/logic/geometry";
import {
  createJigsaw,
  getActivePiece,
  type JigsawState,
  listUnplacedPieces,
  reduceJigsaw,
} from "../../../../src/features/learning/logic/jigsaw";
import {
  getJigsawLayout,
  getPiecePose,
} from "../../../../src/features/learning/logic/jigsawLayout";

const initialState = createJigsaw(8, 1);
const activePiece = getActivePiece(initialState)!;

function missRepeatedly(failedAttemptCount: number): JigsawState {
  const slotIndex = (activePiece.index + 1) % initialState.pieces.length;
  return Array.from({ length: failedAttemptCount }).reduce<JigsawState>(
    (state) => reduceJigsaw(state, { type: "selectSlot", slotIndex }),
    initialState,
  );
}

function dropWithOffset(cellFraction: number): JigsawState {
  const { x, y } = getCenter(activePiece.bounds);
  const center = { x: x + activePiece.cell.width * cellFraction, y };
  return reduceJigsaw(initialState, { type: "dropPiece", piece: activePiece, center });
}

describe("cut", () => {
  test.each([
    [3, 4],
    [5, 6],
    [7, 9],
    [12, 12],
  ])("age %i gets %i pieces", (age, expectedCount) => {
    expect(createJigsaw(age, 1).pieces).toHaveLength(expectedCount);
  });

  test("every tab meets a socket in the neighbouring piece", () => {
    const { pieces } = initialState;
    const horizontalPairs = pieces
      .filter(({ column }) => column < 3)
      .map(({ index, edges }) => edges.right * pieces[index + 1]!.edges.left);
    const verticalPairs = pieces
      .filter(({ row }) => row < 2)
      .map(({ index, edges }) => edges.bottom * pieces[index + 4]!.edges.top);

    expect([...horizontalPairs, ...verticalPairs]).toEqual(Array(17).fill(-1));
  });

  test("the border of the picture is straight", () => {
    const { pieces } = initialState;

    expect(pieces[0]!.edges).toMatchObject({ top: 0, left: 0 });
    expect(pieces[4]!.edges).toMatchObject({ left: 0 });
    expect(pieces[11]!.edges).toMatchObject({ right: 0, bottom: 0 });
  });

  test("depends only on the seed", () => {
    expect(createJigsaw(8, 1)).toEqual(initialState);
    expect(createJigsaw(8, 2)).not.toEqual(initialState);
  });
});

describe("moves", () => {
  test("a piece dropped near its slot snaps into position", () => {
    expect(listUnplacedPieces(dropWithOffset(0.4))).not.toContain(activePiece);
  });

  test("a piece dropped on another slot returns to the tray", () => {
    expect(listUnplacedPieces(dropWithOffset(1))).toContain(activePiece);
  });

  test("dropping a piece that is already on the board changes nothing", () => {
    const state = dropWithOffset(0);
    const center = getCenter(activePiece.bounds);

    expect(reduceJigsaw(state, { type: "dropPiece", piece: activePiece, center })).toBe(state);
  });

  test("a hint appears only after repeated misses", () => {
    expect(isHintVisible(missRepeatedly(HINT_ATTEMPT_COUNT - 1))).toBe(false);
    expect(isHintVisible(missRepeatedly(HINT_ATTEMPT_COUNT))).toBe(true);
  });

  test("the robot places a piece that keeps being missed", () => {
    const state = missRepeatedly(AUTO_SOLVE_ATTEMPT_COUNT);

    expect(listUnplacedPieces(state)).not.toContain(activePiece);
    expect(state).toMatchObject({ lastResult: "assisted", failedAttemptCount: 0 });
  });
});

describe("layout", () => {
  test.each([
    { width: 336, height: 432 },
    { width: 552, height: 712 },
    { width: 1132, height: 550 },
  ])("slots and tray pieces of a 12-piece jigsaw are child-sized in $width x $height", (area) => {
    const { board, traySlots } = getJigsawLayout(area, 8);
    const pieceSizes = initialState.pieces.map((piece) => {
      const { scale } = getPiecePose(piece, board, traySlots[0]);
      return (Math.max(piece.bounds.width, piece.bounds.height) * scale * board.width) / 400;
    });

    expect(Math.min(board.width / 4, ...pieceSizes)).toBeGreaterThanOrEqual(72);
  });
});
