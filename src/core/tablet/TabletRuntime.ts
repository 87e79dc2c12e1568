import { v4 as createUuid } from "uuid";

import type { ParentAccount } from "../account/ParentAccount";
import { type ApiClient, createApiClient, getResponseData } from "../api/client";
import type { ApiSchemas, ChildSchedule, TabletCredentials } from "../api/types";
import { logError } from "../async/logError";
import { createSerialQueue } from "../async/serialQueue";
import type { ParentGate } from "../pin/ParentGate";
import { PinGuard } from "../pin/PinGuard";
import { hashPin } from "../pin/pinHash";
import type { ScreenTimePermission } from "../platform/screenTime";
import type { ServiceContext } from "../services/types";
import type { CommandPayload, CommandType } from "../session";
import type { CommandQueue } from "../sync/commandQueue";
import { ReportSync } from "../sync/ReportSync";
import { SettingsSync } from "../sync/SettingsSync";
import { TabletSync } from "../sync/TabletSync";
import { ChildPrompts } from "./ChildPrompts";
import { DeviceCredentials } from "./DeviceCredentials";
import { EventLog } from "./EventLog";
import { loadNotices, removeNotice, saveNotices, type TabletNotice } from "./notices";
import { Protection } from "./Protection";
import type { HandledCommand } from "./sessionRecord";
import { sessionAtom, SessionStore } from "./SessionStore";
import { SettingsStore, tabletSettingsAtom } from "./SettingsStore";
import { TabletScheduler } from "./TabletScheduler";

/** What the screens can ask of a child's tablet. State is read from the atoms of its parts. */
export class TabletRuntime {
  readonly pinGuard: PinGuard;
  readonly commandQueue: CommandQueue;
  /** Sends the device token. */
  readonly api: ApiClient;
  private readonly credentials: DeviceCredentials;
  private readonly settings: SettingsStore;
  private readonly eventLog: EventLog;
  private readonly sessions: SessionStore;
  private readonly protection: Protection;
  private readonly prompts: ChildPrompts;
  private readonly settingsSync: SettingsSync;
  private readonly reportSync: ReportSync;
  private readonly sync: TabletSync;
  private readonly scheduler: TabletScheduler;
  /** Orders registration and removal, which both replace the device token. */
  private readonly enqueueRegistration = createSerialQueue();

  constructor(
    private readonly context: ServiceContext,
    private readonly account: ParentAccount,
    private readonly parentGate: ParentGate,
  ) {
    this.credentials = new DeviceCredentials(context, (token) => {
      this.handleRemoval(token).catch(logError);
    });
    this.api = this.credentials.api;
    this.commandQueue = context.dependencies.createCommandQueue({
      parentApi: account.api,
      deviceApi: this.api,
    });
    this.pinGuard = new PinGuard(context);
    this.settings = new SettingsStore(context);
    this.eventLog = new EventLog(context);
    this.sessions = new SessionStore(context, this.eventLog);
    this.protection = new Protection(context);
    this.prompts = new ChildPrompts(context);
    this.settingsSync = new SettingsSync(context, this.api, this.settings, this.pinGuard);
    this.reportSync = new ReportSync(context, this.api, this.eventLog.outbox);
    const { commandQueue, sessions, settingsSync, reportSync, protection, prompts } = this;
    this.sync = new TabletSync({
      context,
      commandQueue,
      sessions,
      settingsSync,
      reportSync,
      getDeviceToken: () => this.credentials.getToken(),
    });
    const { sync, pinGuard, credentials } = this;
    this.scheduler = new TabletScheduler({
      context,
      sessions,
      protection,
      prompts,
      sync,
      pinGuard,
      credentials,
    });
  }

  async start(): Promise<void> {
    const { store } = this.context;
    await loadNotices(this.context);
    await this.settings.load();
    await this.pinGuard.load();
    await this.eventLog.load();
    await this.protection.load();
    await this.sessions.load();
    // The iOS keychain outlives the app, so a token without records is from an earlier install.
    if (store.get(tabletSettingsAtom) || store.get(sessionAtom)) {
      await this.credentials.load();
    }
    // Without a session there is no PIN screen, so no native lock may remain.
    if (!store.get(sessionAtom)) {
      await this.protection.clear();
    }
    this.scheduler.start();
  }

  stop(): void {
    this.scheduler.stop();
    this.credentials.unload();
    this.sync.stop().catch(logError);
  }

  /** Runs whatever is due, and resolves when it is done. Android's background task calls it. */
  runDueWork(): Promise<void> {
    return this.scheduler.runDueWork();
  }

  /** Makes this device a child's tablet. Registering again for the same child keeps its data. */
  register(credentials: TabletCredentials): Promise<void> {
    return this.enqueueRegistration(() => this.applyCredentials(credentials));
  }

  /** Asks whether a parent has entered the pairing code, and registers the tablet if so. */
  exchangePairingSecret(secret: string): Promise<ApiSchemas["PairingExchange"]["status"]> {
    // Queued, because the exchange removes the previous token before its reply arrives.
    return this.enqueueRegistration(async () => {
      const anonymousApi = createApiClient(this.context.connection);
      const { status, credentials } = await getResponseData(
        anonymousApi.POST("/api/v1/pairings/exchange", { body: { secret } }),
      );
      if (credentials) {
        await this.account.signOut();
        await this.applyCredentials(credentials);
      }
      return status;
    });
  }

  async switchToSingleMode(): Promise<void> {
    const config = await getResponseData(
      this.api.PUT("/api/v1/tablet/mode", { body: { mode: "single" } }),
    );
    await this.settingsSync.applyConfig(config);
  }

  /** Starts the first play interval. */
  completeSetup(): Promise<void> {
    return this.sessions.create();
  }

  /** Applies a parent's command directly, without the server. */
  runCommand(type: CommandType, payload: CommandPayload = {}): Promise<HandledCommand> {
    return this.sessions.runLocalCommand({ type, payload });
  }

  requestMoreTime(): Promise<void> {
    return this.sessions.dispatch({ type: "timeRequested", requestId: createUuid() });
  }

  /** Applies at once. A later rejection by the server raises the `scheduleRejected` notice. */
  async saveSchedule(schedule: ChildSchedule): Promise<void> {
    await this.settings.savePendingSchedule(schedule);
    await this.sessions.dispatch({ type: "tick" });
    this.sync.syncSettings().catch(logError);
  }

  /** Applies at once and ends any lockout. */
  async setPin(pin: string): Promise<void> {
    await this.pinGuard.setPin(hashPin(pin));
    this.sync.syncSettings().catch(logError);
  }

  /** Replaces a forgotten PIN. `parentToken` is from a fresh sign-in and is not stored. */
  async resetPin(pin: string, childId: string, parentToken: string): Promise<void> {
    const hashedPin = hashPin(pin);
    await this.account
      .createClientForToken(parentToken)
      .POST("/api/v1/children/{childId}/pin-reset", {
        params: { path: { childId } },
        body: hashedPin,
      });
    await this.pinGuard.setPin(hashedPin);
    await this.pinGuard.confirmUpload(hashedPin);
  }

  async recordLearningEvent(lessonId: string, isCorrect: boolean): Promise<void> {
    const completedAt = new Date(this.context.clock.getNowMs()).toISOString();
    const learningEvent = { id: createUuid(), lessonId, correct: isCorrect, completedAt };
    await this.eventLog.append({ entries: [], learningEvents: [learningEvent] });
    this.sync.syncReports().catch(logError);
  }

  async requestPermission(permission: ScreenTimePermission): Promise<void> {
    const { screenTime } = this.context.dependencies;
    await this.parentGate.runSystemPrompt(() => screenTime.requestPermission(permission));
    await this.protection.refreshStatus();
  }

  /** Leaves the Break screen after a resume. */
  async returnToGame(): Promise<void> {
    this.prompts.dismissReturnPrompt();
    await this.context.dependencies.screenTime.returnToPreviousApp();
  }

  dismissNotice(notice: TabletNotice): Promise<void> {
    return removeNotice(this.context, notice);
  }

  /** Contacts the server now. `isServerReachableAtom` then holds the outcome. */
  synchronise(): Promise<void> {
    return this.sync.syncAll();
  }

  private async applyCredentials({ deviceToken, config }: TabletCredentials): Promise<void> {
    const previousChildId = this.context.store.get(tabletSettingsAtom)?.child.id;
    if (previousChildId !== config.child.id) {
      await this.clearChildData();
      await saveNotices(this.context, []);
    }
    await this.credentials.save(deviceToken);
    await this.settingsSync.applyConfig(config);
    this.reportSync.reset();
    this.sync.syncAll().catch(logError);
  }

  private handleRemoval(removedToken: string): Promise<void> {
    return this.enqueueRegistration(async () => {
      if (removedToken === this.credentials.getToken()) {
        // Setup is not behind the PIN, so no parent may stay signed in on the child's tablet.
        await this.account.signOut();
        await saveNotices(this.context, ["tabletRemoved"]);
        await this.clearChildData();
      }
    });
  }

  /** The settings and the token go last, so that an interrupted removal runs again. */
  private async clearChildData(): Promise<void> {
    this.credentials.unload();
    await this.sync.stop();
    await this.sessions.clear();
    await this.protection.clear();
    await this.eventLog.clear();
    await this.pinGuard.clear();
    await this.settings.clear();
    await this.credentials.remove();
    this.parentGate.close();
  }
}
