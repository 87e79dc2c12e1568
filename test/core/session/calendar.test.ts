import { getLocalDayStart, getNightEnd, resolveTonightTime } from "../../../src/core/session";
import { parseTime } from "./support/builders";

describe("resolveTonightTime", () => {
  it.each([
    [
      "an evening time",
      "21:30",
      "2027-06-09T12:00-04:00",
      "America/New_York",
      "2027-06-09T21:30-04:00",
    ],
    [
      "a time after midnight",
      "00:10",
      "2027-06-09T12:00-04:00",
      "America/New_York",
      "2027-06-10T00:10-04:00",
    ],
    [
      "a time that has passed",
      "23:00",
      "2027-06-10T01:00-04:00",
      "America/New_York",
      "2027-06-09T23:00-04:00",
    ],
    [
      "a skipped time",
      "02:15",
      "2027-03-13T20:00-05:00",
      "America/New_York",
      "2027-03-14T03:15-04:00",
    ],
    [
      "a time after the gap",
      "04:00",
      "2027-03-13T20:00-05:00",
      "America/New_York",
      "2027-03-14T04:00-04:00",
    ],
    [
      "a repeated time",
      "01:15",
      "2027-11-06T20:00-04:00",
      "America/New_York",
      "2027-11-07T01:15-04:00",
    ],
    [
      "a time in a half-hour gap",
      "02:10",
      "2027-10-02T20:00+10:30",
      "Australia/Lord_Howe",
      "2027-10-03T02:40+11:00",
    ],
    [
      "a time at UTC+14",
      "20:00",
      "2027-06-09T07:00+14:00",
      "Pacific/Kiritimati",
      "2027-06-09T20:00+14:00",
    ],
    ["a time at UTC", "20:00", "2027-01-09T07:00Z", "UTC", "2027-01-09T20:00Z"],
  ])("resolves %s", (_name, time, now, timeZone, expected) => {
    expect(resolveTonightTime(time, Date.parse(now), timeZone)).toBe(Date.parse(expected));
  });
});

describe("getNightEnd", () => {
  it.each([
    ["05:59:59", 0],
    ["06:00", 1],
  ])("from %s is 06:00 at day offset %i", (time, dayOffset) => {
    expect(getNightEnd(parseTime(time), "America/New_York")).toBe(parseTime("06:00", dayOffset));
  });
});

describe("getLocalDayStart", () => {
  it("gives local midnight", () => {
    expect(getLocalDayStart(parseTime("23:59"), "America/New_York")).toBe(parseTime("00:00"));
  });

  it("counts calendar days across a clock change", () => {
    const dayStart = getLocalDayStart(Date.parse("2027-03-15T00:30-04:00"), "America/New_York", -2);

    expect(dayStart).toBe(Date.parse("2027-03-13T00:00-05:00"));
  });

  it("gives 01:00 where daylight saving skips midnight", () => {
    const dayStart = getLocalDayStart(Date.parse("2027-03-28T12:00Z"), "Atlantic/Azores");

    expect(dayStart).toBe(Date.parse("2027-03-28T01:00Z"));
  });
});
