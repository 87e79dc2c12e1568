import { screen } from "@testing-library/react-native";

import type { ApiSchemas } from "../../../src/core/api/types";
import { pressControl } from "../../support/setupActions";
import { openPhoneDashboard, openTabletDashboard } from "../child-overview/overviewScreens";
import { formatTestInstant } from "../child-overview/parentScreens";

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
  return openPhoneDashboard({
    dashboard: { activity: { previousEntry: null, entries, learningEvents: [] } },
  });
}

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

  await pressControl("Show all 5");

  expect(screen.getByText("Timer started")).toBeOnTheScreen();
});

it("calls the first entry after setup the start of the timer", async () => {
  await openTabletDashboard();

  expect(screen.getByText("Timer started")).toBeOnTheScreen();
});

it("says that a tablet woke up only after it slept", async () => {
  await startWithEntries([
    buildEntry("15:00", { kind: "screenOff", isScreenOn: false }),
    buildEntry("15:48", { kind: "screenOn" }),
  ]);

  expect(screen.getByText("Tablet woke up")).toBeOnTheScreen();
});
