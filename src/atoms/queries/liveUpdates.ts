import { type Query, type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { createCoalescedTask } from "../../core/async/coalescedTask";
import { logError } from "../../core/async/logError";
import { Timer } from "../../core/async/Timer";
import type { PushMessage } from "../../core/platform/types";
import { useServices } from "../serviceAtoms";
import { deviceRoleAtom } from "../tabletAtoms";
import { ACCOUNT_QUERY_KEY } from "./account";
import { cacheCommands, canCacheCommands } from "./dashboard";

/** Messages come in bursts. Only the dashboard is refetched without waiting. */
export const DEBOUNCE_MS = 500;

type ChangeMessage = Extract<PushMessage, { type: "changed" }>;

function isDashboardQuery({ queryKey: [, , resource] }: Query): boolean {
  return resource === "dashboard";
}

async function invalidateQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  // Invalidation alone would keep a dashboard's first request, which may predate the change.
  await queryClient.cancelQueries({
    predicate: (query) => isDashboardQuery(query) && predicate(query),
  });
  await queryClient.invalidateQueries({ predicate });
}

/** Keeps a parent's phone connected while in the foreground, and refetches what has changed. */
export function useLiveUpdates(): void {
  const { account, clock, dependencies } = useServices();
  const queryClient = useQueryClient();
  const token = useAtomValue(deviceRoleAtom) === "parentPhone" ? account.getToken() : null;

  useEffect(() => {
    if (token === null) {
      return;
    }
    const { pushChannel, lifecycle } = dependencies;
    const debounceTimer = new Timer(clock);
    const changedIds = new Set<unknown>();
    const staleChildIds = new Set<unknown>();
    let isAccountStale = false;

    // The messages that arrive during a refetch share the next one, which spares a busy server.
    const refetchDashboards = createCoalescedTask(() => {
      const childIds = new Set(staleChildIds);
      staleChildIds.clear();
      return invalidateQueries(
        queryClient,
        (query) => isDashboardQuery(query) && childIds.has(query.queryKey[1]),
      );
    });

    function invalidateOtherQueries(): void {
      const ids = new Set(changedIds);
      const includesAccount = isAccountStale;
      changedIds.clear();
      isAccountStale = false;
      invalidateQueries(queryClient, (query) => {
        const [scope, id] = query.queryKey;
        return scope === ACCOUNT_QUERY_KEY[0]
          ? includesAccount
          : ids.has(id) && !isDashboardQuery(query);
      }).catch(logError);
    }

    function handleChange(message: ChangeMessage): void {
      if (message.subject === "commands" && canCacheCommands(queryClient, message.childId)) {
        cacheCommands(queryClient, message.childId, message.commands);
        return;
      }
      staleChildIds.add(message.childId);
      refetchDashboards().catch(logError);
      changedIds.add(message.householdId).add(message.childId);
      isAccountStale ||= message.subject === undefined;
      debounceTimer.start(invalidateOtherQueries, DEBOUNCE_MS);
    }

    function handleMessage(message: PushMessage): void {
      if (message.type === "ready") {
        // Messages sent while the socket was closed are not repeated.
        invalidateQueries(queryClient, () => true).catch(logError);
      } else if (message.type === "changed") {
        handleChange(message);
      }
    }

    const updateRegistration = (isInForeground: boolean): void =>
      isInForeground ? pushChannel.register(token) : pushChannel.unregister();

    const subscriptions = [
      pushChannel.onMessage(handleMessage),
      lifecycle.onChange(updateRegistration),
    ];
    updateRegistration(lifecycle.isInForeground());
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      debounceTimer.cancel();
      pushChannel.unregister();
    };
  }, [token, clock, dependencies, queryClient]);
}
