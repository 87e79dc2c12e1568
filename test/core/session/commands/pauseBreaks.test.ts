import { getCountdown, getNextChangeAt } from "../../../../src/core/session";
import {
  buildBedtimes,
  listEntryTimes,
  parseTime,
  sendCommand,
  sendSchedule,
  sendScreenOff,
  sendScreenOn,
  sendTick,
  startSession,
} from "../support/builders";

describe("a day without breaks", () => {
  const paused = sendCommand(startSession("10:00"), "10:19:30", "pauseBreaks").session;
  const pausedWithoutBedtime = sendCommand(
    startSession("10:00", { bedtimes: buildBedtimes("19:00", { wednesday: null }) }),
    "10:05",
    "pauseBreaks",
  ).session;

  it("has only bedtime and its warnings", () => {
    expect(listEntryTimes(sendTick(paused, "12:00", 1))).toEqual([
      ["warning", parseTime("18:45")],
      ["warning", parseTime("18:50")],
      ["warning", parseTime("18:55")],
      ["bedtime", parseTime("19:00")],
    ]);
  });

  it("ends at bedtime", () => {
    const { session } = sendCommand(paused, "19:10", "resume");

    expect(session).toMatchObject({ areBreaksPaused: false, stateEndsAt: parseTime("19:30") });
  });

  it("ends at 06:00 in a full interval when the night has no bedtime", () => {
    const result = sendTick(pausedWithoutBedtime, "06:10", 1);

    expect(listEntryTimes(result)).toEqual([["breaksRestored", parseTime("06:00", 1)]]);
    expect(result.session).toMatchObject({
      areBreaksPaused: false,
      stateEndsAt: parseTime("06:20", 1),
    });
  });

  it("ends at 06:00 in a new time zone", () => {
    const { session } = sendSchedule(pausedWithoutBedtime, "15:00", { timeZone: "America/Denver" });

    expect(getNextChangeAt(session)).toBe(parseTime("08:00", 1));
  });

  it("outlasts a long screen-off period", () => {
    const { session } = sendScreenOn(sendScreenOff(paused, "11:00").session, "14:00");

    expect(session).toMatchObject({ areBreaksPaused: true, stateEndsAt: parseTime("19:00") });
  });

  it("unlocks a break", () => {
    const { session } = sendCommand(startSession("10:00"), "10:22", "pauseBreaks");

    expect(session).toMatchObject({ state: "playing", areBreaksPaused: true });
  });

  it("logs a resume when it unlocks", () => {
    const { session } = sendTick(startSession("10:00"), "10:22");

    const { entries } = sendCommand(session, "10:22", "pauseBreaks");

    expect(entries.map(({ kind }) => kind)).toEqual(["resume", "breaksPaused"]);
  });

  it("does not unlock a break that began after the command was created", () => {
    const result = sendCommand(startSession("10:00"), "10:22", "pauseBreaks", {}, "10:18");

    expect(result.failureReason).toBe("createdBeforeLock");
  });

  it("is not started twice", () => {
    expect(sendCommand(paused, "11:00", "pauseBreaks")).toMatchObject({
      commandStatus: "applied",
      entries: [],
    });
  });

  it("fails startBreak", () => {
    expect(sendCommand(paused, "11:00", "startBreak").failureReason).toBe("breaksPaused");
  });

  it("moves bedtime when time is added", () => {
    const { session } = sendCommand(paused, "18:50", "addTime", { target: "play" });

    expect(session.stateEndsAt).toBe(parseTime("19:05"));
  });

  it("fails addTime when the night has no bedtime", () => {
    const result = sendCommand(pausedWithoutBedtime, "12:00", "addTime", { target: "play" });

    expect(result.failureReason).toBe("breaksPaused");
  });

  it("has no countdown when the night has no bedtime", () => {
    expect(getCountdown(pausedWithoutBedtime, parseTime("12:00"))).toBeNull();
  });

  it("restores no break when bedtime moves", () => {
    const { session } = sendCommand(paused, "18:50", "setBedtime", {
      bedtimeAt: parseTime("22:00"),
    });

    expect(session).toMatchObject({ state: "playing", stateEndsAt: parseTime("22:00") });
  });

  it("ends in a full interval on restoreBreaks", () => {
    const { session } = sendCommand(paused, "12:00", "restoreBreaks");

    expect(session).toMatchObject({ areBreaksPaused: false, stateEndsAt: parseTime("12:20") });
  });
});
