import { type CommandPayload, type CommandType } from "../../../src/core/session";
import {
  buildBedtimes,
  parseTime,
  sendCommand,
  sendSchedule,
  sendScreenOff,
  sendTick,
  startSession,
} from "./support/builders";

describe("scheduled banner", () => {
  it("is shown up to 5 seconds late", () => {
    expect(sendTick(startSession("10:00"), "10:16:05").warning).toMatchObject({
      at: parseTime("10:16"),
      countdownTarget: "break",
      remainingMinutes: 4,
    });
  });

  it("is not replayed later", () => {
    expect(sendTick(startSession("10:00"), "10:16:06").warning).toBeUndefined();
  });

  it("is shown once", () => {
    const { session } = sendTick(startSession("10:00"), "10:16");

    expect(sendTick(session, "10:16:01").warning).toBeUndefined();
  });

  it("is not lost when a ping is the event that reaches it", () => {
    expect(sendCommand(startSession("10:00"), "10:19:01", "ping").warning?.remainingMinutes).toBe(
      1,
    );
  });

  it("is dropped when the same event turns the screen off", () => {
    expect(sendScreenOff(startSession("10:00"), "10:16:01").warning).toBeUndefined();
  });

  it("is dropped when the same event cancels the break", () => {
    const session = startSession("10:00", { bedtimes: buildBedtimes(null) });

    expect(sendCommand(session, "10:16:01", "pauseBreaks").warning).toBeUndefined();
  });
});

describe("banner for a change", () => {
  it.each<[string, CommandType, CommandPayload, string, number]>([
    ["10:02:30", "addTime", { target: "play" }, "break", 23],
    ["10:16:01", "addTime", { target: "play" }, "break", 9],
    ["10:05", "startBreak", {}, "break", 1],
    ["10:22", "removeTime", { target: "break" }, "breakEnd", 3],
    ["10:40", "resume", {}, "break", 20],
    ["10:29:30", "setBedtime", { bedtimeAt: null }, "bedtime", 1],
    ["10:40", "setBedtime", { bedtimeAt: null }, "bedtime", 1],
  ])(
    "at %s gives the new time after %s",
    (time, type, payload, countdownTarget, remainingMinutes) => {
      const { warning } = sendCommand(startSession("10:00"), time, type, payload);

      expect(warning).toMatchObject({ at: parseTime(time), countdownTarget, remainingMinutes });
    },
  );

  it.each([
    ["10:05", true],
    ["10:12", false],
  ])("after removeTime at %s is before the warning period: %s", (time, expected) => {
    const { warning } = sendCommand(startSession("10:00"), time, "removeTime", { target: "play" });

    expect(warning?.isBeforeWarningPeriod).toBe(expected);
  });

  it("is absent when a new bedtime does not change the countdown", () => {
    const result = sendSchedule(startSession("10:00"), "10:05", {
      bedtimes: buildBedtimes("20:00"),
    });

    expect(result.warning).toBeUndefined();
  });

  it("is absent with the screen off", () => {
    const { session } = sendScreenOff(startSession("10:00"), "10:01");

    expect(sendCommand(session, "10:05", "startBreak").warning).toBeUndefined();
  });
});
