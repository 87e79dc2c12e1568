import { useIsMotionReduced } from "../../../components/hooks/useIsMotionReduced";

/** Returns `durationMs`, or 0 while the system requests reduced motion. */
export function useTransitionDuration(durationMs: number): number {
  return useIsMotionReduced() ? 0 : durationMs;
}
