import { fireEvent, screen, within } from "@testing-library/react-native";

import { createSession, reduceSession } from "../../../src/core/session";
import {
  buildChildSchedule,
  buildHousehold,
  EXPIRED_TRIAL,
  parseTestTime,
} from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import { pressControl } from "../../support/setupActions";
import { openPhoneDashboard, openPhoneRemote } from "../child-overview/overviewScreens";
import {
  buildSession,
  COMMAND_ROUTE,
  formatTestInstant,
  getCommandList,
} from "../child-overview/parentScreens";
import { acknowledgeLatest, pushLatestAsApplied } from "./remoteActions";

const SILENT_TABLET = { lastSeenAt: formatTestInstant("15:50:00") };

async function enterBedtime(hour: string, minute: string): Promise<void> {
  await pressControl(/Now or at a time/);
  await pressControl("At a time", "radio");
  await fireEvent.changeText(screen.getByLabelText("Hour"), hour);
  await fireEvent.changeText(screen.getByLabelText("Minute"), minute);
  await pressControl("Set bedtime");
}

describe("commands", () => {
  it.each([
    { startTime: "15:48:00", name: /Start break/, type: "startBreak", payload: {} },
    { startTime: "15:48:00", name: /off play/, type: "removeTime", payload: { target: "play" } },
    { startTime: "15:28:00", name: /longer/, type: "addTime", payload: { target: "break" } },
    { startTime: "15:20:00", name: /next play/, type: "addTime", payload: { target: "play" } },
    { startTime: "15:20:00", name: /Unlocks the tablet/, type: "resume", payload: {} },
  ])("sends $type $payload for $name", async ({ startTime, name, type, payload }) => {
    const device = await openPhoneRemote({ session: buildSession(startTime) });

    await pressControl(name);

    expect(device.server.commandQueue.commands).toMatchObject([{ type, payload }]);
  });

  it("shows a command as sent, delivered and applied", async () => {
    const device = await openPhoneRemote();

    await pressControl("Add 5 minutes of play");
    expect(getCommandList().getByText("Sent")).toBeOnTheScreen();
    await acknowledgeLatest(device, { status: "delivered" });
    expect(getCommandList().getByText("Delivered")).toBeOnTheScreen();
    await acknowledgeLatest(device, { status: "applied" });

    expect(getCommandList().getByText("Applied")).toBeOnTheScreen();
  });

  it("names the sender of a command", async () => {
    await openPhoneRemote();

    await pressControl("Add 5 minutes of play");

    expect(getCommandList().getByText("By you, 4:00 PM")).toBeOnTheScreen();
  });

  it("shows a command as sending until the server answers", async () => {
    const device = await openPhoneRemote();
    device.server.handle(COMMAND_ROUTE, () => new Promise(() => undefined));

    await pressControl("Add 5 minutes of play");

    expect(getCommandList().getByText("Sending")).toBeOnTheScreen();
  });

  it("gives the reason for a failure in plain words", async () => {
    const device = await openPhoneRemote();
    await pressControl("Take 5 minutes off play");

    await acknowledgeLatest(device, { status: "failed", failureReason: "notPlaying" });

    expect(getCommandList().getByText("Mia was not playing")).toBeOnTheScreen();
  });

  it("failure case 17: keeps every control usable for an offline tablet", async () => {
    await openPhoneRemote({ tablet: SILENT_TABLET });

    await pressControl(/Unlocks the tablet/);

    expect(getCommandList().getByText("Waiting for the tablet")).toBeOnTheScreen();
  });

  it("undoes a day without breaks that is still waiting", async () => {
    const device = await openPhoneRemote({ tablet: SILENT_TABLET });

    await pressControl("A day without breaks", "switch");
    await pressControl("A day without breaks", "switch");

    const types = device.server.commandQueue.commands.map(({ type }) => type);
    expect(types).toEqual(["pauseBreaks", "restoreBreaks"]);
  });

  it("keeps a day without breaks on between its outcome and the new session", async () => {
    const device = await openPhoneRemote();
    await runAndRender(() => device.advance(1000));
    await pressControl("A day without breaks", "switch");

    await pushLatestAsApplied(device);

    expect(screen.getByRole("switch", { name: "A day without breaks" })).toBeChecked();
  });

  it("answers a request for more time once", async () => {
    const request = { type: "timeRequested", requestId: "request" } as const;
    const { session } = reduceSession(buildSession(), request, parseTestTime("15:59:00"));
    const device = await openPhoneDashboard({ session });

    await pressControl("Not this time");

    expect(device.server.commandQueue.commands).toMatchObject([
      { type: "answerTimeRequest", payload: { requestId: "request", isApproved: false } },
    ]);
    expect(screen.queryByText("Mia is asking for 5 more minutes")).toBeNull();
  });
});

describe("bedtime", () => {
  it("sends no time for a bedtime now", async () => {
    const device = await openPhoneRemote();

    await pressControl(/Now or at a time/);
    await pressControl("Start bedtime");

    expect(device.server.commandQueue.commands).toMatchObject([
      { type: "setBedtime", payload: { bedtimeAt: null } },
    ]);
  });

  it("sends a time tonight", async () => {
    const device = await openPhoneRemote();

    await enterBedtime("7", "15");

    expect(device.server.commandQueue.commands).toMatchObject([
      { type: "setBedtime", payload: { bedtimeAt: parseTestTime("19:15:00") } },
    ]);
  });

  it("gives the child's current time in the dialog when the time zones differ", async () => {
    const schedule = buildChildSchedule({ timeZone: "Europe/London" });
    await openPhoneRemote({
      session: createSession(schedule, parseTestTime("15:48:00")),
      dashboard: { schedule },
    });

    await pressControl(/Now or at a time/);
    await pressControl("At a time", "radio");

    const dialog = within(screen.getByTestId("dialog-area"));
    expect(dialog.getByText(/London time\. It is 3:00 PM there/)).toBeOnTheScreen();
  });

  it("rejects a time that has passed", async () => {
    const device = await openPhoneRemote();

    await enterBedtime("3", "00");

    expect(screen.getByText(/Choose a time later than now/)).toBeOnTheScreen();
    expect(device.server.commandQueue.commands).toEqual([]);
  });
});

describe("locks", () => {
  it("leaves only the connection test when the membership has lapsed", async () => {
    await openPhoneRemote({ households: [buildHousehold({ membership: EXPIRED_TRIAL })] });

    expect(screen.getByRole("button", { name: "See membership" })).toBeEnabled();
    expect(screen.getByRole("button", { name: /Test connection/ })).toBeEnabled();
    expect(screen.queryByRole("button", { name: /Start break/ })).toBeNull();
  });

  it("tells a co-parent who can renew the membership", async () => {
    const household = buildHousehold({ membership: EXPIRED_TRIAL, role: "coparent" });

    await openPhoneRemote({ households: [household] });

    expect(screen.getByText(/owner can renew it/)).toBeOnTheScreen();
  });

  it("offers pairing for a tablet in single mode", async () => {
    await openPhoneRemote({ tablet: { mode: "single" } });

    expect(screen.getByRole("button", { name: "Pair a tablet" })).toBeEnabled();
    expect(screen.queryByRole("button", { name: /Test connection/ })).toBeNull();
  });
});
