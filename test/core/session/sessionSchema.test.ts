import { sessionSchema } from "../../../src/core/session";
import { buildBedtimes, buildSchedule, sendTick, startSession } from "./support/builders";

describe("sessionSchema", () => {
  const { session } = sendTick(startSession("10:00"), "10:22");

  it.each([
    ["no value", undefined],
    ["a missing field", { ...session, interval: undefined }],
    ["an instant stored as text", { ...session, updatedAt: String(session.updatedAt) }],
    ["a locked state without a lock", { ...session, lock: null }],
    ["a break without an end", { ...session, lock: { kind: "break", startedAt: 0 } }],
    [
      "a malformed bedtime",
      { ...session, schedule: buildSchedule({ bedtimes: buildBedtimes("24:00") }) },
    ],
    ["an unknown time zone", { ...session, schedule: buildSchedule({ timeZone: "Mars/Olympus" }) }],
  ])("rejects %s", (_name, value) => {
    expect(sessionSchema.validate(value).error).toBeDefined();
  });
});
