import type { KeyValueStorage } from "../../../src/core/platform/types";

export type DeviceName = "tablet" | "phone";

/** One device's share of `localStorage`. It survives a reload, which is an app restart. */
export function createBrowserStorage(deviceName: DeviceName): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(`${deviceName}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${deviceName}:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${deviceName}:${key}`),
  };
}
