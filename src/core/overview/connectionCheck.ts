import type { ApiCommand } from "../api/types";
import type { ConnectionCheck } from "./types";

export const CONNECTION_TIMEOUT_MS = 15_000;

/** The result of any parent's `ping`. A delivery after the timeout does not count. */
export function parseConnectionCheck(ping: ApiCommand, observedAtMs: number): ConnectionCheck {
  const startedAtMs = Date.parse(ping.createdAt);
  const elapsedMs = (ping.deliveredAt ? Date.parse(ping.deliveredAt) : observedAtMs) - startedAtMs;
  const resultInTime = ping.deliveredAt ? "connected" : "pending";
  const result = elapsedMs > CONNECTION_TIMEOUT_MS ? "notReachable" : resultInTime;
  return { id: ping.id, startedAtMs, result };
}

/** A result that this device has reported stands, whatever the server later says of that check. */
export function selectLatestCheck(
  ownCheck: ConnectionCheck | undefined,
  serverCheck: ConnectionCheck | null,
): ConnectionCheck | null {
  if (!ownCheck || !serverCheck) {
    return ownCheck ?? serverCheck;
  }
  const isServerCheckNewer =
    serverCheck.id !== ownCheck.id && serverCheck.startedAtMs > ownCheck.startedAtMs;
  return isServerCheckNewer ? serverCheck : ownCheck;
}
