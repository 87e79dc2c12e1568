import { type QueryClient, useQueries, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getResponseData } from "../../core/api/client";
import type { ApiCommand, ApiSchemas } from "../../core/api/types";
import { CONNECTION_TIMEOUT_MS } from "../../core/overview/connectionCheck";
import { isCommandUnfinished } from "../../core/overview/controls";
import { mergeCommands } from "../../core/overview/mergeCommands";
import type { Services } from "../../core/services/createServices";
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

/** Whether `cacheCommands` alone keeps the dashboard up to date. It marks a stale one as fresh. */
export function canCacheCommands(queryClient: QueryClient, childId: string): boolean {
  const state = queryClient.getQueryState(getDashboardQueryKey(childId));
  return state?.status === "success" && (state.fetchStatus === "fetching" || !state.isInvalidated);
}

function listCachedCommands(queryClient: QueryClient, childId: string): ApiCommand[] {
  return queryClient.getQueryData<FetchedDashboard>(getDashboardQueryKey(childId))?.commands ?? [];
}

/** The response can predate commands that were cached while it was in flight, so they are kept. */
async function fetchDashboard(
  { account, clock }: Services,
  queryClient: QueryClient,
  childId: string,
): Promise<FetchedDashboard> {
  const previousCommands = listCachedCommands(queryClient, childId);
  const dashboard = await getResponseData(
    account.api.GET("/api/v1/children/{childId}/dashboard", { params: { path: { childId } } }),
  );
  const updates = listCachedCommands(queryClient, childId).filter(
    ({ id, status }) =>
      !previousCommands.some((previous) => previous.id === id && previous.status === status),
  );
  return { ...dashboard, ...mergeCommands(dashboard, updates), fetchedAtMs: clock.getNowMs() };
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
  const services = useServices();
  const { account, clock } = services;
  return useQuery({
    queryKey: getDashboardQueryKey(childId),
    queryFn: ({ client }) => fetchDashboard(services, client, childId),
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
