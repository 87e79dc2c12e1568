import { useMutation } from "@tanstack/react-query";
import { millisecondsInSecond } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { useNow } from "../../../atoms/useNow";
import { getErrorMessage } from "../../../core/api/getErrorMessage";
import type { PinPurpose } from "../../../core/pin/ParentGate";
import { PinLockout } from "./PinLockout";
import { PinPad } from "./PinPad";

type Props = { purpose: PinPurpose; onAccepted: () => Promise<void> };

export function PinEntry({ purpose, onAccepted }: Props) {
  const { t } = useTranslation("pin");
  const { pinGuard } = useServices().tablet;
  useNow(millisecondsInSecond);
  const verification = useMutation({
    mutationFn: async (pin: string) => {
      const result = await pinGuard.verifyPin(pin);
      if (result.outcome === "accepted") {
        await onAccepted();
      }
      return result;
    },
  });

  function getError(): string | undefined {
    if (verification.data?.outcome === "rejected") {
      return t("entry.rejected", { count: verification.data.remainingAttemptCount });
    }
    return verification.error ? getErrorMessage(verification.error) : undefined;
  }

  const lockoutRemainingMs = pinGuard.getLockoutRemainingMs();
  if (lockoutRemainingMs > 0) {
    return <PinLockout remainingMs={lockoutRemainingMs} />;
  }
  return (
    <PinPad
      title={t("entry.title")}
      message={t(`entry.${purpose}`)}
      error={getError()}
      isBusy={verification.isPending}
      onComplete={verification.mutate}
    />
  );
}
