import Joi from "joi";

import { createSerialQueue } from "../async/serialQueue";
import type { RecordDefinition, RecordStorage } from "../storage/RecordStorage";
import {
  countEvents,
  mergeEvents,
  NO_EVENTS,
  subtractEvents,
  type TabletEvents,
  tabletEventsSchema,
} from "../tablet/eventRecords";

/** Closes a page, and limits each kind of event in a batch. The server accepts 200 of each. */
const PAGE_EVENT_COUNT = 100;

type PageRange = { firstIndex: number; lastIndex: number };

const EMPTY_RANGE: PageRange = { firstIndex: 0, lastIndex: 0 };

const pageRangeRecord: RecordDefinition<PageRange> = {
  key: "outbox",
  version: 1,
  schema: Joi.object({ firstIndex: Joi.number().required(), lastIndex: Joi.number().required() }),
};

function getPageRecord(index: number): RecordDefinition<TabletEvents> {
  return { key: `outbox.${index}`, version: 1, schema: tabletEventsSchema };
}

/** Durable queue of unsent events, in pages so that an append costs the same after a month offline. */
export class Outbox {
  private range = EMPTY_RANGE;
  private readonly enqueue = createSerialQueue();

  constructor(private readonly records: RecordStorage) {}

  async load(): Promise<void> {
    this.range = (await this.records.readValue(pageRangeRecord)) ?? EMPTY_RANGE;
  }

  append(events: TabletEvents): Promise<void> {
    return this.enqueue(async () => {
      const { firstIndex, lastIndex } = this.range;
      const page = mergeEvents(await this.readPage(lastIndex), events);
      await this.records.writeOrDefer(getPageRecord(lastIndex), page);
      if (countEvents(page) >= PAGE_EVENT_COUNT) {
        await this.saveRange({ firstIndex, lastIndex: lastIndex + 1 });
      }
    });
  }

  /** Returns the oldest unsent events, and keeps them until `removeBatch`. */
  readBatch(): Promise<TabletEvents> {
    return this.enqueue(async () => {
      let page = await this.readPage(this.range.firstIndex);
      while (countEvents(page) === 0 && this.range.firstIndex < this.range.lastIndex) {
        await this.records.remove(getPageRecord(this.range.firstIndex));
        await this.saveRange({ ...this.range, firstIndex: this.range.firstIndex + 1 });
        page = await this.readPage(this.range.firstIndex);
      }
      // One append can take a page far beyond PAGE_EVENT_COUNT.
      return {
        entries: page.entries.slice(0, PAGE_EVENT_COUNT),
        learningEvents: page.learningEvents.slice(0, PAGE_EVENT_COUNT),
      };
    });
  }

  removeBatch(batch: TabletEvents): Promise<void> {
    return this.enqueue(async () => {
      const { firstIndex } = this.range;
      const page = subtractEvents(await this.readPage(firstIndex), batch);
      await this.records.writeOrDefer(getPageRecord(firstIndex), page);
    });
  }

  clear(): Promise<void> {
    return this.enqueue(async () => {
      for (let index = this.range.firstIndex; index <= this.range.lastIndex; index += 1) {
        await this.records.remove(getPageRecord(index));
      }
      await this.records.remove(pageRangeRecord);
      this.range = EMPTY_RANGE;
    });
  }

  private async readPage(index: number): Promise<TabletEvents> {
    return (await this.records.readValue(getPageRecord(index))) ?? NO_EVENTS;
  }

  private async saveRange(range: PageRange): Promise<void> {
    await this.records.writeOrDefer(pageRangeRecord, range);
    this.range = range;
  }
}
