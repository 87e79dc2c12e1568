import { screen } from "@testing-library/react-native";
import { useAtomValue } from "jotai";

import { parentGateAtom, type PinPurpose } from "../../../src/core/pin/ParentGate";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { PinGate } from "../../../src/features/pin";
import { CHILD_ID, HOUR_MS, MINUTE_MS, PARENT, TEST_PIN } from "../../support/builders";
import { renderOnDevice, runAndRender } from "../../support/renderOnDevice";
import {
  enterNewPin,
  enterPin,
  ISSUED_TOKEN,
  pressControl,
  signIn,
  stubHardwareBack,
  stubSignIn,
} from "../../support/setupActions";
import { startChildTablet, type TabletOptions, type TestDevice } from "../../support/TestDevice";

const PIN_RESET_ROUTE = `POST /children/${CHILD_ID}/pin-reset`;

function GateHost() {
  return useAtomValue(parentGateAtom).status === "pinEntry" ? <PinGate /> : null;
}

async function renderGate(device: TestDevice, purpose: PinPurpose = "parentArea") {
  device.services.parentGate.requestPin(purpose);
  return renderOnDevice(device, <GateHost />);
}

async function openGate(options?: TabletOptions): Promise<TestDevice> {
  const device = await startChildTablet(options);
  stubSignIn(device);
  device.server.handle(PIN_RESET_ROUTE, ({ body }) => device.server.updateConfig(body));
  await renderGate(device);
  return device;
}

async function enterWrongPins(count: number): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < count; attemptIndex += 1) {
    await enterPin("0000");
  }
}

describe("entry", () => {
  test("opens the parent area for the correct PIN while offline", async () => {
    const device = await openGate();
    await device.setOnline(false);

    await enterPin(TEST_PIN);

    expect(device.read(parentGateAtom).status).toBe("open");
  });

  test("resumes play without opening the parent area", async () => {
    const device = await startChildTablet();
    await device.advance(35 * MINUTE_MS);
    await renderGate(device, "resume");

    await enterPin(TEST_PIN);

    expect(device.read(sessionAtom)?.state).toBe("playing");
    expect(device.read(parentGateAtom).status).toBe("closed");
  });

  test("shows the remaining attempts after a wrong PIN", async () => {
    await openGate();

    await enterWrongPins(2);

    expect(screen.getByRole("alert")).toHaveTextContent("Wrong PIN. 3 tries left.");
  });

  test("deletes the last digit", async () => {
    const device = await openGate();
    await enterPin("249");

    await pressControl("Delete the last digit");
    await enterPin("68");

    expect(device.read(parentGateAtom).status).toBe("open");
  });
});

describe("lockout", () => {
  test("replaces the keypad with a countdown after five wrong PINs", async () => {
    await openGate();

    await enterWrongPins(5);

    expect(screen.getByRole("timer")).toHaveTextContent("5:00");
    expect(screen.queryByRole("button", { name: "1" })).toBeNull();
  });

  test("restores the keypad when the countdown ends", async () => {
    const device = await openGate();
    await enterWrongPins(5);
    await runAndRender(() => device.advance(4 * MINUTE_MS));
    await runAndRender(() => device.services.parentGate.requestPin("parentArea"));

    await runAndRender(() => device.advance(MINUTE_MS));

    expect(screen.getByRole("button", { name: "1" })).toBeOnTheScreen();
  });

  test("failure case 1: keeps the remaining time when the clock is moved forward", async () => {
    const device = await openGate();
    await enterWrongPins(5);

    device.clock.shiftWallClock(HOUR_MS);
    await runAndRender(() => device.advance(MINUTE_MS));

    expect(screen.getByRole("timer")).toHaveTextContent("4:00");
  });

  test("failure case 4: counts wrong PINs across a restart", async () => {
    const device = await startChildTablet();
    const firstLaunch = await renderGate(device);
    await enterWrongPins(4);
    await firstLaunch.unmount();
    await device.restart();
    await renderGate(device);

    await enterWrongPins(1);

    expect(screen.getByText("PIN entry is locked")).toBeOnTheScreen();
  });
});

describe("dismissal", () => {
  test("closes on cancel", async () => {
    const device = await openGate();

    await pressControl("Cancel");

    expect(device.read(parentGateAtom).status).toBe("closed");
  });

  test("closes on Android's back button", async () => {
    const pressBack = stubHardwareBack();
    const device = await openGate();

    await pressBack();

    expect(device.read(parentGateAtom).status).toBe("closed");
  });

  test("closes after two idle minutes", async () => {
    const device = await openGate();

    await runAndRender(() => device.advance(2 * MINUTE_MS));

    expect(device.read(parentGateAtom).status).toBe("closed");
  });

  test("closes when a break starts", async () => {
    const device = await startChildTablet();
    await device.advance(29 * MINUTE_MS);
    await renderGate(device);

    await runAndRender(() => device.advance(MINUTE_MS));

    expect(device.read(parentGateAtom).status).toBe("closed");
  });
});

describe("forgotten PIN", () => {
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

    expect(device.server.listRequests("DELETE /auth/token")).toMatchObject([
      { token: ISSUED_TOKEN },
    ]);
    expect(await device.dependencies.tokenStorage.getToken("parent")).toBeNull();
  });

  test("revokes the token when the reset is abandoned", async () => {
    const device = await openGate();
    await pressControl("Forgot the PIN?");
    await signIn();

    await pressControl("Back");

    expect(device.server.listRequests("DELETE /auth/token")).toMatchObject([
      { token: ISSUED_TOKEN },
    ]);
  });

  test.each([
    ["two idle minutes", (device: TestDevice) => device.advance(2 * MINUTE_MS)],
    [
      "leaving the app",
      (device: TestDevice) => device.dependencies.lifecycle.setInForeground(false),
    ],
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
});
