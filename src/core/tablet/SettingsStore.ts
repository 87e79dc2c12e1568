import Joi from "joi";
import { atom } from "jotai";

import type { ChildSchedule, TabletConfig } from "../api/types";
import { createSerialQueue } from "../async/serialQueue";
import type { ServiceContext } from "../services/types";
import type { RecordDefinition } from "../storage/RecordStorage";

/** The server's configuration without the PIN, which has its own record. */
export type TabletSettings = Omit<TabletConfig, "pinHash" | "pinSalt">;

type StoredSettings = {
  serverSettings: TabletSettings;
  /** A schedule saved on this tablet that the server has not accepted yet. */
  pendingSchedule: ChildSchedule | null;
};

const scheduleSchema = Joi.object({
  revision: Joi.number().required(),
  playMinutes: Joi.number().required(),
  breakMinutes: Joi.number().required(),
  headsUpMinutes: Joi.number().required(),
  bedtimes: Joi.object().pattern(Joi.string(), Joi.string().allow(null)).length(7).required(),
  timeZone: Joi.string().required(),
  activityTypes: Joi.array().required(),
  nextActivityCards: Joi.array().required(),
  bedtimeSteps: Joi.array().required(),
});

const settingsRecord: RecordDefinition<StoredSettings> = {
  key: "tabletSettings",
  version: 1,
  schema: Joi.object({
    serverSettings: Joi.object({
      configVersion: Joi.number().required(),
      deviceId: Joi.string().required(),
      householdId: Joi.string().required(),
      mode: Joi.valid("single", "paired").required(),
      child: Joi.object({
        id: Joi.string().required(),
        nickname: Joi.string().required(),
        age: Joi.number().required(),
      }).required(),
      schedule: scheduleSchema.required(),
      membership: Joi.object({ isActive: Joi.boolean().required() }).required(),
    }).required(),
    pendingSchedule: scheduleSchema.allow(null).required(),
  }),
};

const storedSettingsAtom = atom<StoredSettings | null>(null);

/** The settings in force, or null when this device is not a child's tablet. */
export const tabletSettingsAtom = atom((get): TabletSettings | null => {
  const stored = get(storedSettingsAtom);
  return (
    stored && {
      ...stored.serverSettings,
      schedule: stored.pendingSchedule ?? stored.serverSettings.schedule,
    }
  );
});

export const pendingScheduleAtom = atom((get) => get(storedSettingsAtom)?.pendingSchedule ?? null);

export class SettingsStore {
  private readonly enqueue = createSerialQueue();

  constructor(private readonly context: ServiceContext) {}

  async load(): Promise<void> {
    const { store, records } = this.context;
    store.set(storedSettingsAtom, await records.readValue(settingsRecord));
  }

  applyServerSettings(serverSettings: TabletSettings): Promise<void> {
    return this.update((stored) => ({
      serverSettings,
      pendingSchedule: stored?.pendingSchedule ?? null,
    }));
  }

  savePendingSchedule(pendingSchedule: ChildSchedule): Promise<void> {
    return this.update((stored) => stored && { ...stored, pendingSchedule });
  }

  /** An edit made while `sentSchedule` was in flight stays pending, on the new revision. */
  confirmSchedule(sentSchedule: ChildSchedule, savedSchedule: ChildSchedule): Promise<void> {
    return this.update(
      (stored) =>
        stored && {
          serverSettings: { ...stored.serverSettings, schedule: savedSchedule },
          pendingSchedule:
            stored.pendingSchedule && stored.pendingSchedule !== sentSchedule
              ? { ...stored.pendingSchedule, revision: savedSchedule.revision }
              : null,
        },
    );
  }

  discardPendingSchedule(): Promise<void> {
    return this.update((stored) => stored && { ...stored, pendingSchedule: null });
  }

  clear(): Promise<void> {
    return this.update(() => null);
  }

  private update(
    getNextValue: (stored: StoredSettings | null) => StoredSettings | null,
  ): Promise<void> {
    const { store, records } = this.context;
    return this.enqueue(async () => {
      const nextValue = getNextValue(store.get(storedSettingsAtom));
      await (nextValue ? records.write(settingsRecord, nextValue) : records.remove(settingsRecord));
      store.set(storedSettingsAtom, nextValue);
    });
  }
}
