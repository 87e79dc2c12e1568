import type { ApiCommand } from "../../../src/core/api/types";
import {
  parseConnectionCheck,
  selectLatestCheck,
} from "../../../src/core/overview/connectionCheck";
import { CHILD_ID } from "../../support/builders";

function buildPing(deliveredAtMs: number | null): ApiCommand {
  return {
    id: "ping",
    childId: CHILD_ID,
    type: "ping",
    payload: {},
    status: "sent",
    failureReason: null,
    createdAt: new Date(0).toISOString(),
    deliveredAt: deliveredAtMs === null ? null : new Date(deliveredAtMs).toISOString(),
    sender: null,
  };
}

it.each([
  { deliveredAtMs: null, observedAtMs: 15_000, expected: "pending" },
  { deliveredAtMs: null, observedAtMs: 15_001, expected: "notReachable" },
  { deliveredAtMs: 15_000, observedAtMs: 60_000, expected: "connected" },
  { deliveredAtMs: 15_001, observedAtMs: 60_000, expected: "notReachable" },
])("reads a delivery at $deliveredAtMs, seen at $observedAtMs, as $expected", (example) => {
  const { deliveredAtMs, observedAtMs, expected } = example;

  expect(parseConnectionCheck(buildPing(deliveredAtMs), observedAtMs).result).toBe(expected);
});

it.each([
  { serverCheckId: "own", expected: "notReachable" },
  { serverCheckId: "co-parent", expected: "connected" },
])("reports $expected when the server's later check is the $serverCheckId one", (example) => {
  const ownCheck = { id: "own", startedAtMs: 0, result: "notReachable" } as const;
  const serverCheck = { id: example.serverCheckId, startedAtMs: 50, result: "connected" } as const;

  expect(selectLatestCheck(ownCheck, serverCheck)?.result).toBe(example.expected);
});
