import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { chownSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { Client } from "pg";

import { defineBackendServices } from "../../../scripts/services/backend";
import type { Service } from "../../../scripts/services/runServices";
import {
  getDevSettings,
  getLocalUrl,
  HOST,
  loadEnvironment,
  ROOT_DIRECTORY,
} from "../../../scripts/services/settings";
import { ServiceProcess } from "./ServiceProcess";

const OUTAGE_PORT_OFFSET = 40;

const portOffset = Number(loadEnvironment().PORT_OFFSET ?? 0) + OUTAGE_PORT_OFFSET;
const { ports } = getDevSettings({ PORT_OFFSET: String(portOffset) });
const secondApiPort = ports.api + 1;
const postgresPort = 5432 + portOffset;
const redisPort = 6379 + portOffset;
const settings = {
  ports,
  databaseUrl: `postgres://lullwing@${HOST}:${postgresPort}/postgres`,
  redisUrl: `redis://${HOST}:${redisPort}/0`,
};

export const API_URL = getLocalUrl(ports.api);
export const SECOND_API_URL = getLocalUrl(secondApiPort);
export const INBOX_URL = getLocalUrl(ports.inbox);

const PRODUCTION_ENVIRONMENT = {
  ALLOWED_HOSTS: HOST,
  DEFAULT_FROM_EMAIL: "hello@lullwing.example",
  DJANGO_SETTINGS_MODULE: "config.settings",
  LOG_LEVEL: "INFO",
  OPERATOR_EMAIL: "privacy@lullwing.example",
  OPERATOR_NAME: "Example Operator",
  SECRET_KEY: randomBytes(32).toString("hex"),
};

function readOutput(file: string, ...commandArguments: string[]): string {
  return execFileSync(file, commandArguments, { encoding: "utf8" }).trim();
}

/** PostgreSQL refuses to run as root. */
function getPostgresAccount(): { uid?: number; gid?: number } {
  const readId = (flag: string) => Number(readOutput("id", flag, "postgres"));
  return process.getuid?.() === 0 ? { uid: readId("-u"), gid: readId("-g") } : {};
}

function getProductionOptions({ command, cwd, env, port }: Service) {
  return { command, cwd, port, env: { ...process.env, ...env, ...PRODUCTION_ENVIRONMENT } };
}

function createApiProcess(port: number): ServiceProcess {
  const { api } = defineBackendServices({ ...settings, ports: { ...ports, api: port } }, false);
  const command = `${api.command} --log-level info`;
  return new ServiceProcess({
    ...getProductionOptions({ ...api, command }),
    readyPattern: /Uvicorn running/,
  });
}

/** The server under production settings, with a PostgreSQL and a Redis of its own. */
export class Deployment {
  private readonly directory = mkdtempSync(path.join(tmpdir(), "lullwing-outages-"));
  private readonly postgresBinDirectory = readOutput("pg_config", "--bindir");
  private readonly postgresOptions = { ...getPostgresAccount(), cwd: this.directory };
  private readonly services = defineBackendServices(settings, false);

  readonly postgres = new ServiceProcess({
    ...this.postgresOptions,
    command: `${this.postgresBinDirectory}/postgres -D data -h ${HOST} -p ${postgresPort} -k ''`,
    port: postgresPort,
    readyPattern: /ready to accept connections/,
    crashSignal: "SIGQUIT",
  });
  readonly redis = new ServiceProcess({
    command: `redis-server --bind ${HOST} --port ${redisPort} --save '' --appendonly yes`,
    cwd: this.directory,
    port: redisPort,
    readyPattern: /Ready to accept connections/,
  });
  readonly smtp = new ServiceProcess({
    ...this.services.inbox,
    command: this.services.inbox.command.replace(
      "--silent",
      `--mail-directory ${this.directory}/mail`,
    ),
    cwd: ROOT_DIRECTORY,
    readyPattern: new RegExp(`:${ports.inbox}`),
  });
  readonly worker = new ServiceProcess({
    ...getProductionOptions(this.services.worker),
    readyPattern: / ready\./,
  });
  readonly api = createApiProcess(ports.api);
  readonly secondApi = createApiProcess(secondApiPort);

  async install(): Promise<void> {
    const { uid = -1, gid = -1 } = this.postgresOptions;
    chownSync(this.directory, uid, gid);
    this.runPostgresTool(
      "initdb",
      "--pgdata=data",
      "--username=lullwing",
      "--auth=trust",
      "--no-sync",
      "--locale=C",
      "--encoding=UTF8",
    );
    await this.postgres.start();
    const { cwd, env } = getProductionOptions(this.services.api);
    execFileSync(".venv/bin/python", ["manage.py", "migrate"], { cwd, env });
  }

  /** Starts whichever of the usual processes is not running. */
  async start(): Promise<void> {
    // Sequential, so that no start is still pending when a failure leads to `remove`.
    for (const service of [this.postgres, this.redis, this.smtp, this.api, this.worker]) {
      await service.start();
    }
  }

  async remove(): Promise<void> {
    const { api, secondApi, worker, smtp, redis, postgres } = this;
    await Promise.all(
      [api, secondApi, worker, smtp, redis, postgres].map((service) => service.crash()),
    );
    rmSync(this.directory, { recursive: true, force: true });
  }

  backUpDatabase(): void {
    this.runPostgresTool("pg_dump", "--format=custom", "--file=backup.dump", settings.databaseUrl);
  }

  restoreDatabase(): void {
    const options = ["--clean", "--if-exists", "--no-owner", "--single-transaction"];
    this.runPostgresTool(
      "pg_restore",
      ...options,
      `--dbname=${settings.databaseUrl}`,
      "backup.dump",
    );
  }

  async runQuery<Row extends object>(sql: string, values: unknown[]): Promise<Row[]> {
    const client = new Client(settings.databaseUrl);
    await client.connect();
    try {
      return (await client.query<Row>(sql, values)).rows;
    } finally {
      await client.end();
    }
  }

  private runPostgresTool(name: string, ...toolArguments: string[]): void {
    execFileSync(path.join(this.postgresBinDirectory, name), toolArguments, this.postgresOptions);
  }
}
