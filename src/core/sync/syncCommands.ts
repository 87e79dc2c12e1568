import { ApiError } from "../api/ApiError";
import type { ApiCommand } from "../api/types";
import type { ServiceContext } from "../services/types";
import type { Command } from "../session";
import { sessionRecordAtom, type SessionStore } from "../tablet/SessionStore";
import type { CommandQueue } from "./commandQueue";

/** The server rejects a longer list as a whole. */
const MAX_ACKNOWLEDGEMENT_COUNT = 200;

type CommandSyncTarget = {
  context: ServiceContext;
  commandQueue: CommandQueue;
  sessions: SessionStore;
};

export function toEngineCommand({ id, type, payload, createdAt }: ApiCommand): Command {
  return { id, type, payload, createdAt: Date.parse(createdAt) };
}

/** Applies fetched commands and tells the server each outcome that it has not confirmed yet. */
export async function applyPendingCommands(
  target: CommandSyncTarget,
  commands: ApiCommand[],
): Promise<void> {
  try {
    if (commands.length > 0) {
      await target.sessions.runRemoteCommands(commands.map(toEngineCommand));
    }
    await acknowledgeOutcomes(target);
  } catch (error) {
    // An outcome implies delivery, so delivery is reported only when no outcome could be saved.
    if (!(error instanceof ApiError)) {
      await acknowledgeDeliveries(target, commands);
    }
    throw error;
  }
}

async function acknowledgeDeliveries(
  { commandQueue }: CommandSyncTarget,
  commands: ApiCommand[],
): Promise<void> {
  const deliveries = commands
    .filter(({ status }) => status === "sent")
    .map(({ id }) => ({ id, status: "delivered" as const }));
  if (deliveries.length > 0) {
    await commandQueue.acknowledge(deliveries);
  }
}

export async function acknowledgeOutcomes({
  context,
  commandQueue,
  sessions,
}: CommandSyncTarget): Promise<void> {
  const outcomes = (context.store.get(sessionRecordAtom)?.handledCommands ?? [])
    .filter(({ isAcknowledgementPending }) => isAcknowledgementPending)
    .map(({ id, status, failureReason }) => ({ id, status, failureReason }));
  for (let index = 0; index < outcomes.length; index += MAX_ACKNOWLEDGEMENT_COUNT) {
    const batch = outcomes.slice(index, index + MAX_ACKNOWLEDGEMENT_COUNT);
    // An unsaved outcome would be lost in a crash, so the server must keep its command until then.
    await context.records.flush();
    await commandQueue.acknowledge(batch);
    await sessions.confirmAcknowledgements(batch.map(({ id }) => id));
  }
}
