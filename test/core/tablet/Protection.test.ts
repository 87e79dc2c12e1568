import { i18n } from "../../../src/core/i18n";
import { recentEventsAtom } from "../../../src/core/tablet/EventLog";
import { protectionStatusAtom } from "../../../src/core/tablet/Protection";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { MINUTE_MS, parseTestTime, SECOND_MS } from "../../support/builders";
import { flushAsyncWork, startChildTablet } from "../../support/TestDevice";

describe("the native plan", () => {
  it("holds the warnings and locks of the next break and bedtime", async () => {
    const device = await startChildTablet();

    const titles = device.dependencies.screenTime.plan?.transitions.map(({ title }) => title);

    expect(titles).toEqual([
      "Break in 5 minutes",
      "Break in 1 minute",
      "It is break time",
      "Bedtime in 15 minutes",
      "Bedtime in 10 minutes",
      "Bedtime in 5 minutes",
      "It is bedtime",
    ]);
  });

  it("includes the banner for a break that a parent starts", async () => {
    const device = await startChildTablet();

    await device.services.tablet.runCommand("startBreak");
    await flushAsyncWork();

    expect(device.dependencies.screenTime.plan?.transitions[0]).toMatchObject({
      title: "Break in 1 minute",
      at: parseTestTime("16:00:00"),
    });
  });

  it("locks at the break while the app is not running", async () => {
    const device = await startChildTablet();
    await device.kill();

    device.clock.advance(30 * MINUTE_MS);

    expect(device.dependencies.screenTime.getActiveLock()?.lockKind).toBe("break");
  });

  it("is silent when the voice is off", async () => {
    const device = await startChildTablet({ schedule: { voiceOn: false } });

    expect(device.dependencies.screenTime.plan?.speechRate).toBeNull();
  });

  it("drops the lock after a resume", async () => {
    const device = await startChildTablet();
    await device.advance(36 * MINUTE_MS);

    await device.services.tablet.runCommand("resume");
    await flushAsyncWork();

    expect(device.dependencies.screenTime.getActiveLock()).toBeUndefined();
  });

  it("is applied again when native code still holds the plan from before a resume", async () => {
    const device = await startChildTablet();
    const { screenTime } = device.dependencies;
    await device.advance(36 * MINUTE_MS);
    const lockedPlan = screenTime.plan;
    await device.services.tablet.runCommand("resume");
    await flushAsyncWork();
    screenTime.plan = lockedPlan;

    await device.services.tablet.runDueWork();

    expect(screenTime.getActiveLock()).toBeUndefined();
  });

  it("is cleared at start-up when the tablet has no session", async () => {
    const device = await startChildTablet();
    await device.kill();
    device.dependencies.storage.items.clear();

    await device.start();

    expect(device.dependencies.screenTime.plan).toBeNull();
  });

  it("is not applied again while nothing changes", async () => {
    const device = await startChildTablet();
    const { plan } = device.dependencies.screenTime;

    await device.advance(20 * SECOND_MS);

    expect(device.dependencies.screenTime.plan).toBe(plan);
  });

  it("is not translated again by an idle tick", async () => {
    const device = await startChildTablet();
    const translate = jest.spyOn(i18n, "t");

    await device.services.tablet.runDueWork();

    expect(translate).not.toHaveBeenCalled();
  });
});

describe("when authorisation is revoked", () => {
  async function revokeAuthorisation() {
    const device = await startChildTablet();
    await device.kill();
    device.dependencies.screenTime.setPermission("authorisation", "denied");
    await device.start();
    return device;
  }

  it("is shown as revoked", async () => {
    const device = await revokeAuthorisation();

    expect(device.read(protectionStatusAtom)?.isRevoked).toBe(true);
  });

  it("is reported to the server", async () => {
    const device = await revokeAuthorisation();

    const reports = device.server.listRequests("POST /tablet/report");

    const statuses = reports.flatMap(({ body }) => body.status ?? []);
    expect(statuses.at(-1).protection.authorisation).toBe("denied");
  });

  it("still locks inside the app", async () => {
    const device = await revokeAuthorisation();

    await device.advance(30 * MINUTE_MS);

    expect(device.read(sessionAtom)?.state).toBe("onBreak");
  });
});

describe("a gap in the Android service", () => {
  it("appears in the timeline", async () => {
    const device = await startChildTablet();
    device.clock.advanceWithoutTimers(10 * MINUTE_MS);
    device.dependencies.screenTime.recordServiceGap(7 * MINUTE_MS);

    await device.services.tablet.runDueWork();

    expect(device.read(recentEventsAtom).entries.at(-1)).toMatchObject({
      kind: "serviceGap",
      details: { minutes: 7 },
    });
  });
});
