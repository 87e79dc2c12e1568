import { type ApiClient, getResponseData } from "../api/client";
import type { ApiCommand } from "../api/types";
import type { CommandFailureReason, CommandPayload, CommandType } from "../session";

export type NewCommand = { id: string; type: CommandType; payload: CommandPayload };

export type CommandAcknowledgement = {
  id: string;
  status: "delivered" | "applied" | "failed";
  failureReason?: CommandFailureReason;
};

export type PendingCommands = {
  /** Unfinished and unexpired, oldest first. */
  commands: ApiCommand[];
  configVersion: number;
};

export interface CommandQueue {
  /** Called by a parent. Repeating an id returns the stored command. */
  create(childId: string, command: NewCommand): Promise<ApiCommand>;
  /** Called by the tablet. */
  listPending(): Promise<PendingCommands>;
  /** Called by the tablet. */
  acknowledge(acknowledgements: CommandAcknowledgement[]): Promise<void>;
}

type CommandQueueClients = { parentApi: ApiClient; deviceApi: ApiClient };

export type CommandQueueFactory = (clients: CommandQueueClients) => CommandQueue;

export function createHttpCommandQueue({
  parentApi,
  deviceApi,
}: CommandQueueClients): CommandQueue {
  return {
    create: (childId, command) =>
      getResponseData(
        parentApi.POST("/api/v1/children/{childId}/commands", {
          params: { path: { childId } },
          body: command,
        }),
      ),
    listPending: () => getResponseData(deviceApi.GET("/api/v1/tablet/commands")),
    acknowledge: async (acknowledgements) => {
      await deviceApi.POST("/api/v1/tablet/acknowledgements", { body: { acknowledgements } });
    },
  };
}
