import { useEffect } from "react";

import { useServices } from "../../../atoms/serviceAtoms";
import { Timer } from "../../../core/async/Timer";
import { IDLE_TIMEOUT_MS } from "../../../core/pin/ParentGate";

/**
 * Suspends the idle relock while the parent is busy with the phone. If the hold outlasted the
 * idle timeout, the gate closes on unmount, since anyone may be holding the tablet by then.
 */
export function useParentGateHold(): void {
  const { clock, parentGate } = useServices();

  useEffect(() => {
    const timer = new Timer(clock);
    const startedAtMs = clock.getNowMs();

    function extendHold() {
      parentGate.recordInteraction();
      timer.start(extendHold, IDLE_TIMEOUT_MS / 2);
    }

    extendHold();
    return () => {
      timer.cancel();
      if (clock.getNowMs() - startedAtMs >= IDLE_TIMEOUT_MS) {
        parentGate.close();
      }
    };
  }, [clock, parentGate]);
}
