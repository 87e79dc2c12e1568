import { millisecondsInMinute } from "date-fns/constants";
import { atom } from "jotai";

import { Timer } from "../async/Timer";
import type { ServiceContext } from "../services/types";

export const IDLE_TIMEOUT_MS = 2 * millisecondsInMinute;

/** What follows a correct PIN: the parent's screens, or only a resume. */
export type PinPurpose = "parentArea" | "resume";

export type ParentGateState =
  { status: "closed" | "open" } | { status: "pinEntry"; purpose: PinPurpose };

export const parentGateAtom = atom<ParentGateState>({ status: "closed" });

/** Tracks whether the parent's screens are unlocked on a child's tablet, and relocks them. */
export class ParentGate {
  private readonly idleTimer: Timer;
  private lastInteractionMs = 0;
  private systemPromptCount = 0;

  constructor(private readonly context: ServiceContext) {
    this.idleTimer = new Timer(context.clock);
  }

  requestPin(purpose: PinPurpose): void {
    this.context.store.set(parentGateAtom, { status: "pinEntry", purpose });
  }

  /** Call only after the PIN was verified or reset. */
  open(): void {
    this.context.store.set(parentGateAtom, { status: "open" });
    this.recordInteraction();
  }

  close(): void {
    this.idleTimer.cancel();
    this.context.store.set(parentGateAtom, { status: "closed" });
  }

  recordInteraction(): void {
    if (this.isOpen()) {
      this.lastInteractionMs = this.getMonotonicMs();
      this.idleTimer.start(() => this.close(), IDLE_TIMEOUT_MS);
    }
  }

  /** A permission prompt or a purchase sheet sends the app to the background without relocking. */
  async runSystemPrompt<Result>(showPrompt: () => Promise<Result>): Promise<Result> {
    this.systemPromptCount += 1;
    try {
      return await showPrompt();
    } finally {
      this.systemPromptCount -= 1;
    }
  }

  handleLifecycleChange(isInForeground: boolean): void {
    // Timers do not run in the background, so the idle time is checked again on return.
    const shouldRelock = isInForeground
      ? this.getMonotonicMs() - this.lastInteractionMs >= IDLE_TIMEOUT_MS
      : this.systemPromptCount === 0;
    if (this.isOpen() && shouldRelock) {
      this.close();
    }
  }

  private isOpen(): boolean {
    return this.context.store.get(parentGateAtom).status === "open";
  }

  private getMonotonicMs(): number {
    return this.context.dependencies.clock.getSnapshot().monotonicMs;
  }
}
