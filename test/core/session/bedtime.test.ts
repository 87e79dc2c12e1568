import { isBedtimeMorning } from "../../../src/core/session";
import { buildBedtimes, parseTime, sendTick, startSession } from "./support/builders";

describe("bedtime", () => {
  it("gives three warnings and none for a skipped break", () => {
    expect(sendTick(startSession("18:25"), "19:00").entries).toMatchObject([
      {
        kind: "warning",
        at: parseTime("18:45"),
        state: "bedtimeWarning",
        details: { minutes: 15 },
      },
      { kind: "warning", at: parseTime("18:50"), details: { minutes: 10 } },
      { kind: "warning", at: parseTime("18:55"), details: { minutes: 5 } },
      { kind: "bedtime", at: parseTime("19:00"), state: "bedtime" },
    ]);
  });

  it("keeps a break that starts just over 15 minutes before bedtime", () => {
    expect(startSession("18:24:59").stateEndsAt).toBe(parseTime("18:44:59"));
  });

  it("shows a warning over a break without unlocking", () => {
    const { session, warning } = sendTick(startSession("18:20"), "18:45");

    expect(session.state).toBe("onBreak");
    expect(warning).toMatchObject({ countdownTarget: "bedtime", remainingMinutes: 15 });
  });

  it("counts a break down to bedtime when that comes first", () => {
    const { session } = sendTick(startSession("18:20", { breakMinutes: 25 }), "18:41");

    expect(session).toMatchObject({ state: "onBreak", stateEndsAt: parseTime("19:00") });
  });

  it("stays locked for days without a resume", () => {
    expect(sendTick(startSession("18:30"), "12:00", 3).session.state).toBe("bedtime");
  });

  it("ignores a bedtime that passed before setup", () => {
    expect(startSession("19:00").bedtimeAt).toBe(parseTime("19:00", 1));
  });

  it("gives a full minute when setup is just before bedtime", () => {
    expect(startSession("18:59:45").stateEndsAt).toBe(parseTime("19:00:45"));
  });

  it("assigns a time before 06:00 to the previous weekday", () => {
    const session = startSession("12:00", {
      bedtimes: buildBedtimes(null, { wednesday: "01:15" }),
    });

    expect(session.bedtimeAt).toBe(parseTime("01:15", 1));
  });

  it("finds a bedtime that is a week away", () => {
    const session = startSession("20:00", {
      bedtimes: buildBedtimes(null, { wednesday: "19:00" }),
    });

    expect(session.bedtimeAt).toBe(parseTime("19:00", 7));
  });

  it.each([
    ["Asia/Kathmandu", "2027-06-09T13:15Z"],
    ["Europe/Lisbon", "2027-06-09T18:00Z"],
    ["America/St_Johns", "2027-06-09T21:30Z"],
  ])("follows the schedule's zone %s, whatever the device's zone", (timeZone, expectedInstant) => {
    expect(startSession("08:00", { timeZone }).bedtimeAt).toBe(Date.parse(expectedInstant));
  });
});

describe("isBedtimeMorning", () => {
  const { session } = sendTick(startSession("18:30"), "19:00");

  it.each([
    ["05:59:59", false],
    ["06:00", true],
    ["19:00", false],
  ])("at %s on the next day is %s", (time, expected) => {
    expect(isBedtimeMorning(session, parseTime(time, 1))).toBe(expected);
  });

  it("is false outside bedtime", () => {
    expect(isBedtimeMorning(startSession("07:00"), parseTime("07:00"))).toBe(false);
  });
});
