import { atom, useAtomValue } from "jotai";

import { signedInParentAtom } from "../core/account/ParentAccount";
import type { ChildSchedule } from "../core/api/types";
import type { Session } from "../core/session";
import { isQuietLookOn } from "../core/tablet/quietLook";
import { sessionAtom } from "../core/tablet/SessionStore";
import { type TabletSettings, tabletSettingsAtom } from "../core/tablet/SettingsStore";

export type DeviceRole = "unconfigured" | "childTablet" | "parentPhone";

export const deviceRoleAtom = atom((get): DeviceRole => {
  if (get(tabletSettingsAtom)) {
    return get(sessionAtom) ? "childTablet" : "unconfigured";
  }
  return get(signedInParentAtom)?.isOwnDevice ? "parentPhone" : "unconfigured";
});

export type ComfortSettings = {
  isRobotStill: boolean;
  isScenePlain: boolean;
  areDigitsHidden: boolean;
  isQuietLook: boolean;
};

const DEFAULT_COMFORT_SETTINGS: ComfortSettings = {
  isRobotStill: false,
  isScenePlain: false,
  areDigitsHidden: false,
  isQuietLook: false,
};

export function getComfortSettings(
  schedule: Pick<ChildSchedule, "stillRobotOn" | "plainSceneOn" | "digitsHidden" | "quietLookOn">,
  age: number,
): ComfortSettings {
  return {
    isRobotStill: schedule.stillRobotOn,
    isScenePlain: schedule.plainSceneOn,
    areDigitsHidden: schedule.digitsHidden,
    isQuietLook: isQuietLookOn(schedule, age),
  };
}

export const comfortSettingsAtom = atom((get): ComfortSettings => {
  const settings = get(tabletSettingsAtom);
  return settings
    ? getComfortSettings(settings.schedule, settings.child.age)
    : DEFAULT_COMFORT_SETTINGS;
});

/** For screens that exist only while the device's role is `childTablet`. */
export function useTabletSettings(): TabletSettings {
  const settings = useAtomValue(tabletSettingsAtom);
  if (!settings) {
    throw new Error("useTabletSettings was called on a device that is not a child's tablet");
  }
  return settings;
}

/** For screens that exist only while the device's role is `childTablet`. */
export function useSession(): Session {
  const session = useAtomValue(sessionAtom);
  if (!session) {
    throw new Error("useSession was called before setup was complete");
  }
  return session;
}
