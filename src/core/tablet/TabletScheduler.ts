import { logError } from "../async/logError";
import { Timer } from "../async/Timer";
import type { PinGuard } from "../pin/PinGuard";
import type { Unsubscribe } from "../platform/types";
import type { ServiceContext } from "../services/types";
import { getNextChangeAt } from "../session";
import type { TabletSync } from "../sync/TabletSync";
import type { ChildPrompts } from "./ChildPrompts";
import type { DeviceCredentials } from "./DeviceCredentials";
import { type Protection, protectionStatusAtom } from "./Protection";
import { sessionAtom, sessionRecordAtom, type SessionStore } from "./SessionStore";
import { tabletSettingsAtom } from "./SettingsStore";

/** Bounds the delay before a changed device clock, a lost plan or a failed write is noticed. */
const MAX_TICK_INTERVAL_MS = 15_000;
const RETRY_DELAY_MS = 1000;

type Options = {
  context: ServiceContext;
  sessions: SessionStore;
  protection: Protection;
  prompts: ChildPrompts;
  sync: TabletSync;
  pinGuard: PinGuard;
  credentials: DeviceCredentials;
};

/** Connects timers and platform events to the session, the native plan and the sync. */
export class TabletScheduler {
  private readonly tickTimer: Timer;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly options: Options) {
    this.tickTimer = new Timer(options.context.clock);
  }

  start(): void {
    const { context, sync } = this.options;
    const { store, clock, dependencies } = context;
    this.subscriptions = [
      store.sub(sessionRecordAtom, () => this.handleRecordChange()),
      store.sub(tabletSettingsAtom, () => this.startDueWork()),
      store.sub(protectionStatusAtom, () => sync.syncReports().catch(logError)),
      clock.onCorrection(() => this.startDueWork()),
      dependencies.screenTime.onStatusChange(() => this.startDueWork()),
      dependencies.pushChannel.onMessage((message) => {
        sync.handlePushMessage(message).catch(logError);
      }),
      dependencies.connectivity.onChange((isConnected) => {
        if (isConnected) {
          sync.syncAll().catch(logError);
        }
      }),
      dependencies.lifecycle.onChange((isInForeground) =>
        this.handleLifecycleChange(isInForeground),
      ),
    ];
    this.handleRecordChange();
    sync.syncAll().catch(logError);
    this.startDueWork();
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = [];
    this.tickTimer.cancel();
    this.options.prompts.dismissWarning();
  }

  async runDueWork(): Promise<void> {
    const { context, sessions, protection, sync, pinGuard, credentials } = this.options;
    if (!context.store.get(tabletSettingsAtom)) {
      return;
    }
    await this.tick();
    await protection.refreshStatus();
    // A boot, or a stopped Android service, can leave a screen event unreported.
    const isScreenOn = context.store.get(protectionStatusAtom)?.isScreenOn;
    if (isScreenOn !== context.store.get(sessionAtom)?.isScreenOn) {
      await sessions.dispatch({ type: isScreenOn ? "screenOn" : "screenOff" });
    }
    await pinGuard.clearExpiredLockout();
    await context.records.flush().catch(logError);
    await credentials.retryLoad();
    await sync.pollIfDue();
    await protection.publishPlan();
    await sync.waitForReports();
  }

  private async tick(): Promise<void> {
    try {
      await this.options.sessions.dispatch({ type: "tick" });
      this.scheduleTick();
    } catch (error) {
      this.tickTimer.start(() => this.startDueWork(), RETRY_DELAY_MS);
      throw error;
    }
  }

  private scheduleTick(): void {
    const { store, clock } = this.options.context;
    const session = store.get(sessionAtom);
    if (session && this.subscriptions.length > 0) {
      const untilChangeMs = (getNextChangeAt(session) ?? Infinity) - clock.getNowMs();
      const delayMs = Math.min(untilChangeMs, MAX_TICK_INTERVAL_MS);
      this.tickTimer.start(() => this.startDueWork(), delayMs);
    }
  }

  private handleRecordChange(): void {
    const { context, prompts, protection, sync } = this.options;
    const record = context.store.get(sessionRecordAtom);
    prompts.handleRecordChange(record);
    this.scheduleTick();
    protection.publishPlan().catch(logError);
    // Waiting for the staged entries sends them and the session in one report.
    if (record?.stagedEntries.length === 0) {
      sync.syncReports().catch(logError);
    }
  }

  private handleLifecycleChange(isInForeground: boolean): void {
    if (isInForeground) {
      this.startDueWork();
    } else {
      this.options.prompts.dismissWarning();
      this.options.prompts.dismissReturnPrompt();
    }
  }

  private startDueWork(): void {
    this.runDueWork().catch(logError);
  }
}
