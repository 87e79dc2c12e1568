import { screen } from "@testing-library/react-native";

import { reduceSession } from "../../../src/core/session";
import { MINUTE_MS, parseTestTime } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import { pressControl } from "../../support/setupActions";
import {
  openPhoneDashboard,
  openTabletDashboard,
  renderDashboard,
} from "../child-overview/overviewScreens";
import { buildSession, formatTestInstant, preparePhone } from "../child-overview/parentScreens";

const SILENT_TABLET = { lastSeenAt: formatTestInstant("15:50:00") };

it("counts down between reports", async () => {
  const device = await openPhoneDashboard();

  await runAndRender(() => device.advance(MINUTE_MS));

  expect(screen.getByRole("timer", { name: "17 minutes until the break" })).toBeOnTheScreen();
  expect(screen.getByText("Break at 4:18 PM")).toBeOnTheScreen();
  expect(screen.getByText("Bedtime at 8:00 PM")).toBeOnTheScreen();
});

it("uses the phone's 24-hour clock", async () => {
  const device = await preparePhone();
  Object.assign(device.dependencies, { uses24HourClock: true });

  await renderDashboard(device);

  expect(screen.getByText("Break at 16:18")).toBeOnTheScreen();
});

it("shows a silent Android tablet as offline, with when it was last seen", async () => {
  await openPhoneDashboard({ tablet: SILENT_TABLET });

  expect(screen.getByRole("heading", { name: "Tablet offline" })).toBeOnTheScreen();
  expect(screen.getByText("Last seen 3:50 PM")).toBeOnTheScreen();
});

it("dates a contact before today", async () => {
  await openPhoneDashboard({ tablet: { lastSeenAt: "2027-02-27T17:00:00.000Z" } });

  expect(screen.getByText("Last seen 27 Feb, 6:00 PM")).toBeOnTheScreen();
});

it("marks the state of a silent iPad as expected", async () => {
  const tablet = { ...SILENT_TABLET, platform: "ios" } as const;

  await openPhoneDashboard({ tablet, session: buildSession("15:28:00") });

  expect(screen.getByText("Expected now")).toBeOnTheScreen();
  expect(screen.getByText("Ends at 4:03 PM")).toBeOnTheScreen();
  expect(screen.getByText(/until Lullwing is opened/)).toBeOnTheScreen();
});

it("shows a tablet whose screen is off as asleep", async () => {
  const screenOffAtMs = parseTestTime("15:50:00");
  const { session } = reduceSession(buildSession(), { type: "screenOff" }, screenOffAtMs);

  await openPhoneDashboard({ tablet: { ...SILENT_TABLET, isScreenOn: false }, session });

  expect(screen.getByRole("heading", { name: "Tablet asleep" })).toBeOnTheScreen();
});

it("resumes from the status card after a break", async () => {
  const device = await openTabletDashboard();
  await runAndRender(() => device.advance(36 * MINUTE_MS));

  await pressControl("Resume");

  expect(screen.getByRole("heading", { name: "Playing" })).toBeOnTheScreen();
  expect(screen.getByText("Applied")).toBeOnTheScreen();
});

it("says why a break cannot start close to bedtime", async () => {
  await openTabletDashboard({ startTime: "19:50:00" });

  expect(screen.getByRole("button", { name: "Start break" })).toBeDisabled();
  expect(screen.getByText("Too close to bedtime for a break")).toBeOnTheScreen();
});

it("shows no countdown in minutes to a bedtime that is hours away", async () => {
  const tablet = await openTabletDashboard();

  await runAndRender(() => tablet.services.tablet.runCommand("pauseBreaks", {}));

  expect(screen.getByText("Bedtime at 8:00 PM")).toBeOnTheScreen();
  expect(screen.queryByRole("timer")).toBeNull();
});

it("offers to bring breaks back on a day without them", async () => {
  const device = await openTabletDashboard();
  await runAndRender(() => device.services.tablet.runCommand("pauseBreaks"));

  await pressControl("Bring breaks back");

  expect(screen.getByText("Break at 4:30 PM")).toBeOnTheScreen();
});
