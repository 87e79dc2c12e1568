import { screen } from "@testing-library/react-native";

import { doesPinMatch } from "../../../src/core/pin/pinHash";
import { PinSettingsScreen } from "../../../src/features/pin";
import { CHILD_ID } from "../../support/builders";
import { renderOnDevice } from "../../support/renderOnDevice";
import { enterNewPin, enterPin, pressControl } from "../../support/setupActions";
import { startChildTablet, startParentPhone, type TestDevice } from "../../support/TestDevice";

const PIN_ROUTE = `PUT /children/${CHILD_ID}/pin`;

async function renderSettings(device: TestDevice): Promise<jest.Mock> {
  const onBack = jest.fn();
  await renderOnDevice(device, <PinSettingsScreen childId={CHILD_ID} onBack={onBack} />);
  return onBack;
}

test("changes the PIN on an offline tablet", async () => {
  const device = await startChildTablet();
  await device.setOnline(false);
  await renderSettings(device);

  await enterNewPin("1357");

  expect(await device.services.tablet.pinGuard.verifyPin("1357")).toEqual({ outcome: "accepted" });
});

test("sends only a salted hash from the phone", async () => {
  const device = await startParentPhone();
  await renderSettings(device);

  await enterNewPin("1357");

  const { body } = device.server.listRequests(PIN_ROUTE)[0]!;
  expect(Object.keys(body)).toEqual(["pinHash", "pinSalt"]);
  expect(doesPinMatch("1357", body)).toBe(true);
});

test("saves nothing when the two entries differ", async () => {
  const device = await startParentPhone();
  await renderSettings(device);

  await enterPin("1357");
  await enterPin("7531");

  expect(screen.getByRole("alert")).toHaveTextContent(/didn’t match/);
  expect(device.server.listRequests(PIN_ROUTE)).toEqual([]);
});

test("starts again after a mismatch", async () => {
  const onBack = await renderSettings(await startParentPhone());
  await enterPin("1357");
  await enterPin("7531");

  await enterNewPin("9999");

  expect(onBack).toHaveBeenCalledTimes(1);
});

test("retries a failed save without asking for the PIN again", async () => {
  const device = await startParentPhone();
  const onBack = await renderSettings(device);
  await device.setOnline(false);
  await enterNewPin("1357");
  await device.setOnline(true);

  await pressControl("Try again");

  expect(onBack).toHaveBeenCalledTimes(1);
});
