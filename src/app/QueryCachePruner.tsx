import { type Query, useIsRestoring, useQueryClient } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { useAccountQuery } from "../atoms/queries/account";
import { listChildren } from "../atoms/queries/children";
import { signedInParentAtom } from "../core/account/ParentAccount";
import { logError } from "../core/async/logError";
import { tabletSettingsAtom } from "../core/tablet/SettingsStore";

/** Query keys that start with one of these continue with the id of that resource. */
const RESOURCE_SCOPES: unknown[] = ["account", "household", "child"];

/**
 * Removes the cached data of accounts, households and children that this device can no longer
 * access. The cache is persisted and never expires while in use. Render it after start-up.
 */
export function QueryCachePruner() {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const parentId = useAtomValue(signedInParentAtom)?.id;
  const localChildId = useAtomValue(tabletSettingsAtom)?.child.id;
  const account = useAccountQuery().data;

  useEffect(() => {
    if (isRestoring || (parentId !== undefined && !account)) {
      return;
    }
    const resources = [...(account?.households ?? []), ...listChildren(account)];
    const accessibleIds: unknown[] = [parentId, localChildId, ...resources.map(({ id }) => id)];
    const predicate = ({ queryKey: [scope, id] }: Query) =>
      RESOURCE_SCOPES.includes(scope) && !accessibleIds.includes(id);
    // After a restore, the persister subscribes in a later effect and would miss the removal.
    Promise.resolve()
      .then(() => queryClient.removeQueries({ predicate }))
      .catch(logError);
  }, [account, isRestoring, localChildId, parentId, queryClient]);

  return null;
}
