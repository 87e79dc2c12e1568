import type { UseQueryResult } from "@tanstack/react-query";

import { getErrorMessage } from "../core/api/getErrorMessage";
import { ErrorState, LoadingState } from "./StatusViews";

type Props = { query: UseQueryResult<unknown> };

/** Takes the place of content whose `query` has no data yet. */
export function QueryStatus({ query }: Props) {
  return query.isError ? (
    <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
