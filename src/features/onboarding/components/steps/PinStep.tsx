import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../../atoms/serviceAtoms";
import { useTabletSettings } from "../../../../atoms/tabletAtoms";
import { Button } from "../../../../components/Button";
import { hasPinAtom } from "../../../../core/pin/PinGuard";
import { NewPinForm } from "../../../pin";
import type { StepProps } from "../../hooks/useTabletSteps";
import { SetupPage } from "../SetupPage";

export function PinStep({ onNext, ...pageProps }: StepProps) {
  const { t } = useTranslation("setup");
  const { parentGate, tablet } = useServices();
  const { nickname } = useTabletSettings().child;
  const [hadPin] = useState(useAtomValue(hasPinAtom));

  async function savePin(pin: string) {
    // The gate may have closed while there was no PIN to ask for.
    parentGate.open();
    await tablet.setPin(pin);
    onNext();
  }

  return (
    <SetupPage
      {...pageProps}
      footer={hadPin && <Button variant="text" label={t("pin.keep")} onPress={onNext} />}
    >
      <NewPinForm
        title={t("pin.title")}
        message={t("pin.message", { nickname })}
        onSubmit={savePin}
      />
    </SetupPage>
  );
}
