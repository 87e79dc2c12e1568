import type { ApiCommand } from "../../../src/core/api/types";
import { mergeCommands } from "../../../src/core/overview/mergeCommands";

function buildCommand(createdAtMs: number, overrides: Partial<ApiCommand> = {}) {
  const createdAt = new Date(createdAtMs).toISOString();
  return {
    id: `${createdAtMs}`,
    type: "resume",
    status: "sent",
    createdAt,
    ...overrides,
  } as ApiCommand;
}

it("keeps the commands newest first", () => {
  const history = { commands: [buildCommand(3), buildCommand(1)], lastPing: null };

  const { commands } = mergeCommands(history, [buildCommand(2)]);

  expect(commands.map(({ id }) => id)).toEqual(["3", "2", "1"]);
});

it.each([
  { known: "sent", update: "applied", expected: "applied" },
  { known: "applied", update: "sent", expected: "applied" },
  { known: "delivered", update: "sent", expected: "delivered" },
  { known: "failed", update: "applied", expected: "applied" },
] as const)("gives $expected for $update after $known", ({ known, update, expected }) => {
  const history = { commands: [buildCommand(1, { status: known })], lastPing: null };

  const { commands } = mergeCommands(history, [buildCommand(1, { status: update })]);

  expect(commands).toMatchObject([{ status: expected }]);
});

it("drops the oldest of 21 commands", () => {
  const knownCommands = Array.from({ length: 20 }, (_, index) => buildCommand(20 - index));

  const { commands } = mergeCommands({ commands: knownCommands, lastPing: null }, [
    buildCommand(21),
  ]);

  expect(commands.at(-1)?.id).toBe("2");
});

it("makes a new ping the last ping", () => {
  const history = { commands: [], lastPing: buildCommand(1, { type: "ping" }) };

  const { lastPing } = mergeCommands(history, [buildCommand(2, { type: "ping" })]);

  expect(lastPing?.id).toBe("2");
});

it("keeps a last ping that is older than the listed commands", () => {
  const history = { commands: [], lastPing: buildCommand(1, { type: "ping" }) };

  const { lastPing } = mergeCommands(history, [buildCommand(2)]);

  expect(lastPing?.id).toBe("1");
});
