import { useCallback, useEffect, useState } from "react";

import { useServices } from "../../../atoms/serviceAtoms";
import { useSession } from "../../../atoms/tabletAtoms";
import { Timer } from "../../../core/async/Timer";
import { getLockKind } from "../../../core/session";

/**
 * Returns to the child's screen when a lock starts or ends, or after `idleTimeoutMs`.
 * The returned function restarts that timeout.
 */
export function usePinGateDismissal(idleTimeoutMs: number): () => void {
  const { clock, parentGate } = useServices();
  const lockKind = getLockKind(useSession());
  const [initialLockKind] = useState(lockKind);
  const [idleTimer] = useState(() => new Timer(clock));

  const restartIdleTimer = useCallback(
    () => idleTimer.start(() => parentGate.close(), idleTimeoutMs),
    [idleTimer, idleTimeoutMs, parentGate],
  );

  useEffect(() => {
    restartIdleTimer();
    return () => idleTimer.cancel();
  }, [idleTimer, restartIdleTimer]);

  useEffect(() => {
    if (lockKind !== initialLockKind) {
      parentGate.close();
    }
  }, [lockKind, initialLockKind, parentGate]);

  return restartIdleTimer;
}
