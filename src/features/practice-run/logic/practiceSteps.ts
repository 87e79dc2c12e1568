import { millisecondsInMinute } from "date-fns/constants";

import type { Countdown, Schedule } from "../../../core/session";

type PracticeSchedule = Pick<Schedule, "playMinutes" | "headsUpMinutes" | "breakMinutes">;

/** A part of a real countdown, played back in `durationMs`. */
export type PracticeSegment = {
  target: Countdown["target"];
  durationMs: number;
  totalMinutes: number;
  startMinutes: number;
  endMinutes: number;
};

export type PracticeStep = {
  name: "play" | "headsUp" | "finalWarning" | "onBreak" | "breakOver" | "resumed";
  /** Absent from the steps that wait for a tap. */
  segment?: PracticeSegment;
};

/** The child's own schedule in 80 seconds, followed by the two steps that wait for a tap. */
export function createPracticeSteps(schedule: PracticeSchedule): PracticeStep[] {
  const { playMinutes, headsUpMinutes, breakMinutes } = schedule;
  const createPlaySegment = (durationMs: number, startMinutes: number, endMinutes: number) =>
    ({ target: "break", totalMinutes: playMinutes, durationMs, startMinutes, endMinutes }) as const;

  return [
    { name: "play", segment: createPlaySegment(15_000, playMinutes, headsUpMinutes) },
    { name: "headsUp", segment: createPlaySegment(20_000, headsUpMinutes, 1) },
    { name: "finalWarning", segment: createPlaySegment(20_000, 1, 0) },
    {
      name: "onBreak",
      segment: {
        target: "breakEnd",
        durationMs: 25_000,
        totalMinutes: breakMinutes,
        startMinutes: breakMinutes,
        endMinutes: 0,
      },
    },
    { name: "breakOver" },
    { name: "resumed" },
  ];
}

export function getSegmentTimeScale({ startMinutes, endMinutes, durationMs }: PracticeSegment) {
  return ((startMinutes - endMinutes) * millisecondsInMinute) / durationMs;
}

export function getSegmentCountdown(segment: PracticeSegment, elapsedMs: number): Countdown {
  const scaledElapsedMs = Math.min(elapsedMs, segment.durationMs) * getSegmentTimeScale(segment);
  return {
    target: segment.target,
    remainingMs: segment.startMinutes * millisecondsInMinute - scaledElapsedMs,
    totalMs: segment.totalMinutes * millisecondsInMinute,
    isRunning: true,
  };
}
