import { millisecondsInMinute } from "date-fns/constants";
import Joi from "joi";
import { atom } from "jotai";

import { createSerialQueue } from "../async/serialQueue";
import type { ClockSnapshot } from "../platform/types";
import type { ServiceContext } from "../services/types";
import type { RecordDefinition } from "../storage/RecordStorage";
import { clockSnapshotKeys, getMinimumElapsedMs } from "../time/clockSnapshot";
import { doesPinMatch, type HashedPin } from "./pinHash";

const MAX_FAILED_ATTEMPT_COUNT = 5;
const LOCKOUT_DURATION_MS = 5 * millisecondsInMinute;

type StoredPin = HashedPin & { isUploadPending: boolean };
type PinAttempts = { failedAttemptCount: number; lockedAt: ClockSnapshot | null };

export type PinVerification =
  | { outcome: "accepted" | "lockedOut" | "notSet" }
  | { outcome: "rejected"; remainingAttemptCount: number };

const NO_ATTEMPTS: PinAttempts = { failedAttemptCount: 0, lockedAt: null };

const pinRecord: RecordDefinition<StoredPin> = {
  key: "pin",
  version: 1,
  schema: Joi.object({
    pinHash: Joi.string().hex().required(),
    pinSalt: Joi.string().hex().required(),
    isUploadPending: Joi.boolean().required(),
  }),
};

const pinAttemptsRecord: RecordDefinition<PinAttempts> = {
  key: "pinAttempts",
  version: 1,
  schema: Joi.object({
    failedAttemptCount: Joi.number().integer().min(0).required(),
    lockedAt: Joi.object(clockSnapshotKeys).allow(null).required(),
  }),
};

export const hasPinAtom = atom(false);

/** Holds the tablet's PIN hash and limits wrong attempts. Works without the server. */
export class PinGuard {
  private storedPin: StoredPin | null = null;
  private attempts = NO_ATTEMPTS;
  private readonly enqueue = createSerialQueue();

  constructor(private readonly context: ServiceContext) {}

  async load(): Promise<void> {
    const { records, store } = this.context;
    this.storedPin = await records.readValue(pinRecord);
    this.attempts = (await records.readValue(pinAttemptsRecord)) ?? NO_ATTEMPTS;
    store.set(hasPinAtom, this.storedPin !== null);
  }

  verifyPin(pin: string): Promise<PinVerification> {
    return this.enqueue(async () => {
      if (this.getLockoutRemainingMs() > 0) {
        return { outcome: "lockedOut" };
      }
      if (!this.storedPin) {
        return { outcome: "notSet" };
      }
      if (doesPinMatch(pin, this.storedPin)) {
        await this.saveAttempts(NO_ATTEMPTS);
        return { outcome: "accepted" };
      }
      return this.recordFailedAttempt();
    });
  }

  getLockoutRemainingMs(): number {
    const { lockedAt } = this.attempts;
    if (!lockedAt) {
      return 0;
    }
    const snapshot = this.context.dependencies.clock.getSnapshot();
    return Math.max(0, LOCKOUT_DURATION_MS - getMinimumElapsedMs(lockedAt, snapshot));
  }

  /** A lockout left in storage would apply again during the first minutes after each reboot. */
  clearExpiredLockout(): Promise<void> {
    return this.enqueue(async () => {
      if (this.attempts.lockedAt && this.getLockoutRemainingMs() === 0) {
        await this.saveAttempts(NO_ATTEMPTS);
      }
    });
  }

  setPin(hashedPin: HashedPin): Promise<void> {
    return this.enqueue(() => this.replacePin({ ...hashedPin, isUploadPending: true }));
  }

  /** Takes the server's PIN, unless a PIN set on this tablet has yet to be uploaded. */
  applyServerPin(hashedPin: HashedPin): Promise<void> {
    return this.enqueue(async () => {
      if (!this.storedPin?.isUploadPending && hashedPin.pinHash !== this.storedPin?.pinHash) {
        await this.replacePin({ ...hashedPin, isUploadPending: false });
      }
    });
  }

  getPendingUpload(): HashedPin | null {
    return this.storedPin?.isUploadPending
      ? { pinHash: this.storedPin.pinHash, pinSalt: this.storedPin.pinSalt }
      : null;
  }

  confirmUpload(hashedPin: HashedPin): Promise<void> {
    return this.enqueue(async () => {
      if (hashedPin.pinHash === this.storedPin?.pinHash) {
        await this.savePin({ ...hashedPin, isUploadPending: false });
      }
    });
  }

  clear(): Promise<void> {
    return this.enqueue(async () => {
      await this.context.records.remove(pinRecord);
      await this.context.records.remove(pinAttemptsRecord);
      await this.load();
    });
  }

  private async recordFailedAttempt(): Promise<PinVerification> {
    const failedAttemptCount = this.attempts.failedAttemptCount + 1;
    if (failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT) {
      const lockedAt = this.context.dependencies.clock.getSnapshot();
      await this.saveAttempts({ failedAttemptCount: 0, lockedAt });
      return { outcome: "lockedOut" };
    }
    await this.saveAttempts({ failedAttemptCount, lockedAt: null });
    return {
      outcome: "rejected",
      remainingAttemptCount: MAX_FAILED_ATTEMPT_COUNT - failedAttemptCount,
    };
  }

  private async replacePin(storedPin: StoredPin): Promise<void> {
    await this.savePin(storedPin);
    await this.saveAttempts(NO_ATTEMPTS);
  }

  private async savePin(storedPin: StoredPin): Promise<void> {
    await this.context.records.write(pinRecord, storedPin);
    this.storedPin = storedPin;
    this.context.store.set(hasPinAtom, true);
  }

  private async saveAttempts(attempts: PinAttempts): Promise<void> {
    this.attempts = attempts;
    await this.context.records.writeOrDefer(pinAttemptsRecord, attempts);
  }
}
