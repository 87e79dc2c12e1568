import type { Dispatch } from "react";

import { useActivityLayout } from "../../hooks/useActivityLayout";
import { expandRectangle, type Size } from "../../logic/geometry";
import type { WordSearchAction, WordSearchState } from "../../logic/wordSearch";
import { getWordSearchLayout } from "../../logic/wordSearchLayout";
import { BoardCard, PositionedView } from "../positioned";
import { LetterGridView } from "./LetterGridView";
import { WordList } from "./WordList";

type Props = { area: Size; state: WordSearchState; dispatch: Dispatch<WordSearchAction> };

const PHONE_FONT_SIZE = 16;
const TABLET_FONT_SIZES = { beside: 34, above: 26 };

export function WordSearchBoard({ area, state, dispatch }: Props) {
  const { isPhone, isShort } = useActivityLayout();
  const inlinePosition = area.width > area.height * 1.3 ? "beside" : "above";
  const fontSize = isPhone ? PHONE_FONT_SIZE : TABLET_FONT_SIZES[inlinePosition];
  // In a short window the list is in the sidebar.
  const listPosition = isShort ? "none" : inlinePosition;
  const { card, padding, wordList } = getWordSearchLayout(area, listPosition, fontSize);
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
