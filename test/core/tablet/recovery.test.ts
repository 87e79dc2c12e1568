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

describe("when the keychain fails at start-up", () => {
  async function startWithKeychainError() {
    const device = await startKilledLockedTablet();
    jest.spyOn(console, "error").mockImplementation();
    const getToken = jest
      .spyOn(device.dependencies.tokenStorage, "getToken")
      .mockRejectedValue(new Error("keystore unavailable"));
    await device.start();
    return { device, getToken };
  }

  it("the PIN still works", async () => {
    const { device } = await startWithKeychainError();

    expect(await device.services.tablet.pinGuard.verifyPin(TEST_PIN)).toEqual({
      outcome: "accepted",
    });
  });

  it("the tablet contacts the server once the keychain recovers", async () => {
    const { device, getToken } = await startWithKeychainError();
    await device.setOnline(true);
    device.server.requests.length = 0;

    getToken.mockRestore();
    await device.advance(MINUTE_MS);

    expect(device.server.listRequests("GET /tablet/commands")[0]?.token).toBe("device-token");
  });
});

describe("when a removal was interrupted after the session was deleted", () => {
  it("lifts the native lock, which no PIN screen could end", async () => {
    const device = await startKilledLockedTablet();
    device.dependencies.storage.items.delete("lullwing.session");
    device.dependencies.storage.items.delete("lullwing.session.backup");

    await device.start();

    expect(device.dependencies.screenTime.plan).toBeNull();
  });
});
