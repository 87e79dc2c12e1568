import Joi from "joi";

import { logError } from "../async/logError";
import type { ServiceContext } from "../services/types";
import type { RecordDefinition } from "../storage/RecordStorage";

const statusSequenceRecord: RecordDefinition<{ statusJson: string; sequence: number }> = {
  key: "statusSequence",
  version: 1,
  schema: Joi.object({ statusJson: Joi.string().required(), sequence: Joi.number().required() }),
};

/**
 * Returns a number that rises whenever `statusJson` differs from the previous one, across restarts.
 * Returns undefined if storage fails: the server accepts any status that has no sequence.
 */
export async function assignStatusSequence(
  { records, clock }: ServiceContext,
  statusJson: string,
): Promise<number | undefined> {
  try {
    const stored = await records.readValue(statusSequenceRecord);
    if (stored?.statusJson === statusJson) {
      return stored.sequence;
    }
    // Following the time keeps the sequence rising when the record is lost.
    const sequence = Math.max((stored?.sequence ?? 0) + 1, Math.round(clock.getNowMs()));
    await records.write(statusSequenceRecord, { statusJson, sequence });
    return sequence;
  } catch (error) {
    logError(error);
    return undefined;
  }
}
