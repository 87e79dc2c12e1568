import { millisecondsInDay } from "date-fns/constants";
import { atom } from "jotai";

import { createSerialQueue } from "../async/serialQueue";
import type { ServiceContext } from "../services/types";
import type { RecordDefinition } from "../storage/RecordStorage";
import { Outbox } from "../sync/Outbox";
import { mergeEvents, NO_EVENTS, type TabletEvents, tabletEventsSchema } from "./eventRecords";

/** Covers "today" in any time zone, including a day lengthened by daylight saving. */
const RECENT_EVENT_AGE_MS = 1.5 * millisecondsInDay;

const recentEventsRecord: RecordDefinition<TabletEvents> = {
  key: "recentEvents",
  version: 1,
  schema: tabletEventsSchema,
};

/** Oldest first. Includes one older entry, which gives the state at the start of the period. */
export const recentEventsAtom = atom<TabletEvents>(NO_EVENTS);

function dropOldEvents({ entries, learningEvents }: TabletEvents, nowMs: number): TabletEvents {
  const cutoffMs = nowMs - RECENT_EVENT_AGE_MS;
  return {
    entries: entries.filter((_entry, index) => (entries[index + 1]?.at ?? nowMs) >= cutoffMs),
    learningEvents: learningEvents.filter((event) => Date.parse(event.completedAt) >= cutoffMs),
  };
}

/** Keeps each event for upload, and the recent ones for the tablet's own screens. */
export class EventLog {
  readonly outbox: Outbox;
  private readonly enqueue = createSerialQueue();

  constructor(private readonly context: ServiceContext) {
    this.outbox = new Outbox(context.records);
  }

  async load(): Promise<void> {
    const { records, store } = this.context;
    await this.outbox.load();
    store.set(recentEventsAtom, (await records.readValue(recentEventsRecord)) ?? NO_EVENTS);
  }

  append(events: TabletEvents): Promise<void> {
    const { records, store, clock } = this.context;
    return this.enqueue(async () => {
      await this.outbox.append(events);
      const mergedEvents = mergeEvents(store.get(recentEventsAtom), events);
      const recentEvents = dropOldEvents(mergedEvents, clock.getNowMs());
      await records.writeOrDefer(recentEventsRecord, recentEvents);
      store.set(recentEventsAtom, recentEvents);
    });
  }

  clear(): Promise<void> {
    return this.enqueue(async () => {
      await this.outbox.clear();
      await this.context.records.remove(recentEventsRecord);
      this.context.store.set(recentEventsAtom, NO_EVENTS);
    });
  }
}
