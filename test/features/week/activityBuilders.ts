import type { ApiSchemas, LearningEvent } from "../../../src/core/api/types";

type Entry = ApiSchemas["AttributedEntry"];

const STATES = {
  screenOn: "playing",
  screenOff: "playing",
  resume: "playing",
  breakStart: "onBreak",
  bedtime: "bedtime",
} as const;

/** `localTime` is "MM-DDTHH:mm" in the winter of 2027 in Europe/Berlin. */
export function parseLocalTime(localTime: string): number {
  return Date.parse(`2027-${localTime}:00+01:00`);
}

export function buildEntry(kind: keyof typeof STATES, localTime: string): Entry {
  return {
    id: `${kind}-${localTime}`,
    sequence: 1,
    kind,
    at: new Date(parseLocalTime(localTime)).toISOString(),
    state: STATES[kind],
    isScreenOn: kind !== "screenOff",
    details: {},
    sender: null,
  };
}

export function buildLearningEvent(lessonId: string, localTime: string): LearningEvent {
  const completedAt = new Date(parseLocalTime(localTime)).toISOString();
  return { id: `${lessonId}-${localTime}`, lessonId, correct: true, completedAt };
}

export function buildActivity(
  overrides: Partial<ApiSchemas["Activity"]> = {},
): ApiSchemas["Activity"] {
  return { previousEntry: null, entries: [], learningEvents: [], ...overrides };
}
