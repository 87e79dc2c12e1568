import Joi from "joi";

import type { LearningEvent } from "../api/types";
import type { ActivityEntry } from "../session";

/** An engine entry with the identity that makes its upload idempotent. */
export type StoredEntry = ActivityEntry & { id: string; sequence: number };

export type TabletEvents = { entries: StoredEntry[]; learningEvents: LearningEvent[] };

export const NO_EVENTS: TabletEvents = { entries: [], learningEvents: [] };

export const storedEntrySchema = Joi.object({
  id: Joi.string().required(),
  sequence: Joi.number().required(),
  kind: Joi.string().required(),
  at: Joi.number().required(),
  state: Joi.string().required(),
  isScreenOn: Joi.boolean().required(),
  details: Joi.object().required(),
});

const learningEventSchema = Joi.object({
  id: Joi.string().required(),
  lessonId: Joi.string().required(),
  correct: Joi.boolean().required(),
  completedAt: Joi.string().required(),
});

export const tabletEventsSchema = Joi.object<TabletEvents>({
  entries: Joi.array().items(storedEntrySchema).required(),
  learningEvents: Joi.array().items(learningEventSchema).required(),
});

export function countEvents({ entries, learningEvents }: TabletEvents): number {
  return entries.length + learningEvents.length;
}

export function subtractEvents(events: TabletEvents, removed: TabletEvents): TabletEvents {
  const removedIds = new Set([...removed.entries, ...removed.learningEvents].map(({ id }) => id));
  return {
    entries: events.entries.filter(({ id }) => !removedIds.has(id)),
    learningEvents: events.learningEvents.filter(({ id }) => !removedIds.has(id)),
  };
}

/** Events whose id is already in `events` are not added again. */
export function mergeEvents(events: TabletEvents, added: TabletEvents): TabletEvents {
  const newEvents = subtractEvents(added, events);
  return {
    entries: [...events.entries, ...newEvents.entries],
    learningEvents: [...events.learningEvents, ...newEvents.learningEvents],
  };
}
