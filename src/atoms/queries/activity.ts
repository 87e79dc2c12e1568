import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { millisecondsInDay } from "date-fns/constants";
import { useAtomValue } from "jotai";

import { getResponseData } from "../../core/api/client";
import type { ApiSchemas } from "../../core/api/types";
import { tabletSettingsAtom } from "../../core/tablet/SettingsStore";
import { useServices } from "../serviceAtoms";

/** `fetchedAtMs` is the trusted time up to which the history is complete. */
export type FetchedActivity = ApiSchemas["Activity"] & { fetchedAtMs: number };

/** The child's history in `[fromMs, toMs)`, which may span at most 8 days. */
export function useActivityQuery(
  childId: string,
  fromMs: number,
  toMs: number,
): UseQueryResult<FetchedActivity> {
  const { account, clock, tablet } = useServices();
  const queryClient = useQueryClient();
  const api = useAtomValue(tabletSettingsAtom)?.child.id === childId ? tablet.api : account.api;
  const query = { from: new Date(fromMs).toISOString(), to: new Date(toMs).toISOString() };

  /** The ranges move every day, so the persisted cache would otherwise grow without limit. */
  function removeOldRanges(nowMs: number): void {
    queryClient.removeQueries({
      queryKey: ["child", childId, "activity"],
      type: "inactive",
      predicate: ({ state }) =>
        nowMs - ((state.data as FetchedActivity | undefined)?.fetchedAtMs ?? nowMs) >
        millisecondsInDay,
    });
  }

  return useQuery({
    queryKey: ["child", childId, "activity", query],
    queryFn: async () => {
      const activity = await getResponseData(
        api.GET("/api/v1/children/{childId}/activity", { params: { path: { childId }, query } }),
      );
      const fetchedAtMs = clock.getNowMs();
      removeOldRanges(fetchedAtMs);
      return { ...activity, fetchedAtMs };
    },
  });
}
