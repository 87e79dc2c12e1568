import type { Clock, Unsubscribe } from "../platform/types";

/** A restartable timeout: at most one callback is pending. */
export class Timer {
  private cancelTimeout: Unsubscribe | null = null;

  constructor(private readonly clock: Pick<Clock, "scheduleTimeout">) {}

  start(callback: () => void, delayMs: number): void {
    this.cancel();
    this.cancelTimeout = this.clock.scheduleTimeout(callback, Math.max(0, delayMs));
  }

  cancel(): void {
    this.cancelTimeout?.();
    this.cancelTimeout = null;
  }
}
