import { getLockKind, getNextChangeAt } from "../../../src/core/session";
import {
  buildBedtimes,
  parseTime,
  sendScreenOff,
  sendTick,
  startSession,
} from "./support/builders";

describe("break cycle", () => {
  it.each([
    ["10:15:59", "playing", parseTime("10:20")],
    ["10:16", "headsUp", parseTime("10:20")],
    ["10:18:59", "headsUp", parseTime("10:20")],
    ["10:19", "finalWarning", parseTime("10:20")],
    ["10:20", "onBreak", parseTime("10:30")],
    ["10:30", "breakOver", null],
    ["18:59", "breakOver", null],
  ])("at %s is in %s", (time, state, stateEndsAt) => {
    expect(sendTick(startSession("10:00"), time).session).toMatchObject({ state, stateEndsAt });
  });

  it("logs each step at its own instant after one late tick", () => {
    expect(sendTick(startSession("10:00"), "11:00").entries).toMatchObject([
      { kind: "warning", at: parseTime("10:16"), details: { warningKind: "headsUp", minutes: 4 } },
      {
        kind: "warning",
        at: parseTime("10:19"),
        details: { warningKind: "finalWarning", minutes: 1 },
      },
      { kind: "breakStart", at: parseTime("10:20"), state: "onBreak" },
      { kind: "breakEnd", at: parseTime("10:30"), state: "breakOver" },
    ]);
  });

  it.each([
    ["10:05", "10:17", "headsUp", null],
    ["10:17", "10:25", "onBreak", "break"],
    ["10:25", "12:00", "breakOver", "break"],
    ["19:05", "23:00", "bedtime", "bedtime"],
  ])("stored at %s and restored at %s is in %s", (storedTime, restoredTime, state, lockKind) => {
    const stored = JSON.stringify(sendTick(startSession("10:00"), storedTime).session);

    const { session } = sendTick(JSON.parse(stored), restoredTime);

    expect([session.state, getLockKind(session)]).toEqual([state, lockKind]);
  });

  it("does not go back when the clock does", () => {
    const { session } = sendTick(startSession("10:00"), "10:22");

    expect(sendTick(session, "09:00")).toEqual({ session, entries: [] });
  });

  it("changes only updatedAt on a tick between changes", () => {
    const session = startSession("10:00");

    expect(sendTick(session, "10:01").session).toEqual({
      ...session,
      updatedAt: parseTime("10:01"),
    });
  });

  it("does not consult the time zone on a tick", () => {
    const session = startSession("10:00");
    const readTimeZone = jest.fn();
    Object.defineProperty(session.schedule, "timeZone", { get: readTimeZone });

    sendTick(session, "10:00", 7);

    expect(readTimeZone).not.toHaveBeenCalled();
  });
});

describe("getNextChangeAt", () => {
  it.each([
    ["10:00", parseTime("10:16")],
    ["10:16", parseTime("10:19")],
    ["10:19", parseTime("10:20")],
    ["10:20", parseTime("10:30")],
    ["10:30", parseTime("18:45")],
    ["19:00", null],
  ])("gives the first change after %s", (time, expectedAt) => {
    expect(getNextChangeAt(sendTick(startSession("10:00"), time).session)).toBe(expectedAt);
  });

  it("is null with the screen off and no bedtime", () => {
    const session = startSession("10:00", { bedtimes: buildBedtimes(null) });

    expect(getNextChangeAt(sendScreenOff(session, "10:05").session)).toBeNull();
  });
});
