import type { UseQueryResult } from "@tanstack/react-query";
import { useAtomValue } from "jotai";

import { useDashboardQuery } from "../../../atoms/queries/dashboard";
import { useServices } from "../../../atoms/serviceAtoms";
import { parseReportedSession } from "../../../core/overview/reportedSession";
import type { Session } from "../../../core/session";
import { sessionAtom } from "../../../core/tablet/SessionStore";
import { tabletSettingsAtom } from "../../../core/tablet/SettingsStore";

/** What is needed to divide a child's history into days and to label it. */
export type WeekContext = { timeZone: string; session: Session | null; isIpad: boolean };

/** `context` is local on the child's tablet. Elsewhere it is null until `query` has data. */
export function useWeekContext(childId: string): {
  context: WeekContext | null;
  query: UseQueryResult<unknown>;
} {
  const { platform } = useServices().dependencies;
  const settings = useAtomValue(tabletSettingsAtom);
  const session = useAtomValue(sessionAtom);
  const query = useDashboardQuery(childId);

  if (settings) {
    const { timeZone } = settings.schedule;
    return { query, context: { timeZone, session, isIpad: platform === "ios" } };
  }
  const dashboard = query.data ?? null;
  return {
    query,
    context: dashboard && {
      timeZone: dashboard.schedule.timeZone,
      session: parseReportedSession(dashboard.session),
      isIpad: dashboard.child.tablet?.platform === "ios",
    },
  };
}
