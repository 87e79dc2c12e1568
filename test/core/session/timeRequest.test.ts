import { canRequestTime, type Session, type SessionResult } from "../../../src/core/session";
import {
  parseTime,
  sendCommand,
  sendTick,
  sendTimeRequest,
  startSession,
} from "./support/builders";

const playing = startSession("10:00", { timeRequestsOn: true });
const requested = sendTimeRequest(playing, "10:10", "first").session;

function sendAnswer(
  session: Session,
  time: string,
  isApproved: boolean,
  requestId = "first",
): SessionResult {
  return sendCommand(session, time, "answerTimeRequest", { requestId, isApproved });
}

describe("asking for more time", () => {
  it("opens a request and leaves the countdown running", () => {
    expect(requested).toMatchObject({
      stateEndsAt: parseTime("10:20"),
      timeRequest: { id: "first", requestedAt: parseTime("10:10"), status: "pending" },
    });
  });

  it("is off by default", () => {
    expect(sendTimeRequest(startSession("10:00"), "10:10", "first").session.timeRequest).toBeNull();
  });

  it("is not possible while locked", () => {
    expect(canRequestTime(sendTick(playing, "10:20").session)).toBe(false);
  });

  it("is possible once per interval", () => {
    const { session } = sendAnswer(requested, "10:11", false);

    expect(sendTimeRequest(session, "10:12", "second").session.timeRequest?.id).toBe("first");
  });

  it("is possible again in the next interval", () => {
    expect(canRequestTime(sendCommand(requested, "10:30", "resume").session)).toBe(true);
  });

  it("stays open when restoreBreaks starts an interval", () => {
    const { session } = sendCommand(requested, "10:11", "pauseBreaks");

    expect(sendCommand(session, "10:12", "restoreBreaks").session.timeRequest?.status).toBe(
      "pending",
    );
  });
});

describe("the answer", () => {
  it.each([
    [true, "approved", "10:25"],
    [false, "declined", "10:20"],
  ])("%s marks the request %s with the break at %s", (isApproved, status, breakTime) => {
    expect(sendAnswer(requested, "10:11", isApproved).session).toMatchObject({
      timeRequest: { status },
      stateEndsAt: parseTime(breakTime),
    });
  });

  it("moves bedtime when that is the next stop", () => {
    const { session } = sendTimeRequest(
      startSession("18:30", { timeRequestsOn: true }),
      "18:55",
      "first",
    );

    expect(sendAnswer(session, "18:56", true).session.bedtimeAt).toBe(parseTime("19:05"));
  });

  it.each([
    ["a second answer", sendAnswer(sendAnswer(requested, "10:11", true).session, "10:12", true)],
    ["a late answer", sendAnswer(requested, "10:13", true)],
    ["an answer to another request", sendAnswer(requested, "10:11", true, "other")],
  ])("fails as %s", (_name, result) => {
    expect(result.failureReason).toBe("requestClosed");
  });

  it.each([
    ["after 3 minutes", "10:05", "10:08"],
    ["when the stop arrives", "10:18", "10:20"],
  ])("is recorded as unanswered %s", (_name, requestTime, closeTime) => {
    const { entries } = sendTick(sendTimeRequest(playing, requestTime, "first").session, "10:25");

    expect(entries.filter(({ kind }) => kind === "timeRequest")).toMatchObject([
      { at: parseTime(closeTime), details: { requestStatus: "unanswered" } },
    ]);
  });
});
