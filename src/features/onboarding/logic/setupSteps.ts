import type { TabletConfig } from "../../../core/api/types";

export const TABLET_STEPS = ["pin", "permissions", "apps", "schedule", "ready"] as const;

export type TabletStep = (typeof TABLET_STEPS)[number];

/** The household and the mode come before the tablet's own steps. */
const ACCOUNT_STEP_COUNT = 2;
export const SETUP_STEP_COUNT = ACCOUNT_STEP_COUNT + TABLET_STEPS.length;

export function listTabletSteps(mode: TabletConfig["mode"], hasPin: boolean): TabletStep[] {
  if (mode === "single") {
    return [...TABLET_STEPS];
  }
  return ["permissions", ...(hasPin ? [] : ["pin" as const]), "apps", "schedule", "ready"];
}
