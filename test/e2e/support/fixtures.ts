import { type Page, test as base } from "@playwright/test";
import { millisecondsInMinute } from "date-fns/constants";

import {
  createDemoHousehold,
  type DemoHousehold,
  type DemoHouseholdOptions,
} from "../../../dev/fakes/demoHousehold";
import type { DeviceName } from "../../../dev/preview/device/browserStorage";
import { DevServer } from "../../../dev/preview/devServer";
import { SharedClock } from "../../../dev/preview/SharedClock";
import { DeviceDriver } from "./DeviceDriver";
import { Inbox } from "./Inbox";

export { DEMO_PIN } from "../../../dev/fakes/demoHousehold";
export { expect } from "@playwright/test";

export type DevicePage = Page & { device: DeviceDriver };

type Options = {
  /** The time on every clock when the test starts. */
  startTime: string;
  platform: "android" | "ios";
};

type Fixtures = {
  server: DevServer;
  inbox: Inbox;
  openDevices: DeviceDriver[];
  /** Opens another device with empty storage, such as a second parent's phone. */
  openDevice(name: DeviceName): Promise<DevicePage>;
  tablet: DevicePage;
  phone: DevicePage;
  clock: SharedClock;
  advanceClock(minutes: number): Promise<void>;
  advanceToNext(type: "warning" | "lock"): Promise<void>;
  createHousehold(options?: DemoHouseholdOptions): Promise<DemoHousehold>;
  seedSingle(options?: DemoHouseholdOptions): Promise<DemoHousehold>;
  seedPaired(options?: DemoHouseholdOptions): Promise<DemoHousehold>;
};

/** For `test.use`. Tests otherwise run with reduced motion, which is much cheaper to render. */
export const WITH_MOTION = { contextOptions: { reducedMotion: "no-preference" } } as const;

const VIEWPORTS = { tablet: { width: 1180, height: 820 }, phone: { width: 390, height: 844 } };

export const test = base.extend<Options & Fixtures>({
  // A Tuesday afternoon, hours before the default bedtime.
  startTime: ["2030-03-05T15:00:00Z", { option: true }],
  platform: ["android", { option: true }],

  server: async ({ baseURL, startTime }, provide) => {
    const server = new DevServer(baseURL!);
    await server.reset();
    await server.setClockOffset(Date.parse(startTime) - Date.now());
    await provide(server);
  },
  inbox: async ({ server }, provide) => provide(await Inbox.open(server)),

  // Depends on `server`, because a device reads the server's clock offset when it starts.
  openDevices: async ({ server: _server }, provide) => provide([]),
  openDevice: async ({ browser, openDevices, platform }, provide) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];
    await provide(async (name) => {
      const context = await browser.newContext({ viewport: VIEWPORTS[name] });
      const page = await context.newPage();
      pages.push(page);
      page.on("pageerror", (error) => pageErrors.push(error));
      await page.goto(`/device.html?name=${name}&platform=${platform}`);
      const device = new DeviceDriver(page);
      await device.waitForStart();
      openDevices.push(device);
      return Object.assign(page, { device });
    });
    await Promise.all(pages.map((page) => page.context().close()));
    base.expect(pageErrors, "uncaught errors in the app").toEqual([]);
  },
  tablet: async ({ openDevice }, provide) => provide(await openDevice("tablet")),
  phone: async ({ openDevice }, provide) => provide(await openDevice("phone")),

  clock: async ({ server, openDevices }, provide) =>
    provide(new SharedClock(server, () => openDevices)),
  advanceClock: async ({ clock }, provide) =>
    provide((minutes) => clock.advance(minutes * millisecondsInMinute)),
  advanceToNext: async ({ clock, tablet }, provide) =>
    provide(async (type) => clock.advance(await tablet.device.getTimeUntilTransition(type))),

  createHousehold: async ({ server, timezoneId }, provide) =>
    provide((options) => createDemoHousehold(server.baseUrl, { timeZone: timezoneId, ...options })),
  seedSingle: async ({ createHousehold, tablet }, provide) =>
    provide(async (options) => {
      const household = await createHousehold(options);
      await tablet.device.seedTablet(household, "single");
      return household;
    }),
  seedPaired: async ({ createHousehold, tablet, phone }, provide) =>
    provide(async (options) => {
      const household = await createHousehold(options);
      await tablet.device.seedTablet(household, "paired");
      await phone.device.seedPhone(household);
      return household;
    }),
});
