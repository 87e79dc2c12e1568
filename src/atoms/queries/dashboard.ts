import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getResponseData } from "../../core/api/client";
import type { ApiSchemas } from "../../core/api/types";
import { useServices } from "../serviceAtoms";

export function getDashboardQueryKey(childId: string): string[] {
  return ["child", childId, "dashboard"];
}

export function useDashboardQuery(childId: string): UseQueryResult<ApiSchemas["Dashboard"]> {
  const { account } = useServices();
  return useQuery({
    queryKey: getDashboardQueryKey(childId),
    queryFn: () =>
      getResponseData(
        account.api.GET("/api/v1/children/{childId}/dashboard", { params: { path: { childId } } }),
      ),
    enabled: account.getToken() !== null,
  });
}
