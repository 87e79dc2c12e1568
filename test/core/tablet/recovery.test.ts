import { tabletNoticesAtom } from "../../../src/core/tablet/notices";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { tabletSettingsAtom } from "../../../src/core/tablet/SettingsStore";
import { MINUTE_MS, TEST_PIN } from "../../support/builders";
import { startChildTablet, type TestDevice } from "../../support/TestDevice";

const RECORD_KEYS = ["session", "pin", "tabletSettings", "clockAnchor", "outbox.0", "recentEvents"];

async function startKilledLockedTablet() {
  const device = await startChildTablet();
  await device.setOnline(false);
  await device.advance(40 * MINUTE_MS);
  await device.kill();
  return device;
}

function corruptBothCopies(device: TestDevice, key: string) {
  device.dependencies.storage.items.set(`lullwing.${key}`, "{");
  device.dependencies.storage.items.set(`lullwing.${key}.backup`, "{");
}

describe("after the app is killed", () => {
  it.each([
    [10, "playing"],
    [26, "headsUp"],
    [32, "onBreak"],
    [60, "breakOver"],
    [300, "bedtime"],
  ])("%i minutes later the state is %s", async (elapsedMinutes, expectedState) => {
    const device = await startChildTablet();
    await device.kill();
    device.clock.advance(elapsedMinutes * MINUTE_MS);

    await device.start();

    expect(device.read(sessionAtom)?.state).toBe(expectedState);
  });

  it("counts the time that the tablet was switched off", async () => {
    const device = await startChildTablet();
    await device.setOnline(false);
    await device.advance(31 * MINUTE_MS);
    await device.kill();
    device.clock.advance(10 * MINUTE_MS);
    device.clock.reboot();

    await device.start();

    expect(device.read(sessionAtom)?.state).toBe("breakOver");
  });
});

describe.each(RECORD_KEYS)("when the %s record is corrupt", (key) => {
  it("keeps the lock", async () => {
    const device = await startKilledLockedTablet();
    device.dependencies.storage.items.set(`lullwing.${key}`, '{"version":1,"value":7}');

    await device.start();

    expect(device.read(sessionAtom)?.state).toBe("breakOver");
  });

  it("keeps the PIN", async () => {
    const device = await startKilledLockedTablet();
    device.dependencies.storage.items.set(`lullwing.${key}`, "not JSON");

    await device.start();

    expect(await device.services.tablet.pinGuard.verifyPin(TEST_PIN)).toEqual({
      outcome: "accepted",
    });
  });
});

describe("when both copies of a record are corrupt", () => {
  it("replaces the session with one that leads to a break", async () => {
    const device = await startKilledLockedTablet();
    corruptBothCopies(device, "session");

    await device.start();

    expect(device.read(sessionAtom)?.state).toBe("finalWarning");
  });

  it("tells the parent that the session was lost", async () => {
    const device = await startKilledLockedTablet();
    corruptBothCopies(device, "session");

    await device.start();

    expect(device.read(tabletNoticesAtom)).toEqual(["sessionLost"]);
  });

  it("accepts no PIN in place of the lost one", async () => {
    const device = await startKilledLockedTablet();
    corruptBothCopies(device, "pin");

    await device.start();

    expect(await device.services.tablet.pinGuard.verifyPin("0000")).toEqual({ outcome: "notSet" });
  });

  it("restores the PIN from the server", async () => {
    const device = await startKilledLockedTablet();
    corruptBothCopies(device, "pin");
    await device.start();

    await device.setOnline(true);

    expect(await device.services.tablet.pinGuard.verifyPin(TEST_PIN)).toEqual({
      outcome: "accepted",
    });
  });

  it("restores the settings from the server", async () => {
    const device = await startKilledLockedTablet();
    corruptBothCopies(device, "tabletSettings");
    await device.start();

    await device.setOnline(true);

    expect(device.read(tabletSettingsAtom)?.child.nickname).toBe("Mia");
  });
});
