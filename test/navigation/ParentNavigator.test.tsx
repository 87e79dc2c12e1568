import { screen } from "@testing-library/react-native";

import { parentGateAtom } from "../../src/core/pin/ParentGate";
import {
  openTab,
  pressControl,
  startPhoneScreens,
  startTabletScreens,
} from "../features/child-overview/parentScreens";
import { buildChild } from "../support/builders";
import { runAndRender } from "../support/renderOnDevice";

it("returns to the child's screen from the tablet's tabs", async () => {
  const device = await startTabletScreens();
  await openTab("Schedule");

  await pressControl("button", "Back to Mia’s screen");

  expect(device.read(parentGateAtom).status).toBe("closed");
});

it("hides what needs an account on a paired tablet", async () => {
  await startTabletScreens({ config: { mode: "paired" } });

  expect(screen.queryByRole("button", { name: "Family" })).toBeNull();
  expect(screen.queryByRole("button", { name: /Invite a co-parent|Add a child/ })).toBeNull();
});

it.each([
  { name: /This week/, heading: "Mia’s week" },
  { name: /All controls/, heading: "Remote" },
  { name: /Add a child/, heading: "Add a child" },
])("leads from the dashboard to $heading", async ({ name, heading }) => {
  await startPhoneScreens();

  await pressControl("button", name);

  expect(screen.getByRole("heading", { name: heading })).toBeOnTheScreen();
});

it("leads from a child without a tablet to pairing", async () => {
  await startPhoneScreens({ dashboard: { child: buildChild(), session: null } });

  await pressControl("button", "Pair a tablet");

  expect(screen.getByLabelText("6-character code")).toBeOnTheScreen();
});

it("leads from a revoked permission to the tablet's protection", async () => {
  const device = await startTabletScreens();
  await runAndRender(() => device.dependencies.screenTime.setPermission("authorisation", "denied"));

  await pressControl("button", "Turn it back on");

  expect(screen.getByRole("button", { name: /^Allow/ })).toBeOnTheScreen();
});

it("creates a household with the first child of a parent who has none", async () => {
  await startPhoneScreens({ households: [] });

  await pressControl("button", "Add a child");

  expect(screen.getByLabelText(/Household/i)).toBeOnTheScreen();
});
