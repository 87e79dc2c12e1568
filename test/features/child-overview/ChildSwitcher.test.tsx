import { screen } from "@testing-library/react-native";

import { reduceSession, type Session } from "../../../src/core/session";
import { buildChild, buildHousehold, HOUSEHOLD_ID, parseTestTime } from "../../support/builders";
import { pressControl } from "../../support/setupActions";
import { buildTablet } from "../../support/tabletBuilder";
import type { TestDevice } from "../../support/TestDevice";
import { openPhoneDashboard, renderDashboard } from "./overviewScreens";
import {
  buildSession,
  buildSessionReport,
  openTab,
  preparePhone,
  restartScreens,
  startPhoneScreens,
} from "./parentScreens";

const OTHER_CHILD = buildChild({ id: "leo", householdId: "other", nickname: "Leo" });
const OTHER_HOUSEHOLD = buildHousehold({ id: "other", name: "The Lees", children: [OTHER_CHILD] });

async function startWithTwoHouseholds(session: Session = buildSession()): Promise<TestDevice> {
  const device = await preparePhone({ households: [buildHousehold(), OTHER_HOUSEHOLD] });
  device.server.handle(`GET /households/${HOUSEHOLD_ID}/overview`, () => [
    { child: buildChild({ tablet: buildTablet() }), session: buildSessionReport(session) },
  ]);
  device.server.handle("GET /households/other/overview", () => [
    { child: OTHER_CHILD, session: null },
  ]);
  return renderDashboard(device);
}

it("is absent with one child", async () => {
  await openPhoneDashboard();

  expect(screen.queryByRole("radio")).toBeNull();
});

it("shows each child's state and household", async () => {
  await startWithTwoHouseholds();

  expect(screen.getByRole("radio", { name: /Mia.*Playing, 18 min.*The Parks/ })).toBeChecked();
  expect(screen.getByRole("radio", { name: /Leo.*No tablet yet.*The Lees/ })).not.toBeChecked();
});

it("points out a child who is asking for more time", async () => {
  const request = { type: "timeRequested", requestId: "request" } as const;
  const { session } = reduceSession(buildSession(), request, parseTestTime("15:59:00"));

  await startWithTwoHouseholds(session);

  expect(screen.getByRole("radio", { name: /Mia.*Asks for more time/ })).toBeOnTheScreen();
});

it("leads from a household without children to a child of another", async () => {
  await startPhoneScreens({ households: [buildHousehold(), { ...OTHER_HOUSEHOLD, children: [] }] });
  await openTab("Family");
  await pressControl(/The Lees/);
  await openTab("Today");
  expect(screen.getByRole("heading", { name: "No children in The Lees yet" })).toBeOnTheScreen();

  await pressControl(/Mia/, "radio");

  expect(screen.getByRole("heading", { name: "Mia’s day" })).toBeOnTheScreen();
});

it("remembers the selected child after a restart", async () => {
  const device = await startWithTwoHouseholds();
  await pressControl(/Leo/, "radio");

  await restartScreens(device);

  expect(screen.getByRole("heading", { name: "Leo’s day" })).toBeOnTheScreen();
});
