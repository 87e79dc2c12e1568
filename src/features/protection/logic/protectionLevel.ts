import type { ScreenTimePermission, ScreenTimeStatus } from "../../../core/platform/screenTime";

export type ProtectionLevel = "full" | "partial" | "inAppLock" | "revoked" | "unsupported";

export type ProtectionReport = Pick<ScreenTimeStatus, "permissions"> & {
  isRevoked: boolean;
  hasAllowedApps: boolean;
};

/** Usage access is needed only to make way for always-allowed apps. */
export function listRelevantPermissions({
  permissions,
  hasAllowedApps,
}: Omit<ProtectionReport, "isRevoked">): ScreenTimePermission[] {
  const candidates: ScreenTimePermission[] = ["authorisation", "notifications", "batteryExemption"];
  if (hasAllowedApps) {
    candidates.push("usageAccess");
  }
  return candidates.filter((permission) => permissions[permission] !== "notRequired");
}

export function getProtectionLevel(report: ProtectionReport): ProtectionLevel {
  const { permissions, isRevoked } = report;
  if (isRevoked) {
    return "revoked";
  }
  if (permissions.authorisation !== "granted") {
    return permissions.authorisation === "unsupported" ? "unsupported" : "inAppLock";
  }
  const isAnyDenied = listRelevantPermissions(report).some(
    (permission) => permissions[permission] === "denied",
  );
  return isAnyDenied ? "partial" : "full";
}
