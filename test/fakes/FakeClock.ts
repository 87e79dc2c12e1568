import type { Clock, ClockSnapshot, Unsubscribe } from "../../src/core/platform/types";

type PendingTimeout = { dueMs: number; callback: () => void };

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  timeZone = "Europe/Berlin";
  private elapsedMs = 0;
  private bootedAtMs = -3_600_000;
  private bootCount = 1;
  private wallOffsetMs = 0;
  private readonly timeouts = new Set<PendingTimeout>();

  constructor(private readonly startMs: number) {}

  /** The true time, whatever was done to the device's clock. */
  getActualMs(): number {
    return this.startMs + this.elapsedMs;
  }

  getSnapshot(): ClockSnapshot {
    return {
      wallMs: this.getActualMs() + this.wallOffsetMs,
      monotonicMs: this.elapsedMs - this.bootedAtMs,
      bootId: String(this.bootCount),
    };
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe {
    const timeout = { dueMs: this.elapsedMs + delayMs, callback };
    this.timeouts.add(timeout);
    return () => {
      this.timeouts.delete(timeout);
    };
  }

  /** Jumps ahead, then runs the timeouts that became due. */
  advance(durationMs: number): void {
    this.advanceWithoutTimers(durationMs);
    const dueTimeouts = [...this.timeouts]
      .filter(({ dueMs }) => dueMs <= this.elapsedMs)
      .sort((left, right) => left.dueMs - right.dueMs);
    for (const timeout of dueTimeouts) {
      if (this.timeouts.delete(timeout)) {
        timeout.callback();
      }
    }
  }

  /** Time passes as it does for an app in the background, whose timers are suspended. */
  advanceWithoutTimers(durationMs: number): void {
    this.elapsedMs += durationMs;
  }

  /** What a user does in the system's date and time settings. */
  shiftWallClock(offsetMs: number): void {
    this.wallOffsetMs += offsetMs;
  }

  reboot(): void {
    this.bootCount += 1;
    this.bootedAtMs = this.elapsedMs;
    this.timeouts.clear();
  }
}
