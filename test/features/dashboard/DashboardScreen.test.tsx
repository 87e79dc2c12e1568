import { screen } from "@testing-library/react-native";

import type { ApiSchemas } from "../../../src/core/api/types";
import { reduceSession } from "../../../src/core/session";
import { addNotice } from "../../../src/core/tablet/notices";
import {
  buildChild,
  buildHousehold,
  buildMembership,
  MINUTE_MS,
  parseTestTime,
} from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import {
  buildSession,
  DASHBOARD_ROUTE,
  flushQueries,
  formatTestInstant,
  preparePhone,
  pressControl,
  publishChange,
  renderParentScreens,
  startPhoneScreens,
  startTabletScreens,
} from "../child-overview/parentScreens";

const SILENT_TABLET = { lastSeenAt: formatTestInstant("15:50:00") };

function buildEntry(
  wallTime: string,
  overrides: Partial<ApiSchemas["AttributedEntry"]> = {},
): ApiSchemas["AttributedEntry"] {
  return {
    id: wallTime,
    sequence: 1,
    kind: "resume",
    at: formatTestInstant(`${wallTime}:00`),
    state: "playing",
    isScreenOn: true,
    details: {},
    sender: null,
    ...overrides,
  };
}

function startWithEntries(entries: ApiSchemas["AttributedEntry"][]) {
  return startPhoneScreens({
    dashboard: { activity: { previousEntry: null, entries, learningEvents: [] } },
  });
}

describe("the status", () => {
  it("counts down between reports", async () => {
    const device = await startPhoneScreens();

    await runAndRender(() => device.advance(MINUTE_MS));

    expect(screen.getByRole("timer", { name: "17 minutes until the break" })).toBeOnTheScreen();
    expect(screen.getByText("Break at 4:18 PM")).toBeOnTheScreen();
    expect(screen.getByText("Bedtime at 8:00 PM")).toBeOnTheScreen();
  });

  it("uses the phone's 24-hour clock", async () => {
    const device = await preparePhone();
    Object.assign(device.dependencies, { uses24HourClock: true });

    await renderParentScreens(device);

    expect(screen.getByText("Break at 16:18")).toBeOnTheScreen();
  });

  it("shows a silent Android tablet as offline, with when it was last seen", async () => {
    await startPhoneScreens({ tablet: SILENT_TABLET });

    expect(screen.getByRole("heading", { name: "Offline" })).toBeOnTheScreen();
    expect(screen.getByText("Last seen 3:50 PM")).toBeOnTheScreen();
  });

  it("dates a contact before today", async () => {
    await startPhoneScreens({ tablet: { lastSeenAt: "2027-02-27T17:00:00.000Z" } });

    expect(screen.getByText("Last seen 27 Feb, 6:00 PM")).toBeOnTheScreen();
  });

  it("marks the state of a silent iPad as expected", async () => {
    const tablet = { ...SILENT_TABLET, platform: "ios" } as const;

    await startPhoneScreens({ tablet, session: buildSession("15:28:00") });

    expect(screen.getByText("Expected now")).toBeOnTheScreen();
    expect(screen.getByText("Break ends at 4:03 PM")).toBeOnTheScreen();
    expect(screen.getByText(/until Lullwing is opened/)).toBeOnTheScreen();
  });

  it("shows a tablet whose screen is off as asleep", async () => {
    const screenOffAtMs = parseTestTime("15:50:00");
    const { session } = reduceSession(buildSession(), { type: "screenOff" }, screenOffAtMs);

    await startPhoneScreens({ tablet: { ...SILENT_TABLET, isScreenOn: false }, session });

    expect(screen.getByRole("heading", { name: "Tablet asleep" })).toBeOnTheScreen();
  });

  it("resumes from the status card after a break", async () => {
    const device = await startTabletScreens();
    await runAndRender(() => device.advance(36 * MINUTE_MS));

    await pressControl("button", "Resume");

    expect(screen.getByRole("heading", { name: "Playing" })).toBeOnTheScreen();
    expect(screen.getByText("Applied")).toBeOnTheScreen();
  });

  it("says why a break cannot start close to bedtime", async () => {
    await startTabletScreens({ startTime: "19:50:00" });

    expect(screen.getByRole("button", { name: "Start break" })).toBeDisabled();
    expect(screen.getByText("Too close to bedtime for a break")).toBeOnTheScreen();
  });

  it("shows no countdown in minutes to a bedtime that is hours away", async () => {
    const tablet = await startTabletScreens();

    await runAndRender(() => tablet.services.tablet.runCommand("pauseBreaks", {}));

    expect(screen.getByText("Bedtime at 8:00 PM")).toBeOnTheScreen();
    expect(screen.queryByRole("timer")).toBeNull();
  });

  it("offers to bring breaks back on a day without them", async () => {
    const device = await startTabletScreens();
    await runAndRender(() => device.services.tablet.runCommand("pauseBreaks"));

    await pressControl("button", "Bring breaks back");

    expect(screen.getByText("Break at 4:30 PM")).toBeOnTheScreen();
  });
});

describe("today's activity", () => {
  it("totals play and names the parent who acted", async () => {
    const sender = { id: "co-parent", email: "sam@example.com" };

    await startWithEntries([buildEntry("15:48", { sender, details: { commandId: "id" } })]);

    expect(screen.getByText("12 min of play")).toBeOnTheScreen();
    expect(screen.getByText("By sam@example.com")).toBeOnTheScreen();
  });

  it("hides older entries until asked, except a clock change", async () => {
    await startWithEntries([
      buildEntry("15:00", { kind: "screenOn" }),
      buildEntry("15:05", { kind: "clockChange", details: { minutes: 60 } }),
      ...["15:10", "15:20", "15:48"].map((wallTime) => buildEntry(wallTime)),
    ]);
    expect(screen.getByText("Tablet’s clock put forward 1 h")).toBeOnTheScreen();
    expect(screen.queryByText("Timer started")).toBeNull();

    await pressControl("button", "Show all 5");

    expect(screen.getByText("Timer started")).toBeOnTheScreen();
  });

  it("calls the first entry after setup the start of the timer", async () => {
    await startTabletScreens();

    expect(screen.getByText("Timer started")).toBeOnTheScreen();
  });

  it("says that a tablet woke up only after it slept", async () => {
    await startWithEntries([
      buildEntry("15:00", { kind: "screenOff", isScreenOn: false }),
      buildEntry("15:48", { kind: "screenOn" }),
    ]);

    expect(screen.getByText("Tablet woke up")).toBeOnTheScreen();
  });
});

describe("today's learning", () => {
  it("explains that a lapsed membership has paused it", async () => {
    const membership = buildMembership({ status: "expired", isActive: false });

    await startPhoneScreens({ households: [buildHousehold({ membership })] });

    expect(screen.getByText(/Learning in breaks needs a membership/)).toBeOnTheScreen();
  });

  it("explains that it is turned off", async () => {
    await startTabletScreens({ schedule: { learningOn: false } });

    expect(screen.getByText(/turned off in the schedule/)).toBeOnTheScreen();
  });

  it("drops yesterday's learning at midnight", async () => {
    const device = await startTabletScreens({ startTime: "23:50:00" });
    await runAndRender(() => device.services.tablet.recordLearningEvent("sea-turtles", true));
    expect(screen.getByRole("button", { name: /see what was learned/ })).toBeOnTheScreen();

    await runAndRender(() => device.advance(11 * MINUTE_MS));

    expect(screen.getByText("Nothing learned yet today")).toBeOnTheScreen();
  });
});

describe("notices", () => {
  it("keeps the last data, marked as such, without calling the tablet offline", async () => {
    const device = await startPhoneScreens();
    await runAndRender(() => device.setOnline(false));
    await runAndRender(() => device.advance(5 * MINUTE_MS));

    await publishChange(device);

    expect(screen.getByText(/what it knew at 4:00 PM/)).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Playing" })).toBeOnTheScreen();
  });

  it("stops calling the tablet online once the data is outdated", async () => {
    const device = await startPhoneScreens();
    device.server.handle(DASHBOARD_ROUTE, () => new Promise(() => undefined));

    await runAndRender(() => device.advance(MINUTE_MS));

    expect(screen.queryByText("Tablet online")).toBeNull();
    expect(screen.getByText("Last seen 4:00 PM")).toBeOnTheScreen();
  });

  it("reports a revoked permission on the phone", async () => {
    await startPhoneScreens({ tablet: { isRevoked: true } });

    expect(screen.getByText("Screen-time permission was turned off")).toBeOnTheScreen();
  });

  it("shows the tablet's own notice until it is dismissed", async () => {
    const device = await startTabletScreens();
    await runAndRender(() => addNotice(device.services, "sessionLost"));
    expect(screen.getByText(/saved data was damaged/)).toBeOnTheScreen();

    await pressControl("button", "OK");

    expect(screen.queryByText(/saved data was damaged/)).toBeNull();
  });

  it("adopts the tablet's time zone on request, and then labels the times", async () => {
    await startPhoneScreens({ tablet: { timeZone: "Europe/London" } });

    await pressControl("button", "Use London time");

    expect(screen.getByText("Times are shown in London time.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Use London time" })).toBeNull();
  });
});

describe("without a session", () => {
  it("offers pairing when the child has no tablet", async () => {
    await startPhoneScreens({ dashboard: { child: buildChild(), session: null } });

    expect(screen.getByRole("heading", { name: "Mia has no tablet yet" })).toBeOnTheScreen();
  });

  it("waits for a tablet that is still being set up", async () => {
    await startPhoneScreens({ dashboard: { session: null } });

    expect(screen.getByText("Finish setting up on the tablet")).toBeOnTheScreen();
  });

  it.each([DASHBOARD_ROUTE, "GET /me"])("offers a retry when %s fails", async (route) => {
    const device = await preparePhone();
    device.server.refuse(route, 500, "serverError");
    await renderParentScreens(device);
    device.server.requests.length = 0;

    await pressControl("button", "Try again");
    await flushQueries();

    expect(device.server.listRequests(route)).toHaveLength(1);
  });

  it("offers to add a child when there is none", async () => {
    await startPhoneScreens({ households: [buildHousehold({ children: [] })] });

    expect(screen.getByRole("button", { name: "Add a child" })).toBeEnabled();
  });
});
