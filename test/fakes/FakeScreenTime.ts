import { Emitter } from "../../src/core/async/Emitter";
import type {
  AllowedApp,
  AllowedApps,
  PermissionStatus,
  PlanLock,
  ScreenTime,
  ScreenTimeEvent,
  ScreenTimePermission,
  ScreenTimeStatus,
  TransitionPlan,
} from "../../src/core/platform/screenTime";
import type { Clock, Unsubscribe } from "../../src/core/platform/types";

const TALKER_ICON_URI =
  "data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 48 48'%3E%3Crect width='48' height='48' rx='12' fill='%232E7DD1'/%3E%3Cpath d='M11 13h26v18H24l-8 7v-7h-5z' fill='white'/%3E%3C/svg%3E";

export const SAMPLE_ALLOWED_APP: AllowedApp = {
  id: "org.example.talker",
  name: "Talker",
  iconUri: TALKER_ICON_URI,
};

/** Stands in for the native module: it stores the plan and reports what a platform would. */
export class FakeScreenTime implements ScreenTime {
  plan: TransitionPlan | null = null;
  permissions: Record<ScreenTimePermission, PermissionStatus>;
  /** How the user answers the next permission prompts. */
  promptAnswer: "granted" | "denied" = "granted";
  /** What the user picks in the app picker. */
  pickerSelection = [SAMPLE_ALLOWED_APP];
  allowedApps: AllowedApp[] = [];
  openedAppIds: string[] = [];
  returnCount = 0;
  isKeptAwake = false;
  isScreenOn = true;
  private events: ScreenTimeEvent[] = [];
  private latestSequence = 0;
  private readonly statusChanges = new Emitter();

  constructor(
    private readonly clock: Clock,
    private readonly platform: ScreenTimeStatus["platform"] = "android",
  ) {
    const androidOnlyStatus = platform === "android" ? "denied" : "notRequired";
    this.permissions = {
      authorisation: "denied",
      notifications: "denied",
      batteryExemption: androidOnlyStatus,
      usageAccess: androidOnlyStatus,
    };
  }

  setPermission(permission: ScreenTimePermission, status: PermissionStatus): void {
    this.permissions = { ...this.permissions, [permission]: status };
    this.statusChanges.emit();
  }

  grantAllPermissions(): void {
    for (const [permission, status] of Object.entries(this.permissions)) {
      if (status === "denied") {
        this.setPermission(permission as ScreenTimePermission, "granted");
      }
    }
  }

  setScreenOn(isScreenOn: boolean): void {
    this.isScreenOn = isScreenOn;
    const type = isScreenOn ? "screenOn" : "screenOff";
    this.events.push({ type, sequence: this.getNextSequence(), at: this.getPlanTimeMs() });
    this.statusChanges.emit();
  }

  recordServiceGap(durationMs: number): void {
    const at = this.getPlanTimeMs();
    const sequence = this.getNextSequence();
    this.events.push({ type: "serviceGap", sequence, at, lastRunAt: at - durationMs });
  }

  /** The lock that native code would enforce now. */
  getActiveLock(): PlanLock | undefined {
    const nowMs = this.getPlanTimeMs();
    return this.plan?.transitions
      .filter((transition): transition is PlanLock => transition.type === "lock")
      .filter(({ at }) => at <= nowMs)
      .at(-1);
  }

  async applyTransitionPlan(plan: TransitionPlan): Promise<void> {
    this.plan = plan;
  }

  async clearTransitionPlan(): Promise<void> {
    this.plan = null;
  }

  async getStatus(): Promise<ScreenTimeStatus> {
    const { platform, permissions, isScreenOn } = this;
    return { platform, permissions, isScreenOn, appliedRevision: this.plan?.revision ?? null };
  }

  async requestPermission(permission: ScreenTimePermission): Promise<void> {
    if (this.permissions[permission] === "denied") {
      this.setPermission(permission, this.promptAnswer);
    }
  }

  async readEvents(afterSequence: number): Promise<ScreenTimeEvent[]> {
    this.events = this.events.filter(({ sequence }) => sequence > afterSequence);
    return [...this.events];
  }

  async returnToPreviousApp(): Promise<boolean> {
    this.returnCount += 1;
    return this.platform === "android";
  }

  async chooseAllowedApps(): Promise<void> {
    this.allowedApps = this.pickerSelection;
  }

  async getAllowedApps(): Promise<AllowedApps> {
    const apps = this.platform === "android" ? this.allowedApps : [];
    return { count: this.allowedApps.length, apps };
  }

  async openAllowedApp(appId: string): Promise<boolean> {
    this.openedAppIds.push(appId);
    return this.platform === "android";
  }

  setKeepAwake(isEnabled: boolean): void {
    this.isKeptAwake = isEnabled;
  }

  onStatusChange(listener: () => void): Unsubscribe {
    return this.statusChanges.subscribe(listener);
  }

  /** Derived from the time, so that it keeps rising when the preview reloads and recreates this. */
  private getNextSequence(): number {
    this.latestSequence = Math.max(this.latestSequence + 1, this.clock.getSnapshot().wallMs);
    return this.latestSequence;
  }

  private getPlanTimeMs(): number {
    const { wallMs, monotonicMs, bootId } = this.clock.getSnapshot();
    if (!this.plan) {
      return wallMs;
    }
    const { anchor } = this.plan;
    const elapsedMs =
      bootId === anchor.bootId ? monotonicMs - anchor.monotonicMs : wallMs - anchor.wallMs;
    return anchor.trustedMs + Math.max(0, elapsedMs);
  }
}
