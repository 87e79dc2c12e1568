import type { Clock, ClockSnapshot, Unsubscribe } from "../../src/core/platform/types";

type PendingTimeout = {
  dueMs: number;
  callback: () => void;
  timeoutId?: ReturnType<typeof setTimeout>;
};

/** Real time plus an offset. Raising the offset fires the timeouts that it passes. */
export class AdjustableClock implements Clock {
  /** What a user changes in the system's date and time settings. */
  wallOffsetMs = 0;
  private readonly timeouts = new Set<PendingTimeout>();

  constructor(
    public timeZone: string,
    private offsetMs = 0,
  ) {}

  setOffset(offsetMs: number): void {
    this.offsetMs = offsetMs;
    this.timeouts.forEach((timeout) => this.startTimer(timeout));
  }

  getSnapshot(): ClockSnapshot {
    // Based on the date, so that the monotonic time continues when the page reloads.
    const monotonicMs = Date.now() + this.offsetMs;
    return { wallMs: monotonicMs + this.wallOffsetMs, monotonicMs, bootId: "dev" };
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe {
    const timeout: PendingTimeout = { dueMs: this.getSnapshot().monotonicMs + delayMs, callback };
    this.timeouts.add(timeout);
    this.startTimer(timeout);
    return () => {
      clearTimeout(timeout.timeoutId);
      this.timeouts.delete(timeout);
    };
  }

  private startTimer(timeout: PendingTimeout): void {
    clearTimeout(timeout.timeoutId);
    timeout.timeoutId = setTimeout(
      () => {
        this.timeouts.delete(timeout);
        timeout.callback();
      },
      Math.max(0, timeout.dueMs - this.getSnapshot().monotonicMs),
    );
  }
}
