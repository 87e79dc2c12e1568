import {
  type CommandPayload,
  type CommandType,
  previewCommand,
} from "../../../../src/core/session";
import { parseTime, sendCommand, startSession } from "../support/builders";

describe("command table", () => {
  const times = ["10:05", "10:25", "10:35", "19:05"];
  const bedtimeAt = parseTime("21:00");

  // Columns: unlocked, onBreak, breakOver, bedtime.
  it.each<[CommandType, CommandPayload, string[]]>([
    ["resume", {}, ["noOp", "changed", "changed", "changed"]],
    ["startBreak", {}, ["changed", "noOp", "noOp", "noOp"]],
    ["setBedtime", { bedtimeAt: null }, ["changed", "changed", "changed", "noOp"]],
    ["setBedtime", { bedtimeAt }, ["changed", "changed", "changed", "alreadyBedtime"]],
    ["addTime", { target: "play" }, ["changed", "changed", "changed", "alreadyBedtime"]],
    ["removeTime", { target: "play" }, ["changed", "notPlaying", "notPlaying", "alreadyBedtime"]],
    ["addTime", { target: "break" }, ["notOnBreak", "changed", "notOnBreak", "alreadyBedtime"]],
    ["removeTime", { target: "break" }, ["notOnBreak", "changed", "notOnBreak", "alreadyBedtime"]],
    ["ping", {}, ["noOp", "noOp", "noOp", "noOp"]],
    ["pauseBreaks", {}, ["changed", "changed", "changed", "alreadyBedtime"]],
    ["restoreBreaks", {}, ["noOp", "noOp", "noOp", "noOp"]],
  ])("previews %s %j in every state", (type, payload, expectedOutcomes) => {
    const outcomes = times
      .map((time) => previewCommand(startSession("10:00"), type, payload, parseTime(time)))
      .map(({ failureReason, isNoOp }) => failureReason ?? (isNoOp ? "noOp" : "changed"));

    expect(outcomes).toEqual(expectedOutcomes);
  });
});

describe("command checks", () => {
  it("applies a command that is 30 minutes old", () => {
    const result = sendCommand(startSession("10:00"), "10:05", "ping", {}, "09:35");

    expect(result.commandStatus).toBe("applied");
  });

  it("fails a command that is older", () => {
    const result = sendCommand(startSession("10:00"), "10:05", "ping", {}, "09:34:59");

    expect(result).toMatchObject({ commandStatus: "failed", failureReason: "expired" });
  });

  it.each<[string, CommandPayload]>([
    ["addTime", {}],
    ["setBedtime", {}],
    ["setBedtime", { bedtimeAt: NaN }],
    ["answerTimeRequest", { requestId: "request-id" }],
    ["unknownType", {}],
  ])("fails %s with payload %j", (type, payload) => {
    const result = sendCommand(startSession("10:00"), "10:05", type as CommandType, payload);

    expect(result.failureReason).toBe("invalidPayload");
  });

  it("attributes only its own entries to a command", () => {
    const { entries } = sendCommand(startSession("10:00"), "10:17", "addTime", { target: "play" });

    expect(entries.map(({ kind, details }) => [kind, details.commandId])).toEqual([
      ["warning", undefined],
      ["timeChange", "command-id"],
    ]);
  });
});
