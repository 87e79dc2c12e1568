import { screen } from "@testing-library/react-native";

import { type FetchedDashboard, getPollIntervalMs } from "../../../src/atoms/queries/dashboard";
import { DEBOUNCE_MS } from "../../../src/atoms/queries/liveUpdates";
import { getResponseData } from "../../../src/core/api/client";
import type { PushMessage } from "../../../src/core/platform/types";
import { openPhoneRemote } from "../../features/child-overview/overviewScreens";
import {
  DASHBOARD_ROUTE,
  getCommandList,
  preparePhone,
  publishChange,
  renderParentScreens,
  startPhoneScreens,
  startTabletScreens,
} from "../../features/child-overview/parentScreens";
import { CHILD_ID, HOUSEHOLD_ID } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import { flushUpdates } from "../../support/setupActions";
import type { TestDevice } from "../../support/TestDevice";

const CHANGE = { type: "changed", householdId: HOUSEHOLD_ID, childId: CHILD_ID } as const;

async function publishMessage(device: TestDevice, message: PushMessage) {
  await runAndRender(() => device.dependencies.pushChannel.publish(message));
  await flushUpdates();
}

it("registers the parent's token only while the phone is in the foreground", async () => {
  const { pushChannel, lifecycle } = (await startPhoneScreens()).dependencies;
  expect(pushChannel.token).toBe("parent-token");

  await runAndRender(() => lifecycle.setInForeground(false));

  expect(pushChannel.token).toBeNull();
});

it("leaves the tablet's own registration alone", async () => {
  const device = await startTabletScreens();

  await screen.unmount();

  expect(device.dependencies.pushChannel.token).toBe("device-token");
});

it("refetches the dashboard for each change, and the account once for a burst", async () => {
  const device = await startPhoneScreens();
  device.server.requests.length = 0;

  await publishChange(device);
  await publishChange(device);
  await runAndRender(() => device.advance(DEBOUNCE_MS));

  expect(device.server.requests.map(({ route }) => route)).toEqual([
    DASHBOARD_ROUTE,
    DASHBOARD_ROUTE,
    "GET /me",
  ]);
});

it("sends one request for the account and one for the dashboard to reach the controls", async () => {
  const device = await openPhoneRemote();

  expect(device.server.listRequests("GET /me")).toHaveLength(1);
  expect(device.server.listRequests(DASHBOARD_ROUTE)).toHaveLength(1);
});

it("does not refetch the account for the tablet's activity", async () => {
  const device = await startPhoneScreens();
  device.server.requests.length = 0;

  await publishMessage(device, { ...CHANGE, subject: "activity" });
  await runAndRender(() => device.advance(DEBOUNCE_MS));

  expect(device.server.requests.map(({ route }) => route)).toEqual([DASHBOARD_ROUTE]);
});

describe("a pushed command", () => {
  /** Until the returned function is called, requests wait for the dashboard as it is now. */
  async function startDashboardRequest(device: TestDevice) {
    const dashboard = await getResponseData(
      device.services.account.api.GET("/api/v1/children/{childId}/dashboard", {
        params: { path: { childId: CHILD_ID } },
      }),
    );
    let resolveResponse: (body: unknown) => void;
    const response = new Promise((resolve) => (resolveResponse = resolve));
    device.server.handle(DASHBOARD_ROUTE, () => response);
    await publishMessage(device, { type: "ready" });
    return async () => {
      resolveResponse(dashboard);
      await flushUpdates();
    };
  }

  async function pushAppliedCommand(device: TestDevice) {
    const newCommand = { id: "first", type: "startBreak", payload: {} } as const;
    const command = await device.server.commandQueue.create(CHILD_ID, newCommand);
    const commands = [{ ...command, status: "applied" as const }];
    await publishMessage(device, { ...CHANGE, subject: "commands", commands });
  }

  it("is shown", async () => {
    const device = await openPhoneRemote();

    await pushAppliedCommand(device);

    expect(getCommandList().getByText(/Applied/)).toBeOnTheScreen();
  });

  it("causes no request", async () => {
    const device = await startPhoneScreens();
    device.server.requests.length = 0;

    await pushAppliedCommand(device);
    await runAndRender(() => device.advance(DEBOUNCE_MS));

    expect(device.server.requests).toEqual([]);
  });

  it("causes no request while another is in flight", async () => {
    const device = await startPhoneScreens();
    await startDashboardRequest(device);
    device.server.requests.length = 0;

    await pushAppliedCommand(device);

    expect(device.server.requests).toEqual([]);
  });

  it("is kept when a response that predates it arrives", async () => {
    const device = await openPhoneRemote();
    const sendResponse = await startDashboardRequest(device);
    await pushAppliedCommand(device);

    await sendResponse();

    expect(getCommandList().getByText(/Applied/)).toBeOnTheScreen();
  });

  it("is dropped when a later request no longer returns it", async () => {
    const device = await openPhoneRemote();
    const sendResponse = await startDashboardRequest(device);
    await pushAppliedCommand(device);
    await publishMessage(device, { type: "ready" });

    await sendResponse();

    expect(screen.queryByText(/Applied/)).not.toBeOnTheScreen();
  });
});

it("refetches the dashboard once for changes that arrive together", async () => {
  const device = await startPhoneScreens();
  device.server.requests.length = 0;

  await runAndRender(() => {
    device.dependencies.pushChannel.publish(CHANGE);
    device.dependencies.pushChannel.publish(CHANGE);
    device.dependencies.pushChannel.publish(CHANGE);
  });
  await flushUpdates();

  expect(device.server.listRequests(DASHBOARD_ROUTE)).toHaveLength(1);
});

it("does not refetch the dashboard when another child changes", async () => {
  const device = await startPhoneScreens();
  const message = { type: "changed", householdId: HOUSEHOLD_ID, childId: "sibling" } as const;
  device.server.requests.length = 0;

  await runAndRender(() => device.dependencies.pushChannel.publish(message));
  await runAndRender(() => device.advance(DEBOUNCE_MS));

  expect(device.server.listRequests(DASHBOARD_ROUTE)).toEqual([]);
});

it("replaces a first request that a change has overtaken", async () => {
  const device = await preparePhone();
  device.server.handle(DASHBOARD_ROUTE, () => new Promise(() => undefined));
  await renderParentScreens(device);

  await publishChange(device);

  expect(device.server.listRequests(DASHBOARD_ROUTE)).toHaveLength(2);
});

it("refetches after the socket reconnects", async () => {
  const device = await startPhoneScreens();
  device.server.requests.length = 0;

  await runAndRender(() => device.dependencies.pushChannel.publish({ type: "ready" }));
  await flushUpdates();

  expect(device.server.listRequests(DASHBOARD_ROUTE)).toHaveLength(1);
});

it.each([
  { status: "sent", ageMs: 14_000, expectedMs: 1000 },
  { status: "sent", ageMs: 16_000, expectedMs: 15_000 },
  { status: "applied", ageMs: 0, expectedMs: 15_000 },
])("polls every $expectedMs ms with a command $status $ageMs ms ago", (example) => {
  const command = { status: example.status, createdAt: new Date(0).toISOString() };
  const dashboard = { commands: [command] } as FetchedDashboard;

  expect(getPollIntervalMs(dashboard, example.ageMs)).toBe(example.expectedMs);
});
