import type { LearningEvent } from "../../../src/core/api/types";
import { isServerReachableAtom } from "../../../src/core/sync/TabletSync";
import { MINUTE_MS } from "../../support/builders";
import { StubError } from "../../support/StubServer";
import { flushAsyncWork, startChildTablet, type TestDevice } from "../../support/TestDevice";

function listReports(device: TestDevice) {
  return device.server.listRequests("POST /tablet/report").map(({ body }) => body);
}

function getLastStatus(device: TestDevice) {
  return listReports(device)
    .flatMap(({ status }) => status ?? [])
    .at(-1);
}

async function startOfflineTablet() {
  const device = await startChildTablet();
  await device.setOnline(false);
  device.server.requests.length = 0;
  return device;
}

describe("the tablet's reports", () => {
  it("carry the new state after a change", async () => {
    const device = await startChildTablet();

    await device.advance(30 * MINUTE_MS);

    expect(listReports(device).at(-1).session.state).toBe("onBreak");
  });

  it("say that the screen went off", async () => {
    const device = await startChildTablet();

    device.dependencies.screenTime.setScreenOn(false);
    await flushAsyncWork();

    expect(getLastStatus(device).isScreenOn).toBe(false);
  });

  it("correct a status that the server may have stored without replying", async () => {
    const device = await startChildTablet();
    device.server.handle("POST /tablet/report", ({ body }) => {
      if (body.status?.isScreenOn === false) {
        throw new StubError(503, "serviceUnavailable");
      }
      return { configVersion: 1, rejectedIds: [] };
    });
    device.dependencies.screenTime.setScreenOn(false);
    await flushAsyncWork();

    device.dependencies.screenTime.setScreenOn(true);
    await flushAsyncWork();

    expect(getLastStatus(device).isScreenOn).toBe(true);
  });

  it("raise the status sequence for a change at the same instant, across a restart", async () => {
    const device = await startChildTablet();
    const { sequence } = getLastStatus(device);
    await device.kill();
    device.dependencies.screenTime.setScreenOn(false);

    await device.start();

    expect(getLastStatus(device).sequence).toBeGreaterThan(sequence);
  });

  it("keep the sequence of an unchanged status after a restart", async () => {
    const device = await startChildTablet();
    const { sequence } = getLastStatus(device);
    await device.advance(MINUTE_MS);
    device.server.requests.length = 0;

    await device.restart();

    expect(getLastStatus(device).sequence).toBe(sequence);
  });

  it("send a status without a sequence when the disk is full", async () => {
    const device = await startChildTablet();
    jest.spyOn(console, "error").mockImplementation();
    jest.spyOn(device.dependencies.storage, "setItem").mockRejectedValue(new Error("Disk full"));

    device.dependencies.screenTime.setScreenOn(false);
    await flushAsyncWork();

    expect(getLastStatus(device).isScreenOn).toBe(false);
    expect(getLastStatus(device).sequence).toBeUndefined();
  });

  it("upload entries made offline, after a restart too", async () => {
    const device = await startOfflineTablet();
    await device.advance(30 * MINUTE_MS);
    await device.restart();

    await device.setOnline(true);

    const entries = listReports(device).flatMap((report) => report.entries);
    expect(entries.map(({ kind }) => kind)).toEqual(["warning", "warning", "breakStart"]);
  });

  it("upload a long backlog in batches that the server accepts", async () => {
    const device = await startOfflineTablet();
    for (let lessonIndex = 0; lessonIndex < 250; lessonIndex += 1) {
      await device.services.tablet.recordLearningEvent(`lesson-${lessonIndex}`, true);
    }

    await device.setOnline(true);

    const batchSizes = listReports(device).map(({ learningEvents }) => learningEvents.length);
    expect(batchSizes).toEqual([100, 100, 50]);
  });

  it("do not repeat an event that the server rejected", async () => {
    const device = await startOfflineTablet();
    device.server.handle("POST /tablet/report", ({ body }) => ({
      configVersion: 1,
      rejectedIds: body.learningEvents.map(({ id }: { id: string }) => id),
    }));
    await device.services.tablet.recordLearningEvent("lesson", true);
    await device.setOnline(true);

    await device.advance(MINUTE_MS);

    expect(listReports(device).flatMap(({ learningEvents }) => learningEvents)).toHaveLength(1);
  });

  it("mark the server as unreachable after a failure", async () => {
    const device = await startOfflineTablet();

    await device.advance(MINUTE_MS);

    expect(device.read(isServerReachableAtom)).toBe(false);
  });

  it("split events that were logged together into batches that the server accepts", async () => {
    const device = await startOfflineTablet();
    await device.kill();
    for (let eventIndex = 0; eventIndex < 250; eventIndex += 1) {
      device.dependencies.screenTime.setScreenOn(eventIndex % 2 === 1);
    }
    await device.start();

    await device.setOnline(true);

    expect(listReports(device).map(({ entries }) => entries.length)).toEqual([100, 100, 50]);
  });

  it.each(["session", "status"])("upload events despite an invalid %s", async (fieldName) => {
    const device = await startOfflineTablet();
    const storedLessonIds: string[] = [];
    jest.spyOn(console, "error").mockImplementation();
    device.server.handle("POST /tablet/report", ({ body }) => {
      if (body[fieldName]) {
        throw new StubError(400, "validationFailed");
      }
      storedLessonIds.push(...body.learningEvents.map(({ lessonId }: LearningEvent) => lessonId));
      return { configVersion: 1, rejectedIds: [] };
    });
    await device.services.tablet.recordLearningEvent("lesson", true);
    await device.restart();

    await device.setOnline(true);

    expect(storedLessonIds).toEqual(["lesson"]);
  });
});
