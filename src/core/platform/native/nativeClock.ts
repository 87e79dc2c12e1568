import type { Clock } from "../types";
import type { Spec } from "./specs/NativeClock";

export function createNativeClock(module: Spec, getTimeZone: () => string): Clock {
  return {
    getSnapshot: () => ({
      wallMs: Date.now(),
      monotonicMs: module.getMonotonicMs(),
      bootId: module.getBootId(),
    }),
    getTimeZone,
    scheduleTimeout: (callback, delayMs) => {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
  };
}
