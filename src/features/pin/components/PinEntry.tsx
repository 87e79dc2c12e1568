import { useMutation } from "@tanstack/react-query";
import { millisecondsInSecond } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { useNow } from "../../../atoms/useNow";
import { getErrorMessage } from "../../../core/api/getErrorMessage";
import { PinLockout } from "./PinLockout";
import { PinPad } from "./PinPad";

type Props = { message: string; onAccepted: () => void | Promise<void> };

export function PinEntry({ message, onAccepted }: Props) {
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
      message={message}
      error={getError()}
      isBusy={verification.isPending}
      onComplete={verification.mutate}
    />
  );
}
