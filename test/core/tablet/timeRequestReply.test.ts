import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { MINUTE_MS, parseTestTime } from "../../support/builders";
import { flushAsyncWork, startChildTablet, type TestDevice } from "../../support/TestDevice";

async function requestTimeAfter(elapsedMinutes: number) {
  const device = await startChildTablet({ schedule: { timeRequestsOn: true } });
  await device.advance(elapsedMinutes * MINUTE_MS);
  await device.services.tablet.requestMoreTime();
  await flushAsyncWork();
  return device;
}

async function answerRequest(device: TestDevice, isApproved: boolean) {
  const requestId = device.read(sessionAtom)?.timeRequest?.id;
  await device.services.tablet.runCommand("answerTimeRequest", { requestId, isApproved });
  await flushAsyncWork();
}

function listReplies(device: TestDevice) {
  return device.dependencies.screenTime.plan?.transitions.filter(({ body }) => /^No /.test(body));
}

describe("the reply to a request for more time, over another app", () => {
  it("is planned for the timeout, with the true remaining time", async () => {
    const device = await requestTimeAfter(20);

    expect(listReplies(device)).toMatchObject([
      {
        at: parseTestTime("16:23:00"),
        title: "Break in 7 minutes",
        body: expect.stringMatching(/^No answer came/),
      },
    ]);
  });

  it("stays in the plan when the request times out", async () => {
    const device = await requestTimeAfter(20);
    const plannedReplies = listReplies(device);

    await device.advance(3 * MINUTE_MS);

    expect(listReplies(device)).toEqual(plannedReplies);
  });

  it("is due at once when a parent declines", async () => {
    const device = await requestTimeAfter(20);
    await device.advance(MINUTE_MS);

    await answerRequest(device, false);

    expect(listReplies(device)).toMatchObject([
      { at: parseTestTime("16:21:00"), body: expect.stringMatching(/^No extra time/) },
    ]);
  });

  it("is withdrawn when a parent approves", async () => {
    const device = await requestTimeAfter(20);

    await answerRequest(device, true);

    expect(listReplies(device)).toEqual([]);
  });

  it("is left out when the break starts first", async () => {
    const device = await requestTimeAfter(28);

    expect(listReplies(device)).toEqual([]);
  });
});
