import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { atom, useAtomValue } from "jotai";
import { v4 as createUuid } from "uuid";

import { hasErrorCode } from "../../core/api/ApiError";
import { logError } from "../../core/async/logError";
import type { CommandRequest } from "../../core/overview/controls";
import type { ChildOverview } from "../../core/overview/types";
import type { Services } from "../../core/services/createServices";
import type { NewCommand } from "../../core/sync/commandQueue";
import { tabletSettingsAtom } from "../../core/tablet/SettingsStore";
import { useServices } from "../serviceAtoms";
import { ACCOUNT_QUERY_KEY } from "./account";
import { type FetchedDashboard, getDashboardQueryKey } from "./dashboard";

/** A command that has not been accepted yet. `error` is null while it is being sent. */
export type UnsentCommand = NewCommand & { childId: string; error: unknown };

type CommandSender = {
  /** Newest first. A failed one stays until it is retried or discarded. */
  unsentCommands: UnsentCommand[];
  sendCommand: (request: CommandRequest) => void;
  /** Repeats the id, so that a command whose response was lost is not applied twice. */
  retryCommand: (command: NewCommand) => void;
  discardCommand: (commandId: string) => void;
};

const unsentCommandsAtom = atom<UnsentCommand[]>([]);

/** Queues `command` on the server and shows it without waiting for the dashboard's refetch. */
export async function createRemoteCommand(
  { commandQueue }: Services,
  queryClient: QueryClient,
  childId: string,
  command: NewCommand,
): Promise<void> {
  const storedCommand = await commandQueue.create(childId, command);
  const queryKey = getDashboardQueryKey(childId);
  const dashboard = queryClient.getQueryData<FetchedDashboard>(queryKey);
  if (dashboard && !dashboard.commands.some(({ id }) => id === command.id)) {
    const commands = [storedCommand, ...dashboard.commands];
    queryClient.setQueryData<FetchedDashboard>(queryKey, { ...dashboard, commands });
    // Also cancels a refetch that began before the command existed.
    queryClient.invalidateQueries({ queryKey }).catch(logError);
  }
}

/** Applies commands directly on the child's tablet, and queues them on the server from a phone. */
export function useCommandSender({ child, commands }: ChildOverview): CommandSender {
  const services = useServices();
  const queryClient = useQueryClient();
  const { store, tablet } = services;
  const unsentCommands = useAtomValue(unsentCommandsAtom).filter(
    (unsent) => unsent.childId === child.id && !commands.some(({ id }) => id === unsent.id),
  );

  function discardCommand(commandId: string): void {
    store.set(unsentCommandsAtom, (list) => list.filter(({ id }) => id !== commandId));
  }

  function saveUnsentCommand(command: NewCommand, error: unknown): void {
    discardCommand(command.id);
    store.set(unsentCommandsAtom, (list) => [{ ...command, childId: child.id, error }, ...list]);
  }

  async function submitCommand({ id, type, payload }: NewCommand): Promise<void> {
    const command = { id, type, payload };
    try {
      if (store.get(tabletSettingsAtom)) {
        await tablet.runCommand(type, payload);
      } else {
        saveUnsentCommand(command, null);
        await createRemoteCommand(services, queryClient, child.id, command);
      }
      discardCommand(id);
    } catch (error) {
      saveUnsentCommand(command, error);
      if (hasErrorCode(error, "membershipRequired")) {
        await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
      }
    }
  }

  function retryCommand(command: NewCommand): void {
    submitCommand(command).catch(logError);
  }

  return {
    unsentCommands,
    sendCommand: (request) => retryCommand({ ...request, id: createUuid() }),
    retryCommand,
    discardCommand,
  };
}
