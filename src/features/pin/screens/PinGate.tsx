import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { useSession } from "../../../atoms/tabletAtoms";
import { parentGateAtom } from "../../../core/pin/ParentGate";
import { getLockKind } from "../../../core/session";
import { PinPromptScreen } from "./PinPromptScreen";

/** Asks for the PIN, then does what the gate's `purpose` says. Closes when a lock starts or ends. */
export function PinGate() {
  const { t } = useTranslation("pin");
  const { parentGate, tablet } = useServices();
  const gate = useAtomValue(parentGateAtom);
  const purpose = gate.status === "pinEntry" ? gate.purpose : "parentArea";
  const lockKind = getLockKind(useSession());
  const [initialLockKind] = useState(lockKind);

  useEffect(() => {
    if (lockKind !== initialLockKind) {
      parentGate.close();
    }
  }, [lockKind, initialLockKind, parentGate]);

  async function handleAccepted() {
    if (purpose === "resume") {
      await tablet.runCommand("resume");
      parentGate.close();
    } else {
      parentGate.open();
    }
  }

  return (
    <PinPromptScreen
      message={t(`entry.${purpose}`)}
      onAccepted={handleAccepted}
      onCancel={() => parentGate.close()}
    />
  );
}
