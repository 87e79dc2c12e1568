import { screen } from "@testing-library/react-native";

import { parentGateAtom } from "../../src/core/pin/ParentGate";
import {
  openTab,
  startPhoneScreens,
  startTabletScreens,
} from "../features/child-overview/parentScreens";
import { renderParentArea, stubAccount } from "../features/family/familyStub";
import { buildChild, buildHousehold, buildMembership, HOUSEHOLD_ID } from "../support/builders";
import { runAndRender } from "../support/renderOnDevice";
import { fillField, pressControl } from "../support/setupActions";
import { stubHardwareBack } from "../support/stubHardwareBack";
import { startChildTablet } from "../support/TestDevice";

it("returns to the child's screen from the tablet's tabs", async () => {
  const device = await startTabletScreens();
  await openTab("Schedule");

  await pressControl("Back to Mia’s screen");

  expect(device.read(parentGateAtom).status).toBe("closed");
});

it("returns to the child's screen with Android's back button", async () => {
  const pressBack = stubHardwareBack();
  const device = await startTabletScreens();

  await pressBack();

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

  await pressControl(name);

  expect(screen.getByRole("heading", { name: heading })).toBeOnTheScreen();
});

it("leads from a child without a tablet to pairing", async () => {
  await startPhoneScreens({ dashboard: { child: buildChild(), session: null } });

  await pressControl("Pair a tablet");

  expect(screen.getByLabelText("6-character code")).toBeOnTheScreen();
});

it("leads from a revoked permission to the tablet's protection", async () => {
  const device = await startTabletScreens();
  await runAndRender(() => device.dependencies.screenTime.setPermission("authorisation", "denied"));

  await pressControl("Turn it back on");

  expect(screen.getByRole("button", { name: /^Allow/ })).toBeOnTheScreen();
});

it("creates a household with the first child of a parent who has none", async () => {
  await startPhoneScreens({ households: [] });

  await pressControl("Add a child");

  expect(screen.getByLabelText("Household name")).toBeOnTheScreen();
});

it.each([
  { row: /Parent PIN/, heading: "Parent PIN" },
  { row: /Devices/, heading: "Devices" },
  { row: /Name and age/, heading: "Child’s details" },
])("leads from Settings to $row and back", async ({ row, heading }) => {
  await startPhoneScreens();
  await pressControl("Settings");

  await pressControl(row);
  expect(screen.getByRole("heading", { name: heading })).toBeOnTheScreen();
  await pressControl("Back");

  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

it("leads from locked controls to the membership", async () => {
  const membership = buildMembership({ plan: "monthly", status: "expired", isActive: false });
  await startPhoneScreens({ households: [buildHousehold({ membership })] });

  await pressControl("See membership");

  expect(screen.getByRole("heading", { name: "Your membership has ended" })).toBeOnTheScreen();
});

it("leads from the dashboard to the invite form's tab", async () => {
  await startPhoneScreens();

  await pressControl(/Invite a co-parent/);

  expect(screen.getByRole("heading", { name: "Family" })).toBeOnTheScreen();
});

it("returns to Family after a child is added on a tablet", async () => {
  const tablet = await startChildTablet();
  stubAccount(tablet);
  tablet.server.handle(`POST /households/${HOUSEHOLD_ID}/children`, ({ body }) => buildChild(body));
  await renderParentArea(tablet);
  await openTab("Family");
  await pressControl(/Add a child/);

  await fillField("Child’s first name or nickname", "Leo");
  await pressControl("4 years old", "radio");
  await pressControl("Add child");

  expect(screen.getByRole("heading", { name: "Family" })).toBeOnTheScreen();
});
