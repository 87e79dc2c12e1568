import type { ApiSchemas, ChildSchedule } from "../../../src/core/api/types";
import { ScheduleScreen } from "../../../src/features/schedule";
import { buildChildSchedule, buildHousehold, CHILD_ID, PARENT } from "../../support/builders";
import { renderOnDevice, runAndRender } from "../../support/renderOnDevice";
import { flushUpdates } from "../../support/setupActions";
import { startParentPhone, type TestDevice } from "../../support/TestDevice";

export const GET_SCHEDULE = `GET /children/${CHILD_ID}/schedule`;
export const PUT_SCHEDULE = `PUT /children/${CHILD_ID}/schedule`;

export async function startPhoneWithSchedule(
  household: Partial<ApiSchemas["Household"]> = {},
): Promise<TestDevice> {
  const device = await startParentPhone();
  device.server.handle("GET /me", () => ({ ...PARENT, households: [buildHousehold(household)] }));
  device.server.handle(GET_SCHEDULE, () => device.server.config.schedule);
  return device;
}

/** Stores revision 2 on the server, as a save from another device does. */
export function saveOnOtherDevice(device: TestDevice, changes: Partial<ChildSchedule>): void {
  device.server.updateConfig({ schedule: buildChildSchedule({ ...changes, revision: 2 }) });
}

export async function refetchQueries(device: TestDevice): Promise<void> {
  await runAndRender(() => device.dependencies.lifecycle.setInForeground(false));
  await runAndRender(() => device.dependencies.lifecycle.setInForeground(true));
  await flushUpdates();
}

export async function renderScheduleScreen(device: TestDevice) {
  const callbacks = { onSaved: jest.fn(), onOpenMembership: jest.fn() };
  const { unmount } = await renderOnDevice(
    device,
    <ScheduleScreen child={device.server.config.child} actions={[]} {...callbacks} />,
  );
  await flushUpdates();
  return { ...callbacks, unmount };
}
