import { millisecondsInMinute } from "date-fns/constants";
import Joi from "joi";

import { Emitter } from "../async/Emitter";
import type { Clock, ClockSnapshot, Unsubscribe } from "../platform/types";
import type { RecordDefinition, RecordStorage } from "../storage/RecordStorage";
import { clockSnapshotKeys, getMinimumElapsedMs, isSameBoot } from "./clockSnapshot";

const SERVER_TIME_TOLERANCE_MS = 2000;
const WALL_CLOCK_CHANGE_THRESHOLD_MS = 2 * millisecondsInMinute;

export type ClockAnchor = ClockSnapshot & {
  trustedMs: number;
  /** Sum of all corrections from the server. */
  correctionMs: number;
};

const clockAnchorRecord: RecordDefinition<ClockAnchor> = {
  key: "clockAnchor",
  version: 1,
  schema: Joi.object({
    ...clockSnapshotKeys,
    trustedMs: Joi.number().required(),
    correctionMs: Joi.number().required(),
  }),
};

/** Epoch time that follows the monotonic clock and the server, but not the device's settings. */
export class TrustedClock {
  private anchor: ClockAnchor;
  private readonly corrections = new Emitter();

  constructor(
    private readonly deviceClock: Clock,
    private readonly records: RecordStorage,
  ) {
    const snapshot = deviceClock.getSnapshot();
    this.anchor = { ...snapshot, trustedMs: snapshot.wallMs, correctionMs: 0 };
  }

  async load(): Promise<void> {
    this.anchor = (await this.records.readValue(clockAnchorRecord)) ?? this.anchor;
    if (!isSameBoot(this.anchor, this.deviceClock.getSnapshot())) {
      await this.saveAnchor();
    }
  }

  getNowMs(): number {
    return this.getTrustedMs(this.deviceClock.getSnapshot());
  }

  getAnchor(): ClockAnchor {
    return this.anchor;
  }

  scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe {
    return this.deviceClock.scheduleTimeout(callback, delayMs);
  }

  /** How far the device's date and time were moved since the anchor, or 0 if they were not. */
  getWallClockChangeMs(): number {
    const snapshot = this.deviceClock.getSnapshot();
    const changeMs =
      snapshot.wallMs - this.anchor.wallMs - (snapshot.monotonicMs - this.anchor.monotonicMs);
    return Math.abs(changeMs) >= WALL_CLOCK_CHANGE_THRESHOLD_MS ? changeMs : 0;
  }

  /** Moves the anchor to the present, which bounds the error after a reboot. */
  saveAnchor(): Promise<void> {
    const snapshot = this.deviceClock.getSnapshot();
    this.anchor = { ...this.anchor, ...snapshot, trustedMs: this.getTrustedMs(snapshot) };
    return this.records.writeOrDefer(clockAnchorRecord, this.anchor);
  }

  /** The server read `serverMs` at some point during the last `roundTripMs`. */
  async correctFromServer(serverMs: number, roundTripMs: number): Promise<void> {
    const offsetMs = Math.round(serverMs + roundTripMs / 2 - this.getNowMs());
    if (
      Number.isNaN(offsetMs) ||
      Math.abs(offsetMs) <= SERVER_TIME_TOLERANCE_MS + roundTripMs / 2
    ) {
      return;
    }
    this.anchor = {
      ...this.anchor,
      trustedMs: this.anchor.trustedMs + offsetMs,
      correctionMs: this.anchor.correctionMs + offsetMs,
    };
    await this.records.writeOrDefer(clockAnchorRecord, this.anchor);
    this.corrections.emit();
  }

  onCorrection(listener: () => void): Unsubscribe {
    return this.corrections.subscribe(listener);
  }

  private getTrustedMs(snapshot: ClockSnapshot): number {
    const minimumElapsedMs = getMinimumElapsedMs(this.anchor, snapshot);
    // Only the wall clock covers the time that the device was switched off.
    const elapsedMs = isSameBoot(this.anchor, snapshot)
      ? minimumElapsedMs
      : Math.max(minimumElapsedMs, snapshot.wallMs - this.anchor.wallMs);
    return Math.round(this.anchor.trustedMs + elapsedMs);
  }
}
