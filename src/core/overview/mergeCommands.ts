import type { ApiCommand, ApiSchemas } from "../api/types";

/** The number of commands that the server puts in a dashboard. */
const MAX_COMMAND_COUNT = 20;
const STATUS_RANKS = { sent: 0, delivered: 1, applied: 2, failed: 2 };

type CommandHistory = Pick<ApiSchemas["Dashboard"], "commands" | "lastPing">;

/** Adds or replaces `updates`. They can arrive out of order, so a status never moves back. */
export function mergeCommands(history: CommandHistory, updates: ApiCommand[]): CommandHistory {
  // The updates come first, so that they stay first among commands with the same time.
  const commandsById = new Map(updates.map((command) => [command.id, command]));
  for (const command of history.commands) {
    const update = commandsById.get(command.id);
    if (!update || STATUS_RANKS[update.status] < STATUS_RANKS[command.status]) {
      commandsById.set(command.id, command);
    }
  }
  const commands = [...commandsById.values()].sort(
    (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
  );
  return {
    commands: commands.slice(0, MAX_COMMAND_COUNT),
    lastPing: commands.find(({ type }) => type === "ping") ?? history.lastPing,
  };
}
