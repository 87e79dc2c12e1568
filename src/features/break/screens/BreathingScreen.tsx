import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FittedSquare, useTimeout } from "../../child-shell";
import { BreathingCircle } from "../components/BreathingCircle";
import { OffScreenLayout } from "../components/OffScreenLayout";

type Props = { onClose: () => void };

const PHASES = {
  ready: { durationMs: 3000, nextPhase: "inhale" },
  inhale: { durationMs: 4000, nextPhase: "exhale" },
  exhale: { durationMs: 5000, nextPhase: "inhale" },
} as const;

export function BreathingScreen({ onClose }: Props) {
  const { t } = useTranslation("child");
  const [phase, setPhase] = useState<keyof typeof PHASES>("ready");
  const { durationMs, nextPhase } = PHASES[phase];
  useTimeout(() => setPhase(nextPhase), durationMs, phase);

  return (
    <OffScreenLayout message={t(`breathing.${phase}`)} onClose={onClose}>
      <FittedSquare
        minSize={160}
        maxSize={520}
        renderContent={(size) => (
          <BreathingCircle size={size} isExpanded={phase === "inhale"} durationMs={durationMs} />
        )}
      />
    </OffScreenLayout>
  );
}
