import { useAtomValue } from "jotai";

import { protectionStatusAtom } from "../../../core/tablet/Protection";
import type { ProtectionReport } from "../logic/protectionLevel";
import { useAllowedAppsQuery } from "./allowedApps";

/** This device's protection, or null until the platform has answered. */
export function useLocalProtectionReport(): ProtectionReport | null {
  const status = useAtomValue(protectionStatusAtom);
  const hasAllowedApps = useAllowedAppsQuery().count > 0;
  return status && { ...status, hasAllowedApps };
}
