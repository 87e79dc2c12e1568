import { atom } from "jotai";

import { Timer } from "../async/Timer";
import type { ServiceContext } from "../services/types";
import { getLockKind, type Warning } from "../session";
import type { SessionRecord } from "./sessionRecord";

export const WARNING_DURATION_MS = 8000;

/** The banner on screen. Native code shows it instead while another app has the focus. */
export const activeWarningAtom = atom<Warning | null>(null);

/** True from the resume that ends a break until the child leaves the Break screen. */
export const isReturnPromptVisibleAtom = atom(false);

/** Derives the child's short-lived prompts from changes of the session. */
export class ChildPrompts {
  private previousRecord: SessionRecord | null = null;
  private readonly warningTimer: Timer;

  constructor(private readonly context: ServiceContext) {
    this.warningTimer = new Timer(context.clock);
  }

  handleRecordChange(record: SessionRecord | null): void {
    const { previousRecord } = this;
    this.previousRecord = record;
    const lockKind = record && getLockKind(record.session);
    const previousLockKind = previousRecord && getLockKind(previousRecord.session);
    if (!record || lockKind !== previousLockKind) {
      this.dismissWarning();
      const isBreakResumed = record !== null && previousLockKind === "break" && !lockKind;
      this.context.store.set(isReturnPromptVisibleAtom, isBreakResumed);
    } else if (record.session.state !== previousRecord?.session.state) {
      this.dismissReturnPrompt();
    }
    if (record?.latestWarning && record.latestWarning !== previousRecord?.latestWarning) {
      this.showWarning(record.latestWarning);
    }
  }

  dismissReturnPrompt(): void {
    this.context.store.set(isReturnPromptVisibleAtom, false);
  }

  dismissWarning(): void {
    this.warningTimer.cancel();
    this.context.store.set(activeWarningAtom, null);
  }

  private showWarning(warning: Warning): void {
    const { dependencies, store, clock } = this.context;
    const isRecent = Math.abs(clock.getNowMs() - warning.at) < WARNING_DURATION_MS;
    if (isRecent && dependencies.lifecycle.isFocused()) {
      store.set(activeWarningAtom, warning);
      this.warningTimer.start(() => this.dismissWarning(), WARNING_DURATION_MS);
    }
  }
}
