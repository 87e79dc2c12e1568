import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { ChildButton } from "../../../components/child/ChildButton";
import type { ToneName } from "../../../components/toneTypes";
import { useWordingContext } from "../hooks/useWordingContext";
import { TopBarButton } from "./TopBarButton";

/** Asks for the PIN, then opens the parent's screens. */
export function ParentButton({ isNight }: { isNight?: boolean }) {
  const { t } = useTranslation("child");
  const { parentGate } = useServices();
  const context = useWordingContext();

  return (
    <TopBarButton
      icon="lock-outline"
      label={t("parentButton", { context })}
      isNight={isNight}
      onPress={() => parentGate.requestPin("parentArea")}
    />
  );
}

/** Asks for the PIN, then resumes without opening the parent's screens. */
export function ResumePinButton({ tone }: { tone: ToneName }) {
  const { t } = useTranslation("child");
  const { parentGate } = useServices();
  const context = useWordingContext();

  return (
    <ChildButton
      variant="secondary"
      tone={tone}
      icon="dialpad"
      label={t("enterPin", { context })}
      onPress={() => parentGate.requestPin("resume")}
    />
  );
}
