import type { ApiSchemas } from "../../../src/core/api/types";
import { createSession } from "../../../src/core/session";
import { getWeekRange, MAX_WEEKS_AGO } from "../../../src/features/week/logic/weekRange";
import { buildWeekSummary } from "../../../src/features/week/logic/weekSummary";
import { buildChildSchedule, HOUR_MS, MINUTE_MS } from "../../support/builders";
import { buildActivity, buildEntry, buildLearningEvent, parseLocalTime } from "./activityBuilders";

const TIME_ZONE = "Europe/Berlin";
const NOW_MS = parseLocalTime("03-01T16:00");

function summariseActivity(activity: Partial<ApiSchemas["Activity"]>, fetchedAtMs = NOW_MS) {
  return buildWeekSummary(
    getWeekRange(NOW_MS, TIME_ZONE, 0),
    { ...buildActivity(activity), fetchedAtMs },
    createSession(buildChildSchedule(), NOW_MS),
  );
}

describe("getWeekRange", () => {
  it("covers seven days and tonight", () => {
    expect(getWeekRange(NOW_MS, TIME_ZONE, 0)).toMatchObject({
      fromMs: parseLocalTime("02-23T00:00"),
      toMs: parseLocalTime("03-02T06:00"),
    });
  });

  it("gives a daylight-saving day its 23 hours", () => {
    const { days } = getWeekRange(Date.parse("2027-03-28T12:00:00Z"), TIME_ZONE, 0);

    expect(days.map(({ fromMs, toMs }) => (toMs - fromMs) / HOUR_MS)).toEqual([
      24, 24, 24, 24, 24, 24, 23,
    ]);
  });

  it("starts the oldest week on the earliest complete day that is kept", () => {
    expect(getWeekRange(NOW_MS, TIME_ZONE, MAX_WEEKS_AGO).fromMs).toBe(
      parseLocalTime("03-01T00:00") - 89 * 24 * HOUR_MS,
    );
  });
});

describe("buildWeekSummary", () => {
  it("divides play at local midnight", () => {
    const { days } = summariseActivity({
      entries: [buildEntry("screenOn", "02-23T23:50"), buildEntry("screenOff", "02-24T00:15")],
    });

    expect(days.map(({ playMs }) => playMs / MINUTE_MS)).toEqual([10, 15, 0, 0, 0, 0, 0]);
  });

  it("gives a bedtime after midnight to the evening before", () => {
    const { days } = summariseActivity({ entries: [buildEntry("bedtime", "02-24T00:30")] });

    expect(days.slice(0, 2).map(({ bedtimeAtMs }) => bedtimeAtMs)).toEqual([
      parseLocalTime("02-24T00:30"),
      null,
    ]);
  });

  it("counts no play after the history was fetched", () => {
    const entries = [buildEntry("screenOn", "03-01T09:00")];

    expect(summariseActivity({ entries }, parseLocalTime("03-01T09:20")).playMs).toBe(
      20 * MINUTE_MS,
    );
  });

  it("lists a topic that was repeated on another day once", () => {
    const learningEvents = [
      buildLearningEvent("stars", "02-23T10:00"),
      buildLearningEvent("stars", "02-25T10:00"),
    ];

    expect(summariseActivity({ learningEvents }).topics).toHaveLength(1);
  });
});
