import { createXhrTransport } from "../../../src/core/platform/native/xhrTransport";
import { getServices } from "../../../src/core/services/createServices";
import type { AppDependencies } from "../../../src/core/services/types";
import { AdjustableClock } from "../../fakes/AdjustableClock";
import { createDevDependencies } from "../../fakes/createDevDependencies";
import { type DemoHousehold, seedDemoPhone, seedDemoTablet } from "../../fakes/demoHousehold";
import { DevServer } from "../devServer";
import { createBrowserStorage, type DeviceName } from "./browserStorage";
import { applySettings, type DeviceSettings, readSettings } from "./deviceSettings";
import { RequestGate } from "./RequestGate";

const SETTINGS_KEY = "preview.settings";

export type TabletMode = "single" | "paired";
export type Device = Awaited<ReturnType<typeof createDevice>>;

declare global {
  interface Window {
    /** Set by the device page once it has started. The panel and the end-to-end tests call it. */
    device?: Device;
  }
}

/** One simulated device: the app's dependencies and the controls around them. */
export async function createDevice(name: DeviceName, platform: AppDependencies["platform"]) {
  const apiBaseUrl = location.origin;
  const clock = new AdjustableClock(
    Intl.DateTimeFormat().resolvedOptions().timeZone,
    await new DevServer(apiBaseUrl).getClockOffset(),
  );
  const storage = createBrowserStorage(name);
  const requestGate = new RequestGate(createXhrTransport(() => new XMLHttpRequest()));
  const dependencies = createDevDependencies({
    apiBaseUrl,
    platform,
    clock,
    storage,
    transport: (request) => requestGate.send(request),
    openSocket: (url) => new WebSocket(url),
  });
  const { screenTime } = dependencies;
  let isAppOpen = true;

  function getSettings(): DeviceSettings {
    return readSettings(dependencies, isAppOpen);
  }

  function saveSettings(): Promise<void> {
    return storage.setItem(SETTINGS_KEY, JSON.stringify(getSettings()));
  }

  function updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    const settings = { ...getSettings(), ...changes };
    isAppOpen = settings.isAppOpen;
    applySettings(dependencies, settings);
    return saveSettings();
  }

  await updateSettings(JSON.parse((await storage.getItem(SETTINGS_KEY)) ?? "{}"));
  // The app changes permissions itself, through the prompts.
  screenTime.onStatusChange(() => void saveSettings());

  return {
    dependencies,
    getSettings,
    updateSettings,
    holdRequests: () => requestGate.close(),
    releaseRequests: async () => requestGate.open(),
    setClockOffset: async (offsetMs: number) => clock.setOffset(offsetMs),
    /** Milliseconds until the next planned warning or lock, or null if there is none. */
    getTimeUntilTransition: (type?: "warning" | "lock") => {
      const nowMs = getServices(dependencies).clock.getNowMs();
      const nextTransition = screenTime.plan?.transitions.find(
        (transition) => transition.at > nowMs && transition.type === (type ?? transition.type),
      );
      return nextTransition ? nextTransition.at - nowMs : null;
    },
    seedTablet: (household: DemoHousehold, mode: TabletMode) => {
      screenTime.grantAllPermissions();
      return seedDemoTablet(dependencies, household, mode);
    },
    seedPhone: (household: DemoHousehold) => seedDemoPhone(dependencies, household),
  };
}
