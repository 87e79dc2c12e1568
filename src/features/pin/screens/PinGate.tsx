import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { Button } from "../../../components/Button";
import { useHardwareBack } from "../../../components/hooks/useHardwareBack";
import { Page } from "../../../components/Page";
import { Fill } from "../../../components/Stack";
import { EmptyState } from "../../../components/StatusViews";
import { parentGateAtom } from "../../../core/pin/ParentGate";
import { hasPinAtom } from "../../../core/pin/PinGuard";
import { PinEntry } from "../components/PinEntry";
import { usePinGateDismissal } from "../hooks/usePinGateDismissal";
import { PinResetScreen } from "./PinResetScreen";

const ENTRY_IDLE_TIMEOUT_MS = 2 * millisecondsInMinute;
/** The lifetime of an e-mailed code, which the parent may be reading on another device. */
const RESET_IDLE_TIMEOUT_MS = 10 * millisecondsInMinute;

/** Asks for the PIN, then does what the gate's `purpose` says. */
export function PinGate() {
  const { t } = useTranslation(["pin", "common"]);
  const { parentGate, tablet } = useServices();
  const gate = useAtomValue(parentGateAtom);
  const hasPin = useAtomValue(hasPinAtom);
  const [isResetting, setIsResetting] = useState(false);
  const restartIdleTimer = usePinGateDismissal(
    isResetting ? RESET_IDLE_TIMEOUT_MS : ENTRY_IDLE_TIMEOUT_MS,
  );
  const purpose = gate.status === "pinEntry" ? gate.purpose : "parentArea";
  useHardwareBack(goBack);

  function goBack() {
    if (isResetting) {
      setIsResetting(false);
    } else {
      parentGate.close();
    }
  }

  async function handleAccepted() {
    if (purpose === "resume") {
      await tablet.runCommand("resume");
      parentGate.close();
    } else {
      parentGate.open();
    }
  }

  return (
    <Fill onTouchStart={restartIdleTimer}>
      {isResetting ? (
        <PinResetScreen onBack={goBack} onDone={handleAccepted} />
      ) : (
        <Page
          actions={[{ icon: "close", label: t("common:actions.cancel"), onPress: goBack }]}
          footer={
            <Button
              variant={hasPin ? "text" : "primary"}
              label={t(hasPin ? "entry.forgotten" : "notSet.action")}
              onPress={() => setIsResetting(true)}
            />
          }
        >
          {hasPin ? (
            <PinEntry purpose={purpose} onAccepted={handleAccepted} />
          ) : (
            <EmptyState title={t("notSet.title")} message={t("notSet.message")} />
          )}
        </Page>
      )}
    </Fill>
  );
}
