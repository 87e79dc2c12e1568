import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import type { Weekday } from "./types";

export const WEEKDAYS: readonly Weekday[] = [
  "monday",
  "tuesday",
  "wednesday",
  "thursday",
  "friday",
  "saturday",
  "sunday",
];

/** The size of one `addTime` or `removeTime` command. */
export const TIME_STEP_MINUTES = 5;
export const FINAL_WARNING_MINUTES = 1;
export const BEDTIME_WARNING_MINUTES: readonly number[] = [15, 10, 5];

/** The period before bedtime in which the state is `bedtimeWarning` and no break starts. */
export const BEDTIME_WINDOW_MS = Math.max(...BEDTIME_WARNING_MINUTES) * millisecondsInMinute;
/** The minimum time between a change and the stop or break end that it causes. */
export const MIN_NOTICE_MS = FINAL_WARNING_MINUTES * millisecondsInMinute;
export const IDLE_RESET_MS = millisecondsInHour;
export const MAX_COMMAND_AGE_MS = 30 * millisecondsInMinute;
export const MAX_WARNING_DELAY_MS = 5_000;
export const TIME_REQUEST_TIMEOUT_MS = 3 * millisecondsInMinute;
