import { deviceRoleAtom } from "../../../src/atoms/tabletAtoms";
import { signedInParentAtom } from "../../../src/core/account/ParentAccount";
import { tabletNoticesAtom } from "../../../src/core/tablet/notices";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { tabletSettingsAtom } from "../../../src/core/tablet/SettingsStore";
import { MINUTE_MS, parseTestTime } from "../../support/builders";
import { flushAsyncWork, startChildTablet } from "../../support/TestDevice";

async function refuseLockedTablet(errorCode: string) {
  const device = await startChildTablet();
  await device.advance(36 * MINUTE_MS);
  device.server.refuse("GET /tablet/commands", 401, errorCode);
  await device.advance(MINUTE_MS);
  return device;
}

async function pairSingleModeTablet() {
  const device = await startChildTablet();
  await device.advance(10 * MINUTE_MS);
  device.server.updateConfig({ mode: "paired" });
  device.server.handle("POST /pairings/exchange", () => ({
    status: "paired",
    credentials: { deviceToken: "new-token", config: device.server.config },
  }));
  await device.services.tablet.exchangePairingSecret("secret");
  await flushAsyncWork();
  return device;
}

describe("a tablet that the parent removed", () => {
  it("drops its locks", async () => {
    const device = await refuseLockedTablet("deviceRemoved");

    expect(device.dependencies.screenTime.plan).toBeNull();
  });

  it("returns to setup, also after a restart", async () => {
    const device = await refuseLockedTablet("deviceRemoved");

    await device.restart();

    expect(device.read(deviceRoleAtom)).toBe("unconfigured");
  });

  it("signs the parent out", async () => {
    const device = await refuseLockedTablet("deviceRemoved");

    expect(device.read(signedInParentAtom)).toBeNull();
  });

  it("says why", async () => {
    const device = await refuseLockedTablet("deviceRemoved");

    expect(device.read(tabletNoticesAtom)).toEqual(["tabletRemoved"]);
  });

  it("keeps nothing about the child", async () => {
    const device = await refuseLockedTablet("deviceRemoved");

    expect([...device.dependencies.storage.items.values()].join()).not.toMatch(/Mia|pinHash|token/);
  });
});

describe("a tablet whose token is refused for another reason", () => {
  it("stays locked", async () => {
    const device = await refuseLockedTablet("invalidToken");

    expect(device.read(sessionAtom)?.state).toBe("breakOver");
  });
});

describe("switching mode", () => {
  it("keeps the running session when a single-mode tablet is paired", async () => {
    const device = await pairSingleModeTablet();

    expect(device.read(sessionAtom)?.stateEndsAt).toBe(parseTestTime("16:30:00"));
  });

  it("discards the parent's token on pairing", async () => {
    const device = await pairSingleModeTablet();

    expect(await device.dependencies.tokenStorage.getToken("parent")).toBeNull();
  });

  it("stops the background tick in single mode", async () => {
    const device = await pairSingleModeTablet();
    device.server.handle("PUT /tablet/mode", () => {
      device.server.updateConfig({ mode: "single" });
      return device.server.config;
    });

    await device.services.tablet.switchToSingleMode();
    await flushAsyncWork();

    expect(device.read(tabletSettingsAtom)?.mode).toBe("single");
    expect(device.dependencies.screenTime.plan?.tickIntervalMs).toBeNull();
  });
});
