import { mkdir } from "node:fs/promises";
import path from "node:path";

import { concurrently } from "concurrently";

import { assertPortFree, waitUntilListening } from "./network";
import { ROOT_DIRECTORY } from "./settings";

const KILL_TIMEOUT_MS = 5_000;

export type Service = {
  name: string;
  command: string;
  /** The service is ready when it accepts connections on this port. */
  port?: number;
  cwd?: string;
  env?: Record<string, string>;
};

/**
 * Runs `services` until one fails or this process is interrupted, then stops them all.
 * Prints `readyMessage` when every port is listening.
 */
export async function runServices(services: Service[], readyMessage: string): Promise<void> {
  const ports = services.flatMap(({ port }) => port ?? []);
  await Promise.all(ports.map(assertPortFree));
  await mkdir(path.join(ROOT_DIRECTORY, "build"), { recursive: true });

  const { result } = concurrently(
    // `exec` replaces the shell, so that signals and exit codes reach the service itself.
    services.map((service) => ({ ...service, command: `exec ${service.command}` })),
    {
      cwd: ROOT_DIRECTORY,
      killOthersOn: ["failure"],
      killTimeout: KILL_TIMEOUT_MS,
      padPrefix: true,
      prefixColors: ["auto"],
    },
  );
  void Promise.all(ports.map(waitUntilListening)).then(() => console.log(readyMessage));
  await result.catch(() => {
    throw new Error("The services have stopped. Their exit codes are above.");
  });
}
