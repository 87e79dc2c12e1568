import { useAtomValue } from "jotai";
import { type ComponentType, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRemoveTabletMutation } from "../../../atoms/queries/children";
import { useServices } from "../../../atoms/serviceAtoms";
import { useTabletSettings } from "../../../atoms/tabletAtoms";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { useHardwareBack } from "../../../components/hooks/useHardwareBack";
import { signedInParentAtom } from "../../../core/account/ParentAccount";
import { parentGateAtom } from "../../../core/pin/ParentGate";
import { hasPinAtom } from "../../../core/pin/PinGuard";
import { PinPromptScreen } from "../../pin";
import { AppsStep } from "../components/steps/AppsStep";
import { PermissionsStep } from "../components/steps/PermissionsStep";
import { PinStep } from "../components/steps/PinStep";
import { ReadyStep } from "../components/steps/ReadyStep";
import { ScheduleStep } from "../components/steps/ScheduleStep";
import { type StepProps, useTabletSteps } from "../hooks/useTabletSteps";
import type { TabletStep } from "../logic/setupSteps";

const STEP_COMPONENTS: Record<TabletStep, ComponentType<StepProps>> = {
  pin: PinStep,
  permissions: PermissionsStep,
  apps: AppsStep,
  schedule: ScheduleStep,
  ready: ReadyStep,
};

/** The steps between a tablet's registration and its first play interval. */
export function TabletSetupScreen() {
  const { t } = useTranslation("setup");
  const { parentGate } = useServices();
  const progress = useTabletSteps();
  const hasPin = useAtomValue(hasPinAtom);
  const isGateOpen = useAtomValue(parentGateAtom).status === "open";

  if (!progress) {
    return null;
  }
  // The last step needs no PIN: it starts the timers, and closes the gate before doing so.
  const isLocked = hasPin && !isGateOpen && progress.step !== "ready";
  return isLocked ? (
    <PinPromptScreen message={t("pin.continueSetup")} onAccepted={() => parentGate.open()} />
  ) : (
    <CurrentStep {...progress} />
  );
}

function CurrentStep({ step, onBack, ...stepProps }: StepProps & { step: TabletStep }) {
  const { t } = useTranslation("setup");
  const { child } = useTabletSettings();
  const removal = useRemoveTabletMutation();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  // Going back from the first step undoes the registration, which needs a parent's token.
  const canStop = useAtomValue(signedInParentAtom) !== null;
  const goBack = onBack ?? (canStop ? () => setIsConfirmingStop(true) : undefined);
  useHardwareBack(goBack);

  const Step = STEP_COMPONENTS[step];
  return (
    <>
      <Step {...stepProps} onBack={goBack} />
      <ConfirmDialog
        isVisible={isConfirmingStop}
        title={t("restart.title")}
        message={t("restart.message", { nickname: child.nickname })}
        confirmLabel={t("restart.confirm")}
        cancelLabel={t("restart.cancel")}
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate(child.id)}
        onCancel={() => setIsConfirmingStop(false)}
      >
        <ErrorNotice error={removal.error} />
      </ConfirmDialog>
    </>
  );
}
