import { fireEvent, screen, userEvent, within } from "@testing-library/react-native";

import type { ApiSchemas } from "../../../src/core/api/types";
import { createSession, type Session } from "../../../src/core/session";
import { ParentNavigator } from "../../../src/navigation/ParentNavigator";
import {
  buildChild,
  buildChildSchedule,
  buildHousehold,
  CHILD_ID,
  HOUSEHOLD_ID,
  PARENT,
  parseTestTime,
} from "../../support/builders";
import { renderOnDevice, runAndRender } from "../../support/renderOnDevice";
import { flushUpdates } from "../../support/setupActions";
import { buildTablet } from "../../support/tabletBuilder";
import {
  flushAsyncWork,
  startChildTablet,
  startParentPhone,
  type TabletOptions,
  type TestDevice,
} from "../../support/TestDevice";

export const DASHBOARD_ROUTE = `GET /children/${CHILD_ID}/dashboard`;
export const COMMAND_ROUTE = `POST /children/${CHILD_ID}/commands`;

export type PhoneOptions = {
  tablet?: Partial<ApiSchemas["Tablet"]>;
  /** By default, an interval that began 12 minutes before the phone's 16:00. */
  session?: Session;
  dashboard?: Partial<ApiSchemas["Dashboard"]>;
  households?: ApiSchemas["Household"][];
};

export function formatTestInstant(wallTime: string): string {
  return new Date(parseTestTime(wallTime)).toISOString();
}

export function buildSession(startTime = "15:48:00"): Session {
  return createSession(buildChildSchedule({ timeRequestsOn: true }), parseTestTime(startTime));
}

export function buildSessionReport(session: Session): ApiSchemas["SessionReport"] {
  const { state, adjustMinutes } = session;
  const updatedAt = new Date(session.updatedAt).toISOString();
  return { sequence: 1, state, stateEndsAt: null, adjustMinutes, updatedAt, engineState: session };
}

/** A signed-in phone whose stub server describes a paired tablet. Nothing is rendered yet. */
export async function preparePhone(options: PhoneOptions = {}): Promise<TestDevice> {
  const device = await startParentPhone();
  const { server } = device;
  server.handle("GET /me", () => ({
    ...PARENT,
    households: options.households ?? [buildHousehold()],
  }));
  server.handle(DASHBOARD_ROUTE, () => {
    const commands = server.commandQueue.commands
      .map((command) => ({ ...command, sender: PARENT }))
      .reverse();
    return {
      child: buildChild({ tablet: buildTablet(options.tablet) }),
      schedule: server.config.schedule,
      session: buildSessionReport(options.session ?? buildSession()),
      activity: { previousEntry: null, entries: [], learningEvents: [] },
      commands,
      lastPing: commands.find(({ type }) => type === "ping") ?? null,
      ...options.dashboard,
    };
  });
  return device;
}

export async function renderParentScreens(device: TestDevice): Promise<TestDevice> {
  await renderOnDevice(device, <ParentNavigator />);
  await flushUpdates();
  return device;
}

export async function startPhoneScreens(options?: PhoneOptions): Promise<TestDevice> {
  return renderParentScreens(await preparePhone(options));
}

export async function startTabletScreens(options?: TabletOptions): Promise<TestDevice> {
  const device = await startChildTablet(options);
  device.services.parentGate.open();
  await flushAsyncWork();
  return renderParentScreens(device);
}

/** Paper's tabs are buttons on iOS, which Jest simulates, and ignore touches until measured. */
export async function openTab(name: string): Promise<void> {
  const nativeEvent = { layout: { width: 390, height: 80 } };
  await fireEvent(screen.getByTestId("bottom-navigation-bar"), "layout", { nativeEvent });
  // The press lasts long enough for the tab transition to finish.
  await userEvent.press(screen.getByRole("button", { name }));
  await flushUpdates();
}

export async function restartScreens(device: TestDevice): Promise<void> {
  await screen.unmount();
  await device.restart();
  await renderParentScreens(device);
}

export async function publishChange(device: TestDevice): Promise<void> {
  const message = { type: "changed", householdId: HOUSEHOLD_ID, childId: CHILD_ID } as const;
  await runAndRender(() => device.dependencies.pushChannel.publish(message));
  await flushUpdates();
}

export function getCommandList(): ReturnType<typeof within> {
  return within(screen.getByLabelText("Commands"));
}
