import Joi from "joi";
import { atom } from "jotai";

import { createCoalescedTask } from "../async/coalescedTask";
import type { ScreenTimeStatus } from "../platform/screenTime";
import type { ServiceContext } from "../services/types";
import type { RecordDefinition } from "../storage/RecordStorage";
import { sessionRecordAtom } from "./SessionStore";
import { tabletSettingsAtom } from "./SettingsStore";
import { buildTransitionPlan } from "./transitionPlan";

export type ProtectionStatus = Pick<ScreenTimeStatus, "permissions" | "isScreenOn"> & {
  /** Authorisation was granted earlier and is not now, so only the in-app lock applies. */
  isRevoked: boolean;
};

const wasAuthorisedRecord: RecordDefinition<boolean> = {
  key: "wasAuthorised",
  version: 1,
  schema: Joi.boolean(),
};

/** Null until the platform has answered. */
export const protectionStatusAtom = atom<ProtectionStatus | null>(null);

/** Keeps native code executing the current plan, and watches the permissions that it needs. */
export class Protection {
  private wasAuthorised = false;
  private appliedPlan: { revision: number; json: string; inputs: unknown[] } | null = null;
  private latestRevision = 0;

  constructor(private readonly context: ServiceContext) {}

  async load(): Promise<void> {
    this.wasAuthorised = (await this.context.records.readValue(wasAuthorisedRecord)) ?? false;
  }

  /** Reads the platform's status, and applies the plan again if native code holds another. */
  readonly refreshStatus = createCoalescedTask(async () => {
    const { dependencies, records, store } = this.context;
    const expectedRevision = this.appliedPlan?.revision;
    const { permissions, isScreenOn, appliedRevision } = await dependencies.screenTime.getStatus();
    const isAuthorised = permissions.authorisation === "granted";
    if (isAuthorised && !this.wasAuthorised) {
      await records.writeOrDefer(wasAuthorisedRecord, true);
      this.wasAuthorised = true;
    }
    const status = { permissions, isScreenOn, isRevoked: this.wasAuthorised && !isAuthorised };
    if (JSON.stringify(status) !== JSON.stringify(store.get(protectionStatusAtom))) {
      store.set(protectionStatusAtom, status);
    }
    if (appliedRevision !== expectedRevision) {
      this.appliedPlan = null;
    }
    await this.publishPlan();
  });

  readonly publishPlan = createCoalescedTask(async () => {
    const { dependencies, store, clock } = this.context;
    const record = store.get(sessionRecordAtom);
    const settings = store.get(tabletSettingsAtom);
    if (!record || !settings) {
      return;
    }
    const anchor = clock.getAnchor();
    // Every tick publishes, and building a plan translates each of its texts.
    const inputs = [record.sequence, settings, anchor];
    if (this.appliedPlan?.inputs.every((input, index) => input === inputs[index])) {
      return;
    }
    const plan = buildTransitionPlan(record, settings, anchor);
    const json = JSON.stringify(plan);
    if (json !== this.appliedPlan?.json) {
      // Revisions start from the time, so that they do not repeat after a restart.
      this.latestRevision = Math.max(this.latestRevision + 1, clock.getNowMs());
      await dependencies.screenTime.applyTransitionPlan({ ...plan, revision: this.latestRevision });
    }
    this.appliedPlan = { revision: this.latestRevision, json, inputs };
  });

  /** Call after the session is gone. */
  async clear(): Promise<void> {
    // Waits for a plan in flight, which would otherwise restore the locks.
    await this.publishPlan();
    await this.context.dependencies.screenTime.clearTransitionPlan();
    this.appliedPlan = null;
  }
}
