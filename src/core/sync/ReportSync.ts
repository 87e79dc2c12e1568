import { hasErrorCode } from "../api/ApiError";
import { type ApiClient, getResponseData } from "../api/client";
import type { ApiSchemas } from "../api/types";
import { logError } from "../async/logError";
import type { ServiceContext } from "../services/types";
import { countEvents } from "../tablet/eventRecords";
import { protectionStatusAtom } from "../tablet/Protection";
import type { SessionRecord } from "../tablet/sessionRecord";
import { sessionRecordAtom } from "../tablet/SessionStore";
import type { Outbox } from "./Outbox";
import { assignStatusSequence } from "./statusSequence";

function formatInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function buildSessionReport({
  session,
  sequence,
}: Pick<SessionRecord, "session" | "sequence">): ApiSchemas["SessionReport"] {
  return {
    sequence,
    state: session.state,
    stateEndsAt: session.stateEndsAt === null ? null : formatInstant(session.stateEndsAt),
    adjustMinutes: session.adjustMinutes,
    updatedAt: formatInstant(session.updatedAt),
    engineState: session,
  };
}

/** Uploads the session, the tablet's status and the outbox. */
export class ReportSync {
  private reportedSequence: number | null = null;
  private reportedStatusJson: string | undefined;

  constructor(
    private readonly context: ServiceContext,
    private readonly api: ApiClient,
    private readonly outbox: Outbox,
  ) {}

  /** Makes the next report complete, as a newly registered device needs. */
  reset(): void {
    this.reportedSequence = null;
    this.reportedStatusJson = undefined;
  }

  /** Sends one batch. Returns the server's `configVersion`, or null when nothing was unsent. */
  async sendNextReport(): Promise<number | null> {
    const batch = await this.outbox.readBatch();
    const record = this.context.store.get(sessionRecordAtom);
    const status = this.buildStatus();
    const statusJson = JSON.stringify(status);
    const isSessionUnsent = record !== null && record.sequence !== this.reportedSequence;
    const isStatusUnsent = statusJson !== this.reportedStatusJson;
    if (!isSessionUnsent && !isStatusUnsent && countEvents(batch) === 0) {
      return null;
    }
    const body = {
      session: isSessionUnsent ? buildSessionReport(record) : undefined,
      status:
        status && isStatusUnsent
          ? { ...status, sequence: await assignStatusSequence(this.context, statusJson) }
          : undefined,
      entries: batch.entries.map((entry) => ({ ...entry, at: formatInstant(entry.at) })),
      learningEvents: batch.learningEvents,
    };
    if (isStatusUnsent) {
      // The server may store this status even if its reply is lost.
      this.reportedStatusJson = undefined;
    }
    try {
      const result = await getResponseData(this.api.POST("/api/v1/tablet/report", { body }));
      this.reportedSequence = record?.sequence ?? null;
      this.reportedStatusJson = statusJson;
      // A rejected event leaves with its batch: sending it again would give the same answer.
      if (countEvents(batch) > 0) {
        await this.outbox.removeBatch(batch);
      }
      return result.configVersion;
    } catch (error) {
      if (!hasErrorCode(error, "validationFailed") || !(isSessionUnsent || isStatusUnsent)) {
        throw error;
      }
      // An invalid session or status fails the whole report, and must not block the outbox.
      // Each is left out in turn until it next changes.
      logError(error);
      if (isSessionUnsent) {
        this.reportedSequence = record.sequence;
      } else {
        this.reportedStatusJson = statusJson;
      }
      return this.sendNextReport();
    }
  }

  private buildStatus(): ApiSchemas["TabletReport"]["status"] {
    const { store, dependencies } = this.context;
    const status = store.get(protectionStatusAtom);
    if (!status) {
      return undefined;
    }
    return {
      protection: status.permissions,
      isScreenOn: status.isScreenOn,
      timeZone: dependencies.clock.getTimeZone(),
    };
  }
}
