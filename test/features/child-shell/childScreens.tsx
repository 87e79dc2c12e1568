import { screen, userEvent } from "@testing-library/react-native";

import type { CommandPayload, CommandType } from "../../../src/core/session";
import { WarningOverlay } from "../../../src/features/child-home";
import { ChildNavigator } from "../../../src/navigation/ChildNavigator";
import { MINUTE_MS } from "../../support/builders";
import { renderOnDevice, runAndRender } from "../../support/renderOnDevice";
import { startChildTablet, type TabletOptions, type TestDevice } from "../../support/TestDevice";

export function renderChildScreens(device: TestDevice) {
  return renderOnDevice(
    device,
    <>
      <ChildNavigator />
      <WarningOverlay />
    </>,
  );
}

/** Starts a tablet with 30 minutes of play and a 5-minute break, and shows Child Home. */
export async function startChildScreens(options?: TabletOptions): Promise<TestDevice> {
  const device = await startChildTablet(options);
  await renderChildScreens(device);
  return device;
}

export function advanceMinutes(device: TestDevice, minutes: number): Promise<void> {
  return runAndRender(() => device.advance(minutes * MINUTE_MS));
}

export function runCommand(device: TestDevice, type: CommandType, payload?: CommandPayload) {
  return runAndRender(() => device.services.tablet.runCommand(type, payload));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(screen.getByRole("button", { name }));
  await runAndRender(() => undefined);
}
