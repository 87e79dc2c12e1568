import { useEffect, useEffectEvent, useState } from "react";

import { useServices } from "../../../atoms/serviceAtoms";
import { Timer } from "../../../core/async/Timer";

/** Calls `onIdle` after `timeoutMs`. The returned function restarts the timeout. */
export function useIdleTimeout(timeoutMs: number, onIdle: () => void): () => void {
  const { clock } = useServices();
  const [restartCount, setRestartCount] = useState(0);
  const handleIdle = useEffectEvent(onIdle);

  useEffect(() => {
    const timer = new Timer(clock);
    timer.start(() => handleIdle(), timeoutMs);
    return () => timer.cancel();
  }, [clock, timeoutMs, restartCount]);

  return () => setRestartCount((count) => count + 1);
}
