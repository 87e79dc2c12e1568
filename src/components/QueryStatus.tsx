import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { getErrorMessage } from "../core/api/getErrorMessage";
import { useQueryRetry } from "./hooks/useQueryRetry";
import { RetryNotice } from "./RetryNotice";
import { ErrorState, LoadingState } from "./StatusViews";

type Props = {
  query: UseQueryResult<unknown>;
  /** For one section of a page: an error is a notice with this title instead of a full view. */
  sectionErrorTitle?: string;
};

/** Takes the place of content whose `query` has no data yet. An error stays through refetches. */
export function QueryStatus({ query, sectionErrorTitle }: Props) {
  const { retry, isRetrying } = useQueryRetry(query);
  // A query without data resets its `error` to null when a refetch starts.
  const [lastError, setLastError] = useState(query.error);
  if (query.error && query.error !== lastError) {
    setLastError(query.error);
  }

  if (!lastError || query.errorUpdateCount === 0) {
    return <LoadingState />;
  }
  const message = getErrorMessage(lastError);

  return sectionErrorTitle === undefined ? (
    <ErrorState message={message} onRetry={retry} isRetrying={isRetrying} />
  ) : (
    <RetryNotice
      title={sectionErrorTitle}
      message={message}
      onRetry={retry}
      isRetrying={isRetrying}
    />
  );
}
