import { useAtomValue } from "jotai";

import { parentGateAtom, type PinPurpose } from "../../../src/core/pin/ParentGate";
import { PinGate } from "../../../src/features/pin";
import { CHILD_ID } from "../../support/builders";
import { renderOnDevice } from "../../support/renderOnDevice";
import { enterPin, stubSignIn } from "../../support/setupActions";
import { startChildTablet, type TabletOptions, type TestDevice } from "../../support/TestDevice";

const PIN_RESET_ROUTE = `POST /children/${CHILD_ID}/pin-reset`;

function GateHost() {
  return useAtomValue(parentGateAtom).status === "pinEntry" ? <PinGate /> : null;
}

export async function renderGate(device: TestDevice, purpose: PinPurpose = "parentArea") {
  device.services.parentGate.requestPin(purpose);
  return renderOnDevice(device, <GateHost />);
}

export async function openGate(options?: TabletOptions): Promise<TestDevice> {
  const device = await startChildTablet(options);
  stubSignIn(device);
  device.server.handle(PIN_RESET_ROUTE, ({ body }) => device.server.updateConfig(body));
  await renderGate(device);
  return device;
}

export async function enterWrongPins(count: number): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < count; attemptIndex += 1) {
    await enterPin("0000");
  }
}
