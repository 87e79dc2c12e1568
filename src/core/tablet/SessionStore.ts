import { millisecondsInMinute } from "date-fns/constants";
import { atom } from "jotai";
import { v4 as createUuid } from "uuid";

import { createSerialQueue } from "../async/serialQueue";
import type { ServiceContext } from "../services/types";
import { type Command, pickTimingFields, type SessionEvent } from "../session";
import type { EventLog } from "./EventLog";
import { addNotice } from "./notices";
import {
  appendEntry,
  applyClockCorrection,
  applyCommand,
  applyEvent,
  applyNativeEvent,
  createSessionRecord,
  getPendingCorrectionMs,
  type HandledCommand,
  type SessionRecord,
  sessionRecordDefinition,
} from "./sessionRecord";
import { tabletSettingsAtom } from "./SettingsStore";

/** Null until setup is complete. It changes after the write, never before it. */
export const sessionRecordAtom = atom<SessionRecord | null>(null);

export const sessionAtom = atom((get) => get(sessionRecordAtom)?.session ?? null);

type RecordUpdate = (record: SessionRecord, nowMs: number) => SessionRecord;

/**
 * A full disk must neither stop the timers nor strand a child in a lock, so only `required`
 * changes fail with their write. The others take effect and are saved once there is space.
 */
type SavePolicy = "required" | "deferrable";

function getSavePolicy(commands: Pick<Command, "type">[]): SavePolicy {
  return commands.some(({ type }) => type === "resume") ? "deferrable" : "required";
}

/** The only writer of the session. Every change first brings the session up to the present. */
export class SessionStore {
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly context: ServiceContext,
    private readonly eventLog: EventLog,
  ) {}

  async load(): Promise<void> {
    const { records, store } = this.context;
    const { value, isCorrupt } = await records.read(sessionRecordDefinition);
    if (value) {
      const currentRecord = await this.catchUp(value);
      await this.commit(currentRecord);
    } else if (isCorrupt && store.get(tabletSettingsAtom)) {
      await this.replaceLostSession();
    }
  }

  /** Starts the first play interval. Does nothing when a session exists. */
  create(): Promise<void> {
    return this.enqueue(async () => {
      if (!this.context.store.get(sessionRecordAtom)) {
        await this.commit(await this.createRecord(), "required");
      }
    });
  }

  dispatch(event: SessionEvent): Promise<void> {
    return this.update((record, nowMs) => applyEvent(record, event, nowMs));
  }

  async runLocalCommand(command: Omit<Command, "id" | "createdAt">): Promise<HandledCommand> {
    const id = createUuid();
    await this.update(
      (record, nowMs) => applyCommand(record, { ...command, id, createdAt: nowMs }, "local", nowMs),
      getSavePolicy([command]),
    );
    const handledCommand = this.context.store
      .get(sessionRecordAtom)
      ?.handledCommands.find((handled) => handled.id === id);
    if (!handledCommand) {
      throw new Error(`Command ${command.type} needs a session, but setup is incomplete`);
    }
    return handledCommand;
  }

  runRemoteCommands(commands: Command[]): Promise<void> {
    const sortedCommands = [...commands].sort((left, right) => left.createdAt - right.createdAt);
    return this.update(
      (record, nowMs) =>
        sortedCommands.reduce(
          (nextRecord, command) => applyCommand(nextRecord, command, "remote", nowMs),
          record,
        ),
      getSavePolicy(commands),
    );
  }

  confirmAcknowledgements(commandIds: string[]): Promise<void> {
    return this.update((record) => ({
      ...record,
      handledCommands: record.handledCommands.map((handled) =>
        commandIds.includes(handled.id) ? { ...handled, isAcknowledgementPending: false } : handled,
      ),
    }));
  }

  clear(): Promise<void> {
    return this.enqueue(async () => {
      await this.context.records.remove(sessionRecordDefinition);
      this.context.store.set(sessionRecordAtom, null);
    });
  }

  private update(applyUpdate: RecordUpdate, savePolicy: SavePolicy = "deferrable"): Promise<void> {
    return this.enqueue(async () => {
      const record = this.context.store.get(sessionRecordAtom);
      if (!record) {
        return;
      }
      const currentRecord = await this.catchUp(record);
      const nextRecord = applyUpdate(currentRecord, this.getSessionTimeMs(currentRecord));
      if (nextRecord !== record) {
        await this.commit(nextRecord, savePolicy);
      }
    });
  }

  /** Applies what happened since the last change: screen events, clock changes, a new schedule. */
  private async catchUp(storedRecord: SessionRecord): Promise<SessionRecord> {
    const { dependencies, clock, store } = this.context;
    const nativeEvents = await dependencies.screenTime.readEvents(storedRecord.nativeEventSequence);
    let record = nativeEvents.reduce(
      (nextRecord, event) => applyNativeEvent(nextRecord, event, this.getSessionTimeMs(nextRecord)),
      storedRecord,
    );

    const nowMs = clock.getNowMs();
    const offsetMs = getPendingCorrectionMs(record, clock.getAnchor());
    if (offsetMs !== 0) {
      record = applyClockCorrection(record, offsetMs, nowMs);
    }

    const wallClockChangeMs = clock.getWallClockChangeMs();
    if (wallClockChangeMs !== 0) {
      const minutes = Math.round(wallClockChangeMs / millisecondsInMinute);
      record = appendEntry(record, "clockChange", nowMs, { minutes });
    }

    const sessionSchedule = record.session.schedule;
    const schedule = pickTimingFields(store.get(tabletSettingsAtom)?.schedule ?? sessionSchedule);
    const event: SessionEvent =
      JSON.stringify(schedule) === JSON.stringify(sessionSchedule)
        ? { type: "tick" }
        : { type: "scheduleChanged", schedule };
    return applyEvent(record, event, nowMs);
  }

  /** The present, without any clock correction that `record` does not include yet. */
  private getSessionTimeMs(record: SessionRecord): number {
    const { clock } = this.context;
    return clock.getNowMs() - getPendingCorrectionMs(record, clock.getAnchor());
  }

  private async commit(
    record: SessionRecord,
    savePolicy: SavePolicy = "deferrable",
  ): Promise<void> {
    const { records, store, clock } = this.context;
    await clock.saveAnchor();
    await (savePolicy === "required"
      ? records.write(sessionRecordDefinition, record)
      : records.writeOrDefer(sessionRecordDefinition, record));
    store.set(sessionRecordAtom, record);
    if (record.stagedEntries.length > 0) {
      // After a crash at this point the entries are appended again; their ids prevent duplicates.
      await this.eventLog.append({ entries: record.stagedEntries, learningEvents: [] });
      store.set(sessionRecordAtom, { ...record, stagedEntries: [] });
    }
  }

  private async createRecord(): Promise<SessionRecord> {
    const { dependencies, clock, store } = this.context;
    const settings = store.get(tabletSettingsAtom);
    if (!settings) {
      throw new Error("A session needs tablet settings, but this device is not registered");
    }
    const earlierEvents = await dependencies.screenTime.readEvents(0);
    return createSessionRecord(settings.schedule, clock.getNowMs(), {
      nativeEventSequence: earlierEvents.at(-1)?.sequence ?? 0,
      clockCorrectionMs: clock.getAnchor().correctionMs,
    });
  }

  /** The lost session may have been locked, so its replacement leads to a break with a warning. */
  private async replaceLostSession(): Promise<void> {
    await addNotice(this.context, "sessionLost");
    const record = await this.createRecord();
    const nowMs = record.session.updatedAt;
    const command: Command = {
      id: createUuid(),
      type: "startBreak",
      createdAt: nowMs,
      payload: {},
    };
    await this.commit(applyEvent(record, { type: "command", command }, nowMs));
  }
}
