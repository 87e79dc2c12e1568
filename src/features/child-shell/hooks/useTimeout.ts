import { useEffect, useEffectEvent } from "react";

import { useServices } from "../../../atoms/serviceAtoms";

/** Calls `callback` after `delayMs`, starting again when `key` changes. Null sets no timeout. */
export function useTimeout(callback: () => void, delayMs: number | null, key: unknown): void {
  const { clock } = useServices();
  const handleTimeout = useEffectEvent(callback);

  useEffect(() => {
    if (delayMs !== null) {
      return clock.scheduleTimeout(handleTimeout, delayMs);
    }
  }, [clock, delayMs, key]);
}
