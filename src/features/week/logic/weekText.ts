import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";

import { i18n } from "../../../core/i18n";
import {
  formatClockTime,
  formatHoursAndMinutes,
  formatTimeZone,
} from "../../../core/overview/formatTime";
import type { WeekRange } from "./weekRange";
import { type DaySummary, isDayEmpty, type WeekSummary } from "./weekSummary";

export type WeekTextOptions = {
  timeZone: string;
  uses24HourClock: boolean;
  /** The i18next context. An iPad reports no screen state, so its play time is elapsed time. */
  playContext: "elapsed" | undefined;
};

const DATE_PATTERNS = {
  weekday: "EEE",
  dayAndMonth: "d MMM",
  withYear: "d MMM yyyy",
  full: "EEEE d MMMM",
};

const t = i18n.getFixedT(null, "week");

export function formatDate(
  atMs: number,
  timeZone: string,
  style: keyof typeof DATE_PATTERNS,
): string {
  return format(atMs, DATE_PATTERNS[style], { in: tz(timeZone) });
}

export function formatWeekRange({ days, fromMs }: WeekRange, timeZone: string): string {
  return t("range", {
    from: formatDate(fromMs, timeZone, "dayAndMonth"),
    to: formatDate(days.at(-1)!.fromMs, timeZone, "withYear"),
  });
}

/** Null with fewer than two days of play, where an average would repeat the total. */
export function formatDailyAverage({ playMs, playDayCount }: WeekSummary): string | null {
  return playDayCount < 2
    ? null
    : t("dailyAverage", {
        duration: formatHoursAndMinutes(playMs / playDayCount),
        count: playDayCount,
      });
}

/** One line with everything that the chart shows about `day`. */
export function describeDay(day: DaySummary, options: WeekTextOptions): string {
  const { timeZone, uses24HourClock, playContext } = options;
  const details = [
    t("day.play", { duration: formatHoursAndMinutes(day.playMs), context: playContext }),
    t("day.breaks", { count: day.breakCount }),
    day.bedtimeAtMs !== null &&
      t("day.bedtime", { time: formatClockTime(day.bedtimeAtMs, timeZone, uses24HourClock) }),
    day.topicCount > 0 && t("day.topics", { count: day.topicCount }),
  ];
  return t("day.summary", {
    date: formatDate(day.startMs, timeZone, "full"),
    details: isDayEmpty(day) ? t("day.empty") : details.filter(Boolean).join(", "),
  });
}

export function buildShareText(
  nickname: string,
  range: WeekRange,
  week: WeekSummary,
  options: WeekTextOptions,
): string {
  const { timeZone, playContext } = options;
  const paragraphs = [
    [t("share.heading", { name: nickname, range: formatWeekRange(range, timeZone) })],
    [
      t("share.total", {
        label: t("playTime", { context: playContext }),
        value: formatHoursAndMinutes(week.playMs),
      }),
      formatDailyAverage(week),
      t("share.total", { label: t("breaks"), value: week.breakCount }),
      week.topics.length > 0 &&
        t("share.total", { label: t("topics"), value: week.topics.join(", ") }),
    ],
    week.days.map((day) => describeDay(day, options)),
    [
      playContext && t("elapsedNote"),
      t("timeZone", { city: formatTimeZone(timeZone) }),
      t("share.disclaimer"),
    ],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join("\n")).join("\n\n");
}
