import type { TabletConfig } from "../../src/core/api/types";
import { MINUTE_MS } from "./builders";
import { runAndRender } from "./renderOnDevice";
import { flushUpdates } from "./setupActions";
import type { TestDevice } from "./TestDevice";

const POLL_INTERVAL_MS = 2000;

/** Issues the codes CODE01, CODE02 and so on, which stay pending. */
export function stubPairingCodes({ server, clock }: TestDevice): void {
  server.handle("POST /pairings", () => {
    const codeNumber = server.listRequests("POST /pairings").length;
    const expiresAt = new Date(clock.getActualMs() + 10 * MINUTE_MS).toISOString();
    return { code: `CODE0${codeNumber}`, secret: `secret-${codeNumber}`, expiresAt };
  });
  server.handle("POST /pairings/exchange", () => ({ status: "pending", credentials: null }));
}

export async function advanceToNextPoll(device: TestDevice): Promise<void> {
  await runAndRender(() => device.advance(POLL_INTERVAL_MS));
  await flushUpdates();
}

/** Acts as the phone that enters the code, and lets the tablet notice. */
export async function claimPairingCode(
  device: TestDevice,
  configChanges: Partial<TabletConfig> = {},
): Promise<void> {
  const { server } = device;
  server.updateConfig({ mode: "paired", ...configChanges });
  server.handle("POST /pairings/exchange", () => ({
    status: "paired",
    credentials: { deviceToken: "paired-token", config: server.config },
  }));
  await advanceToNextPoll(device);
}
