import Joi from "joi";
import { useAtom, useAtomValue } from "jotai";
import { useEffect } from "react";

import { createRecordAtom } from "../../../atoms/recordAtom";
import { useServices } from "../../../atoms/serviceAtoms";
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

/**
 * The current step of the tablet's setup, which survives a restart. Null until it is loaded.
 * A new setup opens the parent gate, because a parent has just registered the tablet.
 */
export function useTabletSteps(): (StepProps & { step: TabletStep }) | null {
  const { parentGate } = useServices();
  const { deviceId, mode } = useTabletSettings();
  const hasPin = useAtomValue(hasPinAtom);
  const [stored, saveProgress] = useAtom(setupProgressAtom);
  const isNewSetup = stored !== undefined && stored?.deviceId !== deviceId;

  useEffect(() => {
    if (isNewSetup) {
      parentGate.open();
      saveProgress({ deviceId, steps: listTabletSteps(mode, hasPin), stepIndex: 0 }).catch(
        logError,
      );
    }
  }, [deviceId, hasPin, isNewSetup, mode, parentGate, saveProgress]);

  if (!stored || isNewSetup) {
    return null;
  }
  const { steps, stepIndex } = stored;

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
