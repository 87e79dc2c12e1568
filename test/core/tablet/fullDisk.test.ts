import { recentEventsAtom } from "../../../src/core/tablet/EventLog";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { CHILD_ID, MINUTE_MS, SECOND_MS, TEST_PIN } from "../../support/builders";
import { flushAsyncWork, startChildTablet, type TestDevice } from "../../support/TestDevice";

async function startTabletWithFullDisk() {
  const device = await startChildTablet({ config: { mode: "paired" } });
  device.dependencies.storage.writeError = new Error("disk full");
  return device;
}

async function freeDiskSpace(device: TestDevice) {
  device.dependencies.storage.writeError = null;
  await device.advance(15 * SECOND_MS);
}

async function resumeRemotely() {
  const device = await startTabletWithFullDisk();
  await device.advance(36 * MINUTE_MS);
  await device.server.commandQueue.create(CHILD_ID, { id: "first", type: "resume", payload: {} });
  await device.advance(12 * SECOND_MS);
  return device;
}

beforeEach(() => {
  jest.spyOn(console, "error").mockImplementation();
});

describe("a tablet whose disk is full", () => {
  it("starts the break on time", async () => {
    const device = await startTabletWithFullDisk();

    await device.advance(30 * MINUTE_MS);

    expect(device.read(sessionAtom)?.state).toBe("onBreak");
  });

  it("starts after a reboot", async () => {
    const device = await startTabletWithFullDisk();
    await device.kill();
    device.clock.advance(40 * MINUTE_MS);
    device.clock.reboot();

    await device.start();

    expect(device.read(sessionAtom)?.state).toBe("breakOver");
  });

  it("accepts the PIN", async () => {
    const { pinGuard } = (await startTabletWithFullDisk()).services.tablet;

    expect(await pinGuard.verifyPin(TEST_PIN)).toEqual({ outcome: "accepted" });
  });

  it("lifts the native lock on a resume", async () => {
    const device = await startTabletWithFullDisk();
    await device.advance(36 * MINUTE_MS);

    await device.services.tablet.runCommand("resume");
    await flushAsyncWork();

    expect(device.dependencies.screenTime.getActiveLock()).toBeUndefined();
  });

  it("applies a remote resume", async () => {
    const device = await resumeRemotely();

    expect(device.read(sessionAtom)?.state).toBe("playing");
  });

  it("leaves an unsaved command pending on the server", async () => {
    const device = await resumeRemotely();

    expect(device.server.commandQueue.findCommand("first")?.status).toBe("delivered");
  });

  it("acknowledges the command once it is saved", async () => {
    const device = await resumeRemotely();

    await freeDiskSpace(device);

    expect(device.server.commandQueue.findCommand("first")?.status).toBe("applied");
  });

  it("uploads a learning event that it cannot save", async () => {
    const device = await startTabletWithFullDisk();

    await device.services.tablet.recordLearningEvent("lesson", true);
    await flushAsyncWork();

    const reports = device.server.listRequests("POST /tablet/report");
    expect(reports.at(-1)?.body.learningEvents).toMatchObject([{ lessonId: "lesson" }]);
  });

  it("saves a learning event once there is space", async () => {
    const device = await startTabletWithFullDisk();
    await device.setOnline(false);
    await device.services.tablet.recordLearningEvent("lesson", true);

    await freeDiskSpace(device);
    await device.restart();

    expect(device.read(recentEventsAtom).learningEvents).toMatchObject([{ lessonId: "lesson" }]);
  });
});
