import { joinTimeParts, splitWallTime, stepWallTime } from "../../../src/core/time/wallTime";

describe("splitWallTime", () => {
  it.each([
    ["20:05", true, { hour: "20", minute: "05", period: null }],
    ["20:05", false, { hour: "8", minute: "05", period: "pm" }],
    ["00:30", false, { hour: "12", minute: "30", period: "am" }],
    ["12:00", false, { hour: "12", minute: "00", period: "pm" }],
  ])("splits %s with uses24HourClock %s", (wallTime, uses24HourClock, expected) => {
    expect(splitWallTime(wallTime, uses24HourClock)).toEqual(expected);
  });
});

describe("joinTimeParts", () => {
  it.each([
    ["7", "30", "pm", "19:30"],
    ["12", "0", "am", "00:00"],
    ["12", "15", "pm", "12:15"],
    ["20", "00", "am", "20:00"],
    ["0", "30", "pm", "00:30"],
    ["7", "5", null, "07:05"],
    [" ٨ ", "３０", "pm", "20:30"],
  ] as const)("joins %j, %j and %s as %s", (hour, minute, period, expected) => {
    expect(joinTimeParts({ hour, minute, period })).toBe(expected);
  });

  it.each([
    ["24", "00"],
    ["8", "60"],
    ["", "00"],
    ["8", "3o"],
    ["-1", "00"],
  ])("rejects hour %j with minute %j", (hour, minute) => {
    expect(joinTimeParts({ hour, minute, period: "pm" })).toBeNull();
  });
});

describe("stepWallTime", () => {
  it.each([
    ["20:00", 1, "20:15"],
    ["20:05", -1, "20:00"],
    ["23:50", 1, "00:00"],
    ["00:00", -1, "23:45"],
  ] as const)("moves %s in direction %i to %s", (wallTime, direction, expected) => {
    expect(stepWallTime(wallTime, 15, direction)).toBe(expected);
  });
});
