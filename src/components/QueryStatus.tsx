import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { getErrorMessage } from "../core/api/getErrorMessage";
import { useQueryRetry } from "./hooks/useQueryRetry";
import { ErrorState, LoadingState } from "./StatusViews";

type Props = { query: UseQueryResult<unknown> };

/** Takes the place of content whose `query` has no data yet. An error stays through refetches. */
export function QueryStatus({ query }: Props) {
  const { retry, isRetrying } = useQueryRetry(query);
  // A query without data resets its `error` to null when a refetch starts.
  const [lastError, setLastError] = useState(query.error);
  if (query.error && query.error !== lastError) {
    setLastError(query.error);
  }

  return lastError && query.errorUpdateCount > 0 ? (
    <ErrorState message={getErrorMessage(lastError)} onRetry={retry} isRetrying={isRetrying} />
  ) : (
    <LoadingState />
  );
}
