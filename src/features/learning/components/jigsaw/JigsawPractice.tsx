import { useReducer } from "react";
import { useTranslation } from "react-i18next";

import { getIllustration } from "../../../../core/lessons";
import type { JigsawPracticeData } from "../../../../models/lesson";
import { createJigsaw, listUnplacedPieces, reduceJigsaw } from "../../logic/jigsaw";
import { createSeed } from "../../logic/random";
import { MeasuredArea } from "../MeasuredArea";
import { PracticeLayout } from "../PracticeLayout";
import { JigsawBoard } from "./JigsawBoard";

type Props = { data: JigsawPracticeData; age: number; onNext: () => void };

export function JigsawPractice({ data, age, onNext }: Props) {
  const { t } = useTranslation("activity");
  const [state, dispatch] = useReducer(reduceJigsaw, null, () => createJigsaw(age, createSeed()));
  const illustration = getIllustration(data.illustrationId);
  const count = listUnplacedPieces(state).length;
  const isComplete = count === 0;

  return (
    <PracticeLayout
      message={t(`jigsaw.${isComplete ? "complete" : state.lastResult}`, { count })}
      lastResult={state.lastResult}
      isComplete={isComplete}
      onHelp={() => dispatch({ type: "requestHelp" })}
      onNext={onNext}
    >
      <MeasuredArea>
        {(area) => (
          <JigsawBoard
            // A resize remounts the board, so that nothing animates from its old position.
            key={`${area.width} ${area.height}`}
            area={area}
            illustration={illustration}
            state={state}
            dispatch={dispatch}
          />
        )}
      </MeasuredArea>
    </PracticeLayout>
  );
}
