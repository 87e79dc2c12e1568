import { reduceSession, type Session } from "../../../src/core/session";
import { parseTime, sendCommand, sendTick, startSession } from "./support/builders";

function correctClock(session: Session, fromMs: number, toMs: number) {
  return reduceSession(session, { type: "clockCorrected", offsetMs: toMs - fromMs }, toMs);
}

describe("a clock correction", () => {
  it("keeps the remaining play time", () => {
    const { session } = correctClock(startSession("15:00"), parseTime("15:05"), parseTime("16:05"));

    expect(session.stateEndsAt).toBe(parseTime("16:20"));
  });

  it("keeps the remaining time of a break", () => {
    const { session } = correctClock(startSession("15:00"), parseTime("15:22"), parseTime("11:00"));

    expect(session).toMatchObject({ state: "onBreak", stateEndsAt: parseTime("11:08") });
  });

  it("keeps bedtime at its wall time", () => {
    const { session } = correctClock(startSession("15:00"), parseTime("15:05"), parseTime("16:05"));

    expect(session.bedtimeAt).toBe(parseTime("19:00"));
  });

  it("keeps a bedtime that a parent set", () => {
    const bedtimeAt = parseTime("21:00");
    const moved = sendCommand(startSession("15:00"), "15:01", "setBedtime", { bedtimeAt }).session;

    const { session } = correctClock(moved, parseTime("15:05"), parseTime("15:04"));

    expect(session.bedtimeAt).toBe(bedtimeAt);
  });

  it("keeps a bedtime that a parent set when it goes back past the scheduled one", () => {
    const bedtimeAt = parseTime("21:00");
    const moved = sendCommand(startSession("18:50"), "18:51", "setBedtime", { bedtimeAt }).session;

    const { session } = correctClock(moved, parseTime("19:05"), parseTime("18:55"));

    expect(session.bedtimeAt).toBe(bedtimeAt);
  });

  it.each([
    ["keeps a break skipped when it is under a minute", "18:34:57", "19:05"],
    ["restores a skipped break when it goes back further", "15:35", "15:46"],
  ])("%s", (_name, correctedTime, expectedStopTime) => {
    const extended = sendCommand(startSession("18:26"), "18:30", "addTime", { target: "play" });

    const { session } = correctClock(
      extended.session,
      parseTime("18:35"),
      parseTime(correctedTime),
    );

    expect(session.stateEndsAt).toBe(parseTime(expectedStopTime));
  });

  it("gives a minute's notice when it jumps past tonight's bedtime", () => {
    const result = correctClock(startSession("15:00"), parseTime("15:05"), parseTime("19:30"));

    expect(result.session.stateEndsAt).toBe(parseTime("19:31"));
    expect(result.warning).toMatchObject({ countdownTarget: "bedtime", remainingMinutes: 1 });
  });

  it("does not lock for the bedtime of a night that it skips", () => {
    const toMs = parseTime("10:00", 2);

    const { session } = correctClock(startSession("15:00"), parseTime("15:05"), toMs);

    expect(session.bedtimeAt).toBe(parseTime("19:00", 2));
  });

  it("gives a minute's notice when it jumps past the bedtime of a later night", () => {
    const toMs = parseTime("19:30", 2);

    const { session } = correctClock(startSession("15:00"), parseTime("15:05"), toMs);

    expect(session.bedtimeAt).toBe(parseTime("19:31", 2));
  });

  it("brings back a bedtime that is ahead again", () => {
    const { session } = correctClock(startSession("20:00"), parseTime("20:05"), parseTime("15:00"));

    expect(session.bedtimeAt).toBe(parseTime("19:00"));
  });

  it("does not end bedtime", () => {
    const locked = sendTick(startSession("18:50"), "19:05").session;

    const { session } = correctClock(locked, parseTime("19:05"), parseTime("15:00"));

    expect(session.state).toBe("bedtime");
  });
});
