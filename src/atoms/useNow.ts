import { useEffect, useState } from "react";

import { Timer } from "../core/async/Timer";
import { useServices } from "./serviceAtoms";

/** Returns the trusted time, and renders again at each multiple of `intervalMs` after `phaseMs`. */
export function useNow(intervalMs: number, phaseMs = 0): number {
  const { clock, dependencies } = useServices();
  const [, setRenderedAtMs] = useState(0);

  useEffect(() => {
    const timer = new Timer(clock);

    function scheduleRender(): void {
      const untilPhaseMs = (phaseMs - clock.getNowMs()) % intervalMs;
      timer.start(renderNow, untilPhaseMs > 0 ? untilPhaseMs : untilPhaseMs + intervalMs);
    }

    function renderNow(): void {
      setRenderedAtMs(clock.getNowMs());
      scheduleRender();
    }

    scheduleRender();
    const subscriptions = [
      clock.onCorrection(renderNow),
      dependencies.lifecycle.onChange(renderNow),
    ];
    return () => {
      timer.cancel();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [clock, dependencies, intervalMs, phaseMs]);

  return clock.getNowMs();
}
