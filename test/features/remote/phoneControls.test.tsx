import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { CONNECTION_TIMEOUT_MS } from "../../../src/core/overview/connectionCheck";
import { reduceSession } from "../../../src/core/session";
import type { CommandAcknowledgement } from "../../../src/core/sync/commandQueue";
import { buildHousehold, buildMembership, parseTestTime } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import type { TestDevice } from "../../support/TestDevice";
import {
  buildSession,
  COMMAND_ROUTE,
  formatTestInstant,
  getCommandList,
  openPhoneRemote,
  openTab,
  pressControl,
  publishChange,
  startPhoneScreens,
} from "../child-overview/parentScreens";

const SILENT_TABLET = { lastSeenAt: formatTestInstant("15:50:00") };
const LAPSED_MEMBERSHIP = buildMembership({ status: "expired", isActive: false });

async function acknowledgeLatest(device: TestDevice, outcome: Omit<CommandAcknowledgement, "id">) {
  const { commandQueue } = device.server;
  await commandQueue.acknowledge([{ id: commandQueue.commands.at(-1)!.id, ...outcome }]);
  await publishChange(device);
}

async function enterBedtime(hour: string, minute: string): Promise<void> {
  await pressControl("button", /Now or at a time/);
  await pressControl("radio", "At a time");
  await fireEvent.changeText(screen.getByLabelText("Hour"), hour);
  await fireEvent.changeText(screen.getByLabelText("Minute"), minute);
  await pressControl("button", "Set bedtime");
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

    await pressControl("button", name);

    expect(device.server.commandQueue.commands).toMatchObject([{ type, payload }]);
  });

  it("shows a command as sent, delivered and applied", async () => {
    const device = await openPhoneRemote();

    await pressControl("button", "Add 5 minutes of play");
    expect(getCommandList().getByText("Sent")).toBeOnTheScreen();
    await acknowledgeLatest(device, { status: "delivered" });
    expect(getCommandList().getByText("Delivered")).toBeOnTheScreen();
    await acknowledgeLatest(device, { status: "applied" });

    expect(getCommandList().getByText("Applied")).toBeOnTheScreen();
  });

  it("names the sender of a command", async () => {
    await openPhoneRemote();

    await pressControl("button", "Add 5 minutes of play");

    expect(getCommandList().getByText("By you, 4:00 PM")).toBeOnTheScreen();
  });

  it("shows a command as sending until the server answers", async () => {
    const device = await openPhoneRemote();
    device.server.handle(COMMAND_ROUTE, () => new Promise(() => undefined));

    await pressControl("button", "Add 5 minutes of play");

    expect(getCommandList().getByText("Sending")).toBeOnTheScreen();
  });

  it("gives the reason for a failure in plain words", async () => {
    const device = await openPhoneRemote();
    await pressControl("button", "Take 5 minutes off play");

    await acknowledgeLatest(device, { status: "failed", failureReason: "notPlaying" });

    expect(getCommandList().getByText("Mia was not playing")).toBeOnTheScreen();
  });

  it("failure case 17: keeps every control usable for an offline tablet", async () => {
    await openPhoneRemote({ tablet: SILENT_TABLET });

    await pressControl("button", /Unlocks the tablet/);

    expect(getCommandList().getByText("Waiting for the tablet")).toBeOnTheScreen();
  });

  it("undoes a day without breaks that is still waiting", async () => {
    const device = await openPhoneRemote({ tablet: SILENT_TABLET });

    await pressControl("switch", "A day without breaks");
    await pressControl("switch", "A day without breaks");

    const types = device.server.commandQueue.commands.map(({ type }) => type);
    expect(types).toEqual(["pauseBreaks", "restoreBreaks"]);
  });

  it("answers a request for more time once", async () => {
    const request = { type: "timeRequested", requestId: "request" } as const;
    const { session } = reduceSession(buildSession(), request, parseTestTime("15:59:00"));
    const device = await startPhoneScreens({ session });

    await pressControl("button", "Not this time");

    expect(device.server.commandQueue.commands).toMatchObject([
      { type: "answerTimeRequest", payload: { requestId: "request", isApproved: false } },
    ]);
    expect(screen.queryByText("Mia is asking for 5 more minutes")).toBeNull();
  });
});

describe("bedtime", () => {
  it("sends a time tonight", async () => {
    const device = await openPhoneRemote();

    await enterBedtime("7", "15");

    expect(device.server.commandQueue.commands).toMatchObject([
      { type: "setBedtime", payload: { bedtimeAt: parseTestTime("19:15:00") } },
    ]);
  });

  it("rejects a time that has passed", async () => {
    const device = await openPhoneRemote();

    await enterBedtime("3", "00");

    expect(screen.getByText(/Choose a time later than now/)).toBeOnTheScreen();
    expect(device.server.commandQueue.commands).toEqual([]);
  });
});

describe("the connection test", () => {
  it("reports connected once the ping is delivered", async () => {
    const device = await openPhoneRemote();
    await pressControl("button", /Test connection/);

    await acknowledgeLatest(device, { status: "delivered" });

    expect(screen.getByRole("button", { name: /Connected, checked 4:00 PM/ })).toBeEnabled();
  });

  it("keeps not reachable when the phone learns of the delivery too late", async () => {
    const device = await openPhoneRemote();
    await pressControl("button", /Test connection/);
    const { commandQueue } = device.server;
    await commandQueue.acknowledge([{ id: commandQueue.commands[0]!.id, status: "applied" }]);

    await runAndRender(() => device.advance(CONNECTION_TIMEOUT_MS));
    await publishChange(device);

    expect(screen.getByRole("button", { name: /Not reachable/ })).toBeEnabled();
  });

  it("says so when it is the phone that is offline", async () => {
    const device = await openPhoneRemote();
    await runAndRender(() => device.setOnline(false));

    await pressControl("button", /Test connection/);

    expect(screen.getByRole("button", { name: /Server not reachable/ })).toBeEnabled();
  });
});

describe("announcements", () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

  it("announces a command's outcome once", async () => {
    const device = await openPhoneRemote();
    await pressControl("button", "Add 5 minutes of play");
    announce.mockClear();

    await acknowledgeLatest(device, { status: "applied" });

    expect(announce.mock.calls).toEqual([["5 more minutes: Applied"]]);
  });

  it("does not repeat earlier results when the tab opens again", async () => {
    const device = await openPhoneRemote();
    await pressControl("button", /Test connection/);
    await acknowledgeLatest(device, { status: "applied" });
    await openTab("Today");
    announce.mockClear();

    await openTab("Remote");

    expect(announce).not.toHaveBeenCalled();
  });
});

describe("locks", () => {
  it("leaves only the connection test when the membership has lapsed", async () => {
    await openPhoneRemote({ households: [buildHousehold({ membership: LAPSED_MEMBERSHIP })] });

    expect(screen.getByRole("button", { name: "See membership" })).toBeEnabled();
    expect(screen.getByRole("button", { name: /Test connection/ })).toBeEnabled();
    expect(screen.queryByRole("button", { name: /Start break/ })).toBeNull();
  });

  it("tells a co-parent who can renew the membership", async () => {
    const household = buildHousehold({ membership: LAPSED_MEMBERSHIP, role: "coparent" });

    await openPhoneRemote({ households: [household] });

    expect(screen.getByText(/owner can renew it/)).toBeOnTheScreen();
  });

  it("offers pairing for a tablet in single mode", async () => {
    await openPhoneRemote({ tablet: { mode: "single" } });

    expect(screen.getByRole("button", { name: "Pair a tablet" })).toBeEnabled();
    expect(screen.queryByRole("button", { name: /Test connection/ })).toBeNull();
  });
});
