import createClient from "openapi-fetch";
import { v4 as createUuid } from "uuid";

import type { DemoHousehold } from "../../dev/fakes/demoHousehold";
import { InMemoryCommandQueue } from "../../dev/fakes/InMemoryCommandQueue";
import { type ApiClient, getResponseData } from "../../src/core/api/client";
import type { paths } from "../../src/core/api/schema";
import { MAX_COMMAND_AGE_MS } from "../../src/core/session/constants";
import {
  type CommandQueue,
  createHttpCommandQueue,
  type NewCommand,
} from "../../src/core/sync/commandQueue";
import { expect, test as base } from "./support/fixtures";

type QueueUnderTest = {
  queue: CommandQueue;
  childId: string;
  advanceTime: (durationMs: number) => Promise<void>;
};

function createBearerClient(baseUrl: string, token: string): ApiClient {
  return createClient<paths>({ baseUrl, headers: { Authorization: `Bearer ${token}` } });
}

async function createPairedQueue(
  baseUrl: string,
  { parentToken, childId }: DemoHousehold,
): Promise<CommandQueue> {
  const anonymousApi = createClient<paths>({ baseUrl });
  const parentApi = createBearerClient(baseUrl, parentToken);
  const { code, secret } = await getResponseData(
    anonymousApi.POST("/api/v1/pairings", { body: { platform: "android", timeZone: "UTC" } }),
  );
  await parentApi.POST("/api/v1/pairings/claim", { body: { code, childId, replaceTablet: false } });
  const { credentials } = await getResponseData(
    anonymousApi.POST("/api/v1/pairings/exchange", { body: { secret } }),
  );
  const deviceApi = createBearerClient(baseUrl, credentials!.deviceToken);
  return createHttpCommandQueue({ parentApi, deviceApi });
}

const inMemoryTest = base.extend<{ subject: QueueUnderTest }>({
  subject: async ({ startTime }, provide) => {
    let nowMs = Date.parse(startTime);
    await provide({
      queue: new InMemoryCommandQueue(() => nowMs),
      childId: createUuid(),
      advanceTime: async (durationMs) => {
        nowMs += durationMs;
      },
    });
  },
});

const httpTest = base.extend<{ subject: QueueUnderTest }>({
  subject: async ({ server, clock, createHousehold }, provide) => {
    const household = await createHousehold();
    await provide({
      queue: await createPairedQueue(server.baseUrl, household),
      childId: household.childId,
      advanceTime: (durationMs) => clock.advance(durationMs),
    });
  },
});

function buildCommand(): NewCommand {
  return { id: createUuid(), type: "addTime", payload: { target: "play" } };
}

async function listPendingIds(queue: CommandQueue): Promise<string[]> {
  return (await queue.listPending()).commands.map(({ id }) => id);
}

for (const [name, test] of Object.entries({ "in-memory": inMemoryTest, HTTP: httpTest })) {
  test.describe(`the ${name} command queue`, () => {
    test("stores a new command as sent", async ({ subject: { queue, childId } }) => {
      const command = buildCommand();

      expect(await queue.create(childId, command)).toMatchObject({
        ...command,
        childId,
        status: "sent",
        failureReason: null,
        deliveredAt: null,
      });
    });

    test("lists pending commands oldest first", async ({ subject }) => {
      const { queue, childId, advanceTime } = subject;
      const first = await queue.create(childId, buildCommand());
      await advanceTime(1000);
      const second = await queue.create(childId, buildCommand());

      expect(await listPendingIds(queue)).toEqual([first.id, second.id]);
    });

    test("stores a repeated id once", async ({ subject: { queue, childId } }) => {
      const command = buildCommand();
      const stored = await queue.create(childId, command);

      expect(await queue.create(childId, command)).toEqual(stored);
      expect(await listPendingIds(queue)).toEqual([command.id]);
    });

    test("keeps a delivered command pending", async ({ subject: { queue, childId } }) => {
      const { id } = await queue.create(childId, buildCommand());

      await queue.acknowledge([{ id, status: "delivered" }]);

      expect((await queue.listPending()).commands).toMatchObject([
        { id, status: "delivered", deliveredAt: expect.any(String) },
      ]);
    });

    test("stops listing an applied command", async ({ subject: { queue, childId } }) => {
      const { id } = await queue.create(childId, buildCommand());

      await queue.acknowledge([{ id, status: "applied" }]);

      expect(await listPendingIds(queue)).toEqual([]);
    });

    test("keeps the first outcome and its reason", async ({ subject: { queue, childId } }) => {
      const command = buildCommand();
      const failure = { id: command.id, status: "failed", failureReason: "notPlaying" } as const;
      await queue.create(childId, command);
      await queue.acknowledge([failure]);

      await queue.acknowledge([{ id: command.id, status: "delivered" }]);
      await queue.acknowledge([{ id: command.id, status: "applied" }]);

      expect(await queue.create(childId, command)).toMatchObject(failure);
    });

    test("ignores an unknown id in a batch", async ({ subject: { queue, childId } }) => {
      const { id } = await queue.create(childId, buildCommand());

      await queue.acknowledge([
        { id: createUuid(), status: "applied" },
        { id, status: "applied" },
      ]);

      expect(await listPendingIds(queue)).toEqual([]);
    });

    test("fails a command after 30 minutes", async ({ subject }) => {
      const { queue, childId, advanceTime } = subject;
      const command = buildCommand();
      await queue.create(childId, command);

      await advanceTime(MAX_COMMAND_AGE_MS + 1000);

      expect(await listPendingIds(queue)).toEqual([]);
      expect(await queue.create(childId, command)).toMatchObject({
        status: "failed",
        failureReason: "expired",
      });
    });

    test("lets the tablet's late outcome override the expiry", async ({ subject }) => {
      const { queue, childId, advanceTime } = subject;
      const command = buildCommand();
      await queue.create(childId, command);
      await advanceTime(MAX_COMMAND_AGE_MS + 1000);

      await queue.acknowledge([{ id: command.id, status: "applied" }]);

      expect(await queue.create(childId, command)).toMatchObject({ status: "applied" });
    });
  });
}
