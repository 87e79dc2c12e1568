import type { Atom } from "jotai";

import { createDevDependencies } from "../../dev/fakes/createDevDependencies";
import type { ChildSchedule, TabletConfig } from "../../src/core/api/types";
import { hashPin } from "../../src/core/pin/pinHash";
import { getServices, type Services } from "../../src/core/services/createServices";
import { FakeClock } from "../fakes/FakeClock";
import { MemoryStorage } from "../fakes/MemoryStorage";
import { buildChildSchedule, buildTabletConfig, PARENT, parseTestTime, TEST_PIN } from "./builders";
import { StubServer } from "./StubServer";

const SETTLE_TURN_COUNT = 30;
const hashedTestPin = hashPin(TEST_PIN);

export type DeviceOptions = {
  /** Wall time on the test day. */
  startTime?: string;
  platform?: "android" | "ios";
};

export type TabletOptions = DeviceOptions & {
  schedule?: Partial<ChildSchedule>;
  config?: Partial<TabletConfig>;
};

/** Lets pending storage writes and stub requests finish. No fake time passes. */
export async function flushAsyncWork(): Promise<void> {
  for (let turnIndex = 0; turnIndex < SETTLE_TURN_COUNT; turnIndex += 1) {
    await new Promise((resolve) => setImmediate(resolve));
  }
}

/** The app's real services on fake dependencies and a stub server. */
export class TestDevice {
  readonly clock: FakeClock;
  readonly server: StubServer;
  dependencies;

  constructor({ startTime = "16:00:00", platform = "android" }: DeviceOptions = {}) {
    this.clock = new FakeClock(parseTestTime(startTime));
    this.server = new StubServer(() => this.clock.getActualMs());
    this.dependencies = createDevDependencies({
      apiBaseUrl: "http://localhost",
      platform,
      clock: this.clock,
      storage: new MemoryStorage(),
      transport: this.server.transport,
    });
  }

  get services(): Services {
    return getServices(this.dependencies);
  }

  read<Value>(atom: Atom<Value>): Value {
    return this.services.store.get(atom);
  }

  async start(): Promise<void> {
    await this.services.start();
    await flushAsyncWork();
  }

  async advance(durationMs: number): Promise<void> {
    this.clock.advance(durationMs);
    await flushAsyncWork();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.dependencies.connectivity.setConnected(isOnline);
    await flushAsyncWork();
  }

  /** Ends the process. Storage and the fakes remain for the next `start`. */
  async kill(): Promise<void> {
    this.services.stop();
    await flushAsyncWork();
    this.dependencies = { ...this.dependencies };
  }

  async restart(): Promise<void> {
    await this.kill();
    await this.start();
  }
}

/** A device on which setup has not begun. */
export async function startNewDevice(options?: DeviceOptions): Promise<TestDevice> {
  const device = new TestDevice(options);
  await device.start();
  return device;
}

export async function startParentPhone(options?: DeviceOptions): Promise<TestDevice> {
  const device = await startNewDevice(options);
  await device.services.account.signIn({ token: "parent-token", user: PARENT });
  await device.services.account.markAsOwnDevice();
  return device;
}

/** A tablet whose first play interval has just begun. In single mode the parent is signed in. */
export async function startChildTablet(options: TabletOptions = {}): Promise<TestDevice> {
  const device = await startNewDevice(options);
  const { account, tablet } = device.services;
  const schedule = buildChildSchedule(options.schedule);
  const config = buildTabletConfig({ schedule, ...hashedTestPin, ...options.config });
  device.server.config = config;
  device.dependencies.screenTime.grantAllPermissions();
  if (config.mode === "single") {
    await account.signIn({ token: "parent-token", user: PARENT });
  }
  await tablet.register({ deviceToken: "device-token", config });
  await tablet.completeSetup();
  await flushAsyncWork();
  return device;
}
