import Joi from "joi";

import type { ClockSnapshot } from "../platform/types";

export const clockSnapshotKeys = {
  wallMs: Joi.number().required(),
  monotonicMs: Joi.number().required(),
  bootId: Joi.string().allow("").required(),
};

export function isSameBoot(earlier: ClockSnapshot, later: ClockSnapshot): boolean {
  return earlier.bootId === later.bootId && later.monotonicMs >= earlier.monotonicMs;
}

/** The time that has certainly passed, whatever was done to the device's date and time. */
export function getMinimumElapsedMs(earlier: ClockSnapshot, later: ClockSnapshot): number {
  return isSameBoot(earlier, later) ? later.monotonicMs - earlier.monotonicMs : later.monotonicMs;
}
