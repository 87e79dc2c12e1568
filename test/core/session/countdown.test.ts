import { millisecondsInMinute } from "date-fns/constants";

import { getCountdown } from "../../../src/core/session";
import { parseTime, sendScreenOff, startSession } from "./support/builders";

describe("getCountdown", () => {
  it.each([
    ["10:00", "10:05", "break", 15, 20],
    ["10:00", "10:24", "breakEnd", 6, 10],
    ["18:30", "18:50", "bedtime", 10, 30],
  ])("from %s at %s counts to %s", (startTime, time, target, remainingMinutes, totalMinutes) => {
    expect(getCountdown(startSession(startTime), parseTime(time))).toEqual({
      target,
      remainingMs: remainingMinutes * millisecondsInMinute,
      totalMs: totalMinutes * millisecondsInMinute,
      isRunning: true,
    });
  });

  it.each(["10:30", "19:00"])("is null at %s, when only a parent can continue", (time) => {
    expect(getCountdown(startSession("10:00"), parseTime(time))).toBeNull();
  });

  it("does not run with the screen off", () => {
    const { session } = sendScreenOff(startSession("10:00"), "10:05");

    expect(getCountdown(session, parseTime("10:45"))).toMatchObject({
      remainingMs: 15 * millisecondsInMinute,
      totalMs: 20 * millisecondsInMinute,
      isRunning: false,
    });
  });
});
