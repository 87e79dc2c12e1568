import { AccessibilityInfo } from "react-native";

import { PinSettingsScreen } from "../../src/features/pin";
import { advanceMinutes, startChildScreens } from "../features/child-shell/childScreens";
import { renderMembership, startPhone } from "../features/membership/membershipStub";
import { enterWrongPins, openGate } from "../features/pin/pinGateActions";
import { CHILD_ID } from "../support/builders";
import { renderOnDevice, runAndRender } from "../support/renderOnDevice";
import { enterPin, pressControl } from "../support/setupActions";
import { startChildTablet, type TestDevice } from "../support/TestDevice";

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

async function tickSeconds(device: TestDevice, secondCount: number): Promise<void> {
  for (let second = 0; second < secondCount; second += 1) {
    await runAndRender(() => device.advance(1000));
  }
}

beforeEach(() => announce.mockClear());

it("failure case 16: announces the start of a break once and no ticks", async () => {
  const device = await startChildScreens();
  const { screenReader } = device.dependencies;
  await advanceMinutes(device, 29);
  screenReader.isOn = true;

  await advanceMinutes(device, 1);
  await tickSeconds(device, 3);
  await advanceMinutes(device, 1);

  expect(screenReader.announcements).toEqual([expect.stringMatching(/^It’s break time/)]);
  expect(announce).not.toHaveBeenCalled();
});

it("announces a wrong PIN", async () => {
  await openGate();

  await enterWrongPins(1);

  expect(announce.mock.calls).toEqual([["Wrong PIN. 4 tries left."]]);
});

it("announces the PIN lockout once and no ticks", async () => {
  const device = await openGate();
  await enterWrongPins(4);
  announce.mockClear();

  await enterWrongPins(1);
  await tickSeconds(device, 3);

  expect(announce.mock.calls).toEqual([["PIN entry is locked"]]);
});

it("announces that a new PIN must be repeated", async () => {
  const device = await startChildTablet();
  await renderOnDevice(device, <PinSettingsScreen childId={CHILD_ID} onBack={jest.fn()} />);

  await enterPin("1357");

  expect(announce.mock.calls).toEqual([["Enter it once more"]]);
});

it.each([
  ["cancelled", /nothing was charged/],
  ["refused", /didn’t accept this/],
] as const)("announces a %s purchase once", async (outcome, message) => {
  const device = await startPhone();
  await renderMembership(device);
  device.dependencies.billing.setOutcome(outcome);

  await pressControl("Start free trial");

  expect(announce.mock.calls).toEqual([[expect.stringMatching(message)]]);
});
