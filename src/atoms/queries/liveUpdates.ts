import { type QueryKey, useQueryClient } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { logError } from "../../core/async/logError";
import { Timer } from "../../core/async/Timer";
import type { PushMessage } from "../../core/platform/types";
import { useServices } from "../serviceAtoms";
import { deviceRoleAtom } from "../tabletAtoms";
import { ACCOUNT_QUERY_KEY } from "./account";
import { getDashboardQueryKey } from "./dashboard";

/** One command causes a burst of messages. Only the dashboard is refetched for each of them. */
export const DEBOUNCE_MS = 500;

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

    function isChanged(queryKey: QueryKey): boolean {
      const [scope, id, resource] = queryKey;
      return scope === ACCOUNT_QUERY_KEY[0] || (changedIds.has(id) && resource !== "dashboard");
    }

    function refetchChangedQueries(): void {
      queryClient
        .invalidateQueries({ predicate: ({ queryKey }) => isChanged(queryKey) })
        .catch(logError);
      changedIds.clear();
    }

    function handleMessage(message: PushMessage): void {
      if (message.type === "ready") {
        // Messages sent while the socket was closed are not repeated.
        queryClient.invalidateQueries().catch(logError);
      } else if (message.type === "changed") {
        const { householdId, childId } = message;
        if (childId !== null) {
          queryClient
            .invalidateQueries({ queryKey: getDashboardQueryKey(childId) })
            .catch(logError);
        }
        changedIds.add(householdId).add(childId);
        debounceTimer.start(refetchChangedQueries, DEBOUNCE_MS);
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
