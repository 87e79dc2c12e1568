import { useTranslation } from "react-i18next";

import type { LockKind } from "../../../core/session";
import { ChildStage, type StageSlots } from "../../child-shell";

type Props = StageSlots & {
  nextStop: LockKind;
  isWarning: boolean;
  /** Without it the bubble names the coming stop, silently, because the banner is speaking. */
  message?: string;
};

export function HomeView({ nextStop, isWarning, message, ...slots }: Props) {
  const { t } = useTranslation("child");

  return (
    <ChildStage
      {...slots}
      tone={isWarning ? "warning" : "play"}
      robotPose={isWarning ? "idle" : "wave"}
      message={message ?? t(`home.warning.${nextStop}`)}
      isMessageSilent={message === undefined}
      steps={{ sequence: nextStop, currentStep: isWarning ? "warning" : "play" }}
    />
  );
}
