import type { ApiSchemas } from "../../src/core/api/types";
import { DEVICE_ID, parseTestTime } from "./builders";

export const ALL_GRANTED: ApiSchemas["Protection"] = {
  authorisation: "granted",
  notifications: "granted",
  batteryExemption: "granted",
  usageAccess: "granted",
};

export function buildTablet(overrides: Partial<ApiSchemas["Tablet"]> = {}): ApiSchemas["Tablet"] {
  return {
    id: DEVICE_ID,
    mode: "paired",
    platform: "android",
    authorised: true,
    isRevoked: false,
    lastSeenAt: new Date(parseTestTime("16:00:00")).toISOString(),
    isScreenOn: true,
    timeZone: "Europe/Berlin",
    protection: ALL_GRANTED,
    ...overrides,
  };
}
