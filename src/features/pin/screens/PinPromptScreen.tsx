import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { useHardwareBack } from "../../../components/hooks/useHardwareBack";
import { Page } from "../../../components/Page";
import { Fill } from "../../../components/Stack";
import { EmptyState } from "../../../components/StatusViews";
import { IDLE_TIMEOUT_MS } from "../../../core/pin/ParentGate";
import { hasPinAtom } from "../../../core/pin/PinGuard";
import { PinEntry } from "../components/PinEntry";
import { useIdleTimeout } from "../hooks/useIdleTimeout";
import { PinResetScreen } from "./PinResetScreen";

type Props = {
  /** Says what the PIN unlocks. */
  message: string;
  /** Called after a correct PIN or a completed reset. */
  onAccepted: () => void | Promise<void>;
  /** Also called after the idle timeout. Without it the prompt has no cancel button. */
  onCancel?: () => void;
};

/** The lifetime of an e-mailed code, which the parent may be reading on another device. */
const RESET_IDLE_TIMEOUT_MS = 10 * millisecondsInMinute;

export function PinPromptScreen({ message, onAccepted, onCancel }: Props) {
  const { t } = useTranslation(["pin", "common"]);
  const hasPin = useAtomValue(hasPinAtom);
  const [isResetting, setIsResetting] = useState(false);
  const restartIdleTimeout = useIdleTimeout(
    isResetting ? RESET_IDLE_TIMEOUT_MS : IDLE_TIMEOUT_MS,
    onCancel ?? closeReset,
  );
  useHardwareBack(isResetting ? closeReset : onCancel);

  function closeReset() {
    setIsResetting(false);
  }

  return (
    <Fill onTouchStart={restartIdleTimeout}>
      {isResetting ? (
        <PinResetScreen onBack={closeReset} onDone={onAccepted} />
      ) : (
        <Page
          footer={
            <>
              <Button
                variant={hasPin ? "text" : "primary"}
                label={t(hasPin ? "entry.forgotten" : "notSet.action")}
                onPress={() => setIsResetting(true)}
              />
              {onCancel && (
                <Button
                  variant="secondary"
                  icon="arrow-left"
                  label={t("common:actions.cancel")}
                  onPress={onCancel}
                />
              )}
            </>
          }
        >
          {hasPin ? (
            <PinEntry message={message} onAccepted={onAccepted} />
          ) : (
            <EmptyState title={t("notSet.title")} message={t("notSet.message")} />
          )}
        </Page>
      )}
    </Fill>
  );
}
