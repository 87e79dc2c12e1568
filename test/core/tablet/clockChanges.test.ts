import { getCountdown } from "../../../src/core/session";
import { recentEventsAtom } from "../../../src/core/tablet/EventLog";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { HOUR_MS, MINUTE_MS } from "../../support/builders";
import { startChildTablet, type TestDevice } from "../../support/TestDevice";

function getRemainingMs(device: TestDevice) {
  return getCountdown(device.read(sessionAtom)!, device.services.clock.getNowMs())?.remainingMs;
}

async function startOfflineBreak() {
  const device = await startChildTablet();
  await device.setOnline(false);
  await device.advance(31 * MINUTE_MS);
  return device;
}

describe("a change to the tablet's clock", () => {
  it("does not shorten a break", async () => {
    const device = await startOfflineBreak();

    device.clock.shiftWallClock(HOUR_MS);
    await device.advance(MINUTE_MS);

    expect(getRemainingMs(device)).toBe(3 * MINUTE_MS);
  });

  it("is noted once in the timeline", async () => {
    const device = await startOfflineBreak();

    device.clock.shiftWallClock(HOUR_MS);
    await device.advance(MINUTE_MS);
    await device.advance(MINUTE_MS);

    const { entries } = device.read(recentEventsAtom);
    expect(entries.filter(({ kind }) => kind === "clockChange")).toMatchObject([
      { details: { minutes: 60 } },
    ]);
  });

  it("gains nothing when the app is killed around it", async () => {
    const device = await startOfflineBreak();
    await device.kill();

    device.clock.shiftWallClock(HOUR_MS);
    await device.start();

    expect(getRemainingMs(device)).toBe(4 * MINUTE_MS);
  });

  it("gains nothing from a reboot after the app has seen it", async () => {
    const device = await startOfflineBreak();
    device.clock.shiftWallClock(HOUR_MS);
    await device.advance(MINUTE_MS);
    await device.kill();

    device.clock.reboot();
    await device.start();

    expect(getRemainingMs(device)).toBe(3 * MINUTE_MS);
  });

  it("does not stop the cycle once the server corrects a date far in the future", async () => {
    const device = await startChildTablet();
    await device.setOnline(false);
    await device.kill();
    device.clock.shiftWallClock(365 * 24 * HOUR_MS);
    device.clock.reboot();
    await device.start();
    await device.services.tablet.runCommand("resume");

    await device.setOnline(true);
    await device.advance(30 * MINUTE_MS);

    expect(device.read(sessionAtom)?.state).toBe("onBreak");
  });

  it("keeps bedtime in the schedule's zone when the tablet's zone changes", async () => {
    const device = await startChildTablet({ startTime: "19:50:00" });

    device.clock.timeZone = "America/New_York";
    await device.advance(10 * MINUTE_MS);

    expect(device.read(sessionAtom)?.state).toBe("bedtime");
  });
});

describe("a correction from the server", () => {
  it("causes no native lock while the session is still uncorrected", async () => {
    const device = await startChildTablet();
    const { screenTime } = device.dependencies;
    const { clock, tablet } = device.services;
    await device.setOnline(false);
    device.clock.advanceWithoutTimers(MINUTE_MS);
    // The poll's response corrects the clock; the session's own update then stalls.
    jest.spyOn(tablet.commandQueue, "listPending").mockImplementation(async () => {
      jest.spyOn(screenTime, "readEvents").mockReturnValue(new Promise(() => undefined));
      await clock.correctFromServer(clock.getNowMs() + HOUR_MS, 0);
      return { commands: [], configVersion: 1 };
    });

    await tablet.runDueWork();

    expect(screenTime.getActiveLock()).toBeUndefined();
  });

  it("does not plan a past banner again when it goes back", async () => {
    const device = await startChildTablet();
    const { clock, tablet } = device.services;
    await device.setOnline(false);
    await tablet.runCommand("addTime", { target: "play" });
    await device.advance(MINUTE_MS);

    await clock.correctFromServer(clock.getNowMs() - 10 * MINUTE_MS, 0);
    await device.advance(0);

    expect(device.dependencies.screenTime.plan?.transitions).not.toContainEqual(
      expect.objectContaining({ remainingMinutes: 35 }),
    );
  });

  it("is ignored when X-Server-Time is not a number", async () => {
    const { clock } = (await startChildTablet()).services;
    const expectedNowMs = clock.getNowMs();

    await clock.correctFromServer(Number("1, 1"), 0);

    expect(clock.getNowMs()).toBe(expectedNowMs);
  });
});
