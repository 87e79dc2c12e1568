import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";

import { QueryCachePruner } from "../../src/app/QueryCachePruner";
import { usePlansQuery } from "../../src/atoms/queries/membership";
import { buildHousehold, CHILD_ID, PARENT } from "../support/builders";
import { renderOnDevice, runAndRender } from "../support/renderOnDevice";
import { startChildTablet, startParentPhone, type TestDevice } from "../support/TestDevice";

const HISTORY = "cached history";
/** The persister writes at most once a second. */
const PERSIST_INTERVAL_MS = 1000;

function PlansReader() {
  usePlansQuery();
  return null;
}

async function flushQueryCache(): Promise<void> {
  await runAndRender(() => jest.advanceTimersByTimeAsync(PERSIST_INTERVAL_MS));
  await runAndRender(() => jest.advanceTimersByTimeAsync(PERSIST_INTERVAL_MS));
}

async function renderPruner(device: TestDevice): Promise<QueryClient> {
  const captureClient = jest.fn();
  function ClientReader() {
    captureClient(useQueryClient());
    return <QueryCachePruner />;
  }
  await renderOnDevice(device, <ClientReader />);
  await flushQueryCache();
  return captureClient.mock.lastCall[0];
}

async function cacheHistory(device: TestDevice): Promise<QueryClient> {
  const client = await renderPruner(device);
  client.setQueryData(["child", CHILD_ID, "activity"], HISTORY);
  await flushQueryCache();
  return client;
}

function readStoredText(device: TestDevice): string {
  return [...device.dependencies.storage.items.values()].join();
}

async function removeTablet(device: TestDevice): Promise<void> {
  device.server.refuse("GET /tablet/commands", 401, "deviceRemoved");
  await runAndRender(() => device.services.tablet.synchronise());
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick", "queueMicrotask"] }));

afterEach(() => jest.useRealTimers());

describe("a child's stored history", () => {
  it.each([
    ["a parent's phone", () => startParentPhone()],
    ["a paired tablet", () => startChildTablet({ config: { mode: "paired" } })],
  ])("survives an offline restart of %s", async (_name, startDevice) => {
    const device = await startDevice();
    await cacheHistory(device);
    await screen.unmount();
    await device.setOnline(false);

    await device.restart();
    await renderPruner(device);

    expect(readStoredText(device)).toContain(HISTORY);
  });

  it.each([
    ["the parent loses access to the household", []],
    ["another parent deletes the child", [buildHousehold({ children: [] })]],
  ])("is deleted from a phone when %s", async (_name, households) => {
    const device = await startParentPhone();
    const client = await cacheHistory(device);
    device.server.handle("GET /me", () => ({ ...PARENT, households }));

    await runAndRender(() => client.invalidateQueries());
    await flushQueryCache();

    expect(readStoredText(device)).not.toContain(HISTORY);
  });

  it("is deleted from a paired tablet that is removed", async () => {
    const device = await startChildTablet({ config: { mode: "paired" } });
    await cacheHistory(device);

    await removeTablet(device);
    await flushQueryCache();

    expect(readStoredText(device)).not.toContain(HISTORY);
  });

  it("is deleted, with the account, when a tablet removed in the background opens", async () => {
    const device = await startChildTablet();
    await cacheHistory(device);
    await screen.unmount();
    await removeTablet(device);

    await renderPruner(device);

    expect(readStoredText(device)).not.toMatch(new RegExp(`${HISTORY}|${PARENT.email}`));
  });
});

it("does not store a query that is discarded with its screen", async () => {
  const device = await startParentPhone();

  await renderOnDevice(device, <PlansReader />);
  await flushQueryCache();

  expect(readStoredText(device)).not.toContain("displayPrice");
});
