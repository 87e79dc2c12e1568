import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { useTabletSettings } from "../../../atoms/tabletAtoms";
import { ChildThemeScope } from "../../../components/child/ChildThemeScope";
import { BreakView } from "../../break";
import { HomeView } from "../../child-home";
import { type StageSlots, TopBarButton, useTimeout, useWordingContext } from "../../child-shell";
import { PracticeBanner } from "../components/PracticeBanner";
import { PracticeDisc } from "../components/PracticeDisc";
import { PracticeGuide } from "../components/PracticeGuide";
import { useRealSessionTakeover } from "../hooks/useRealSessionTakeover";
import { createPracticeSteps } from "../logic/practiceSteps";

type Props = { onClose: () => void };

const STEP_APPEARANCES = {
  play: { tone: "play", breakPhase: null },
  headsUp: { tone: "warning", breakPhase: null },
  finalWarning: { tone: "warning", breakPhase: null },
  onBreak: { tone: "break", breakPhase: "running" },
  breakOver: { tone: "break", breakPhase: "waiting" },
  resumed: { tone: "play", breakPhase: "resumed" },
} as const;

/** Plays one break cycle on the real views. It needs no session, and locks and records nothing. */
export function PracticeRunScreen({ onClose }: Props) {
  const { t } = useTranslation("child");
  const { clock } = useServices();
  const context = useWordingContext();
  const steps = createPracticeSteps(useTabletSettings().schedule);
  const [{ stepIndex, startedAt }, setProgress] = useState(() => ({
    stepIndex: 0,
    startedAt: clock.getNowMs(),
  }));
  const { name, segment } = steps[stepIndex]!;
  const { tone, breakPhase } = STEP_APPEARANCES[name];

  function advanceStep() {
    if (stepIndex === steps.length - 1) {
      onClose();
    } else {
      setProgress({ stepIndex: stepIndex + 1, startedAt: clock.getNowMs() });
    }
  }

  useTimeout(advanceStep, segment?.durationMs ?? null, name);
  useRealSessionTakeover(onClose);

  const slots: StageSlots = {
    renderDisc: (size) =>
      segment && <PracticeDisc segment={segment} startedAt={startedAt} size={size} tone={tone} />,
    topBarEnd: <TopBarButton icon="close" label={t("practice.stop")} onPress={onClose} />,
    panel: (
      <PracticeGuide
        stepName={name}
        stepNumber={stepIndex + 1}
        stepCount={steps.length}
        onNext={advanceStep}
      />
    ),
  };

  return (
    <ChildThemeScope>
      {breakPhase ? (
        <BreakView
          {...slots}
          phase={breakPhase}
          encouragement={t("break.encouragement.stretch", { context })}
        />
      ) : (
        <HomeView
          {...slots}
          nextLockKind="break"
          isWarning={tone === "warning"}
          message={tone === "play" ? t("practice.greeting", { context }) : undefined}
        />
      )}
      {segment && tone === "warning" && (
        <PracticeBanner key={name} remainingMinutes={segment.startMinutes} />
      )}
    </ChildThemeScope>
  );
}
