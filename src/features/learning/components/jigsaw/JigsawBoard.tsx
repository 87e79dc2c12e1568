import type { Dispatch } from "react";
import { useTranslation } from "react-i18next";

import { ILLUSTRATION_WIDTH, type IllustrationData } from "../../../../models/illustration";
import { isHintVisible } from "../../logic/assistance";
import { expandRectangle, getBoardPadding, scaleRectangle, type Size } from "../../logic/geometry";
import {
  getActivePiece,
  type JigsawAction,
  type JigsawState,
  listLoosePieces,
} from "../../logic/jigsaw";
import { getJigsawLayout, getPiecePose } from "../../logic/jigsawLayout";
import { PictureReveal } from "../PictureReveal";
import { BoardCard } from "../positioned";
import { DraggablePiece } from "./DraggablePiece";
import { JigsawPieceArt } from "./JigsawPieceArt";
import { JigsawSlots } from "./JigsawSlots";

type Props = {
  area: Size;
  illustration: IllustrationData;
  state: JigsawState;
  dispatch: Dispatch<JigsawAction>;
};

const GUIDE_OPACITY = 0.22;

export function JigsawBoard({ area, illustration, state, dispatch }: Props) {
  const { t } = useTranslation("activity");
  const loosePieces = listLoosePieces(state);
  const activePiece = getActivePiece(state);
  const padding = getBoardPadding(area);
  const layout = getJigsawLayout(area, padding);
  const { board } = layout;
  const scale = board.width / ILLUSTRATION_WIDTH;

  return (
    <>
      <BoardCard $frame={expandRectangle(board, padding)} $padding={padding} />
      <PictureReveal illustration={illustration} frame={board} opacity={GUIDE_OPACITY} />
      <JigsawSlots
        frame={board}
        pieces={state.pieces.filter((piece) => loosePieces.includes(piece))}
        hintedPiece={isHintVisible(state) ? activePiece : undefined}
        onSelect={(slotIndex) => dispatch({ type: "selectSlot", slotIndex })}
      />
      {state.pieces.map((piece) => {
        const stackIndex = state.trayStacks.findIndex(([topPiece]) => topPiece === piece);
        const isPlaced = !loosePieces.includes(piece);
        if (!isPlaced && stackIndex < 0) return null;

        const isActive = piece === activePiece;
        const position = { row: piece.row + 1, column: piece.column + 1 };
        return (
          <DraggablePiece
            key={piece.index}
            size={scaleRectangle(piece.bounds, scale)}
            restPose={getPiecePose(piece, board, layout.traySlots[stackIndex])}
            isPlaced={isPlaced}
            isActive={isActive}
            accessibilityLabel={t(
              isActive ? "jigsaw.activePieceLabel" : "jigsaw.pieceLabel",
              position,
            )}
            gestureTestId={`jigsaw-piece-${piece.index}`}
            onSelect={() => dispatch({ type: "selectPiece", pieceIndex: piece.index })}
            onDrop={({ x, y }) => {
              const center = { x: (x - board.x) / scale, y: (y - board.y) / scale };
              dispatch({ type: "dropPiece", piece, center });
            }}
          >
            <JigsawPieceArt {...{ piece, illustration, isPlaced, isActive }} />
          </DraggablePiece>
        );
      })}
    </>
  );
}
