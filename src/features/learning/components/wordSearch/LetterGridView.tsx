import type { Dispatch } from "react";
import { useTranslation } from "react-i18next";
import { GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, Path } from "react-native-svg";
import styled, { useTheme } from "styled-components/native";

import { useWordSearchGesture } from "../../hooks/useWordSearchGesture";
import { isHintVisible } from "../../logic/assistance";
import type { Rectangle } from "../../logic/geometry";
import { type CellRange, getRangeSegment, isSameCell } from "../../logic/letterGrid";
import {
  listHiddenWords,
  type WordSearchAction,
  type WordSearchState,
} from "../../logic/wordSearch";
import { DragLine } from "../DragLine";
import { PositionedPressable, PositionedView } from "../positioned";
import { getWordColor } from "./wordColors";

type Props = { frame: Rectangle; state: WordSearchState; dispatch: Dispatch<WordSearchAction> };

const HIGHLIGHT_FRACTION = 0.78;
/** A letter follows the system's text size up to this, at which a "W" fills its cell. */
const MAX_LETTER_SCALE = 1.5;

const Letter = styled.Text<{ $cellSize: number }>`
  font-family: ${({ theme }) => theme.fontFamilies.extraBold};
  font-size: ${({ $cellSize }) => $cellSize / 2}px;
  color: ${({ theme }) => theme.colors.onSurface};
`;

export function LetterGridView({ frame, state, dispatch }: Props) {
  const { t } = useTranslation("activity");
  const { tones } = useTheme();
  const { grid, foundWords, selection } = state;
  const cellSize = frame.width / grid.length;
  const highlightWidth = cellSize * HIGHLIGHT_FRACTION;
  const hintedWord = isHintVisible(state) ? listHiddenWords(state)[0] : undefined;
  const hintCenter = hintedWord && getRangeSegment(hintedWord, cellSize).start;
  const { pan, dragSegment } = useWordSearchGesture({
    gridSize: grid.length,
    cellSize,
    onDragEnd: (range) => dispatch({ type: "dragRange", range }),
  });

  function renderHighlight(range: CellRange, color: string) {
    const { start, end } = getRangeSegment(range, cellSize);
    return (
      <Path
        key={color}
        // The offset gives a single cell a non-zero length, so that its round caps are drawn.
        d={`M${start.x} ${start.y} L${end.x + 0.01} ${end.y}`}
        stroke={color}
        strokeWidth={highlightWidth}
        strokeLinecap="round"
      />
    );
  }

  return (
    <GestureDetector gesture={pan}>
      <PositionedView $frame={frame}>
        <Svg width={frame.width} height={frame.height}>
          {foundWords.map((range, index) => renderHighlight(range, getWordColor(index)))}
          {selection && renderHighlight(selection, tones.warning.fill)}
          <DragLine segment={dragSegment} color={tones.warning.fill} width={highlightWidth} />
          {hintCenter && (
            <Circle
              cx={hintCenter.x}
              cy={hintCenter.y}
              r={cellSize * 0.44}
              fill="none"
              stroke={tones.break.color}
              strokeWidth={4}
              strokeDasharray="8 5"
            />
          )}
        </Svg>
        {grid.flatMap((letters, row) =>
          letters.map((letter, column) => {
            const isSelected = selection && isSameCell(selection.start, { row, column });
            const labelKey = isSelected ? "wordsearch.selectedCellLabel" : "wordsearch.cellLabel";
            return (
              <PositionedPressable
                key={`${row},${column}`}
                $frame={{
                  x: column * cellSize,
                  y: row * cellSize,
                  width: cellSize,
                  height: cellSize,
                }}
                role="button"
                aria-label={t(labelKey, { letter, row: row + 1, column: column + 1 })}
                onPress={() => dispatch({ type: "tapCell", cell: { row, column } })}
              >
                <Letter $cellSize={cellSize} maxFontSizeMultiplier={MAX_LETTER_SCALE}>
                  {letter}
                </Letter>
              </PositionedPressable>
            );
          }),
        )}
      </PositionedView>
    </GestureDetector>
  );
}
