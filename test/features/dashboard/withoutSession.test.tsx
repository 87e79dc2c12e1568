import { screen } from "@testing-library/react-native";

import { buildChild, buildHousehold } from "../../support/builders";
import { pressControl } from "../../support/setupActions";
import { openPhoneDashboard } from "../child-overview/overviewScreens";
import {
  DASHBOARD_ROUTE,
  preparePhone,
  renderParentScreens,
  startPhoneScreens,
} from "../child-overview/parentScreens";

it("offers pairing when the child has no tablet", async () => {
  await openPhoneDashboard({ dashboard: { child: buildChild(), session: null } });

  expect(screen.getByRole("heading", { name: "Mia has no tablet yet" })).toBeOnTheScreen();
});

it("waits for a tablet that is still being set up", async () => {
  await openPhoneDashboard({ dashboard: { session: null } });

  expect(screen.getByText("Finish setting up on the tablet")).toBeOnTheScreen();
});

it.each([DASHBOARD_ROUTE, "GET /me"])("offers a retry when %s fails", async (route) => {
  const device = await preparePhone();
  device.server.refuse(route, 500, "serverError");
  await renderParentScreens(device);
  device.server.requests.length = 0;

  await pressControl("Try again");

  expect(device.server.listRequests(route)).toHaveLength(1);
});

it("offers to add a child when there is none", async () => {
  await startPhoneScreens({ households: [buildHousehold({ children: [] })] });

  expect(screen.getByRole("button", { name: "Add a child" })).toBeEnabled();
});
