import type { JSHandle, Page } from "@playwright/test";

import type { DemoHousehold } from "../../../dev/fakes/demoHousehold";
import type { Device, TabletMode } from "../../../dev/preview/device/createDevice";
import type { DeviceSettings } from "../../../dev/preview/device/deviceSettings";

const START_TIMEOUT_MS = 60_000;

/** Operates the simulated device of one page. */
export class DeviceDriver {
  constructor(private readonly page: Page) {}

  /** Runs `callback` in the page, e.g. `evaluate((device) => device.dependencies.screenTime.plan)`. */
  async evaluate<Result, Argument = undefined>(
    callback: (device: Device, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const device = await this.waitForStart();
    return device.evaluate(callback as (device: Device, argument: unknown) => Result, argument);
  }

  waitForStart(): Promise<JSHandle<Device>> {
    const options = { polling: 50, timeout: START_TIMEOUT_MS };
    return this.page.waitForFunction(() => window.device!, undefined, options);
  }

  /** Kills and reopens the app. Storage and device settings remain. */
  async restart(): Promise<void> {
    await this.page.reload();
    await this.waitForStart();
  }

  updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    return this.evaluate((device, changes) => device.updateSettings(changes), changes);
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.updateSettings({ isOnline });
  }

  setScreenOn(isScreenOn: boolean): Promise<void> {
    return this.updateSettings({ isScreenOn });
  }

  setPushDelivery(pushDelivery: DeviceSettings["pushDelivery"]): Promise<void> {
    return this.updateSettings({ pushDelivery });
  }

  openUrl(url: string): Promise<void> {
    return this.evaluate((device, url) => device.dependencies.deepLinks.receiveUrl(url), url);
  }

  /** What the robot has said since the app started, oldest first. */
  listSpokenTexts(): Promise<string[]> {
    return this.evaluate((device) => device.dependencies.speech.listTexts());
  }

  seedTablet(household: DemoHousehold, mode: TabletMode): Promise<void> {
    const seed = { household, mode };
    return this.evaluate((device, seed) => device.seedTablet(seed.household, seed.mode), seed);
  }

  seedPhone(household: DemoHousehold): Promise<void> {
    return this.evaluate((device, household) => device.seedPhone(household), household);
  }

  async getTimeUntilTransition(type: "warning" | "lock"): Promise<number> {
    const durationMs = await this.evaluate(
      (device, type) => device.getTimeUntilTransition(type),
      type,
    );
    if (durationMs === null) {
      throw new Error(`The transition plan has no upcoming ${type}`);
    }
    return durationMs;
  }

  holdRequests(): Promise<void> {
    return this.evaluate((device) => device.holdRequests());
  }

  releaseRequests(): Promise<void> {
    return this.evaluate((device) => device.releaseRequests());
  }

  setClockOffset(offsetMs: number): Promise<void> {
    return this.evaluate((device, offsetMs) => device.setClockOffset(offsetMs), offsetMs);
  }
}
