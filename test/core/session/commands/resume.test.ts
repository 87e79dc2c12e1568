import { parseTime, sendCommand, sendTick, startSession } from "../support/builders";

describe("resume", () => {
  it.each([
    ["10:22", "10:42"],
    ["11:00", "11:20"],
    ["19:30", "19:50"],
  ])("at %s starts a full interval", (time, breakTime) => {
    const { session } = sendCommand(startSession("10:00"), time, "resume");

    expect(session).toMatchObject({ state: "playing", stateEndsAt: parseTime(breakTime) });
  });

  it("fails if created before the break", () => {
    const result = sendCommand(startSession("10:00"), "10:21", "resume", {}, "10:19:59");

    expect(result).toMatchObject({
      failureReason: "createdBeforeLock",
      session: { state: "onBreak" },
    });
  });

  it("treats onBreak and breakOver as one lock", () => {
    expect(sendCommand(startSession("10:00"), "10:35", "resume", {}, "10:20").session.state).toBe(
      "playing",
    );
  });

  it("treats bedtime as a new lock", () => {
    const result = sendCommand(startSession("18:10"), "19:01", "resume", {}, "18:58");

    expect(result.failureReason).toBe("createdBeforeLock");
  });

  it("unlocks after the clock has gone back to before the lock", () => {
    const { session } = sendTick(startSession("10:00"), "10:22");

    expect(sendCommand(session, "09:00", "resume").session.stateEndsAt).toBe(parseTime("10:42"));
  });

  it("postpones a bedtime that is less than a minute away", () => {
    const { session } = sendCommand(startSession("18:10"), "18:59:40", "resume");

    expect(session).toMatchObject({ state: "bedtimeWarning", stateEndsAt: parseTime("19:00:40") });
  });

  it("plans the next scheduled bedtime when it ends bedtime", () => {
    const { session } = sendCommand(startSession("18:30"), "19:10", "resume");

    expect(session.bedtimeAt).toBe(parseTime("19:00", 1));
  });
});
