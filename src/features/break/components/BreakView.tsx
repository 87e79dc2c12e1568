import { useTranslation } from "react-i18next";

import { STEP_ICONS } from "../../../components/child/StepStrip";
import { ChildStage, type StageSlots, StatusDisc, useWordingContext } from "../../child-shell";

export type BreakPhase = "running" | "waiting" | "resumed";

type Props = StageSlots & {
  phase: BreakPhase;
  /** What the robot says while the break runs. */
  encouragement: string;
};

const PHASE_APPEARANCES = {
  running: { step: "break", robotPose: "cheer" },
  waiting: { step: "parent", robotPose: "idle" },
  resumed: { step: "play", robotPose: "wave" },
} as const;

/** `renderDisc` is used while the break runs; afterwards the disc shows the phase. */
export function BreakView({ phase, encouragement, renderDisc, ...slots }: Props) {
  const { t } = useTranslation("child");
  const context = useWordingContext();
  const { step, robotPose } = PHASE_APPEARANCES[phase];
  const tone = phase === "resumed" ? "play" : "break";

  function renderPhaseDisc(size: number) {
    return phase === "running" ? (
      renderDisc(size)
    ) : (
      <StatusDisc
        size={size}
        tone={tone}
        icon={STEP_ICONS[step]}
        label={t(`break.${phase}Status`, { context })}
      />
    );
  }

  return (
    <ChildStage
      {...slots}
      tone={tone}
      robotPose={robotPose}
      hasFlyIn={phase === "running"}
      message={phase === "running" ? encouragement : t(`break.${phase}`, { context })}
      steps={{ currentStep: step }}
      renderDisc={renderPhaseDisc}
    />
  );
}
