import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { IDLE_TIMEOUT_MS } from "../../../core/pin/ParentGate";
import { useIdleTimeout } from "../hooks/useIdleTimeout";
import { NewPinForm } from "./NewPinForm";

type Props = { onSubmit: (pin: string) => Promise<void>; onAbandon: () => void };

/** Whoever holds the tablet can choose the PIN here, so it closes as a parent's screen relocks. */
export function PinResetForm({ onSubmit, onAbandon }: Props) {
  const { t } = useTranslation("pin");
  const { lifecycle } = useServices().dependencies;
  useIdleTimeout(IDLE_TIMEOUT_MS, onAbandon);

  useEffect(
    () =>
      lifecycle.onChange((isInForeground) => {
        if (!isInForeground) {
          onAbandon();
        }
      }),
    [lifecycle, onAbandon],
  );

  return (
    <NewPinForm
      title={t("newPin.replaceTitle")}
      message={t("reset.newPinMessage")}
      onSubmit={onSubmit}
    />
  );
}
