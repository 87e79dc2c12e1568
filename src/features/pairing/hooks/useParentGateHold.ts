import { useEffect } from "react";

import { useServices } from "../../../atoms/serviceAtoms";
import { Timer } from "../../../core/async/Timer";
import { IDLE_TIMEOUT_MS } from "../../../core/pin/ParentGate";

/**
 * Suspends the idle relock while the parent is busy with the phone, and the screen timeout, which
 * also relocks. If the hold outlasted the idle timeout, the gate closes on unmount, since anyone
 * may be holding the tablet by then.
 */
export function useParentGateHold(): void {
  const { clock, dependencies, parentGate } = useServices();

  useEffect(() => {
    const timer = new Timer(clock);
    const startedAtMs = clock.getNowMs();

    function extendHold() {
      parentGate.recordInteraction();
      timer.start(extendHold, IDLE_TIMEOUT_MS / 2);
    }

    extendHold();
    dependencies.screenTime.setKeepAwake(true);
    return () => {
      dependencies.screenTime.setKeepAwake(false);
      timer.cancel();
      if (clock.getNowMs() - startedAtMs >= IDLE_TIMEOUT_MS) {
        parentGate.close();
      }
    };
  }, [clock, dependencies, parentGate]);
}
