import { useQuery } from "@tanstack/react-query";

/** Returns undefined until the first result. Invalidating the queries refreshes it at once. */
export function usePolledValue<Value>(
  key: string,
  getValue: () => Value | Promise<Value>,
  intervalMs = 500,
): Value | undefined {
  return useQuery({ queryKey: [key], queryFn: getValue, refetchInterval: intervalMs }).data;
}
