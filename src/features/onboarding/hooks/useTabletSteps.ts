import Joi from "joi";
import { useAtom, useAtomValue } from "jotai";
import { useState } from "react";

import { createRecordAtom } from "../../../atoms/recordAtom";
import { useTabletSettings } from "../../../atoms/tabletAtoms";
import { logError } from "../../../core/async/logError";
import { hasPinAtom } from "../../../core/pin/PinGuard";
import {
  listTabletSteps,
  SETUP_STEP_COUNT,
  TABLET_STEPS,
  type TabletStep,
} from "../logic/setupSteps";

/** Holds the whole list, because setting a PIN or changing mode would otherwise reorder it. */
type StoredProgress = { deviceId: string; steps: TabletStep[]; stepIndex: number };

export type StepProps = {
  stepNumber: number;
  onNext: () => void;
  onBack?: () => void;
};

const setupProgressAtom = createRecordAtom<StoredProgress | null>(
  {
    key: "setupProgress",
    version: 1,
    schema: Joi.object({
      deviceId: Joi.string().required(),
      steps: Joi.array()
        .items(Joi.valid(...TABLET_STEPS))
        .required(),
      stepIndex: Joi.number().integer().min(0).less(Joi.ref("steps.length")).required(),
    }),
  },
  null,
);

/** The current step of the tablet's setup, which survives a restart. Null until it is loaded. */
export function useTabletSteps(): (StepProps & { step: TabletStep }) | null {
  const { deviceId, mode } = useTabletSettings();
  const hasPin = useAtomValue(hasPinAtom);
  const [initialSteps] = useState(() => listTabletSteps(mode, hasPin));
  const [stored, saveProgress] = useAtom(setupProgressAtom);
  if (stored === undefined) {
    return null;
  }
  const { steps, stepIndex } =
    stored?.deviceId === deviceId ? stored : { steps: initialSteps, stepIndex: 0 };

  function moveToStep(index: number) {
    saveProgress({ deviceId, steps, stepIndex: index }).catch(logError);
  }

  return {
    step: steps[stepIndex]!,
    stepNumber: SETUP_STEP_COUNT - steps.length + stepIndex + 1,
    onNext: () => moveToStep(stepIndex + 1),
    onBack: stepIndex > 0 ? () => moveToStep(stepIndex - 1) : undefined,
  };
}
