/** Rejection handler for background work that has no caller to report to. */
export function logError(error: unknown): void {
  console.error(error);
}
