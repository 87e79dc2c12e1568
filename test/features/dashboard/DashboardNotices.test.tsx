import { screen } from "@testing-library/react-native";

import { addNotice } from "../../../src/core/tablet/notices";
import { buildHousehold, EXPIRED_TRIAL, MINUTE_MS } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import { pressControl } from "../../support/setupActions";
import { openPhoneDashboard, openTabletDashboard } from "../child-overview/overviewScreens";
import { DASHBOARD_ROUTE, publishChange } from "../child-overview/parentScreens";

it("keeps the last data, marked as such, without calling the tablet offline", async () => {
  const device = await openPhoneDashboard();
  await runAndRender(() => device.setOnline(false));
  await runAndRender(() => device.advance(5 * MINUTE_MS));

  await publishChange(device);

  expect(screen.getByText(/not reached Lullwing since 4:00 PM/)).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Playing" })).toBeOnTheScreen();
});

it("stops calling the tablet online once the data is outdated", async () => {
  const device = await openPhoneDashboard();
  device.server.handle(DASHBOARD_ROUTE, () => new Promise(() => undefined));

  await runAndRender(() => device.advance(MINUTE_MS));

  expect(screen.queryByText("Tablet online")).toBeNull();
  expect(screen.getByText("Last seen 4:00 PM")).toBeOnTheScreen();
});

it("reports a revoked permission on the phone", async () => {
  await openPhoneDashboard({ tablet: { isRevoked: true } });

  expect(screen.getByText("Screen-time permission was turned off")).toBeOnTheScreen();
});

it("shows the tablet's own notice until it is dismissed", async () => {
  const device = await openTabletDashboard();
  await runAndRender(() => addNotice(device.services, "sessionLost"));
  expect(screen.getByText(/saved data was damaged/)).toBeOnTheScreen();

  await pressControl("OK");

  expect(screen.queryByText(/saved data was damaged/)).toBeNull();
});

it("adopts the tablet's time zone on request, and then labels the times", async () => {
  await openPhoneDashboard({ tablet: { timeZone: "Europe/London" } });

  await pressControl("Use London time");

  expect(
    screen.getByText("Times are shown in London time. It is 3:00 PM there."),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Use London time" })).toBeNull();
});

it("does not offer the tablet's time zone to a co-parent who cannot save it", async () => {
  await openPhoneDashboard({
    tablet: { timeZone: "Europe/London" },
    households: [buildHousehold({ membership: EXPIRED_TRIAL, role: "coparent" })],
  });

  expect(screen.getByRole("heading", { name: "Playing" })).toBeOnTheScreen();
  expect(screen.queryByText("Use London time")).toBeNull();
});
