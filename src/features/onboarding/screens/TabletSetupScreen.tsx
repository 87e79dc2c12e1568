import { useAtomValue } from "jotai";
import { type ComponentType, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRemoveTabletMutation } from "../../../atoms/queries/children";
import { useTabletSettings } from "../../../atoms/tabletAtoms";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { useHardwareBack } from "../../../components/hooks/useHardwareBack";
import { signedInParentAtom } from "../../../core/account/ParentAccount";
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
  const { child } = useTabletSettings();
  const progress = useTabletSteps();
  const removal = useRemoveTabletMutation();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  // Going back from the first step undoes the registration, which needs a parent's token.
  const canStop = useAtomValue(signedInParentAtom) !== null;
  const goBack = progress?.onBack ?? (canStop ? () => setIsConfirmingStop(true) : undefined);
  useHardwareBack(goBack);

  if (!progress) {
    return null;
  }
  const Step = STEP_COMPONENTS[progress.step];
  return (
    <>
      <Step stepNumber={progress.stepNumber} onNext={progress.onNext} onBack={goBack} />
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
