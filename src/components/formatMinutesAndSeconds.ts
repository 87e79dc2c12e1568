import { millisecondsInSecond, secondsInMinute } from "date-fns/constants";

/** Formats as "4:05". Rounds up, so that "0:00" means that no time remains. */
export function formatMinutesAndSeconds(durationMs: number): string {
  const totalSeconds = Math.ceil(durationMs / millisecondsInSecond);
  const seconds = String(totalSeconds % secondsInMinute).padStart(2, "0");
  return `${Math.floor(totalSeconds / secondsInMinute)}:${seconds}`;
}
