import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Query } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ReactNode, useEffect, useState } from "react";

import { useServices } from "../atoms/serviceAtoms";
import { unsentCommandsAtom } from "../atoms/unsentCommandsAtom";
import { signedInParentAtom } from "../core/account/ParentAccount";
import { logError } from "../core/async/logError";
import { createQueryClient, QUERY_CACHE_AGE_MS } from "./queryClient";

/** Raising this discards cached responses whose shape has changed. */
const QUERY_CACHE_VERSION = "1";

type Props = { children: ReactNode };

/**
 * The default drops a query whose latest refetch failed, which is the offline case. A query with
 * `gcTime` 0 is left out, because it would be restored with the default `gcTime`.
 */
function shouldPersistQuery({ state, gcTime }: Query): boolean {
  return state.data !== undefined && gcTime > 0;
}

/** Caches server data across restarts, and discards it when the parent signs out. */
export function QueryProvider({ children }: Props) {
  const { dependencies, store } = useServices();
  const [client] = useState(createQueryClient);
  const [persister] = useState(() =>
    createAsyncStoragePersister({ storage: dependencies.storage, key: "lullwing.queryCache" }),
  );

  useEffect(() => {
    function refetchActiveQueries(isAvailable: boolean): void {
      if (isAvailable) {
        client.invalidateQueries().catch(logError);
      }
    }

    const subscriptions = [
      store.sub(signedInParentAtom, () => {
        if (!store.get(signedInParentAtom)) {
          client.clear();
          store.set(unsentCommandsAtom, () => []);
        }
      }),
      dependencies.lifecycle.onChange(refetchActiveQueries),
      dependencies.connectivity.onChange(refetchActiveQueries),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [client, dependencies, store]);

  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={{
        persister,
        maxAge: QUERY_CACHE_AGE_MS,
        buster: QUERY_CACHE_VERSION,
        dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
      }}
      // No socket reported changes while the app was closed, so restored data is never fresh.
      onSuccess={() => client.invalidateQueries({ refetchType: "none" })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
