import type { Dispatch } from "react";

import { useActivityLayout } from "../../hooks/useActivityLayout";
import { useWordListFontSize } from "../../hooks/useWordListFontSize";
import { expandRectangle, type Size } from "../../logic/geometry";
import type { WordSearchAction, WordSearchState } from "../../logic/wordSearch";
import { getWordSearchLayout } from "../../logic/wordSearchLayout";
import { BoardCard, PositionedView } from "../positioned";
import { LetterGridView } from "./LetterGridView";
import { WordList } from "./WordList";

type Props = { area: Size; state: WordSearchState; dispatch: Dispatch<WordSearchAction> };

export function WordSearchBoard({ area, state, dispatch }: Props) {
  const { isShort } = useActivityLayout();
  const inlinePosition = area.width > area.height * 1.3 ? "beside" : "above";
  // In a short window the list is in the sidebar.
  const listPosition = isShort ? "none" : inlinePosition;
  const fontSize = useWordListFontSize(listPosition);
  const { card, padding, wordList } = getWordSearchLayout({
    area,
    gridSize: state.grid.length,
    words: state.placedWords.map(({ word }) => word),
    listPosition,
    listFontSize: fontSize,
  });
  return (
    <>
      {wordList && (
        <PositionedView $frame={wordList}>
          <WordList state={state} isVertical={listPosition === "beside"} fontSize={fontSize} />
        </PositionedView>
      )}
      <BoardCard $frame={card} $padding={padding} />
      <LetterGridView
        frame={expandRectangle(card, -padding / 2)}
        state={state}
        dispatch={dispatch}
      />
    </>
  );
}
