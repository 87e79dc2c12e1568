import {
  listEntryTimes,
  parseTime,
  sendCommand,
  sendScreenOff,
  sendScreenOn,
  sendTick,
  startSession,
} from "./support/builders";

describe("screen off", () => {
  const screenOffSession = sendScreenOff(startSession("13:00"), "13:05").session;

  it("does not count as play time", () => {
    expect(sendScreenOn(screenOffSession, "14:04:59").session.stateEndsAt).toBe(
      parseTime("14:19:59"),
    );
  });

  it.each([
    ["14:05", "14:25"],
    ["17:30", "17:50"],
  ])("ends in a full interval at %s, after an hour or more", (time, breakTime) => {
    const { session } = sendScreenOn(screenOffSession, time);

    expect(session).toMatchObject({ state: "playing", stateEndsAt: parseTime(breakTime) });
  });

  it("restarts the hour on an applied command", () => {
    const { session } = sendCommand(screenOffSession, "14:00", "removeTime", { target: "play" });

    expect(sendScreenOn(session, "14:30").session.stateEndsAt).toBe(parseTime("14:40"));
  });

  it.each([
    ["a ping", sendCommand(screenOffSession, "14:00", "ping")],
    ["a failed command", sendCommand(screenOffSession, "14:00", "addTime", { target: "break" })],
    ["a repeated screenOff", sendScreenOff(screenOffSession, "14:00")],
  ])("does not restart the hour on %s", (_name, { session }) => {
    expect(sendScreenOn(session, "14:30").session.stateEndsAt).toBe(parseTime("14:50"));
  });

  it.each([
    ["13:25", "onBreak", parseTime("13:30")],
    ["16:00", "breakOver", null],
  ])("lets a break keep counting until %s", (time, state, stateEndsAt) => {
    const { session } = sendScreenOff(startSession("13:00"), "13:21");

    expect(sendScreenOn(session, time).session).toMatchObject({ state, stateEndsAt });
  });

  it("starts bedtime on time and logs no unseen warning", () => {
    expect(listEntryTimes(sendTick(screenOffSession, "21:00"))).toEqual([
      ["bedtime", parseTime("19:00")],
    ]);
  });

  it("skips a break that is postponed to within 15 minutes of bedtime", () => {
    const { session } = sendScreenOff(startSession("18:10"), "18:27");

    expect(sendScreenOn(session, "18:42").session).toMatchObject({
      state: "playing",
      stateEndsAt: parseTime("19:00"),
    });
  });
});

describe("screen on", () => {
  it("gives one banner with the true time in a warning state", () => {
    const { session } = sendScreenOff(startSession("18:30"), "18:35");

    const result = sendScreenOn(session, "18:52:30");

    expect(result.warning).toMatchObject({ countdownTarget: "bedtime", remainingMinutes: 8 });
    expect(result.entries.map(({ kind }) => kind)).toEqual(["screenOn", "warning"]);
  });

  it("gives no banner while playing", () => {
    const { session } = sendScreenOff(startSession("13:00"), "13:05");

    expect(sendScreenOn(session, "13:30").warning).toBeUndefined();
  });

  it("does nothing if the screen is already on", () => {
    const { session } = sendTick(startSession("13:00"), "13:17");

    expect(sendScreenOn(session, "13:17")).toEqual({ session, entries: [] });
  });
});
