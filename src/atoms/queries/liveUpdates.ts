import { type Query, type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { logError } from "../../core/async/logError";
import { Timer } from "../../core/async/Timer";
import type { PushMessage } from "../../core/platform/types";
import { useServices } from "../serviceAtoms";
import { deviceRoleAtom } from "../tabletAtoms";
import { ACCOUNT_QUERY_KEY } from "./account";

/** One command causes a burst of messages. Only the dashboard is refetched for each of them. */
export const DEBOUNCE_MS = 500;

function isDashboardQuery({ queryKey: [, , resource] }: Query): boolean {
  return resource === "dashboard";
}

function invalidateQueries(queryClient: QueryClient, predicate: (query: Query) => boolean): void {
  // Invalidation alone would keep a dashboard's first request, which may predate the change.
  queryClient
    .cancelQueries({ predicate: (query) => isDashboardQuery(query) && predicate(query) })
    .then(() => queryClient.invalidateQueries({ predicate }))
    .catch(logError);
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

    function invalidateOtherQueries(): void {
      const ids = new Set(changedIds);
      changedIds.clear();
      invalidateQueries(queryClient, (query) => {
        const [scope, id] = query.queryKey;
        return scope === ACCOUNT_QUERY_KEY[0] || (ids.has(id) && !isDashboardQuery(query));
      });
    }

    function handleMessage(message: PushMessage): void {
      if (message.type === "ready") {
        // Messages sent while the socket was closed are not repeated.
        invalidateQueries(queryClient, () => true);
      } else if (message.type === "changed") {
        const { householdId, childId } = message;
        invalidateQueries(
          queryClient,
          (query) => isDashboardQuery(query) && query.queryKey[1] === childId,
        );
        changedIds.add(householdId).add(childId);
        debounceTimer.start(invalidateOtherQueries, DEBOUNCE_MS);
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
