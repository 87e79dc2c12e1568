import { userInfo } from "node:os";

import { Client, defaults, escapeIdentifier } from "pg";

const CONNECTION_TIMEOUT_MS = 5_000;

// libpq falls back to the operating-system user; pg only reads $USER, which containers often lack.
defaults.user = userInfo().username;

async function runAdminTask(
  databaseUrl: string,
  task: (client: Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = "/postgres";
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" ` +
        `(${error.message || error.code}). Start it, or set DATABASE_URL in .env.`,
    );
  });
  try {
    await task(client, databaseName);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runAdminTask(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query("SELECT 1 FROM pg_database WHERE datname = $1", [name]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runAdminTask(databaseUrl, (client, name) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`),
  );
}
