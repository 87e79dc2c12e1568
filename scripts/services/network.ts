import { once } from "node:events";
import { connect, createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

import { HOST } from "./settings";

const CONNECTION_TIMEOUT_MS = 5_000;
const DEFAULT_REDIS_PORT = 6379;
const POLL_INTERVAL_MS = 200;

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect({ host, port });
  try {
    await once(socket, "connect", { signal: AbortSignal.timeout(CONNECTION_TIMEOUT_MS) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertRedisReachable(redisUrl: string): Promise<void> {
  const url = new URL(redisUrl);
  const host = url.hostname.replace(/^\[|\]$/g, "");
  const port = Number(url.port || DEFAULT_REDIS_PORT);
  if (!(await isListening(host, port))) {
    throw new Error(
      `Cannot connect to Redis at ${url.hostname}:${port}. Start it, or set REDIS_URL in .env.`,
    );
  }
}

export async function assertPortFree(port: number): Promise<void> {
  const server = createServer().listen(port, HOST);
  await once(server, "listening").catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot listen on ${HOST}:${port} (${error.code}). Free it, or set PORT_OFFSET in .env.`,
    );
  });
  await once(server.close(), "close");
}

export async function waitUntilListening(port: number): Promise<void> {
  while (!(await isListening(HOST, port))) {
    // An unreferenced timer lets the process exit when the services stop before they listen.
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
