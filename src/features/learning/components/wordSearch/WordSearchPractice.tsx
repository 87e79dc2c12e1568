import { useReducer } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import type { WordSearchPracticeData } from "../../../../models/lesson";
import { useWordListFontSize } from "../../hooks/useWordListFontSize";
import { createSeed } from "../../logic/random";
import { createWordSearch, listHiddenWords, reduceWordSearch } from "../../logic/wordSearch";
import { getMaxGridSize } from "../../logic/wordSearchLayout";
import { MeasuredArea } from "../MeasuredArea";
import { PracticeLayout } from "../PracticeLayout";
import { WordList } from "./WordList";
import { WordSearchBoard } from "./WordSearchBoard";

type Props = { data: WordSearchPracticeData; age: number; onNext: () => void };

export function WordSearchPractice({ data, age, onNext }: Props) {
  const { t } = useTranslation("activity");
  const sidebarFontSize = useWordListFontSize("none");
  const maxGridSize = getMaxGridSize(useWindowDimensions());
  const [state, dispatch] = useReducer(reduceWordSearch, null, () =>
    createWordSearch({ words: data.words, age, maxGridSize, seed: createSeed() }),
  );
  const hiddenWords = listHiddenWords(state);
  const [nextWord] = hiddenWords;
  // Lower case, because a speech engine may spell out a word in capitals.
  const message = nextWord
    ? t(`wordsearch.${state.lastResult}`, {
        count: hiddenWords.length,
        foundWord: state.foundWords.at(-1)?.word.toLowerCase(),
        word: nextWord.word.toLowerCase(),
        row: nextWord.start.row + 1,
        column: nextWord.start.column + 1,
      })
    : t("wordsearch.complete");
  const wordsToRead = state.lastResult === "none" ? hiddenWords : [];

  return (
    <PracticeLayout
      message={message}
      spokenTexts={[message, ...wordsToRead.map(({ word }) => word.toLowerCase())]}
      lastResult={state.lastResult}
      isComplete={!nextWord}
      onHelp={() => dispatch({ type: "requestHelp" })}
      onNext={onNext}
      sidebarContent={<WordList state={state} isVertical={false} fontSize={sidebarFontSize} />}
    >
      <MeasuredArea>
        {(area) => <WordSearchBoard area={area} state={state} dispatch={dispatch} />}
      </MeasuredArea>
    </PracticeLayout>
  );
}
