import type { Dispatch } from "react";

import { expandRectangle, type Size } from "../../logic/geometry";
import type { WordSearchAction, WordSearchState } from "../../logic/wordSearch";
import { getWordSearchLayout } from "../../logic/wordSearchLayout";
import { BoardCard, PositionedView } from "../positioned";
import { LetterGridView } from "./LetterGridView";
import { WordList } from "./WordList";

type Props = { area: Size; state: WordSearchState; dispatch: Dispatch<WordSearchAction> };

export function WordSearchBoard({ area, state, dispatch }: Props) {
  const { card, padding, wordList, isListVertical, wordFontSize } = getWordSearchLayout(area);
  return (
    <>
      <PositionedView $frame={wordList}>
        <WordList state={state} isVertical={isListVertical} fontSize={wordFontSize} />
      </PositionedView>
      <BoardCard $frame={card} $padding={padding} />
      <LetterGridView
        frame={expandRectangle(card, -padding / 2)}
        state={state}
        dispatch={dispatch}
      />
    </>
  );
}
