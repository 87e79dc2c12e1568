import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAtomValue } from "jotai";

import { signedInParentAtom } from "../../core/account/ParentAccount";
import { getResponseData } from "../../core/api/client";
import type { ApiSchemas } from "../../core/api/types";
import { useServices } from "../serviceAtoms";

export const ACCOUNT_QUERY_KEY = ["account"];

/** Most screens read the account, and need not each refetch it: every change invalidates it. */
const STALE_TIME_MS = 30_000;

/** The signed-in parent's households and children. Disabled while nobody is signed in. */
export function useAccountQuery(): UseQueryResult<ApiSchemas["Account"]> {
  const { account } = useServices();
  const parent = useAtomValue(signedInParentAtom);
  return useQuery({
    queryKey: [...ACCOUNT_QUERY_KEY, parent?.id],
    queryFn: () => getResponseData(account.api.GET("/api/v1/me")),
    enabled: parent !== null,
    staleTime: STALE_TIME_MS,
  });
}
