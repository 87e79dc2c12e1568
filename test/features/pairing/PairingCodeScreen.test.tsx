import { screen } from "@testing-library/react-native";

import { parentGateAtom } from "../../../src/core/pin/ParentGate";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { PairingCodeScreen } from "../../../src/features/pairing";
import { MINUTE_MS } from "../../support/builders";
import { advanceToNextPoll, claimPairingCode, stubPairingCodes } from "../../support/pairingStub";
import { renderOnDevice, runAndRender } from "../../support/renderOnDevice";
import { flushUpdates, pressControl } from "../../support/setupActions";
import { startChildTablet, startNewDevice, type TestDevice } from "../../support/TestDevice";

async function renderCode(device: TestDevice) {
  const onPaired = jest.fn();
  stubPairingCodes(device);
  const view = await renderOnDevice(
    device,
    <PairingCodeScreen onBack={jest.fn()} onPaired={onPaired} />,
  );
  await flushUpdates();
  return { onPaired, unmount: view.unmount };
}

test("spells out the code and counts down", async () => {
  const device = await startNewDevice();
  await renderCode(device);

  await runAndRender(() => device.advance(MINUTE_MS));

  expect(screen.getByLabelText("Pairing code: C O D E 0 1")).toBeOnTheScreen();
  expect(screen.getByRole("timer")).toHaveTextContent("Expires in 9:00");
});

test("renews an expired code", async () => {
  const device = await startNewDevice();
  await renderCode(device);
  await runAndRender(() => device.advance(10 * MINUTE_MS));

  await pressControl("Get a new code");

  expect(screen.getByLabelText("Pairing code: C O D E 0 2")).toBeOnTheScreen();
});

test("offers a retry when no code can be fetched", async () => {
  const device = await startNewDevice();
  await device.setOnline(false);
  await renderCode(device);
  await device.setOnline(true);

  await pressControl("Try again");

  expect(screen.getByLabelText(/^Pairing code/)).toBeOnTheScreen();
});

test("says when the server is unreachable", async () => {
  const device = await startNewDevice();
  await renderCode(device);
  await device.setOnline(false);

  await advanceToNextPoll(device);

  expect(screen.getByText(/keeps trying/)).toBeOnTheScreen();
});

test("pairs after the connection returns", async () => {
  const device = await startNewDevice();
  const { onPaired } = await renderCode(device);
  await device.setOnline(false);
  await advanceToNextPoll(device);
  await device.setOnline(true);

  await claimPairingCode(device);

  expect(onPaired).toHaveBeenCalledTimes(1);
});

test("stops polling when it is closed", async () => {
  const device = await startNewDevice();
  const { unmount } = await renderCode(device);
  await unmount();

  await advanceToNextPoll(device);

  expect(device.server.listRequests("POST /pairings/exchange")).toEqual([]);
});

describe("on a running tablet", () => {
  test("identifies the tablet and keeps its session", async () => {
    const device = await startChildTablet();
    const { interval } = device.read(sessionAtom)!;
    await renderCode(device);

    await claimPairingCode(device);

    expect(device.server.listRequests("POST /pairings")[0]?.token).toBe("device-token");
    expect(device.read(sessionAtom)?.interval).toEqual(interval);
  });

  test("holds the parent gate open while the code is valid", async () => {
    const device = await startChildTablet();
    device.services.parentGate.open();
    await renderCode(device);

    await runAndRender(() => device.advance(9 * MINUTE_MS));

    expect(device.read(parentGateAtom).status).toBe("open");
  });

  test.each([
    ["keeps the screen on while the code is valid", 9, true],
    ["lets the screen turn off once the code has expired", 10, false],
  ])("%s", async (_name, elapsedMinutes, expectedValue) => {
    const device = await startChildTablet();
    await renderCode(device);

    await runAndRender(() => device.advance(elapsedMinutes * MINUTE_MS));

    expect(device.dependencies.screenTime.isKeptAwake).toBe(expectedValue);
  });

  test("relocks on leaving after the idle timeout", async () => {
    const device = await startChildTablet();
    device.services.parentGate.open();
    const { unmount } = await renderCode(device);
    await runAndRender(() => device.advance(3 * MINUTE_MS));

    await unmount();

    expect(device.read(parentGateAtom).status).toBe("closed");
  });
});
