import type { ChildSchedule } from "../api/types";

const QUIET_LOOK_MIN_AGE = 9;

/** The i18next context that selects the wording for older children, where a key has one. */
export type WordingContext = "quiet" | undefined;

/** The child's age decides until a parent sets `quietLookOn`. */
export function isQuietLookOn(schedule: Pick<ChildSchedule, "quietLookOn">, age: number): boolean {
  return schedule.quietLookOn ?? age >= QUIET_LOOK_MIN_AGE;
}

export function getWordingContext(isQuietLook: boolean): WordingContext {
  return isQuietLook ? "quiet" : undefined;
}
