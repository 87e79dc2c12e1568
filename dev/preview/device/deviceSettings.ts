import type { PermissionStatus } from "../../../src/core/platform/screenTime";
import type { AdjustableClock } from "../../fakes/AdjustableClock";
import type { createDevDependencies } from "../../fakes/createDevDependencies";
import type { BillingOutcome } from "../../fakes/FakeBilling";
import type { LocationPermission } from "../../fakes/FakeLocationSource";
import type { PushDelivery } from "../../fakes/FakePushChannel";
import type { WeatherOutcome } from "../../fakes/FakeWeatherSource";

export type DeviceDependencies = ReturnType<typeof createDevDependencies> & {
  clock: AdjustableClock;
};

/** The state of a device outside the app. It survives a restart. */
export type DeviceSettings = {
  isOnline: boolean;
  isScreenOn: boolean;
  /** False while the user is in another app. */
  isAppOpen: boolean;
  pushDelivery: PushDelivery;
  authorisation: PermissionStatus;
  notifications: PermissionStatus;
  batteryExemption: PermissionStatus;
  usageAccess: PermissionStatus;
  /** The user's answer to the next system permission prompts. */
  promptAnswer: "granted" | "denied";
  locationPermission: LocationPermission;
  weatherOutcome: WeatherOutcome;
  billingOutcome: BillingOutcome;
  timeZone: string;
  /** How far the user has moved the device's own date and time. */
  wallOffsetMs: number;
};

const PERMISSIONS = ["authorisation", "notifications", "batteryExemption", "usageAccess"] as const;

export function readSettings(dependencies: DeviceDependencies, isAppOpen: boolean): DeviceSettings {
  const { clock, connectivity, locationSource, pushChannel, screenTime, weatherSource } =
    dependencies;
  return {
    ...screenTime.permissions,
    isOnline: connectivity.isConnected,
    isScreenOn: screenTime.isScreenOn,
    isAppOpen,
    pushDelivery: pushChannel.delivery,
    promptAnswer: screenTime.promptAnswer,
    locationPermission: locationSource.permission,
    weatherOutcome: weatherSource.outcome,
    billingOutcome: dependencies.billing.outcome,
    timeZone: clock.timeZone,
    wallOffsetMs: clock.wallOffsetMs,
  };
}

/** Emits a fake's change event only if its value changes. */
export function applySettings(dependencies: DeviceDependencies, settings: DeviceSettings): void {
  const { clock, connectivity, lifecycle, locationSource, screenTime } = dependencies;
  dependencies.pushChannel.delivery = settings.pushDelivery;
  dependencies.weatherSource.outcome = settings.weatherOutcome;
  dependencies.billing.setOutcome(settings.billingOutcome);
  screenTime.promptAnswer = settings.promptAnswer;
  locationSource.promptResult = settings.promptAnswer;
  locationSource.permission = settings.locationPermission;
  clock.timeZone = settings.timeZone;
  clock.wallOffsetMs = settings.wallOffsetMs;

  for (const permission of PERMISSIONS) {
    if (screenTime.permissions[permission] !== settings[permission]) {
      screenTime.setPermission(permission, settings[permission]);
    }
  }
  if (connectivity.isConnected !== settings.isOnline) {
    connectivity.setConnected(settings.isOnline);
  }
  if (screenTime.isScreenOn !== settings.isScreenOn) {
    screenTime.setScreenOn(settings.isScreenOn);
  }
  const isInForeground = settings.isAppOpen && settings.isScreenOn;
  if (lifecycle.isInForeground() !== isInForeground) {
    lifecycle.setInForeground(isInForeground);
  }
}
