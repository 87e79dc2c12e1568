import { existsSync } from "node:fs";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const HOST = "127.0.0.1";

const DEFAULT_DATABASE_URL = "postgres://localhost/lullwing";
const DEFAULT_REDIS_URL = "redis://localhost:6379/0";
const REDIS_DATABASE_COUNT = 16;
const E2E_REDIS_INDEX_OFFSET = 8;
const E2E_PORT_OFFSET = 10;
const MAX_PORT_OFFSET = 50_000;

export type ServiceSettings = {
  databaseUrl: string;
  redisUrl: string;
  ports: { api: number; inbox: number; metro: number; preview: number; smtp: number };
};

/** Loads the root `.env`, if there is one. Variables that are already set take precedence. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  const filePath = path.join(ROOT_DIRECTORY, ".env");
  if (existsSync(filePath)) {
    process.loadEnvFile(filePath);
  }
  return process.env;
}

function parsePortOffset(value: string | undefined): number {
  const offset = Number(value ?? 0);
  if (!Number.isInteger(offset) || offset < 0 || offset > MAX_PORT_OFFSET) {
    throw new Error(`PORT_OFFSET must be an integer in 0..${MAX_PORT_OFFSET}, got "${value}"`);
  }
  return offset;
}

function getPorts(offset: number): ServiceSettings["ports"] {
  return {
    api: 8000 + offset,
    inbox: 1080 + offset,
    metro: 8081 + offset,
    preview: 5173 + offset,
    smtp: 1025 + offset,
  };
}

export function getDevSettings(environment: NodeJS.ProcessEnv): ServiceSettings {
  return {
    databaseUrl: environment.DATABASE_URL || DEFAULT_DATABASE_URL,
    redisUrl: environment.REDIS_URL || DEFAULT_REDIS_URL,
    ports: getPorts(parsePortOffset(environment.PORT_OFFSET)),
  };
}

/** Derives a separate database, Redis index and ports, so the suite can run beside `npm run dev`. */
export function getE2eSettings(environment: NodeJS.ProcessEnv): ServiceSettings {
  const devSettings = getDevSettings(environment);
  const databaseUrl = new URL(devSettings.databaseUrl);
  databaseUrl.pathname += "_e2e";
  const redisUrl = new URL(devSettings.redisUrl);
  const devRedisIndex = Number(redisUrl.pathname.slice(1));
  redisUrl.pathname = `/${(devRedisIndex + E2E_REDIS_INDEX_OFFSET) % REDIS_DATABASE_COUNT}`;
  return {
    databaseUrl: databaseUrl.href,
    redisUrl: redisUrl.href,
    ports: getPorts(parsePortOffset(environment.PORT_OFFSET) + E2E_PORT_OFFSET),
  };
}

export function getLocalUrl(port: number): string {
  return `http://${HOST}:${port}`;
}
