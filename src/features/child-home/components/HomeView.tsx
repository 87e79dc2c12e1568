import { useTranslation } from "react-i18next";

import type { LockKind } from "../../../core/session";
import { ChildStage, type StageSlots } from "../../child-shell";

type Props = StageSlots & {
  nextLockKind: LockKind;
  isWarning: boolean;
  /** Without it the bubble names the next lock, silently, because the banner is speaking. */
  message?: string;
};

export function HomeView({ nextLockKind, isWarning, message, ...slots }: Props) {
  const { t } = useTranslation("child");

  return (
    <ChildStage
      {...slots}
      tone={isWarning ? "warning" : "play"}
      robotPose={isWarning ? "idle" : "wave"}
      message={message ?? t(`home.warning.${nextLockKind}`)}
      isMessageSilent={message === undefined}
      steps={{ sequence: nextLockKind, currentStep: isWarning ? "warning" : "play" }}
    />
  );
}
