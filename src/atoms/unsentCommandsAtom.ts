import Joi from "joi";
import { atom } from "jotai";

import { logError } from "../core/async/logError";
import type { NewCommand } from "../core/sync/commandQueue";
import { createRecordAtom } from "./recordAtom";

/** A command that the server has not accepted yet. */
export type UnsentCommand = NewCommand & {
  childId: string;
  attemptedAtMs: number;
  /** `interrupted`: the process ended before the response arrived. */
  status: "sending" | "failed" | "interrupted";
  /** Set when `status` is `failed`. */
  errorMessage?: string;
};

const UNSENT_COMMAND_SCHEMA = Joi.object({
  id: Joi.string().required(),
  type: Joi.string().required(),
  payload: Joi.object().required(),
  childId: Joi.string().required(),
  attemptedAtMs: Joi.number().required(),
  status: Joi.string().valid("failed", "interrupted").required(),
  errorMessage: Joi.string(),
});

const storedCommandsAtom = createRecordAtom<UnsentCommand[]>(
  { key: "unsentCommands", version: 1, schema: Joi.array().items(UNSENT_COMMAND_SCHEMA) },
  [],
);
const updatedCommandsAtom = atom<UnsentCommand[] | null>(null);

function convertForStorage(command: UnsentCommand): UnsentCommand {
  return command.status === "sending" ? { ...command, status: "interrupted" } : command;
}

/** Newest first. An update is shown before it is stored, so that storage never delays a command. */
export const unsentCommandsAtom = atom(
  (get) => get(updatedCommandsAtom) ?? get(storedCommandsAtom) ?? [],
  (get, set, updateCommands: (commands: UnsentCommand[]) => UnsentCommand[]): void => {
    const commands = updateCommands(get(unsentCommandsAtom));
    set(updatedCommandsAtom, commands);
    set(storedCommandsAtom, commands.map(convertForStorage)).catch(logError);
  },
);
