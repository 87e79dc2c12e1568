import type { UseQueryResult } from "@tanstack/react-query";

import { useQueryRetry } from "./hooks/useQueryRetry";
import { RetryNotice } from "./RetryNotice";

type Props = { query: UseQueryResult<unknown>; title?: string; message: string };

/** Warns that the data on screen is old. Renders nothing unless the latest refetch failed. */
export function RefetchErrorNotice({ query, title, message }: Props) {
  const { retry, isRetrying } = useQueryRetry(query);

  return (
    query.isRefetchError && (
      <RetryNotice title={title} message={message} onRetry={retry} isRetrying={isRetrying} />
    )
  );
}
