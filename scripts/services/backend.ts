import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import { createDatabaseIfMissing } from "./database";
import { assertRedisReachable } from "./network";
import type { Service } from "./runServices";
import { getLocalUrl, HOST, ROOT_DIRECTORY, type ServiceSettings } from "./settings";

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
const PYTHON_PATH = ".venv/bin/python";

function getServerEnvironment({ databaseUrl, redisUrl, ports }: ServiceSettings) {
  return {
    DJANGO_SETTINGS_MODULE: "dev.settings",
    DATABASE_URL: databaseUrl,
    REDIS_URL: redisUrl,
    EMAIL_URL: `smtp://${HOST}:${ports.smtp}`,
    PUBLIC_URL: getLocalUrl(ports.api),
    PYTHONUNBUFFERED: "1",
  };
}

/** Checks the server's prerequisites, then creates and migrates its database. */
export async function prepareBackend(settings: ServiceSettings): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, PYTHON_PATH))) {
    throw new Error(`server/${PYTHON_PATH} does not exist. Run "poetry -C server install".`);
  }
  await assertRedisReachable(settings.redisUrl);
  await createDatabaseIfMissing(settings.databaseUrl);
  const { status } = spawnSync(PYTHON_PATH, ["manage.py", "migrate", "--verbosity=0"], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...getServerEnvironment(settings) },
    stdio: "inherit",
  });
  if (status !== 0) {
    throw new Error(`manage.py migrate exited with code ${status}`);
  }
}

export function defineBackendServices(settings: ServiceSettings, shouldReload: boolean) {
  const { ports } = settings;
  const serverOptions = { cwd: SERVER_DIRECTORY, env: getServerEnvironment(settings) };
  const celeryCommand = `${PYTHON_PATH} -m celery --app config --quiet`;
  return {
    api: {
      ...serverOptions,
      name: "api",
      port: ports.api,
      command:
        `${PYTHON_PATH} -m uvicorn config.asgi:application --host ${HOST} --port ${ports.api} ` +
        "--log-level warning --ws-per-message-deflate false --ws-max-size 4096 " +
        `--timeout-graceful-shutdown 2 ${shouldReload ? "--reload" : ""}`,
    },
    worker: {
      ...serverOptions,
      name: "worker",
      command: `${celeryCommand} worker --pool solo --without-mingle --without-gossip`,
    },
    beat: {
      ...serverOptions,
      name: "beat",
      command: `${celeryCommand} beat --schedule ../build/celerybeat-schedule`,
    },
    inbox: {
      name: "inbox",
      port: ports.inbox,
      command:
        `maildev --silent --ip ${HOST} --smtp ${ports.smtp} ` +
        `--web-ip ${HOST} --web ${ports.inbox} --max-emails 200`,
    },
  } satisfies Record<string, Service>;
}

/** The proxy targets that vite.config.mts reads. */
export function getPreviewEnvironment({ ports }: ServiceSettings): Record<string, string> {
  return { PREVIEW_API_URL: getLocalUrl(ports.api), PREVIEW_INBOX_URL: getLocalUrl(ports.inbox) };
}
