import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useAtom } from "jotai";
import { useEffect } from "react";
import { v4 as createUuid } from "uuid";

import { hasErrorCode } from "../../core/api/ApiError";
import { getErrorMessage } from "../../core/api/getErrorMessage";
import { logError } from "../../core/async/logError";
import type { CommandRequest } from "../../core/overview/controls";
import type { ChildOverview } from "../../core/overview/types";
import type { Services } from "../../core/services/createServices";
import type { NewCommand } from "../../core/sync/commandQueue";
import { tabletSettingsAtom } from "../../core/tablet/SettingsStore";
import { useServices } from "../serviceAtoms";
import { type UnsentCommand, unsentCommandsAtom } from "../unsentCommandsAtom";
import { ACCOUNT_QUERY_KEY } from "./account";
import { cacheCommands, canCacheCommands, getDashboardQueryKey } from "./dashboard";

type CommandSender = {
  /** Newest first. A failed one stays, also after a restart, until it is retried or discarded. */
  unsentCommands: UnsentCommand[];
  sendCommand: (request: CommandRequest) => void;
  /** Repeats the id, so that a command whose response was lost is not applied twice. */
  retryCommand: (command: NewCommand) => void;
  discardCommand: (commandId: string) => void;
};

function omitCommand(commands: UnsentCommand[], commandId: string): UnsentCommand[] {
  return commands.filter(({ id }) => id !== commandId);
}

/** Queues `command` on the server and adds it to the cached dashboard. */
export async function createRemoteCommand(
  { commandQueue }: Services,
  queryClient: QueryClient,
  childId: string,
  command: NewCommand,
): Promise<void> {
  const storedCommand = await commandQueue.create(childId, command);
  const isRefetchNeeded = !canCacheCommands(queryClient, childId);
  cacheCommands(queryClient, childId, [storedCommand]);
  if (isRefetchNeeded) {
    queryClient.invalidateQueries({ queryKey: getDashboardQueryKey(childId) }).catch(logError);
  }
}

/** Applies commands directly on the child's tablet, and queues them on the server from a phone. */
export function useCommandSender({ child, commands }: ChildOverview): CommandSender {
  const services = useServices();
  const queryClient = useQueryClient();
  const { clock, store, tablet } = services;
  const [allUnsentCommands, updateUnsentCommands] = useAtom(unsentCommandsAtom);
  const isStored = ({ id }: UnsentCommand): boolean => commands.some((stored) => stored.id === id);
  // The response to this command was lost, but the dashboard shows that the server has it.
  const storedCommandId = allUnsentCommands.find(isStored)?.id;

  useEffect(() => {
    if (storedCommandId !== undefined) {
      updateUnsentCommands((list) => omitCommand(list, storedCommandId));
    }
  }, [storedCommandId, updateUnsentCommands]);

  function discardCommand(commandId: string): void {
    updateUnsentCommands((list) => omitCommand(list, commandId));
  }

  function saveUnsentCommand(command: UnsentCommand): void {
    updateUnsentCommands((list) => [command, ...omitCommand(list, command.id)]);
  }

  async function submitCommand({ id, type, payload }: NewCommand): Promise<void> {
    const attempt = { id, type, payload, childId: child.id, attemptedAtMs: clock.getNowMs() };
    try {
      if (store.get(tabletSettingsAtom)) {
        await tablet.runCommand(type, payload);
      } else {
        saveUnsentCommand({ ...attempt, status: "sending" });
        await createRemoteCommand(services, queryClient, child.id, { id, type, payload });
      }
      discardCommand(id);
    } catch (error) {
      saveUnsentCommand({ ...attempt, status: "failed", errorMessage: getErrorMessage(error) });
      if (hasErrorCode(error, "membershipRequired")) {
        await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
      }
    }
  }

  function retryCommand(command: NewCommand): void {
    submitCommand(command).catch(logError);
  }

  return {
    unsentCommands: allUnsentCommands.filter(
      (command) => command.childId === child.id && !isStored(command),
    ),
    sendCommand: (request) => retryCommand({ ...request, id: createUuid() }),
    retryCommand,
    discardCommand,
  };
}
