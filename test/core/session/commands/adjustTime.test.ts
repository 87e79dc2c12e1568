import { type CommandType } from "../../../../src/core/session";
import {
  listEntryTimes,
  parseTime,
  sendCommand,
  sendTick,
  startSession,
} from "../support/builders";

const PLAY = { target: "play" } as const;

describe("adding and removing time", () => {
  it.each<[CommandType, "play" | "break", string, string, string]>([
    ["addTime", "play", "10:19:30", "playing", "10:25"],
    ["removeTime", "play", "10:05", "playing", "10:15"],
    ["removeTime", "play", "10:17", "finalWarning", "10:18"],
    ["removeTime", "play", "10:19:15", "finalWarning", "10:20"],
    ["addTime", "break", "10:22", "onBreak", "10:35"],
    ["removeTime", "break", "10:22", "onBreak", "10:25"],
    ["removeTime", "break", "10:27", "onBreak", "10:28"],
    ["removeTime", "break", "10:29:15", "onBreak", "10:30"],
  ])("%s on %s at %s gives %s until %s", (type, target, time, state, endTime) => {
    const { session } = sendCommand(startSession("10:00"), time, type, { target });

    expect(session).toMatchObject({ state, stateEndsAt: parseTime(endTime) });
  });

  it("logs the time that was actually removed", () => {
    const { entries } = sendCommand(startSession("10:00"), "10:15", "removeTime", PLAY);

    expect(entries[0]).toMatchObject({
      kind: "timeChange",
      details: { target: "play", minutes: -4 },
    });
  });

  it("repeats the warnings before the new stop", () => {
    const { session } = sendCommand(startSession("10:00"), "10:19:30", "addTime", PLAY);

    expect(listEntryTimes(sendTick(session, "10:24"))).toEqual([
      ["warning", parseTime("10:21")],
      ["warning", parseTime("10:24")],
    ]);
  });

  it("skips a break that added time moves close to bedtime", () => {
    expect(sendCommand(startSession("18:22"), "18:30", "addTime", PLAY).session.stateEndsAt).toBe(
      parseTime("19:00"),
    );
  });

  it.each<[CommandType, string]>([
    ["addTime", "19:05"],
    ["removeTime", "18:55"],
  ])("%s moves bedtime and leaves a skipped break skipped", (type, bedtime) => {
    expect(sendCommand(startSession("18:26"), "18:30", type, PLAY).session.stateEndsAt).toBe(
      parseTime(bedtime),
    );
  });

  it("credits play time added in a break to the next interval", () => {
    const first = sendCommand(startSession("10:00"), "10:22", "addTime", PLAY);
    const second = sendCommand(first.session, "10:35", "addTime", PLAY);

    const { session } = sendCommand(second.session, "11:00", "resume");

    expect(session).toMatchObject({ stateEndsAt: parseTime("11:30"), adjustMinutes: 0 });
  });

  it("discards credited time at bedtime", () => {
    const { session } = sendCommand(startSession("18:00"), "18:22", "addTime", PLAY);

    expect(sendCommand(session, "19:10", "resume").session.stateEndsAt).toBe(parseTime("19:30"));
  });
});
