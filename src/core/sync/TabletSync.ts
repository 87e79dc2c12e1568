import { atom } from "jotai";

import { ApiError } from "../api/ApiError";
import { createCoalescedTask } from "../async/coalescedTask";
import { logError } from "../async/logError";
import { Timer } from "../async/Timer";
import type { PushMessage } from "../platform/types";
import type { ServiceContext } from "../services/types";
import { sessionAtom, type SessionStore } from "../tablet/SessionStore";
import { tabletSettingsAtom } from "../tablet/SettingsStore";
import type { CommandQueue } from "./commandQueue";
import type { ReportSync } from "./ReportSync";
import type { SettingsSync } from "./SettingsSync";
import { acknowledgeOutcomes, applyPendingCommands } from "./syncCommands";

/** Leaves time for the round trip within the 15 seconds that a command may take. */
export const POLL_INTERVAL_MS = 12_000;

export const isServerReachableAtom = atom(true);

type Options = {
  context: ServiceContext;
  commandQueue: CommandQueue;
  sessions: SessionStore;
  settingsSync: SettingsSync;
  reportSync: ReportSync;
  getDeviceToken: () => string | null;
};

type SyncTask = "commands" | "settings" | "reports";

/**
 * Decides when the tablet talks to the server. Commands, settings and reports run independently,
 * so that a long upload never delays a command. None of them rejects: a failure is retried.
 */
export class TabletSync {
  private readonly failedTasks = new Set<SyncTask>();
  private readonly pollTimer: Timer;
  /** Monotonic time at which commands are fetched, unless a keepalive arrives first. */
  private pollAtMs = 0;
  /** True when the server asked for a fetch, and the fetch failed. */
  private isFetchOverdue = false;

  constructor(private readonly options: Options) {
    this.pollTimer = new Timer(options.context.clock);
  }

  readonly syncCommands = this.createTask("commands", async () => {
    this.postponePoll();
    const { commands, configVersion } = await this.options.commandQueue.listPending();
    await applyPendingCommands(this.options, commands);
    await this.syncSettingsIfStale(configVersion);
  });

  private readonly syncOutcomes = this.createTask("commands", () =>
    acknowledgeOutcomes(this.options),
  );

  readonly syncSettings = this.createTask("settings", () =>
    this.options.settingsSync.synchronise(),
  );

  readonly syncReports = this.createTask("reports", async () => {
    let configVersion = await this.options.reportSync.sendNextReport();
    while (configVersion !== null) {
      await this.syncSettingsIfStale(configVersion);
      configVersion = await this.options.reportSync.sendNextReport();
    }
  });

  async syncAll(): Promise<void> {
    this.updatePushRegistration();
    await Promise.all([this.syncCommands(), this.syncSettings(), this.syncReports()]);
  }

  /** Follows the screen state, and polls if the server has been silent for the poll interval. */
  async pollIfDue(): Promise<void> {
    this.updatePushRegistration();
    if (this.isScreenOn() && this.getMonotonicMs() >= this.pollAtMs) {
      await this.poll();
    }
  }

  /** Lets a background task outlast the upload of its changes, without retrying a failed one. */
  async waitForReports(): Promise<void> {
    if (!this.failedTasks.has("reports")) {
      await this.syncReports();
    }
  }

  async handlePushMessage(message: PushMessage): Promise<void> {
    if (!this.options.getDeviceToken()) {
      return;
    }
    const configVersion = message.type === "keepalive" ? message.configVersion : undefined;
    // Only a keepalive with a version says that no command is pending.
    if (message.type !== "keepalive" || (this.isFetchOverdue && configVersion === undefined)) {
      await this.poll();
      this.isFetchOverdue = this.failedTasks.has("commands");
      return;
    }
    this.isFetchOverdue = false;
    this.postponePoll();
    await this.retryFailedUploads();
    if (configVersion !== undefined) {
      await this.syncSettingsIfStale(configVersion);
    }
  }

  /** Call once `getDeviceToken` returns null. Resolves when no request is in flight. */
  async stop(): Promise<void> {
    this.pollTimer.cancel();
    this.options.context.dependencies.pushChannel.unregister();
    await Promise.all([this.syncAll(), this.syncOutcomes()]);
  }

  private async poll(): Promise<void> {
    await Promise.all([
      this.syncCommands(),
      this.syncReports(),
      this.failedTasks.has("settings") && this.syncSettings(),
    ]);
  }

  /** A failed poll is not repeated: every connected tablet doing so would prolong an overload. */
  private async retryFailedUploads(): Promise<void> {
    await Promise.all([
      this.failedTasks.has("commands") && this.syncOutcomes(),
      this.failedTasks.has("reports") && this.syncReports(),
      this.failedTasks.has("settings") && this.syncSettings(),
    ]);
  }

  private postponePoll(): void {
    this.pollAtMs = this.getMonotonicMs() + POLL_INTERVAL_MS;
    this.pollTimer.start(() => {
      if (this.isScreenOn()) {
        this.poll().catch(logError);
      }
    }, POLL_INTERVAL_MS);
  }

  private updatePushRegistration(): void {
    const { pushChannel } = this.options.context.dependencies;
    const token = this.options.getDeviceToken();
    // Without a device token the channel belongs to the signed-in parent.
    if (token && this.isScreenOn()) {
      pushChannel.register(token);
    } else if (token) {
      pushChannel.unregister();
    }
  }

  private async syncSettingsIfStale(configVersion: number): Promise<void> {
    if (configVersion !== this.options.context.store.get(tabletSettingsAtom)?.configVersion) {
      await this.syncSettings();
    }
  }

  private createTask(task: SyncTask, synchronise: () => Promise<void>): () => Promise<void> {
    return createCoalescedTask(async () => {
      if (!this.options.getDeviceToken()) {
        return;
      }
      try {
        await synchronise();
        this.failedTasks.delete(task);
      } catch (error) {
        this.failedTasks.add(task);
        if (!(error instanceof ApiError)) {
          logError(error);
        }
      }
      this.options.context.store.set(isServerReachableAtom, this.failedTasks.size === 0);
    });
  }

  private isScreenOn(): boolean {
    return this.options.context.store.get(sessionAtom)?.isScreenOn ?? true;
  }

  private getMonotonicMs(): number {
    return this.options.context.dependencies.clock.getSnapshot().monotonicMs;
  }
}
