import { QueryClient } from "@tanstack/react-query";
import { millisecondsInWeek } from "date-fns/constants";

/** How long a parent's phone keeps its last data to show while offline. */
export const QUERY_CACHE_AGE_MS = millisecondsInWeek;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A failure is shown at once with a retry button, rather than waiting for the network.
      queries: { networkMode: "always", retry: false, gcTime: Infinity },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
