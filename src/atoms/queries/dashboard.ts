import { type QueryClient, useQueries, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getResponseData } from "../../core/api/client";
import type { ApiCommand, ApiSchemas } from "../../core/api/types";
import { CONNECTION_TIMEOUT_MS } from "../../core/overview/connectionCheck";
import { isCommandUnfinished } from "../../core/overview/controls";
import { mergeCommands } from "../../core/overview/mergeCommands";
import { useServices } from "../serviceAtoms";

/** Polling replaces a failed socket, and notices a tablet that went silent. */
const POLL_INTERVAL_MS = 15_000;
const COMMAND_POLL_INTERVAL_MS = 1000;

/** `fetchedAtMs` is trusted time, which the query's own `dataUpdatedAt` is not. */
type Fetched<Data> = Data & { fetchedAtMs: number };

export type FetchedDashboard = Fetched<ApiSchemas["Dashboard"]>;
export type FetchedChildSummary = Fetched<ApiSchemas["ChildOverview"]>;

export function getDashboardQueryKey(childId: string): string[] {
  return ["child", childId, "dashboard"];
}

/** Updates the commands of a cached dashboard without a request. */
export function cacheCommands(
  queryClient: QueryClient,
  childId: string,
  commands: ApiCommand[],
): void {
  queryClient.setQueryData<FetchedDashboard>(
    getDashboardQueryKey(childId),
    (dashboard) => dashboard && { ...dashboard, ...mergeCommands(dashboard, commands) },
  );
}

/** Whether the cached dashboard is up to date, with no request in flight that would replace it. */
export function isDashboardSettled(queryClient: QueryClient, childId: string): boolean {
  const state = queryClient.getQueryState(getDashboardQueryKey(childId));
  return state?.status === "success" && state.fetchStatus === "idle" && !state.isInvalidated;
}

/** Shorter while a connected tablet could still answer a command. */
export function getPollIntervalMs(dashboard: FetchedDashboard | undefined, nowMs: number): number {
  const isAnswerDue = dashboard?.commands.some(
    (command) =>
      isCommandUnfinished(command) &&
      nowMs - Date.parse(command.createdAt) <= CONNECTION_TIMEOUT_MS,
  );
  return isAnswerDue ? COMMAND_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

export function useDashboardQuery(childId: string): UseQueryResult<FetchedDashboard> {
  const { account, clock } = useServices();
  return useQuery({
    queryKey: getDashboardQueryKey(childId),
    queryFn: async () => {
      const dashboard = await getResponseData(
        account.api.GET("/api/v1/children/{childId}/dashboard", { params: { path: { childId } } }),
      );
      return { ...dashboard, fetchedAtMs: clock.getNowMs() };
    },
    enabled: account.getToken() !== null,
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: (query) => getPollIntervalMs(query.state.data, clock.getNowMs()),
  });
}

/** The children of those households whose response has arrived. */
export function useChildSummaries(householdIds: string[]): FetchedChildSummary[] {
  const { account, clock } = useServices();
  const queries = useQueries({
    queries: householdIds.map((householdId) => ({
      queryKey: ["household", householdId, "overview"],
      queryFn: async () => {
        const summaries = await getResponseData(
          account.api.GET("/api/v1/households/{householdId}/overview", {
            params: { path: { householdId } },
          }),
        );
        return summaries.map((summary) => ({ ...summary, fetchedAtMs: clock.getNowMs() }));
      },
      refetchInterval: POLL_INTERVAL_MS,
    })),
  });
  return queries.flatMap(({ data }) => data ?? []);
}
