import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import { useMemo } from "react";

import { useServices } from "../../../atoms/serviceAtoms";
import { formatClockTime } from "../../../core/overview/formatTime";
import { getLocalDayStart } from "../../../core/session";

type TimeFormatter = {
  formatTime: (atMs: number) => string;
  /** Adds the date to a time before today. */
  formatPastTime: (atMs: number) => string;
};

/** Formats in the schedule's time zone and the device's clock style. */
export function useTimeFormatter(timeZone: string): TimeFormatter {
  const { clock, dependencies } = useServices();

  return useMemo(() => {
    function formatTime(atMs: number): string {
      return formatClockTime(atMs, timeZone, dependencies.uses24HourClock);
    }

    function formatPastTime(atMs: number): string {
      return atMs >= getLocalDayStart(clock.getNowMs(), timeZone)
        ? formatTime(atMs)
        : `${format(atMs, "d MMM", { in: tz(timeZone) })}, ${formatTime(atMs)}`;
    }

    return { formatTime, formatPastTime };
  }, [clock, dependencies, timeZone]);
}
