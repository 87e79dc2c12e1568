import type { FetchedActivity } from "../../../atoms/queries/activity";
import type { LearningEvent } from "../../../core/api/types";
import { listTopics } from "../../../core/lessons";
import { buildTimeline, parseEntries } from "../../../core/overview/timeline";
import type { Session } from "../../../core/session";
import type { WeekRange } from "./weekRange";

export type DaySummary = {
  startMs: number;
  playMs: number;
  breakCount: number;
  /** When the night's last bedtime began. */
  bedtimeAtMs: number | null;
  isNightOver: boolean;
  learningEvents: LearningEvent[];
  topicCount: number;
};

export type WeekSummary = {
  days: DaySummary[];
  playMs: number;
  /** The number of days on which `playMs` is above 0. */
  playDayCount: number;
  breakCount: number;
  /** Each topic once. */
  topics: string[];
};

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function isDayEmpty(day: DaySummary): boolean {
  return day.playMs + day.breakCount + day.topicCount === 0 && day.bedtimeAtMs === null;
}

export function buildWeekSummary(
  range: WeekRange,
  activity: FetchedActivity,
  session: Session | null,
): WeekSummary {
  const source = { entries: parseEntries(activity), session, nowMs: activity.fetchedAtMs };
  const days = range.days.map(({ fromMs, toMs, nightFromMs, nightToMs }): DaySummary => {
    const { durationsMs, breakCount } = buildTimeline(source, fromMs, toMs);
    const learningEvents = activity.learningEvents.filter(
      ({ completedAt }) => Date.parse(completedAt) >= fromMs && Date.parse(completedAt) < toMs,
    );
    return {
      startMs: fromMs,
      playMs: durationsMs.play,
      breakCount,
      bedtimeAtMs: buildTimeline(source, nightFromMs, nightToMs).bedtimesMs.at(-1) ?? null,
      isNightOver: nightToMs <= source.nowMs,
      learningEvents,
      topicCount: listTopics(learningEvents).length,
    };
  });

  return {
    days,
    playMs: sumValues(days.map(({ playMs }) => playMs)),
    playDayCount: days.filter(({ playMs }) => playMs > 0).length,
    breakCount: sumValues(days.map(({ breakCount }) => breakCount)),
    topics: listTopics(days.flatMap((day) => day.learningEvents)).map(({ topic }) => topic),
  };
}
