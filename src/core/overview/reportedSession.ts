import type { ApiSchemas } from "../api/types";
import { type Session, sessionSchema } from "../session";

/** Null when nothing was reported, or when this version of the app cannot read the report. */
export function parseReportedSession(report: ApiSchemas["SessionReport"] | null): Session | null {
  if (!report || sessionSchema.validate(report.engineState, { allowUnknown: true }).error) {
    return null;
  }
  return report.engineState as Session;
}
