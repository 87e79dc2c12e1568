import { screen } from "@testing-library/react-native";

import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { buildBedtimes, EXPIRED_TRIAL, MINUTE_MS, parseTestTime } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import { pressControl } from "../../support/setupActions";
import { openTabletRemote } from "../child-overview/overviewScreens";
import { getCommandList } from "../child-overview/parentScreens";

it("applies a command offline, without a parent's token or a membership", async () => {
  const device = await openTabletRemote({ config: { mode: "paired", membership: EXPIRED_TRIAL } });
  await runAndRender(() => device.setOnline(false));

  await pressControl("Add 5 minutes of play");

  expect(screen.getByRole("timer", { name: "35 min of play left" })).toBeOnTheScreen();
  expect(getCommandList().getByText("On the tablet, 4:00 PM")).toBeOnTheScreen();
});

it("starts bedtime after a one-minute warning", async () => {
  const device = await openTabletRemote();

  await pressControl(/Now or at a time/);
  await pressControl("Start bedtime");

  expect(device.read(sessionAtom)?.bedtimeAt).toBe(parseTestTime("16:01:00"));
});

it.each([
  { minutes: 0, title: "Resume", cause: "Nothing is locked" },
  { minutes: 29.5, title: "Start break", cause: "Under a minute to go" },
  { minutes: 31, title: "Start break", cause: "Already on a break" },
  { minutes: 36, title: "Start break", cause: "Resume first" },
  { minutes: 240, title: "Start break", cause: "It is already bedtime" },
  { minutes: 240, title: "Bedtime", cause: "It is already bedtime" },
])("disables $title after $minutes minutes: $cause", async ({ minutes, title, cause }) => {
  const device = await openTabletRemote();

  await runAndRender(() => device.advance(minutes * MINUTE_MS));

  expect(screen.getByRole("button", { name: new RegExp(`${title}.*${cause}`) })).toBeDisabled();
});

it("moves bedtime when the last break is skipped", async () => {
  await openTabletRemote({ startTime: "19:40:00" });

  await pressControl("Move bedtime 5 minutes later");

  expect(screen.getByRole("timer", { name: "25 min until bedtime" })).toBeOnTheScreen();
});

it("has no countdown on a day without breaks or bedtime", async () => {
  await openTabletRemote({ schedule: { bedtimes: buildBedtimes(null) } });

  await pressControl("A day without breaks", "switch");

  expect(screen.getByRole("timer", { name: "No breaks and no bedtime tonight" })).toBeOnTheScreen();
});

it.each([
  { isOnline: true, result: /Connected/ },
  { isOnline: false, result: /Server not reachable/ },
])("tests its own connection to the server: $result", async ({ isOnline, result }) => {
  const device = await openTabletRemote();
  await runAndRender(() => device.setOnline(isOnline));

  await pressControl(/Test connection/);

  expect(screen.getByRole("button", { name: result })).toBeEnabled();
});
