import type { ApiCommand } from "../../src/core/api/types";
import { MAX_COMMAND_AGE_MS } from "../../src/core/session/constants";
import type {
  CommandAcknowledgement,
  CommandQueue,
  NewCommand,
  PendingCommands,
} from "../../src/core/sync/commandQueue";

function isUnfinished({ status }: ApiCommand): boolean {
  return status === "sent" || status === "delivered";
}

/** The command queue of one child, without a server. */
export class InMemoryCommandQueue implements CommandQueue {
  readonly commands: ApiCommand[] = [];
  configVersion = 1;

  constructor(private readonly getNowMs: () => number) {}

  async create(childId: string, newCommand: NewCommand): Promise<ApiCommand> {
    const existingCommand = this.findCommand(newCommand.id);
    if (existingCommand) {
      return this.isExpired(existingCommand)
        ? { ...existingCommand, status: "failed", failureReason: "expired" }
        : { ...existingCommand };
    }
    const command: ApiCommand = {
      ...newCommand,
      childId,
      status: "sent",
      failureReason: null,
      createdAt: new Date(this.getNowMs()).toISOString(),
      deliveredAt: null,
      sender: null,
    };
    this.commands.push(command);
    return { ...command };
  }

  async listPending(): Promise<PendingCommands> {
    const commands = this.commands
      .filter(isUnfinished)
      .filter((command) => !this.isExpired(command))
      .map((command) => ({ ...command }));
    return { commands, configVersion: this.configVersion };
  }

  async acknowledge(acknowledgements: CommandAcknowledgement[]): Promise<void> {
    for (const { id, status, failureReason = null } of acknowledgements) {
      const command = this.findCommand(id);
      if (command && isUnfinished(command)) {
        const deliveredAt = command.deliveredAt ?? new Date(this.getNowMs()).toISOString();
        Object.assign(command, { status, failureReason, deliveredAt });
      }
    }
  }

  findCommand(commandId: string): ApiCommand | undefined {
    return this.commands.find(({ id }) => id === commandId);
  }

  private isExpired(command: ApiCommand): boolean {
    const ageMs = this.getNowMs() - Date.parse(command.createdAt);
    return isUnfinished(command) && ageMs > MAX_COMMAND_AGE_MS;
  }
}
