import { screen } from "@testing-library/react-native";

import { parentGateAtom } from "../../../src/core/pin/ParentGate";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { HOUR_MS, MINUTE_MS, TEST_PIN } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import { enterPin, pressControl } from "../../support/setupActions";
import { stubHardwareBack } from "../../support/stubHardwareBack";
import { startChildTablet } from "../../support/TestDevice";
import { enterWrongPins, openGate, renderGate } from "./pinGateActions";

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

  test.each([
    ["paired", 1],
    ["single", 0],
  ] as const)("in %s mode shows %d hints about resuming from a phone", async (mode, hintCount) => {
    await openGate({ config: { mode } });

    await enterWrongPins(5);

    expect(screen.queryAllByText(/from their phone/)).toHaveLength(hintCount);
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
