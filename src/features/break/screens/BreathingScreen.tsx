import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FittedSquare, useTimeout, useWordingContext } from "../../child-shell";
import { BreathingFlower } from "../components/BreathingFlower";
import { OffScreenLayout } from "../components/OffScreenLayout";

type Props = { onClose: () => void };

const PHASES = {
  ready: { durationMs: 3000, nextPhase: "inhale" },
  inhale: { durationMs: 4000, nextPhase: "exhale" },
  exhale: { durationMs: 5000, nextPhase: "inhale" },
} as const;

export function BreathingScreen({ onClose }: Props) {
  const { t } = useTranslation("child");
  const context = useWordingContext();
  const [phase, setPhase] = useState<keyof typeof PHASES>("ready");
  const { durationMs, nextPhase } = PHASES[phase];
  useTimeout(() => setPhase(nextPhase), durationMs, phase);

  return (
    <OffScreenLayout message={t(`breathing.${phase}`, { context })} onClose={onClose}>
      <FittedSquare
        minSize={160}
        maxSize={640}
        renderContent={(size) => (
          <BreathingFlower
            size={size}
            isExpanded={phase === "inhale"}
            durationMs={durationMs}
            hasFace={context !== "quiet"}
          />
        )}
      />
    </OffScreenLayout>
  );
}
