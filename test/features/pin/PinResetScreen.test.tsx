import { screen } from "@testing-library/react-native";

import { parentGateAtom } from "../../../src/core/pin/ParentGate";
import { MINUTE_MS, PARENT } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import { enterNewPin, ISSUED_TOKEN, pressControl, signIn } from "../../support/setupActions";
import { startChildTablet, type TestDevice } from "../../support/TestDevice";
import { enterWrongPins, openGate, renderGate } from "./pinGateActions";

test("failure case 14: sets a new PIN with an e-mailed code during a lockout", async () => {
  const device = await openGate();
  await enterWrongPins(5);
  await pressControl("Forgot the PIN?");

  await signIn();
  await enterNewPin("1357");

  expect(device.read(parentGateAtom).status).toBe("open");
  expect(await device.services.tablet.pinGuard.verifyPin("1357")).toEqual({
    outcome: "accepted",
  });
});

test("revokes the token and never stores it on a paired tablet", async () => {
  const device = await openGate({ config: { mode: "paired" } });
  await pressControl("Forgot the PIN?");

  await signIn();
  await enterNewPin("1357");

  expect(device.server.listRequests("DELETE /auth/token")).toMatchObject([{ token: ISSUED_TOKEN }]);
  expect(await device.dependencies.tokenStorage.getToken("parent")).toBeNull();
});

test("revokes the token when the reset is abandoned", async () => {
  const device = await openGate();
  await pressControl("Forgot the PIN?");
  await signIn();

  await pressControl("Back");

  expect(device.server.listRequests("DELETE /auth/token")).toMatchObject([{ token: ISSUED_TOKEN }]);
});

test.each([
  ["two idle minutes", (device: TestDevice) => device.advance(2 * MINUTE_MS)],
  ["leaving the app", (device: TestDevice) => device.dependencies.lifecycle.setInForeground(false)],
])("stops offering a new PIN after %s", async (_description, abandonReset) => {
  const device = await openGate();
  await pressControl("Forgot the PIN?");
  await signIn();

  await runAndRender(() => abandonReset(device));

  expect(screen.queryByText("Choose a new PIN")).toBeNull();
});

test("refuses someone who is not in the household", async () => {
  const device = await openGate();
  device.server.handle("GET /me", () => ({ ...PARENT, households: [] }));
  await pressControl("Forgot the PIN?");

  await signIn("sitter@example.com");

  expect(screen.getByText(/sitter@example.com isn’t a member/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "1" })).toBeNull();
});

test("waits longer than the keypad does for the e-mail to arrive", async () => {
  const device = await openGate();
  await pressControl("Forgot the PIN?");

  await runAndRender(() => device.advance(9 * MINUTE_MS));

  expect(screen.getByLabelText("E-mail address")).toBeOnTheScreen();
});

test("survives a clock correction during a lock", async () => {
  const device = await startChildTablet();
  await device.advance(36 * MINUTE_MS);
  await device.setOnline(false);
  await renderGate(device);
  await pressControl("Forgot the PIN?");
  const { clock } = device.services;

  await runAndRender(() => clock.correctFromServer(clock.getNowMs() + MINUTE_MS, 0));

  expect(screen.getByLabelText("E-mail address")).toBeOnTheScreen();
});

test("leads to the reset when the tablet has no PIN", async () => {
  await openGate({ config: { pinHash: null, pinSalt: null } });

  await pressControl("Set a PIN");

  expect(screen.getByLabelText("E-mail address")).toBeOnTheScreen();
});
