import { type CommandType } from "../../../../src/core/session";
import { parseTime, sendCommand, startSession } from "../support/builders";

describe("startBreak", () => {
  it("gives the final warning now and the break in a minute", () => {
    const { session } = sendCommand(startSession("10:00"), "10:03", "startBreak");

    expect(session).toMatchObject({ state: "finalWarning", stateEndsAt: parseTime("10:04") });
  });

  it("logs the final warning with the command's id", () => {
    expect(sendCommand(startSession("10:00"), "10:03", "startBreak").entries).toMatchObject([
      { details: { warningKind: "finalWarning", commandId: "command-id" } },
    ]);
  });

  it("does not postpone a break that is seconds away", () => {
    expect(sendCommand(startSession("10:00"), "10:19:50", "startBreak").session.stateEndsAt).toBe(
      parseTime("10:20"),
    );
  });

  it("replaces a skipped break", () => {
    expect(sendCommand(startSession("18:30"), "18:43", "startBreak").session.stateEndsAt).toBe(
      parseTime("18:44"),
    );
  });

  it("fails if its break would be skipped", () => {
    expect(sendCommand(startSession("18:30"), "18:44", "startBreak").failureReason).toBe(
      "tooCloseToBedtime",
    );
  });
});

describe("setBedtime", () => {
  it.each([
    ["now", null, "10:06"],
    ["a past time", parseTime("09:00"), "10:06"],
    ["a time seconds away", parseTime("10:05:20"), "10:06"],
    ["a later time", parseTime("21:00"), "21:00"],
  ])("accepts %s", (_name, bedtimeAt, expectedTime) => {
    const { session } = sendCommand(startSession("10:00"), "10:05", "setBedtime", { bedtimeAt });

    expect(session.bedtimeAt).toBe(parseTime(expectedTime));
  });

  it("does not postpone a bedtime that is seconds away", () => {
    const { session } = sendCommand(startSession("18:30"), "18:59:30", "setBedtime", {
      bedtimeAt: null,
    });

    expect(session.bedtimeAt).toBe(parseTime("19:00"));
  });

  it("replaces only the next bedtime", () => {
    const { session } = sendCommand(startSession("10:00"), "10:05", "setBedtime", {
      bedtimeAt: null,
    });

    expect(sendCommand(session, "12:00", "resume").session.bedtimeAt).toBe(parseTime("19:00"));
  });

  it.each([
    ["18:35", "21:00", "18:50"],
    ["18:56", "21:00", "19:00"],
    ["18:56", "19:15", "19:15"],
  ])("at %s to %s reconsiders a skipped break and stops at %s", (time, bedtime, stopTime) => {
    const { session } = sendCommand(startSession("18:30"), time, "setBedtime", {
      bedtimeAt: parseTime(bedtime),
    });

    expect(session.stateEndsAt).toBe(parseTime(stopTime));
  });
});

describe("a stop created before the latest resume", () => {
  const { session } = sendCommand(startSession("10:00"), "10:35", "resume", {}, "10:25");

  it.each<CommandType>(["startBreak", "setBedtime"])("fails as %s", (type) => {
    expect(sendCommand(session, "10:36", type, { bedtimeAt: null }, "10:24").failureReason).toBe(
      "createdBeforeResume",
    );
  });

  it("is compared with the resume's creation, not its arrival", () => {
    expect(sendCommand(session, "10:36", "startBreak", {}, "10:26").commandStatus).toBe("applied");
  });

  it("is applied if it sets a time", () => {
    const result = sendCommand(
      session,
      "10:36",
      "setBedtime",
      { bedtimeAt: parseTime("20:00") },
      "10:24",
    );

    expect(result.commandStatus).toBe("applied");
  });
});
