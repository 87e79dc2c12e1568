import { createSession, doesBedtimeChangeStartTomorrow } from "../../../src/core/session";
import {
  buildBedtimes,
  buildSchedule,
  listEntryTimes,
  parseTime,
  sendCommand,
  sendSchedule,
  sendTick,
  startSession,
} from "./support/builders";

describe("new lengths", () => {
  const changes = { playMinutes: 40, headsUpMinutes: 12, breakMinutes: 3 };
  const { session: changed } = sendSchedule(startSession("10:00"), "10:05", changes);

  it("do not change the current interval", () => {
    expect(listEntryTimes(sendTick(changed, "10:20"))).toEqual([
      ["warning", parseTime("10:16")],
      ["warning", parseTime("10:19")],
      ["breakStart", parseTime("10:20")],
    ]);
  });

  it("apply to the next break", () => {
    expect(sendTick(changed, "10:20").session.stateEndsAt).toBe(parseTime("10:23"));
  });

  it("apply to the next interval", () => {
    const { session } = sendCommand(changed, "11:00", "resume");

    expect(sendTick(session, "11:28").session).toMatchObject({
      state: "headsUp",
      stateEndsAt: parseTime("11:40"),
    });
  });

  it("do not change a running break", () => {
    expect(sendSchedule(startSession("10:00"), "10:21", changes).session.stateEndsAt).toBe(
      parseTime("10:30"),
    );
  });
});

describe("a new bedtime", () => {
  const overridden = sendCommand(startSession("18:30"), "18:31", "setBedtime", {
    bedtimeAt: parseTime("21:00"),
  }).session;

  it.each([
    ["a later time", { bedtimes: buildBedtimes("19:30") }, parseTime("19:30")],
    ["a time seconds away", { bedtimes: buildBedtimes("18:41") }, parseTime("18:41:30")],
    [
      "no bedtime tonight",
      { bedtimes: buildBedtimes("19:00", { wednesday: null }) },
      parseTime("19:00", 1),
    ],
    ["no bedtimes", { bedtimes: buildBedtimes(null) }, null],
    ["another time zone", { timeZone: "America/Chicago" }, parseTime("20:00")],
  ])("replaces the pending one with %s", (_name, changes, expectedAt) => {
    expect(sendSchedule(overridden, "18:40:30", changes).session.bedtimeAt).toBe(expectedAt);
  });

  it.each([
    ["another field changes", { breakMinutes: 5 }],
    ["another weekday changes", { bedtimes: buildBedtimes("19:00", { friday: "22:00" }) }],
    ["the new time has passed", { bedtimes: buildBedtimes("18:00") }],
    [
      "a new zone gives the same instant",
      { bedtimes: buildBedtimes("18:00"), timeZone: "America/Chicago" },
    ],
  ])("keeps the pending one when %s", (_name, changes) => {
    expect(sendSchedule(overridden, "18:40", changes).session.bedtimeAt).toBe(parseTime("21:00"));
  });

  it("applies to tomorrow once tonight's has passed", () => {
    const { session } = sendSchedule(startSession("20:00"), "20:05", {
      bedtimes: buildBedtimes("19:45"),
    });

    expect(session.bedtimeAt).toBe(parseTime("19:45", 1));
  });

  it("restores a skipped break with a full heads-up", () => {
    const result = sendSchedule(startSession("18:30"), "18:55", {
      bedtimes: buildBedtimes("21:00"),
    });

    expect(result.session).toMatchObject({ state: "headsUp", stateEndsAt: parseTime("18:59") });
    expect(result.warning).toMatchObject({ countdownTarget: "break", remainingMinutes: 4 });
  });

  it("does not end a bedtime that has started", () => {
    const { session } = sendSchedule(startSession("18:30"), "19:05", {
      bedtimes: buildBedtimes("21:00"),
    });

    expect(session).toMatchObject({ state: "bedtime", bedtimeAt: null });
  });

  it.each([
    ["18:00", true],
    ["19:00", false],
    ["22:00", false],
    [null, false],
  ])("of %s starts tomorrow: %s", (time, expected) => {
    const schedule = buildSchedule({ bedtimes: buildBedtimes(time) });

    expect(doesBedtimeChangeStartTomorrow(overridden, schedule, parseTime("19:30"))).toBe(expected);
  });
});

it("keeps fields that do not affect timing out of the session", () => {
  const schedule = { ...buildSchedule(), pinHash: "0a1b" };

  expect(createSession(schedule, parseTime("10:00")).schedule).not.toHaveProperty("pinHash");
});
