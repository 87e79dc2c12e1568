import type { Dispatch } from "react";
import { useTranslation } from "react-i18next";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import styled, { useTheme } from "styled-components/native";

import { ILLUSTRATION_WIDTH, type IllustrationData } from "../../../../models/illustration";
import { useTransitionDuration } from "../../hooks/useTransitionDuration";
import { isHintVisible } from "../../logic/assistance";
import {
  expandRectangle,
  getBoardPadding,
  getCenter,
  scaleRectangle,
  type Size,
} from "../../logic/geometry";
import {
  getActivePiece,
  type JigsawAction,
  type JigsawState,
  listUnplacedPieces,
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

const GUIDE_OPACITY = 0.3;

const Container = styled(Animated.View)`
  flex: 1;
`;

export function JigsawBoard({ area, illustration, state, dispatch }: Props) {
  const { t } = useTranslation("activity");
  const unplacedPieces = listUnplacedPieces(state);
  const activePiece = getActivePiece(state);
  const padding = getBoardPadding(area);
  const layout = getJigsawLayout(area, padding);
  const { board } = layout;
  const scale = board.width / ILLUSTRATION_WIDTH;

  // Once the tray is empty, the finished picture moves to the centre of the play area.
  const isComplete = unplacedPieces.length === 0;
  const offsetX = isComplete ? area.width / 2 - getCenter(board).x : 0;
  const offsetY = isComplete ? area.height / 2 - getCenter(board).y : 0;
  const duration = useTransitionDuration(useTheme().fadeDurationMs);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(offsetX, { duration }) },
      { translateY: withTiming(offsetY, { duration }) },
    ],
  }));

  return (
    <Container style={offsetStyle} pointerEvents={isComplete ? "none" : "auto"}>
      <BoardCard $frame={expandRectangle(board, padding)} $padding={padding} />
      <PictureReveal
        illustration={illustration}
        frame={board}
        opacity={isComplete ? 1 : GUIDE_OPACITY}
      />
      <JigsawSlots
        frame={board}
        pieces={state.pieces.filter((piece) => unplacedPieces.includes(piece))}
        hintedPiece={isHintVisible(state) ? activePiece : undefined}
        onSelect={(slotIndex) => dispatch({ type: "selectSlot", slotIndex })}
      />
      {state.pieces.map((piece) => {
        const stackIndex = state.trayStacks.findIndex(([topPiece]) => topPiece === piece);
        const isPlaced = !unplacedPieces.includes(piece);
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
            <JigsawPieceArt
              piece={piece}
              illustration={illustration}
              isPlaced={isPlaced}
              isActive={isActive}
            />
          </DraggablePiece>
        );
      })}
    </Container>
  );
}
