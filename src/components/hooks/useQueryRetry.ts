import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

type QueryRetry = { retry: () => void; isRetrying: boolean };

/** Unlike `query.isFetching`, `isRetrying` stays false during a poll or a background refetch. */
export function useQueryRetry(query: UseQueryResult<unknown>): QueryRetry {
  const [isRetrying, setIsRetrying] = useState(false);

  function retry(): void {
    setIsRetrying(true);
    query.refetch().finally(() => setIsRetrying(false));
  }

  return { retry, isRetrying };
}
