import { MIN_NOTICE_MS } from "./constants";

/**
 * Returns the instant to use when a stop or break end is moved from `currentAt` to `requestedAt`:
 * at least a minute after `nowMs`, except that a closer `currentAt` is never postponed by a
 * request to bring it forward.
 */
export function applyMinimumNotice(
  requestedAt: number,
  currentAt: number | null,
  nowMs: number,
): number {
  const earliestAt = nowMs + MIN_NOTICE_MS;
  const isBroughtForward = currentAt !== null && requestedAt <= currentAt;
  return Math.max(requestedAt, isBroughtForward ? Math.min(currentAt, earliestAt) : earliestAt);
}
