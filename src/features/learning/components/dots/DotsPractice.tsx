import { useReducer } from "react";
import { useTranslation } from "react-i18next";

import { getIllustration } from "../../../../core/lessons";
import type { DotsPracticeData } from "../../../../models/lesson";
import { isHintVisible } from "../../logic/assistance";
import { createDots, getNextDotIndex, isOutlineClosed, reduceDots } from "../../logic/dots";
import { MeasuredArea } from "../MeasuredArea";
import { PracticeLayout } from "../PracticeLayout";
import { DotsBoard } from "./DotsBoard";

type Props = { data: DotsPracticeData; age: number; onNext: () => void };

/** Younger children may not know the numerals, so their next dot is always highlighted. */
const NUMERAL_READING_AGE = 5;

export function DotsPractice({ data, age, onNext }: Props) {
  const { t } = useTranslation("activity");
  const [state, dispatch] = useReducer(reduceDots, data.points.length, createDots);
  const isComplete = isOutlineClosed(state);
  const number = getNextDotIndex(state) + 1;

  return (
    <PracticeLayout
      message={t(`dots.${isComplete ? "complete" : state.lastResult}`, { number })}
      lastResult={state.lastResult}
      isComplete={isComplete}
      onHelp={() => dispatch({ type: "requestHelp" })}
      onNext={onNext}
    >
      <MeasuredArea>
        {(area) => (
          <DotsBoard
            area={area}
            illustration={getIllustration(data.illustrationId)}
            outline={data.points}
            isNextDotHighlighted={
              age < NUMERAL_READING_AGE || state.visitCount === 0 || isHintVisible(state)
            }
            state={state}
            dispatch={dispatch}
          />
        )}
      </MeasuredArea>
    </PracticeLayout>
  );
}
