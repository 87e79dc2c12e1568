import { buildTimeline, type TimelineSource } from "../../../src/core/overview/timeline";
import { type ActivityEntry, createSession } from "../../../src/core/session";
import { buildChildSchedule, MINUTE_MS, parseTestTime } from "../../support/builders";

const DAY_START_MS = parseTestTime("00:00:00");
const DAY_END_MS = parseTestTime("24:00:00");

function buildEntry(
  wallTime: string,
  kind: ActivityEntry["kind"],
  state: ActivityEntry["state"],
  isScreenOn = true,
): ActivityEntry {
  return { at: parseTestTime(`${wallTime}:00`), kind, state, isScreenOn, details: {} };
}

function buildSource(entries: ActivityEntry[], wallTime: string): TimelineSource {
  const nowMs = parseTestTime(`${wallTime}:00`);
  return { entries, session: createSession(buildChildSchedule(), nowMs), nowMs };
}

it("totals play, breaks and sleep, and merges a warning into its play segment", () => {
  const entries = [
    buildEntry("15:00", "screenOn", "playing"),
    buildEntry("15:25", "warning", "headsUp"),
    buildEntry("15:30", "breakStart", "onBreak"),
    buildEntry("15:35", "breakEnd", "breakOver"),
    buildEntry("15:37", "screenOff", "breakOver", false),
  ];

  const timeline = buildTimeline(buildSource(entries, "16:00"), DAY_START_MS, DAY_END_MS);

  expect(timeline.segments.map(({ kind }) => kind)).toEqual(["play", "break", "asleep"]);
  expect(timeline.breakCount).toBe(1);
  expect(timeline.durationsMs).toEqual({
    play: 30 * MINUTE_MS,
    break: 7 * MINUTE_MS,
    asleep: 23 * MINUTE_MS,
    bedtime: 0,
  });
});

it("clips segments to the range, and counts only the stops inside it", () => {
  const entries = [
    buildEntry("15:30", "breakStart", "onBreak"),
    buildEntry("15:40", "resume", "playing"),
    buildEntry("16:00", "bedtime", "bedtime"),
  ];
  const fromMs = parseTestTime("15:35:00");
  const toMs = parseTestTime("15:50:00");

  expect(buildTimeline(buildSource(entries, "17:00"), fromMs, toMs)).toMatchObject({
    durationsMs: { break: 5 * MINUTE_MS, play: 10 * MINUTE_MS, bedtime: 0 },
    breakCount: 0,
    bedtimesMs: [],
  });
});

it("ends the play of a silent tablet where its own timers would", () => {
  const source = {
    ...buildSource([buildEntry("15:00", "screenOn", "playing")], "15:00"),
    nowMs: parseTestTime("22:00:00"),
  };

  expect(buildTimeline(source, DAY_START_MS, DAY_END_MS)).toMatchObject({
    durationsMs: { play: 30 * MINUTE_MS },
    breakCount: 1,
    bedtimesMs: [parseTestTime("20:00:00")],
  });
});

it("counts nothing after the last entry of a removed tablet", () => {
  const source = buildSource([buildEntry("15:00", "screenOn", "playing")], "22:00");

  expect(buildTimeline({ ...source, session: null }, DAY_START_MS, DAY_END_MS).segments).toEqual(
    [],
  );
});

it("does not count the time until a replacement tablet starts", () => {
  const entries = [
    buildEntry("09:00", "resume", "playing"),
    buildEntry("15:00", "screenOn", "playing"),
  ];

  const timeline = buildTimeline(buildSource(entries, "15:10"), DAY_START_MS, DAY_END_MS);

  expect(timeline.durationsMs.play).toBe(10 * MINUTE_MS);
});
