import type { CommandPayload, CommandType } from "../../../src/core/session";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { CHILD_ID, MINUTE_MS, parseTestTime, SECOND_MS } from "../../support/builders";
import { flushAsyncWork, startChildTablet, type TestDevice } from "../../support/TestDevice";

const ADD_PLAY_TIME = ["addTime", { target: "play" }] as const;

function startPairedTablet() {
  return startChildTablet({ config: { mode: "paired" } });
}

async function sendCommand(
  device: TestDevice,
  id: string,
  type: CommandType,
  payload: CommandPayload = {},
) {
  await device.server.commandQueue.create(CHILD_ID, { id, type, payload });
  device.dependencies.pushChannel.publish({ type: "fetch" });
  await flushAsyncWork();
}

function findCommand(device: TestDevice, id: string) {
  return device.server.commandQueue.findCommand(id);
}

describe("remote commands", () => {
  it("are applied on a push message", async () => {
    const device = await startPairedTablet();

    await sendCommand(device, "first", ...ADD_PLAY_TIME);

    expect(findCommand(device, "first")?.status).toBe("applied");
  });

  it("are acknowledged with one request", async () => {
    const device = await startPairedTablet();

    await sendCommand(device, "first", ...ADD_PLAY_TIME);

    expect(device.server.listRequests("POST /tablet/acknowledgements")).toHaveLength(1);
  });

  it("are applied within 12 seconds without push", async () => {
    const device = await startPairedTablet();
    device.dependencies.pushChannel.delivery = "never";
    await sendCommand(device, "first", ...ADD_PLAY_TIME);

    await device.advance(12 * SECOND_MS);

    expect(findCommand(device, "first")?.status).toBe("applied");
  });

  it("are applied by the background task while timers are suspended", async () => {
    const device = await startPairedTablet();
    device.dependencies.pushChannel.delivery = "never";
    await sendCommand(device, "first", ...ADD_PLAY_TIME);
    device.clock.advanceWithoutTimers(12 * SECOND_MS);

    await device.services.tablet.runDueWork();

    expect(findCommand(device, "first")?.status).toBe("applied");
  });

  it("report the reason for a failure", async () => {
    const device = await startPairedTablet();

    await sendCommand(device, "first", "addTime", { target: "break" });

    expect(findCommand(device, "first")).toMatchObject({
      status: "failed",
      failureReason: "notOnBreak",
    });
  });

  it("wait for an offline tablet and apply on reconnect", async () => {
    const device = await startPairedTablet();
    await device.setOnline(false);
    await sendCommand(device, "first", ...ADD_PLAY_TIME);
    await device.advance(10 * MINUTE_MS);

    await device.setOnline(true);

    expect(device.read(sessionAtom)?.stateEndsAt).toBe(parseTestTime("16:35:00"));
  });

  it("add ten minutes for two taps", async () => {
    const device = await startPairedTablet();

    await sendCommand(device, "first", ...ADD_PLAY_TIME);
    await sendCommand(device, "second", ...ADD_PLAY_TIME);

    expect(device.read(sessionAtom)?.stateEndsAt).toBe(parseTestTime("16:40:00"));
  });

  it("failure case 19: are not applied again when the tablet dies before acknowledging", async () => {
    const device = await startPairedTablet();
    device.server.refuse("POST /tablet/acknowledgements", 503, "serviceUnavailable");
    await sendCommand(device, "first", ...ADD_PLAY_TIME);

    await device.restart();

    expect(device.read(sessionAtom)?.stateEndsAt).toBe(parseTestTime("16:35:00"));
  });

  it("are acknowledged after a restart when the first acknowledgement failed", async () => {
    const device = await startPairedTablet();
    device.server.refuse("POST /tablet/acknowledgements", 503, "serviceUnavailable");
    await sendCommand(device, "first", ...ADD_PLAY_TIME);
    device.server.handle("POST /tablet/acknowledgements", ({ body }) =>
      device.server.commandQueue.acknowledge(body.acknowledgements),
    );

    await device.restart();

    expect(findCommand(device, "first")?.status).toBe("applied");
  });

  it("are acknowledged at the next keepalive when the first acknowledgement failed", async () => {
    const device = await startPairedTablet();
    device.server.refuse("POST /tablet/acknowledgements", 503, "serviceUnavailable");
    await sendCommand(device, "first", ...ADD_PLAY_TIME);
    device.server.handle("POST /tablet/acknowledgements", ({ body }) =>
      device.server.commandQueue.acknowledge(body.acknowledgements),
    );

    device.dependencies.pushChannel.publish({ type: "keepalive", configVersion: 1 });
    await flushAsyncWork();

    expect(findCommand(device, "first")?.status).toBe("applied");
  });

  it("are fetched again at a keepalive without a version when the fetch failed", async () => {
    const device = await startPairedTablet();
    device.server.refuse("GET /tablet/commands", 503, "serviceUnavailable");
    await sendCommand(device, "first", ...ADD_PLAY_TIME);
    device.server.handle("GET /tablet/commands", () => device.server.commandQueue.listPending());

    device.dependencies.pushChannel.publish({ type: "keepalive" });
    await flushAsyncWork();

    expect(findCommand(device, "first")?.status).toBe("applied");
  });

  it("resume a tablet whose PIN is locked out", async () => {
    const device = await startPairedTablet();
    await device.advance(36 * MINUTE_MS);
    await Promise.all(
      [..."01234"].map((digit) => device.services.tablet.pinGuard.verifyPin(digit)),
    );

    await sendCommand(device, "first", "resume");

    expect(device.read(sessionAtom)?.state).toBe("playing");
  });
});

describe("polling", () => {
  it("is postponed by a keepalive", async () => {
    const device = await startPairedTablet();
    device.server.requests.length = 0;

    await device.advance(10 * SECOND_MS);
    device.dependencies.pushChannel.publish({ type: "keepalive", configVersion: 1 });
    await device.advance(10 * SECOND_MS);

    expect(device.server.requests).toEqual([]);
  });

  it("is not repeated at a keepalive after an overloaded server refused it", async () => {
    const device = await startPairedTablet();
    device.server.refuse("GET /tablet/commands", 503, "serviceUnavailable");
    await device.advance(12 * SECOND_MS);
    device.server.requests.length = 0;

    device.dependencies.pushChannel.publish({ type: "keepalive", configVersion: 1 });
    await flushAsyncWork();

    expect(device.server.requests).toEqual([]);
  });

  it("stops while the screen is off", async () => {
    const device = await startPairedTablet();
    device.dependencies.screenTime.setScreenOn(false);
    await flushAsyncWork();
    device.server.requests.length = 0;

    await device.advance(MINUTE_MS);

    expect(device.server.requests).toEqual([]);
  });

  it("starts again when the screen comes on", async () => {
    const device = await startPairedTablet();
    device.dependencies.screenTime.setScreenOn(false);
    await device.advance(SECOND_MS);
    await sendCommand(device, "first", "ping");
    await device.advance(MINUTE_MS);

    device.dependencies.screenTime.setScreenOn(true);
    await flushAsyncWork();

    expect(findCommand(device, "first")?.status).toBe("applied");
  });
});

describe("a backlog of acknowledgements", () => {
  it("is sent in batches that the server accepts", async () => {
    const device = await startPairedTablet();
    for (let commandIndex = 0; commandIndex < 250; commandIndex += 1) {
      const command = { id: `ping-${commandIndex}`, type: "ping", payload: {} } as const;
      await device.server.commandQueue.create(CHILD_ID, command);
    }

    await device.advance(12 * SECOND_MS);

    const outcomeBatchSizes = device.server
      .listRequests("POST /tablet/acknowledgements")
      .map(({ body }) => body.acknowledgements.length);
    expect(outcomeBatchSizes).toEqual([200, 50]);
  });
});
