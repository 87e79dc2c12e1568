import { addDays } from "date-fns/addDays";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";

import { createDemoHousehold, type DemoHousehold } from "../../fakes/demoHousehold";
import type { DeviceName } from "../device/browserStorage";
import type { Device, TabletMode } from "../device/createDevice";
import { DevServer } from "../devServer";
import { SharedClock } from "../SharedClock";

export const DEVICE_NAMES: DeviceName[] = ["tablet", "phone"];

const HOUSEHOLD_KEY = "panel:household";
const POLL_INTERVAL_MS = 100;
const DEVICE_START_TIMEOUT_MS = 60_000;
const DEMO_START_HOUR = 15;

export const server = new DevServer(location.origin);
export const clock = new SharedClock(server, () =>
  DEVICE_NAMES.flatMap((name) => findDevice(name) ?? []),
);

export function getDeviceUrl(name: DeviceName): string {
  return `/device.html?name=${name}`;
}

function findFrame(name: DeviceName): HTMLIFrameElement | null {
  return document.querySelector(`iframe[name=${name}]`);
}

/** Returns undefined while the device is starting. */
export function findDevice(name: DeviceName): Device | undefined {
  return findFrame(name)?.contentWindow?.device;
}

async function waitForDevice(name: DeviceName): Promise<Device> {
  const deadlineMs = Date.now() + DEVICE_START_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const device = findDevice(name);
    if (device) {
      return device;
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`The ${name} did not start within ${DEVICE_START_TIMEOUT_MS} ms`);
}

function navigateFrame(name: DeviceName, url: string): Promise<unknown> {
  return new Promise((resolve) => {
    findFrame(name)?.addEventListener("load", resolve, { once: true });
    findFrame(name)?.contentWindow?.location.replace(url);
  });
}

export async function restartDevice(name: DeviceName): Promise<void> {
  await navigateFrame(name, getDeviceUrl(name));
  await waitForDevice(name);
}

/** Erases both devices and restarts all three clocks at `startMs`. */
export async function resetPreview(startMs = Date.now()): Promise<void> {
  // The apps stop first, so that they write nothing after the storage is cleared.
  await Promise.all(DEVICE_NAMES.map((name) => navigateFrame(name, "about:blank")));
  try {
    localStorage.clear();
    await server.reset();
    await server.setClockOffset(startMs - Date.now());
  } finally {
    await Promise.all(DEVICE_NAMES.map(restartDevice));
  }
}

/** The next afternoon, so that the demo's first stop is a break and not bedtime. */
function getDemoStartMs(): number {
  const todayStart = setHours(startOfDay(Date.now()), DEMO_START_HOUR);
  return (todayStart.getTime() > Date.now() ? todayStart : addDays(todayStart, 1)).getTime();
}

export async function loadDemoHousehold(mode: TabletMode): Promise<void> {
  await resetPreview(getDemoStartMs());
  const [tablet, phone] = [await waitForDevice("tablet"), await waitForDevice("phone")];
  const { timeZone } = tablet.getSettings();
  const household = await createDemoHousehold(server.baseUrl, { timeZone });
  localStorage.setItem(HOUSEHOLD_KEY, JSON.stringify(household));
  await tablet.seedTablet(household, mode);
  if (mode === "paired") {
    await phone.seedPhone(household);
  }
}

export function getDemoHousehold(): DemoHousehold | null {
  return JSON.parse(localStorage.getItem(HOUSEHOLD_KEY) ?? "null");
}

export async function advanceToTransition(type?: "lock"): Promise<void> {
  const durationMs = (await waitForDevice("tablet")).getTimeUntilTransition(type);
  if (durationMs === null) {
    throw new Error("The tablet has no upcoming warning or stop. Load a demo or resume play.");
  }
  await clock.advance(durationMs);
}
