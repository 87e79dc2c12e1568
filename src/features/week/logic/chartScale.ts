import { millisecondsInHour } from "date-fns/constants";

const MAX_INTERVAL_COUNT = 4;

/** The gridlines of the play axis in whole hours, from 0 to at least `maxPlayMs`. */
export function listAxisHours(maxPlayMs: number): number[] {
  const maxHours = Math.max(1, Math.ceil(maxPlayMs / millisecondsInHour));
  const stepHours = Math.ceil(maxHours / MAX_INTERVAL_COUNT);
  const intervalCount = Math.ceil(maxHours / stepHours);
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * stepHours);
}
