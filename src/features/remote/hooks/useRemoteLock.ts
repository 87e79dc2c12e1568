import { useSelectedChild } from "../../../atoms/useSelectedChild";
import type { ChildOverview } from "../../../core/overview/types";

export type RemoteLock = "singleMode" | "membership";

/** Why this device cannot send commands, or null. The tablet's own controls are never locked. */
export function useRemoteLock({ remoteTablet }: ChildOverview): RemoteLock | null {
  const { household, isLocal } = useSelectedChild();
  if (remoteTablet?.mode === "single") {
    return "singleMode";
  }
  return isLocal || household?.membership.isActive ? null : "membership";
}
