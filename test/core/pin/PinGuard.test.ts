import { hashPin } from "../../../src/core/pin/pinHash";
import { CHILD_ID, HOUR_MS, MINUTE_MS, TEST_PIN } from "../../support/builders";
import { startChildTablet, type TestDevice } from "../../support/TestDevice";

function verifyPin(device: TestDevice, pin: string) {
  return device.services.tablet.pinGuard.verifyPin(pin);
}

async function startTabletWithFailedAttempts(attemptCount: number) {
  const device = await startChildTablet();
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await verifyPin(device, "0000");
  }
  return device;
}

describe("PinGuard", () => {
  it("reports the attempts that remain after a wrong PIN", async () => {
    const device = await startChildTablet();

    expect(await verifyPin(device, "0000")).toEqual({
      outcome: "rejected",
      remainingAttemptCount: 4,
    });
  });

  it("refuses the right PIN after five wrong ones", async () => {
    const device = await startTabletWithFailedAttempts(5);

    expect(await verifyPin(device, TEST_PIN)).toEqual({ outcome: "lockedOut" });
  });

  it("accepts the PIN five minutes after the lockout began", async () => {
    const device = await startTabletWithFailedAttempts(5);

    await device.advance(5 * MINUTE_MS);

    expect(await verifyPin(device, TEST_PIN)).toEqual({ outcome: "accepted" });
  });

  it("counts wrong attempts across a restart", async () => {
    const device = await startTabletWithFailedAttempts(4);

    await device.restart();

    expect(await verifyPin(device, "0000")).toEqual({ outcome: "lockedOut" });
  });

  it("keeps the lockout when the clock is moved forward", async () => {
    const device = await startTabletWithFailedAttempts(5);

    device.clock.shiftWallClock(HOUR_MS);

    expect(device.services.tablet.pinGuard.getLockoutRemainingMs()).toBe(5 * MINUTE_MS);
  });

  it("keeps the lockout when the clock is moved and the tablet rebooted", async () => {
    const device = await startTabletWithFailedAttempts(5);
    await device.kill();

    device.clock.shiftWallClock(HOUR_MS);
    device.clock.reboot();
    await device.start();

    expect(await verifyPin(device, TEST_PIN)).toEqual({ outcome: "lockedOut" });
  });

  it("does not bring back an expired lockout after a reboot", async () => {
    const device = await startTabletWithFailedAttempts(5);
    await device.advance(6 * MINUTE_MS);
    await device.kill();

    device.clock.reboot();
    await device.start();

    expect(await verifyPin(device, TEST_PIN)).toEqual({ outcome: "accepted" });
  });

  it("accepts a reset PIN during a lockout", async () => {
    const device = await startTabletWithFailedAttempts(5);
    device.server.handle(`POST /children/${CHILD_ID}/pin-reset`, ({ body }) =>
      device.server.updateConfig(body),
    );

    await device.services.tablet.resetPin("1357", CHILD_ID, "fresh-token");

    expect(await verifyPin(device, "1357")).toEqual({ outcome: "accepted" });
  });

  it("takes a PIN that was changed on the phone", async () => {
    const device = await startChildTablet();
    device.server.updateConfig(hashPin("1357"));

    await device.advance(MINUTE_MS);

    expect(await verifyPin(device, "1357")).toEqual({ outcome: "accepted" });
  });

  it("keeps a PIN that was changed offline when the connection returns", async () => {
    const device = await startChildTablet();
    await device.setOnline(false);
    await device.services.tablet.setPin("1357");

    await device.setOnline(true);

    expect(await verifyPin(device, "1357")).toEqual({ outcome: "accepted" });
  });

  it("salts each hash", () => {
    expect(hashPin(TEST_PIN).pinHash).not.toBe(hashPin(TEST_PIN).pinHash);
  });
});
